import Fraction from 'fraction.js';
import { divideRounded, exact, least, timesRounded, total } from '../maths/exact';
import type { PayrollFigures, TaxBracket } from './payrollYears';

/** The month being paid, with the readings chosen where practice differs. */
export interface PayPeriod {
  figures: PayrollFigures;
  monthDays: number;
  /** Paid days, rest days included. The whole month by default. */
  days?: number;
  /** Only 2/7 of the worker's insurance comes off taxable pay, instead of all of it. */
  twoSevenths?: boolean;
  /** Housing, voucher and child allowances are free of tax. */
  exemptAllowances?: boolean;
  /** An hour is 1/220 of thirty days' wage, instead of 1/7.33 of a day's. */
  hours220?: boolean;
}

/** What changes the deductions from a given total. */
export interface Circumstances {
  children?: number;
  mission?: bigint;
}

/** Amounts are whole rials; hours and the shift premium are decimal strings. */
export interface Work extends Circumstances {
  /** A fraction, since a thirtieth of a monthly wage need not be whole. */
  dailyWage: Fraction;
  seniorityDaily?: bigint;
  married?: boolean;
  overtimeHours?: string;
  nightHours?: string;
  fridayHours?: string;
  shiftPercent?: string;
  /** Other monthly benefits, insured and taxed. */
  benefits?: bigint;
}

export type PayLine =
  | 'wage'
  | 'seniority'
  | 'housing'
  | 'voucher'
  | 'marriage'
  | 'child'
  | 'overtime'
  | 'night'
  | 'friday'
  | 'shift'
  | 'benefits'
  | 'mission';

export interface Settlement {
  gross: bigint;
  /** Child allowance and mission pay. */
  uninsured: bigint;
  insuranceCeiling: bigint;
  insurable: bigint;
  workerInsurance: bigint;
  /** Mission pay and any exempt allowances. */
  untaxed: bigint;
  deductibleInsurance: bigint;
  taxable: bigint;
  tax: bigint;
  net: bigint;
  employerInsurance: bigint;
  unemploymentInsurance: bigint;
  employerCost: bigint;
}

export interface Payslip extends Settlement {
  lines: Record<PayLine, bigint>;
  hourlyWage: Fraction;
}

const PARTS_PER_PERCENT = 1e12;

const percentOf = (amount: bigint, percent: bigint): bigint => divideRounded(amount * percent, 100n);
const paidDays = (period: PayPeriod): bigint => BigInt(period.days ?? period.monthDays);
const prorated = (monthly: bigint, period: PayPeriod): bigint =>
  divideRounded(monthly * paidDays(period), BigInt(period.monthDays));

export function daysInPayMonth({ daysInYear }: PayrollFigures, month: number): number {
  return month <= 6 ? 31 : month <= 11 || daysInYear === 366 ? 30 : 29;
}

/** The daily seniority pay of someone hired in a given year; undefined before the table begins. */
export function seniorityPay(figures: PayrollFigures, hireYear: number): bigint | undefined {
  if (hireYear >= figures.year) return 0n;
  const daily = figures.seniorityByService[figures.year - hireYear - 1];
  return daily === undefined ? undefined : BigInt(daily);
}

/** The part of a year's taxable pay that falls in each bracket that it reaches. */
export function taxSlices(
  brackets: readonly TaxBracket[],
  annual: bigint,
): { amount: bigint; percent: number }[] {
  return brackets
    .map(({ annualAbove, percent }, index) => ({
      amount: least(annual, brackets[index + 1]?.annualAbove ?? annual) - annualAbove,
      percent,
    }))
    .filter(({ amount }) => amount > 0n);
}

export function annualTax({ taxBrackets }: PayrollFigures, taxable: bigint): Fraction {
  const parts = taxSlices(taxBrackets, taxable).map(
    ({ amount, percent }) => amount * BigInt(Math.round(percent * PARTS_PER_PERCENT)),
  );
  return new Fraction(total(parts), BigInt(100 * PARTS_PER_PERCENT));
}

