import { jalaliMonthLength } from '@pargar/persian';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { abs } from '../maths/exact';
import { holds } from '../maths/testing/properties';
import { PAYROLL_YEARS } from './payrollYears';
import { settleGross, settleNet } from './payslip';
import { cases } from './testing/payroll.cases';

test.each(cases)('$name', ({ run }) => run());

test.each(PAYROLL_YEARS)(
  'the figures of $year agree with the calendar and the child allowance rule',
  (figures) => {
    expect(figures.daysInYear).toBe(336 + jalaliMonthLength(figures.year, 12));
    expect(figures.perChild).toBe(3n * figures.minDailyWage);
  },
);

test('net to gross hits every net exactly, and undoes gross to net within rounding', () => {
  const period = fc.record({
    figures: fc.constantFrom(...PAYROLL_YEARS),
    monthDays: fc.constantFrom(29, 30, 31),
    days: fc.integer({ min: 1, max: 29 }),
    twoSevenths: fc.boolean(),
    exemptAllowances: fc.boolean(),
  });
  const amount = fc.oneof(fc.bigInt(0n, 3_000_000_000n), fc.bigInt(0n, 10n ** 15n));
  holds(
    fc.property(
      amount,
      period,
      fc.record({ children: fc.nat(4), mission: fc.bigInt(0n, 10n ** 8n) }),
      (rials, month, worker) => {
        expect(settleNet(rials, month, worker).net).toBe(rials);
        const { net } = settleGross(rials, month, worker);
        expect(abs(settleNet(net, month, worker).gross - rials)).toBeLessThanOrEqual(3n);
      },
    ),
  );
});
