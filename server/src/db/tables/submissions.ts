import type { SubmissionKind, SubmissionStatus } from '@pargar/contract';
import type { Generated, Selectable } from 'kysely';

/** The columns that the table of every kind inherits. */
export interface SubmissionColumns {
  id: Generated<string>;
  submissionKind: Generated<SubmissionKind>;
  ownerId: string;
  title: string;
  status: Generated<SubmissionStatus>;
  version: Generated<number>;
  /** Its place in the review queue. An edit takes a new one. */
  turn: Generated<number>;
  submittedAt: string;
  rejectReason: string | null;
  decidedBy: string | null;
  decidedAt: string | null;
  publishedAt: string | null;
  /** Its place in public lists, from its first approval. An edit keeps it. */
  seq: number | null;
}

export type SubmissionRow = Selectable<SubmissionColumns>;

export interface SubmissionTables {
  submissions: SubmissionColumns;
}
