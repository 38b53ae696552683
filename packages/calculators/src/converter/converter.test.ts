import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertUnit, QUANTITIES, UNITS } from '.';
import { cases } from './testing/converter.cases';

test.each(cases)('$name', ({ run }) => run());

test('a conversion and its reverse give the value back', () => {
  const pairs = fc
    .constantFrom(...UNITS)
    .chain((from) => fc.tuple(fc.constant(from), fc.constantFrom(...QUANTITIES[from.quantity].units)));
  const values = fc
    .tuple(fc.integer(), fc.integer({ min: -30, max: 30 }))
    .map(([digits, power]) => Number(`${digits}e${power}`));
  fc.assert(
    fc.property(pairs, values, ([from, to], value) => {
      const back = convertUnit(convertUnit(value, from.id, to.id), to.id, from.id);
      const size = Math.abs(value) + (from.quantity === 'temperature' ? 500 : 0);
      expect(Math.abs(back - value)).toBeLessThanOrEqual(size * 1e-15);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('refuses unknown units, different quantities and values that are not finite', () => {
  expect(() => convertUnit(1, 'm', 'parsec')).toThrow('no unit "parsec"');
  expect(() => convertUnit(1, 'm', 'kg')).toThrow('length to mass');
  expect(() => convertUnit(NaN, 'm', 'cm')).toThrow(RangeError);
});
