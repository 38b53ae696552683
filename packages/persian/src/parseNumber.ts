import { toLatinDigits } from './digits';
import { stripInvisible } from './fold';

export interface NumberReading {
  value: number;
  /** The exact value in Latin digits, with no exponent, grouping or needless zeros. */
  decimal: string;
}

export type ParsedNumber =
  | ({ kind: 'number' } & NumberReading)
  | { kind: 'ambiguous'; readings: NumberReading[] }
  | { kind: 'invalid' };

type Digits = [whole: string, fraction: string];

const MAX_LENGTH = 400;
const COMMON_DENOMINATORS = ['2', '3', '4', '5', '6', '7', '8', '9', '16', '32', '64'];

function ungroup(text: string): string | null {
  if (/^\d*$/.test(text)) return text;
  return /^[1-9]\d{0,2}([, ./٫])\d{3}(\1\d{3})*$/.test(text) ? text.replace(/\D/g, '') : null;
}

function slashReadings(whole: string, fraction: string): Digits[] {
  if (whole === '' || fraction === '') return [];
  const readings: Digits[] = [[whole, fraction]];
  if (/^[1-9]\d{0,2}$/.test(whole)) {
    if (fraction.length === 3) readings.push([whole + fraction, '']);
    else if (COMMON_DENOMINATORS.includes(fraction) && Number(whole) < Number(fraction)) {
      readings.push(['0', String(Number(whole) / Number(fraction)).slice(2)]);
    }
  }
  return readings;
}

function digitReadings(text: string): Digits[] {
  const [, before = '', mark = '', fraction = ''] = /^(.*)(\D)(\d*)$/.exec(text) ?? [];
  const whole = mark === '' || before.includes(mark) ? null : ungroup(before);
  if (whole !== null && (mark === '.' || mark === '٫')) return [[whole, fraction]];
  if (whole !== null && mark === '/') return slashReadings(whole, fraction);

  const grouped = ungroup(text);
  if (grouped !== null) return [[grouped, '']];
  if (!/^\d+,\d+$/.test(text)) return [];
  return before === '0'
    ? [[before, fraction]]
    : [
        [before, fraction],
        [before + fraction, ''],
      ];
}

function toReading([whole, fraction]: Digits, exponent: number, negative: boolean): NumberReading | null {
  const digits = whole + fraction;
  if (!/[1-9]/.test(digits)) return { value: 0, decimal: '0' };
  const size = Number(`${digits}e${exponent - fraction.length}`);
  if (size === 0 || !Number.isFinite(size)) return null;
  if (exponent === 0 && fraction === '' && BigInt(size) !== BigInt(whole)) return null;

  const point = whole.length + exponent;
  const padded = point > 0 ? digits.padEnd(point, '0') : '0'.repeat(1 - point) + digits;
  const at = Math.max(point, 1);
  const decimal = `${padded.slice(0, at)}.${padded.slice(at)}`.replace(/^0+(?=\d)/, '').replace(/\.?0*$/, '');
  return negative ? { value: -size, decimal: `-${decimal}` } : { value: size, decimal };
}

/** Reads a number as Iranians type it. Where two readings are likely it gives both, likeliest first. */
export function parseNumber(text: string): ParsedNumber {
  if (text.length > MAX_LENGTH) return { kind: 'invalid' };
  const clean = toLatinDigits(stripInvisible(text))
    .replace(/\s*×\s*10([⁻⁰¹²³⁴-⁹]+)/, (_, power: string) => `e${power.normalize('NFKC')}`)
    .replace(/[−\u2010-\u2014]/g, '-')
    .replace(/[٬،'’]/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/ ?[×x*] ?10 ?\^ ?/i, 'e')
    .replace(/ ?\/ ?/g, '/')
    .trim();
  const [, leading, body = '', exponent = '0', trailing] =
    /^(?:([+-]) ?)?([\d.٫](?:[\d.٫,/ ]*[\d.٫])?)(?:e([+-]?\d+))?(?: ?([+-]))?$/i.exec(clean) ?? [];
  if (!/\d/.test(body) || (leading && trailing)) return { kind: 'invalid' };

  const negative = (leading ?? trailing) === '-';
  const readings = digitReadings(body).flatMap(
    (digits) => toReading(digits, Number(exponent), negative) ?? [],
  );
  const [first] = readings;
  if (!first) return { kind: 'invalid' };
  return readings.length === 1 ? { kind: 'number', ...first } : { kind: 'ambiguous', readings };
}
