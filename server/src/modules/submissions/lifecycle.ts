import { type SubmissionStatus, submissionTransitions } from '@pargar/contract';
import type { UpdateObject } from 'kysely';
import type { Context } from '../../context';
import { changeStatus } from '../../db/changeStatus';
import type { Tables } from '../../db/tables';
import type { SubmissionRow } from '../../db/tables/submissions';
import { found } from '../../http/errors';
import { guardedFiles, shownFiles } from './files';
import { hooksOf, type UnpublishCause } from './kinds';

/** Every change starts here, so an edit and a decision, or two decisions, happen one after the other. */
export async function lockSubmission(ctx: Context, id: string): Promise<SubmissionRow> {
  const item = ctx.db.selectFrom('submissions').selectAll().where('id', '=', id).forNoKeyUpdate();
  return found(await item.executeTakeFirst(), 'submission');
}

const CAUSES = {
  pending: 'edited',
  rejected: 'taken_down',
  withdrawn: 'withdrawn',
} as const satisfies Partial<Record<SubmissionStatus, UnpublishCause>>;

/** Moves a locked item to a status, and opens or closes its files to match. */
export async function move(
  ctx: Context,
  before: SubmissionRow,
  to: SubmissionStatus,
  changes: UpdateObject<Tables, 'submissions'>,
): Promise<SubmissionRow> {
  const update = ctx.db
    .updateTable('submissions')
    .set({ rejectReason: null, ...changes })
    .where('id', '=', before.id)
    .returningAll();
  const item = await changeStatus(update, submissionTransitions, to);
  const hooks = hooksOf(item.submissionKind);
  if (to === 'published') {
    await shownFiles.setVisibility(ctx, item.id, 'public');
    await hooks.onPublished?.(ctx, item, before.seq === null);
  } else if (before.status === 'published') {
    await shownFiles.setVisibility(ctx, item.id, 'private');
    await hooks.onUnpublished?.(ctx, item, CAUSES[to]);
  }
  if (to === 'withdrawn') await hooks.onWithdrawn?.(ctx, item);
  return item;
}

export async function destroy(ctx: Context, item: SubmissionRow): Promise<void> {
  const hooks = hooksOf(item.submissionKind);
  if (item.status === 'published') await hooks.onUnpublished?.(ctx, item, 'deleted');
  await hooks.beforeDelete?.(ctx, item);
  await shownFiles.release(ctx, [item.id]);
  await guardedFiles.release(ctx, [item.id]);
  await ctx.db.deleteFrom('submissions').where('id', '=', item.id).execute();
}
