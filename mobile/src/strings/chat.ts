import { type ChatMessage, limits, nameOrUnnamed } from '@pargar/contract';
import { formatNumber } from '@pargar/persian';

export const chatStrings = {
  chats: 'گفت‌وگوها',
  chat: 'گفت‌وگو',
  noChats: { title: 'هنوز گفت‌وگویی ندارید', hint: 'از صفحهٔ یک آگهی یا پروفایل یک نفر به او پیام بدهید.' },
  seeJobs: 'دیدن آگهی‌ها',
  guest: {
    title: 'برای گفت‌وگو وارد شوید',
    hint: 'با کارفرماها، هم‌رشته‌ای‌ها و گروه‌هایتان در تماس باشید.',
  },
  unread: (count: number): string => `${formatNumber(count)} پیام نخوانده`,

  you: 'شما',
  erased: 'حساب حذف‌شده',
  photo: 'عکس',
  photoFailed: 'عکس باز نشد. دوباره تلاش کنید.',
  about: { job: 'دربارهٔ آگهی', group: 'گروه', service: 'سفارش' },
  openSubject: { group: 'دربارهٔ گروه', service: 'دیدن سفارش' },
  neverPay: 'برای استخدام به کسی پول یا رمز کارت ندهید.',

  noMessages: { title: 'هنوز پیامی نیست', hint: 'نخستین پیام را بنویسید.' },
  olderWhenOnline: 'پیام‌های پیشین پس از اتصال دیده می‌شوند.',
  today: 'امروز',
  yesterday: 'دیروز',
  newMessages: 'پیام‌های تازه',
  toNewest: 'رفتن به آخرین پیام',
  marks: { queued: 'در صف ارسال', sent: 'فرستاده شد', failed: 'فرستاده نشد' },

  message: 'پیام',
  placeholder: 'پیام خود را بنویسید',
  send: 'ارسال',
  addPhoto: 'افزودن عکس',
  photosDenied: 'برای ارسال عکس، دسترسی را در تنظیمات روشن کنید.',
  photoNeedsNetwork: 'عکس را پس از اتصال بفرستید.',
  tooLong: (length: number): string =>
    `پیام ${formatNumber(length - limits.messageLength)} نویسه بلندتر از اندازه است. آن را در چند بخش بفرستید.`,

  copy: 'کپی متن',
  copied: 'متن کپی شد.',
  resend: 'ارسال دوباره',
  discard: 'حذف پیام',
  unsentAtSignOut: (count: number): string =>
    `${formatNumber(count)} پیام هنوز فرستاده نشده است و با خروج از بین می‌رود.`,
};

/** A message on one line. */
export const excerptOf = ({ text }: Pick<ChatMessage, 'text'>): string =>
  text ? [...text.replace(/\s+/g, ' ')].slice(0, 120).join('') : chatStrings.photo;

export function messageNotice(
  message: ChatMessage,
  conversationTitle: string | null,
): { title: string; body: string } {
  const sender = nameOrUnnamed(message.senderName);
  return conversationTitle
    ? { title: conversationTitle, body: `${sender}: ${excerptOf(message)}` }
    : { title: sender, body: excerptOf(message) };
}
