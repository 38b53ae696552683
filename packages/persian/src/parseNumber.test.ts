import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatNumber, parseNumber, toLatinDigits, toPersianDigits, withLatinNumerals } from './index';
import { AMBIGUOUS_NUMBERS, NOT_NUMBERS, NUMBERS } from './testing/numberCases';

const seeded = { seed: 1405, numRuns: 500 };

describe('parseNumber', () => {
  test.each([
    ...NUMBERS,
    ['٤۵6', 456],
    ['۰/۹', 0.9],
    ['۴,۲۰۰', 4200],
    ['۱۵-', -15],
    ['۱٫۲×۱۰⁻⁷', 1.2e-7],
    ['1.234.567٫5', 1234567.5],
  ])('%j is %d', (text, value) => {
    const parsed = parseNumber(text);
    expect(parsed).toMatchObject({ kind: 'number', value });
    expect(Number(parsed.decimal)).toBe(value);
  });

  test.each(AMBIGUOUS_NUMBERS)('%j may be %j', (text, values) => {
    expect(parseNumber(text)).toEqual({
      kind: 'ambiguous',
      readings: values.map((value) => ({ value, decimal: String(value) })),
    });
  });

  test.each([...NOT_NUMBERS, '1e-999', '1,000 000', '۱۲/', '9'.repeat(100_000)])(
    'case %# is not a number',
    (text) => {
      expect(parseNumber(text)).toEqual({ kind: 'invalid' });
    },
  );

  test.each([
    ['۰۰۱۲٫۵۰۰', '12.5'],
    ['1200', '1200'],
    ['-0.0', '0'],
    ['1.2E-3', '0.0012'],
    ['2.5e21', '2500000000000000000000'],
    ['0.10000000000000000000001', '0.10000000000000000000001'],
  ])('spells %s exactly as %s', (text, decimal) => {
    expect(parseNumber(text).decimal).toBe(decimal);
  });

  test('reads back any number that JavaScript prints, in Persian digits too', () => {
    fc.assert(
      fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (value) => {
        expect(parseNumber(toPersianDigits(value.toExponential())).value).toBe(value + 0);
      }),
      seeded,
    );
  });

  test('reads back what formatNumber prints, in either numerals', () => {
    fc.assert(
      fc.property(fc.double({ min: -1e300, max: 1e300, noNaN: true }), fc.boolean(), (value, latin) => {
        const text = formatNumber(value);
        const read = parseNumber(latin ? withLatinNumerals(text) : text).value;
        expect(Math.abs(read - value)).toBeLessThanOrEqual(Math.abs(value) * 1e-11);
      }),
      seeded,
    );
  });

  test('never throws, and never gives NaN', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'019۵٤.,/٫٬ -+e') }), (text) => {
        const parsed = parseNumber(text);
        const readings = parsed.kind === 'number' ? [parsed] : (parsed.readings ?? []);
        for (const { value, decimal } of readings) expect(Number(decimal) === value).toBe(true);
      }),
      { ...seeded, numRuns: 3000 },
    );
  });
});

test('digits convert both ways, keeping a leading zero', () => {
  expect(toLatinDigits('۰۴۸٢١٣')).toBe('048213');
  expect(toPersianDigits('04٨')).toBe('۰۴۸');
  expect(withLatinNumerals('۱٬۲۳۴٫۵٪، سود')).toBe('1,234.5%، سود');
});
