import { z } from 'zod';
import { submissionKinds } from './submissions';
import { id } from './values';

const ofSubmission = { submissionId: id, kind: z.enum(submissionKinds), title: z.string() };

/** Everything that can reach a member's inbox. Each carries what the app needs to word it and to open it. */
export const inboxEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('submission_published'), ...ofSubmission }),
  z.object({ type: z.literal('submission_rejected'), ...ofSubmission, reason: z.string() }),
  z.object({ type: z.literal('submission_taken_down'), ...ofSubmission, reason: z.string() }),
]);
export type InboxEvent = z.infer<typeof inboxEvent>;
