import { isNumeric, num } from '../model';
import type { ListField, Preset } from '../model';
import { isNumberCell, isYear, PasteError, quote, refuseLine } from './cells';
import { columnsOf, inNamedOrder, placeByHeadings, placeByOrder, stepOf } from './columns';
import type { Column } from './columns';
import { separatorsOf, splitLines, transpose, widthOf } from './grid';
import type { IsNumber, Line } from './grid';
import { readRows } from './readRows';
import type { Layout } from './readRows';
import { endsInTotal, inListOrder, isLabelledTotal, isUnitsLine, refuseBareLabels } from './rows';
import { layOutSentences } from './sentences';

const MAX_PASTE_LENGTH = 50_000;
/** Room for titles, headings, totals and footnotes. */
const SPARE_LINES = 30;
const MAX_COLUMNS = 50;

export type PastedTable =
  /** `notes` tell what was left out or assumed. */
  { kind: 'rows'; rows: Preset[]; notes: string[] } | { kind: 'error'; message: string };

const hasLetters = ({ cells }: Line): boolean => /[a-z\u0621-\u064aپچژکگی]{2}/i.test(cells.join(' '));
const textOf = (lines: Line[]): string => lines.flatMap(({ cells }) => cells).join(' ');

function tooMany({ maxRows, rowName }: ListField): never {
  throw new PasteError(`جدول بیش از ${num(maxRows)} ${rowName} دارد. بخش کوچک‌تری را بچسبانید.`);
}

/** Periods and age groups are often laid out across the sheet. */
function runningDown(lines: Line[], columns: Column[], isNumber: IsNumber): Line[] {
  const data = lines.filter(({ cells }) => cells.some(isNumber));
  const numbers = data.map(({ cells }) => cells.filter(isNumber));
  const [first = []] = numbers;
  const series = data.length - (data.length > 1 && stepOf(first) !== undefined ? 1 : 0);
  const headed = lines.some(
    (line) =>
      !data.includes(line) && line.cells.length > 1 && placeByHeadings(line, columns).placed.length > 0,
  );
  // Bare numbers in several rows are far more likely a table with extra columns.
  const labelled =
    series === 1 || series < data.length || data.every(({ cells }) => !isNumber(cells[0] ?? ''));
  const across =
    series === columns.length && labelled && !headed && numbers.every(({ length }) => length > data.length);
  return across ? [...lines.filter(({ cells }) => cells.length === 1), ...transpose(data)] : lines;
}

