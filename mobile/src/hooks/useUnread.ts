import { chatRoutes, inboxRoutes } from '@pargar/contract';
import { useRead } from './useRead';
import { useUser } from './useStore';

const counters = { chats: chatRoutes.unread, inbox: inboxRoutes.unread };

/** How many conversations, or inbox items, are unread. The socket keeps it current. */
export function useUnread(of: keyof typeof counters): number {
  return useRead(counters[of], {}, { skip: !useUser(), stable: true }).data?.count ?? 0;
}
