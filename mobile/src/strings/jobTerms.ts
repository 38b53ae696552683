import type {
  ApplicationStatus,
  Benefit,
  Degree,
  JobKind,
  LicenceGrade,
  MilitaryStatus,
  RejectionReason,
} from '@pargar/contract';
import { formatNumber } from '@pargar/persian';

export const kindNames: Record<JobKind, string> = {
  full: 'تمام‌وقت',
  part: 'پاره‌وقت',
  project: 'پروژه‌ای',
  remote: 'دورکاری',
};

export const offerNames = { student: 'مناسب دانشجو', internship: 'کارآموزی', amrieh: 'امریه' };

export const degreeNames: Record<Degree, string> = {
  diploma: 'دیپلم',
  associate: 'کاردانی',
  bachelor: 'کارشناسی',
  master: 'کارشناسی ارشد',
  doctorate: 'دکتری',
};

export const militaryNames: Record<MilitaryStatus, string> = {
  completed: 'پایان خدمت',
  exempt: 'معافیت دائم',
  studying: 'معافیت تحصیلی',
  liable: 'مشمول',
};

export const licenceNames: Record<LicenceGrade, string> = {
  third: 'پایهٔ ۳',
  second: 'پایهٔ ۲',
  first: 'پایهٔ ۱',
  senior: 'پایهٔ ارشد',
};

export const benefitNames: Record<Benefit, string> = {
  insurance: 'بیمه',
  bonus: 'پاداش',
  health_insurance: 'بیمهٔ تکمیلی',
  gifts: 'هدایای مناسبتی',
  loan: 'وام',
  commission: 'پورسانت',
  lunch: 'ناهار',
  training: 'کمک‌هزینهٔ آموزش',
  breakfast: 'صبحانه',
  vouchers: 'بن خرید',
  transport: 'سرویس رفت‌وآمد',
  flexible_hours: 'ساعت کاری شناور',
  housing: 'اسکان',
};

export const applicationStatusNames: Record<ApplicationStatus, string> = {
  sent: 'فرستاده شد',
  seen: 'دیده شد',
  interview: 'دعوت به مصاحبه',
  hired: 'استخدام',
  rejected: 'پذیرفته نشد',
  withdrawn: 'پس گرفته شد',
  closed: 'آگهی بسته شد',
};

export const rejectionNames: Record<RejectionReason, string> = {
  filled: 'این جایگاه پر شده است',
  experience: 'سابقه کافی یا مرتبط نیست',
  knowledge: 'دانش فنی کافی نیست',
  incomplete: 'رزومه کامل نیست',
  overqualified: 'توانایی‌ها بیش از نیاز این شغل است',
  distance: 'محل زندگی دور است',
  military: 'وضعیت نظام وظیفه مناسب نیست',
  pay: 'بر سر حقوق توافق نشد',
  other: 'دلیل دیگر',
};

export const termLabels = {
  field: 'رشته',
  city: 'شهر',
  kind: 'نوع همکاری',
  experience: 'سابقه',
  degree: 'مدرک',
  military: 'نظام وظیفه',
  licence: 'پروانهٔ نظام مهندسی',
  skills: 'مهارت‌ها',
  benefits: 'مزایا',
};

export const yearsOf = (years: number): string => (years === 0 ? 'بدون سابقه' : `${formatNumber(years)} سال`);
export const experienceOf = (years: number): string => (years === 0 ? yearsOf(0) : `${yearsOf(years)} سابقه`);
