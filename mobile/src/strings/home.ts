import { formatNumber, placeByCode, shortFieldName } from '@pargar/persian';
import type { OwnField } from '../store/slices/preferences';

/** The names of whichever of the field and the city are chosen. */
export function describeOwnField({ field, placeCode }: Omit<OwnField, 'standing'>): string[] {
  const place = placeCode === null ? undefined : placeByCode(placeCode);
  return [...(field ? [shortFieldName(field)] : []), ...(place ? [place.name] : [])];
}

export const welcomeStrings = {
  title: 'به پرگار خوش آمدید',
  intro: 'رشته و شهرتان را بگویید تا آگهی‌ها، منابع و ابزارهای خودتان را اول ببینید.',
  sheetTitle: 'رشته و شهر من',
  sheetHint: 'بقیهٔ رشته‌ها هم در دسترس می‌مانند.',
  choose: 'انتخاب رشته',
  field: 'رشته',
  standing: 'دانشجو هستید یا مهندس؟',
  standings: { student: 'دانشجو', engineer: 'مهندس' },
  city: 'شهر',
  start: 'شروع',
  skip: 'بعداً',
  save: 'ذخیره',
};

export const homeStrings = {
  forYourField: 'برای رشتهٔ شما',
  jobsTag: 'استخدام',
  freshJobs: (count: number, more: boolean) => `${more ? 'بیش از ' : ''}${formatNumber(count)} آگهی تازه`,
  since: (scope: string[]) => `${scope.join(' در ') || 'همهٔ رشته‌ها'}، از دیروز تا حالا`,
  toolsTag: 'بدون اینترنت',
  toolsTitle: (count: number) => `${formatNumber(count)} ابزار مهندسی`,
  toolsHint: 'جدول اشتال، کابل، وام، تبدیل واحد و بیشتر',
  shortcuts: { jobs: 'استخدام', services: 'ترجمه و پروژه', submit: 'ارسال محتوا', suggestions: 'پیشنهادها' },
  recentTools: 'ابزارهای اخیر',
  fieldTools: 'ابزارهای رشتهٔ شما',
  fieldJobs: 'آگهی‌های رشتهٔ شما',
  fieldMaterials: 'منابع رشتهٔ شما',
  jobsOf: (field: string) => `آگهی‌های ${field}`,
  alsoInField: 'آگهی‌ها و ابزارهای همین رشته',
  newest: 'تازه‌ترین‌ها',
  magazines: 'مجله‌ها',
  videos: 'ویدئوهای تازه',
  products: 'تازه‌های فروشگاه',
  all: 'همه',
  emptyTitle: 'هنوز چیزی منتشر نشده است',
  emptyHint: 'نخستین جزوه، ویدئو یا آگهی را شما بفرستید.',
  emptyAction: 'ارسال نخستین محتوا',
};
