import Fraction from 'fraction.js';
import type { FieldUnit } from '../model/fields';
import { unitById } from './units';

/** to = (from × scale + shift) / divisor × π^pi */
interface Factors {
  scale: bigint;
  shift: bigint;
  divisor: bigint;
  pi: number;
}

const conversions = new Map<string, Factors>();

function conversionOf(fromId: string, toId: string): Factors {
  const key = `${fromId} ${toId}`;
  const known = conversions.get(key);
  if (known) return known;

  const from = unitById(fromId);
  const to = unitById(toId);
  if (from.quantity !== to.quantity) throw new Error(`Cannot convert ${from.quantity} to ${to.quantity}.`);
  const ratio = new Fraction(from.factor).div(to.factor);
  const shift = ratio.mul(from.offset).sub(to.offset);
  const conversion = {
    scale: ratio.n * shift.d,
    shift: shift.s * shift.n * ratio.d,
    divisor: ratio.d * shift.d,
    pi: from.pi - to.pi,
  };
  conversions.set(key, conversion);
  return conversion;
}

/** Decimals kept by the one division: more than the longest divisor and a double's digits together. */
const GUARD_DIGITS = 70;
const GUARD = BigInt(`1${'0'.repeat(GUARD_DIGITS)}`);

/**
 * Converts the decimal that `value` prints as, in whole numbers, and rounds once. So 1.1 m is 110 cm and
 * 32 °F is 0 °C, with no float noise. Throws on an unknown unit or on units of different quantities.
 */
export function convertUnit(value: number, fromId: string, toId: string): number {
  const { scale, shift, divisor, pi } = conversionOf(fromId, toId);
  if (!Number.isFinite(value)) throw new RangeError('Only a finite value can be converted.');

  const [mantissa = '', power = '0'] = String(value).split('e');
  const [whole = '', decimals = ''] = mantissa.split('.');
  let digits = whole + decimals;
  let exponent = Number(power) - decimals.length;
  let offset = shift;
  if (shift !== 0n && exponent > 0) {
    digits += '0'.repeat(exponent);
    exponent = 0;
  } else if (shift !== 0n) offset = BigInt(`${shift}${'0'.repeat(-exponent)}`);

  const quotient = ((BigInt(digits) * scale + offset) * GUARD) / divisor;
  const rational = Number(`${quotient}e${exponent - GUARD_DIGITS}`);
  return (pi < 0 ? rational / Math.PI : rational * Math.PI ** pi) + 0;
}

/** A field's unit picker, from the converter's ids. `calculate` receives the value in `target`. */
export function unitChoices(target: string, offered: readonly string[]): FieldUnit[] {
  return offered.map((id) => {
    const { scale, shift, divisor, pi } = conversionOf(id, target);
    return {
      id,
      label: unitById(id).symbol,
      name: unitById(id).name,
      factor: (Number(scale) / Number(divisor)) * Math.PI ** pi,
      offset: Number(shift) / Number(scale),
    };
  });
}
