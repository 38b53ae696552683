import { z } from 'zod';
import { limits } from './limits';
import { queryInt } from './query';

/** The query of every list. Add filters with `pageQuery.extend({ … })`. */
export const pageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: queryInt.min(1).max(limits.maxPageSize).default(limits.pageSize),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
