import { limits, validate } from '@pargar/contract';
import { z } from 'zod';

type Shape = z.core.JSONSchema.JSONSchema;
/** Builds a whole input around one value. */
type Place = (value: unknown) => unknown;

export interface Variant {
  label: string;
  value: unknown;
  /** Whether the contract lets it through to the handler. */
  passes: boolean;
}

const UNKNOWN_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';
const cursorOf = (...keys: string[]) => Buffer.from(keys.join('\u001f')).toString('base64url');

const OF_ANY_TYPE = [undefined, null, true, -1, 'x', [], [[]], {}, { toString: 1, length: 1e9 }];
const NUMBERS = [0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, -1e308, '۱۲', 'NaN', 'Infinity'];
const TEXTS = [
  ...['', ' ', '\0', 'a\ud800', '\u202e\u200c', 'a\r\nBcc: b', '__proto__', 'constructor'],
  ...[`'"\\ %_ $1 {to} <b>`, 'a:* & !( | <-> [', '../..', '+ # . ++', 'ـَُِ'],
];
const CURSORS = [
  ...[['x'], ['\0'], ['9'.repeat(30)], ['x', 'y'], ['1', '\0'], ['infinity', UNKNOWN_ID], ['1', '1', '1']]
    .map((keys) => cursorOf(...keys))
    .flatMap((cursor) => [cursor, `0.${cursor}.${cursor}`]),
  '~',
];
const FORMATS: Record<string, string[]> = {
  uuid: [UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '00000000-0000-0000-0000-000000000000', `${UNKNOWN_ID}0`],
  date: ['2199-12-31', '1900-01-01', '0000-01-01', '9999-12-31', '2030-02-30', '1405-01-01'],
  'date-time': ['9999-12-31T23:59:59-23:59', '0000-01-01T00:00:00Z', '2030-02-30T25:00:00Z'],
};

const choicesOf = (shape: Shape): Shape[] => (shape.anyOf ?? shape.oneOf)?.flatMap(choicesOf) ?? [shape];
const fieldsOf = (shape: Shape) => Object.entries(shape.properties ?? {}) as [string, Shape][];
const itemOf = (shape: Shape) => (shape.items ?? {}) as Shape;

/** A likely value, for a part that the valid input leaves out. */
function exampleOf(whole: Shape): unknown {
  const shape = choicesOf(whole)[0]!;
  if (shape.const !== undefined || shape.enum) return shape.const ?? shape.enum![0];
  if (shape.type === 'array') return [exampleOf(itemOf(shape))];
  if (shape.type === 'string') return FORMATS[shape.format ?? '']?.[0] ?? 'نمونه';
  if (shape.type !== 'object') return shape.type === 'boolean' || Math.max(shape.minimum ?? 1, 1);
  const required = fieldsOf(shape).filter(([name]) => shape.required?.includes(name));
  return Object.fromEntries(required.map(([name, field]) => [name, exampleOf(field)]));
}

/** Values at, and just past, each limit that `shape` declares. */
function edgesOf(shape: Shape, valid: unknown): unknown[] {
  const { type, minimum = 0, maximum = 0, maxLength = 300, maxItems = 100 } = shape;
  if (shape.enum) return [...shape.enum, 'constructor'];
  if (type === 'integer' || type === 'number')
    return [minimum - 1, minimum, maximum, maximum + 1, ...NUMBERS];
  if (type === 'array') {
    const item = (Array.isArray(valid) ? valid[0] : undefined) ?? exampleOf(itemOf(shape));
    return [Array(maxItems).fill(item), Array(maxItems + 1).fill(item)];
  }
  if (type !== 'string') return [];
  // The third grows eighteenfold when it is normalised, and the last can be cut in half.
  const longest = ['ش', 'a ', 'ﷺ', 'a😀'].map((unit) => unit.repeat(maxLength / unit.length));
  return FORMATS[shape.format ?? ''] ?? [...TEXTS, ...longest, 'a'.repeat(maxLength + 1)];
}

