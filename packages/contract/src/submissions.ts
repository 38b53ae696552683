import { z } from 'zod';
import { limits } from './limits';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { defineTransitions } from './transitions';
import { id, idParams, text, timestamp } from './values';

export const submissionKinds = ['material', 'video', 'product', 'job', 'employer'] as const;
export type SubmissionKind = (typeof submissionKinds)[number];

export const submissionStatuses = ['pending', 'published', 'rejected', 'withdrawn'] as const;
export type SubmissionStatus = (typeof submissionStatuses)[number];

/** Every edit leads to `pending`. A moderator's takedown is `published` to `rejected`. */
export const submissionTransitions = defineTransitions<SubmissionStatus>({
  pending: ['pending', 'published', 'rejected', 'withdrawn'],
  published: ['pending', 'rejected', 'withdrawn'],
  rejected: ['pending'],
  withdrawn: ['pending', 'rejected'],
});

const version = z.int32().min(1);

/** The fields that every submitted item has. */
export const submitted = z.object({
  id,
  title: z.string(),
  status: z.enum(submissionStatuses),
  /** Rises with each edit. A decision names the version that was reviewed. */
  version,
  rejectReason: z.string().nullable(),
  publishedAt: timestamp.nullable(),
});
export type Submitted = z.infer<typeof submitted>;

/** An item of any kind, as My submissions and the review queue list it. `id` is the item's own. */
export const submission = submitted.extend({ kind: z.enum(submissionKinds), submittedAt: timestamp });
export type Submission = z.infer<typeof submission>;

const reviewFlagCodes = ['duplicate', 'card_number', 'suspicious_phrase'] as const;

/** Something that a moderator should look at. `detail` quotes what was found. */
const reviewFlag = z.object({ code: z.enum(reviewFlagCodes), detail: z.string() });
export type ReviewFlag = z.infer<typeof reviewFlag>;

const queuedSubmission = submission.extend({
  submitter: z.object({ id, displayName: z.string() }),
  flags: z.array(reviewFlag),
});
export type QueuedSubmission = z.infer<typeof queuedSubmission>;

const kindFilter = z.enum(submissionKinds).optional();

export const submissionRoutes = {
  mine: defineRoute({
    method: 'GET',
    path: '/me/submissions',
    access: 'member',
    query: pageQuery.extend({ kind: kindFilter, status: z.enum(submissionStatuses).optional() }),
    reply: pageOf(submission),
  }),
  /** Takes an item out of sight without deleting it. An edit submits it again. */
  withdraw: defineRoute({
    method: 'POST',
    path: '/me/submissions/:id/withdraw',
    access: 'member',
    params: idParams,
    reply: submission,
  }),
  remove: defineRoute({ method: 'DELETE', path: '/me/submissions/:id', access: 'member', params: idParams }),
  /** Pending items, the one that has waited longest first. */
  queue: defineRoute({
    method: 'GET',
    path: '/moderation/submissions',
    access: 'moderator',
    query: pageQuery.extend({ kind: kindFilter }),
    reply: pageOf(queuedSubmission),
  }),
  queueCounts: defineRoute({
    method: 'GET',
    path: '/moderation/submissions/counts',
    access: 'moderator',
    reply: z.object({
      total: z.int(),
      kinds: z.array(z.object({ kind: z.enum(submissionKinds), count: z.int() })),
    }),
  }),
  approve: defineRoute({
    method: 'POST',
    path: '/moderation/submissions/:id/approve',
    access: 'moderator',
    params: idParams,
    body: z.object({ version }),
    reply: submission,
  }),
  reject: defineRoute({
    method: 'POST',
    path: '/moderation/submissions/:id/reject',
    access: 'moderator',
    params: idParams,
    body: z.object({ version, reason: text(limits.reasonLength) }),
    reply: submission,
  }),
  takeDown: defineRoute({
    method: 'POST',
    path: '/moderation/submissions/:id/takedown',
    access: 'moderator',
    params: idParams,
    body: z.object({ reason: text(limits.reasonLength) }),
    reply: submission,
  }),
};
