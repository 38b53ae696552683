import { type Conversation, limits, type Page, type PageQuery } from '@pargar/contract';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { found } from '../../http/errors';
import { keysetPage } from '../../http/paging';
import { toUserSummary } from '../accounts/service';
import { eitherHasBlocked, shownTo } from './blocks';
import { selectMessages, toMessage } from './messages';

// For a query on `conversations` and the reader's row of `conversation_members`.
function countUnread(readerId: string, atMost: number): RawBuilder<number> {
  return sql`(select count(*) from (
    select from messages
    where messages.conversation_id = conversations.id and messages.seq > conversation_members.read_seq
      and messages.sender_id <> ${readerId} and ${shownTo(readerId)}
    order by messages.seq limit ${atMost}
  ) unread)`;
}

/** Those of `ids` that the reader is a member of, as the reader sees them, in the same order. */
async function describe(ctx: Context, readerId: string, ids: string[]): Promise<Conversation[]> {
  const rows = await ctx.db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
    .where('conversationMembers.userId', '=', readerId)
    .where('conversationMembers.conversationId', '=', sql<string>`any(${ids})`)
    .select(['conversations.id', 'kind', 'subjectId', 'title', 'pairKey', 'readSeq'])
    .select((eb) => [
      countUnread(readerId, limits.unreadCount).as('unread'),
      eb
        .selectFrom('messages')
        .select('messages.id')
        .whereRef('messages.conversationId', '=', 'conversations.id')
        .where(shownTo(readerId))
        .orderBy('messages.seq', 'desc')
        .limit(1)
        .as('lastMessageId'),
      jsonObjectFrom(
        eb
          .selectFrom('conversationMembers as other')
          .innerJoin('users', 'users.id', 'other.userId')
          .select(['users.id', 'users.displayName', 'users.avatarId'])
          .select(eitherHasBlocked(readerId, sql.ref('users.id')).as('blocked'))
          .whereRef('other.conversationId', '=', 'conversations.id')
          .where('other.userId', '<>', readerId)
          .where('conversations.pairKey', 'is not', null),
      ).as('peer'),
    ])
    .orderBy(sql`array_position(${ids}::uuid[], conversations.id)`)
    .execute();

  const lastMessages = await selectMessages(ctx)
    .where('messages.id', '=', sql<string>`any(${rows.map((row) => row.lastMessageId)})`)
    .execute();
  const lastMessageOf = new Map(lastMessages.map((row) => [row.conversationId, toMessage(ctx, row)]));

  return rows.map(({ peer, pairKey, lastMessageId, ...row }) => ({
    peer: peer && toUserSummary(peer),
    canSend: pairKey === null || peer?.blocked === false,
    lastMessage: lastMessageOf.get(row.id) ?? null,
    ...row,
  }));
}

export async function getConversation(ctx: Context, readerId: string, id: string): Promise<Conversation> {
  return found((await describe(ctx, readerId, [id]))[0], 'conversation');
}

/** For a lateral join. The offset keeps the planner from reading everyone's conversations for a member of many. */
const conversationOfMember = sql<Selectable<Tables['conversations']>>`(
  select * from conversations where id = conversation_members.conversation_id offset 0)`.as('conversations');

/** The most recently active first. */
export async function listConversations(
  ctx: Context,
  readerId: string,
  page: PageQuery,
): Promise<Page<Conversation>> {
  const own = ctx.db
    .selectFrom('conversationMembers')
    .crossJoinLateral(conversationOfMember)
    .select('conversations.id')
    .where('userId', '=', readerId)
    .where('activeAt', 'is not', null);
  const { items, nextCursor } = await keysetPage(own, page, ['activeAt', 'conversations.id']);
  return {
    items: await describe(
      ctx,
      readerId,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
}

export function countUnreadConversations({ db }: Context, readerId: string): Promise<{ count: number }> {
  const unread = db
    .selectFrom('conversationMembers')
    .crossJoinLateral(conversationOfMember)
    .select('conversations.id')
    .where('userId', '=', readerId)
    .whereRef('lastSeq', '>', 'readSeq')
    .where(countUnread(readerId, 1), '>', 0)
    .limit(limits.unreadCount);
  return db
    .selectFrom(unread.as('unread'))
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

/** The mark never moves back, nor past the last message. */
export async function markRead(
  { db }: Context,
  userId: string,
  conversationId: string,
  seq: number,
): Promise<void> {
  const lastSeq = db.selectFrom('conversations').select('lastSeq').where('id', '=', conversationId);
  const update = db
    .updateTable('conversationMembers')
    .set({ readSeq: sql`greatest(read_seq, least(${seq}, ${lastSeq}))` })
    .where((eb) => eb.and({ conversationId, userId }))
    .returning('userId');
  found(await update.executeTakeFirst(), 'conversation');
}
