import type { Page, PageQuery, Team } from '@pargar/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { sqlState } from '../../db/connection';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { findAccount, setRole, toUserSummary } from '../accounts/service';
import { addMembers, removeMember } from '../chat/service';
import { notify } from '../inbox/service';

export async function listTeams(
  { db }: Context,
  { id, ...page }: PageQuery & { id?: string },
): Promise<Page<Team>> {
  let query = db
    .selectFrom('teams')
    .select(['id', 'name'])
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('teamMembers')
          .innerJoin('users', 'users.id', 'teamMembers.userId')
          .select(['users.id', 'users.displayName', 'users.avatarId'])
          .whereRef('teamMembers.teamId', '=', 'teams.id')
          .orderBy('teamMembers.joinedAt'),
      ).as('members'),
      sql<number>`(select count(*) from service_orders where team_id = teams.id and is_open)`.as(
        'openOrders',
      ),
    ]);
  if (id) query = query.where('id', '=', id);
  return mapPage(await keysetPage(query, page, ['createdAt', 'id']), (row) => ({
    ...row,
    members: row.members.map(toUserSummary),
  }));
}

async function getTeam(ctx: Context, id: string): Promise<Team> {
  return found((await listTeams(ctx, { id, limit: 1 })).items[0], 'team');
}

/** Keeps its members as they are. A team is locked before any of its orders. */
export async function lockTeam({ db }: Context, id: string): Promise<{ name: string }> {
  return found(
    await db.selectFrom('teams').select('name').where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
    'team',
  );
}

export async function memberIdsOf({ db }: Context, teamId: string | null): Promise<string[]> {
  if (!teamId) return [];
  const members = await db.selectFrom('teamMembers').select('userId').where('teamId', '=', teamId).execute();
  return members.map((member) => member.userId);
}

function refuseTakenName(error: unknown): never {
  if (sqlState(error) !== '23505') throw error;
  throw new ApiError('invalid_input', 'Another team has this name', { fields: { name: 'taken' } });
}

export async function createTeam(ctx: Context, name: string): Promise<Team> {
  const insert = ctx.db.insertInto('teams').values({ name, createdAt: ctx.clock.iso() }).returning('id');
  return getTeam(ctx, (await insert.executeTakeFirstOrThrow().catch(refuseTakenName)).id);
}

export async function renameTeam(ctx: Context, id: string, name: string): Promise<Team> {
  await ctx.db.updateTable('teams').set({ name }).where('id', '=', id).execute().catch(refuseTakenName);
  return getTeam(ctx, id);
}

/** A person has the `team` role exactly while they are in a team. The lock orders changes to two of their teams. */
async function updateRole(ctx: Context, userId: string): Promise<void> {
  const { role } = await ctx.db
    .selectFrom('users')
    .select('role')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const membership = await ctx.db
    .selectFrom('teamMembers')
    .select('teamId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (role !== 'moderator') await setRole(ctx, userId, membership ? 'team' : 'member');
}

/** The chats that a person is in as one of this team. Their orders are locked, so that none changes hands meanwhile. */
async function lockChats(
  { db }: Context,
  teamId: string,
  userId: string,
  which: 'open' | 'all',
): Promise<string[]> {
  let orders = db
    .selectFrom('serviceOrders')
    .select('conversationId')
    .where('teamId', '=', teamId)
    .where('userId', '<>', userId);
  if (which === 'open') orders = orders.where('isOpen', '=', true);
  return (await orders.orderBy('number').forNoKeyUpdate().execute()).flatMap(
    (order) => order.conversationId ?? [],
  );
}

export async function addTeamMember(ctx: Context, teamId: string, contact: string): Promise<Team> {
  const { name } = await lockTeam(ctx, teamId);
  const person = await findAccount(ctx, contact.includes('@') ? { email: contact } : { phone: contact });
  if (!person)
    throw new ApiError('invalid_input', 'No account has this contact', { fields: { contact: 'no_account' } });
  if (person.role === 'moderator') {
    throw new ApiError('invalid_input', 'A moderator cannot be in a team', {
      fields: { contact: 'is_moderator' },
    });
  }

  const joined = await ctx.db
    .insertInto('teamMembers')
    .values({ teamId, userId: person.id, joinedAt: ctx.clock.iso() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  await updateRole(ctx, person.id);
  if (joined) {
    for (const chatId of await lockChats(ctx, teamId, person.id, 'open'))
      await addMembers(ctx, chatId, [person.id]);
    await notify(ctx, person.id, { type: 'team_joined', teamName: name });
  }
  return getTeam(ctx, teamId);
}

export async function removeTeamMember(ctx: Context, teamId: string, userId: string): Promise<void> {
  await lockTeam(ctx, teamId);
  const membership = ctx.db.deleteFrom('teamMembers').where((eb) => eb.and({ teamId, userId }));
  found(await membership.returning('userId').executeTakeFirst(), 'team member');
  await updateRole(ctx, userId);
  for (const chatId of await lockChats(ctx, teamId, userId, 'all')) await removeMember(ctx, chatId, userId);
}

export async function removeTeam(ctx: Context, id: string): Promise<void> {
  await lockTeam(ctx, id);
  const { members, openOrders } = await getTeam(ctx, id);
  if (openOrders > 0) throw new ApiError('team_busy', 'This team has open orders');
  for (const member of members) await removeTeamMember(ctx, id, member.id);
  await ctx.db.deleteFrom('teams').where('id', '=', id).execute();
}
