import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { SECOND } from '../clock';
import { SetupError } from '../settings';

const outcomeTest = z.strictObject({
  /** A dotted path into the JSON reply, or '' for the whole reply. */
  path: z.string(),
  in: z.array(z.union([z.string(), z.number(), z.boolean()])).min(1),
});

/** One HTTP request to an outside service, as the operator describes it, with `{placeholders}` in its text. */
export const callSchema = z
  .strictObject({
    url: z.url({ protocol: /^https?$/ }),
    method: z.enum(['GET', 'POST', 'PUT']).default('POST'),
    headers: z.record(z.string(), z.string()).default({}),
    encoding: z.enum(['json', 'form', 'query']).default('json'),
    body: z.record(z.string(), z.json()).default({}),
    ok: outcomeTest,
    rejected: outcomeTest.optional(),
    /** Values to take from the reply, each by its dotted path. */
    pick: z.record(z.string(), z.string()).default({}),
    timeoutSec: z.number().positive().max(60).default(10),
  })
  .refine((call) => call.method !== 'GET' || call.encoding === 'query', {
    path: ['encoding'],
    error: 'A GET has no body: use "query"',
  });
export type Call = z.infer<typeof callSchema>;

export type CallValues = Record<string, string | number>;

/** After `unknown`, the service may or may not have acted. A `cause` is safe to log. */
export type CallResult =
  | { outcome: 'ok'; picked: Record<string, string | undefined> }
  | { outcome: 'rejected' | 'unknown'; cause: string };

/** Reads the JSON file that the setting `name` points to. */
export function readGatewayFile<Schema extends z.ZodType>(
  name: string,
  file: string,
  schema: Schema,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new SetupError(`${name} points to ${file}, which cannot be used:\n${cause}`);
  }
}

/** Fills `{placeholders}` in one pass, so that a value is never read as a template. */
export function fillText(
  template: string,
  values: CallValues,
  encode: (value: string) => string = String,
): string {
  return template.replace(/\{(\w+)\}/g, (whole, name: string) =>
    Object.hasOwn(values, name) ? encode(String(values[name])) : whole,
  );
}

const mapValues = <From, To>(record: Record<string, From>, map: (value: From) => To): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, map(value)]));

function fill(template: Call['body'][string], values: CallValues): unknown {
  if (Array.isArray(template)) return template.map((item) => fill(item, values));
  if (template && typeof template === 'object') return mapValues(template, (item) => fill(item, values));
  if (typeof template !== 'string') return template;
  // A placeholder on its own keeps its type: an amount stays a JSON number.
  const alone = Object.keys(values).find((name) => template === `{${name}}`);
  return alone ? values[alone] : fillText(template, values);
}

function requestOf(call: Call, values: CallValues): Request {
  const url = new URL(fillText(call.url, values, encodeURIComponent));
  const headers = new Headers(mapValues(call.headers, (header) => fillText(header, values)));
  const fields = mapValues(call.body, (field) => fill(field, values));
  const init = { method: call.method, headers, redirect: 'error' } as const;

  if (call.encoding === 'json') {
    if (!headers.has('content-type')) headers.set('content-type', 'application/json');
    return new Request(url, { ...init, body: JSON.stringify(fields) });
  }
  const pairs = new URLSearchParams(
    mapValues(fields, (field) => (typeof field === 'string' ? field : JSON.stringify(field))),
  );
  if (call.encoding === 'form') return new Request(url, { ...init, body: pairs });
  for (const [name, value] of pairs) url.searchParams.append(name, value);
  return new Request(url, init);
}

function textAt(reply: unknown, path: string): string | undefined {
  const steps = path === '' ? [] : path.split('.');
  const value = steps.reduce<unknown>((node, step) => Reflect.get(Object(node), step), reply);
  return value === undefined || typeof value === 'object' ? undefined : String(value);
}

function judge(call: Call, status: number, reply: unknown): CallResult {
  const passes = (test: Call['ok']): boolean =>
    test.in.some((value) => String(value) === textAt(reply, test.path));
  const said = (test: Call['ok']): string =>
    `HTTP ${status}, "${test.path}" is ${textAt(reply, test.path)?.slice(0, 40)}`;

  if (passes(call.ok)) return { outcome: 'ok', picked: mapValues(call.pick, (path) => textAt(reply, path)) };
  if (call.rejected && passes(call.rejected)) return { outcome: 'rejected', cause: said(call.rejected) };
  return { outcome: 'unknown', cause: said(call.ok) };
}

/** Never throws, and never names the address, which may hold a key. */
export async function makeCall(call: Call, values: CallValues): Promise<CallResult> {
  try {
    const signal = AbortSignal.timeout(call.timeoutSec * SECOND);
    const response = await fetch(requestOf(call, values), { signal });
    const text = await response.text();
    if (response.status >= 500) return { outcome: 'unknown', cause: `HTTP ${response.status}` };
    return judge(call, response.status, JSON.parse(text));
  } catch (error) {
    if (error instanceof SyntaxError) return { outcome: 'unknown', cause: 'the reply is not JSON' };
    if (error instanceof DOMException)
      return { outcome: 'unknown', cause: `no reply in ${call.timeoutSec} s` };
    return {
      outcome: 'unknown',
      cause: `not reached (${textAt(error, 'cause.code') ?? 'bad request or redirect'})`,
    };
  }
}
