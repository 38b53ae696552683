import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  addJalaliMonths,
  daysBetween,
  endOfTehranDay,
  formatDate,
  formatRelative,
  formatTime,
  fromJalali,
  parseDate,
  tehranDay,
  toJalali,
  weekday,
} from './index';

const seeded = { seed: 1405, numRuns: 500 };
const jalali = (year, month, day) => fromJalali({ year, month, day });
const anyDay = fc.integer({ min: 0, max: 15_000 }).map((days) => addDays('2009-01-01', days));

describe('the calendar', () => {
  test('puts the leap day in 1403', () => {
    expect(toJalali('2025-03-20')).toEqual({ year: 1403, month: 12, day: 30 });
    expect(() => jalali(1404, 12, 30)).toThrow(RangeError);
    expect(jalali(1404, 7, 1)).toBe('2025-09-23');
    expect(toJalali('2028-01-01')).toEqual({ year: 1406, month: 10, day: 11 });
  });

  test('adds Solar Hijri months, ending a shorter month on its last day', () => {
    expect(addJalaliMonths(jalali(1405, 6, 31), 1)).toBe(jalali(1405, 7, 30));
    expect(addJalaliMonths(jalali(1405, 11, 30), 1)).toBe(jalali(1405, 12, 29));
    expect(addJalaliMonths(jalali(1405, 1, 31), -13)).toBe(jalali(1403, 12, 30));
  });

  test('starts the week on Saturday and counts days', () => {
    expect(weekday('2027-01-09')).toBe(0);
    expect(daysBetween('2027-01-08', '2027-03-21')).toBe(72);
  });

  test('ends a day at midnight in Tehran', () => {
    expect(endOfTehranDay(jalali(1405, 10, 18)).toISOString()).toBe('2027-01-08T20:30:00.000Z');
    for (let day = '2021-01-01'; day < '2024'; day = addDays(day, 1)) {
      const end = endOfTehranDay(day).getTime();
      expect([tehranDay(end - 1), tehranDay(end)]).toEqual([day, addDays(day, 1)]);
    }
  });

  test('applies summer time only until 2022', () => {
    expect(formatTime('2027-06-01T08:00Z')).toBe('۱۱:۳۰');
    expect(formatTime('2022-06-01T08:00Z')).toBe('۱۲:۳۰');
  });

  test('agrees with Intl', () => {
    const zone = { timeZone: 'Asia/Tehran' };
    const date = new Intl.DateTimeFormat('fa-IR', { ...zone, dateStyle: 'long' });
    const time = new Intl.DateTimeFormat('fa-IR', {
      ...zone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2008, 0), max: Date.UTC(2042, 0) }), (instant) => {
        expect([formatDate(instant), formatTime(instant)]).toEqual([
          date.format(instant),
          time.format(instant),
        ]);
      }),
      seeded,
    );
  });
});

test.each([
  ['2027-01-08T10:00:20Z', 'همین حالا'],
  ['2027-01-08T09:55Z', '۵ دقیقه پیش'],
  ['2027-01-08T07:00Z', '۳ ساعت پیش'],
  ['2027-01-07T01:00Z', 'دیروز'],
  ['2027-01-06T20:00Z', '۲ روز پیش'],
  ['2026-12-20T10:00Z', '۲ هفته پیش'],
  ['2026-11-01T10:00Z', '۱۰ آبان ۱۴۰۵'],
  ['2027-01-11T10:00Z', '۳ روز دیگر'],
])('%s reads %s', (instant, text) => {
  expect(formatRelative(instant, '2027-01-08T10:00Z')).toBe(text);
});

describe('parseDate', () => {
  test.each([
    '۱۴۰۵/۱۰/۱۸',
    '1405-10-18',
    '١٤٠٥.١٠.١٨',
    '۱۴۰۵٫۱۰٫۱۸',
    ' 1405 / 10 / 18 ',
    '14051018',
    '۱۸/۱۰/۱۴۰۵',
    '\u200f۱۸ دي ۱۴۰۵',
    '۱۸دی۱۴۰۵',
    '۱۸ دی‌ماه ۱۴۰۵',
    'جمعه، ۱۸ام دیماه سال ۱۴۰۵',
    '۱۴۰۵ دی ۱۸',
    'دی ۱۸، ۱۴۰۵',
    '۱۸ دی ۰۵',
    'جمعه هجدهم دی‌ماه ۱۴۰۵',
    '۱۴۰۵/۱۰/۱۸ ه.ش',
    '2027-01-08',
  ])('reads %j', (text) => {
    expect(parseDate(text)).toEqual({ kind: 'date', day: '2027-01-08' });
  });

  test('reads a two-digit year when only one order can be meant', () => {
    expect(parseDate('99/2/5').day).toBe(jalali(1399, 2, 5));
    expect(parseDate('اول آبان ۹۸').day).toBe(jalali(1398, 8, 1));
    expect(parseDate('سی و یکم اردی‌بهشت ۰۵').day).toBe(jalali(1405, 2, 31));
    expect(parseDate('05/10/18')).toMatchObject({
      kind: 'ambiguous',
      readings: [jalali(1405, 10, 18), jalali(1418, 10, 5)],
    });
    expect(parseDate('1/8/2027').kind).toBe('ambiguous');
  });

  test.each([
    ['1404/12/30', 'no_such_day'],
    ['۳۱ مهر ۱۴۰۵', 'no_such_day'],
    ['2027-02-29', 'no_such_day'],
    ['1405/13/01', 'no_such_month'],
    ['405/10/18', 'no_such_year'],
    ['18 دی 2027', 'no_such_year'],
    ['۱۸ دی', 'no_year'],
    ['', 'unreadable'],
    ['هفتهٔ بعد', 'unreadable'],
  ])('refuses %j: %s', (text, reason) => {
    expect(parseDate(text)).toEqual({ kind: 'invalid', reason, message: expect.any(String) });
  });

  test('reads back every style that names a whole day', () => {
    fc.assert(
      fc.property(anyDay, fc.constantFrom('long', 'full', 'numeric'), (day, style) => {
        expect(parseDate(formatDate(day, style))).toEqual({ kind: 'date', day });
      }),
      seeded,
    );
  });
});
