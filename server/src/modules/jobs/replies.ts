import type { JobSummary, OwnJob } from '@pargar/contract';
import type { Context } from '../../context';
import type { JobRow } from '../../db/tables/jobs';
import { mediaUrl } from '../media/service';
import { SUBMITTED_COLUMNS } from '../submissions/service';
import { today } from './filters';
import { isForStudents } from './traits';

// prettier-ignore
export const LISTED = [
  ...SUBMITTED_COLUMNS, 'categoryId', 'employer', 'city', 'kind', 'salaryText', 'ownerId', 'expiresAt', 'otherKinds',
  'internship', 'amrieh', 'minExperience', 'licence', 'pay', 'traits', 'logoId',
] as const;
export type ListedRow = Pick<JobRow, (typeof LISTED)[number]>;

/** Completes the row in place: lists are the server's hottest path. */
export function toSummary<Row extends ListedRow>(row: Row): Row & JobSummary {
  return Object.assign(row, {
    posterId: row.ownerId,
    forStudents: isForStudents(row.traits),
    logoUrl: row.logoId && mediaUrl(row.logoId, 'thumb'),
  });
}

export function stateOf(
  ctx: Context,
  { status, expiresAt }: Pick<JobRow, 'status' | 'expiresAt'>,
): OwnJob['state'] {
  if (status === 'pending' || status === 'rejected') return status;
  if (expiresAt < today(ctx)) return 'expired';
  return status === 'withdrawn' ? 'closed' : 'published';
}
