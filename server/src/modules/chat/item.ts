import type { ItemKind } from '../../itemKind';
import { deleteMessages, selectMessages } from './messages';

/** A report shows the moderator this one message, and nothing else of its conversation. */
export const messageItem: ItemKind = {
  type: 'message',
  async find(ctx, id, viewer) {
    if (!viewer) return undefined;
    const row = await selectMessages(ctx)
      .innerJoin('conversationMembers as members', 'members.conversationId', 'messages.conversationId')
      .where('messages.id', '=', id)
      .where('members.userId', '=', viewer.id)
      .executeTakeFirst();
    return (
      row && {
        ownerId: row.senderId,
        title: `پیام ${row.senderName}`,
        text: row.text,
        fileIds: [row.mediaId],
      }
    );
  },
  takeDown: (ctx, _moderatorId, id) => deleteMessages(ctx, 'id', id),
};
