import { toLatinDigits } from '@pargar/persian';
import { isNumeric } from '../model';
import { isYear, plainValue, quote, refuseLine, suffixOf } from './cells';
import { inNamedOrder, placeByOrder } from './columns';
import type { Column, Placed } from './columns';
import { splitAtSpaces } from './grid';
import type { IsNumber, Line } from './grid';
import { isLabelledTotal } from './rows';

const MOST_WORDS_IN_A_NAME = 5;
const MOST_WORDS_IN_A_LINE = 16;
const BULLET = /^\s*[\d۰-۹٠-٩]+\s*[-.)](?![\d۰-۹٠-٩])/;
const PUNCTUATION = /^([-–—_x×*•=.]|تا)?$/;

function wordsOf({ cells }: Line, isNumber: IsNumber): string[] {
  return cells
    .join(' ')
    .replace(BULLET, '')
    .split(/[\s:;؛،|"]+/)
    .flatMap((word) => (isNumber(word) ? word : word.split(',')))
    .filter((word) => !PUNCTUATION.test(word));
}

const DATE_OR_TIME = /\d+[/.-]\d+[/.-]\d+|\d+:\d\d/g;

/** A greeting or a title may carry a date, but any other number belongs to an item. */
const holdsFigure = ({ cells }: Line): boolean =>
  (toLatinDigits(cells.join(' ')).replace(DATE_OR_TIME, '').match(/\d+/g) ?? []).some(
    (digits) => !isYear(digits),
  );

/** The longest name at the first place that has one. */
function findName(
  words: string[],
  isName: (text: string) => boolean,
  isNumber: IsNumber,
): [number, number] | undefined {
  for (const [from, word] of words.slice(0, MOST_WORDS_IN_A_LINE).entries()) {
    if (isNumber(word)) continue;
    for (let to = Math.min(words.length, from + MOST_WORDS_IN_A_NAME); to > from; to--) {
      if (isName(words.slice(from, to).join(' '))) return [from, to];
    }
  }
  return undefined;
}

/**
 * Lays out a message whose names hold numbers themselves, such as «۲۰ شاخه تیرآهن ۱۸». Each line has its own
 * order. A word that is left over may change the meaning («سبک», «دوبل»), so it is refused.
 */
export function layOutSentences(
  lines: Line[],
  columns: Column[],
  isName: (text: string) => boolean,
  isNumber: IsNumber,
): { row: Line; placed: Placed[] }[] {
  const sentences: { row: Line; placed: Placed[] }[] = [];
  const label = columns.find(({ spec }) => !isNumeric(spec))?.spec.label;
  let ordered = columns;
  for (const line of lines) {
    const words = wordsOf(line, isNumber);
    const span = findName(words, isName, isNumber);
    if (!span) {
      if (!isLabelledTotal(line) && holdsFigure(line)) {
        refuseLine(
          line.number,
          `«${label}» در ${quote(words.join(' '))} شناخته نشد. آن را درست یا پاک کنید.`,
        );
      }
      ordered = inNamedOrder(words.join(' '), ordered);
      continue;
    }

    const cellsOf = (part: string[]): string[] => splitAtSpaces(part.join(' '), isNumber).filter(Boolean);
    const [before, after] = [cellsOf(words.slice(0, span[0])), cellsOf(words.slice(span[1]))];
    const stray = [...before, ...after].find((cell) => !isNumber(cell));
    if (stray) refuseLine(line.number, `${quote(stray)} خوانده نشد. فقط «${label}» و عددهایش را بنویسید.`);

    const isBare = (cell: string): boolean => suffixOf(cell) === '';
    const [leading] = before;
    if (leading && isBare(leading) && after.length > 0 && plainValue(leading) === sentences.length + 1) {
      before.shift();
    }
    if (before.some(isBare) && after.some(isBare)) {
      refuseLine(line.number, 'معلوم نیست هر عدد چیست. واحد هر عدد را کنارش بنویسید.');
    }
    const row = { number: line.number, cells: [words.slice(...span).join(' '), ...after, ...before] };
    sentences.push({ row, placed: placeByOrder([row], ordered, isNumber) });
  }
  return sentences;
}
