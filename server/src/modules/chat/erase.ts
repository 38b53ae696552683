import { sql } from 'kysely';
import type { Context } from '../../context';
import { deleteMessages } from './messages';

/** The other of two people keeps what they wrote themselves, with nothing to say to whom or about which ad. */
export async function eraseChatsOf(ctx: Context, userId: string): Promise<void> {
  const { db } = ctx;
  const joined = db.selectFrom('conversationMembers').select('conversationId').where('userId', '=', userId);
  await deleteMessages(ctx, 'senderId', userId);
  await db
    .updateTable('conversations')
    .set({ kind: 'direct', subjectId: null, title: null, pairKey: sql`id::text` })
    .where('id', 'in', joined)
    .where('pairKey', 'is not', null)
    .execute();
  await db
    .deleteFrom('conversations')
    .where('id', 'in', joined)
    .where('pairKey', 'is not', null)
    .where(sql<boolean>`not exists (select from messages where conversation_id = conversations.id)`)
    .execute();
  // A long message rests here for a moment, on its way to the other processes.
  await sql`delete from socket_io_attachments where position(${Buffer.from(userId)} in payload) > 0`.execute(
    db,
  );
}
