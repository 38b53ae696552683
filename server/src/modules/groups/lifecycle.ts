import { randomUUID } from 'node:crypto';
import type { Group, GroupChanges, GroupInput, InboxEvent } from '@pargar/contract';
import type { Context } from '../../context';
import { ApiError, found } from '../../http/errors';
import { createConversation, deleteConversation, renameConversation } from '../chat/service';
import { notify } from '../inbox/service';
import { getGroup, groupSearch } from './reading';

/** Every change of a group takes turns on this lock. Gives the group as `userId` sees it, or else as its owner does. */
export async function lockGroup(ctx: Context, id: string, userId?: string): Promise<Group> {
  const lock = ctx.db.selectFrom('groups').select('ownerId').where('id', '=', id).forNoKeyUpdate();
  const { ownerId } = found(await lock.executeTakeFirst(), 'group');
  return getGroup(ctx, userId ?? ownerId, id);
}

export async function lockOwnGroup(ctx: Context, id: string, userId: string): Promise<Group> {
  const group = await lockGroup(ctx, id, userId);
  if (group.ownerId !== userId) throw new ApiError('forbidden', "Only the group's owner can do this");
  return group;
}

export async function createGroup(ctx: Context, ownerId: string, input: GroupInput): Promise<Group> {
  const id = randomUUID();
  const conversationId = await createConversation(ctx, { kind: 'group', subjectId: id, title: input.name }, [
    ownerId,
  ]);
  await ctx.db
    .insertInto('groups')
    .values({
      ...input,
      id,
      conversationId,
      ownerId,
      namedBy: ownerId,
      describedBy: ownerId,
      createdAt: ctx.clock.iso(),
    })
    .execute();
  if (input.isPublic) await groupSearch.add(ctx, { id });
  return getGroup(ctx, ownerId, id);
}

export async function editGroup(
  ctx: Context,
  ownerId: string,
  id: string,
  changes: GroupChanges,
): Promise<Group> {
  const group = await lockOwnGroup(ctx, id, ownerId);
  const { name = group.name, description = group.description } = changes;
  const namedBy = name === group.name ? undefined : ownerId;
  const describedBy = description === group.description ? undefined : ownerId;
  await ctx.db
    .updateTable('groups')
    .set({ name, namedBy, description, describedBy })
    .where('id', '=', id)
    .execute();
  await renameConversation(ctx, group.conversationId, name);
  if (group.isPublic) await groupSearch.add(ctx, group);
  return { ...group, name, description };
}

/** For an event that quotes the group's name, and so is erased with whoever wrote that. */
export async function notifyAboutGroup(
  ctx: Context,
  groupId: string,
  to: string | string[],
  event: InboxEvent,
): Promise<void> {
  const group = ctx.db.selectFrom('groups').select('namedBy').where('id', '=', groupId);
  const { namedBy } = await group.executeTakeFirstOrThrow();
  await notify(ctx, to, event, { actorId: namedBy ?? undefined });
}

/** Deletes a locked group with its messages, and tells everyone but its owner. */
export async function closeGroup(
  ctx: Context,
  { id, conversationId, memberIds, ownerId, name }: Group,
): Promise<void> {
  const others = memberIds.filter((memberId) => memberId !== ownerId);
  await notifyAboutGroup(ctx, id, others, { type: 'group_closed', name });
  await deleteConversation(ctx, conversationId);
}
