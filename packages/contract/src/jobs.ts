import { z } from 'zod';
import { categoryId } from './categories';
import { limits } from './limits';
import { defineRoute } from './route';
import { searchableQuery, searchedPageOf } from './search';
import { submitted } from './submissions';
import { day, id, idParams, line, optionalLine, text } from './values';

export const jobKinds = ['full', 'part', 'project', 'remote'] as const;
export type JobKind = (typeof jobKinds)[number];

export const jobInput = z.object({
  categoryId,
  title: line(limits.titleLength),
  employer: line(limits.titleLength),
  city: line(limits.nameLength),
  kind: z.enum(jobKinds),
  salaryText: optionalLine(limits.titleLength),
  body: text(limits.descriptionLength),
  /** The ad's last day. */
  expiresAt: day,
});
export type JobInput = z.infer<typeof jobInput>;

/** An ad as lists carry it. */
export const jobSummary = submitted.extend({
  categoryId,
  employer: z.string(),
  city: z.string(),
  kind: z.enum(jobKinds),
  salaryText: z.string().nullable(),
  posterId: id,
  expiresAt: day,
});
export type JobSummary = z.infer<typeof jobSummary>;

export const job = jobSummary.extend({ body: z.string() });
export type Job = z.infer<typeof job>;

export const jobFilters = searchableQuery.extend({
  categoryId: categoryId.optional(),
  city: line(limits.nameLength).optional(),
});
export type JobFilters = z.infer<typeof jobFilters>;

export const jobRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/jobs',
    access: 'guest',
    query: jobFilters,
    reply: searchedPageOf(jobSummary),
  }),
  get: defineRoute({ method: 'GET', path: '/jobs/:id', access: 'guest', params: idParams, reply: job }),
  create: defineRoute({ method: 'POST', path: '/jobs', access: 'member', body: jobInput, reply: job }),
  update: defineRoute({
    method: 'PATCH',
    path: '/jobs/:id',
    access: 'member',
    params: idParams,
    body: jobInput.partial(),
    reply: job,
  }),
  remove: defineRoute({ method: 'DELETE', path: '/jobs/:id', access: 'member', params: idParams }),
};
