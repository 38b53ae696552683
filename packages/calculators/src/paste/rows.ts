import { foldText, toLatinDigits } from '@pargar/persian';
import { isNumeric } from '../model';
import type { ListField } from '../model';
import { plainValue, quote, refuseLine } from './cells';
import { stepOf } from './columns';
import type { Placed } from './columns';
import { columnOf, widthOf } from './grid';
import type { Line } from './grid';
import { unitNamedIn } from './measures';

const TOTAL = /^((جمع|مجموع|سرجمع|(grand |sub ?)?totals?|sum)([ :].*)?|کل|همه سنین|تمام سنین|all ages)$/;

export const isLabelledTotal = ({ cells }: Line): boolean =>
  cells.some((cell) => /^[^\d۰-۹(−-]/.test(cell) && TOTAL.test(foldText(cell)));

/** No figures and no row label: only units, or dashes in their place. */
export function isUnitsLine({ cells }: Line, placed: Placed[]): boolean {
  if (cells.some((cell) => plainValue(cell) !== undefined)) return false;
  const namesUnit = placed.some(
    ({ spec, index }) => isNumeric(spec) && unitNamedIn(cells[index] ?? '', spec),
  );
  return namesUnit || (cells.length > 1 && cells.every((cell) => /^(-?|[([].*[)\]])$/.test(cell)));
}

/** 'sure' when the last row can only be the sum of the others, 'maybe' when it could be data too. */
export function endsInTotal(rows: Line[], placed: Placed[]): 'sure' | 'maybe' | 'no' {
  const last = rows[rows.length - 1];
  const others = rows.slice(0, -1);
  if (!last || others.length < 2) return 'no';
  const summed = placed.filter(({ spec, index }) => isNumeric(spec) && last.cells[index]);
  const addsUp = summed.every(({ index }) => {
    const total = plainValue(last.cells[index] ?? '') ?? NaN;
    const sum = columnOf(others, index).reduce((soFar, cell) => soFar + (plainValue(cell) ?? 0), 0);
    return total !== 0 && Math.abs(sum - total) <= Math.abs(total) * 1e-9;
  });
  if (summed.length === 0 || !addsUp) return 'no';
  const lacksLabel = last.cells.some((cell, index) => cell === '' && columnOf(others, index).every(Boolean));
  if (lacksLabel) return 'sure';
  if (last.cells.filter(Boolean).length > summed.length) return 'no';
  return summed.length > 1 && others.length > 2 ? 'sure' : 'maybe';
}

function leadingNumber(label: string): number | undefined {
  if (/^\d+$/.test(label)) return Number(label);
  if (/کمتر|زیر|under|</.test(foldText(label))) return 0;
  // Persian tables often hold «۴-۰» for 0 to 4, so that it reads right to left.
  const numbers = toLatinDigits(label)
    // Excel turns the age groups 5-9 and 10-14 into dates.
    .replace(/^(0?9-May|May-0?9)$/, '5')
    .replace(/^(14-Oct|Oct-14)$/, '10')
    .replace(/[,٬]/g, '')
    .match(/\d+(\.0+\b)?/g);
  return numbers ? Math.min(...numbers.map(Number)) : undefined;
}

/** Years or ages with no figures beside them would otherwise pass for the figures. */
export function refuseBareLabels(rows: Line[], placed: Placed[], { rowLabel, rowName }: ListField): void {
  const [top] = rows;
  const first = placed.find(({ index }) => index === top?.cells.findIndex((cell) => /[\d۰-۹٠-٩]/.test(cell)));
  if (!rowLabel || !top || !first) return;
  const [start = 0, next = 1] = [0, 1].map((row) => leadingNumber(rowLabel(row, rows.length + 1)));
  const step = stepOf(columnOf(rows, first.index));
  if (step === next - start && (step === 1 || plainValue(top.cells[first.index] ?? '') === start)) {
    refuseLine(
      top.number,
      `این عددها شمارهٔ ${rowName} به نظر می‌رسند. ستون «${first.spec.label}» را هم با سرستونش بچسبانید.`,
    );
  }
}

/**
 * Where a row's place is its meaning, the table's own labels (years, age groups) must agree with the list's.
 * A table that runs backwards is turned round.
 */
export function inListOrder(
  rows: Line[],
  placed: Placed[],
  { rowLabel }: ListField,
  notes: string[],
): Line[] {
  if (!rowLabel) return rows;
  const firstPlaced = Math.min(...placed.map(({ index }) => index));
  const candidates = Array.from({ length: widthOf(rows) }, (_, index) => index).filter(
    (index) =>
      placed.every((column) => column.index !== index) &&
      columnOf(rows, index).every((cell) => leadingNumber(cell) !== undefined),
  );
  const expected = rows.map((_, row) => leadingNumber(rowLabel(row, rows.length)) ?? row);
  const [start = 0, next = start + 1] = expected;

  const attempts = candidates.map((index) => {
    const key = (line?: Line): number => leadingNumber(line?.cells[index] ?? '') ?? 0;
    const ordered = key(rows[0]) > key(rows[rows.length - 1]) ? [...rows].reverse() : rows;
    // Periods may be counted from any year, but an age is an age.
    const shift = next - start === 1 ? key(ordered[0]) - start : 0;
    return {
      index,
      ordered,
      shift,
      stray: ordered.findIndex((line, row) => key(line) - shift !== expected[row]),
    };
  });
  const best =
    attempts.find(({ stray }) => stray < 0) ?? attempts.filter(({ index }) => index < firstPlaced).pop();
  if (!best) return rows;

  const label = (row: number): string => quote(best.ordered[row]?.cells[best.index] ?? '');
  const stray = best.ordered[best.stray];
  if (stray) {
    const wanted = rowLabel(best.stray, rows.length + 1);
    refuseLine(
      stray.number,
      `${label(best.stray)} به جای «${wanted}» آمده است. ردیف‌ها را پشت سر هم و بی‌جاافتادگی بنویسید.`,
    );
  }
  if (best.shift !== 0) notes.push(`ردیف ${label(0)} همان «${rowLabel(0, rows.length)}» گرفته شد.`);
  return best.ordered;
}