/** A twelfth of the tax on twelve such months. */
export function monthlyTax(figures: PayrollFigures, taxable: bigint): bigint {
  return timesRounded(1n, annualTax(figures, 12n * taxable).div(12));
}

/** Insurance, tax and net pay of a month's total, allowances included. */
export function settleGross(gross: bigint, period: PayPeriod, circumstances: Circumstances = {}): Settlement {
  const { figures } = period;
  const { children = 0, mission = 0n } = circumstances;
  const child = prorated(figures.perChild * BigInt(children), period);
  const uninsured = least(gross, child + mission);
  const insuranceCeiling = 7n * figures.minDailyWage * paidDays(period);
  const insurable = least(gross - uninsured, insuranceCeiling);
  const workerInsurance = percentOf(insurable, 7n);
  const employerInsurance = percentOf(insurable, 20n);
  const unemploymentInsurance = percentOf(insurable, 3n);

  const allowances = prorated(figures.housing, period) + prorated(figures.voucher, period) + child;
  const deductibleInsurance = period.twoSevenths ? divideRounded(2n * workerInsurance, 7n) : workerInsurance;
  const untaxed = least(gross - deductibleInsurance, mission + (period.exemptAllowances ? allowances : 0n));
  const taxable = gross - untaxed - deductibleInsurance;
  const tax = monthlyTax(figures, taxable);
  return {
    gross,
    uninsured,
    insuranceCeiling,
    insurable,
    workerInsurance,
    untaxed,
    deductibleInsurance,
    taxable,
    tax,
    net: gross - workerInsurance - tax,
    employerInsurance,
    unemploymentInsurance,
    employerCost: gross + employerInsurance + unemploymentInsurance,
  };
}

/** The total that leaves exactly this net pay. A rial more gross never adds more than a rial net, so one exists. */
export function settleNet(net: bigint, period: PayPeriod, circumstances: Circumstances = {}): Settlement {
  if (period.figures.taxBrackets.some(({ percent }) => percent >= 100)) {
    throw new RangeError('Tax rates must be below 100%.');
  }
  const reaches = (gross: bigint): boolean => settleGross(gross, period, circumstances).net >= net;
  let low = net - 1n;
  let high = net;
  while (!reaches(high)) [low, high] = [high, 2n * high];
  while (high - low > 1n) {
    const middle = (low + high) / 2n;
    if (reaches(middle)) high = middle;
    else low = middle;
  }
  return settleGross(high, period, circumstances);
}

/** A month's payslip under the labour law. Each line is rounded to the rial; the hourly wage is not. */
export function payslip(work: Work, period: PayPeriod): Payslip {
  const { figures } = period;
  const { seniorityDaily = 0n, children = 0, mission = 0n, benefits = 0n } = work;
  const days = paidDays(period);
  const daily = work.dailyWage.add(seniorityDaily);
  const hourlyWage = period.hours220 ? daily.mul(30, 220) : daily.mul(100, 733);
  const shift = exact(work.shiftPercent ?? '0').div(100);
  const premium = (percent: bigint, hours = '0'): bigint =>
    timesRounded(percent, hourlyWage.mul(exact(hours)).div(100));
  const lines = {
    wage: timesRounded(days, work.dailyWage),
    seniority: seniorityDaily * days,
    housing: prorated(figures.housing, period),
    voucher: prorated(figures.voucher, period),
    marriage: work.married ? prorated(figures.marriage, period) : 0n,
    child: prorated(figures.perChild * BigInt(children), period),
    overtime: premium(140n, work.overtimeHours),
    night: shift.n === 0n ? premium(35n, work.nightHours) : 0n,
    friday: premium(40n, work.fridayHours),
    shift: timesRounded(days, daily.mul(shift)),
    benefits,
    mission,
  };
  return { ...settleGross(total(Object.values(lines)), period, work), lines, hourlyWage };
}

/** The least that the law allows for a period: the minimum wage with housing and the voucher. */
export const minimumGross = (period: PayPeriod): bigint =>
  payslip({ dailyWage: new Fraction(period.figures.minDailyWage) }, period).gross;
