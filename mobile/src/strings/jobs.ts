import { jobLimits } from '@pargar/contract';
import { formatDate, formatNumber, formatTomanRange, formatTomanShort } from '@pargar/persian';

const adCount = (count: number): string =>
  count > jobLimits.counted
    ? `بیش از ${formatNumber(jobLimits.counted)} آگهی`
    : `${formatNumber(count)} آگهی`;

export const jobListStrings = {
  segment: 'استخدام',
  search: 'شغل یا مهارت',
  count: adCount,
  sortBy: 'ترتیب',
  sorts: { relevance: 'مرتبط‌ترین', newest: 'تازه‌ترین', pay: 'بیشترین حقوق' },
  relevanceHint: 'نزدیک‌ترین به جست‌وجو یا رشتهٔ شما',
  ownFieldFirst: 'اول رشتهٔ شما',
  emptyTitle: 'هنوز آگهی‌ای منتشر نشده است',
  emptyHint: 'نیرو می‌خواهید؟ ثبت آگهی رایگان است.',
  noMatch: 'آگهی‌ای با این فیلترها پیدا نشد',
  dropHint: 'یکی از فیلترها را بردارید:',
  noMatchHint: 'فیلترها را کم کنید، یا بخواهید که آگهی تازه را خبرتان کنیم.',
  drop: (filter: string, count: number): string => `بدون «${filter}»: ${adCount(count)}`,
  dropAll: 'برداشتن همهٔ فیلترها',
  browse: 'دیدن آگهی‌ها',
};

export const jobFilterStrings = {
  title: 'فیلترها',
  clear: 'پاک کردن',
  show: (count: number | undefined): string => (count ? `نمایش ${adCount(count)}` : 'نمایش آگهی‌ها'),
  studentHint: 'کارآموزی، امریه، پاره‌وقت یا بدون سابقه؛ بی‌نیاز از پایان خدمت',
  category: 'رشته و گرایش',
  anyCategory: 'همهٔ رشته‌ها',
  place: 'شهر یا استان',
  anywhere: 'همه‌جای ایران',
  province: (name: string): string => `استان ${name}`,
  andMore: (first: string, others: number): string => `${first} و ${formatNumber(others)} جای دیگر`,
  only: 'فقط',
  minPay: 'کمترین حقوق ماهانه',
  payFrom: (rials: number): string => `از ${formatTomanShort(rials)}`,
  negotiable: 'آگهی‌های توافقی هم بیایند',
  aboutYou: 'آگهی‌هایی که شرایطشان را دارید',
  fromProfile: 'از پروفایلم',
  experience: 'سابقهٔ شما',
  degree: 'مدرک شما',
  military: 'وضعیت نظام وظیفهٔ شما',
  age: 'زمان انتشار',
  within: (days: number): string => (days === 1 ? 'از دیروز' : `${formatNumber(days)} روز اخیر`),
};

