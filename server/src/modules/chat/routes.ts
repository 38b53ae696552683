import { chatRoutes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { serveEvent } from '../../realtime/serveEvent';
import { countUnreadConversations, getConversation, listConversations, markRead } from './conversations';
import { eraseChatsOf } from './erase';
import { messageItem } from './item';
import { openPairConversation } from './members';
import { listMessages, sendMessage } from './messages';

export const chatModule: Module = {
  routes: [
    serve(chatRoutes.list, (ctx, { user, query }) => listConversations(ctx, user.id, query)),
    serve(chatRoutes.unread, (ctx, { user }) => countUnreadConversations(ctx, user.id)),
    serve(chatRoutes.open, (ctx, { user, body }) => openPairConversation(ctx, user.id, body.userId)),
    serve(chatRoutes.get, (ctx, { user, params }) => getConversation(ctx, user.id, params.id)),
    serve(chatRoutes.messages, (ctx, { user, params, query }) =>
      listMessages(ctx, user.id, params.id, query),
    ),
    serve(chatRoutes.markRead, (ctx, { user, params, body }) => markRead(ctx, user.id, params.id, body.seq), {
      openToSuspended: true,
    }),
  ],
  events: [serveEvent('message:send', (ctx, { user, body }) => sendMessage(ctx, user.id, body))],
  items: [messageItem],
  erase: eraseChatsOf,
};
