import type { ChatMessage, NewMessage, Page, PageQuery } from '@pargar/contract';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { MINUTE } from '../../clock';
import { type Context, transaction } from '../../context';
import type { Tables } from '../../db/tables';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { limitRate, type RateLimit } from '../../http/rateLimit';
import { push } from '../../realtime/push';
import { defineMediaHolder, ownUpload, signedMediaUrl } from '../media/service';
import { chatClosed, hasBlocked, refuseIfBlocked, shownTo } from './blocks';

const sending: RateLimit = { name: 'messages', max: 600, perMs: 10 * MINUTE };

type MessageRow = Selectable<Tables['messages']> & { senderName: string };
type ConversationRow = Selectable<Tables['conversations']>;

const photos = defineMediaHolder({
  type: 'message',
  async mayOpen({ db }, user, messageIds) {
    const shared = await db
      .selectFrom('messages')
      .innerJoin('conversationMembers as members', 'members.conversationId', 'messages.conversationId')
      .select('messages.id')
      .where('messages.id', 'in', messageIds)
      .where('members.userId', '=', user.id)
      .executeTakeFirst();
    return shared !== undefined;
  },
});

export function toMessage(ctx: Context, { mediaId, ...row }: MessageRow): ChatMessage {
  return {
    mediaUrl: mediaId && signedMediaUrl(ctx, mediaId),
    thumbUrl: mediaId && signedMediaUrl(ctx, mediaId, 'thumb'),
    ...row,
  };
}

export function selectMessages({
  db,
}: Context): SelectQueryBuilder<Tables, 'messages' | 'users', MessageRow> {
  return db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('users.displayName as senderName');
}

/** Sending and changes of membership take turns on this lock, so that nobody gets a message after their removal. */
export async function lockConversation({ db }: Context, id: string): Promise<ConversationRow> {
  const query = db.selectFrom('conversations').selectAll().where('id', '=', id).forNoKeyUpdate();
  return found(await query.executeTakeFirst(), 'conversation');
}

/** Who gets a message from this sender, the sender's own devices included. */
async function audienceOf(ctx: Context, conversation: ConversationRow, senderId: string): Promise<string[]> {
  const { userIds } = await ctx.db
    .selectFrom('conversationMembers')
    .select(sql<string[] | null>`json_agg(user_id)`.as('userIds'))
    .where('conversationId', '=', conversation.id)
    .$if(conversation.kind === 'group', (members) =>
      members.where((eb) => eb.not(hasBlocked(eb.ref('userId'), senderId))),
    )
    .executeTakeFirstOrThrow();
  return found(userIds?.includes(senderId) ? userIds : null, 'conversation');
}

/** Refuses a sender who may not write here now, and otherwise resolves to their audience. */
async function admitSender(ctx: Context, conversation: ConversationRow, senderId: string): Promise<string[]> {
  const audience = await audienceOf(ctx, conversation, senderId);
  if (conversation.pairKey) {
    const peerId = audience.find((userId) => userId !== senderId);
    if (!peerId) throw chatClosed();
    await refuseIfBlocked(ctx, senderId, peerId);
  }
  await limitRate(ctx, sending, senderId);
  return audience;
}

async function store(
  ctx: Context,
  senderId: string,
  seq: number,
  { mediaUrl, ...given }: NewMessage,
): Promise<MessageRow> {
  const { conversationId } = given;
  const sentAt = ctx.clock.iso();
  const photo = mediaUrl
    ? await ownUpload(ctx, senderId, mediaUrl, { field: 'mediaUrl', kinds: ['image'] })
    : null;
  const row = await ctx.db
    .with('counted', (db) =>
      db
        .updateTable('conversations')
        .set({ lastSeq: seq, activeAt: sentAt })
        .where('id', '=', conversationId),
    )
    .with('seen', (db) =>
      db
        .updateTable('conversationMembers')
        .set({ readSeq: seq })
        .where((eb) => eb.and({ conversationId, userId: senderId, readSeq: seq - 1 })),
    )
    .insertInto('messages')
    .values({
      ...given,
      seq,
      senderId,
      sentAt,
      mediaId: photo?.id,
      width: photo?.width,
      height: photo?.height,
    })
    .returningAll()
    .returning(sql<string>`(select display_name from users where id = ${senderId})`.as('senderName'))
    .executeTakeFirstOrThrow();
  if (photo) await photos.hold(ctx, row.id, [photo.id], 'private');
  return row;
}

export function sendMessage(outer: Context, senderId: string, message: NewMessage): Promise<ChatMessage> {
  const { conversationId, clientId } = message;
  return transaction(outer, async (ctx) => {
    const conversation = await lockConversation(ctx, conversationId);
    const earlier = await selectMessages(ctx)
      .where((eb) => eb.and({ senderId, conversationId, clientId }))
      .executeTakeFirst();
    // The first try's process may have died between the commit and the push. A later message shows the gap; the
    // last one has to be announced again.
    if (earlier && earlier.seq < conversation.lastSeq) return toMessage(ctx, earlier);

    const audience = await admitSender(ctx, conversation, senderId).catch((error: unknown) => {
      if (earlier && error instanceof ApiError) return [];
      throw error;
    });
    const sent = toMessage(ctx, earlier ?? (await store(ctx, senderId, conversation.lastSeq + 1, message)));
    push(ctx, audience, 'message:new', { ...sent, conversationTitle: conversation.title });
    return sent;
  });
}

async function requireMember({ db }: Context, conversationId: string, userId: string): Promise<void> {
  const member = db
    .selectFrom('conversationMembers')
    .select('userId')
    .where((eb) => eb.and({ conversationId, userId }));
  found(await member.executeTakeFirst(), 'conversation');
}

export async function listMessages(
  ctx: Context,
  readerId: string,
  conversationId: string,
  { after = 0, ...page }: PageQuery & { after?: number },
): Promise<Page<ChatMessage>> {
  await requireMember(ctx, conversationId, readerId);
  const messages = selectMessages(ctx)
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .where('messages.conversationId', '=', conversationId)
    .where('messages.seq', '>', after)
    .where(shownTo(readerId));
  return mapPage(await keysetPage(messages, page, ['messages.seq']), (row) => toMessage(ctx, row));
}

/** Removes one message, all of a conversation's or all of a sender's, and closes their photos. */
export async function deleteMessages(
  ctx: Context,
  by: 'id' | 'conversationId' | 'senderId',
  value: string,
): Promise<void> {
  const withPhotos = await ctx.db
    .with('deleted', (db) => db.deleteFrom('messages').where(by, '=', value).returning(['id', 'mediaId']))
    .selectFrom('deleted')
    .select('id')
    .where('mediaId', 'is not', null)
    .execute();
  await photos.release(
    ctx,
    withPhotos.map(({ id }) => id),
  );
}
