import { FIELD_IDS } from '@pargar/persian';
import { z } from 'zod';
import { categoryId } from './categories';
import { limits } from './limits';
import { readable, uploadUrl } from './media';
import { defineRoute } from './route';
import { searchableQuery, searchedPageOf } from './search';
import { submitted } from './submissions';
import { id, idParams, line, optionalLine, text } from './values';

export const materialTypes = ['article', 'pamphlet', 'book', 'project', 'tutorial'] as const;
export type MaterialType = (typeof materialTypes)[number];

export const materialInput = z.object({
  categoryId,
  type: z.enum(materialTypes),
  title: line(limits.titleLength),
  /** Who wrote it, which is often not who submits it. */
  author: optionalLine(limits.titleLength),
  description: text(limits.descriptionLength),
  fileUrl: uploadUrl,
});
export type MaterialInput = z.infer<typeof materialInput>;

/** A material as lists carry it. */
export const materialSummary = z.object({
  ...submitted.shape,
  ...readable.shape,
  categoryId,
  categoryName: z.string(),
  type: z.enum(materialTypes),
  author: z.string().nullable(),
  submitterId: id,
});
export type MaterialSummary = z.infer<typeof materialSummary>;

export const material = materialSummary.extend({ description: z.string(), submitterName: z.string() });
export type Material = z.infer<typeof material>;

const materialFilters = searchableQuery.extend({
  categoryId: categoryId.optional(),
  /** Every category of one field of study. */
  field: z.enum(FIELD_IDS).optional(),
  type: z.enum(materialTypes).optional(),
});
export type MaterialFilters = z.infer<typeof materialFilters>;

export const materialRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/materials',
    access: 'guest',
    query: materialFilters,
    reply: searchedPageOf(materialSummary),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/materials/:id',
    access: 'guest',
    params: idParams,
    reply: material,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/materials',
    access: 'member',
    body: materialInput,
    reply: material,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/materials/:id',
    access: 'member',
    params: idParams,
    body: materialInput.partial(),
    reply: material,
  }),
  remove: defineRoute({ method: 'DELETE', path: '/materials/:id', access: 'member', params: idParams }),
};
