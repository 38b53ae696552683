import { JALALI_MONTHS, fromJalali, isValidJalali, type IsoDay } from './calendar';
import { foldText } from './fold';
import { numberForms } from './numberWords';

type DateProblem = 'unreadable' | 'no_year' | 'no_such_year' | 'no_such_month' | 'no_such_day';
export type ParsedDate =
  | { kind: 'date'; day: IsoDay }
  | { kind: 'ambiguous'; readings: IsoDay[]; message: string }
  | { kind: 'invalid'; reason: DateProblem; message: string };

type Parts = [year: string, month: string, day: string];

const MAX_LENGTH = 80;
const ERA = /(هجری |ه[. ]*)?(شمسی|خورشیدی|ش)\.?$/;
const DAY_IN_WORDS = new RegExp(`[ا-ی ]+?(?=امرداد|${foldText(JALALI_MONTHS.join('|'))})`);
const AMBIGUOUS = 'این تاریخ دو جور خوانده می‌شود. سال را اول و چهاررقمی بنویسید، مثل ۱۴۰۵/۱۰/۱۸.';
const MESSAGES: Record<DateProblem, string> = {
  unreadable: 'تاریخ را مثل ۱۴۰۵/۱۰/۱۸ یا ۱۸ دی ۱۴۰۵ بنویسید.',
  no_year: 'سال را هم بنویسید.',
  no_such_year: 'سال درست نیست. آن را چهاررقمی بنویسید، مثل ۱۴۰۵.',
  no_such_month: 'ماه باید از ۱ تا ۱۲ باشد.',
  no_such_day: 'این ماه چنین روزی ندارد. روز را دوباره بنویسید.',
};

const invalid = (reason: DateProblem): ParsedDate => ({ kind: 'invalid', reason, message: MESSAGES[reason] });
const isGregorian = (year: number): boolean => year >= 1900 && year < 2200;
const monthNumber = (word: string): number =>
  JALALI_MONTHS.findIndex((name) => foldText(name) === word.replace(/^امرداد$/, 'مرداد')) + 1;

function read([yearText, monthText, dayText]: Parts): ParsedDate {
  const [month, day] = [Number(monthText), Number(dayText)];
  let year = Number(yearText);
  if (yearText.length === 2) year += year < 50 ? 1400 : 1300;
  if (!isGregorian(year) && (year < 1200 || year >= 1600)) return invalid('no_such_year');
  if (month < 1 || month > 12) return invalid('no_such_month');
  if (isGregorian(year)) {
    const date = new Date(Date.UTC(year, month - 1, day));
    return date.getUTCDate() === day
      ? { kind: 'date', day: date.toISOString().slice(0, 10) }
      : invalid('no_such_day');
  }
  const date = { year, month, day };
  return isValidJalali(date) ? { kind: 'date', day: fromJalali(date) } : invalid('no_such_day');
}

function orders([first, middle, last]: Parts): Parts[] {
  const month = String(monthNumber(middle) || middle);
  if (first.length > 2) return [[first, month, last]];
  // Americans put the month first, so a Gregorian year at the end leaves the order open.
  if (isGregorian(Number(last)))
    return [
      [last, month, first],
      [last, first, month],
    ];
  if (last.length > 2 || month !== middle) return [[last, month, first]];
  return [
    [first, month, last],
    [last, month, first],
  ];
}

/** Reads a typed Solar Hijri date in either order. A numeric date with a year from 1900 on is Gregorian. */
export function parseDate(text: string): ParsedDate {
  if (text.length > MAX_LENGTH) return invalid('unreadable');
  const words =
    foldText(text)
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1/$2/$3')
      .replace(/(یک|دو|سه|چهار|پنج)? ?شنبه|جمعه|ماه|سال|(?<=\d) ?ا?م(?![ا-ی])/g, ' ')
      .replace(ERA, '')
      .replace('اردی بهشت', 'اردیبهشت')
      .replace(DAY_IN_WORDS, (day) => numberForms(day.replace(/ /g, ''))[0] ?? day)
      .match(/\d+|[a-z\u0621-\u064aپچژکگی]+/g) ?? [];
  const shape = words.map((word) => (/\d/.test(word) ? 'n' : monthNumber(word) ? 'm' : '?')).join('');
  if (/^n[nm]$/.test(shape) && !words.some((word) => /\d{3}/.test(word))) return invalid('no_year');
  if (!/^(nnn|nmn|mnn)$/.test(shape)) return invalid('unreadable');
  if (shape !== 'nnn' && words.some((word) => isGregorian(Number(word)))) return invalid('no_such_year');

  const [a = '', b = '', c = ''] = words;
  const results = orders(shape === 'mnn' ? [b, a, c] : [a, b, c]).map(read);
  const readings = [...new Set(results.flatMap((result) => (result.kind === 'date' ? result.day : [])))];
  if (readings.length > 1) return { kind: 'ambiguous', readings, message: AMBIGUOUS };
  return results.find(({ kind }) => kind === 'date') ?? results[0] ?? invalid('unreadable');
}
