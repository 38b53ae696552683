import { z } from 'zod';
import { limits } from './limits';

// A query string carries only text. These take the typed value from a caller, and its spelling on the server.

export const queryInt = z.coerce.number<number>().int();

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** A parameter that may repeat: `?city=a&city=b`. */
export function queryList<Item extends z.ZodType>(
  item: Item,
): z.ZodType<z.output<Item>[], z.input<Item> | z.input<Item>[]> {
  return z.preprocess(
    (value: z.input<Item> | z.input<Item>[]) => (Array.isArray(value) ? value : [value]),
    z.array(item).max(limits.queryValues),
  );
}
