import fc from 'fast-check';
import Fraction from 'fraction.js';
import { expect, test } from 'vitest';
import { bitLength, exact, integerSqrt, toNumber } from './exact';
import { solveSystemExactly } from './linearSystem';
import { solveLinearSystem, solvePolynomial } from './testing/inDoubles';
import { cases } from './testing/maths.cases';
import { multiply } from './testing/multiply';
import { holds } from './testing/properties';

test.each(cases)('$name', ({ run }) => run());

const decimal = fc
  .tuple(fc.integer({ min: -9999, max: 9999 }), fc.integer({ min: -40, max: 40 }))
  .map(([digits, power]) => `${digits}e${power}`);

test('a decimal becomes the double that Number gives', () => {
  holds(
    fc.property(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      (value) => toNumber(exact(String(value))) === value,
    ),
  );
});

test('bit lengths and square roots of long integers are exact', () => {
  holds(
    fc.property(fc.bigInt(1n, 1n << 900n), fc.bigInt(0n, 900n), (long, shift) => {
      const value = (long >> shift) + 1n;
      expect(bitLength(value)).toBe(value.toString(2).length);
      expect([integerSqrt(value * value), integerSqrt(value * value - 1n)]).toEqual([value, value - 1n]);
    }),
  );
});

test('roots satisfy their equation, and there are as many as its degree', () => {
  holds(
    fc.property(fc.array(decimal, { minLength: 2, maxLength: 4 }), (coefficients) => {
      fc.pre(Number(coefficients[0]) !== 0);
      const { roots } = solvePolynomial(coefficients);
      expect(roots.reduce((count, root) => count + root.multiplicity, 0)).toBe(coefficients.length - 1);
      for (const root of roots) {
        let [re, im, size] = [0, 0, 0];
        for (const c of coefficients.map(Number)) {
          [re, im] = [re * root.re - im * root.im + c, re * root.im + im * root.re];
          size = size * Math.hypot(root.re, root.im) + Math.abs(c);
        }
        expect(Math.hypot(re, im)).toBeLessThanOrEqual(2e-15 * size);
      }
    }),
  );
});

test('a cubic built from equal, close or distant roots gives them back to the last bit', () => {
  const gap = fc.oneof(fc.bigInt(0n, 2n), fc.bigInt(0n, 10n ** 30n));
  holds(
    fc.property(fc.bigInt(-(10n ** 25n), 10n ** 25n), gap, gap, fc.nat(40), (first, a, b, places) => {
      const roots = [first, first + a, first + a + b];
      const coefficients = roots.map((root) => [10n ** BigInt(places), -root]).reduce(multiply);
      expect(solvePolynomial(coefficients.map(String)).roots).toEqual(
        [...new Set(roots)].map((root) => ({
          re: Number(`${root}e-${places}`),
          im: 0,
          multiplicity: roots.filter((other) => other === root).length,
        })),
      );
    }),
  );
});

test('both parts of a complex pair keep their digits, however unequal they are', () => {
  const part = fc.oneof(fc.bigInt(-3n, 3n), fc.bigInt(-(10n ** 30n), 10n ** 30n));
  holds(
    fc.property(part, part, part, (real, re, im) => {
      fc.pre(im !== 0n);
      const { roots } = solvePolynomial(multiply([1n, -real], [1n, -2n * re, re * re + im * im]).map(String));
      expect([roots[0].re, roots[1].re, roots[1].im]).toEqual([
        Number(real),
        Number(re),
        Math.abs(Number(im)),
      ]);
    }),
  );
});

test('a system built from a solution has that solution, alone or among others', () => {
  const vector = fc.array(
    fc.integer({ min: -2, max: 2 }).map((tenths) => new Fraction(tenths, 10)),
    { minLength: 3, maxLength: 3 },
  );
  holds(
    fc.property(fc.tuple(vector, vector, vector), vector, (matrix, x) => {
      const apply = (row) =>
        x.reduce((sum, value, column) => sum.add(value.mul(row[column])), new Fraction(0));
      const solution = solveSystemExactly(matrix, matrix.map(apply));
      if (solution.kind === 'unique') expect(solution.x).toEqual(x);
      else expect(solution.reduced.map(apply)).toEqual(solution.reduced.map((row) => row[3]));
    }),
  );
});

test('what is not a decimal, a cubic at most or a square system is refused', () => {
  for (const text of ['', '.', 'NaN', '1e9999', '1/2'])
    expect(() => solvePolynomial(['1', text])).toThrow(RangeError);
  expect(() => solvePolynomial(['1', '0', '0', '0', '1'])).toThrow(RangeError);
  expect(() => solveLinearSystem([['1', '2']], ['3'])).toThrow(RangeError);
});
