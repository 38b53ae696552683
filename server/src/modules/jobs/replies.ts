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

/** Spelt out, since adding fields to a row is slow, and this is the server's hottest path. */
export function toSummary(row: ListedRow): JobSummary {
  return {
    id: row.id,
    title: row.title,
    status: row.status,
    version: row.version,
    rejectReason: row.rejectReason,
    publishedAt: row.publishedAt,
    categoryId: row.categoryId,
    employer: row.employer,
    city: row.city,
    kind: row.kind,
    salaryText: row.salaryText,
    expiresAt: row.expiresAt,
    otherKinds: row.otherKinds,
    internship: row.internship,
    amrieh: row.amrieh,
    minExperience: row.minExperience,
    licence: row.licence,
    pay: row.pay,
    posterId: row.ownerId,
    forStudents: isForStudents(row.traits),
    logoUrl: row.logoId && mediaUrl(row.logoId, 'thumb'),
  };
}

export function stateOf(
  ctx: Context,
  { status, expiresAt }: Pick<JobRow, 'status' | 'expiresAt'>,
): OwnJob['state'] {
  if (status === 'pending' || status === 'rejected') return status;
  if (expiresAt < today(ctx)) return 'expired';
  return status === 'withdrawn' ? 'closed' : 'published';
}
