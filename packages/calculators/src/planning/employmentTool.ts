import { orUndefined, perHundred, sum } from '../maths/ratio';
import { blame, defineTool, f, field, num, shown } from '../model';
import type { Input, PlainBlock, Step } from '../model';
import { labourIndicators, locationQuotient } from './employment';
import type { LabourIndicators } from './employment';

/** The symbols of a formula, or the user's numbers in their place. */
type Terms = Record<'N' | 'W' | 'E' | 'U' | 'L', string | number>;

const SYMBOLS: Terms = { N: 'N', W: 'W', E: 'E', U: 'U', L: 'L' };

// Sources disagree on several of these names, so each is shown with its formula.
const INDICATORS: readonly {
  key: keyof LabourIndicators;
  label: string;
  unit: string;
  formula: (terms: Terms) => string;
}[] = [
  { key: 'unemployment', label: 'نرخ بیکاری', unit: '٪', formula: ({ U, L }) => f`${U} / ${L}` },
  { key: 'participation', label: 'نرخ مشارکت اقتصادی', unit: '٪', formula: ({ L, W }) => f`${L} / ${W}` },
  { key: 'employmentRatio', label: 'نسبت اشتغال', unit: '٪', formula: ({ E, W }) => f`${E} / ${W}` },
  { key: 'employmentRate', label: 'نرخ اشتغال', unit: '٪', formula: ({ E, L }) => f`${E} / ${L}` },
  { key: 'crudeActivity', label: 'نرخ فعالیت عمومی', unit: '٪', formula: ({ L, N }) => f`${L} / ${N}` },
  { key: 'netBurden', label: 'بار تکفل خالص', unit: 'نفر', formula: ({ N, E }) => f`(${N} − ${E}) / ${E}` },
  { key: 'grossBurden', label: 'بار تکفل ناخالص', unit: 'نفر', formula: ({ N, E }) => f`${N} / ${E}` },
  {
    key: 'economicBurden',
    label: 'بار تکفل اقتصادی',
    unit: 'نفر',
    formula: ({ N, L }) => f`(${N} − ${L}) / ${L}`,
  },
];

const SECTORS = ['کشاورزی', 'صنعت', 'خدمات'];
const COUNT = { unit: 'نفر', integer: true, min: 0, max: 1e10, half: true } as const;
const LOCAL = { ...COUNT, when: { bySector: true } } as const;
const REFERENCE = { ...COUNT, when: { compare: true } } as const;

const fields = {
  population: field.number({ label: 'جمعیت کل', ...COUNT, min: 1 }),
  workingAge: field.number({ label: 'جمعیت در سن کار', ...COUNT }),
  employed: field.number({ label: 'شاغلان', ...COUNT }),
  unemployed: field.number({ label: 'بیکاران جویای کار', ...COUNT }),
  bySector: field.switch({ label: 'شاغلان به تفکیک بخش' }),
  agriculture: field.number({ label: 'کشاورزی', ...LOCAL }),
  industry: field.number({ label: 'صنعت', ...LOCAL }),
  services: field.number({ label: 'خدمات', ...LOCAL }),
  compare: field.switch({
    label: 'مقایسه با منطقهٔ مرجع',
    hint: 'برای ضریب مکانی؛ مثلاً استان یا کشور.',
    when: { bySector: true },
  }),
  referenceAgriculture: field.number({ label: 'کشاورزی مرجع', ...REFERENCE }),
  referenceIndustry: field.number({ label: 'صنعت مرجع', ...REFERENCE }),
  referenceServices: field.number({ label: 'خدمات مرجع', ...REFERENCE }),
  referenceEmployed: field.number({
    label: 'کل شاغلان مرجع',
    placeholder: 'جمع بخش‌ها',
    optional: true,
    ...REFERENCE,
  }),
  minimumAge: field.choice({
    label: 'سن کار',
    hint: 'مرکز آمار تا ۱۳۹۷ از ۱۰ سالگی می‌شمرد و از ۱۳۹۸ از ۱۵ سالگی.',
    options: [
      { value: '15', label: '۱۵ سال و بیشتر' },
      { value: '10', label: '۱۰ سال و بیشتر' },
    ],
    advanced: true,
  }),
};

function sectorResult(input: Input<typeof fields>): { blocks: PlainBlock[]; steps: Step[] } {
  const { employed, compare } = input;
  const local = [input.agriculture, input.industry, input.services].map(shown);
  if (sum(local) > employed) blame('services', 'جمع سه بخش از تعداد شاغلان بیشتر است. عددها را بررسی کنید.');
  const reference = compare
    ? [input.referenceAgriculture, input.referenceIndustry, input.referenceServices].map(shown)
    : [];
  const { referenceEmployed = sum(reference) } = input;
  if (sum(reference) > referenceEmployed)
    blame('referenceEmployed', 'از جمع سه بخش مرجع کمتر است. عددها را بررسی کنید.');

  const sectors = SECTORS.map((label, index) => {
    const [jobs = 0, referenceJobs = 0] = [local[index], reference[index]];
    const quotient = locationQuotient(
      { jobs, employed },
      { jobs: referenceJobs, employed: referenceEmployed },
    );
    return {
      label,
      jobs,
      referenceJobs,
      quotient,
      share: perHundred(jobs, employed),
      referenceShare: perHundred(referenceJobs, referenceEmployed),
    };
  });
  const unstated = employed - sum(local);
  const rows = [
    ...sectors.map(({ label, share }) => ({ label: `سهم ${label}`, ...orUndefined(share, '٪') })),
    ...(unstated > 0 ? [{ label: 'شاغلان با بخش نامشخص', value: unstated, unit: 'نفر' }] : []),
    ...(compare ? sectors : []).map(({ label, quotient }) => ({
      label: `ضریب مکانی ${label}`,
      symbol: 'LQ',
      ...orUndefined(quotient),
      note: quotient === null ? undefined : quotient > 1 ? 'بخش پایه' : 'بخش غیرپایه',
    })),
  ];
  const series = [
    { label: 'محدوده', values: sectors.map(({ share }) => share ?? 0) },
    ...(compare
      ? [{ label: 'منطقهٔ مرجع', values: sectors.map(({ referenceShare }) => referenceShare ?? 0) }]
      : []),
  ];
  return {
    blocks: [
      { kind: 'rows', rows },
      { kind: 'bars', title: 'سهم هر بخش از اشتغال', unit: '٪', categories: SECTORS, series },
    ],
    steps: sectors.flatMap(({ label, jobs, referenceJobs, quotient }) =>
      quotient === null
        ? []
        : {
            text: `ضریب مکانی ${label}`,
            formula: f`LQ = (${jobs} / ${employed}) / (${referenceJobs} / ${referenceEmployed}) = ${num(quotient, { digits: 4 })}`,
          },
    ),
  };
}

