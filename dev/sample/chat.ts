import { randomUUID } from 'node:crypto';
import { chatMessage, chatRoutes } from '@pargar/contract';
import { io } from 'socket.io-client';
import { type Login, testLogins } from '../logins';
import type { Actor, Stage } from './stage';

/** Sends a message as the app does. */
export async function say(
  { url }: Pick<Stage, 'url'>,
  { token }: Pick<Actor, 'token'>,
  conversationId: string,
  text: string,
): Promise<void> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  try {
    chatMessage.parse(
      await socket
        .timeout(30_000)
        .emitWithAck('message:send', { conversationId, text, clientId: randomUUID() }),
    );
  } finally {
    socket.close();
  }
}

const classmate: Login = { role: 'member', email: 'classmate@pargar.test', displayName: 'هم‌کلاسی نمونه' };

export async function loadChats(stage: Stage): Promise<void> {
  const [member, friend] = [await stage.as(testLogins.member), await stage.as(classmate)];
  const { id } = await friend.call(chatRoutes.open, { body: { userId: member.id } });
  const lines: [Actor, string][] = [
    [friend, 'سلام. برای تیر دهانهٔ ۶ متری پروژهٔ فولاد چه مقطعی گرفتی؟'],
    [member, 'سلام! IPE 240 برای خمش جواب داد، ولی خیزش زیاد شد. رفتم روی IPE 270.'],
    [friend, 'ممان اینرسی را از کجا برداشتی؟ اشتال همراهم نیست.'],
    [member, 'جدول پروفیل‌ها در بخش ابزارهاست. بدون اینترنت هم باز می‌شود.'],
    [friend, 'پیدایش کردم، ممنون. شنبه ساعت ۱۰ کتابخانهٔ دانشکده می‌بینمت؟'],
  ];
  for (const [sender, text] of lines) await say(stage, sender, id, text);
}
