import type {
  Group,
  GroupSummary,
  Page,
  PageQuery,
  SearchableQuery,
  SearchedPage,
  UserSummary,
} from '@pargar/contract';
import { formatNumber } from '@pargar/persian';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { toUserSummary } from '../accounts/service';
import { defineSearch } from '../search/service';

type Groups = SelectQueryBuilder<Tables, 'groups', GroupSummary>;

const ofGroup = sql`from conversation_members where conversation_id = groups.conversation_id`;
const isPublic = sql.ref<boolean>('isPublic');
const hasMember = (userId?: string): RawBuilder<boolean> =>
  sql`exists (select ${ofGroup} and user_id = ${userId ?? null})`;

function selectGroups({ db }: Context, viewerId?: string): Groups {
  return db
    .selectFrom('groups')
    .select(['id', 'name', 'description', 'isPublic', 'ownerId', 'groups.conversationId', 'createdAt'])
    .select([sql<number>`(select count(*) ${ofGroup})`.as('memberCount'), hasMember(viewerId).as('joined')]);
}

/** To an outsider, a private group does not exist. */
export function visibleGroup(ctx: Context, viewerId: string | undefined, id: string): Groups {
  return selectGroups(ctx, viewerId)
    .where('id', '=', id)
    .where((eb) => eb.or([isPublic, hasMember(viewerId)]));
}

export const describeSize = ({ memberCount }: GroupSummary): string => `${formatNumber(memberCount)} عضو`;

/** A private group is never added, so that not even a spelling suggestion can come from its words. */
export const groupSearch = defineSearch({
  section: 'group',
  table: 'groups',
  visible: (ctx) => selectGroups(ctx).where(isPublic),
  describe: (_ctx, row) => ({ title: row.name, body: row.description, facts: [describeSize(row)] }),
});

export async function getGroup(ctx: Context, viewerId: string | undefined, id: string): Promise<Group> {
  const memberIds = sql<string[]>`array(select user_id ${ofGroup} order by joined_at, user_id)`;
  const query = visibleGroup(ctx, viewerId, id).select(memberIds.as('memberIds'));
  const group = found(await query.executeTakeFirst(), 'group');
  return group.joined ? group : { ...group, memberIds: [] };
}

export function listPublicGroups(
  ctx: Context,
  viewerId: string | undefined,
  query: SearchableQuery,
): Promise<SearchedPage<GroupSummary>> {
  return groupSearch.page(ctx, selectGroups(ctx, viewerId).where(isPublic), query, ['seq']);
}

export function listOwnGroups(ctx: Context, userId: string, page: PageQuery): Promise<Page<GroupSummary>> {
  const own = selectGroups(ctx, userId)
    .innerJoin('conversationMembers as own', 'own.conversationId', 'groups.conversationId')
    .where('own.userId', '=', userId);
  return keysetPage(own, page, ['own.joinedAt', 'own.conversationId']);
}

export async function listMembers(
  ctx: Context,
  viewerId: string,
  id: string,
  page: PageQuery,
): Promise<Page<UserSummary>> {
  const group = found(await visibleGroup(ctx, viewerId, id).executeTakeFirst(), 'group');
  if (!group.joined) throw new ApiError('forbidden', 'Only its members see who is in a group');
  const members = ctx.db
    .selectFrom('conversationMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName', 'avatarId'])
    .where('conversationId', '=', group.conversationId);
  return mapPage(await keysetPage(members, page, ['joinedAt', 'userId'], 'asc'), toUserSummary);
}