export const jobStrings = {
  name: 'آگهی استخدام',
  invitation: 'نیرو یا کارآموز می‌خواهید؟',
  rejectReasons: [
    'درخواست پول از کارجو مجاز نیست.',
    'نام کارفرما روشن نیست.',
    'شرح شغل کافی نیست.',
    'این متن آگهی استخدام نیست.',
  ],
  monthlyPay: 'حقوق ماهانه',
  fullTimePay: 'حقوق ماهانهٔ کار تمام‌وقت',
  bases: { net: 'خالص', gross: 'ناخالص' },
  takeHome: (min: number, max: number | null): string =>
    `خالص دریافتی: حدود ${formatTomanRange(min, max ?? min)}${max === null ? ' یا بیشتر' : ''}`,
  calculate: { gross: 'حساب کردن دریافتی خالص', net: 'دیدن بیمه، مالیات و ناخالص' },
  atLeast: (what: string): string => `دست‌کم ${what}`,
  notNeeded: 'لازم نیست',
  or: ' یا ',
  licenceTag: (grade: string): string => `پروانهٔ ${grade}`,
  skillsHeld: (held: number, all: number): string =>
    held > 0
      ? `مهارت‌ها: ${formatNumber(held)} مورد از ${formatNumber(all)} مورد را دارید`
      : 'مهارت‌ها: برای آموزش رایگان، روی هر کدام بزنید',
  skillHeld: (skill: string): string => `${skill}، در پروفایل هست`,
  description: 'شرح شغل',
  neverPay:
    'برای استخدام به هیچ‌کس پول ندهید و رمز یا کد پیامکی خود را نفرستید. اگر چنین چیزی خواستند، آگهی را گزارش کنید.',
  deadline: (day: string): string => `مهلت تا ${formatDate(day)}`,
  daysLeft: (days: number): string => (days === 0 ? 'روز آخر' : `${formatNumber(days)} روز مانده`),
  published: (when: string): string => `انتشار: ${when}`,
  aboutEmployer: (name: string): string => `دربارهٔ ${name}`,
  similar: 'آگهی‌های مشابه',
  paused: 'کارفرما این آگهی را تغییر داده است. تا تأیید ناظر، متن پیشین را می‌بینید.',
  ended: {
    closed: 'این آگهی بسته شده است و درخواست تازه نمی‌پذیرد.',
    expired: 'مهلت این آگهی تمام شده است و درخواست تازه نمی‌پذیرد.',
  },
  goneTitle: 'این آگهی دیگر فعال نیست',
  goneHint: 'مهلتش تمام شده، بسته شده یا ویرایش آن در انتظار بررسی است.',
  apply: 'ارسال رزومه',
  follow: 'درخواست من',
  contact: 'گفت‌وگو',
  contactEmployer: 'گفت‌وگو با کارفرما',
  manage: 'درخواست‌ها و مدیریت آگهی',
};

export const skillStrings = {
  has: 'این مهارت را دارم',
  hasHint: 'به پروفایل شغلی شما اضافه می‌شود.',
  videos: 'ویدئوهای آموزشی',
  materials: 'جزوه‌ها و کتاب‌ها',
  all: 'همه',
  emptyTitle: 'هنوز آموزشی برای این مهارت نداریم',
  emptyHint: 'اگر جزوه یا ویدئویی دارید، برای دیگران بفرستید.',
  add: 'افزودن مهارت',
  search: 'نام نرم‌افزار یا مهارت',
  own: 'همین را اضافه کنید',
  full: (max: number): string => `حداکثر ${formatNumber(max)} مهارت. برای افزودن، یکی را بردارید.`,
};

export const savedJobStrings = {
  title: 'آگهی‌های نشان‌شده',
  subtitle: 'بدون اینترنت هم خوانده می‌شوند',
  save: (title: string): string => `نشان کردن ${title}`,
  unsave: (title: string): string => `برداشتن نشان ${title}`,
  emptyTitle: 'آگهی‌ای نشان نکرده‌اید',
  emptyHint: 'آگهی‌های نشان‌شده را بدون اینترنت هم می‌توانید بخوانید.',
};

export const jobAlertStrings = {
  title: 'جست‌وجوهای ذخیره‌شده',
  subtitle: 'آگهی تازه را خبرتان می‌کنیم',
  tellMe: 'خبرم کن',
  sheetHint: 'هر آگهی تازه با این فیلترها را یک بار در اعلان‌ها می‌بینید.',
  needsFilter: 'نخست رشته، شهر یا واژه‌ای انتخاب کنید تا فقط از آگهی‌های دلخواهتان خبر بگیرید.',
  email: 'ایمیل روزانه',
  emailHint: 'هر صبح، اگر آگهی تازه‌ای باشد',
  needsEmail: 'نخست در «حساب من» ایمیل اضافه کنید.',
  save: 'ذخیرهٔ جست‌وجو',
  saved: 'ذخیره شد. آگهی تازه را خبرتان می‌کنیم.',
  remove: 'حذف',
  removeOf: (search: string): string => `حذف ${search}`,
  removeQuestion: {
    title: 'این جست‌وجو حذف شود؟',
    message: 'دیگر از آگهی‌های آن خبردار نمی‌شوید.',
    confirmLabel: 'حذف',
  },
  emptyTitle: 'جست‌وجویی ذخیره نکرده‌اید',
  emptyHint: 'در فهرست آگهی‌ها فیلترها را انتخاب کنید و «خبرم کن» را بزنید.',
};