export const employmentTool = defineTool({
  id: 'employment',
  group: 'planning',
  title: 'وضعیت اشتغال',
  summary: 'نرخ بیکاری و مشارکت، بار تکفل و ضریب مکانی',
  keywords: ['جمعیت فعال', 'نرخ فعالیت', 'نیروی کار', 'اقتصاد پایه', 'اقتصاد شهری', 'LQ'],
  icon: 'briefcase',
  serves: ['architecture'],
  subject: 'اقتصاد شهری',
  fields,
  example: {
    population: 100_000,
    workingAge: 75_000,
    employed: 27_000,
    unemployed: 3000,
    bySector: true,
    agriculture: 3200,
    industry: 11_300,
    services: 12_500,
  },
  method: {
    text: [
      'N جمعیت کل، W جمعیت در سن کار، E شاغلان و U بیکاران است. جمعیت فعال (L) جمع شاغلان و بیکاران است. کسی که در هفتهٔ مرجع دست‌کم یک ساعت کار کرده شاغل است؛ محصل، خانه‌دار و بازنشسته‌ای که دنبال کار نیست غیرفعال است، نه بیکار.',
      'ضریب مکانی، سهم یک بخش از اشتغال محدوده تقسیم بر سهم همان بخش در منطقهٔ مرجع است. بخشی که ضریب آن از یک بیشتر است، بخش پایه است.',
    ],
    limits: [
      'منابع، گونه‌های بار تکفل را یکسان نام‌گذاری نمی‌کنند؛ فرمول کنار هر نام را ببینید.',
      'نرخ‌هایی را با هم مقایسه کنید که سن کار در آن‌ها یکسان تعریف شده باشد.',
    ],
  },
  calculate(input) {
    const { population, workingAge, employed, unemployed } = input;
    if (workingAge > population) blame('workingAge', 'از جمعیت کل بیشتر است. عددها را بررسی کنید.');
    if (employed + unemployed > workingAge)
      blame('employed', 'جمع شاغلان و بیکاران از جمعیت در سن کار بیشتر است. عددها را بررسی کنید.');

    const indicators = labourIndicators(input);
    const { active, inactive } = indicators;
    const terms = { N: population, W: workingAge, E: employed, U: unemployed, L: active };
    const sectors = input.bySector ? sectorResult(input) : undefined;
    const rows = [
      { label: 'جمعیت فعال', symbol: 'L', value: active, unit: 'نفر' },
      { label: 'جمعیت غیرفعال', symbol: 'W − L', value: inactive, unit: 'نفر' },
      ...INDICATORS.map(({ key, label, unit, formula }) => ({
        label,
        symbol: formula(SYMBOLS),
        ...orUndefined(indicators[key], unit),
      })),
    ];
    const steps = INDICATORS.flatMap(({ key, label, unit, formula }) => {
      const value = indicators[key];
      return value === null
        ? []
        : {
            text: label,
            formula: `${formula(SYMBOLS)} = ${formula(terms)} = ${num(value, { digits: 4 })}${unit === '٪' ? '%' : ''}`,
          };
    });
    const chart: PlainBlock = {
      kind: 'bars',
      title: 'ترکیب جمعیت',
      unit: 'نفر',
      categories: ['شاغل', 'بیکار', 'غیرفعال', 'زیر سن کار'],
      series: [{ label: 'جمعیت', values: [employed, unemployed, inactive, population - workingAge] }],
    };
    return [
      {
        kind: 'figure',
        label: 'نرخ بیکاری',
        ...orUndefined(indicators.unemployment, '٪'),
        note: `از جمعیت فعال ${num(Number(input.minimumAge))} ساله و بیشتر`,
      },
      {
        kind: 'tabs',
        tabs: [
          { label: 'شاخص‌ها', blocks: [{ kind: 'rows', rows }, chart] },
          ...(sectors ? [{ label: 'بخش‌ها', blocks: sectors.blocks }] : []),
          {
            label: 'راه‌حل',
            blocks: [
              {
                kind: 'steps',
                steps: [
                  { text: 'جمعیت فعال', formula: f`L = E + U = ${employed} + ${unemployed} = ${active}` },
                  ...steps,
                  ...(sectors?.steps ?? []),
                ],
              },
            ],
          },
        ],
      },
    ];
  },
});
