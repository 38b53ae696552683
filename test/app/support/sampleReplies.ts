import * as contract from '@pargar/contract';
import { resolvePlace } from '@pargar/persian';
import type { z } from 'zod';
import { type Answer, user } from './renderApp';

export interface Variant {
  /** Which option of each enum and union is taken; the items of a list take the following ones. */
  turn: number;
  /** Whatever may be null or absent is so, and numbers are the least allowed. */
  sparse?: boolean;
  /** The signed-in user is the owner of everything. */
  own?: boolean;
}

const LIST_LENGTH = 3;
const TEXTS: [name: RegExp, text: string][] = [
  [/phone/i, '+989120000002'],
  [/email/i, 'name@example.com'],
  [/categoryId/, 'job-civil'],
  [/postalCode/, '1234567890'],
  [/website/, 'https://example.com'],
  [/fileName/, 'جزوه.pdf'],
  [/mime/i, 'application/pdf'],
  [/Lang$/, 'fa'],
];

let made = 0;
const newId = () => `00000000-0000-4000-9000-${String(++made).padStart(12, '0')}`;

function textFor(schema, name: string, { turn, own }: Variant) {
  if (schema.format === 'uuid')
    return own && /^(owner|poster|seller|sender|submitter|user)Id$/.test(name) ? user.id : newId();
  if (schema.format === 'datetime') return new Date(Date.now() - 3_600_000).toISOString();
  if (schema.format === 'date') return new Date(Date.now() + 172_800_000).toISOString().slice(0, 10);
  if (/urls?$|^images$/i.test(name)) return `/media/${newId()}`;
  return TEXTS.find(([pattern]) => pattern.test(name))?.[1] ?? `متن نمونهٔ ${'ابپتثجچحخدذرز'[turn % 13]}`;
}

function valueFor(schema, name: string, variant: Variant): unknown {
  const { def } = schema;
  const { turn, sparse } = variant;
  const inTurn = (options: unknown[]) => options[turn % options.length];
  const fields = (schemas: [string, unknown][]) =>
    Object.fromEntries(schemas.map(([key, field]) => [key, valueFor(field, key, variant)]));
  switch (def.type) {
    case 'object':
      return fields(Object.entries(def.shape));
    case 'record':
      return fields((def.keyType.options ?? []).map((key: string) => [key, def.valueType]));
    case 'array':
      return Array.from({ length: sparse ? Number(name === 'items') : LIST_LENGTH }, (_, index) =>
        valueFor(def.element, name, { ...variant, turn: turn * LIST_LENGTH + index }),
      );
    case 'nullable':
      return sparse || /^(nextCursor|parentId)$/.test(name) ? null : valueFor(def.innerType, name, variant);
    case 'optional':
      return sparse ? undefined : valueFor(def.innerType, name, variant);
    case 'default':
    case 'nonoptional':
      return valueFor(def.innerType, name, variant);
    case 'pipe':
      return valueFor(def.out.def.type === 'transform' ? def.in : def.out, name, variant);
    case 'union':
      return valueFor(inTurn(def.options), name, variant);
    case 'enum':
      return inTurn(schema.options);
    case 'literal':
      return inTurn(def.values);
    case 'null':
      return null;
    case 'boolean':
      return !sparse && turn % 2 === 0;
    case 'number':
      if (name === 'placeCode') return resolvePlace('تهران')!.code;
      return Math.min(schema.maxValue, Math.max(schema.minValue, sparse ? 0 : 20 + turn));
    case 'string':
      return textFor(schema, name, variant);
    default:
      // Not thrown, since the app would take that for a failed request.
      return console.error(`No sample for ${name}, which is a ${def.type}`);
  }
}

/** A made-up value of the shape that the contract gives a reply. */
export const sampleOf = <Reply>(schema: z.ZodType<Reply>, variant: Variant = { turn: 0 }) =>
  valueFor(schema, '', variant) as Reply;

const reads = Object.entries(contract)
  .flatMap(([name, group]) => (name.endsWith('Routes') ? (Object.values(group) as contract.Route[]) : []))
  .filter(({ method, reply }) => method === 'GET' && reply)
  // A fixed path goes before one with a parameter in its place.
  .sort((a, b) => a.path.split(':').length - b.path.split(':').length);

/** Answers every read of the contract, and each address the same way twice. */
export function sampleServer(me: object, variant: Variant): Answer {
  const replies = new Map<string, unknown>([['/me', me]]);
  return async ({ url = '', method }) => {
    const route = reads.find(({ path }) => new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(url));
    if (method !== 'get' || !route) return { status: 503, data: '' };
    if (!replies.has(url)) replies.set(url, sampleOf(route.reply!, variant));
    return { status: 200, data: JSON.stringify(replies.get(url)) };
  };
}
