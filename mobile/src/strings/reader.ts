import { formatBytes, formatNumber } from '@pargar/persian';

const number = (value: number): string => formatNumber(value, { grouping: false });

export const readerStrings = {
  document: (title: string) => `متن ${title}`,
  opening: 'در حال باز کردن فایل…',
  fetched: (bytes: number) => `${formatBytes(bytes)} دریافت شد`,
  place: (page: number, pages: number) => `صفحهٔ ${number(page)} از ${number(pages)}`,
  zoomIn: 'بزرگ‌نمایی',
  zoomOut: 'کوچک‌نمایی',
  jump: {
    title: 'رفتن به صفحه',
    label: 'شمارهٔ صفحه',
    range: (pages: number) => `عددی از ۱ تا ${number(pages)} بنویسید.`,
    action: 'نمایش صفحه',
  },
  continueReading: 'ادامهٔ مطالعه',
  notOpened: 'فایل باز نشد',
  retry: 'تلاش دوباره',
  openElsewhere: 'باز کردن با برنامهٔ دیگر',
  problems: {
    unreachable: 'صفحه دریافت نشد. اینترنت را بررسی کنید و دوباره تلاش کنید.',
    gone: 'این فایل عوض یا برداشته شده است. برگردید و نسخهٔ تازه را باز کنید.',
    signedOut: 'برای خواندن این فایل وارد شوید.',
    damaged: 'این فایل خراب است. از صفحهٔ خودش آن را گزارش کنید.',
    locked: 'این فایل رمز دارد. آن را دانلود و با برنامهٔ دیگری باز کنید.',
    outdated: 'نمایشگر وب گوشی قدیمی است. برنامهٔ Android System WebView را به‌روز کنید.',
    stopped: 'نمایش فایل متوقف شد. برنامه‌های دیگر را ببندید و دوباره تلاش کنید.',
  },
};
