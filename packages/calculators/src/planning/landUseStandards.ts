export interface LandUseKind {
  value: string;
  label: string;
  /** A suggestion in m² for each person, never to be presented as an official standard. */
  suggested?: number;
  /** How well the suggestion is sourced. */
  hint?: string;
}

const UNSOURCED = 'عددی تقریبی و بدون منبع';

export const LAND_USES: readonly LandUseKind[] = [
  {
    value: 'residential',
    label: 'مسکونی',
    hint: 'سرانهٔ آن سقف است؛ اگر ننویسید، از روی جمعیت انتخاب می‌شود',
  },
  { value: 'education', label: 'آموزشی', suggested: 3, hint: 'در منابع ۲ یا ۳ تا ۵ متر مربع' },
  {
    value: 'higher-education',
    label: 'آموزش عالی',
    suggested: 70,
    hint: '۷۰ متر مربع برای هر دانشجو؛ با خوابگاه ۱۰۵',
  },
  { value: 'administrative', label: 'اداری و انتظامی', suggested: 1.5, hint: 'رقم رایج در طرح‌های شهری' },
  { value: 'commercial', label: 'تجاری ـ خدماتی', suggested: 3, hint: 'در یک منبع ۳ تا ۵ متر مربع' },
  {
    value: 'park',
    label: 'پارک و فضای سبز',
    suggested: 7,
    hint: 'به نقل از مطالعات وزارت مسکن ۷ تا ۱۲ متر مربع',
  },
  { value: 'religious', label: 'مذهبی', suggested: 0.5, hint: 'از طرح یک شهر کوچک' },
  { value: 'sports', label: 'ورزشی', suggested: 1.2, hint: UNSOURCED },
  { value: 'health', label: 'بهداشتی و درمانی', suggested: 1, hint: UNSOURCED },
  { value: 'cultural', label: 'فرهنگی ـ هنری', suggested: 0.4, hint: UNSOURCED },
  { value: 'utilities', label: 'تأسیسات شهری' },
  { value: 'facilities', label: 'تجهیزات شهری' },
  { value: 'transport', label: 'حمل‌ونقل و انبارداری' },
  { value: 'industry', label: 'صنعتی' },
  { value: 'tourism', label: 'تفریحی ـ گردشگری' },
  { value: 'streets', label: 'شبکهٔ معابر' },
  { value: 'other', label: 'سایر' },
];

/** The most residential land for each person, in m², which falls as the city grows. */
export function residentialCeiling(population: number): number {
  if (population < 50_000) return 50;
  if (population <= 250_000) return 40;
  return population <= 1_000_000 ? 35 : 25;
}
