import { formatNumber } from '@pargar/persian';

export const moderationStrings = {
  title: 'میز ناظر',
  subtitle: 'صف‌های بررسی و انتشار مجله',
  waiting: 'در انتظار شما',
  waitingCount: (count: number): string => (count > 0 ? `${formatNumber(count)} مورد` : 'کاری نمانده'),
  queues: 'صف‌ها',
  tasks: 'کارهای دیگر',
  refusal: 'این بخش ویژهٔ ناظران است',
  refusalHint: 'حساب شما به این بخش دسترسی ندارد. به صفحهٔ قبل برگردید.',
  waitingTab: 'در انتظار',
  decidedTab: 'رسیدگی‌شده',
  erased: 'حساب حذف‌شده',
};

export const suspensionStrings = {
  title: 'حساب‌های تعلیق‌شده',
  hint: 'دیدن دلیل‌ها و رفع تعلیق',
  empty: { title: 'حسابی تعلیق نشده است', hint: 'تعلیق از صفحهٔ رسیدگی به گزارش انجام می‌شود.' },
  suspended: 'تعلیق‌شده',
  suspend: {
    label: 'تعلیق حساب',
    title: 'چرا تعلیق می‌شود؟',
    subtitle: 'آگهی‌ها و کالاهایش برداشته می‌شوند و دیگر چیزی نمی‌فرستد. این دلیل را می‌بیند.',
    submitLabel: 'تعلیق',
    done: 'حساب تعلیق شد.',
    presets: ['کلاهبرداری', 'آزار کاربران', 'تخلف مکرر'],
  },
  reinstate: {
    label: 'رفع تعلیق',
    title: 'چرا تعلیق برداشته می‌شود؟',
    subtitle: 'صاحب حساب این دلیل را می‌بیند.',
    submitLabel: 'بازگرداندن حساب',
    done: 'تعلیق برداشته شد.',
    presets: ['مدت تعلیق تمام شد', 'تعلیق اشتباه بود'],
  },
};
