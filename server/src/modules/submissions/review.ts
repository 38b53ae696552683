import type {
  InboxEvent,
  Page,
  QueuedSubmission,
  ReviewFlag,
  RoutePart,
  RouteReply,
  Submission,
  submissionRoutes,
} from '@pargar/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { SubmissionRow } from '../../db/tables/submissions';
import { ApiError } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { notify } from '../inbox/service';
import { hooksOf } from './kinds';
import { lockSubmission, move } from './lifecycle';
import { toSubmission } from './replies';

async function lockReviewed(ctx: Context, id: string, version: number): Promise<SubmissionRow> {
  const item = await lockSubmission(ctx, id);
  if (item.status !== 'pending') throw new ApiError('wrong_status', `It is ${item.status} already`);
  if (item.version !== version) {
    throw new ApiError('version_changed', `It has been edited: review version ${item.version}`);
  }
  return item;
}

function decisionEvent(item: SubmissionRow, reason: string | null): InboxEvent {
  const subject = { submissionId: item.id, kind: item.submissionKind, title: item.title };
  if (reason === null) return { type: 'submission_published', ...subject };
  return {
    type: item.status === 'published' ? 'submission_taken_down' : 'submission_rejected',
    ...subject,
    reason,
  };
}

/** A reason rejects the item; without one it is published. */
async function decide(
  ctx: Context,
  moderatorId: string,
  item: SubmissionRow,
  rejectReason: string | null,
): Promise<Submission> {
  const now = ctx.clock.iso();
  const decision = { decidedBy: moderatorId, decidedAt: now, rejectReason };
  const place = {
    seq: item.seq ?? sql<number>`nextval('publication_seq')`,
    publishedAt: item.publishedAt ?? now,
  };
  const decided = await (rejectReason === null
    ? move(ctx, item, 'published', { ...decision, ...place })
    : move(ctx, item, 'rejected', decision));
  await notify(ctx, item.ownerId, decisionEvent(item, rejectReason));
  return toSubmission(decided);
}

export async function approve(
  ctx: Context,
  moderatorId: string,
  id: string,
  version: number,
): Promise<Submission> {
  return decide(ctx, moderatorId, await lockReviewed(ctx, id, version), null);
}

export async function reject(
  ctx: Context,
  moderatorId: string,
  id: string,
  { version, reason }: { version: number; reason: string },
): Promise<Submission> {
  return decide(ctx, moderatorId, await lockReviewed(ctx, id, version), reason);
}

/** Rejects whichever version there is, so that an edit made since a report does not escape it. */
export async function takeDown(
  ctx: Context,
  moderatorId: string,
  id: string,
  reason: string,
): Promise<Submission> {
  const item = await lockSubmission(ctx, id);
  // After a rejected edit, only what an earlier approval gave is left to take, such as an ad's applicants.
  const decided =
    item.status === 'rejected' ? toSubmission(item) : await decide(ctx, moderatorId, item, reason);
  await hooksOf(item.submissionKind).onTakenDown?.(ctx, item);
  return decided;
}

async function flagsOf(ctx: Context, items: SubmissionRow[]): Promise<Map<string, ReviewFlag[]>> {
  const kinds = new Set(items.map((item) => item.submissionKind));
  const flags = await Promise.all(
    [...kinds].map((kind) => {
      const ids = items.filter((item) => item.submissionKind === kind).map((item) => item.id);
      return hooksOf(kind).flags?.(ctx, ids);
    }),
  );
  return new Map(flags.flatMap((ofKind) => [...(ofKind ?? [])]));
}

export async function listQueue(
  ctx: Context,
  { kind, ...page }: RoutePart<typeof submissionRoutes.queue, 'query'>,
): Promise<Page<QueuedSubmission>> {
  let query = ctx.db
    .selectFrom('submissions')
    .innerJoin('users', 'users.id', 'ownerId')
    .selectAll('submissions')
    .select('users.displayName')
    .where('submissions.status', '=', 'pending');
  if (kind) query = query.where('submissionKind', '=', kind);
  const rows = await keysetPage(query, page, ['turn'], 'asc');
  const flags = await flagsOf(ctx, rows.items);
  return mapPage(rows, (row) => ({
    submitter: { id: row.ownerId, displayName: row.displayName },
    flags: flags.get(row.id) ?? [],
    ...toSubmission(row),
  }));
}

export async function countQueue({ db }: Context): Promise<RouteReply<typeof submissionRoutes.queueCounts>> {
  const kinds = await db
    .selectFrom('submissions')
    .select(['submissionKind as kind', db.fn.countAll<number>().as('count')])
    .where('status', '=', 'pending')
    .groupBy('submissionKind')
    .orderBy('submissionKind')
    .execute();
  return { total: kinds.reduce((sum, { count }) => sum + count, 0), kinds };
}
