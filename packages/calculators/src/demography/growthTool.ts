import { toPersianDigits } from '@pargar/persian';
import { bracketed } from '../maths/notation';
import { defineTool, f, field, num, sample, shown } from '../model';
import type { Block, GraphBlock, HandOverBlock, Preset, ResultRow, Step } from '../model';
import { CENSUS_CREDIT, CENSUS_TOTALS } from './census';
import { geometricProjection, growthAt, linearProjection, populationGrowth } from './growth';
import type { Growth, TwoCounts } from './growth';

const PEOPLE = { unit: 'نفر', integer: true, max: 1e11 } as const;
const FROM_COUNTS = { when: { mode: 'counts' } } as const;
const FROM_RATE = { when: { mode: 'rate' } } as const;

const CENSUS_PERIODS = CENSUS_TOTALS.flatMap((end, index) => {
  const start = CENSUS_TOTALS[index - 1];
  if (!start) return [];
  const counts: Preset = { initial: start.population, final: end.population, years: end.year - start.year };
  return { value: String(end.year), label: toPersianDigits(`${start.year} تا ${end.year}`), counts };
}).reverse();

const rateText = (rate: number): string => bracketed(num(rate, { digits: 8 }));

interface Projection {
  projected: number;
  rows: ResultRow[];
  steps: Step[];
  graph: GraphBlock;
  handOver: HandOverBlock;
}

function project(
  population: number,
  { geometric, exponential, doublingYears, halvingYears }: Growth,
  ahead: number,
): Projection {
  const at = (years: number): number => geometricProjection(population, geometric, years);
  const projected = at(ahead);
  const span = doublingYears ?? halvingYears;
  const spanName = doublingYears ? 'زمان دو برابر شدن' : 'زمان نصف شدن';
  const r = rateText(geometric);
  return {
    projected,
    rows: [
      ...(span ? [{ label: spanName, value: span, unit: 'سال', digits: 3 }] : []),
      { label: 'نرخ رشد نمایی (پیوسته)', value: 100 * exponential, unit: '٪', digits: 4 },
    ],
    steps: [
      {
        text: 'پیش‌بینی هندسی',
        formula: f`P(1 + r)^k = ${population} × (1 + ${r})^${ahead} = ${projected}`,
      },
      ...(span ? [{ text: spanName, formula: f`ln 2 / |ln(1 + ${r})| = ${span}` }] : []),
    ],
    graph: {
      kind: 'graph',
      title: 'پیش‌بینی جمعیت',
      xLabel: 'سال‌های آینده',
      curves: [{ label: 'هندسی', points: sample(at, 0, ahead, 20) }],
      marks: [{ x: ahead, y: projected, label: num(projected) }],
    },
    handOver: {
      kind: 'handOver',
      label: 'سرانهٔ کاربری‌ها با این جمعیت',
      toolId: 'land-use',
      preset: { population, horizon: projected },
    },
  };
}

function fromRate(population: number, percent: number, ahead: number): Block[] {
  const { projected, rows, steps, graph, handOver } = project(
    population,
    growthAt(Math.log1p(percent / 100)),
    ahead,
  );
  return [
    { kind: 'figure', label: `جمعیت ${num(ahead)} سال بعد`, value: projected, unit: 'نفر' },
    { kind: 'rows', rows: [{ label: 'تغییر جمعیت', value: projected - population, unit: 'نفر' }, ...rows] },
    graph,
    { kind: 'steps', steps },
    handOver,
  ];
}

