import { foldKey, foldText } from '@pargar/persian';
import { QUANTITIES } from '../converter/units';
import { unitsOf } from '../model';
import type { FieldUnit, NumericField } from '../model';

const UNIT_NAMES: Record<string, string[]> = {
  m2: ['متر مربع', 'مترمربع'],
  ha: ['هکتار'],
  m: ['متر', 'متری'],
  cm: ['سانتی متر', 'سانتیمتر', 'سانت', 'سانتی'],
  mm: ['میلی متر', 'میلیمتر', 'میل'],
  rial: ['irr', 'rials'],
  toman: ['تومن'],
};
const SCALES: Record<string, number> = {
  هزار: 3,
  میلیون: 6,
  میلیارد: 9,
  thousand: 3,
  million: 6,
  billion: 9,
};
const LEADING_SCALES = new RegExp(`^((${Object.keys(SCALES).join('|')})s?)+`);
const CURRENCIES = [/ریال|irr|rials?/, /توما?ن|tomans?/, /دلار|usd/, /یورو|eur/];
const CURRENCY = new RegExp(`^(${CURRENCIES.map(({ source }) => source).join('|')})$`);
const COUNTED = ['نفر', 'عدد', 'شاخه'];

const wordsOf = (text: string): string => ` ${foldText(text.replace(/[()[\]:،,_/]/g, ' '))} `;

const namesOf = ({ id, label }: Pick<FieldUnit, 'id' | 'label'>): string[] => [
  label,
  id,
  ...(UNIT_NAMES[id] ?? []),
];

/** The unit of the column that a heading, title or cell names. */
export function unitNamedIn(text: string, spec: NumericField): FieldUnit | undefined {
  if (text === '') return undefined;
  const words = wordsOf(text);
  return unitsOf(spec)
    .flatMap((unit) => namesOf(unit).map((name) => ({ unit, name })))
    .sort((a, b) => b.name.length - a.name.length)
    .find(({ name }) => words.includes(wordsOf(name)))?.unit;
}

/** The power of ten in «میلیون ریال» or «هزار نفر». */
export function scaleNamedIn(text: string): number {
  const words = wordsOf(text).replace(/s /g, ' ');
  return Object.entries(SCALES).reduce(
    (sum, [word, power]) => sum + (new RegExp(` ${word}( |ریال|توم|نفر)`).test(words) ? power : 0),
    0,
  );
}

/** Which currency a text names, as an index, or −1. */
export const currencyNamedIn = (text: string): number =>
  text === '' ? -1 : CURRENCIES.findIndex((currency) => currency.test(foldKey(text)));

/** Whether the words after a number suit a column: a scale, its unit, or both. */
export function suitsColumn(suffix: string, spec: NumericField): boolean {
  const fixed = spec.kind === 'money' ? undefined : spec.unit;
  if (/^[%٪]$/.test(suffix)) return /[%٪]|درصد/.test(fixed ?? '');
  const key = scaleNamedIn(suffix) > 0 ? foldKey(suffix).replace(LEADING_SCALES, '') : foldKey(suffix);
  if (key === '') return true;
  const units = fixed ? [{ id: foldKey(fixed), label: fixed }] : unitsOf(spec);
  if (units.length > 0) return units.flatMap(namesOf).some((name) => foldKey(name) === key);
  // Without a unit, an exact decimal is an amount in any one currency, and a whole number is a count.
  return spec.kind === 'number' ? spec.integer === true && COUNTED.includes(key) : CURRENCY.test(key);
}

let sizeKeys: Set<string> | undefined;

/** Any length or area, so that one which a column does not offer is refused rather than overlooked. */
export function isSizeUnit(text: string): boolean {
  sizeKeys ??= new Set(
    [...QUANTITIES.length.units, ...QUANTITIES.area.units]
      .flatMap(({ symbol, name }) => [symbol, name])
      .concat('جریب')
      .map(foldKey)
      .filter((key) => key.length > 1),
  );
  return sizeKeys.has(foldKey(text));
}
