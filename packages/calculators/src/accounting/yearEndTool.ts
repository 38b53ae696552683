import Fraction from 'fraction.js';
import { divideRounded, exact, timesRounded } from '../maths/exact';
import { blame, defineTool, f, field, num } from '../model';
import type { Step } from '../model';
import {
  dailyWageOf,
  figureFields,
  figuresOf,
  lowWageWarning,
  missingYearWarning,
  PAYROLL_SOURCE,
  taxBracketsField,
  wageBasisField,
  yearField,
  yearText,
} from './payrollFields';
import type { PayrollFigures } from './payrollYears';
import { payslip } from './payslip';
import { eidBonus, severancePay } from './yearEnd';

/** The year's taxable pay of a single worker on this wage, without overtime. */
function usualTaxablePay(figures: PayrollFigures, dailyWage: Fraction, daysWorked: number): bigint {
  const { taxable } = payslip({ dailyWage }, { figures, monthDays: 30 });
  return divideRounded(12n * taxable * BigInt(daysWorked), BigInt(figures.daysInYear));
}

export const yearEndTool = defineTool({
  id: 'eid-severance',
  group: 'accounting',
  title: 'عیدی و سنوات',
  summary: 'عیدی پایان سال، مالیات آن و حق سنوات',
  keywords: ['عیدی کارگران', 'پاداش', 'حق سنوات', 'پایان کار', 'تسویه حساب', 'قانون کار'],
  icon: 'gift',
  serves: ['related'],
  subject: 'قانون کار',
  fields: {
    year: yearField,
    wage: field.money({
      label: 'آخرین مزد، با پایهٔ سنوات',
      hint: 'بدون حق مسکن، بن، تأهل و اولاد.',
      optional: true,
      placeholder: 'حداقل مزد سال',
    }),
    basis: wageBasisField,
    days: field.number({
      label: 'کارکرد این سال',
      unit: 'روز',
      placeholder: 'تمام سال',
      integer: true,
      optional: true,
      half: true,
    }),
    earlierYears: field.decimal({
      label: 'سابقهٔ پیشین',
      hint: 'اگر سنواتش را نگرفته‌اید',
      unit: 'سال',
      min: 0,
      max: 60,
      optional: true,
      half: true,
    }),
    taxRule: field.choice({
      label: 'مالیات مازاد عیدی',
      hint: 'رویهٔ کارفرماها یکسان نیست.',
      options: [
        { value: 'brackets', label: 'با پله‌های حقوق' },
        { value: 'flat', label: '۱۰٪ ثابت' },
      ],
      advanced: true,
    }),
    otherTaxable: field.money({
      label: 'حقوق مشمول مالیات در کل سال',
      placeholder: 'برآورد از روی مزد',
      min: 0,
      optional: true,
      advanced: true,
      when: { taxRule: 'brackets' },
    }),
    ...figureFields,
    taxBrackets: taxBracketsField,
  },
  example: { year: '1405', wage: 463_108_470n },
  method: {
    text: [
      'عیدی یک سال کامل، ۶۰ روز آخرین مزد است و از ۹۰ روز حداقل مزد بیشتر نمی‌شود. به اندازهٔ معافیت یک ماه از آن مالیات ندارد.',
      'حق سنوات برای هر سال کار، ۳۰ روز آخرین مزد است و بیمه و مالیات ندارد. هر دو برای کمتر از یک سال به نسبت روزهای کارکرد حساب می‌شوند.',
    ],
    limits: [
      'نتیجه برآورد است و فقط برای مشمولان قانون کار، نه کارمندان دولت.',
      'از عیدی بیمه کم نشده است. منابع دربارهٔ بیمهٔ عیدی و نرخ مالیات مازاد آن هم‌نظر نیستند.',
    ],
    source: PAYROLL_SOURCE,
  },
  calculate(input, { today, money, amount }) {
    const figures = figuresOf(input);
    const { daysInYear } = figures;
    const { days = daysInYear, earlierYears = '0' } = input;
    if (days > daysInYear) blame('days', `این سال ${num(daysInYear)} روز دارد. عدد کوچک‌تری بنویسید.`);

    const dailyWage = input.wage ? dailyWageOf(input.wage, input.basis) : new Fraction(figures.minDailyWage);
    const otherAnnualTaxable = input.otherTaxable ?? usualTaxablePay(figures, dailyWage, days);
    const eid = eidBonus(
      figures,
      dailyWage,
      days,
      input.taxRule === 'flat' ? 'flat' : { otherAnnualTaxable },
    );
    const severance = severancePay(figures, dailyWage, days, exact(earlierYears));

    const daily = amount(timesRounded(1n, dailyWage));
    const share = f`${days} / ${daysInYear}`;
    const service = Number(earlierYears) > 0 ? f`(${Number(earlierYears)} + ${share})` : share;
    const otherPay = `${money(otherAnnualTaxable)}${input.otherTaxable === undefined ? '، برآورد از روی مزد' : ''}`;
    const taxSteps: Step[] = [
      {
        text: 'مازاد عیدی بر معافیت یک ماه',
        formula: `${amount(eid.amount)} − ${amount(eid.exemption)} = ${amount(eid.taxable)}`,
      },
      input.taxRule === 'flat'
        ? { text: 'مالیات عیدی', formula: f`${amount(eid.taxable)} × 10% = ${amount(eid.tax)}` }
        : {
            text: `این مازاد به حقوق مشمول مالیات سال (${otherPay}) اضافه می‌شود و مالیات سال را ${money(eid.tax)} بالا می‌برد.`,
          },
    ];
    return [
      {
        kind: 'figure',
        label: 'عیدی خالص و سنوات',
        value: eid.amount - eid.tax + severance,
        note: `برآورد با ${input.editFigures ? 'ارقام شما' : `ارقام سال ${yearText(figures.year)}`}`,
      },
      ...missingYearWarning(figures, today),
      ...lowWageWarning(dailyWage, figures, money),
      {
        kind: 'rows',
        rows: [
          { label: 'عیدی', value: eid.amount, note: eid.capped ? 'به سقف قانونی رسیده است' : undefined },
          { label: 'مالیات عیدی', value: eid.tax },
          { label: 'عیدی خالص', value: eid.amount - eid.tax, strong: true },
          { label: 'حق سنوات', value: severance, strong: true },
        ],
      },
      {
        kind: 'steps',
        steps: [
          {
            text: 'عیدی: ۶۰ روز مزد، تا سقف ۹۰ روز حداقل مزد',
            formula: f`min(60 × ${daily}, 90 × ${amount(figures.minDailyWage)}) × ${share}\n= ${amount(eid.amount)}`,
          },
          ...(eid.taxable > 0n ? taxSteps : [{ text: 'عیدی از معافیت یک ماه بیشتر نیست، پس مالیات ندارد.' }]),
          {
            text: 'حق سنوات: ۳۰ روز مزد برای هر سال',
            formula: f`30 × ${daily} × ${service}\n= ${amount(severance)}`,
          },
        ],
      },
    ];
  },
});
