import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { isValidJalaaliDate, jalaaliMonthLength, toGregorian, toJalaali } from 'jalaali-js';

// Days are counted in UTC, so that the zone of the phone or the server never matters.
dayjs.extend(utc);

/** A calendar day as the API and database spell it: Gregorian `YYYY-MM-DD`. */
export type IsoDay = string;
/** A Date, epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = Date | number | string;

export interface JalaliDate {
  year: number;
  /** 1 is Farvardin. */
  month: number;
  day: number;
}

export const JALALI_MONTHS = [
  'فروردین',
  'اردیبهشت',
  'خرداد',
  'تیر',
  'مرداد',
  'شهریور',
  'مهر',
  'آبان',
  'آذر',
  'دی',
  'بهمن',
  'اسفند',
] as const;
export const WEEKDAYS = ['شنبه', 'یکشنبه', 'دوشنبه', 'سه‌شنبه', 'چهارشنبه', 'پنجشنبه', 'جمعه'] as const;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const STANDARD_OFFSET_MS = 3.5 * HOUR_MS;
const SUMMER_TIME_ERA = { from: Date.UTC(2008, 0), to: Date.UTC(2023, 0) };

export const toMillis = (instant: Instant): number => new Date(instant).getTime();
const utcDay = (millis: number): IsoDay => new Date(millis).toISOString().slice(0, 10);

export function toJalali(day: IsoDay): JalaliDate {
  const date = new Date(day);
  const { jy, jm, jd } = toJalaali(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
  return { year: jy, month: jm, day: jd };
}

export function isValidJalali({ year, month, day }: JalaliDate): boolean {
  return [year, month, day].every(Number.isInteger) && isValidJalaaliDate(year, month, day);
}

/** Throws on a day that does not exist; `parseDate` is for typed text. */
export function fromJalali(date: JalaliDate): IsoDay {
  if (!isValidJalali(date)) throw new RangeError(`No such day: ${date.year}/${date.month}/${date.day}`);
  const { gy, gm, gd } = toGregorian(date.year, date.month, date.day);
  return utcDay(Date.UTC(gy, gm - 1, gd));
}

export function jalaliMonthLength(year: number, month: number): number {
  return jalaaliMonthLength(year, month);
}

/** 0 is Saturday, 6 is Friday. */
export function weekday(day: IsoDay): number {
  return (dayjs.utc(day).day() + 1) % 7;
}

export function addDays(day: IsoDay, days: number): IsoDay {
  return utcDay(dayjs.utc(day).add(days, 'day').valueOf());
}

/** A day that the new month lacks becomes its last. */
export function addJalaliMonths(day: IsoDay, months: number): IsoDay {
  const start = toJalali(day);
  const index = start.year * 12 + start.month - 1 + months;
  const [year, month] = [Math.floor(index / 12), (index % 12) + 1];
  return fromJalali({ year, month, day: Math.min(start.day, jalaliMonthLength(year, month)) });
}

/** Positive when `to` is later. */
export function daysBetween(from: IsoDay, to: IsoDay): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** Worked out here because many phones still hold zone data with the summer time that ended in 2022. */
function tehranOffset(millis: number): number {
  if (millis < SUMMER_TIME_ERA.from || millis >= SUMMER_TIME_ERA.to) return STANDARD_OFFSET_MS;
  const { year } = toJalali(utcDay(millis));
  const standard = millis + STANDARD_OFFSET_MS;
  const start = toMillis(fromJalali({ year, month: 1, day: 2 }));
  const end = toMillis(fromJalali({ year, month: 6, day: 31 })) - HOUR_MS;
  return STANDARD_OFFSET_MS + (standard >= start && standard < end ? HOUR_MS : 0);
}

/** What a clock in Tehran shows, as `YYYY-MM-DDTHH:mm`. */
export function tehranClock(instant: Instant): string {
  const millis = toMillis(instant);
  return new Date(millis + tehranOffset(millis)).toISOString().slice(0, 16);
}

/** The day in Tehran. A plain day comes back unchanged. */
export function tehranDay(instant: Instant): IsoDay {
  return tehranClock(instant).slice(0, 10);
}

export function startOfTehranDay(day: IsoDay): Date {
  const midnight = toMillis(day);
  return new Date(midnight - tehranOffset(midnight - STANDARD_OFFSET_MS - 1));
}

/** The first instant that is no longer this day: something lasts while `now < endOfTehranDay(day)`. */
export function endOfTehranDay(day: IsoDay): Date {
  return startOfTehranDay(addDays(day, 1));
}
