import Fraction from 'fraction.js';

const LARGEST_SAFE = BigInt(Number.MAX_SAFE_INTEGER);
const DECIMAL = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*))?(?:e([+-]?\d{1,3}))?$/i;

/** The value that a Latin decimal spells, not the nearest double. */
export function exact(decimal: string): Fraction {
  const match = DECIMAL.exec(decimal);
  if (!match) throw new RangeError(`Not a decimal number: "${decimal}"`);
  const [, sign, whole = '', fraction = '', exponent = '0'] = match;
  const digits = BigInt(whole + fraction) * (sign === '-' ? -1n : 1n);
  const power = Number(exponent) - fraction.length;
  const scale = 10n ** BigInt(Math.abs(power));
  return power < 0 ? new Fraction(digits, scale) : new Fraction(digits * scale, 1n);
}

/** Hermes refuses a power of more than 65,536 bits, which is about 19,700 digits. */
const MOST_DECIMALS_IN_A_POWER = 14_400;

/** A rate that is to be compounded this many times: exact, unless its decimals would make the power too long. */
export function exactRate(decimal: string, exponent: number): Fraction {
  const value = exact(decimal);
  const places = Math.floor(MOST_DECIMALS_IN_A_POWER / exponent);
  return String(value.d).length > places ? value.round(places) : value;
}

export const numerator = (value: Fraction): bigint => value.s * value.n;
export const abs = (value: bigint): bigint => (value < 0n ? -value : value);
export const signOf = (value: bigint): number => (value > 0n ? 1 : value < 0n ? -1 : 0);
export const least = (a: bigint, b: bigint): bigint => (a < b ? a : b);
export const greatest = (a: bigint, b: bigint): bigint => (a > b ? a : b);
export const total = (values: readonly bigint[]): bigint => values.reduce((sum, value) => sum + value, 0n);

/** Multiplies all values by their least common denominator. */
export function toIntegers(values: readonly Fraction[]): { integers: bigint[]; scale: bigint } {
  const scale = values.reduce((lcm, { d }) => (lcm % d === 0n ? lcm : lcm * new Fraction(lcm, d).d), 1n);
  return { integers: values.map((value) => numerator(value) * (scale / value.d)), scale };
}

/** n / d for d > 0, with halves rounded away from zero. */
export function divideRounded(n: bigint, d: bigint): bigint {
  return (2n * n + (n < 0n ? -d : d)) / (2n * d);
}

export function timesRounded(amount: bigint, factor: Fraction): bigint {
  return divideRounded(amount * numerator(factor), factor.d);
}

/** Found by shifts: printing a long BigInt takes quadratic time on Hermes. */
export function bitLength(value: bigint): number {
  let rest = abs(value);
  let bits = 0;
  let step = 32;
  while (rest >> BigInt(2 * step) > 0n) step *= 2;
  for (; step >= 32; step /= 2) {
    const high = rest >> BigInt(step);
    if (high > 0n) {
      rest = high;
      bits += step;
    }
  }
  return bits + 32 - Math.clz32(Number(rest));
}

/** Bits in the largest of the values. */
export const height = (values: readonly bigint[]): number => bitLength(values.map(abs).reduce(greatest, 0n));

/** value × 2^bits, for either sign of bits. */
export function shifted(value: bigint, bits: number): bigint {
  return bits < 0 ? value >> BigInt(-bits) : value << BigInt(bits);
}

/** |n / d| as mantissa × 2^exponent. The quotient stays under 2^63, above which old Hermes converts it wrongly. */
function splitRatio(n: bigint, d: bigint): { mantissa: number; exponent: number } {
  const topBits = bitLength(n);
  const bottomBits = bitLength(d);
  const top = shifted(abs(n), 186 - topBits);
  const bottom = shifted(abs(d), 125 - bottomBits);
  const quotient = top / bottom;
  const inexact = quotient * bottom === top ? 0n : 1n;
  return { mantissa: Number(quotient | inexact) / 2 ** 61, exponent: topBits - bottomBits };
}

/** n / d as a double, however long the two integers are. */
export function ratioToNumber(n: bigint, d: bigint): number {
  if (n === 0n) return 0;
  if (abs(n) <= LARGEST_SAFE && abs(d) <= LARGEST_SAFE) return Number(n) / Number(d);
  const { mantissa, exponent } = splitRatio(n, d);
  const half = exponent >> 1;
  return signOf(n) * signOf(d) * mantissa * 2 ** half * 2 ** (exponent - half) + 0;
}

export const toNumber = (value: Fraction): number => ratioToNumber(numerator(value), value.d);

/** ln(n / d) of positive integers, to full precision both near 1 and beyond the range of a double. */
export function logRatio(n: bigint, d: bigint): number {
  const { mantissa, exponent } = splitRatio(n, d);
  return Math.abs(exponent) <= 1
    ? Math.log1p(ratioToNumber(n - d, d))
    : Math.log(mantissa) + exponent * Math.LN2;
}

/** The whole part of a square root. */
export function integerSqrt(value: bigint): bigint {
  if (value <= 0n) return 0n;
  const half = Math.max(0, Math.ceil((bitLength(value) - 60) / 2));
  let root = shifted(BigInt(Math.ceil(Math.sqrt(Number(shifted(value, -2 * half)))) + 1), half);
  for (;;) {
    const next = (root + value / root) >> 1n;
    if (next >= root) return root;
    root = next;
  }
}
