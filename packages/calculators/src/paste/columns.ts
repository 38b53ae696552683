import { foldKey, foldText } from '@pargar/persian';
import { isNumeric } from '../model';
import type { ColumnField, ListField } from '../model';
import { plainValue, refuseLine, suffixOf } from './cells';
import { columnOf, widthOf } from './grid';
import type { IsNumber, Line } from './grid';
import { scaleNamedIn, suitsColumn } from './measures';

export interface Column {
  name: string;
  spec: ColumnField;
  headings: string[];
}

/** A list's column, and where it is in the pasted table. */
export interface Placed extends Column {
  index: number;
}

export const columnsOf = (list: ListField): Column[] =>
  Object.entries(list.columns).map(([name, spec]) => ({
    name,
    spec,
    headings: [spec.label, name, ...(list.headings?.[name] ?? [])],
  }));

const spaced = (text: string): string => ` ${foldText(text.replace(/[()[\]:،,_/-]/g, ' '))} `;

/** A running total or a discounted figure is named after the column that it is worked out from. */
export const isDerived = (heading: string): boolean =>
  /تجمعی|انباشته|تنزیل|cumul|discounted/.test(foldText(heading));

/** 0 when the cell does not name the column; higher for a closer name. */
function closeness(cell: string, { headings, spec }: Column): number {
  const bare = cell.replace(/[([].*/, '');
  if (foldKey(bare) === '') return 0;
  return Math.max(
    ...headings.map((heading) => {
      if (foldKey(heading) === foldKey(bare)) return 1000;
      if (spaced(cell).includes(spaced(heading))) return isDerived(cell) ? 0.5 : 100 + heading.length;
      // Half a name is too little for a column that may be absent: «سرانه» is not «سرانهٔ معیار».
      return !spec.optional && spaced(heading).startsWith(spaced(bare)) ? 1 : 0;
    }),
  );
}

/** The columns that a line names. Each takes the closest heading; two equally close ones are `twins`. */
export function placeByHeadings(line: Line, columns: Column[]): { placed: Placed[]; twins?: Column } {
  const matches = columns
    .flatMap((column) => line.cells.map((cell, index) => ({ column, index, score: closeness(cell, column) })))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const taken: typeof matches = [];
  for (const match of matches) {
    if (!taken.some(({ column, index }) => column === match.column || index === match.index))
      taken.push(match);
  }
  const twin = matches.find(
    (match) =>
      taken.every(({ index }) => index !== match.index) &&
      taken.some(({ column, score }) => column === match.column && score === match.score),
  );
  return { placed: taken.map(({ column, index }) => ({ ...column, index })), twins: twin?.column };
}

/** The columns in the order in which a line of running text names them, if it names them all. */
export function inNamedOrder(text: string, columns: Column[]): Column[] {
  const words = spaced(text);
  const position = ({ headings }: Column): number =>
    Math.max(...headings.map((heading) => words.indexOf(spaced(heading))));
  return columns.every((column) => position(column) >= 0)
    ? [...columns].sort((a, b) => position(a) - position(b))
    : columns;
}

/** The constant step of a column such as 1, 2, 3 or 0, 5, 10. */
export function stepOf(cells: string[]): number | undefined {
  const values = cells.filter(Boolean).map((cell) => plainValue(cell) ?? NaN);
  const [first = NaN, second = NaN] = values;
  const step = second - first;
  return Number.isInteger(first) && values.every((value, row) => value === first + row * step)
    ? step
    : undefined;
}

/** Without headings, numbers go to the number columns in order, and words to the others. */
export function placeByOrder(rows: Line[], columns: Column[], isNumber: IsNumber): Placed[] {
  const filled = Array.from({ length: widthOf(rows) }, (_, index) => index).filter((index) =>
    columnOf(rows, index).some(Boolean),
  );
  const numbers = filled.filter((index) => {
    const cells = columnOf(rows, index).filter(Boolean);
    return cells.filter(isNumber).length * 2 >= cells.length;
  });
  const words = filled.filter((index) => !numbers.includes(index));
  const numberColumns = columns.filter(({ spec }) => isNumeric(spec));
  const wordColumns = columns.filter(({ spec }) => !isNumeric(spec));

  const [first = 0] = numbers;
  const step = Math.abs(stepOf(columnOf(rows, first)) ?? 0);
  const spare = numbers.length > numberColumns.length;
  const beforeNames = numbers.length > 1 && first < (words[0] ?? -1);
  if (spare ? step === 1 || step === 5 : beforeNames && step === 1) numbers.shift();
  if (numbers.length > numberColumns.length) {
    const names = columns.map(({ spec }) => `«${spec.label}»`).join('، ');
    const widest = rows.find(({ cells }) => cells.length === widthOf(rows));
    refuseLine(
      widest?.number ?? 1,
      `ستون‌های عددی بیش از نیاز است. فقط ${names} را بچسبانید یا سرستون بگذارید.`,
    );
  }

  // «۶ متری» is a length wherever it stands.
  const byUnit: Placed[] = [];
  const isFree = ({ name }: Column): boolean => byUnit.every((column) => column.name !== name);
  for (const index of numbers) {
    const suffix = suffixOf(columnOf(rows, index).find(Boolean) ?? '');
    if (suffix === '' || scaleNamedIn(suffix) > 0) continue;
    const [only, other] = numberColumns.filter(({ spec }) => isNumeric(spec) && suitsColumn(suffix, spec));
    if (only && !other && isFree(only)) byUnit.push({ ...only, index });
  }
  const free = numberColumns.filter(isFree);
  const bare = numbers.filter((index) => byUnit.every((column) => column.index !== index));

  // Too few numbers go to the columns that cannot do without one.
  const needed = free.filter(({ spec }) => !spec.optional && spec.default === undefined);
  const takers = bare.length <= needed.length ? needed : free;
  // In «دیوار ۱ ۲۳ ۲٫۲» the ۱ may end the name, and an optional column would hide that it is one number too many.
  const afterFreeName = wordColumns[0]?.spec.optional && bare[0] === (words[0] ?? NaN) + 1;
  const counts = columnOf(rows, bare[0] ?? 0).every((cell) => /^[1-9۱-۹١-٩]$/.test(cell));
  if (takers === free && afterFreeName && counts) {
    refuseLine(
      rows[0]?.number ?? 1,
      'معلوم نیست عدد اول بخشی از نام است یا نه. آن را بردارید یا سرستون بگذارید.',
    );
  }
  const pair = (wanted: Column[], found: number[]): Placed[] =>
    found.flatMap((index, order) => (wanted[order] ? [{ ...wanted[order], index }] : []));
  return [...pair(wordColumns, words), ...byUnit, ...pair(takers, bare)];
}