function findLayout(lines: Line[], columns: Column[], isNumber: IsNumber): Layout {
  const isData = (line: Line): boolean => line.cells.some(isNumber) || !hasLetters(line);
  const bodyFrom = (start: number): Line[] => {
    const body = lines.slice(start).filter((line) => !isLabelledTotal(line));
    const isFootnote = (line?: Line): boolean => line?.cells.filter(Boolean).length === 1 && !isData(line);
    while (isFootnote(body[body.length - 1])) body.pop();
    return body;
  };

  const headers = lines
    .slice(0, SPARE_LINES)
    .flatMap((line, at) =>
      line.cells.some(isNumber) ? [] : [{ line, at, ...placeByHeadings(line, columns) }],
    )
    .filter(({ line, at, placed }) => {
      // A title may name a column too, but headings reach as far as the numbers under them.
      const covers = lines.slice(at + 1).every(({ cells }) => !cells.slice(line.cells.length).some(isNumber));
      return placed.some(({ spec }) => isNumeric(spec)) && (covers || placed.length > 1);
    })
    .sort((a, b) => b.placed.length - a.placed.length);
  const best = headers.find(({ at }) => lines.slice(at + 1, at + 2).some(isData)) ?? headers[0];
  if (best) {
    const { line, at, placed, twins } = best;
    // A line of units under the headings belongs to them.
    const below = lines[at + 1];
    const units = below && isUnitsLine(below, placed) ? below.cells : undefined;
    const header = { ...line, cells: line.cells.map((cell, index) => `${cell} ${units?.[index] ?? ''}`) };
    if (twins) refuseLine(header.number, `دو ستون به «${twins.spec.label}» می‌خورد. فقط یکی را نگه دارید.`);
    const rows = bodyFrom(at + (units ? 2 : 1)).filter((row) => textOf([row]) !== textOf([line]));
    const wide = rows.find(({ cells }) => cells.slice(header.cells.length).some(isNumber));
    if (wide)
      refuseLine(wide.number, 'خانه‌ها از سرستون‌ها بیشتر است. جداکنندهٔ هزارگان را از عددها بردارید.');
    // Names under a heading that we do not know are still the names.
    const unnamed = rows.map(({ number, cells }) => ({
      number,
      cells: cells.map((cell, index) =>
        isNumber(cell) || placed.some((column) => column.index === index) ? '' : cell,
      ),
    }));
    const missing = columns.filter(({ name }) => placed.every((column) => column.name !== name));
    return {
      rows,
      header,
      placed: [...placed, ...placeByOrder(unnamed, missing, isNumber)],
      title: textOf(lines.slice(0, at)),
    };
  }

  const start = lines.findIndex(isData);
  const above = lines.slice(0, Math.max(start, 0));
  const rows = start < 0 ? [] : bodyFrom(start);
  const placed = placeByOrder(rows, inNamedOrder(textOf(above.slice(-1)), columns), isNumber);
  return { rows, placed, title: textOf(above) };
}

function noNumbers(): never {
  throw new PasteError('در این متن عددی پیدا نشد. خانه‌های جدول را کپی کنید و دوباره بچسبانید.');
}

const skippedNote = (lines: Line[]): string[] =>
  lines.length > 0
    ? [`سطرهای عنوان، جمع یا توضیح کنار گذاشته شد: سطر ${lines.map(({ number }) => num(number)).join('، ')}.`]
    : [];

/** Without headings, words that follow the figures may have been meant to qualify them. */
function unreadNote({ rows, placed, header }: Layout): string[] {
  const last = Math.max(...placed.map(({ index }) => index));
  const row = header ? undefined : rows.find(({ cells }) => cells.length > last + 1);
  return row
    ? [
        `${quote(row.cells.slice(last + 1).join(' '))} در سطر ${num(row.number)} خوانده نشد. عددها را بررسی کنید.`,
      ]
    : [];
}

/** Splitting at spaces parts a title such as «طرح ۱۴۰۵» from its year, which would make it a row. */
function withWholeTitle(lines: Line[], isNumber: IsNumber): Line[] {
  const [top, next] = lines;
  const numbers = top?.cells.filter(isNumber) ?? [];
  if (!top || !next || !hasLetters(top) || numbers.length !== 1 || !numbers.every(isYear)) return lines;
  const shape = ({ cells }: Line): string => cells.map(isNumber).join();
  return shape(top) === shape(next) ? lines : [{ ...top, cells: [textOf([top])] }, ...lines.slice(1)];
}

