import type { Submission, Submitted } from '@pargar/contract';
import type { SubmissionRow } from '../../db/tables/submissions';
import type { Addressing } from '../media/service';

/** What a list must select for `toSubmitted`. */
export const SUBMITTED_COLUMNS = ['id', 'title', 'status', 'version', 'rejectReason', 'publishedAt'] as const;

export function toSubmitted({ id, title, status, version, rejectReason, publishedAt }: Submitted): Submitted {
  return { id, title, status, version, rejectReason, publishedAt };
}

export function toSubmission(row: SubmissionRow): Submission {
  return { kind: row.submissionKind, submittedAt: row.submittedAt, ...toSubmitted(row) };
}

/** Only its owner and moderators can read an unpublished item, so its files' addresses are signed. */
export function addressingOf({ status }: Pick<Submitted, 'status'>): Addressing {
  return status === 'published' ? 'plain' : 'signed';
}
