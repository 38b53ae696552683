import { z } from 'zod';
import { categoryId } from './categories';
import { limits } from './limits';
import { readable, uploadUrl } from './media';
import { defineRoute } from './route';
import { searchableQuery, searchedPageOf } from './search';
import { day, id, idParams, optionalText, timestamp } from './values';

export const magazineFields = [
  'electrical',
  'computer',
  'mechanical',
  'industrial',
  'civil',
  'architecture',
  'urban_planning',
  'chemistry',
  'graphics',
  'home',
  'family',
] as const;
export type MagazineField = (typeof magazineFields)[number];

/** Each field is one category of the section. */
export const magazineCategoryId = (field: MagazineField): string => `magazine-${field.replace('_', '-')}`;

export const magazineInput = z.object({
  field: z.enum(magazineFields),
  issueNo: z.int().min(1).max(99_999),
  date: day,
  /** What the issue holds. */
  description: optionalText(limits.descriptionLength),
  /** Without one, the first page is the cover. */
  coverUrl: uploadUrl.nullish(),
  fileUrl: uploadUrl,
});
export type MagazineInput = z.infer<typeof magazineInput>;

/** An issue as lists carry it. `thumbUrl` is its cover, small. */
export const magazineSummary = readable.extend({
  id,
  title: z.string(),
  field: z.enum(magazineFields),
  categoryId,
  categoryName: z.string(),
  issueNo: z.int(),
  date: day,
  coverUrl: z.string(),
  publishedAt: timestamp,
});
export type MagazineSummary = z.infer<typeof magazineSummary>;

export const magazine = magazineSummary.extend({ description: z.string().nullable() });
export type Magazine = z.infer<typeof magazine>;

const magazineFilters = searchableQuery.extend({
  categoryId: categoryId.optional(),
  field: z.enum(magazineFields).optional(),
});
export type MagazineFilters = z.infer<typeof magazineFilters>;

export const magazineRoutes = {
  /** The latest date first. */
  list: defineRoute({
    method: 'GET',
    path: '/magazines',
    access: 'guest',
    query: magazineFilters,
    reply: searchedPageOf(magazineSummary),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/magazines/:id',
    access: 'guest',
    params: idParams,
    reply: magazine,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/magazines',
    access: 'moderator',
    body: magazineInput,
    reply: magazine,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/magazines/:id',
    access: 'moderator',
    params: idParams,
    body: magazineInput.partial(),
    reply: magazine,
  }),
  remove: defineRoute({ method: 'DELETE', path: '/magazines/:id', access: 'moderator', params: idParams }),
};
