import {
  HOUR_MS,
  JALALI_MONTHS,
  MINUTE_MS,
  WEEKDAYS,
  daysBetween,
  tehranClock,
  tehranDay,
  toJalali,
  toMillis,
  weekday,
  type Instant,
} from './calendar';
import { toPersianDigits } from './digits';

/** «۱۸ دی ۱۴۰۵», «جمعه ۱۸ دی ۱۴۰۵», «۱۴۰۵/۱۰/۱۸», «۱۸ دی» and «دی ۱۴۰۵». */
export type DateStyle = 'long' | 'full' | 'numeric' | 'dayMonth' | 'monthYear';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Takes a day or an instant. */
export function formatDate(when: Instant, style: DateStyle = 'long'): string {
  const isoDay = tehranDay(when);
  const { year, month, day } = toJalali(isoDay);
  const name = JALALI_MONTHS[month - 1];
  const spellings: Record<DateStyle, string> = {
    long: `${day} ${name} ${year}`,
    full: `${WEEKDAYS[weekday(isoDay)]} ${day} ${name} ${year}`,
    numeric: `${year}/${twoDigits(month)}/${twoDigits(day)}`,
    dayMonth: `${day} ${name}`,
    monthYear: `${name} ${year}`,
  };
  return toPersianDigits(spellings[style]);
}

/** «۰۹:۳۰», in Tehran. */
export function formatTime(instant: Instant): string {
  return toPersianDigits(tehranClock(instant).slice(11));
}

export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}، ساعت ${formatTime(instant)}`;
}

/** «۵ دقیقه پیش», «دیروز» or «۳ روز دیگر»; beyond a month, the date. */
export function formatRelative(instant: Instant, now: Instant): string {
  const elapsed = toMillis(now) - toMillis(instant);
  const gap = Math.abs(elapsed);
  const phrase = (count: number, unit: string): string =>
    `${toPersianDigits(Math.floor(count))} ${unit} ${elapsed > 0 ? 'پیش' : 'دیگر'}`;

  if (gap < MINUTE_MS) return 'همین حالا';
  if (gap < HOUR_MS) return phrase(gap / MINUTE_MS, 'دقیقه');
  if (gap < 24 * HOUR_MS) return phrase(gap / HOUR_MS, 'ساعت');
  const days = Math.abs(daysBetween(tehranDay(instant), tehranDay(now)));
  if (days <= 1) return elapsed > 0 ? 'دیروز' : 'فردا';
  if (days < 7) return phrase(days, 'روز');
  return days <= 30 ? phrase(days / 7, 'هفته') : formatDate(instant);
}
