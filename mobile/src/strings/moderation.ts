import { formatNumber } from '@pargar/persian';

export const moderationStrings = {
  title: 'میز ناظر',
  subtitle: 'صف‌های بررسی و انتشار مجله',
  waiting: 'در انتظار شما',
  waitingCount: (count: number): string => (count > 0 ? `${formatNumber(count)} مورد` : 'کاری نمانده'),
  queues: 'صف‌ها',
  tasks: 'کارهای دیگر',
  refusal: 'این بخش برای ناظران است',
  refusalHint: 'حساب شما به این بخش دسترسی ندارد.',
};
