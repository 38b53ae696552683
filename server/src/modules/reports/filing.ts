import { randomUUID } from 'node:crypto';
import type { Page, PageQuery, Report, ReportInput } from '@pargar/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { SignedInUser } from '../../http/access';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { factsOf, itemKindOf, type ShownItem } from '../../itemKind';
import { defineMediaHolder } from '../media/service';

export const lanes = { fraud: 0, ordinary: 1 };

/** Keeps a reported item's files until the decision, so that deleting the item destroys no evidence. */
export const evidence = defineMediaHolder({
  type: 'report',
  mayOpen: (_ctx, user) => user.role === 'moderator',
});

/** The item's open case, begun now with a copy of the item if it has none. */
async function joinCase(ctx: Context, input: ReportInput, item: ShownItem): Promise<string> {
  const newId = randomUUID();
  const fileIds = (item.fileIds ?? []).filter((fileId) => fileId !== null);
  const { id } = await ctx.db
    .insertInto('reportCases')
    .values({
      id: newId,
      targetType: input.targetType,
      targetId: input.targetId,
      ownerId: item.ownerId,
      title: item.title,
      facts: factsOf(item),
      text: item.text,
      fileIds,
      lane: input.concern === 'fraud' ? lanes.fraud : lanes.ordinary,
      openedAt: ctx.clock.iso(),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['targetType', 'targetId'])
        .where('status', '=', sql.lit('open'))
        .doUpdateSet({ lane: sql`least(report_cases.lane, excluded.lane)` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  if (id === newId) await evidence.hold(ctx, id, fileIds, 'private');
  return id;
}

export async function fileReport(ctx: Context, reporter: SignedInUser, input: ReportInput): Promise<Report> {
  const { targetType, targetId, concern, reason = null } = input;
  const item = found(await itemKindOf(ctx, targetType)?.find(ctx, targetId, reporter), targetType);
  if (item.ownerId === reporter.id) throw new ApiError('report_own', 'You cannot report what is your own');

  const caseId = await joinCase(ctx, input, item);
  const row = await ctx.db
    .insertInto('reports')
    .values({ caseId, reporterId: reporter.id, concern, reason, createdAt: ctx.clock.iso() })
    .onConflict((conflict) => conflict.columns(['caseId', 'reporterId']).doUpdateSet({ concern, reason }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, targetType, targetId, reporterId: reporter.id, status: 'open' };
}

export async function listOwnReports(
  { db }: Context,
  reporterId: string,
  page: PageQuery,
): Promise<Page<Report>> {
  const own = db
    .selectFrom('reports')
    .innerJoin('reportCases', 'reportCases.id', 'caseId')
    .selectAll('reports')
    .select(['targetType', 'targetId', 'status'])
    .where('reporterId', '=', reporterId);
  const rows = await keysetPage(own, page, ['reports.createdAt', 'reportCases.seq']);
  return mapPage(rows, (row) => ({ ...row, reporterId }));
}

/** Cases about the person go. Their own reports still count, without their name or words. */
export async function eraseReportsOf(ctx: Context, userId: string): Promise<void> {
  const cases = await ctx.db
    .deleteFrom('reportCases')
    .where('ownerId', '=', userId)
    .returning('id')
    .execute();
  await evidence.release(
    ctx,
    cases.map(({ id }) => id),
  );
  await ctx.db.updateTable('reports').set({ reason: null }).where('reporterId', '=', userId).execute();
}
