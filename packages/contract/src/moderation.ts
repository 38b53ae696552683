import { z } from 'zod';
import { userSummary } from './accounts';
import { limits } from './limits';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { id, idParams, text, timestamp } from './values';

const queueNames = ['submissions', 'reports', 'suggestions', 'serviceOrders', 'refunds'] as const;
export type QueueName = (typeof queueNames)[number];

/** `fraudReports` are the part of `reports` that someone suspects of fraud. */
export const countNames = [...queueNames, 'fraudReports'] as const;
export type CountName = (typeof countNames)[number];

export const withReason = z.object({ reason: text(limits.reasonLength) });

/** What a moderator decided. `by` is null once that moderator has been erased. */
export const decision = z.object({ by: userSummary.nullable(), at: timestamp, reason: z.string() });
export type Decision = z.infer<typeof decision>;

export const suspension = z.object({ id, user: userSummary, decision });
export type Suspension = z.infer<typeof suspension>;

export const moderationRoutes = {
  /** How many wait in each queue of the console. */
  counts: defineRoute({
    method: 'GET',
    path: '/moderation/counts',
    access: 'moderator',
    reply: z.record(z.enum(countNames), z.int()),
  }),
  /** Those in force, newest first. */
  suspensions: defineRoute({
    method: 'GET',
    path: '/moderation/suspensions',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(suspension),
  }),
  /** Also takes down the person's job ads and products. */
  suspend: defineRoute({
    method: 'POST',
    path: '/moderation/users/:id/suspend',
    access: 'moderator',
    params: idParams,
    body: withReason,
  }),
  reinstate: defineRoute({
    method: 'POST',
    path: '/moderation/users/:id/reinstate',
    access: 'moderator',
    params: idParams,
    body: withReason,
  }),
};
