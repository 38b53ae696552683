import fc from 'fast-check';
import { expect, test } from 'vitest';
import { multiply } from '../maths/testing/multiply';
import { holds } from '../maths/testing/properties';
import { errorsOf } from '../model/testing/typeInto';
import { geometricSeriesFactor, interestFactors } from './factors';
import { investmentTool } from './investmentTool';
import { internalRatesOfReturn } from './irr';
import { cases } from './testing/economics.cases';

test.each(cases)('$name', ({ run }) => run());

const presentValue = (flows, rate) => flows.reduceRight((sum, flow) => sum / (1 + rate) + flow, 0);

test('NPV is zero at each rate of return, and changes sign nowhere else', () => {
  holds(
    fc.property(
      fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 2, maxLength: 60, size: 'max' }),
      (flows) => {
        const rates = internalRatesOfReturn(flows.map(BigInt));
        for (const rate of rates) {
          expect(Math.abs(presentValue(flows, rate))).toBeLessThan(
            1e-11 * presentValue(flows.map(Math.abs), rate),
          );
        }
        for (let rate = -0.9512345; rate < 3; rate += 0.01) {
          if (presentValue(flows, rate) * presentValue(flows, rate + 0.01) >= 0) continue;
          expect(rates.some((root) => root > rate && root < rate + 0.01)).toBe(true);
        }
      },
    ),
  );
});

test('flows built from repeated and close rates give exactly those rates', () => {
  const basisPoints = fc.oneof(
    fc.integer({ min: 999, max: 1002 }),
    fc.constantFrom(-5000, 0, 10_000),
    fc.integer({ min: -9999, max: 50_000 }),
  );
  const positive = fc.array(fc.bigInt(1n, 1000n), { minLength: 1, maxLength: 30 });
  holds(
    fc.property(fc.array(basisPoints, { minLength: 1, maxLength: 8 }), positive, (points, rest) => {
      const flows = points.map((point) => [10_000n, -BigInt(10_000 + point)]).reduce(multiply, rest);
      expect(internalRatesOfReturn(flows)).toEqual(
        [...new Set(points)].sort((a, b) => a - b).map((point) => point / 10_000),
      );
    }),
  );
});

test('a rate repeated twenty times is refused instead of searched for without end', () => {
  const rest = Array.from({ length: 570 }, (_, index) => BigInt(1 + ((index * index) % 97)));
  const flows = Array(20).fill([10n, -11n]).reduce(multiply, rest);
  const errors = errorsOf(investmentTool, { rate: 10, flows: flows.map((flow) => [`${flow}e-20`]) });
  expect(errors).toEqual({ flows: expect.stringContaining('تکراری') });
});

test('factors equal the discounted sums that they stand for', () => {
  const percent = fc
    .tuple(fc.integer({ min: -60, max: 200 }), fc.nat(14))
    .map(([digits, places]) => `${digits}e-${places}`);
  holds(
    fc.property(percent, percent, fc.integer({ min: 2, max: 120 }), (rate, growth, periods) => {
      const worth = (flow) =>
        presentValue([0, ...Array.from({ length: periods }, (_, index) => flow(index))], Number(rate) / 100);
      const factors = interestFactors(rate, periods);
      expect(factors['P/A'] / worth(() => 1)).toBeCloseTo(1, 11);
      expect(factors['P/G'] / worth((index) => index)).toBeCloseTo(1, 11);
      expect(
        geometricSeriesFactor(rate, growth, periods) / worth((index) => (1 + Number(growth) / 100) ** index),
      ).toBeCloseTo(1, 11);
    }),
  );
});
