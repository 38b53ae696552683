import { limits } from '@pargar/contract';
import { formatDate, formatDateTime, formatNumber } from '@pargar/persian';

const days = formatNumber(limits.deletionDays);

export const editProfileStrings = {
  title: 'ویرایش پروفایل',
  addPhoto: 'افزودن عکس',
  changePhoto: 'تغییر عکس',
  removePhoto: 'حذف عکس',
  removeQuestion: { title: 'عکس پروفایل حذف شود؟', confirmLabel: 'حذف' },
  sendingPhoto: 'بارگذاری عکس',
  photoSaved: 'عکس پروفایل ذخیره شد.',
  bio: 'دربارهٔ من',
  bioHint: 'مثلاً رشته، دانشگاه یا زمینهٔ کارتان. همه آن را می‌بینند.',
  save: 'ذخیره',
  saved: 'پروفایل ذخیره شد.',
};

export const contactStrings = {
  title: 'راه‌های ورود',
  hint: 'با هر کدام می‌توانید وارد شوید. کسی آن‌ها را نمی‌بیند.',
  phone: { add: 'افزودن شمارهٔ همراه', change: 'تغییر شمارهٔ همراه', saved: 'شمارهٔ همراه ثبت شد.' },
  email: { add: 'افزودن ایمیل', change: 'تغییر ایمیل', saved: 'ایمیل ثبت شد.' },
  missing: 'ثبت نشده است',
  replaces: (shown: string): string => `پس از تأیید، دیگر با ${shown} به این حساب وارد نمی‌شوید.`,
};

export const deletionStrings = {
  label: 'درخواست حذف اطلاعات',
  title: 'اطلاعاتتان حذف شود؟',
  consequence: `پس از ${days} روز، پروفایل، شماره و ایمیل، پست‌ها، پیام‌ها، ارسال‌ها، درخواست‌های همکاری و فایل‌هایتان برای همیشه پاک می‌شود.`,
  details:
    'تا آن روز می‌توانید پشیمان شوید. پس از حذف، خریدهایتان دیگر دانلود نمی‌شوند و سفارش‌های پرداخت‌شده بدون مشخصات شما می‌مانند.',
  confirmLabel: 'ثبت درخواست',
  pendingTitle: 'درخواست حذف ثبت شده است',
  pending: (erasesAt: string): string => `اطلاعاتتان ${formatDateTime(erasesAt)} برای همیشه پاک می‌شود.`,
  banner: (erasesAt: string): string => `حساب شما ${formatDate(erasesAt)} حذف می‌شود.`,
  withdraw: 'لغو درخواست حذف',
  withdrawShort: 'لغو',
  withdrawn: 'درخواست حذف لغو شد. حسابتان می‌ماند.',
};
