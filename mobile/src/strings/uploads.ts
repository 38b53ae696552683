import { limits } from '@pargar/contract';
import { formatBytes, formatNumber, formatPercent } from '@pargar/persian';

const upTo = (bytes: number): string => `تا ${formatBytes(bytes)}`;

export const uploadStrings = {
  choose: {
    any: 'انتخاب فایل',
    document: 'انتخاب فایل',
    pdf: 'انتخاب فایل',
    photo: 'انتخاب عکس',
    video: 'انتخاب ویدئو',
  },
  rules: {
    any: `سند، نقشه، عکس یا فایل فشرده، ${upTo(limits.fileBytes)}`,
    document: `فایل PDF، آفیس، نقشه یا فشرده، ${upTo(limits.fileBytes)}`,
    pdf: `فایل PDF، ${upTo(limits.fileBytes)}`,
    photo: 'عکس پیش از ارسال کم‌حجم می‌شود.',
    video: `فایل MP4 یا MOV، ${upTo(limits.videoBytes)} و ${formatNumber(limits.videoSeconds / 60)} دقیقه`,
  },
  addFile: 'افزودن فایل دیگر',
  addPhoto: 'افزودن عکس',
  tooManyPhotos: (room: number, extra: number): string =>
    `فقط برای ${formatNumber(room)} عکس جا بود؛ ${formatNumber(extra)} عکس آخر افزوده نشد.`,
  photosFull: (max: number): string =>
    `بیش از ${formatNumber(max)} عکس نمی‌شود. برای افزودن عکس تازه، یکی را بردارید.`,
  photoNumber: (position: number): string => `عکس ${formatNumber(position)}`,
  pages: (count: number): string => `${formatNumber(count)} صفحه`,
  waiting: 'در نوبت بارگذاری',
  sending: (fraction: number): string => `${formatPercent(Math.floor(fraction * 100))} بارگذاری شد`,
  checking: 'در حال بررسی فایل…',
  done: 'بارگذاری شد',
  progressOf: (name: string): string => `بارگذاری ${name}`,
  cancelOf: (name: string): string => `لغو بارگذاری ${name}`,
  interrupted: 'بارگذاری نیمه‌کاره ماند. این فایل را بردارید و دوباره انتخاب کنید.',
  unfinished: 'فرم را پس از پایان بارگذاری بفرستید.',
  missing: 'فایل را انتخاب کنید.',
  unreadable: 'این فایل خوانده نشد. فایل دیگری انتخاب کنید.',
  photosDenied: 'پرگار به عکس‌ها و ویدئوهای گوشی دسترسی ندارد. این دسترسی را در تنظیمات گوشی روشن کنید.',
  settings: 'تنظیمات',
  leave: {
    title: 'بارگذاری لغو شود؟',
    message: 'اگر از این صفحه بروید، فایل را باید از نو بفرستید.',
    confirmLabel: 'لغو و خروج',
    cancelLabel: 'می‌مانم',
  },
};