function readLines(all: Line[], list: ListField, isNumber: IsNumber): PastedTable {
  if (Math.max(all.length, widthOf(all) - MAX_COLUMNS) > list.maxRows + SPARE_LINES) tooMany(list);
  const columns = columnsOf(list);
  const titled = list.rowLabel ? withWholeTitle(all, isNumber) : all;
  const lines = list.rowLabel ? runningDown(titled, columns, isNumber) : all;
  const layout = findLayout(lines, columns, isNumber);
  if (!layout.rows.some(({ cells }) => cells.some(isNumber))) noNumbers();
  if (!layout.header) refuseBareLabels(layout.rows, layout.placed, list);

  const notes: string[] = [];
  const total = endsInTotal(layout.rows, layout.placed);
  if (total === 'maybe')
    notes.push('ردیف آخر با جمع ردیف‌های دیگر برابر است. اگر ردیف جمع است، آن را حذف کنید.');
  const rows = inListOrder(
    total === 'sure' ? layout.rows.slice(0, -1) : layout.rows,
    layout.placed,
    list,
    notes,
  );
  if (rows.length > list.maxRows) tooMany(list);

  const numberColumns = layout.placed.filter(({ spec }) => isNumeric(spec));
  const empty = rows.find(({ cells }) => numberColumns.every(({ index }) => !cells[index]));
  if (empty)
    refuseLine(
      empty.number,
      `«${numberColumns[0]?.spec.label ?? list.label}» خالی است. عدد آن را بنویسید یا سطر را پاک کنید.`,
    );

  // A row that lost its name would silently take the first option.
  const [first] = columns;
  if (first?.spec.kind === 'choice' && !first.spec.optional) {
    const index = layout.placed.find(({ name }) => name === first.name)?.index ?? -1;
    const unnamed = rows.find(({ cells }) => !cells[index]);
    if (unnamed) refuseLine(unnamed.number, `«${first.spec.label}» خالی است. آن را هم بنویسید.`);
  }

  const kept = new Set(rows);
  const skipped = lines.filter((line) => line.number !== layout.header?.number && !kept.has(line));
  if (lines === titled) notes.push(...skippedNote(skipped), ...unreadNote(layout));
  return { kind: 'rows', rows: readRows({ ...layout, rows }, isNumber), notes };
}

/** Undefined for a spreadsheet's cells, a table with headings, or a list whose names hold no numbers. */
function readSentences(text: string, list: ListField, isNumber: IsNumber): PastedTable | undefined {
  const columns = columnsOf(list);
  const [first] = columns;
  const isName = first?.spec.kind === 'text' && first.spec.isName;
  if (!isName || text.includes('\t')) return undefined;
  const lines = splitLines(text, '\t', isNumber);
  if (lines.length > list.maxRows + SPARE_LINES) tooMany(list);
  const isHeader = (line: Line): boolean =>
    !/[\d۰-۹٠-٩]/.test(textOf([line])) &&
    placeByHeadings({ ...line, cells: textOf([line]).split(/[,،;؛|]/, MAX_COLUMNS) }, columns).placed.length >
      1;
  if (lines.some(isHeader)) return undefined;

  const sentences = layOutSentences(lines, columns, isName, isNumber);
  if (sentences.length === 0) noNumbers();
  if (sentences.length > list.maxRows) tooMany(list);
  const skipped = lines.filter(({ number }) => sentences.every(({ row }) => row.number !== number));
  const title = textOf(skipped);
  return {
    kind: 'rows',
    rows: sentences.flatMap(({ row, placed }) => readRows({ rows: [row], placed, title }, isNumber)),
    notes: skippedNote(skipped),
  };
}

/** Reads cells copied from a spreadsheet, a CSV file or a message as the rows of a list. */
export function readPastedTable(list: ListField, text: string): PastedTable {
  if (text.length > MAX_PASTE_LENGTH) {
    return {
      kind: 'error',
      message: `متن از ${num(MAX_PASTE_LENGTH)} نویسه بلندتر است. فقط خود جدول را بچسبانید.`,
    };
  }
  const specs = Object.values(list.columns);
  const numeric = specs.filter(isNumeric);
  const known = new Map<string, boolean>();
  const isNumber: IsNumber = (cell) => {
    const answer = known.get(cell) ?? isNumberCell(cell, numeric);
    known.set(cell, answer);
    return answer;
  };

  let message = '';
  for (const separator of separatorsOf(text, specs.length, isNumber)) {
    try {
      return (
        readSentences(text, list, isNumber) ??
        readLines(splitLines(text, separator, isNumber), list, isNumber)
      );
    } catch (error) {
      if (!(error instanceof PasteError)) throw error;
      message ||= error.message;
    }
  }
  return { kind: 'error', message };
}
