import * as persian from '../index';
import { AMBIGUOUS_NUMBERS, NOT_NUMBERS, NUMBERS } from './numberCases';
import { PHONES } from './phoneCases';
import { DIFFERENT_PAIRS, MATCHING_PAIRS } from './searchPairs';

const gives = (name: string, compute: () => unknown, expected: unknown) => ({
  name,
  run() {
    const actual = compute();
    if (actual !== expected) throw new Error(`expected ${expected}, got ${actual}`);
  },
});
const finds = (query: string, text: string) => persian.textMatcher(text)(persian.parseQuery(query));

/** For the Hermes VM, which has no Intl and a regular expression engine of its own. */
export const cases = [
  ...NUMBERS.map(([text, value]) => gives(text, () => persian.parseNumber(text).value, value)),
  ...AMBIGUOUS_NUMBERS.map(([text]) => gives(text, () => persian.parseNumber(text).kind, 'ambiguous')),
  ...NOT_NUMBERS.map((text) => gives(text, () => persian.parseNumber(text).kind, 'invalid')),
  ...PHONES.map(([text, phone]) => gives(text, () => persian.parsePhone(text), phone)),
  ...MATCHING_PAIRS.map(([, query, text]) => gives(query, () => finds(query, text), true)),
  ...DIFFERENT_PAIRS.map(([, query, text]) => gives(query, () => finds(query, text), false)),
  gives('a number', () => persian.formatNumber(-1234.565, { maxDecimals: 2 }), '−۱٬۲۳۴٫۵۷'),
  gives('a power of ten', () => persian.formatNumber(1.6e-19), '۱٫۶×۱۰⁻¹⁹'),
  gives('money in words', () => persian.tomanInWords(420_000_000_003), 'چهل و دو میلیارد تومان و سه ریال'),
  gives('typed money', () => persian.parseMoney('۲۵/۰۰۰/۰۰۰/۰۰۰').rials, 250_000_000_000),
  gives('a date', () => persian.formatDate('2027-01-08'), '۱۸ دی ۱۴۰۵'),
  gives('a time', () => persian.formatTime('2027-06-01T08:00:00Z'), '۱۱:۳۰'),
  gives(
    'a later day',
    () => persian.formatDate(persian.addDays('2027-01-08', 72), 'full'),
    'یکشنبه ۱ فروردین ۱۴۰۶',
  ),
  gives('days between', () => persian.daysBetween('2027-03-21', '2027-01-08'), -72),
  gives('a typed date', () => persian.parseDate('۱۸ام دی‌ماه ۱۴۰۵').day, '2027-01-08'),
  gives('a place', () => persian.resolvePlace('كرج')?.provinceId, 'alborz'),
  gives('sorting', () => ['کرج', 'پاوه', 'تبریز'].sort(persian.comparePersian).join(), 'پاوه,تبریز,کرج'),
  gives('direction', () => persian.isolateRuns('با .NET'), `با ${persian.ltr('.NET')}`),
];
