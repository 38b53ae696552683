import { dsvFormat } from 'd3-dsv';

export interface Line {
  /** As the user counts it, from 1. */
  number: number;
  cells: string[];
}

export type IsNumber = (cell: string) => boolean;

const SPACES = ' ';
const MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** A Markdown or text table's rule, or Excel's line that names the separator. */
const DECORATION = /^([-=:+_]{3,}|sep=.?|```\w*)$/;

/** The separators worth trying, likeliest first. A comma may also be a thousands mark. */
export function separatorsOf(text: string, columnCount: number, isNumber: IsNumber): string[] {
  if (text.includes('\t')) return ['\t'];
  const plain = [';', '؛', '|'].filter((mark) => text.includes(mark));
  const commas = [',', '،'].filter((mark) => text.includes(mark));
  const words = text.split(/[\s"]+/).filter((word) => !isNumber(word));
  const parting = commas.filter((mark) => words.some((word) => word.includes(mark)));
  // A mark inside a word with digits belongs to the table; any other may be a title's punctuation.
  const sure = [...plain, ...parting].find((mark) =>
    words.some((word) => word.slice(1, -1).includes(mark) && /[\d۰-۹٠-٩]/.test(word)),
  );
  if (sure) return [sure];
  return [...new Set([...plain, ...parting, SPACES, ...(columnCount > 1 ? commas : [])])];
}

const MOST_WORDS_IN_A_UNIT = 3;

/** How many words the number at `at` takes with its unit, as in «۱۲ هزار متر مربع». */
function numberLength(words: string[], at: number, isNumber: IsNumber): number {
  let length = 1;
  for (
    let more = 1;
    more <= MOST_WORDS_IN_A_UNIT && /^[^\d۰-۹٠-٩(+−–-]/.test(words[at + more] ?? '');
    more++
  ) {
    if (isNumber(words[at + more] ?? '')) break;
    if (isNumber(words.slice(at, at + more + 1).join(' '))) length = more + 1;
  }
  return length;
}

/** Each number is a cell with its unit, and the words between numbers make one cell. */
export function splitAtSpaces(line: string, isNumber: IsNumber): string[] {
  const words =
    line
      .replace(/([\d۰-۹٠-٩]) ?(تا|و) /g, '$1\u00a0$2\u00a0')
      .replace(/منف[یي] (?=[\d۰-۹٠-٩])/g, '-')
      .match(/ ? ?[^ ]+/g) ?? [];
  const bare = words.map((word) => word.replace(/^ *"?|"$/g, ''));
  const cells: string[] = [];
  let inWords = false;
  for (let at = 0; at < bare.length;) {
    const isWord = !isNumber(bare[at] ?? '');
    const end = at + (isWord ? 1 : numberLength(bare, at, isNumber));
    const cell = bare.slice(at, end).join(' ');
    // Two spaces part even words.
    cells.push(isWord && inWords && !words[at]?.startsWith('  ') ? `${cells.pop()} ${cell}` : cell);
    inWords = isWord;
    at = end;
  }
  return cells;
}

/** The lines that hold anything, without their trailing empty cells. */
export function splitLines(text: string, separator: string, isNumber: IsNumber): Line[] {
  const clean = text.replace(MARKS, '').replace(/\r\n?/g, '\n');
  const rows =
    separator === SPACES
      ? clean.split('\n').map((line) => splitAtSpaces(line, isNumber))
      : dsvFormat(separator).parseRows(clean);
  const lines: Line[] = [];
  let number = 1;
  for (const row of rows) {
    const cells = row.map((cell) => cell.replace(/\s+/g, ' ').trim());
    while (cells[cells.length - 1] === '') cells.pop();
    if (cells.length > 0 && !DECORATION.test(cells.join(''))) lines.push({ number, cells });
    number += row.join('').split('\n').length;
  }
  return lines;
}

export const widthOf = (lines: readonly Line[]): number =>
  lines.reduce((width, { cells }) => Math.max(width, cells.length), 0);

export const columnOf = (lines: readonly Line[], index: number): string[] =>
  lines.map(({ cells }) => cells[index] ?? '');

/** Turns a table that runs across into one that runs down. */
export const transpose = (lines: readonly Line[]): Line[] =>
  Array.from({ length: widthOf(lines) }, (_, index) => ({
    number: lines[lines.length - 1]?.number ?? 1,
    cells: columnOf(lines, index),
  })).filter(({ cells }) => cells.some(Boolean));
