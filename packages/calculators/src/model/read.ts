import { decimalToRials, parseNumber, stripInvisible } from '@pargar/persian';
import type { NumberReading } from '@pargar/persian';
import { chosenUnit, coefficientKey, isShown, rowsOf, textOf } from './entries';
import type { Entries } from './entries';
import type { FieldError } from './errors';
import type { DecimalField, Field, Fields, FieldUnit, ListField, NumericField } from './fields';
import { formatValue, num, typedText } from './format';

const MAX_NUMBER_LENGTH = 40;
export const MAX_TEXT_LENGTH = 60;

/** The sizes that each kind of field takes, zero aside. They keep every formula far from overflow. */
const SIZES = { number: [1e-15, 1e15], decimal: [1e-30, 1e30], money: [0, 1e15] } as const;
/** Lets a value that sits on a limit pass after a change of unit. */
const SLACK = 1e-12;
const COEFFICIENT: DecimalField = { kind: 'decimal', label: '', signed: true };

export type Problem = Omit<FieldError, 'path'>;
export type Read<T> = { value: T } | Problem;

export const isBlank = (text: string): boolean => stripInvisible(text).trim() === '';

/** Any typed number, or why it is not one. */
export function readNumber(text: string): Read<NumberReading> {
  if (text.trim().length > MAX_NUMBER_LENGTH) {
    return { message: `عدد را در حداکثر ${num(MAX_NUMBER_LENGTH)} نویسه بنویسید.` };
  }
  const parsed = parseNumber(text);
  if (parsed.kind === 'number') return { value: parsed };
  if (parsed.kind === 'invalid') return { message: 'این عدد خوانده نشد. فقط عدد بنویسید، مثل ۱۲٫۵.' };
  return { message: 'یکی را انتخاب کنید.' };
}

/** Money never has three decimals, so «۲۵۰/۰۰۰» and «۱.۵۰۰» hold a thousands mark. */
export function groupMoney(text: string): string {
  const grouped = text.replace(/[./](?=[\d۰-۹٠-٩]{3}(?![\d۰-۹٠-٩]))/g, ',');
  return grouped === text || parseNumber(grouped).kind === 'number' ? grouped : text;
}

/** As a count, «۴۲.۰۰۰» is more likely 42,000 than 42. */
const THREE_ZERO_DECIMALS = /^[^.]*\.[0۰٠]{3}\s*$/;

function rangeProblem(spec: NumericField, value: number, unit?: FieldUnit): string | undefined {
  const { min, max, below } = spec;
  const above = spec.above ?? (min === undefined && !spec.signed ? 0 : undefined);
  const label = unit?.label ?? (spec.kind === 'money' ? undefined : spec.unit);
  const say = (limit: number): string => {
    const typed = limit / (unit?.factor ?? 1) - (unit?.offset ?? 0);
    if (typed === 0) return 'صفر';
    return formatValue({ value: Number.isSafeInteger(typed) ? typedText(typed) : typed, unit: label });
  };
  const slack = spec.kind === 'number' ? Math.abs(value) * SLACK : 0;
  if (above !== undefined && value <= above) return `باید بیشتر از ${say(above)} باشد.`;
  if (min !== undefined && value + slack < min) return `نباید کمتر از ${say(min)} باشد.`;
  if (below !== undefined && value >= below) return `باید کمتر از ${say(below)} باشد.`;
  if (max !== undefined && value - slack > max) return `نباید بیشتر از ${say(max)} باشد.`;

  const [smallest, largest] = SIZES[spec.kind];
  if (Math.abs(value) > largest) return 'این عدد بیش از حد بزرگ است. عدد کوچک‌تری بنویسید.';
  if (value !== 0 && Math.abs(value) < smallest)
    return 'این عدد بیش از حد به صفر نزدیک است. آن را بررسی کنید.';
  return undefined;
}

export function readNumeric(
  spec: NumericField,
  text: string,
  unit?: FieldUnit,
): Read<number | string | bigint | undefined> {
  if (isBlank(text)) return spec.optional ? { value: undefined } : { message: 'این مقدار را وارد کنید.' };
  const read = readNumber(spec.kind === 'money' ? groupMoney(text) : text);
  if (!('value' in read)) return read;

  const { value: typed, decimal } = read.value;
  const converted = (typed + (unit?.offset ?? 0)) * (unit?.factor ?? 1);
  // Converting must add no noise of its own: 1.1 m is 110 cm.
  const value = converted === typed ? converted : Number(converted.toPrecision(15));
  const message = rangeProblem(spec, value, unit);
  if (message) return { message };

  if (spec.kind === 'decimal') return { value: decimal };
  if (spec.kind === 'number') {
    if (spec.integer && THREE_ZERO_DECIMALS.test(text)) return { message: 'عدد را بدون نقطه بنویسید.' };
    return spec.integer && !Number.isInteger(value) ? { message: 'عدد را بدون اعشار بنویسید.' } : { value };
  }
  const rials = decimalToRials(decimal, unit?.id === 'toman' ? 'toman' : 'rial');
  return rials === null ? { message: 'مبلغ را بدون اعشار بنویسید.' } : { value: rials };
}

function countProblem({ minRows = 1, maxRows, rowName }: ListField, count: number): Problem | undefined {
  if (count < minRows) return { message: `دست‌کم ${num(minRows)} ${rowName} وارد کنید.` };
  if (count > maxRows) return { message: `حداکثر ${num(maxRows)} ${rowName} می‌توانید وارد کنید.` };
  return undefined;
}

/** The input for `calculate`. Whatever is wrong is added to `errors`, in the order of the form. */
export function readFields(
  fields: Fields,
  entries: Entries,
  errors: FieldError[],
  prefix = '',
): Record<string, unknown> {
  const settle = (path: string, read: Read<unknown>): unknown => {
    if ('value' in read) return read.value;
    errors.push({ path: prefix + path, ...read });
    return undefined;
  };

  const readField = (spec: Field, name: string): Read<unknown> => {
    const text = textOf(entries, name);
    const rows = rowsOf(entries, name);
    switch (spec.kind) {
      case 'switch':
        return { value: entries[name] === true };
      case 'choice':
        if (spec.options.some(({ value }) => value === text)) return { value: text };
        return spec.optional ? { value: undefined } : { message: 'یکی از گزینه‌ها را انتخاب کنید.' };
      case 'text':
        if (isBlank(text)) return spec.optional ? { value: undefined } : { message: 'این بخش را پر کنید.' };
        if (text.length > MAX_TEXT_LENGTH)
          return { message: `حداکثر ${num(MAX_TEXT_LENGTH)} نویسه بنویسید.` };
        return { value: text.trim() };
      case 'coefficients':
        return {
          value: spec.symbols.map((symbols, row) =>
            symbols.map((_, column) => {
              const key = coefficientKey(column);
              return settle(`${name}.${row}.${key}`, readNumeric(COEFFICIENT, textOf(rows[row] ?? {}, key)));
            }),
          ),
        };
      case 'list':
        return (
          countProblem(spec, rows.length) ?? {
            value: rows.map((row, index) =>
              readFields(spec.columns, row, errors, `${prefix}${name}.${index}.`),
            ),
          }
        );
      default:
        return readNumeric(spec, text, chosenUnit(spec, name, entries));
    }
  };

  const input: Record<string, unknown> = {};
  for (const [name, spec] of Object.entries(fields)) {
    input[name] = isShown(fields, name, entries) ? settle(name, readField(spec, name)) : undefined;
  }
  return input;
}
