import type { QueuedSubmission } from '@pargar/contract';

export type SubmissionRoutes = {
  Submit: undefined;
  MySubmissions: undefined;
  Moderation: undefined;
  ReviewQueue: undefined;
  Review: QueuedSubmission;
};
