import { formatNumber, formatPercent, ltr } from '@pargar/persian';

export const steelStrings = {
  title: 'جدول اشتال',
  search: 'مثلاً هاش ۲۰ یا IPE180',
  familyLine: (title: string, european?: string) => (european ? `${title}، همان ${ltr(european)}` : title),
  found: (count: number) => `${formatNumber(count)} مقطع`,
  noMatch: 'مقطعی با این نام در جدول نیست',
  noMatchHint: 'این جدول تیرآهن، هاش و ناودانی استاندارد را دارد. نام و نمره را بنویسید، مثل «ناودانی ۱۰».',
  showAll: 'نمایش همهٔ مقاطع',
  lightest: 'انتخاب مقطع',
  weigh: 'محاسبهٔ وزن',

  allSizes: 'همهٔ نمره‌ها',
  drawing: (name: string) => `شکل اندازه‌گذاری‌شدهٔ ${name}`,
  millimetres: 'اندازه‌ها به میلی‌متر',
  flanges: (slope: number) => (slope === 0 ? 'بال موازی' : `شیب بال ${formatPercent(100 * slope)}`),
  metreWeight: 'وزن هر متر',
  barWeight: (length: number) => `وزن شاخهٔ ${formatNumber(length)} متری`,
  kilograms: (weight: number) => `${formatNumber(weight)} کیلوگرم`,
  axes: 'محور قوی x و محور ضعیف y است. وزن‌ها اسمی‌اند و محصول هر کارخانه ممکن است چند درصد فرق کند.',
  share: 'ارسال',

  compare: 'مقایسهٔ مقاطع',
  sameScale: 'شکل‌ها هم‌مقیاس‌اند',
  against: (name: string) => `درصدها نسبت به ${ltr(name)}`,
  add: 'افزودن مقطع',
  replace: (name: string) => `تعویض ${name}`,
  remove: 'حذف از مقایسه',
  noOther: 'مقطع دیگری با این نام نیست',
  neighbours: 'نمره‌های مجاور',
  equivalents: (name: string) => `با دست‌کم اساس مقطعِ ${ltr(name)}`,
};