function fromCounts(counts: TwoCounts, ahead: number): Block[] {
  const { initial, final, years } = counts;
  const growth = populationGrowth(counts);
  const { projected, rows, steps, graph, handOver } = project(final, growth, ahead);
  const linear = linearProjection(counts, ahead);
  const line = { label: 'خطی', points: sample((year) => linearProjection(counts, year), 0, ahead, 20) };
  return [
    {
      kind: 'figure',
      label: 'نرخ رشد سالانه',
      value: 100 * growth.geometric,
      unit: '٪',
      digits: 4,
      note: `جمعیت ${num(ahead)} سال بعد: ${num(projected)} نفر`,
    },
    {
      kind: 'rows',
      rows: [
        { label: 'تغییر جمعیت در دوره', value: final - initial, unit: 'نفر' },
        { label: 'پیش‌بینی هندسی', value: projected, unit: 'نفر', strong: true },
        { label: 'پیش‌بینی خطی', value: linear, unit: 'نفر' },
        ...rows,
      ],
    },
    { ...graph, curves: [...graph.curves, line] },
    {
      kind: 'steps',
      steps: [
        {
          text: 'نرخ رشد سالانه',
          formula: f`r = (P / P₀)^(1 / t) − 1\n= (${final} / ${initial})^(1 / ${years}) − 1\n= ${num(growth.geometric, { digits: 8 })}`,
        },
        ...steps,
        linear > 0
          ? {
              text: 'پیش‌بینی خطی',
              formula: f`P + k(P − P₀) / t = ${final} + ${ahead} × ${final - initial} / ${years} = ${linear}`,
            }
          : { text: 'با روند خطی، جمعیت تا افق پیش‌بینی به صفر می‌رسد.' },
      ],
    },
    handOver,
  ];
}

export const growthTool = defineTool({
  id: 'population-growth',
  group: 'demography',
  title: 'رشد و پیش‌بینی جمعیت',
  summary: 'نرخ رشد سالانه، جمعیت آینده و زمان دو برابر شدن',
  keywords: ['نرخ رشد جمعیت', 'برآورد جمعیت', 'افق طرح', 'سرشماری', 'رشد هندسی'],
  icon: 'stats-chart',
  serves: ['architecture'],
  subject: 'جمعیت‌شناسی',
  fields: {
    mode: field.choice({
      label: 'محاسبه از روی',
      options: [
        { value: 'counts', label: 'دو سرشماری' },
        { value: 'rate', label: 'نرخ رشد معلوم' },
      ],
    }),
    initial: field.number({ label: 'جمعیت ابتدای دوره', half: true, ...PEOPLE, ...FROM_COUNTS }),
    final: field.number({ label: 'جمعیت انتهای دوره', half: true, ...PEOPLE, ...FROM_COUNTS }),
    years: field.number({ label: 'فاصلهٔ زمانی', unit: 'سال', max: 1000, half: true, ...FROM_COUNTS }),
    population: field.number({ label: 'جمعیت کنونی', ...PEOPLE, ...FROM_RATE }),
    rate: field.number({
      label: 'نرخ رشد سالانه',
      unit: 'درصد',
      above: -100,
      max: 100,
      half: true,
      ...FROM_RATE,
    }),
    ahead: field.number({
      label: 'افق پیش‌بینی',
      unit: 'سال بعد',
      default: 10,
      integer: true,
      max: 200,
      half: true,
    }),
    census: field.choice({
      label: 'پر کردن از سرشماری‌های ایران',
      options: CENSUS_PERIODS,
      fills: (period) => CENSUS_PERIODS.find(({ value }) => value === period)?.counts ?? {},
      optional: true,
      advanced: true,
      ...FROM_COUNTS,
    }),
  },
  example: { ...CENSUS_PERIODS[0]?.counts },
  method: {
    text: [
      'نرخ رشد سالانه، نرخ ثابتی است که جمعیت ابتدای دوره را در t سال به جمعیت انتهای دوره می‌رساند و می‌تواند منفی باشد.',
      'پیش‌بینی هندسی همین نرخ را k سال دیگر ادامه می‌دهد. پیش‌بینی خطی هر سال همان تعداد نفر را اضافه یا کم می‌کند. مثال، جمعیت ایران در ۱۳۹۰ و ۱۳۹۵ است.',
    ],
    formulas: [f`r = (P / P₀)^(1 / t) − 1`, f`P(k) = P(1 + r)^k`],
    limits: ['تغییر باروری، مرگ‌ومیر و مهاجرت دیده نمی‌شود؛ هرچه افق دورتر باشد، خطا بیشتر است.'],
    source: CENSUS_CREDIT,
  },
  calculate({ mode, initial, final, years, population, rate, ahead }) {
    if (mode === 'rate') return fromRate(shown(population), shown(rate), ahead);
    return fromCounts({ initial: shown(initial), final: shown(final), years: shown(years) }, ahead);
  },
});
