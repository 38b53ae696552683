import type { Preset, Today } from '../model';
import { payrollFigures } from './payrollYears';
import { daysInPayMonth, minimumGross, settleGross, settleNet } from './payslip';

/** A month's whole pay, allowances included, as a job ad states it. */
export interface StatedPay {
  /** Whole rials. */
  amount: number;
  basis: 'gross' | 'net';
}

/** Whole rials a month. */
export interface TakeHomePay {
  gross: number;
  net: number;
  /** The statutory minimum for thirty days of full-time work, with housing and the voucher. */
  minimum: { gross: number; net: number };
  belowMinimum: boolean;
  /** The year whose figures were used: not today's when that has none. */
  year: number;
}

/** What stated pay comes to this month for a worker without children. The salary tool shows the same figures. */
export function takeHomePay({ amount, basis }: StatedPay, today: Today): TakeHomePay {
  const figures = payrollFigures(today.year);
  const settle = basis === 'net' ? settleNet : settleGross;
  const pay = settle(BigInt(Math.round(amount)), {
    figures,
    monthDays: daysInPayMonth(figures, today.month),
  });
  const usualMonth = { figures, monthDays: 30 };
  const floor = settleGross(minimumGross(usualMonth), usualMonth);
  return {
    gross: Number(pay.gross),
    net: Number(pay.net),
    minimum: { gross: Number(floor.gross), net: Number(floor.net) },
    belowMinimum: pay[basis] < floor[basis],
    year: figures.year,
  };
}

/** Opens the tool 'salary' on stated pay, in toman. It holds no BigInt, so it can travel in a route. */
export function salaryPreset({ amount, basis }: StatedPay): Preset {
  return { mode: basis, amount: Math.round(amount) / 10, amountUnit: 'toman' };
}
