import { chatRoutes, type Conversation } from '@pargar/contract';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useAppActive } from '../../hooks/useAppActive';
import { type ListOf, useList } from '../../hooks/useList';
import { useServices } from '../../hooks/useServices';
import { useAppSelector, useOnline } from '../../hooks/useStore';
import { useScreenFocused } from '../common';
import { type ThreadRow, threadRows } from './threadRows';

export interface Thread {
  rows: ThreadRow[];
  history: ListOf<typeof chatRoutes.messages>;
}

/** While the thread is before the user's eyes, marks as read what the others have written up to `seq`. */
function useReading({ id, readSeq }: Conversation, seq: number): void {
  const { chat } = useServices().live;
  const [focused, active, online] = [useScreenFocused(), useAppActive(), useOnline()];
  const watching = focused && active;
  const [markedSeq, setMarkedSeq] = useState(readSeq);
  const marking = useRef(false);

  useEffect(() => (watching ? chat.watch(id) : undefined), [chat, id, watching]);

  // One request at a time, however fast messages come.
  useEffect(() => {
    if (!watching || !online || seq <= markedSeq || marking.current) return;
    marking.current = true;
    void chat.markRead(id, seq).then((marked) => {
      marking.current = false;
      if (marked) setMarkedSeq(seq);
    });
  }, [chat, id, seq, markedSeq, watching, online]);
}

export function useThread(conversation: Conversation, userId: string): Thread {
  const { id, lastMessage } = conversation;
  const history = useList(chatRoutes.messages, { params: { id } });
  const outbox = useAppSelector((state) => state.outbox);
  const { chat } = useServices().live;
  const [unreadAfter] = useState(() => {
    // The socket keeps the list's copy current, where the saved reply may be old.
    const { unread, readSeq } = chat.listed(id) ?? conversation;
    return unread > 0 ? readSeq : undefined;
  });
  const { items, status } = history;
  useReading(conversation, items.find(({ senderId }) => senderId !== userId)?.seq ?? 0);

  const rows = useMemo(() => {
    // Until the history comes, the one message that the chats list knew of stands in for it.
    const sent = status !== 'ready' && lastMessage ? [lastMessage] : items;
    const unsent = outbox.filter((message) => message.conversationId === id);
    return threadRows(sent, unsent, { userId, unreadAfter, now: Date.now() });
  }, [id, items, status, lastMessage, outbox, userId, unreadAfter]);

  return { rows, history };
}
