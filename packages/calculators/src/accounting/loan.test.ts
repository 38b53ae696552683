import fc from 'fast-check';
import { expect, test } from 'vitest';
import { total } from '../maths/exact';
import { holds } from '../maths/testing/properties';
import { annuityLoan, oldFormulaLoan, qarzLoan, trueMonthlyRate } from './loan';
import { cases } from './testing/loan.cases';

test.each(cases)('$name', ({ run }) => run());

const anyTerms = fc.record({
  principal: fc.oneof(fc.bigInt(1n, 2000n), fc.bigInt(1n, 10n ** 15n)),
  annualPercent: fc
    .tuple(fc.nat(9999), fc.integer({ min: 1, max: 9 }))
    .map(([digits, places]) => `${digits}e-${places}`),
  months: fc.integer({ min: 1, max: 600 }),
});

test.each([
  ['annuity', annuityLoan],
  ['older formula', oldFormulaLoan],
  ['fee-only month', (terms) => qarzLoan(terms, 'fee-only-month')],
  ['fee added', (terms) => qarzLoan(terms, 'fee-added')],
])('%s: a schedule adds up, ends at zero, and is worth the principal at its true rate', (_, lend) => {
  holds(
    fc.property(anyTerms, (terms) => {
      const loan = lend(terms);
      const column = (name) => total(loan.rows.map((row) => row[name]));
      expect(['principal', 'charge', 'payment'].map(column)).toEqual([
        terms.principal,
        loan.totalCharge,
        loan.totalPaid,
      ]);
      expect(loan.rows.at(-1)).toMatchObject({ month: terms.months, balance: 0n });
      expect(loan.rows.flatMap(Object.values).filter((value) => value < 0)).toEqual([]);

      const rate = trueMonthlyRate(loan);
      const worth = loan.rows.reduce((sum, row) => sum + Number(row.payment) / (1 + rate) ** row.month, 0);
      expect(worth / Number(terms.principal)).toBeCloseTo(1, 11);
    }),
    150,
  );
});
