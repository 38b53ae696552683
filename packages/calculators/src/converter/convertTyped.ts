import { num, readNumber } from '../model';
import type { Preset, Problem } from '../model';
import { convertUnit } from './convertUnit';
import { findUnit, QUANTITIES, unitById } from './units';
import type { Unit } from './units';

export type ConverterEntries = { value: string; from: string; to: string; difference: boolean };

export interface Amount {
  unit: Unit;
  value: number;
  text: string;
}

export interface Conversion {
  source: Amount;
  target: Amount;
  all: Amount[];
}

const SHOWN_DIGITS = 10;
const LARGEST = 1e100;
/** A difference of temperature converts as the scales that start at absolute zero do. */
const WITHOUT_OFFSET: Record<string, string> = { celsius: 'kelvin', fahrenheit: 'rankine' };

/** Completes a preset, such as a lone `from`, to a pair of units that convert. */
export function converterEntries({ value, from, to, difference }: Preset = {}): ConverterEntries {
  const source = findUnit(String(from)) ?? unitById(QUANTITIES.length.from);
  const quantity = QUANTITIES[source.quantity];
  const usual = source.id === quantity.to ? quantity.from : quantity.to;
  return {
    value: typeof value === 'string' ? value : num(1),
    from: source.id,
    to: quantity.units.find(({ id }) => id === to)?.id ?? usual,
    difference: difference === true,
  };
}

export function convertTyped({ value: typed, from, to, difference }: ConverterEntries): Conversion | Problem {
  const read = readNumber(typed);
  if (!('value' in read)) return read;
  const { value } = read.value;
  if (Math.abs(value) > LARGEST) return { message: 'این عدد بیش از حد بزرگ است. عدد کوچک‌تری بنویسید.' };
  const source = unitById(from);
  if (source.quantity === 'temperature' && !difference && convertUnit(value, from, 'kelvin') < 0) {
    return { message: 'دما از صفر مطلق پایین‌تر نمی‌رود. عدد را بررسی کنید یا «اختلاف دما» را روشن کنید.' };
  }

  const scale = (id: string): string => (difference ? (WITHOUT_OFFSET[id] ?? id) : id);
  const amountIn = (unit: Unit): Amount => {
    const converted = convertUnit(value, scale(from), scale(unit.id));
    return { unit, value: converted, text: num(converted, { digits: SHOWN_DIGITS }) };
  };
  return {
    source: amountIn(source),
    target: amountIn(unitById(to)),
    all: QUANTITIES[source.quantity].units.map(amountIn),
  };
}

export const describeAmount = ({ text, unit }: Amount): string => `${text} ${unit.name}`;
