import { ltr } from '@pargar/persian';
import { bracketed } from '../maths/notation';
import { defineTool, f, field, num, shown } from '../model';
import type { Block, Step } from '../model';
import { FACTOR_NAMES, geometricSeriesFactor, interestFactors } from './factors';
import type { FactorName } from './factors';
import { AMOUNT, MAX_PERIODS, RATE } from './limits';

type Wanted = FactorName | 'P/A₁';

/** The symbols of a formula, or the user's numbers in their place; q is (1 + i)ⁿ. */
type Terms = Record<'i' | 'n' | 'q' | 'g', string>;

const FACTORS: Record<Wanted, { name: string; formula: (terms: Terms) => string }> = {
  'F/P': { name: 'ارزش آتی یک‌بار پرداخت', formula: ({ q }) => q },
  'P/F': { name: 'ارزش فعلی یک‌بار پرداخت', formula: ({ q }) => f`1 / ${q}` },
  'P/A': { name: 'ارزش فعلی سری یکنواخت', formula: ({ i, q }) => f`(${q} − 1) / (${i} × ${q})` },
  'A/P': { name: 'بازیافت سرمایه', formula: ({ i, q }) => f`${i} × ${q} / (${q} − 1)` },
  'F/A': { name: 'ارزش آتی سری یکنواخت', formula: ({ i, q }) => f`(${q} − 1) / ${i}` },
  'A/F': { name: 'وجوه استهلاکی', formula: ({ i, q }) => f`${i} / (${q} − 1)` },
  'P/G': {
    name: 'ارزش فعلی شیب یکنواخت',
    formula: ({ i, n, q }) => f`(${q} − 1 − ${i} × ${n}) / (${i}² × ${q})`,
  },
  'A/G': { name: 'معادل یکنواخت شیب', formula: ({ i, n, q }) => f`1 / ${i} − ${n} / (${q} − 1)` },
  'P/A₁': {
    name: 'ارزش فعلی سری هندسی',
    formula: ({ i, n, q, g }) => f`(1 − (1 + ${g})^${n} / ${q}) / (${i} − ${g})`,
  },
};

const QUANTITIES: Record<string, string> = {
  P: 'ارزش فعلی',
  F: 'ارزش آتی',
  A: 'پرداخت یکنواخت هر دوره',
  G: 'افزایش پرداخت در هر دوره',
  'A₁': 'پرداخت دورهٔ اول',
};

function partsOf(factor: Wanted): { found: string; given: string } {
  const [found = '', given = ''] = factor.split('/');
  return { found, given };
}

const WANTED: readonly Wanted[] = [...FACTOR_NAMES, 'P/A₁'];
const precise = (value: number): string => num(value, AMOUNT);

