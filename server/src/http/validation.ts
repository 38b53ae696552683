import { validate } from '@pargar/contract';
import { z } from 'zod';
import { ApiError } from './errors';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

// On first use, since compiling every schema would slow the start.
function compiled<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}

/** The cleaned input, or a refusal that names each faulty field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = validate(compiled(schema), input ?? {});
  if (result.ok) return result.value;
  const faults = Object.entries(result.fields).slice(0, 50);
  const message = faults.map(([field, reason]) => `${field}: ${reason}`).join(', ');
  throw new ApiError('invalid_input', message, { fields: Object.fromEntries(faults) });
}

/** The same, where an empty value that the schema has no use for counts as left out: `?cursor=&limit=`. */
export function parseQuery<Schema extends z.ZodType>(schema: Schema, query: unknown): z.output<Schema> {
  const result = validate(schema, query);
  if (result.ok) return result.value;
  const given = Object.entries(query ?? {}).filter(([, value]) => value !== '');
  return parseInput(schema, Object.fromEntries(given));
}

/** Only the fields that `schema` declares, so that a column selected by mistake never leaves the server. */
export function shapeReply<Schema extends z.ZodType>(schema: Schema, reply: unknown): z.output<Schema> {
  return compiled(schema).parse(reply);
}