function* walk(
  whole: Shape,
  valid: unknown,
  path: string,
  place: Place,
): Generator<[string, unknown[], Place]> {
  const choices = choicesOf(whole);
  const edges = path.endsWith('.cursor') ? CURSORS : choices.flatMap((shape) => edgesOf(shape, valid));
  yield [path, [...OF_ANY_TYPE, ...edges], place];

  for (const shape of choices) {
    if (shape.type === 'array') {
      const first = Array.isArray(valid) ? valid[0] : undefined;
      yield* walk(itemOf(shape), first, `${path}.0`, (value) => place([value]));
    }
    for (const [name, field] of fieldsOf(shape)) {
      const around: Record<string, unknown> = { ...(exampleOf(shape) as object), ...(valid as object) };
      yield* walk(field, around[name], `${path}.${name}`, (value) => place({ ...around, [name]: value }));
    }
  }
}

/** For each field of `schema`, at any depth: copies of `valid` in which that field is wrong or extreme. */
export function variantsByField(name: string, schema: z.ZodType, valid: unknown): Variant[][] {
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return [...walk(shape, valid, name, (value) => value)].map(([path, values, place]) =>
    values.map((odd) => ({
      label: `${path} = ${JSON.stringify(odd)?.slice(0, 60)}`,
      value: place(odd),
      passes: validate(schema, place(odd)).ok,
    })),
  );
}

/** For each list in a body: the most items that fit under the size limit, every one of them wrong. */
export function floodsOf(schema: z.ZodType, valid: unknown): Variant[] {
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const fields = [...walk(shape, valid, 'body', (value) => value)];
  return fields
    .filter(([path]) => fields.some(([other]) => other === `${path}.0`))
    .map(([path, , place]) => ({
      label: `${path} flooded`,
      value: place(Array(Math.floor(limits.jsonBytes / 3) - 1000).fill({})),
      passes: false,
    }));
}

const sent = (type: string, body: BodyInit) => ({ headers: { 'content-type': type }, body });
const json = (body: BodyInit) => sent('application/json', body);
const multipart = (body: string) => sent('multipart/form-data; boundary=b', body);
const part = (disposition: string, content = 'x') =>
  `--b\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;

export const deeplyNested = '['.repeat(50_000) + ']'.repeat(50_000);

export const badBodies = {
  'no JSON': json(''),
  'cut-off JSON': json('{"a":'),
  'JSON that is not UTF-8': json(Buffer.from('{"\xff":"\xc3"}', 'latin1')),
  'a poisoned prototype': json('{"constructor":{"prototype":{"a":1}}}'),
  'deep nesting': json(deeplyNested),
  'an oversized body': json(`"${'a'.repeat(limits.jsonBytes)}"`),
  'plain text': sent('text/plain', 'سلام'),
  'a malformed type': sent(';;/', '{}'),
  'a form': sent('application/x-www-form-urlencoded', 'a=%&a=%ff&__proto__=1'),
  'false gzip': { headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' }, body: '{' },
  'multipart without a boundary': sent('multipart/form-data', 'x'),
  'multipart without parts': multipart('x'),
  'multipart that stops in a header': multipart('--b\r\ncontent-disp'),
  'multipart that stops in a field': multipart(part('name="name"')),
  'multipart that stops in a file': multipart(part('name="file"; filename="a.pdf"', '%PDF-1.7')),
  'multipart that stops in a stray file': multipart(part('name="other"; filename="a.pdf"')),
  'a poisoned part': multipart(`${part('name="__proto__"; filename="a"')}--b--`),
  'a thousand parts': multipart(`${part('name="name"').repeat(1000)}--b--`),
};

export const badHeaders: Record<string, string>[] = [
  { authorization: 'Bearer \xff\xfe' },
  { range: 'bytes=9999999999999999999-' },
  { range: 'bytes=5-1,a', 'if-range': 'x' },
  { 'if-none-match': '"', 'if-modified-since': 'x' },
  { 'if-match': '"x"' },
  { 'accept-encoding': '*;q=0, ;;' },
  { 'idempotency-key': 'k'.repeat(129) },
  { 'x-forwarded-for': 'x, ,' },
  { 'x-oversized': 'a'.repeat(20_000) },
];
