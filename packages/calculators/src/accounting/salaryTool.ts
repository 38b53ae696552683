import { JALALI_MONTHS } from '@pargar/persian';
import { least } from '../maths/exact';
import { blame, defineTool, field, num, shown } from '../model';
import type { Block, Context, Input, WarningBlock } from '../model';
import { info, warning } from '../model/notes';
import {
  allowanceFields,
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
import { minimumGross, daysInPayMonth, payslip, seniorityPay, settleGross, settleNet } from './payslip';
import type { PayPeriod, Settlement } from './payslip';
import { earningRows, earningSteps, settlementTabs } from './salaryResult';

const FROM_WAGE = { when: { mode: 'wage' } } as const;
const HOURS = { unit: 'ساعت', min: 0, max: 500, optional: true, half: true, ...FROM_WAGE } as const;

const fields = {
  mode: field.choice({
    label: 'محاسبه از روی',
    options: [
      { value: 'wage', label: 'مزد پایه', hint: 'مزایای قانونی به مزد اضافه می‌شود.' },
      { value: 'gross', label: 'ناخالص', hint: 'جمع حقوق و مزایا، پیش از کسر بیمه و مالیات.' },
      { value: 'net', label: 'خالص', hint: 'دریافتی را بنویسید تا ناخالص آن پیدا شود.' },
    ],
  }),
  amount: field.money({ label: 'مبلغ ماهانه، با همهٔ مزایا', when: { mode: ['gross', 'net'] } }),
  wage: field.money({ label: 'مزد پایه', optional: true, placeholder: 'حداقل مزد سال', ...FROM_WAGE }),
  basis: { ...wageBasisField, ...FROM_WAGE },
  year: { ...yearField, half: true },
  month: field.choice({
    label: 'ماه',
    options: JALALI_MONTHS.map((label, index) => ({ value: String(index + 1), label })),
    default: (today) => String(today.month),
    half: true,
  }),
  hireYear: field.number({
    label: 'سال استخدام',
    hint: 'برای پایهٔ سنوات',
    integer: true,
    min: 1330,
    optional: true,
    half: true,
    ...FROM_WAGE,
  }),
  overtimeHours: field.decimal({ label: 'اضافه‌کاری', ...HOURS }),
  children: field.number({
    label: 'فرزندان مشمول',
    hint: 'حق اولاد دست‌کم ۷۲۰ روز سابقهٔ بیمه می‌خواهد.',
    unit: 'نفر',
    integer: true,
    min: 0,
    max: 20,
    optional: true,
  }),
  married: field.switch({ label: 'متأهل', ...FROM_WAGE }),

  days: field.number({
    label: 'روزهای کارکرد',
    hint: 'جمعه‌ها و تعطیلات هم حساب است.',
    placeholder: 'تمام ماه',
    unit: 'روز',
    integer: true,
    optional: true,
    advanced: true,
  }),
  nightHours: field.decimal({ label: 'شب‌کاری', advanced: true, ...HOURS }),
  fridayHours: field.decimal({ label: 'جمعه‌کاری', advanced: true, ...HOURS }),
  shiftPercent: field.choice({
    label: 'نوبت‌کاری',
    options: [
      { value: '0', label: 'ندارد' },
      { value: '10', label: 'صبح و عصر (۱۰٪)' },
      { value: '15', label: 'صبح، عصر و شب (۱۵٪)' },
      { value: '22.5', label: 'صبح و شب، یا عصر و شب (۲۲٫۵٪)' },
    ],
    advanced: true,
    ...FROM_WAGE,
  }),
  seniorityDaily: field.money({
    label: 'پایهٔ سنوات روزانه',
    placeholder: 'از روی سال استخدام',
    min: 0,
    optional: true,
    advanced: true,
    ...FROM_WAGE,
  }),
  benefits: field.money({
    label: 'مزایای دیگر این ماه',
    hint: 'مشمول بیمه و مالیات حساب می‌شود.',
    min: 0,
    optional: true,
    advanced: true,
    ...FROM_WAGE,
  }),
  mission: field.money({
    label: 'حق مأموریت',
    hint: 'بیمه و مالیات ندارد.',
    min: 0,
    optional: true,
    advanced: true,
  }),
  deduction: field.choice({
    label: 'کسر بیمه از درآمد مشمول مالیات',
    hint: 'رویهٔ کارفرماها یکسان نیست.',
    options: [
      { value: 'full', label: 'کل ۷٪' },
      { value: 'two-sevenths', label: 'دو هفتم آن' },
    ],
    advanced: true,
  }),
  exemptAllowances: field.switch({
    label: 'معافیت مالیاتی مسکن، بن و اولاد',
    hint: 'دربارهٔ این معافیت اختلاف نظر هست.',
    advanced: true,
  }),
  hours220: field.switch({
    label: 'مزد ساعتی بر پایهٔ ۲۲۰ ساعت در ماه',
    hint: 'به‌جای ۷٫۳۳ ساعت در روز.',
    advanced: true,
    ...FROM_WAGE,
  }),
  ...figureFields,
  ...allowanceFields,
  taxBrackets: taxBracketsField,
};

type SalaryInput = Input<typeof fields>;
type Writers = Pick<Context, 'money' | 'amount'>;
type Worked = { pay: Settlement; warnings: WarningBlock[]; details: Block };

function seniorityOf({ seniorityDaily, hireYear }: SalaryInput, { figures }: PayPeriod): bigint {
  if (hireYear !== undefined && hireYear > figures.year)
    blame('hireYear', `سالی تا ${yearText(figures.year)} بنویسید.`);
  const oldest = yearText(figures.year - figures.seniorityByService.length);
  return (
    seniorityDaily ??
    seniorityPay(figures, hireYear ?? figures.year) ??
    blame('hireYear', `جدول از سال ${oldest} آغاز می‌شود. پایهٔ سنوات را در «گزینه‌های بیشتر» بنویسید.`)
  );
}

function fromWage(input: SalaryInput, period: PayPeriod, { money, amount }: Writers): Worked {
  const { figures } = period;
  const dailyWage = input.wage
    ? dailyWageOf(input.wage, shown(input.basis))
    : dailyWageOf(figures.minDailyWage, 'daily');
  const work = { ...input, dailyWage, seniorityDaily: seniorityOf(input, period) };
  const pay = payslip(work, period);
  const warnings = lowWageWarning(dailyWage, figures, money);
  if (input.shiftPercent !== '0' && Number(input.nightHours) > 0) {
    warnings.push(info('نوبت‌کار فوق‌العادهٔ شب‌کاری جداگانه نمی‌گیرد، پس ساعت‌های شب‌کاری حساب نشد.'));
  }
  const earnings = { rows: earningRows(pay), steps: earningSteps(pay, work, period, amount) };
  return { pay, warnings, details: settlementTabs(pay, period, amount, earnings) };
}

function fromTotal(input: SalaryInput, period: PayPeriod, { money, amount }: Writers): Worked {
  const { figures } = period;
  const total = shown(input.amount);
  if ((input.mission ?? 0n) > total)
    blame('mission', 'حق مأموریت بخشی از مبلغ ماهانه است. عدد کوچک‌تری بنویسید.');
  const pay = (input.mode === 'net' ? settleNet : settleGross)(total, period, input);
  // A total is agreed for the usual month, so a 31-day month does not raise the bar.
  const minimum = least(minimumGross(period), minimumGross({ figures, monthDays: 30 }));
  const text = `ناخالص این حقوق از حداقل قانونی کار تمام‌وقت در سال ${yearText(figures.year)} کمتر است: ${money(minimum)}، با حق مسکن و بن.`;
  const steps =
    input.mode === 'net'
      ? [
          {
            text: 'ناخالص با جست‌وجوی عددی پیدا شد. گام‌های زیر نشان می‌دهد که خالص آن دقیقاً همان مبلغ شماست.',
          },
        ]
      : [];
  return {
    pay,
    warnings: pay.gross < minimum ? [warning(text)] : [],
    details: settlementTabs(pay, period, amount, { rows: [], steps }),
  };
}

export const salaryTool = defineTool({
  id: 'salary',
  group: 'accounting',
  title: 'حقوق و دستمزد',
  summary: 'فیش حقوق قانون کار، بیمه و مالیات، و خالص به ناخالص',
  keywords: [
    'فیش حقوقی',
    'حقوق خالص',
    'ناخالص',
    'دریافتی',
    'اضافه‌کاری',
    'مالیات حقوق',
    'بیمه تأمین اجتماعی',
    'حداقل دستمزد',
    'اداره کار',
    'salary',
  ],
  icon: 'wallet',
  serves: ['related', 'it', 'software', 'technician', 'design', 'hse'],
  subject: 'حقوق و دستمزد',
  fields,
  example: {
    year: '1405',
    month: '10',
    wage: 450_000_000n,
    hireYear: 1402,
    married: true,
    children: 2,
    overtimeHours: 30,
    nightHours: 10,
    fridayHours: 8,
  },
  method: {
    text: [
      'مزد و پایهٔ سنوات روزانه در روزهای کارکرد ضرب می‌شود و حق مسکن، بن، حق تأهل و حق اولاد به آن اضافه می‌شود. مزد یک ساعت، مزد روزانه تقسیم بر ۷٫۳۳ است. اضافه‌کاری ۱٫۴ برابر آن است؛ شب‌کاری ۳۵٪ و جمعه‌کاری ۴۰٪ فوق‌العاده دارد.',
      'بیمه از همهٔ اقلام جز حق اولاد و مأموریت، تا سقف هفت برابر حداقل مزد گرفته می‌شود: ۷٪ از کارگر، ۲۰٪ از کارفرما و ۳٪ بیمهٔ بیکاری.',
      'مالیات ماه، یک‌دوازدهم مالیات سالانهٔ دوازده ماه همانند آن است.',
    ],
    limits: [
      'نتیجه برآورد است و فقط برای مشمولان قانون کار، نه کارمندان دولت.',
      'مالیات واقعی در طول سال تعدیل می‌شود؛ اگر دریافتی ماه‌ها یکسان نباشد، فیش شما فرق می‌کند.',
      'دربارهٔ کسر بیمه از درآمد مشمول مالیات، معافیت مزایا و پله‌های مالیات ۱۴۰۳ منابع هم‌نظر نیستند.',
      'جدول پایهٔ سنوات برای کارگاه‌های بدون طرح طبقه‌بندی مشاغل و استخدام از ۱۳۷۶ به بعد است و فرض می‌کند سالگرد استخدام گذشته است.',
    ],
    source: PAYROLL_SOURCE,
  },
  calculate(input, context) {
    const figures = figuresOf(input);
    const monthDays = daysInPayMonth(figures, Number(input.month));
    const { days = monthDays, exemptAllowances, hours220 } = input;
    if (days > monthDays) blame('days', `این ماه ${num(monthDays)} روز دارد. عدد کوچک‌تری بنویسید.`);
    const period = {
      figures,
      monthDays,
      days,
      exemptAllowances,
      hours220,
      twoSevenths: input.deduction === 'two-sevenths',
    };

    const { pay, warnings, details } = (input.mode === 'wage' ? fromWage : fromTotal)(input, period, context);
    const headline =
      input.mode === 'net'
        ? { label: 'حقوق ناخالص', value: pay.gross }
        : { label: 'خالص پرداختی', value: pay.net };
    const note = `برآورد ${num(days)} روز، با ${input.editFigures ? 'ارقام شما' : `ارقام سال ${yearText(figures.year)}`}`;
    return [
      { kind: 'figure', ...headline, note },
      ...missingYearWarning(figures, context.today),
      ...warnings,
      details,
    ];
  },
});
