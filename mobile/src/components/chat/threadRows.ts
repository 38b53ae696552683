import type { ChatMessage } from '@pargar/contract';
import { daysBetween, formatDate, tehranDay } from '@pargar/persian';
import type { UnsentMessage } from '../../store/slices/outbox';
import { chatStrings } from '../../strings/chat';

export type ThreadMessage = ChatMessage | UnsentMessage;

export const isSent = (message: ThreadMessage): message is ChatMessage => 'seq' in message;

export interface ThreadRow {
  /** The same before and after the message is sent. */
  key: string;
  message: ThreadMessage;
  own: boolean;
  /** The first of several in a row from one person. */
  startsRun: boolean;
  /** Set on the first message of a day. */
  day?: string;
  firstUnread: boolean;
}

const keyOf = ({ senderId, clientId }: ThreadMessage): string => `${senderId} ${clientId}`;

function nameDay(day: string, today: string): string {
  return [chatStrings.today, chatStrings.yesterday][daysBetween(day, today)] ?? formatDate(day, 'full');
}

interface Reader {
  userId: string;
  /** Where the unread messages began when the thread was opened. */
  unreadAfter?: number;
  now: number;
}

/** The rows of a thread, newest first, from its messages (newest first) and its part of the outbox. */
export function threadRows(
  sent: ChatMessage[],
  unsent: UnsentMessage[],
  { userId, unreadAfter, now }: Reader,
): ThreadRow[] {
  // A message whose ack was lost is in both for a moment.
  const stored = new Set(sent.map(keyOf));
  const messages = [...unsent.filter((message) => !stored.has(keyOf(message))).reverse(), ...sent];
  const today = tehranDay(now);
  const days = messages.map((message) => (isSent(message) ? tehranDay(message.sentAt) : today));
  const firstUnread = sent
    .filter(({ seq, senderId }) => seq > (unreadAfter ?? Infinity) && senderId !== userId)
    .pop();

  return messages.map((message, index) => {
    const day = days[index] === days[index + 1] ? undefined : days[index];
    return {
      key: keyOf(message),
      message,
      own: message.senderId === userId,
      startsRun: day !== undefined || messages[index + 1]?.senderId !== message.senderId,
      day: day && nameDay(day, today),
      firstUnread: message === firstUnread,
    };
  });
}
