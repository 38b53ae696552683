import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatBytes, formatDuration, formatNumber, formatPercent } from './index';

test.each([
  [0.1 + 0.2, {}, '۰٫۳'],
  [100.1 - 100, {}, '۰٫۱'],
  [-0, {}, '۰'],
  [-0.001, { maxDecimals: 2 }, '۰'],
  [1e-20, { maxDecimals: 2 }, '۰'],
  [0.005, { maxDecimals: 2 }, '۰٫۰۱'],
  [1.005, { maxDecimals: 2 }, '۱٫۰۱'],
  [999.996, { maxDecimals: 2 }, '۱٬۰۰۰'],
  [-1234.5, {}, '−۱٬۲۳۴٫۵'],
  [2, { minDecimals: 2 }, '۲٫۰۰'],
  [1405, { grouping: false }, '۱۴۰۵'],
  [0.00123456, { significant: 3 }, '۰٫۰۰۱۲۳'],
  [9167999.29, { significant: 4 }, '۹٬۱۶۷٬۹۹۹'],
  [1.602176634e-19, { significant: 4 }, '۱٫۶۰۲×۱۰⁻¹⁹'],
  [9.99999e20, { significant: 3 }, '۱×۱۰²¹'],
  [-12345678901234567890n, {}, '−۱۲٬۳۴۵٬۶۷۸٬۹۰۱٬۲۳۴٬۵۶۷٬۸۹۰'],
  [NaN, {}, '—'],
  [-Infinity, {}, '—'],
])('formats %s with %j as %s', (value, format, text) => {
  expect(formatNumber(value, format)).toBe(text);
});

test('agrees with Intl on ordinary values', () => {
  const intl = new Intl.NumberFormat('fa-IR', { maximumFractionDigits: 2 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), (units) => {
      expect(formatNumber(units / 1e4, { maxDecimals: 2 })).toBe(intl.format(units / 1e4));
    }),
    { seed: 1405, numRuns: 1000 },
  );
});

test('percentages, sizes and durations', () => {
  expect(formatPercent(18.456)).toBe('۱۸٫۴۶٪');
  expect([0, 1536, 1048575, 104857600].map(formatBytes)).toEqual([
    '۰ بایت',
    '۱٫۵ کیلوبایت',
    '۱ مگابایت',
    '۱۰۰ مگابایت',
  ]);
  expect([5, 59.6, 3725].map(formatDuration)).toEqual(['۰:۰۵', '۱:۰۰', '۱:۰۲:۰۵']);
});
