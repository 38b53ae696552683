import { z } from 'zod';
import { chatMessage, newMessage } from './chat';
import { groupInvitation } from './groups';
import { inboxItem } from './inbox';

/** What a member may send on the socket. The ack is the `reply`, or an error reply. */
export const clientEvents = {
  'message:send': { body: newMessage, reply: chatMessage },
};
export type ClientEventName = keyof typeof clientEvents;
export type ClientEvent<Name extends ClientEventName, Part extends 'body' | 'reply'> = z.output<
  (typeof clientEvents)[Name][Part]
>;

/** What the server sends. An event can be lost, repeated or overtaken, so what it tells can also be fetched. */
export const serverEvents = {
  'message:new': chatMessage.extend({ conversationTitle: z.string().nullable() }),
  'inbox:new': inboxItem,
  'group:invite': groupInvitation,
  /** Events may have been lost although the socket stayed up: fetch as after a reconnection. */
  'events:missed': z.object({}),
};
export type ServerEventName = keyof typeof serverEvents;
export type ServerEvent<Name extends ServerEventName> = z.output<(typeof serverEvents)[Name]>;
