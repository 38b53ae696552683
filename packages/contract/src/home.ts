import { FIELD_IDS, type FieldId } from '@pargar/persian';
import { z } from 'zod';
import { applicationSummary } from './applications';
import { standings } from './careers';
import type { JobCriteria } from './jobFilters';
import { jobSummary } from './jobs';
import { jobCategoryOf, placeCode } from './jobTerms';
import { magazineSummary } from './magazines';
import { materialSummary } from './materials';
import { order } from './orders';
import { productSummary } from './products';
import { queryInt } from './query';
import { defineRoute } from './route';
import { serviceOrderSummary } from './serviceOrders';
import { videoSummary } from './videos';

/** A guest's field and city are on their phone alone, so the request carries them. */
const homeQuery = z.object({
  field: z.enum(FIELD_IDS).optional(),
  standing: z.enum(standings).optional(),
  placeCode: queryInt.pipe(placeCode).optional(),
});
export type HomeQuery = z.infer<typeof homeQuery>;

export const home = z.object({
  /** The ads of the last day, within as much of the user's field and city as leaves any. */
  freshJobs: z.object({ count: z.int(), field: z.enum(FIELD_IDS).nullable(), placeCode: z.int().nullable() }),
  fieldJobs: z.array(jobSummary),
  fieldMaterials: z.array(materialSummary),
  /** These two leave out what the field's lists hold. */
  jobs: z.array(jobSummary),
  materials: z.array(materialSummary),
  videos: z.array(videoSummary),
  magazines: z.array(magazineSummary),
  products: z.array(productSummary),
  movedApplication: applicationSummary.nullable(),
  unpaidOrder: order.pick({ id: true, number: true, status: true, total: true, expiresAt: true }).nullable(),
  waitingQuote: serviceOrderSummary.nullable(),
});
export type Home = z.infer<typeof home>;

/** The job filters for a field and a city, where each is known. */
export function jobsWithin(scope: { field?: FieldId | null; placeCode?: number | null }): JobCriteria {
  return {
    ...(scope.field && { categoryId: jobCategoryOf(scope.field) }),
    ...(scope.placeCode && { placeCode: [scope.placeCode] }),
  };
}

export const homeRoutes = {
  get: defineRoute({ method: 'GET', path: '/home', access: 'guest', query: homeQuery, reply: home }),
};
