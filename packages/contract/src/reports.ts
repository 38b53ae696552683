import { z } from 'zod';
import { userSummary } from './accounts';
import { because } from './errors';
import { itemTypes } from './items';
import { limits } from './limits';
import { mediaFile } from './media';
import { decision, withReason } from './moderation';
import { pageOf, pageQuery } from './paging';
import { queryFlag } from './query';
import { defineRoute } from './route';
import { defineTransitions } from './transitions';
import { id, idParams, optionalText, timestamp } from './values';

export const concerns = ['fraud', 'misleading', 'offensive', 'copyright', 'spam', 'other'] as const;
export type Concern = (typeof concerns)[number];

export const reportOutcomes = ['taken_down', 'dismissed'] as const;
export type ReportOutcome = (typeof reportOutcomes)[number];
export type ReportStatus = 'open' | ReportOutcome;

export const reportTransitions = defineTransitions<ReportStatus>({
  open: reportOutcomes,
  taken_down: [],
  dismissed: [],
});

const target = { targetType: z.enum(itemTypes), targetId: id };
const status = z.enum(['open', ...reportOutcomes]);
const complaint = { id, concern: z.enum(concerns), reason: z.string().nullable(), createdAt: timestamp };

/** A report needs a named concern, a reason in the reporter's words, or both. */
export const reportInput = z
  .object({
    ...target,
    concern: z.enum(concerns).default('other'),
    reason: optionalText(limits.reasonLength),
  })
  .refine(({ concern, reason }) => concern !== 'other' || Boolean(reason), because('required', 'reason'));
export type ReportInput = z.infer<typeof reportInput>;

export const report = z.object({ ...complaint, ...target, reporterId: id, caseId: id, status });
export type Report = z.infer<typeof report>;

/** All the reports on one item, which a moderator decides together. */
const caseSummary = z.object({
  id,
  ...target,
  status,
  /** As it was when first reported, whatever its owner has done since. */
  title: z.string(),
  owner: userSummary.extend({ suspended: z.boolean(), isModerator: z.boolean() }).nullable(),
  concerns: z.array(z.enum(concerns)),
  reportCount: z.int(),
  openedAt: timestamp,
  decision: decision.nullable(),
});
export type CaseSummary = z.infer<typeof caseSummary>;

const reportCase = caseSummary.extend({
  facts: z.array(z.string()),
  text: z.string().nullable(),
  /** Kept only until the decision. */
  files: z.array(mediaFile),
  /** How many of the owner's other items were taken down after a report. */
  otherTakedowns: z.int(),
  /** The newest fifty. */
  reports: z.array(z.object({ ...complaint, reporterName: z.string().nullable() })),
});
export type ReportCase = z.infer<typeof reportCase>;

const deciding = { method: 'POST', access: 'moderator', params: idParams, body: withReason } as const;

export const reportRoutes = {
  /** A second report on an item, while its case is open, replaces the caller's first. */
  create: defineRoute({
    method: 'POST',
    path: '/reports',
    access: 'member',
    body: reportInput,
    reply: report,
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/reports',
    access: 'member',
    query: pageQuery,
    reply: pageOf(report),
  }),
  /** Open cases, suspected fraud first and then the oldest; or `decided` ones, newest first. */
  queue: defineRoute({
    method: 'GET',
    path: '/moderation/reports',
    access: 'moderator',
    query: pageQuery.extend({ decided: queryFlag.optional() }),
    reply: pageOf(caseSummary),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/moderation/reports/:id',
    access: 'moderator',
    params: idParams,
    reply: reportCase,
  }),
  takeDown: defineRoute({ ...deciding, path: '/moderation/reports/:id/takedown', reply: reportCase }),
  dismiss: defineRoute({ ...deciding, path: '/moderation/reports/:id/dismiss', reply: reportCase }),
};
