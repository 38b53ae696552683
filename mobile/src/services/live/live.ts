import type { Unsubscribe } from '../../device';
import type { CoreServices } from '../coreServices';
import { refreshUser } from '../currentUser';
import { type Chat, createChat } from './chat';
import { createInbox, type Inbox } from './inbox';
import { createLink, type Link } from './link';

/** The socket, and what lives on it. */
export interface Live {
  link: Link;
  chat: Chat;
  inbox: Inbox;
  start(): Unsubscribe;
}

export function createLive(core: CoreServices): Live {
  const link = createLink(core);
  const [chat, inbox] = [createChat(core, link), createInbox(core, link)];
  return {
    link,
    chat,
    inbox,
    start() {
      const standing = link.on('inbox:new', ({ event: { type } }) => {
        if (type === 'account_suspended' || type === 'account_reinstated' || type === 'item_taken_down')
          void refreshUser(core);
      });
      const running = [standing, link.start(), chat.start(), inbox.start()];
      return () => running.forEach((stop) => stop());
    },
  };
}
