import Fraction from 'fraction.js';
import { divideRounded, greatest, timesRounded } from '../maths/exact';
import type { PayrollFigures } from './payrollYears';
import { annualTax } from './payslip';

export interface EidBonus {
  amount: bigint;
  capped: boolean;
  exemption: bigint;
  taxable: bigint;
  tax: bigint;
}

/** The bonus above one month's exemption is taxed either on top of the year's other pay or at a flat 10%. */
export type EidTaxRule = { otherAnnualTaxable: bigint } | 'flat';

/** Sixty days' wage, seniority included, up to ninety minimum wages and in proportion to the days worked. */
export function eidBonus(
  figures: PayrollFigures,
  dailyWage: Fraction,
  daysWorked: number,
  rule: EidTaxRule,
): EidBonus {
  const ceiling = 90n * figures.minDailyWage;
  const capped = dailyWage.mul(60).gt(ceiling);
  const fullYear = capped ? new Fraction(ceiling) : dailyWage.mul(60);
  const amount = timesRounded(BigInt(daysWorked), fullYear.div(figures.daysInYear));
  const exemption = divideRounded(figures.taxBrackets[0]?.annualAbove ?? 0n, 12n);
  const taxable = greatest(0n, amount - exemption);
  const tax =
    rule === 'flat'
      ? new Fraction(taxable, 10n)
      : annualTax(figures, rule.otherAnnualTaxable + taxable).sub(
          annualTax(figures, rule.otherAnnualTaxable),
        );
  return { amount, capped, exemption, taxable, tax: timesRounded(1n, tax) };
}

/** Thirty days of the last wage for each year of service, pro rata. It is neither insured nor taxed. */
export function severancePay(
  figures: PayrollFigures,
  dailyWage: Fraction,
  daysWorked: number,
  earlierYears = new Fraction(0),
): bigint {
  return timesRounded(30n, dailyWage.mul(earlierYears.add(daysWorked, figures.daysInYear)));
}
