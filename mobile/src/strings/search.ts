import { isolate } from '@pargar/persian';

export const searchStrings = {
  title: 'جست‌وجو',
  placeholder: 'جست‌وجو در پرگار',
  scopes: 'بخش جست‌وجو',
  everywhere: 'همه',
  sections: {
    job: 'استخدام',
    material: 'منابع',
    video: 'ویدئوها',
    magazine: 'مجله‌ها',
    product: 'فروشگاه',
    person: 'افراد',
    group: 'گروه‌ها',
    tool: 'ابزارها',
  },
  steel: 'مقاطع فولادی',
  more: 'بیشتر',
  corrected: (query: string) => `چیزی پیدا نشد؛ به‌جای آن «${isolate(query)}» جست‌وجو شد.`,

  recent: 'جست‌وجوهای اخیر',
  clearRecent: 'پاک کردن همه',
  forget: (query: string) => `حذف «${query}» از جست‌وجوهای اخیر`,
  idleTitle: 'دنبال چه می‌گردید؟',
  idleHint: 'آگهی استخدام، جزوه، ویدئو، کالا، ابزار محاسبه یا مقطع فولادی را با نامش پیدا کنید.',
  suggested: 'پیشنهادها',
  examples: ['کارآموز', 'اتوکد', 'مقاومت مصالح', 'قسط وام', 'IPE 180'],

  nothing: (query: string) => `برای «${isolate(query)}» چیزی پیدا نشد`,
  nothingHint: 'واژه‌های کمتر یا کلی‌تری بنویسید.',
  nothingHereHint: 'واژه‌های کمتری بنویسید یا بخش‌های دیگر را هم بگردید.',
  searchEverywhere: 'جست‌وجو در همهٔ بخش‌ها',
  offlineTitle: 'جست‌وجو به اینترنت نیاز دارد',
  offlineHint: 'بدون اینترنت فقط ابزارها و مقاطع فولادی پیدا می‌شوند. برای بخش‌های دیگر وصل شوید.',
};

export const voiceStrings = {
  title: 'جست‌وجوی صوتی',
  listening: { title: 'در حال شنیدن…', hint: 'بگویید دنبال چه می‌گردید.' },
  nothing: { title: 'صدایی شنیده نشد', hint: 'گوشی را نزدیک‌تر بگیرید و دوباره بگویید.' },
  failed: {
    title: 'تشخیص گفتار انجام نشد',
    hint: 'اتصال اینترنت را بررسی کنید و دوباره بگویید، یا عبارت را بنویسید.',
  },
  again: 'تلاش دوباره',
  denied: 'برای جست‌وجوی صوتی، اجازهٔ میکروفون را در تنظیمات گوشی روشن کنید.',
  openSettings: 'تنظیمات',
};
