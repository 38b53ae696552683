import type Fraction from 'fraction.js';
import { timesRounded } from '../maths/exact';
import { f } from '../model';
import type { Block, Context, ResultRow, Step } from '../model';
import { taxSlices } from './payslip';
import type { PayLine, PayPeriod, Payslip, Settlement, Work } from './payslip';

type Amount = Context['amount'];

const LINE_NAMES: readonly [PayLine, string][] = [
  ['wage', 'مزد پایه'],
  ['seniority', 'پایهٔ سنوات'],
  ['housing', 'حق مسکن'],
  ['voucher', 'بن کارگری'],
  ['marriage', 'حق تأهل'],
  ['child', 'حق اولاد'],
  ['overtime', 'اضافه‌کاری'],
  ['night', 'فوق‌العادهٔ شب‌کاری'],
  ['friday', 'فوق‌العادهٔ جمعه‌کاری'],
  ['shift', 'فوق‌العادهٔ نوبت‌کاری'],
  ['benefits', 'مزایای دیگر'],
  ['mission', 'حق مأموریت'],
];

export const earningRows = ({ lines }: Payslip): ResultRow[] =>
  LINE_NAMES.map(([line, label]) => ({ label, value: lines[line] })).filter(({ value }) => value > 0n);

export function earningSteps(
  { lines, hourlyWage }: Payslip,
  work: Work,
  period: PayPeriod,
  amount: Amount,
): Step[] {
  const { monthDays, days = monthDays } = period;
  const { seniorityDaily = 0n } = work;
  const about = (value: Fraction): string => amount(timesRounded(1n, value));
  const daily = about(work.dailyWage.add(seniorityDaily));
  const hourly = period.hours220 ? f`${daily} × 30 / 220` : f`${daily} / 7.33`;
  const line = (text: string, product: string, value: bigint): Step[] =>
    value > 0n ? [{ text, formula: `${product} = ${amount(value)}` }] : [];
  const hourlyStep = {
    text: 'مزد یک ساعت، با پایهٔ سنوات',
    formula: `${hourly} ≈ ${about(hourlyWage)}`,
  };
  return [
    ...line('مزد روزانه در روزهای کارکرد', f`${about(work.dailyWage)} × ${days}`, lines.wage),
    ...line('پایهٔ سنوات', f`${amount(seniorityDaily)} × ${days}`, lines.seniority),
    ...(days < monthDays
      ? line(
          'مزایای ماهانه به نسبت روزهای کارکرد است؛ مثلاً حق مسکن',
          f`${amount(period.figures.housing)} × ${days} / ${monthDays}`,
          lines.housing,
        )
      : []),
    ...(lines.overtime + lines.night + lines.friday > 0n ? [hourlyStep] : []),
    ...line('اضافه‌کاری', f`1.4 × (${hourly}) × ${Number(work.overtimeHours ?? 0)}`, lines.overtime),
    ...line('فوق‌العادهٔ شب‌کاری', f`0.35 × (${hourly}) × ${Number(work.nightHours ?? 0)}`, lines.night),
    ...line('فوق‌العادهٔ جمعه‌کاری', f`0.4 × (${hourly}) × ${Number(work.fridayHours ?? 0)}`, lines.friday),
    ...line('فوق‌العادهٔ نوبت‌کاری', f`${Number(work.shiftPercent ?? 0)}% × ${daily} × ${days}`, lines.shift),
  ];
}

function deductionSteps(pay: Settlement, period: PayPeriod, amount: Amount): Step[] {
  const { figures, monthDays, days = monthDays } = period;
  const grossLess = (parts: bigint[], result: bigint): string => {
    const terms = [pay.gross, ...parts.filter((part) => part > 0n)].map(amount);
    return terms.length > 1 ? `${terms.join(' − ')} = ${amount(result)}` : amount(result);
  };
  const slices = taxSlices(figures.taxBrackets, 12n * pay.taxable).map(
    (slice) => f`${amount(slice.amount)} × ${slice.percent}%`,
  );
  const insuranceShare = period.twoSevenths ? 'دو هفتم بیمهٔ کارگر' : 'بیمهٔ کارگر';
  return [
    pay.insurable === pay.insuranceCeiling
      ? {
          text: 'مشمول بیمه به سقف خود، هفت برابر حداقل مزد، رسیده است',
          formula: f`7 × ${amount(figures.minDailyWage)} × ${days} = ${amount(pay.insurable)}`,
        }
      : {
          text: 'مشمول بیمه: جمع حقوق و مزایا، بدون حق اولاد و مأموریت',
          formula: grossLess([pay.uninsured], pay.insurable),
        },
    { text: 'بیمهٔ سهم کارگر', formula: f`${amount(pay.insurable)} × 7% = ${amount(pay.workerInsurance)}` },
    {
      text: `مشمول مالیات: جمع حقوق و مزایا، منهای اقلام معاف و ${insuranceShare}`,
      formula: grossLess([pay.untaxed, pay.deductibleInsurance], pay.taxable),
    },
    slices.length > 0
      ? {
          text: 'مالیات: دوازده برابر این مبلغ در پله‌های سالانه، تقسیم بر دوازده',
          formula: f`(${slices.join(' + ')}) / 12 = ${amount(pay.tax)}`,
        }
      : { text: 'این مبلغ از سقف معافیت بیشتر نیست، پس مالیات ندارد.' },
    { text: 'خالص پرداختی', formula: grossLess([pay.workerInsurance, pay.tax], pay.net) },
  ];
}

/** The payslip, the employer's side and the working, after any lines that made up the total. */
export function settlementTabs(
  pay: Settlement,
  period: PayPeriod,
  amount: Amount,
  earnings: { rows: ResultRow[]; steps: Step[] },
): Block {
  const slip: ResultRow[] = [
    ...earnings.rows,
    { label: 'جمع حقوق و مزایا', value: pay.gross, strong: true },
    { label: 'بیمهٔ سهم کارگر (۷٪)', value: pay.workerInsurance },
    { label: 'مالیات حقوق', value: pay.tax },
    { label: 'خالص پرداختی', value: pay.net, strong: true, tone: 'good' },
  ];
  const bases = [
    { label: 'مشمول بیمه', value: pay.insurable },
    { label: 'مشمول مالیات', value: pay.taxable },
  ];
  const employer = [
    { label: 'جمع حقوق و مزایا', value: pay.gross },
    { label: 'بیمهٔ سهم کارفرما (۲۰٪)', value: pay.employerInsurance },
    { label: 'بیمهٔ بیکاری (۳٪)', value: pay.unemploymentInsurance },
    { label: 'هزینهٔ کارفرما', value: pay.employerCost, strong: true },
  ];
  const allInsurance = pay.workerInsurance + pay.employerInsurance + pay.unemploymentInsurance;
  return {
    kind: 'tabs',
    tabs: [
      {
        label: 'فیش حقوق',
        blocks: [
          { kind: 'rows', rows: slip },
          { kind: 'rows', title: 'مبنای کسورات', rows: bases },
        ],
      },
      {
        label: 'کارفرما',
        blocks: [
          { kind: 'rows', rows: employer },
          {
            kind: 'bars',
            title: 'هزینهٔ کارفرما به کجا می‌رود',
            categories: ['خالص', 'بیمه', 'مالیات'],
            series: [{ label: 'مبلغ', values: [pay.net, allInsurance, pay.tax] }],
          },
        ],
      },
      {
        label: 'راه‌حل',
        blocks: [{ kind: 'steps', steps: [...earnings.steps, ...deductionSteps(pay, period, amount)] }],
      },
    ],
  };
}
