import { formatNumber, MINUS, toPersianDigits } from '@pargar/persian';
import type Fraction from 'fraction.js';
import { abs, divideRounded, logRatio, numerator } from './exact';

export const ROOT_DIGITS = 8;
/** As many as a field takes, so that what was typed is shown whole. */
const WORKING_DIGITS = 40;
const LONGEST_FRACTION = 10n ** 24n;

export const SUBSCRIPTS = '₁₂₃';

const superscript = (whole: number): string =>
  String(whole).replace(/./g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)] ?? '⁻');

export interface Spelling {
  text: string;
  /** Nothing was rounded away. */
  exact: boolean;
}

/** n / d for d > 0, to any number of digits: close roots can differ beyond what a double holds. */
export function spell(n: bigint, d: bigint, digits = ROOT_DIGITS): Spelling {
  if (n === 0n) return { text: formatNumber(0), exact: true };
  const magnitude = Math.floor(logRatio(abs(n), d) / Math.LN10 + 1e-12);
  const plain = magnitude >= -6 && magnitude < Math.max(15, Math.min(digits, 21));
  const decimals = plain ? Math.max(0, digits - 1 - magnitude) : digits - 1 - magnitude;
  const top = abs(n) * 10n ** BigInt(Math.max(0, decimals));
  const bottom = d * 10n ** BigInt(Math.max(0, -decimals));
  const rounded = divideRounded(top, bottom);

  const kept = String(rounded).padStart(plain ? decimals + 1 : 1, '0');
  const point = plain ? kept.length - decimals : 1;
  const fraction = kept.slice(point).replace(/0+$/, '');
  const text = [
    n < 0n ? MINUS : '',
    formatNumber(BigInt(kept.slice(0, point))),
    fraction && `٫${toPersianDigits(fraction)}`,
    plain ? '' : `×۱۰${superscript(kept.length - 1 - decimals)}`,
  ].join('');
  return { text, exact: rounded * bottom === top };
}

/** «= ۰٫۵» or «≈ ۰٫۳۳». */
export const equated = ({ text, exact }: Spelling): string => `${exact ? '=' : '≈'} ${text}`;

export const decimalText = (value: Fraction): string => spell(numerator(value), value.d, WORKING_DIGITS).text;

export const bracketed = (text: string): string => (/[−×/]/.test(text) ? `(${text})` : text);

/** A decimal, safe to put beside an operator. */
export const operand = (value: Fraction): string => bracketed(decimalText(value));

/** The slash is spaced, since Persian readers take a bare one for a decimal mark. */
export function fractionText(value: Fraction): string {
  return formatNumber(numerator(value)) + (value.d === 1n ? '' : ` / ${formatNumber(value.d)}`);
}

/** A short decimal where that is exact, and the fraction otherwise. */
export function exactText(value: Fraction): string {
  const { text, exact } = spell(numerator(value), value.d, 20);
  return exact ? text : fractionText(value);
}

export const isReadableFraction = ({ n, d }: Fraction): boolean => d > 1n && n * d < LONGEST_FRACTION;

/** A sum such as «x² − ۳x + ۲», from coefficients and their symbols. A coefficient without one is the constant. */
export function sumText(
  coefficients: readonly Fraction[],
  symbols: readonly string[],
  write = decimalText,
): string {
  const text = coefficients.reduce((sum, value, index) => {
    if (value.n === 0n) return sum;
    const symbol = symbols[index];
    const size = write(value.abs());
    const term = !symbol ? size : value.n === value.d ? symbol : bracketed(size) + symbol;
    if (sum === '') return value.s < 0n ? MINUS + term : term;
    return `${sum} ${value.s < 0n ? MINUS : '+'} ${term}`;
  }, '');
  return text || formatNumber(0);
}

export const COEFFICIENT_LIMIT =
  'هر ضریب عددی حقیقی با حداکثر ۴۰ نویسه است: صفر، یا با اندازه‌ای از ۱×۱۰⁻³⁰ تا ۱×۱۰³⁰.';
