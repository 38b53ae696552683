import { z } from 'zod';
import { inboxEvent } from './inboxEvents';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { id, idParams, timestamp } from './values';

export const inboxItem = z.object({ id, event: inboxEvent, createdAt: timestamp, read: z.boolean() });
export type InboxItem = z.infer<typeof inboxItem>;

export const inboxRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/inbox',
    access: 'member',
    query: pageQuery,
    reply: pageOf(inboxItem),
  }),
  unread: defineRoute({
    method: 'GET',
    path: '/inbox/unread',
    access: 'member',
    reply: z.object({ count: z.int() }),
  }),
  markRead: defineRoute({ method: 'PUT', path: '/inbox/:id/read', access: 'member', params: idParams }),
  /** Marks this item and all before it, so that one which arrived unseen meanwhile stays unread. */
  markReadUpTo: defineRoute({
    method: 'PUT',
    path: '/inbox/read',
    access: 'member',
    body: z.object({ upToId: id }),
  }),
};
