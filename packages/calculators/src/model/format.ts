import { formatNumber, ltr, MINUS, toLatinDigits, toPersianDigits } from '@pargar/persian';
import type { Precision, Value } from './blocks';
import { finite } from './errors';
import type { Currency } from './fields';

const CURRENCY_NAMES: Record<Currency, string> = { rial: 'ریال', toman: 'تومان' };

const DEFAULT_DIGITS = 5;

/** A number for a result's text. It throws on NaN and Infinity, so that neither can reach the screen. */
export function num(value: number | bigint, { decimals, digits }: Precision = {}): string {
  return formatNumber(typeof value === 'number' ? finite(value) : value, {
    maxDecimals: decimals,
    significant: digits ?? (decimals === undefined ? DEFAULT_DIGITS : undefined),
  });
}

const persianNumeral = (latin: string): string => toPersianDigits(latin).replace('.', '٫');

/**
 * Writes working: f`S = 1.73 × ${volts} × ${amps}`. Numbers go through `num`, and a negative one is bracketed
 * beside an operator. Literal numbers turn Persian, but not those of a name (R20); strings stay as they are.
 */
export function f(parts: TemplateStringsArray, ...values: Value[]): string {
  return parts
    .map((part, index) => {
      const literal = part.replace(/[A-Za-zα-ω_]\w*|\d+(\.\d+)?/g, (run) =>
        /^\d/.test(run) ? persianNumeral(run) : run,
      );
      const value = values[index];
      if (value === undefined || typeof value === 'string') return literal + (value ?? '');
      const text = num(value);
      const operand = /[-−+×·/÷±^√]\s*$/.test(part) || /^[²³⁴^]/.test(parts[index + 1] ?? '');
      return literal + (operand && text.startsWith(MINUS) ? `(${text})` : text);
    })
    .join('');
}

/** A number as a user would type it, without float noise. Four digits stay ungrouped, as a year must. */
export function typedText(value: number): string {
  const clean = Number(finite(value).toPrecision(15));
  const size = Math.abs(clean);
  return size !== 0 && (size < 1e-6 || size >= 1e15)
    ? persianNumeral(clean.toExponential())
    : formatNumber(clean, { significant: 15, grouping: size >= 10_000 });
}

/** Exact in either currency, so that a column adds up to its total. */
export function formatAmount(rials: bigint, currency: Currency): string {
  if (currency === 'rial') return formatNumber(rials);
  const size = rials < 0n ? -rials : rials;
  const odd = size % 10n;
  return (rials < 0n ? MINUS : '') + formatNumber(size / 10n) + (odd === 0n ? '' : `٫${formatNumber(odd)}`);
}

type Measured = Precision & { value: Value; unit?: string };

/** The value alone. */
export function valueText(measured: Measured, currency: Currency): string {
  const { value } = measured;
  if (typeof value === 'string') return value;
  return typeof value === 'bigint' ? formatAmount(value, currency) : num(value, measured);
}

export const unitText = ({ value, unit }: Measured, currency: Currency): string | undefined =>
  typeof value === 'bigint' ? CURRENCY_NAMES[currency] : unit === '%' ? '٪' : unit;

export const hasPersianLetters = (text: string): boolean => /[آ-يپچژکگی]/.test(text);

/** The value and its unit, safe to put in a Persian sentence. */
export function formatValue(measured: Measured, currency: Currency = 'rial'): string {
  const unit = unitText(measured, currency);
  const text = valueText(measured, currency) + (unit === '٪' ? unit : unit ? ` ${unit}` : '');
  return /[A-Za-zΩ]/.test(text) && !hasPersianLetters(text)
    ? ltr(text.replace(` ${unit}`, `\u00a0${unit}`))
    : text;
}

const WHOLE_PART = /^([-−]?)([\d۰-۹٬,]{1,40})([./٫][\d۰-۹]*)?$/;
/** Our own marks, or several commas. A lone comma may be a keypad's decimal mark, as in 3,14159. */
const SURELY_GROUPED = /^[-−]?[\d۰-۹]{1,3}(٬[\d۰-۹]{3}|([٬,][\d۰-۹]{3}){2,})([./٫]|$)/;
const markCount = (text: string): number => text.split(/[٬,]/).length - 1;
const digitsOf = (text: string): string => toLatinDigits(text).replace(/\D/g, '');

/** A deleted mark would come straight back and trap the caret, so the digit before it goes too. */
function pastDeletedMark(before: string, after: string): string {
  const at = [...before].findIndex((letter, index) => markCount(letter) > markCount(after.charAt(index)));
  return after.slice(0, at - 1) + after.slice(at);
}

/** Keeps thousands marks in place as a number is edited. A mark that the user typed is left for the reader. */
export function regroup(before: string, after: string): string {
  const oneEdit = Math.abs(after.length - before.length) === 1 && markCount(after) <= markCount(before);
  const ours = oneEdit && SURELY_GROUPED.test(before);
  const markDeleted = ours && markCount(after) < markCount(before) && digitsOf(after) === digitsOf(before);
  // With its only mark gone, the text may as well have been pasted over itself, so it keeps every digit.
  if (markCount(after) > 0 ? !ours : markDeleted) return after;
  const parts = WHOLE_PART.exec(markDeleted ? pastDeletedMark(before, after) : after);
  if (!parts) return after;
  const [, sign = '', whole = '', decimals = ''] = parts;
  const digits = whole.replace(/[٬,]/g, '');
  return sign + (digits.length > 4 ? digits.replace(/(?!^)(?=(.{3})+$)/g, '٬') : digits) + decimals;
}
