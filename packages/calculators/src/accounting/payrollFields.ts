import { toPersianDigits } from '@pargar/persian';
import Fraction from 'fraction.js';
import { blame, field } from '../model';
import type { Context, Input, Today, WarningBlock } from '../model';
import { warning } from '../model/notes';
import { PAYROLL_YEARS, payrollFigures } from './payrollYears';
import type { PayrollFigures } from './payrollYears';

const MILLION = 1_000_000;

export const yearText = (year: number): string => toPersianDigits(String(year));

export const yearField = field.choice({
  label: 'سال',
  options: PAYROLL_YEARS.map(({ year }) => ({ value: String(year), label: yearText(year) })),
  default: (today) => String(payrollFigures(today.year).year),
  fills(year) {
    const { minDailyWage, housing, voucher, marriage, perChild, taxBrackets } = payrollFigures(Number(year));
    return {
      minDailyWage,
      housing,
      voucher,
      marriage,
      perChild,
      taxBrackets: taxBrackets.map(({ annualAbove, percent }) => [Number(annualAbove) / MILLION, percent]),
    };
  },
});

export const wageBasisField = field.choice({
  label: 'مبنای مزد',
  options: [
    { value: 'monthly', label: 'ماهانه (۳۰ روز)' },
    { value: 'daily', label: 'روزانه' },
  ],
});

export const dailyWageOf = (wage: bigint, basis: 'monthly' | 'daily'): Fraction =>
  new Fraction(wage, basis === 'daily' ? 1n : 30n);

const EDITED = { advanced: true, when: { editFigures: true } } as const;

export const figureFields = {
  editFigures: field.switch({
    label: 'ویرایش ارقام سال',
    hint: 'برای سال تازه، یا وقتی بخشنامه رقم دیگری دارد.',
    advanced: true,
  }),
  minDailyWage: field.money({ label: 'حداقل مزد روزانه', ...EDITED }),
};

export const allowanceFields = {
  housing: field.money({ label: 'حق مسکن ماهانه', min: 0, ...EDITED }),
  voucher: field.money({ label: 'بن کارگری ماهانه', min: 0, ...EDITED }),
  marriage: field.money({ label: 'حق تأهل ماهانه', min: 0, ...EDITED }),
  perChild: field.money({ label: 'حق اولاد هر فرزند', min: 0, ...EDITED }),
};

export const taxBracketsField = field.list({
  label: 'پله‌های مالیات حقوق',
  hint: 'درآمد سالانه را به میلیون ریال بنویسید. مبلغ پلهٔ اول همان سقف معافیت است.',
  rowName: 'پله',
  maxRows: 10,
  columns: {
    millions: field.number({ label: 'درآمد بیش از', min: 0, max: 1e9 }),
    percent: field.number({ label: 'درصد مالیات', min: 0, max: 90 }),
  },
  ...EDITED,
});

type EditedFigures = Partial<
  Input<typeof figureFields & typeof allowanceFields & { taxBrackets: typeof taxBracketsField }>
>;

/** The chosen year's figures, with the user's edits. */
export function figuresOf(input: EditedFigures & { year: string }): PayrollFigures {
  const figures = payrollFigures(Number(input.year));
  const taxBrackets =
    input.taxBrackets?.map(({ millions, percent }) => ({
      annualAbove: BigInt(Math.round(millions * MILLION)),
      percent,
    })) ?? figures.taxBrackets;
  taxBrackets.forEach(({ annualAbove }, index) => {
    if (annualAbove <= (taxBrackets[index - 1]?.annualAbove ?? -1n)) {
      blame(`taxBrackets.${index}.millions`, 'مبلغی بیشتر از پلهٔ قبل بنویسید.');
    }
  });
  return {
    ...figures,
    minDailyWage: input.minDailyWage ?? figures.minDailyWage,
    housing: input.housing ?? figures.housing,
    voucher: input.voucher ?? figures.voucher,
    marriage: input.marriage ?? figures.marriage,
    perChild: input.perChild ?? figures.perChild,
    taxBrackets,
  };
}

export function missingYearWarning(figures: PayrollFigures, today: Today): WarningBlock[] {
  if (payrollFigures(today.year).year === today.year) return [];
  const text = `ارقام سال ${yearText(today.year)} در این نسخه نیست و مبنای محاسبه سال ${yearText(figures.year)} است. ارقام تازه را می‌توانید در «گزینه‌های بیشتر» وارد کنید.`;
  return [warning(text)];
}

export function lowWageWarning(
  dailyWage: Fraction,
  figures: PayrollFigures,
  money: Context['money'],
): WarningBlock[] {
  const { minDailyWage, year } = figures;
  if (dailyWage.gte(minDailyWage)) return [];
  const text = `این مزد از حداقل مزد سال ${yearText(year)} کمتر است: روزانه ${money(minDailyWage)} یا ماهانه ${money(30n * minDailyWage)}. مبلغ و واحد آن را بررسی کنید.`;
  return [warning(text)];
}

export const PAYROLL_SOURCE =
  'ارقام هر سال از بازنشرهای عمومی گرفته شده‌اند، نه از متن بخشنامه‌ها، و در «گزینه‌های بیشتر» قابل ویرایش‌اند.';
