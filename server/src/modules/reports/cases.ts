import {
  type CaseSummary,
  type Concern,
  concerns,
  limits,
  type Page,
  type PageQuery,
  type ReportCase,
} from '@pargar/contract';
import { type Selectable, sql } from 'kysely';
import type { Context } from '../../context';
import { countRows } from '../../db/countRows';
import type { Tables } from '../../db/tables';
import { found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { toUserSummary } from '../accounts/service';
import { loadMedia, toMediaFile } from '../media/service';

type CaseRow = Selectable<Tables['reportCases']>;

/** Loads the people and the tallies of these cases, and gives the means to sum each one up. */
async function summariser({ db }: Context, rows: CaseRow[]): Promise<(row: CaseRow) => CaseSummary> {
  const people = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarId', 'role', 'suspendedAt'])
    .where('id', '=', sql<string>`any(${rows.flatMap((row) => [row.ownerId, row.decidedBy])})`)
    .execute();
  const tallies = await db
    .selectFrom('reports')
    .select(['caseId', db.fn.countAll<number>().as('count')])
    .select(sql<Concern[]>`array_agg(distinct concern)`.as('raised'))
    .where('caseId', '=', sql<string>`any(${rows.map((row) => row.id)})`)
    .groupBy('caseId')
    .execute();

  return ({ decidedAt, decisionReason, ...row }) => {
    const owner = people.find(({ id }) => id === row.ownerId);
    const moderator = people.find(({ id }) => id === row.decidedBy);
    const tally = tallies.find(({ caseId }) => caseId === row.id);
    return {
      owner: owner
        ? {
            ...toUserSummary(owner),
            suspended: owner.suspendedAt !== null,
            isModerator: owner.role === 'moderator',
          }
        : null,
      concerns: concerns.filter((concern) => tally?.raised.includes(concern)),
      reportCount: tally?.count ?? 0,
      decision:
        decidedAt && decisionReason
          ? { by: moderator ? toUserSummary(moderator) : null, at: decidedAt, reason: decisionReason }
          : null,
      ...row,
    };
  };
}

export async function listCases(
  ctx: Context,
  { decided, ...page }: PageQuery & { decided?: boolean },
): Promise<Page<CaseSummary>> {
  const cases = ctx.db
    .selectFrom('reportCases')
    .selectAll()
    .where('status', decided ? '<>' : '=', 'open');
  const rows = await (decided
    ? keysetPage(cases, page, ['decidedAt', 'seq'])
    : keysetPage(cases, page, ['lane', 'seq'], 'asc'));
  return mapPage(rows, await summariser(ctx, rows.items));
}

export async function getCase(ctx: Context, id: string): Promise<ReportCase> {
  const cases = ctx.db.selectFrom('reportCases');
  const row = found(await cases.selectAll().where('id', '=', id).executeTakeFirst(), 'report');
  const summarise = await summariser(ctx, [row]);
  const media = await loadMedia(ctx, row.fileIds);
  return {
    ...summarise(row),
    facts: row.facts,
    text: row.text,
    files: row.fileIds
      .flatMap((fileId) => media.get(fileId) ?? [])
      .map((file) => toMediaFile(ctx, file, 'signed')),
    otherTakedowns: await countRows(
      cases.where('ownerId', '=', row.ownerId).where('status', '=', 'taken_down').where('id', '<>', id),
    ),
    reports: await ctx.db
      .selectFrom('reports')
      .leftJoin('users', 'users.id', 'reporterId')
      .selectAll('reports')
      .select('users.displayName as reporterName')
      .where('caseId', '=', id)
      .orderBy('reports.createdAt', 'desc')
      .limit(limits.maxPageSize)
      .execute(),
  };
}

export function countOpenCases({ db }: Context, lane?: number): Promise<number> {
  const open = db.selectFrom('reportCases').where('status', '=', 'open');
  return countRows(lane === undefined ? open : open.where('lane', '=', lane));
}
