import type {
  MediaFile,
  Page,
  PageQuery,
  ServiceCounts,
  ServiceOrder,
  ServiceOrderSummary,
  ServiceQueueQuery,
  ServiceStage,
} from '@pargar/contract';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { countRows } from '../../db/countRows';
import type { Tables } from '../../db/tables';
import type { SignedInUser } from '../../http/access';
import { found } from '../../http/errors';
import { beyondCursor, keysetPage } from '../../http/paging';
import { loadMedia, toMediaFile } from '../media/service';
import { isAnyParty, isParty, type Party } from './access';

type Staff = Exclude<Party, 'customer'>;

function summaries(
  { db }: Context,
  readerId: string,
): SelectQueryBuilder<Tables, 'serviceOrders', ServiceOrderSummary> {
  return db
    .selectFrom('serviceOrders')
    .select(['id', 'number', 'userId', 'kind', 'field', 'fromLang', 'toLang'])
    .select(['deadline', 'quote', 'teamId', 'status', 'createdAt'])
    .select(({ selectFrom }) => [
      selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'serviceOrders.userId')
        .$asScalar()
        .$notNull()
        .as('customerName'),
      selectFrom('teams').select('name').whereRef('teams.id', '=', 'serviceOrders.teamId').as('teamName'),
      selectFrom('conversationMembers as reader')
        .select('reader.conversationId')
        .whereRef('reader.conversationId', '=', 'serviceOrders.conversationId')
        .where('reader.userId', '=', readerId)
        .as('conversationId'),
    ]);
}

export async function getServiceOrder(ctx: Context, user: SignedInUser, id: string): Promise<ServiceOrder> {
  const query = summaries(ctx, user.id)
    .select(['description', 'quoteNote', 'fileIds', 'deliverableIds', 'history'])
    .select(sql<boolean>`(${isParty(user, 'team')}) is true`.as('inTeam'))
    .where('id', '=', id)
    .where(isAnyParty(user));
  const { fileIds, deliverableIds, ...order } = found(await query.executeTakeFirst(), 'service order');

  const media = await loadMedia(ctx, [...fileIds, ...deliverableIds]);
  const filesOf = (ids: string[]): MediaFile[] =>
    ids.flatMap((mediaId) => media.get(mediaId) ?? []).map((row) => toMediaFile(ctx, row, 'plain'));
  const [files, deliverables] = [filesOf(fileIds), filesOf(deliverableIds)];
  return {
    ...order,
    files,
    fileUrls: files.map((file) => file.url),
    deliverables,
    deliverableUrls: deliverables.map((file) => file.url),
  };
}

export function listOwnServiceOrders(
  ctx: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<ServiceOrderSummary>> {
  return keysetPage(summaries(ctx, userId).where('userId', '=', userId), page, ['number']);
}

/** The newest order whose quote the customer has yet to answer. */
export async function waitingQuoteOf(ctx: Context, userId: string): Promise<ServiceOrderSummary | null> {
  const quoted = summaries(ctx, userId).where('userId', '=', userId).where('status', '=', 'quoted');
  return (await quoted.orderBy('number', 'desc').limit(1).executeTakeFirst()) ?? null;
}

/** It has no team, or all of its team have left, been suspended or been erased. */
const HAS_NOBODY = sql`status <> 'delivered' and team_id in (
  select team_id from team_members join users on users.id = team_members.user_id
  where users.role = 'team' and users.suspended_at is null) is not true`;

function isInStage(staff: Staff, stage: ServiceStage): Expression<SqlBool> {
  if (stage === 'finished') return sql`not is_open`;
  const needsThem = staff === 'moderator' ? HAS_NOBODY : sql`status = 'submitted'`;
  return stage === 'waiting' ? sql`is_open and ${needsThem}` : sql`is_open and not (${needsThem})`;
}

/** Work to be done comes oldest first, and the rest newest first. */
export function listQueue(
  ctx: Context,
  user: SignedInUser,
  staff: Staff,
  { stage, ...page }: ServiceQueueQuery,
): Promise<Page<ServiceOrderSummary>> {
  const direction = stage && stage !== 'finished' ? 'asc' : 'desc';
  const inStage = stage ? isInStage(staff, stage) : sql<boolean>`true`;
  const remaining = page.cursor ? beyondCursor(page.cursor, [sql`number`], direction) : sql`true`;
  // A page from each of their teams, or the planner sorts all that a busy team ever did.
  const amongFirstOfTeams = sql<boolean>`number = any(array(
    select number from team_members own, lateral (
      select number from service_orders where team_id = own.team_id and ${inStage} and ${remaining}
      order by number ${sql.raw(direction)} limit ${page.limit + 1}) first
    where own.user_id = ${user.id}))`;
  const queue = summaries(ctx, user.id)
    .where(isParty(user, staff))
    .where(staff === 'team' ? amongFirstOfTeams : inStage);
  return keysetPage(queue, page, ['number'], direction);
}

export async function countQueue({ db }: Context, user: SignedInUser, staff: Staff): Promise<ServiceCounts> {
  const { open, waiting } = await db
    .selectFrom('serviceOrders')
    .select(({ fn }) => [
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere(isInStage(staff, 'waiting')).as('waiting'),
    ])
    .where('isOpen', '=', true)
    .where(isParty(user, staff))
    .executeTakeFirstOrThrow();
  return { waiting, ongoing: open - waiting };
}

export function countUnassigned({ db }: Context): Promise<number> {
  return countRows(db.selectFrom('serviceOrders').where(isInStage('moderator', 'waiting')));
}
