import { type ReportCase, type ReportOutcome, reportTransitions, submissionKinds } from '@pargar/contract';
import type { Context } from '../../context';
import { changeStatus } from '../../db/changeStatus';
import { ApiError } from '../../http/errors';
import { itemKindOf } from '../../itemKind';
import { notify } from '../inbox/service';
import { getCase } from './cases';
import { evidence } from './filing';

const isGoneAlready = (error: unknown): boolean =>
  error instanceof ApiError && (error.code === 'not_found' || error.code === 'wrong_status');

async function takeItemDown(
  ctx: Context,
  moderatorId: string,
  { targetType, targetId, owner }: ReportCase,
  reason: string,
): Promise<void> {
  const kind = itemKindOf(ctx, targetType);
  if (!kind) throw new Error(`No module lists the kind ${targetType} in its items`);
  try {
    await kind.takeDown(ctx, moderatorId, targetId, reason);
  } catch (error) {
    if (isGoneAlready(error)) return;
    throw error;
  }
  // The owner of a submission is told by its lifecycle.
  if (owner && !submissionKinds.some((submitted) => submitted === targetType)) {
    await notify(ctx, owner.id, { type: 'item_taken_down', itemType: targetType, reason });
  }
}

async function tellReporters(
  ctx: Context,
  { id, title, owner }: ReportCase,
  outcome: ReportOutcome,
): Promise<void> {
  const reports = await ctx.db.selectFrom('reports').select('reporterId').where('caseId', '=', id).execute();
  await notify(
    ctx,
    reports.flatMap(({ reporterId }) => reporterId ?? []),
    { type: 'report_decided', title, outcome },
    { actorId: owner?.id },
  );
}

/** Of two moderators who decide one case at once, the second gets `wrong_status` and changes nothing. */
export async function decideCase(
  ctx: Context,
  moderatorId: string,
  id: string,
  outcome: ReportOutcome,
  reason: string,
): Promise<ReportCase> {
  const reported = await getCase(ctx, id);
  const update = ctx.db
    .updateTable('reportCases')
    .set({ decidedBy: moderatorId, decidedAt: ctx.clock.iso(), decisionReason: reason, fileIds: [] })
    .where('id', '=', id);
  await changeStatus(update, reportTransitions, outcome);
  await evidence.release(ctx, [id]);
  if (outcome === 'taken_down') await takeItemDown(ctx, moderatorId, reported, reason);
  await tellReporters(ctx, reported, outcome);
  return getCase(ctx, id);
}
