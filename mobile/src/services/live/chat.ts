import { type ChatMessage, chatRoutes, type Conversation, limits, type ServerEvent } from '@pargar/contract';
import uuid from 'react-native-uuid';
import type { Unsubscribe } from '../../device';
import { serverDataChanged } from '../../store/slices/connection';
import { messageQueued, type UnsentMessage } from '../../store/slices/outbox';
import { messageNotice } from '../../strings/chat';
import { patchReplies } from '../cachePatches';
import type { CoreServices } from '../coreServices';
import type { Link } from './link';
import { type LiveList, liveList, refetchReply } from './liveCache';
import { flushOutbox } from './outbox';

/** A thread that is not on screen stops growing here. Opening it fetches the rest. */
const MAX_KEPT_UNSEEN = 60;

export interface Chat {
  /** Queues a message. It goes out as soon as it can, after a restart if need be. */
  send(message: Pick<UnsentMessage, 'conversationId' | 'text' | 'mediaUrl' | 'thumbUrl'>): void;
  /** A conversation as the chats list last showed it. */
  listed(id: string): Conversation | undefined;
  /** Says that the user has this thread before their eyes, so that it raises no notification. */
  watch(id: string): Unsubscribe;
  /** Never rejects: resolves to whether the server took the mark. */
  markRead(id: string, seq: number): Promise<boolean>;
  start(): Unsubscribe;
}

export function createChat(core: CoreServices, link: Link): Chat {
  const { store, http, device } = core;
  const chats = liveList(store, chatRoutes.list, {});
  const threadOf = (id: string): LiveList<ChatMessage> =>
    liveList(store, chatRoutes.messages, { params: { id } });
  const recount = (): Promise<{ count: number } | undefined> => refetchReply(store, chatRoutes.unread, {});
  let watchedId: string | null = null;
  /** An event can come twice or late, and must then raise no notification. */
  const lastHeardSeq = new Map<string, number>();

  const listed = (id: string, pages = chats.pages()): Conversation | undefined =>
    pages?.flatMap(({ items }) => items).find((each) => each.id === id);

  const isNews = ({ senderId, conversationId }: ChatMessage): boolean =>
    senderId !== store.getState().session.account?.id && conversationId !== watchedId;

  function insert(id: string, messages: ChatMessage[]): void {
    threadOf(id).patch((pages) => {
      const held = new Set(pages.flatMap(({ items }) => items.map(({ seq }) => seq)));
      pages[0]?.items.push(...messages.filter(({ seq }) => !held.has(seq)));
      pages[0]?.items.sort((a, b) => b.seq - a.seq);
    });
  }

  async function fetchAfter(id: string, after: number): Promise<void> {
    const query = { after, limit: limits.maxPageSize };
    const missed = await http.call(chatRoutes.messages, { params: { id }, query }).catch(() => undefined);
    if (missed?.nextCursor === null) insert(id, missed.items);
    else store.dispatch(serverDataChanged());
  }

  function addToThread(message: ChatMessage): void {
    const id = message.conversationId;
    const held = threadOf(id).pages()?.[0]?.items;
    if (held && held.length >= MAX_KEPT_UNSEEN && isNews(message)) return;
    insert(id, [message]);
    const newestSeq = held?.[0]?.seq ?? 0;
    if (held && message.seq > newestSeq + 1) void fetchAfter(id, newestSeq);
  }

  function addToList(message: ChatMessage): void {
    const id = message.conversationId;
    if (!listed(id)) return void chats.refetch();
    const unread = isNews(message) ? 1 : 0;
    chats.patch((pages) => {
      const conversation = listed(id, pages);
      if (!conversation || (conversation.lastMessage?.seq ?? 0) >= message.seq) return;
      for (const page of pages) page.items = page.items.filter((each) => each.id !== id);
      pages[0]?.items.unshift({
        ...conversation,
        lastMessage: message,
        unread: conversation.unread + unread,
      });
    });
  }

  function add(message: ChatMessage): void {
    addToThread(message);
    addToList(message);
  }

  function receive({ conversationTitle, ...message }: ServerEvent<'message:new'>): void {
    const id = message.conversationId;
    const isLatest = message.seq > (lastHeardSeq.get(id) ?? 0);
    if (isLatest) lastHeardSeq.set(id, message.seq);
    if (isLatest && isNews(message)) {
      if (!listed(id)?.unread) void recount();
      const notice = messageNotice(message, conversationTitle);
      void device.notifications.show({ id, channel: 'chat', link: `pargar://chats/${id}`, ...notice });
    }
    add(message);
  }

  async function catchUp(): Promise<void> {
    if (watchedId) void threadOf(watchedId).refetch();
    // The list is fetched only if it is missing or behind, so that the chats can be opened offline.
    const counted = await recount();
    const held = chats.pages()?.flatMap(({ items }) => items.filter(({ unread }) => unread > 0));
    if (counted && counted.count !== held?.length) await chats.refetch();
  }

  return {
    listed: (id) => listed(id),
    send(message) {
      const senderId = store.getState().session.account?.id;
      if (senderId) store.dispatch(messageQueued({ ...message, senderId, clientId: uuid.v4() }));
    },
    watch(id) {
      watchedId = id;
      void device.notifications.cancel(id);
      const held = threadOf(id).pages()?.[0]?.items ?? [];
      if (held.length >= MAX_KEPT_UNSEEN) void fetchAfter(id, held[0]?.seq ?? 0);
      return () => {
        if (watchedId === id) watchedId = null;
      };
    },
    async markRead(id, seq) {
      try {
        await http.call(chatRoutes.markRead, { params: { id }, body: { seq } });
      } catch {
        return false;
      }
      const mark = (conversation?: Conversation): void => {
        if (conversation?.id !== id) return;
        const later = Math.max((conversation.lastMessage?.seq ?? 0) - seq, 0);
        Object.assign(conversation, { readSeq: seq, unread: Math.min(conversation.unread, later) });
      };
      chats.patch((pages) => mark(listed(id, pages)));
      store.dispatch(patchReplies(chatRoutes.get, mark));
      void recount();
      return true;
    },
    start() {
      const running = [
        link.on('message:new', receive),
        link.on('group:invite', chats.refetch),
        link.onConnect(catchUp),
        flushOutbox(core, link, add),
      ];
      return () => running.forEach((stop) => stop());
    },
  };
}
