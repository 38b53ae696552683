import { bracketed } from '../maths/notation';
import { defineTool, f, field, num } from '../model';
import type { Step } from '../model';
import { benefitCost } from './benefitCost';
import { interestFactors } from './factors';
import { AMOUNT, MAX_PERIODS, RATE } from './limits';

const EXTRA = { min: 0, optional: true } as const;
const text = (value: number | string): string => bracketed(num(Number(value), AMOUNT));

export const benefitCostTool = defineTool({
  id: 'benefit-cost',
  group: 'economics',
  title: 'نسبت منافع به مخارج',
  summary: 'برای طرحی با درآمد و هزینهٔ سالانهٔ ثابت',
  keywords: [
    'سود به هزینه',
    'هزینه فایده',
    'بازیافت سرمایه',
    'ارزش اسقاط',
    'هزینه یکنواخت سالانه',
    'B/C',
    'EUAC',
  ],
  icon: 'scale',
  serves: ['industrial', 'hse'],
  subject: 'اقتصاد مهندسی',
  fields: {
    firstCost: field.decimal({ label: 'هزینهٔ اولیه', hint: 'همهٔ مبلغ‌ها را با یک واحد پول بنویسید.' }),
    annualBenefit: field.decimal({ label: 'منافع سالانه', min: 0 }),
    annualCost: field.decimal({ label: 'هزینهٔ سالانهٔ بهره‌برداری', ...EXTRA }),
    annualDisbenefit: field.decimal({
      label: 'زیان سالانه',
      hint: 'ضرری که طرح به مردم می‌زند؛ از منافع کم می‌شود.',
      ...EXTRA,
    }),
    salvage: field.decimal({
      label: 'ارزش اسقاط',
      hint: 'اگر برچیدن طرح هزینه دارد، منفی بنویسید.',
      signed: true,
      optional: true,
    }),
    percent: field.decimal({ label: 'نرخ جذب‌کننده', half: true, ...RATE }),
    years: field.number({ label: 'عمر مفید', unit: 'سال', integer: true, max: MAX_PERIODS, half: true }),
  },
  example: {
    firstCost: 1_000_000,
    annualBenefit: 300_000,
    annualCost: 50_000,
    annualDisbenefit: 20_000,
    salvage: 100_000,
    percent: 10,
    years: 10,
  },
  method: {
    text: [
      'هزینهٔ اولیه (P) و ارزش اسقاط (S) به هزینهٔ سالانهٔ بازیافت سرمایه (CR) تبدیل می‌شوند. B منافع، D زیان و M هزینهٔ بهره‌برداری هر سال است.',
      'در نسبت اصلاح‌شده، هزینهٔ بهره‌برداری از صورت کم می‌شود. هر دو نسبت به یک تصمیم می‌رسند: طرح وقتی اقتصادی است که نسبت از یک کمتر نباشد.',
    ],
    formulas: ['CR = P × (A/P) − S × (A/F)', 'B/C = (B − D) / (CR + M)'],
    limits: [
      'مبلغ‌های سالانه ثابت‌اند. برای مبلغ‌های متغیر، «ارزیابی اقتصادی طرح» را باز کنید.',
      'نسبت بزرگ‌تر به معنای طرح بهتر نیست؛ برای انتخاب میان دو طرح، تفاوت آن‌ها را ارزیابی کنید.',
    ],
  },
  calculate({
    firstCost,
    annualBenefit,
    annualCost = '0',
    annualDisbenefit = '0',
    salvage = '0',
    percent,
    years,
  }) {
    const { capitalRecovery, euac, euaw, conventional, modified } = benefitCost({
      firstCost,
      annualBenefit,
      annualCost,
      annualDisbenefit,
      salvage,
      percent,
      years,
    });
    const factors = interestFactors(percent, years);
    const [gain, CR, M] = [
      `${text(annualBenefit)} − ${text(annualDisbenefit)}`,
      text(capitalRecovery),
      text(annualCost),
    ];
    const ratioStep = (name: string, quotient: string, value: number | null): Step =>
      value === null
        ? { text: `${name} تعریف نمی‌شود، چون مخرج آن مثبت نیست. با ارزش یکنواخت سالانه تصمیم بگیرید.` }
        : { text: name, formula: f`${quotient} = ${value}` };
    return [
      {
        kind: 'figure',
        label: 'نسبت منافع به مخارج',
        value: conventional ?? 'تعریف‌نشده',
        note: euaw > 0 ? 'طرح اقتصادی است' : euaw < 0 ? 'طرح اقتصادی نیست' : 'طرح سربه‌سر است',
        tone: euaw < 0 ? 'bad' : undefined,
      },
      {
        kind: 'rows',
        rows: [
          { label: 'نسبت اصلاح‌شده', value: modified ?? 'تعریف‌نشده' },
          { label: 'هزینهٔ بازیافت سرمایه', symbol: 'CR', value: capitalRecovery, ...AMOUNT },
          { label: 'هزینهٔ یکنواخت سالانه', symbol: 'EUAC', value: euac, ...AMOUNT },
          { label: 'ارزش یکنواخت سالانه', symbol: 'EUAW', value: euaw, strong: true, ...AMOUNT },
        ],
      },
      {
        kind: 'steps',
        steps: [
          {
            text: 'هزینهٔ سالانهٔ بازیافت سرمایه',
            formula: `CR = P × (A/P) − S × (A/F)\n= ${text(firstCost)} × ${text(factors['A/P'])} − ${text(salvage)} × ${text(factors['A/F'])} = ${num(capitalRecovery, AMOUNT)}`,
          },
          ratioStep('نسبت منافع به مخارج', `(${gain}) / (${CR} + ${M})`, conventional),
          ratioStep('نسبت اصلاح‌شده', `(${gain} − ${M}) / ${CR}`, modified),
        ],
      },
    ];
  },
});
