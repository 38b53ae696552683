import { toPersianDigits } from './digits';

export interface NumberFormat {
  maxDecimals?: number;
  minDecimals?: number;
  /** Significant digits, 12 unless `maxDecimals` is given. Whole digits are never rounded away. */
  significant?: number;
  /** Thousands marks, on by default. */
  grouping?: boolean;
}

export const MINUS = '−';
const NO_VALUE = '—';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const DEFAULT_DIGITS = 12;
const TRUSTED_DIGITS = 15;
const SMALLEST_PLAIN_EXPONENT = -6;

function join(whole: string, fraction: string, { minDecimals = 0, grouping = true }: NumberFormat): string {
  const decimals = fraction.replace(/0+$/, '').padEnd(minDecimals, '0');
  const grouped = grouping ? whole.replace(/\B(?=(\d{3})+$)/g, '٬') : whole;
  return toPersianDigits(decimals ? `${grouped}٫${decimals}` : grouped);
}

/** Rounds half up on the decimal digits, so that 1.005 gives 1.01 as it does on paper. */
function keepDigits(digits: string, count: number): string {
  if (count < 0) return '0';
  if (count >= digits.length) return digits.padEnd(count, '0');
  return String(Number(digits.slice(0, count)) + Number(digits.charAt(count) >= '5'));
}

function scientific(digits: string, exponent: number, significant: number): string {
  const kept = keepDigits(digits, significant);
  const power = String(exponent + kept.length - significant).replace(
    /./g,
    (c) => SUPERSCRIPTS[Number(c)] ?? '⁻',
  );
  return `${join(kept.charAt(0), kept.slice(1), {})}×۱۰${power}`;
}

function formatSize(size: number, format: NumberFormat): string {
  if (Number.isSafeInteger(size)) return join(String(size), '', format);
  const [mantissa = '', power = ''] = size.toExponential(TRUSTED_DIGITS - 1).split('e');
  const digits = mantissa.replace('.', '');
  const exponent = Number(power);
  const { maxDecimals = Infinity, minDecimals = 0 } = format;
  const fixed = format.significant === undefined && maxDecimals !== Infinity;
  const significant = format.significant ?? DEFAULT_DIGITS;
  if (exponent >= TRUSTED_DIGITS || (exponent < SMALLEST_PLAIN_EXPONENT && !fixed)) {
    return scientific(digits, exponent, significant);
  }
  const decimals = Math.max(
    minDecimals,
    fixed ? maxDecimals : Math.min(maxDecimals, significant - 1 - exponent),
  );
  const kept = keepDigits(digits, exponent + 1 + decimals).padStart(decimals + 1, '0');
  return join(kept.slice(0, kept.length - decimals), kept.slice(kept.length - decimals), format);
}

/** Persian digits and marks. Very large and very small values read a×۱۰ⁿ; what is not finite reads as a dash. */
export function formatNumber(value: number | bigint, format: NumberFormat = {}): string {
  if (typeof value === 'number' && !Number.isFinite(value)) return NO_VALUE;
  const size =
    typeof value === 'number'
      ? formatSize(Math.abs(value), format)
      : join(String(value).replace('-', ''), '', format);
  return value < 0 && /[۱-۹]/.test(size) ? MINUS + size : size;
}

/** Takes percentage points: 18.5 gives «۱۸٫۵٪». */
export function formatPercent(percent: number, format: NumberFormat = { maxDecimals: 2 }): string {
  return Number.isFinite(percent) ? `${formatNumber(percent, format)}٪` : NO_VALUE;
}

const BYTE_UNITS = ['بایت', 'کیلوبایت', 'مگابایت', 'گیگابایت', 'ترابایت'];

/** Binary units, as the upload limits count. */
export function formatBytes(bytes: number): string {
  let size = bytes;
  let unit = 0;
  for (; Math.round(size) >= 1024 && unit < BYTE_UNITS.length - 1; unit++) size /= 1024;
  return `${formatNumber(size, { maxDecimals: size < 100 ? 1 : 0 })} ${BYTE_UNITS[unit]}`;
}

/** As a player shows it: «۴:۰۵» or «۱:۰۲:۰۵». */
export function formatDuration(seconds: number): string {
  if (!Number.isFinite(seconds)) return NO_VALUE;
  const total = Math.max(0, Math.round(seconds));
  const parts = [Math.floor(total / 60) % 60, total % 60];
  if (total >= 3600) parts.unshift(Math.floor(total / 3600));
  return toPersianDigits(parts.map((part, index) => String(part).padStart(index ? 2 : 1, '0')).join(':'));
}