export const factorsTool = defineTool({
  id: 'interest-factors',
  group: 'economics',
  title: 'فاکتورهای اقتصاد مهندسی',
  summary: 'شش فاکتور اصلی، شیب یکنواخت و سری هندسی',
  keywords: [
    'جدول فاکتور',
    'ارزش زمانی پول',
    'ارزش فعلی',
    'ارزش آتی',
    'بهره مرکب',
    'گرادیان',
    ...FACTOR_NAMES,
  ],
  icon: 'time',
  serves: ['industrial', 'chemical', 'materials', 'agrifood'],
  subject: 'اقتصاد مهندسی',
  fields: {
    factor: field.choice({
      label: 'فاکتور',
      options: WANTED.map((value) => ({
        value,
        label: `${FACTORS[value].name} ${ltr(`(${value})`)}`,
        hint: `${QUANTITIES[partsOf(value).found]} را از روی ${QUANTITIES[partsOf(value).given]} می‌دهد.`,
      })),
    }),
    rate: field.decimal({ label: 'نرخ بهرهٔ هر دوره', half: true, ...RATE }),
    periods: field.number({ label: 'تعداد دوره', integer: true, max: MAX_PERIODS, half: true }),
    growth: field.decimal({ label: 'رشد پرداخت در هر دوره', when: { factor: 'P/A₁' }, ...RATE }),
    amount: field.decimal({
      label: 'مبلغ معلوم',
      hint: 'با هر واحد پول؛ جواب با همان واحد است.',
      signed: true,
      optional: true,
    }),
  },
  example: { factor: 'A/P', rate: 10, periods: 5, amount: 1_000_000 },
  method: {
    text: [
      'هر فاکتور یک نوع پرداخت را به معادل آن تبدیل می‌کند: P مبلغ امروز، F مبلغ پایان دورهٔ آخر و A پرداخت یکسان پایان هر دوره است.',
      'شیب یکنواخت در دورهٔ اول صفر است و هر دوره به اندازهٔ G زیاد می‌شود. سری هندسی از دورهٔ اول آغاز می‌شود و با نرخ g رشد می‌کند.',
      'فاکتورها با کسرهای دقیق حساب می‌شوند، پس در نرخ صفر، نزدیک به صفر و منفی هم درست‌اند.',
    ],
    formulas: [
      f`q = (1 + i)ⁿ`,
      ...WANTED.map((name) => `${name} = ${FACTORS[name].formula({ i: 'i', n: 'n', q: 'q', g: 'g' })}`),
    ],
    limits: [
      'نرخ در همهٔ دوره‌ها ثابت است و باید با طول دوره بخواند: برای دورهٔ ماهانه، نرخ ماهانه بنویسید.',
      'پرداخت‌ها در پایان دوره‌اند؛ حداکثر ۶۰۰ دوره.',
    ],
  },
  calculate({ factor, rate, periods, growth, amount }) {
    const all = interestFactors(rate, periods);
    const value = factor === 'P/A₁' ? geometricSeriesFactor(rate, shown(growth), periods) : all[factor];
    const { name, formula } = FACTORS[factor];
    const { found, given } = partsOf(factor);
    const [i, g] = [Number(rate) / 100, Number(growth ?? 0) / 100];
    const notation = ltr(`(${factor}, ${num(Number(rate), { digits: 12 })}%, ${num(periods)})`);

    // q needs the more digits the nearer it is to 1, or the working would not reproduce the answer.
    const qDigits = Math.min(15, 8 + Math.max(0, Math.round(-2 * Math.log10(Math.abs(i) * periods))));
    const q = num(all['F/P'], { digits: qDigits });
    const terms = {
      i: bracketed(num(i, { digits: 12 })),
      g: bracketed(num(g, { digits: 12 })),
      n: num(periods),
      q: bracketed(q),
    };
    const sides = new Set([
      factor,
      formula({ i: 'i', n: 'n', q: 'q', g: 'g' }),
      formula(terms),
      factor === 'F/P' ? q : precise(value),
    ]);
    const steps: Step[] =
      i === g
        ? [
            factor === 'P/A₁'
              ? {
                  text: 'نرخ رشد و نرخ بهره برابرند',
                  formula: f`${factor} = n / (1 + i) = ${periods} / (1 + ${terms.i}) = ${precise(value)}`,
                }
              : {
                  text: 'در نرخ صفر، پرداخت‌ها بدون تنزیل با هم جمع می‌شوند',
                  formula: `${factor} = ${precise(value)}`,
                },
          ]
        : [
            {
              text: 'رشد یک واحد پول تا پایان دورهٔ آخر',
              formula: f`q = (1 + i)ⁿ = (1 + ${terms.i})^${periods} = ${q}`,
            },
            { text: `فاکتور ${name}`, formula: [...sides].join(' = ') },
          ];

    const blocks: Block[] = [];
    if (amount === undefined) {
      blocks.push({ kind: 'figure', label: `فاکتور ${name}`, value, note: notation, ...AMOUNT });
    } else {
      const result = Number(amount) * value;
      steps.push({
        text: 'مبلغ معادل',
        formula: `${found} = ${given} × (${factor}) = ${precise(Number(amount))} × ${precise(value)} = ${precise(result)}`,
      });
      blocks.push({
        kind: 'figure',
        label: QUANTITIES[found] ?? name,
        value: result,
        note: ltr(`${factor} = ${precise(value)}`),
        ...AMOUNT,
      });
    }
    const rows = FACTOR_NAMES.map((symbol) => ({
      label: FACTORS[symbol].name,
      symbol,
      value: all[symbol],
      strong: symbol === factor,
      ...AMOUNT,
    }));
    return [...blocks, { kind: 'rows', title: 'همهٔ فاکتورها', rows }, { kind: 'steps', steps }];
  },
});
