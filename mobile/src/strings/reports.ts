import type { Concern, ItemType } from '@pargar/contract';
import { formatNumber } from '@pargar/persian';

export const itemNames: Record<ItemType, string> = {
  material: 'منبع آموزشی',
  video: 'ویدئو',
  magazine: 'مجله',
  product: 'کالا',
  job: 'آگهی',
  post: 'پست',
  person: 'پروفایل',
  group: 'گروه',
  message: 'پیام',
};

export const concernWords: Record<Concern, { label: string; hint?: string }> = {
  fraud: { label: 'کلاهبرداری', hint: 'پول، رمز یا اطلاعات بانکی می‌خواهد' },
  misleading: { label: 'نادرست یا گمراه‌کننده' },
  offensive: { label: 'توهین یا آزار' },
  copyright: { label: 'نقض حق مؤلف' },
  spam: { label: 'تبلیغ یا تکراری' },
  other: { label: 'دلیل دیگر' },
};

export const reportStrings = {
  share: 'اشتراک‌گذاری',
  report: (type: ItemType): string => `گزارش ${itemNames[type]}`,
  question: 'مشکل چیست؟',
  privacy: 'نام شما را فقط ناظر می‌بیند.',
  messagePrivacy: 'ناظر فقط همین پیام را می‌بیند، نه بقیهٔ گفت‌وگو را.',
  chooseConcern: 'یکی از دلیل‌ها را انتخاب کنید.',
  details: 'توضیح',
  send: 'ارسال گزارش',
  sent: 'گزارش به ناظر رسید. نتیجه را خبر می‌دهیم.',
  handleNow: 'رسیدگی',
};

export const caseStrings = {
  queue: 'گزارش‌ها',
  queueHint: 'اول کلاهبرداری، بعد قدیمی‌ترین',
  fraudWaiting: (count: number): string => `${formatNumber(count)} مورد مشکوک به کلاهبرداری در صف است.`,
  empty: { title: 'گزارشی در صف نیست', hint: 'گزارش‌های تازهٔ کاربران اینجا می‌آید.' },
  noneDecided: { title: 'هنوز تصمیمی ثبت نشده', hint: 'گزارش‌ها پس از رسیدگی اینجا می‌مانند.' },
  title: 'رسیدگی به گزارش',
  count: (count: number): string => `${formatNumber(count)} گزارش`,
  asReported: 'نسخهٔ گزارش‌شده',
  openItem: 'نسخهٔ فعلی',
  photo: (place: number): string => `عکس ${formatNumber(place)}`,
  owner: 'فرستنده',
  record: (count: number): string =>
    count > 0 ? `${formatNumber(count)} مورد دیگرش هم برداشته شده است` : 'سابقهٔ دیگری ندارد',
  takeDown: {
    label: 'برداشتن',
    title: 'چرا برداشته می‌شود؟',
    submitLabel: 'برداشتن و بستن گزارش',
    done: 'برداشته شد.',
    presets: [
      'درخواست پول یا کلاهبرداری',
      'اطلاعات نادرست',
      'توهین یا آزار',
      'نقض حق مؤلف',
      'تبلیغ یا تکراری',
    ],
  },
  effectOf(type: ItemType): string {
    if (type === 'magazine') return 'این شماره برای همیشه حذف می‌شود.';
    if (type === 'group') return 'گروه و پیام‌هایش برای همیشه حذف می‌شوند.';
    return 'فرستنده این دلیل را می‌بیند.';
  },
  dismiss: {
    label: 'رد گزارش',
    title: 'چرا گزارش رد می‌شود؟',
    subtitle: 'این دلیل را فقط ناظران می‌بینند.',
    submitLabel: 'رد و بستن گزارش',
    done: 'گزارش رد شد.',
    presets: ['تخلفی دیده نشد', 'مشکل برطرف شده است', 'شواهد کافی نیست'],
  },
  outcomes: { taken_down: 'برداشته شد', dismissed: 'گزارش رد شد' },
};
