import { type InboxItem, inboxRoutes } from '@pargar/contract';
import { withLatinNumerals } from '@pargar/persian';
import type { Unsubscribe } from '../../device';
import { serverDataChanged } from '../../store/slices/connection';
import { describeEvent } from '../../strings/inboxEvents';
import { patchItems } from '../cachePatches';
import type { CoreServices } from '../coreServices';
import type { Link } from './link';
import { refetchReply } from './liveCache';

export interface Inbox {
  /** Never rejects: offline, the item stays unread. */
  markRead(id: string): Promise<void>;
  /** Fetches the number behind the bell's dot. */
  recount(): Promise<unknown>;
  start(): Unsubscribe;
}

export function createInbox(
  { store, write, session, device: { notifications, permissions } }: CoreServices,
  link: Link,
): Inbox {
  /** A tap reports only its link. */
  const raisedLinks = new Map<string, string>();
  const recount = (): Promise<unknown> => refetchReply(store, inboxRoutes.unread, {});

  async function markRead(id: string): Promise<void> {
    raisedLinks.delete(id);
    void notifications.cancel(id);
    try {
      await write(inboxRoutes.markRead, { params: { id } });
    } catch {
      return;
    }
    store.dispatch(patchItems(inboxRoutes.list, (item) => void (item.read ||= item.id === id)));
    await recount();
  }

  function receive({ id, event }: InboxItem): void {
    store.dispatch(serverDataChanged());
    void recount();
    const note = describeEvent(event);
    const digits = store.getState().preferences.digits === 'latin' ? withLatinNumerals : String;
    raisedLinks.set(id, note.link);
    void notifications.show({
      id,
      channel: 'updates',
      title: digits(note.title),
      body: digits(note.body),
      link: note.link,
    });
  }

  function onTap(tapped: string): void {
    for (const [id, raised] of raisedLinks) if (raised === tapped) void markRead(id);
  }

  function forgetAccount(): void {
    raisedLinks.clear();
    void notifications.cancelAll();
  }

  return {
    markRead,
    recount,
    start() {
      // Only a member has anything to be told of.
      const stopAsking = link.onConnect(() => {
        stopAsking();
        void permissions.request('notifications');
      });
      const running = [
        stopAsking,
        link.on('inbox:new', receive),
        link.onConnect(recount),
        notifications.onTap(onTap),
        session.onAccountCleared(forgetAccount),
      ];
      return () => running.forEach((stop) => stop());
    },
  };
}
