import { foldKey, foldText, matchesQuery, parseNumber, toLatinDigits } from '@pargar/persian';
import { groupMoney, num, typedText } from '../model';
import type { ChoiceField, FieldUnit, NumericField } from '../model';
import { isSizeUnit, scaleNamedIn, suitsColumn, unitNamedIn } from './measures';

export class PasteError extends Error {}

export function refuseLine(line: number, cause: string): never {
  throw new PasteError(`سطر ${num(line)}: ${cause}`);
}

export const quote = (cell: string): string => `«${cell.length > 30 ? `${cell.slice(0, 30)}…` : cell}»`;

const NUMBER_THEN_UNIT = /^(.*[\d)-])\s*(%|٪|[a-zµ°\u0621-\u064aپچژکگی].*)?$/i;

/** Row counters and most amounts, which need no parsing. */
const WHOLE = /^[-−]?([\d۰-۹]{1,15}|[1-9۱-۹][\d۰-۹]{0,2}([,٬][\d۰-۹]{3}){1,4})$/;

const wholeValue = (cell: string): number =>
  Number(toLatinDigits(cell.replace(/[,٬]/g, '')).replace('−', '-'));

/** Parts a cell into its number and its unit. Accountants write a negative amount in brackets. */
function splitCell(cell: string): { number: string; suffix: string } {
  const latin = toLatinDigits(cell)
    .replace(/^'|[$€]/g, '')
    .replace('﷼', 'ریال')
    .replace(/(m|ft)2$/, '$1²');
  const [, number = cell, suffix = ''] = NUMBER_THEN_UNIT.exec(latin) ?? [];
  return { number: number.trim().replace(/^\((.*)\)$/, '-$1'), suffix };
}

export const suffixOf = (cell: string): string => (WHOLE.test(cell) ? '' : splitCell(cell).suffix);

export const isYear = (cell: string): boolean => /^1[34]\d\d$/.test(toLatinDigits(cell));

const isNumber = (text: string): boolean =>
  parseNumber(text).kind !== 'invalid' || /^-?\d{1,3}([. ]\d{3})+,\d+$/.test(text);

/** The cell's value when it is plainly one number. */
export function plainValue(cell: string): number | undefined {
  if (WHOLE.test(cell)) return wholeValue(cell);
  const parsed = parseNumber(splitCell(cell).number);
  return parsed.kind === 'number' ? parsed.value : undefined;
}

/** Whether a cell holds a number, alone or with a unit. */
export function isNumberCell(cell: string, specs: readonly NumericField[]): boolean {
  if (WHOLE.test(cell)) return true;
  if (cell.length > 60 || !/[\d۰-۹٠-٩]/.test(cell)) return false;
  const { number, suffix } = splitCell(cell);
  return (
    isNumber(number) &&
    (suffix === '' || specs.some((spec) => suitsColumn(suffix, spec)) || isSizeUnit(suffix))
  );
}

export interface Marks {
  /** The table writes 1.234,5. */
  decimalComma: boolean;
  /** What stands in a slash's place: ۱/۵۰۰/۰۰۰ makes it a thousands mark, and ۱۲/۵ a decimal one. */
  slash: '٬' | '٫' | '/';
}

/** A mark has a meaning when some cell can be read only that way, and none only the other way. */
export function marksOf(numberCells: readonly string[]): Marks {
  const text = toLatinDigits(numberCells.join('\n'));
  const isDecimal = (mark: string): boolean => new RegExp(`[${mark}](\\d{1,2}|\\d{4,})(?!\\d)`).test(text);
  const groups = (mark: string, next: string): boolean => new RegExp(`[${mark}]\\d{3}[${next}]`).test(text);
  const plainSlash = numberCells.some((cell) => /\/[\d۰-۹٠-٩]/.test(cell) && plainValue(cell) !== undefined);
  return {
    decimalComma: (isDecimal(',') || groups('.', '.,')) && !(isDecimal('.') || groups(',', '.,')),
    slash: groups('/', '/') ? (isDecimal('/') ? '/' : '٬') : plainSlash ? '٫' : '/',
  };
}

export function refuseUnit(line: number, unit: string, spec: NumericField): never {
  refuseLine(line, `واحد ${quote(unit)} به ستون «${spec.label}» نمی‌خورد. عدد را با واحد همان ستون بنویسید.`);
}

export interface NumberStyle extends Marks {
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
  if (!style.decimalComma && style.scale === 0 && WHOLE.test(cell)) {
    return { text: typedText(wholeValue(cell)), unit: style.unit };
  }
  const { number, suffix } = splitCell(cell);
  if (!isNumber(number))
    refuseLine(line, `${quote(cell)} در ستون «${spec.label}» عدد نیست. آن را درست کنید.`);
  if (suffix && !suitsColumn(suffix, spec)) refuseUnit(line, suffix, spec);
  const plain = style.decimalComma ? number.replace(/\./g, '').replace(',', '٫') : number;
  const ownScale = suffix ? scaleNamedIn(suffix) : 0;
  const scale = ownScale || style.scale;
  // «۱/۵ میلیون» is never a fifth of a million, but ۲۵۰/۰۰۰ may be thousands even beside ۱۲/۵.
  const decimalSlash = (style.slash === '٫' || ownScale > 0) && !/\/\d{3}(?!\d)/.test(plain);
  const slash = decimalSlash ? '٫' : style.slash === '٬' ? '٬' : '/';
  const parsed = parseNumber(
    (spec.kind === 'money' && scale === 0 ? groupMoney(plain) : plain).replace(/\//g, slash),
  );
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
  // «کاربری مسکونی» repeats the column's own name.
  const ownWords = foldText(spec.label).split(' ');
  const name = foldText(cell)
    .split(' ')
    .filter((word) => !ownWords.includes(word))
    .join(' ');
  const [first, second] = exact
    ? [exact]
    : spec.options.filter(({ label }) => matchesQuery(name || cell, label));
  if (!first)
    refuseLine(line, `${quote(cell)} در گزینه‌های «${spec.label}» نیست. نام یکی از گزینه‌ها را بنویسید.`);
  if (second)
    refuseLine(
      line,
      `${quote(cell)} می‌تواند «${first.label}» یا «${second.label}» باشد. نام کامل را بنویسید.`,
    );
  return first.value;
}
