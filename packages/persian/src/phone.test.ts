import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, ltr, maskPhone, parsePhone } from './index';
import { PHONES } from './testing/phoneCases';

test.each(PHONES)('%j is %s', (text, phone) => {
  expect(parsePhone(text)).toBe(phone);
});

test('shows a number in groups that keep their order', () => {
  expect(formatPhone('+989120000001')).toBe(ltr('۰۹۱۲ ۰۰۰ ۰۰۰۱'));
  expect(maskPhone('+989120000001')).toBe(ltr('۰۹۱۲ ••• ۰۰۰۱'));
});

test('reads back what it shows', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+989\d{9}$/), (phone) => {
      expect(parsePhone(formatPhone(phone))).toBe(phone);
    }),
    { seed: 1405 },
  );
});
