import type { Group } from '@pargar/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { countRows } from '../../db/countRows';
import { ApiError } from '../../http/errors';
import { push } from '../../realtime/push';
import { addMembers, removeMember } from '../chat/service';
import { notify } from '../inbox/service';
import { nameOfUser, requireReachable } from '../people/service';
import { closeGroup, lockGroup, lockOwnGroup, notifyAboutGroup } from './lifecycle';
import { getGroup } from './reading';

export async function joinGroup(ctx: Context, userId: string, groupId: string): Promise<Group> {
  const { conversationId } = await lockGroup(ctx, groupId, userId);
  if (await countRows(ctx.db.selectFrom('groupRemovals').where((eb) => eb.and({ groupId, userId })))) {
    throw new ApiError('removed_from_group', 'Only an invitation lets a removed member back in');
  }
  await addMembers(ctx, conversationId, [userId]);
  return getGroup(ctx, userId, groupId);
}

export async function invite(ctx: Context, ownerId: string, groupId: string, userId: string): Promise<Group> {
  const group = await lockOwnGroup(ctx, groupId, ownerId);
  if (group.memberIds.includes(userId)) return group;
  await requireReachable(ctx, ownerId, userId);
  const { conversationId, name } = group;
  await addMembers(ctx, conversationId, [userId]);
  await ctx.db
    .deleteFrom('groupRemovals')
    .where((eb) => eb.and({ groupId, userId }))
    .execute();

  const invitation = { groupId, conversationId, name, inviterName: await nameOfUser(ctx, ownerId) };
  push(ctx, [userId], 'group:invite', invitation);
  await notify(ctx, userId, { type: 'group_invited', ...invitation }, { actorId: ownerId });
  return getGroup(ctx, ownerId, groupId);
}

/** The member of longest standing. Suspended ones come last, since they could not run the group. */
async function heirOf({ db }: Context, { conversationId }: Group): Promise<string | undefined> {
  const heir = await db
    .selectFrom('conversationMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .orderBy(sql`suspended_at is not null, joined_at, user_id`)
    .limit(1)
    .executeTakeFirst();
  return heir?.userId;
}

/** An owner's group passes to an heir, and ends with its last member. */
export async function leaveGroup(ctx: Context, userId: string, groupId: string): Promise<void> {
  const group = await lockGroup(ctx, groupId, userId);
  await removeMember(ctx, group.conversationId, userId);
  if (group.ownerId !== userId) return;

  const heirId = await heirOf(ctx, group);
  if (!heirId) return closeGroup(ctx, group);
  await ctx.db.updateTable('groups').set({ ownerId: heirId }).where('id', '=', groupId).execute();
  await notifyAboutGroup(ctx, groupId, heirId, { type: 'group_inherited', groupId, name: group.name });
}

export async function expel(ctx: Context, ownerId: string, groupId: string, userId: string): Promise<void> {
  if (userId === ownerId) return leaveGroup(ctx, userId, groupId);
  const { conversationId, name } = await lockOwnGroup(ctx, groupId, ownerId);
  if (!(await removeMember(ctx, conversationId, userId))) return;
  await ctx.db.insertInto('groupRemovals').values({ groupId, userId }).execute();
  await notifyAboutGroup(ctx, groupId, userId, { type: 'group_removed', name });
}
