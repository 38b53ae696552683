import { formatNumber } from './formatNumber';
import { numberInWords } from './numberWords';
import { parseNumber } from './parseNumber';

/** Money is always held in whole rials. */
export type Rials = number | bigint;
export type MoneyUnit = 'rial' | 'toman';
export type ParsedMoney =
  | { kind: 'money'; rials: number }
  | { kind: 'invalid'; reason: 'not_a_number' | 'negative' | 'fraction' | 'too_large' };

export const RIALS_PER_TOMAN = 10;
const TEN = BigInt(RIALS_PER_TOMAN);
const SCALES = [
  { size: 1e12, name: 'هزار میلیارد تومان' },
  { size: 1e9, name: 'میلیارد تومان' },
  { size: 1e6, name: 'میلیون تومان' },
  { size: 1e3, name: 'هزار تومان' },
];

export function formatRial(rials: Rials): string {
  return `${formatNumber(rials, { maxDecimals: 0 })} ریال`;
}

/** Rounded to the nearest toman, for display only. */
export function formatToman(rials: Rials): string {
  const tomans =
    typeof rials === 'number' ? rials / RIALS_PER_TOMAN : (rials + BigInt(rials < 0 ? -5 : 5)) / TEN;
  return `${formatNumber(tomans, { maxDecimals: 0 })} تومان`;
}

function shorten(rials: Rials): [figure: string, unit: string] {
  const tomans = Number(String(rials)) / RIALS_PER_TOMAN;
  // 999,999 rounds to a thousand thousands, which is a million.
  const scale = SCALES.find(({ size }) => Math.abs(tomans) >= size * 0.999995);
  return scale
    ? [formatNumber(tomans / scale.size, { maxDecimals: 2 }), scale.name]
    : [formatNumber(tomans, { maxDecimals: 0 }), 'تومان'];
}

/** «۴۲ میلیون تومان», to two decimals. */
export function formatTomanShort(rials: Rials): string {
  return shorten(rials).join(' ');
}

/** «۳۰ تا ۴۰ میلیون تومان». With one end missing it reads «از …» or «تا …». */
export function formatTomanRange(min: Rials | null | undefined, max: Rials | null | undefined): string {
  const [from, to] = [min, max].map((end) => (end === null || end === undefined ? null : shorten(end)));
  if (!to) return from ? `از ${from.join(' ')}` : '';
  if (!from) return `تا ${to.join(' ')}`;
  if (from[1] !== to[1]) return `${from.join(' ')} تا ${to.join(' ')}`;
  return from[0] === to[0] ? to.join(' ') : `${from[0]} تا ${to.join(' ')}`;
}

const toWhole = (rials: Rials): bigint => (typeof rials === 'number' ? BigInt(Math.round(rials)) : rials);

/** The exact amount, odd rials included: «هشتاد و پنج هزار تومان و سه ریال». */
export function tomanInWords(rials: Rials): string {
  const whole = toWhole(rials);
  const odd = Math.abs(Number(whole % TEN));
  const tomans = `${numberInWords(whole / TEN)} تومان`;
  if (odd === 0) return tomans;
  return whole > -TEN && whole < TEN ? rialInWords(whole) : `${tomans} و ${rialInWords(odd)}`;
}

function rialInWords(rials: Rials): string {
  return `${numberInWords(toWhole(rials))} ریال`;
}

/** An exact decimal from `parseNumber` as rials, or null when it holds a fraction of a rial. */
export function decimalToRials(decimal: string, unit: MoneyUnit): bigint | null {
  const [whole = '', fraction = ''] = decimal.split('.');
  const places = unit === 'toman' ? 1 : 0;
  return fraction.length > places ? null : BigInt(whole + fraction.padEnd(places, '0'));
}

/**
 * Reads a typed price. Fractions are refused, since «۱.۵۰۰» far more likely means 1,500 than one and a half.
 * Three zeros after a dot or slash can only be a group: «۲۵۰/۰۰۰» is 250,000.
 */
export function parseMoney(text: string, unit: MoneyUnit = 'toman'): ParsedMoney {
  const parsed = parseNumber(/[./٫][0۰٠]{3}/.test(text) ? text.replace(/[./٫]/g, ',') : text);
  if (parsed.kind === 'invalid') return { kind: 'invalid', reason: 'not_a_number' };
  if (parsed.kind === 'ambiguous' || parsed.decimal.includes('.'))
    return { kind: 'invalid', reason: 'fraction' };
  if (parsed.value < 0) return { kind: 'invalid', reason: 'negative' };
  const rials = Number(decimalToRials(parsed.decimal, unit));
  return Number.isSafeInteger(rials) ? { kind: 'money', rials } : { kind: 'invalid', reason: 'too_large' };
}
