import { type Conversation, limits } from '@pargar/contract';
import { DAY } from '../../clock';
import { type Context, transaction } from '../../context';
import { ApiError, found } from '../../http/errors';
import { limitRate, type RateLimit } from '../../http/rateLimit';
import { refuseIfBlocked } from './blocks';
import { getConversation } from './conversations';
import { deleteMessages, lockConversation } from './messages';

const opening: RateLimit = { name: 'new conversations', max: 200, perMs: DAY };

interface Subject<Kind> {
  kind: Kind;
  subjectId: string;
  title: string;
}

/** Newcomers can read the history, but none of it counts as unread. Resolves to those who were not in it yet. */
export function addMembers(
  outer: Context,
  conversationId: string,
  userIds: readonly string[],
): Promise<string[]> {
  return transaction(outer, async (ctx) => {
    const { lastSeq } = await lockConversation(ctx, conversationId);
    const members = await ctx.db
      .selectFrom('conversationMembers')
      .select('userId')
      .where('conversationId', '=', conversationId)
      .execute();
    const present = new Set(members.map((member) => member.userId));
    const newcomers = [...new Set(userIds)].filter((userId) => !present.has(userId));
    if (newcomers.length === 0) return [];
    if (present.size + newcomers.length > limits.groupMembers) {
      throw new ApiError('group_full', `A group holds at most ${limits.groupMembers} members`);
    }
    const joinedAt = ctx.clock.iso();
    await ctx.db
      .insertInto('conversationMembers')
      .values(newcomers.map((userId) => ({ conversationId, userId, readSeq: lastSeq, joinedAt })))
      .execute();
    return newcomers;
  });
}

/** From the commit on, they get no message and can read none. Resolves to whether they were a member. */
export function removeMember(outer: Context, conversationId: string, userId: string): Promise<boolean> {
  return transaction(outer, async (ctx) => {
    await lockConversation(ctx, conversationId);
    const { numDeletedRows } = await ctx.db
      .deleteFrom('conversationMembers')
      .where((eb) => eb.and({ conversationId, userId }))
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0n;
  });
}

/** The conversation of two people, about an ad or about nothing, made now if they have none. */
export function openPairConversation(
  outer: Context,
  userId: string,
  peerId: string,
  about?: Subject<'job'>,
): Promise<Conversation> {
  return transaction(outer, async (ctx) => {
    if (peerId === userId) throw new ApiError('chat_with_self', 'A conversation needs another person');
    found(await ctx.db.selectFrom('users').select('id').where('id', '=', peerId).executeTakeFirst(), 'user');
    await refuseIfBlocked(ctx, userId, peerId);

    const row = {
      kind: 'direct' as const,
      ...about,
      pairKey: [...[userId, peerId].sort(), about?.subjectId].join(' '),
    };
    const { id } = await ctx.db
      .insertInto('conversations')
      .values(row)
      .onConflict((conflict) => conflict.column('pairKey').doUpdateSet(row))
      .returning('id')
      .executeTakeFirstOrThrow();
    const newcomers = await addMembers(ctx, id, [userId, peerId]);
    if (newcomers.length > 0) await limitRate(ctx, opening, userId);
    return getConversation(ctx, userId, id);
  });
}

/** Makes the conversation of a group or of a service order, and resolves to its id. */
export async function createConversation(
  ctx: Context,
  subject: Subject<'group' | 'service'>,
  memberIds: readonly string[],
): Promise<string> {
  const { id } = await ctx.db
    .insertInto('conversations')
    .values({ ...subject, activeAt: ctx.clock.iso() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addMembers(ctx, id, memberIds);
  return id;
}

export async function renameConversation({ db }: Context, id: string, title: string): Promise<void> {
  await db.updateTable('conversations').set({ title }).where('id', '=', id).execute();
}

export function deleteConversation(outer: Context, id: string): Promise<void> {
  return transaction(outer, async (ctx) => {
    await lockConversation(ctx, id);
    await deleteMessages(ctx, 'conversationId', id);
    await ctx.db.deleteFrom('conversations').where('id', '=', id).execute();
  });
}
