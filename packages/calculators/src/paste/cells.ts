import { foldKey, foldText, matchesQuery, parseNumber, toLatinDigits } from '@pargar/persian';
import { groupMoney, num, typedText, unitsOf } from '../model';
import type { ChoiceField, FieldUnit, NumericField } from '../model';

export class PasteError extends Error {}

export function refuseLine(line: number, cause: string): never {
  throw new PasteError(`سطر ${num(line)}: ${cause}`);
}

export const quote = (cell: string): string => `«${cell.length > 30 ? `${cell.slice(0, 30)}…` : cell}»`;

const NUMBER_THEN_UNIT = /^(.*[\d)-])\s*(%|٪|[a-zµ°\u0621-\u064aپچژکگی].*)?$/i;

/** Parts a cell into its number and its unit. Accountants write a negative amount in brackets. */
function splitCell(cell: string): { number: string; suffix: string } {
  const [, number = cell, suffix = ''] =
    NUMBER_THEN_UNIT.exec(toLatinDigits(cell).replace(/^'/, '').replace(/m2$/, 'm²')) ?? [];
  return { number: number.replace(/^\((.*)\)$/, '-$1'), suffix };
}

const isNumber = (text: string): boolean =>
  parseNumber(text).kind !== 'invalid' || /^-?\d{1,3}([. ]\d{3})+,\d+$/.test(text);

/** Row counters and most amounts, which need no parsing. */
const BARE_INTEGER = /^-?\d{1,15}$/;

/** The cell's value when it is plainly one number. */
export function plainValue(cell: string): number | undefined {
  if (BARE_INTEGER.test(cell)) return Number(cell);
  const parsed = parseNumber(splitCell(cell).number);
  return parsed.kind === 'number' ? parsed.value : undefined;
}

const UNIT_NAMES: Record<string, string[]> = {
  m2: ['متر مربع', 'مترمربع'],
  ha: ['هکتار'],
  m: ['متر'],
  cm: ['سانتی متر', 'سانتیمتر'],
  mm: ['میلی متر', 'میلیمتر'],
  rial: ['irr', 'rials'],
};
const SCALES: Record<string, number> = {
  هزار: 3,
  میلیون: 6,
  میلیارد: 9,
  thousand: 3,
  million: 6,
  billion: 9,
};

const wordsOf = (text: string): string => ` ${foldText(text.replace(/[()[\]:،,_]/g, ' '))} `;

/** The unit of the column that a heading, title or cell names. */
export function unitNamedIn(text: string, spec: NumericField): FieldUnit | undefined {
  if (text === '') return undefined;
  const words = wordsOf(text);
  return unitsOf(spec)
    .flatMap((unit) => [unit.label, unit.id, ...(UNIT_NAMES[unit.id] ?? [])].map((name) => ({ unit, name })))
    .sort((a, b) => b.name.length - a.name.length)
    .find(({ name }) => words.includes(wordsOf(name)))?.unit;
}

/** The power of ten in «میلیون ریال» or «هزار نفر». */
export function scaleNamedIn(text: string): number {
  const words = wordsOf(text).replace(/s /g, ' ');
  return Object.entries(SCALES).reduce(
    (sum, [word, power]) => sum + (words.includes(` ${word} `) ? power : 0),
    0,
  );
}

function knowsSuffix(spec: NumericField, suffix: string): boolean {
  const fixed = spec.kind === 'money' ? undefined : spec.unit;
  if (/^[%٪]$/.test(suffix)) return /[%٪]|درصد/.test(fixed ?? '');
  return unitNamedIn(suffix, spec) !== undefined || foldKey(suffix) === foldKey(fixed ?? '');
}

/** Whether a cell holds a number, alone or with a unit of one of these columns. */
export function isNumberCell(cell: string, specs: readonly NumericField[]): boolean {
  if (BARE_INTEGER.test(cell)) return true;
  if (cell.length > 60 || !/[\d۰-۹٠-٩]/.test(cell)) return false;
  const { number, suffix } = splitCell(cell);
  return isNumber(number) && (suffix === '' || specs.some((spec) => knowsSuffix(spec, suffix)));
}

/** Whether the table writes 1.234,5: some cell can be read only that way, and none only the other way. */
export function usesDecimalComma(numberCells: readonly string[]): boolean {
  const numbers = numberCells.map((cell) => splitCell(cell).number);
  const decides = (decimal: string, group: string): boolean => {
    const only = new RegExp(`[${decimal}](\\d{1,2}|\\d{4,})(?!\\d)|[${group}]\\d{3}[.,]`);
    return numbers.some((number) => only.test(number));
  };
  return decides(',', '.') && !decides('.', ',');
}

export interface NumberStyle {
  decimalComma: boolean;
  unit: FieldUnit | undefined;
  scale: number;
}

export function readNumberCell(
  cell: string,
  line: number,
  spec: NumericField,
  style: NumberStyle,
): { text: string; unit: FieldUnit | undefined } {
  // A spreadsheet's accounting format shows zero as a dash.
  if (/^[-–—]$/.test(cell)) return { text: typedText(0), unit: style.unit };
  if (!isNumberCell(cell, [spec])) {
    refuseLine(line, `${quote(cell)} در ستون «${spec.label}» عدد نیست. آن را درست کنید.`);
  }
  const { number, suffix } = splitCell(cell);
  const plain = style.decimalComma ? number.replace(/\./g, '').replace(',', '٫') : number;
  const scale = (suffix && scaleNamedIn(suffix)) || style.scale;
  const parsed = parseNumber(spec.kind === 'money' && scale === 0 ? groupMoney(plain) : plain);
  if (parsed.kind !== 'number') {
    const readings = parsed.kind === 'ambiguous' ? parsed.readings.map(({ value }) => typedText(value)) : [];
    refuseLine(line, `${quote(cell)} روشن نیست. آن را به شکل ${readings.join(' یا ') || '۱۲٫۵'} بنویسید.`);
  }
  const value = Number(`${parsed.decimal}e${scale}`);
  if (Math.abs(value) > 1e15) refuseLine(line, `${quote(cell)} بیش از حد بزرگ است. آن را بررسی کنید.`);
  return { text: typedText(value), unit: unitNamedIn(suffix, spec) ?? style.unit };
}

export function readChoiceCell(cell: string, line: number, spec: ChoiceField): string {
  const key = foldKey(cell);
  const exact = spec.options.find(({ label, value }) => foldKey(label) === key || foldKey(value) === key);
  const [first, second] = exact
    ? [exact]
    : spec.options.filter(({ label, hint }) => matchesQuery(cell, `${label} ${hint ?? ''}`));
  if (!first)
    refuseLine(line, `${quote(cell)} در گزینه‌های «${spec.label}» نیست. نام یکی از گزینه‌ها را بنویسید.`);
  if (second)
    refuseLine(
      line,
      `${quote(cell)} می‌تواند «${first.label}» یا «${second.label}» باشد. نام کامل را بنویسید.`,
    );
  return first.value;
}
