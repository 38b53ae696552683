import { z } from 'zod';
import { because } from './errors';
import { activeFilters, jobCriteria } from './jobFilters';
import { defineRoute } from './route';
import { id, idParams } from './values';

/** A saved search. Each new ad that matches reaches the inbox once, and with `email` the next morning's e-mail. */
const jobAlert = z.object({ id, criteria: jobCriteria, email: z.boolean() });
export type JobAlert = z.infer<typeof jobAlert>;

const jobAlertInput = z.object({
  criteria: jobCriteria
    .omit({ days: true })
    .refine((given) => activeFilters(given).length > 0, because('too_few')),
  email: z.boolean().default(false),
});
export type JobAlertInput = z.infer<typeof jobAlertInput>;

export const jobAlertRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/job-alerts',
    access: 'member',
    reply: z.object({ items: z.array(jobAlert), nextCursor: z.null() }),
  }),
  /** Saving the same criteria again only changes `email`. */
  create: defineRoute({
    method: 'POST',
    path: '/job-alerts',
    access: 'member',
    body: jobAlertInput,
    reply: jobAlert,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/job-alerts/:id',
    access: 'member',
    params: idParams,
    body: z.object({ email: z.boolean() }),
    reply: jobAlert,
  }),
  remove: defineRoute({ method: 'DELETE', path: '/job-alerts/:id', access: 'member', params: idParams }),
};
