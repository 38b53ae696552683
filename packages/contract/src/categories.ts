import { FIELD_IDS } from '@pargar/persian';
import { z } from 'zod';
import { defineRoute } from './route';

export const categorySections = ['material', 'video', 'magazine', 'job', 'product'] as const;
export type CategorySection = (typeof categorySections)[number];

/** The same on every server: `job-civil`, `job-civil-3`. */
export const categoryId = z.string().regex(/^[a-z0-9-]{1,60}$/);

export const category = z.object({
  id: categoryId,
  section: z.enum(categorySections),
  parentId: categoryId.nullable(),
  name: z.string(),
  sort: z.int(),
  /** The field of study or work that it belongs to, if any. */
  field: z.enum(FIELD_IDS).nullable(),
});
export type Category = z.infer<typeof category>;

export const categoryRoutes = {
  /** Whole and flat, in display order: each parent is followed by its children. */
  list: defineRoute({
    method: 'GET',
    path: '/categories',
    access: 'guest',
    query: z.object({ section: z.enum(categorySections).optional() }),
    reply: z.object({ items: z.array(category), nextCursor: z.null() }),
  }),
};
