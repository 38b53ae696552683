import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  decimalToRials,
  formatNumber,
  formatRial,
  formatToman,
  formatTomanRange,
  formatTomanShort,
  parseMoney,
  tomanInWords,
} from './index';

test('a rial figure is never labelled toman, and only its display is rounded', () => {
  expect(formatTomanShort(420_000_000)).toBe('۴۲ میلیون تومان');
  expect(formatTomanShort(9_999_990)).toBe('۱ میلیون تومان');
  expect(formatTomanShort(8500n)).toBe('۸۵۰ تومان');
  expect(formatRial(9_167_999)).toBe('۹٬۱۶۷٬۹۹۹ ریال');
  expect(formatToman(9_167_999)).toBe('۹۱۶٬۸۰۰ تومان');
  expect(formatToman(-9_167_995n)).toBe('−۹۱۶٬۸۰۰ تومان');
});

test.each([
  [3e8, 4e8, '۳۰ تا ۴۰ میلیون تومان'],
  [8e6, 12e6, '۸۰۰ هزار تومان تا ۱٫۲ میلیون تومان'],
  [3e8, 3e8, '۳۰ میلیون تومان'],
  [3e8, null, 'از ۳۰ میلیون تومان'],
  [undefined, 475e6, 'تا ۴۷٫۵ میلیون تومان'],
])('the range %s to %s reads %s', (min, max, text) => {
  expect(formatTomanRange(min, max)).toBe(text);
});

test.each([
  [0, 'صفر تومان'],
  [7, 'هفت ریال'],
  [850_000, 'هشتاد و پنج هزار تومان'],
  [9_167_999, 'نهصد و شانزده هزار و هفتصد و نود و نه تومان و نه ریال'],
  [10_000_000_110, 'یک میلیارد و یازده تومان'],
  [25_000_000_000_000n, 'دو هزار و پانصد میلیارد تومان'],
  [-1200, 'منفی صد و بیست تومان'],
])('%s rials in words', (rials, words) => {
  expect(tomanInWords(rials)).toBe(words);
});

test.each([
  ['۸۵,۰۰۰', { rials: 850_000 }],
  ['۲۵۰/۰۰۰', { rials: 2_500_000 }],
  ['250.000', { rials: 2_500_000 }],
  ['۱.۵۰۰.۰۰۰', { rials: 15_000_000 }],
  ['1.500', { reason: 'fraction' }],
  ['۱/۵۰۰', { reason: 'fraction' }],
  ['-5', { reason: 'negative' }],
  ['1.000.500', { rials: 10_005_000 }],
  ['1500.000', { reason: 'fraction' }],
  ['1e20', { reason: 'too_large' }],
  ['زیاد', { reason: 'not_a_number' }],
])('the typed price %s', (text, expected) => {
  expect(parseMoney(text)).toMatchObject(expected);
});

test('typed amounts become rials exactly', () => {
  expect(decimalToRials('916799.9', 'toman')).toBe(9_167_999n);
  expect(decimalToRials('-0.5', 'toman')).toBe(-5n);
  expect(decimalToRials('1.5', 'rial')).toBeNull();
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9e14 }), (tomans) => {
      expect(parseMoney(formatNumber(tomans))).toEqual({ kind: 'money', rials: tomans * 10 });
    }),
    { seed: 1405 },
  );
});
