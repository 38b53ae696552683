import { CENSUS_CREDIT } from '@pargar/calculators';
import { limits } from '@pargar/contract';
import { formatNumber, ltr, toPersianDigits } from '@pargar/persian';

export const aboutStrings = {
  title: 'دربارهٔ پرگار',
  hint: 'حریم خصوصی، منابع داده و مجوزها',
  version: (version: string): string => `نسخهٔ ${ltr(toPersianDigits(version))}`,
  summary:
    'ابزارهای محاسبهٔ بدون اینترنت، آگهی‌های استخدام، کتابخانهٔ رایگان و فروشگاه برای دانشجویان و مهندسان ایران.',
  caution: 'نتیجهٔ ابزارها برآورد اولیه است و جای آیین‌نامه و نظر مهندس مسئول را نمی‌گیرد.',
  privacy: {
    title: 'حریم خصوصی',
    entries: [
      {
        title: 'شماره و ایمیل',
        text: 'شماره و ایمیلی که با آن وارد می‌شوید به هیچ کاربری نشان داده نمی‌شود.',
      },
      {
        title: 'گفت‌وگوها',
        text: 'پیام‌ها روی سرور پرگار می‌مانند. ناظر فقط پیامی را می‌بیند که یکی از اعضای گفت‌وگو گزارش کرده باشد.',
      },
      {
        title: 'ردیابی',
        text: 'پرگار ابزار ردیابی ندارد و تاریخچهٔ محاسبه‌ها فقط روی گوشی شماست. جست‌وجوی صوتی را سرویس گفتار خود گوشی انجام می‌دهد.',
      },
      {
        title: 'حذف اطلاعات',
        text: `از «حساب من» درخواست بدهید؛ پس از ${formatNumber(limits.deletionDays)} روز اطلاعاتتان برای همیشه پاک می‌شود.`,
      },
    ],
  },
  credits: {
    title: 'منابع داده',
    entries: [
      {
        title: 'شهرها و استان‌ها',
        text: 'تقسیمات رسمی کشور تا پایان ۱۴۰۴.',
        origins: ['sajaddp/list-of-cities-in-Iran', 'GeoNames (CC BY 4.0)'],
      },
      { title: 'جمعیت', text: CENSUS_CREDIT },
      {
        title: 'جدول مقاطع فولادی',
        text: 'رونوشت‌های عمومی، بیشتر از کاتالوگ‌های آرسلورمیتال.',
        origins: ['pcachim/eurocodepy', 'xcfem/xc', 'fib-international/structuralcodes'],
      },
      {
        title: 'ارتفاع و دمای زمستان شهرها',
        text: 'داده‌های ایستگاه‌های هواشناسی.',
        origins: ['climate.onebuilding.org', 'CenterForTheBuiltEnvironment/clima'],
      },
      {
        title: 'کابل، ترانس جریان و اوریفیس',
        text: 'رونوشت‌های عمومی روش‌ها و جدول‌های این استانداردها.',
        origins: ['IEC 60364, IEC 60228, IEC 61869, ISO 5167'],
      },
      {
        title: 'حقوق و مالیات',
        text: 'برنامه‌ها و مقاله‌های عمومی حقوق و دستمزد. جدول پایهٔ سنوات از این منبع است:',
        origins: ['Kartaban'],
      },
    ],
  },
  licences: 'مجوزهای متن‌باز',
  libraryCount: (count: number): string => `${formatNumber(count)} کتابخانه و قلم`,
  noLibraries: 'کتابخانه‌ای با این نام نیست',
  findLibrary: 'نام کتابخانه',
};
