import { z } from 'zod';
import { userSummary } from './accounts';
import { because } from './errors';
import { limits } from './limits';
import { uploadUrl } from './media';
import { pageOf, pageQuery } from './paging';
import { queryInt } from './query';
import { defineRoute } from './route';
import { id, idParams, optionalText, timestamp } from './values';

/** `direct` and `job` are between two people. The others have whatever members their group or order gives. */
const conversationKinds = ['direct', 'job', 'group', 'service'] as const;
export type ConversationKind = (typeof conversationKinds)[number];

export const chatMessage = z.object({
  id,
  conversationId: id,
  /** Counts up from 1 in each conversation. A message that was removed, or is hidden from the reader, leaves a gap. */
  seq: z.int(),
  clientId: z.string(),
  senderId: id,
  senderName: z.string(),
  text: z.string().nullable(),
  /** These four describe the photo, if there is one. */
  mediaUrl: z.string().nullable(),
  thumbUrl: z.string().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  sentAt: timestamp,
});
export type ChatMessage = z.infer<typeof chatMessage>;

export const newMessage = z
  .object({
    conversationId: id,
    /** Chosen by the sender. Sending the same one again stores nothing, and gets the first message back. */
    clientId: z.string().regex(/^[!-~]{1,64}$/),
    text: optionalText(limits.messageLength),
    /** One of the sender's uploaded images. */
    mediaUrl: uploadUrl.nullish(),
  })
  .refine(({ text, mediaUrl }) => Boolean(text ?? mediaUrl), because('required', 'text'));
export type NewMessage = z.infer<typeof newMessage>;

export const conversation = z.object({
  id,
  kind: z.enum(conversationKinds),
  /** The ad, group or service order that it belongs to, and that one's title. */
  subjectId: id.nullable(),
  title: z.string().nullable(),
  /** The other of two people, unless their account was erased. */
  peer: userSummary.nullable(),
  /** False once either of two people has blocked the other, or one is gone. */
  canSend: z.boolean(),
  lastMessage: chatMessage.nullable(),
  /** The caller has read up to this `seq`. */
  readSeq: z.int(),
  unread: z.int(),
});
export type Conversation = z.infer<typeof conversation>;

export const chatRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/conversations',
    access: 'member',
    query: pageQuery,
    reply: pageOf(conversation),
  }),
  /** How many conversations hold something unread. */
  unread: defineRoute({
    method: 'GET',
    path: '/conversations/unread',
    access: 'member',
    reply: z.object({ count: z.int() }),
  }),
  /** The one direct conversation with that person. Neither list shows it before its first message. */
  open: defineRoute({
    method: 'POST',
    path: '/conversations',
    access: 'member',
    body: z.object({ userId: id }),
    reply: conversation,
  }),
  get: defineRoute({
    method: 'GET',
    path: '/conversations/:id',
    access: 'member',
    params: idParams,
    reply: conversation,
  }),
  /** Newest first. `after` leaves out the messages up to that `seq`. */
  messages: defineRoute({
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'member',
    params: idParams,
    query: pageQuery.extend({ after: queryInt.min(0).optional() }),
    reply: pageOf(chatMessage),
  }),
  markRead: defineRoute({
    method: 'PUT',
    path: '/conversations/:id/read',
    access: 'member',
    params: idParams,
    body: z.object({ seq: z.int().min(0) }),
  }),
};
