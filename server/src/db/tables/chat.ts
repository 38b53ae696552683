import type { ConversationKind } from '@pargar/contract';
import type { Generated } from 'kysely';

export interface ChatTables {
  conversations: {
    id: Generated<string>;
    kind: ConversationKind;
    subjectId: string | null;
    title: string | null;
    /** Set on a conversation between two people, so that each pair has one for each subject. */
    pairKey: string | null;
    lastSeq: Generated<number>;
    /** Orders the chats list, which leaves the conversation out while this is null. */
    activeAt: string | null;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    readSeq: Generated<number>;
    joinedAt: string;
  };
  messages: {
    conversationId: string;
    seq: number;
    id: Generated<string>;
    senderId: string;
    clientId: string;
    text: string | null;
    mediaId: string | null;
    width: number | null;
    height: number | null;
    sentAt: string;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: string };
}
