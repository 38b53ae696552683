import { isolateRuns, ltr, parseNumber } from '@pargar/persian';
import { flattenBlocks } from './blocks';
import type { FigureBlock, PlainBlock, Reading, TableBlock } from './blocks';
import { chosenUnit, coefficientKey, isShown, rowsOf, textOf } from './entries';
import type { Entries } from './entries';
import { isNumeric } from './fields';
import type { Currency, Field, Fields, ListField } from './fields';
import { formatValue, num, typedText, unitText, valueText } from './format';
import { groupMoney } from './read';
import type { Result } from './run';
import type { FormTool } from './tool';

export const rowTitle = ({ rowLabel, rowName }: ListField, index: number, count: number): string =>
  rowLabel?.(index, count) ?? `${rowName} ${num(index + 1)}`;

function understood(text: string): string {
  const parsed = parseNumber(text);
  return parsed.kind === 'number' ? typedText(parsed.value) : '';
}

/** Empty when the field is. */
function entryText(spec: Field, name: string, entries: Entries): string {
  const text = textOf(entries, name);
  const rows = rowsOf(entries, name);
  switch (spec.kind) {
    case 'switch':
      return entries[name] === true ? 'بله' : '';
    case 'text':
      return text.trim();
    case 'choice':
      return spec.options.find(({ value }) => value === text)?.label ?? '';
    case 'list':
      return rows.length > 0 ? `${num(rows.length)} ${spec.rowName}` : '';
    case 'coefficients':
      return ltr(
        spec.symbols
          .flatMap((symbols, row) =>
            symbols.map(
              (symbol, column) =>
                `${symbol} = ${understood(textOf(rows[row] ?? {}, coefficientKey(column)))}`,
            ),
          )
          .join(', '),
      );
    default: {
      const value = understood(spec.kind === 'money' ? groupMoney(text) : text);
      const unit = chosenUnit(spec, name, entries)?.label ?? (spec.kind === 'money' ? undefined : spec.unit);
      return value && formatValue({ value, unit });
    }
  }
}

function filledFields(fields: Fields, entries: Entries): { name: string; spec: Field; text: string }[] {
  return Object.entries(fields)
    .filter(([name]) => isShown(fields, name, entries))
    .map(([name, spec]) => ({ name, spec, text: entryText(spec, name, entries) }))
    .filter(({ text }) => text !== '');
}

/** The main inputs on one line, as a history entry or a folded list row shows them. */
export function inputSummary(fields: Fields, entries: Entries): string {
  return filledFields(fields, entries)
    .filter(({ spec }) => !spec.advanced)
    .map(({ spec, text }) =>
      spec.kind === 'switch' ? spec.label : isNumeric(spec) ? `${spec.label} ${text}` : text,
    )
    .join('، ');
}

function inputLines(fields: Fields, entries: Entries): string[] {
  return filledFields(fields, entries).flatMap(({ name, spec, text }) => {
    if (spec.kind === 'coefficients') return `${ltr(spec.formula)}: ${text}`;
    if (spec.kind !== 'list') return `${spec.label}: ${text}`;
    const rows = rowsOf(entries, name);
    const lines = rows.map(
      (row, index) => `${rowTitle(spec, index, rows.length)}: ${inputSummary(spec.columns, row)}`,
    );
    return [`${spec.label}:`, ...lines];
  });
}

const ltrLines = (text: string): string[] => text.split('\n').map(ltr);

function answerText(reading: Reading & Pick<FigureBlock, 'ltr'>, currency: Currency): string {
  const value = reading.ltr
    ? ltrLines(formatValue(reading, currency).replace(/[\u2066\u2069]/g, '')).join('، ')
    : formatValue(reading, currency);
  return `${reading.label}: ${value}`;
}

/** The first figure of a result, on one line. */
export function headline({ blocks, currency }: Result): string {
  const figure = flattenBlocks(blocks).find((block) => block.kind === 'figure');
  return figure ? answerText(figure, currency) : '';
}

/** The unit of each column: its own, or the currency if it holds money. */
export const columnUnits = ({ columns, rows }: TableBlock, currency: Currency): (string | undefined)[] =>
  columns.map(({ unit }, index) => {
    const value = rows.find((row) => typeof row[index] === 'bigint')?.[index] ?? '';
    return unitText({ value, unit }, currency);
  });

function blockLines(block: PlainBlock, currency: Currency): string[] {
  const line = (reading: Reading): string =>
    answerText(reading, currency) + (reading.note ? ` (${reading.note})` : '');
  switch (block.kind) {
    case 'figure':
      return [line(block)];
    case 'rows':
      return [block.title ?? '', ...block.rows.map(line)];
    case 'warning':
      return [`توجه: ${block.text}`];
    case 'steps':
      return block.steps.flatMap(({ text, formula }) => [text, ...(formula ? ltrLines(formula) : [])]);
    case 'table': {
      const units = columnUnits(block, currency);
      const rows = [...block.rows, block.totals ?? []].map((row) =>
        row.map((value, index) => valueText({ ...block.columns[index], value }, currency)),
      );
      const headings = block.columns.map(({ label }, index) =>
        units[index] ? `${label} (${units[index]})` : label,
      );
      return [block.title ?? '', ...[headings, ...rows].map((cells) => cells.join(' | '))];
    }
    default:
      return [];
  }
}

/** A whole calculation as plain text. Each line starts with a right-to-left mark, which messengers need. */
export function shareText(tool: FormTool, entries: Entries, { blocks, currency }: Result): string {
  const results = flattenBlocks(blocks).map((block) => blockLines(block, currency).filter(Boolean));
  return [[tool.title], inputLines(tool.fields, entries), ...results, ['محاسبه با پرگار']]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map((line) => `\u200f${isolateRuns(line)}`).join('\n'))
    .join('\n\n');
}
