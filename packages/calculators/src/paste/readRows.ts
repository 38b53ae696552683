import { foldText } from '@pargar/persian';
import { isNumeric, unitKey } from '../model';
import type { NumericField, Preset, TextField } from '../model';
import { marksOf, quote, readChoiceCell, readNumberCell, refuseLine, refuseUnit, suffixOf } from './cells';
import type { Marks, NumberStyle } from './cells';
import { isDerived } from './columns';
import type { Placed } from './columns';
import type { IsNumber, Line } from './grid';
import { currencyNamedIn, isSizeUnit, scaleNamedIn, suitsColumn, unitNamedIn } from './measures';

export interface Layout {
  rows: Line[];
  placed: Placed[];
  header?: Line;
  /** Whatever stands above the rows, headings aside. */
  title: string;
}

/** Any other scale in a title is that of the prices. */
const PEOPLE_SCALE = /(هزار|میلیون).?نفر/;

function styleOf({ header, title }: Layout, spec: NumericField, index: number, marks: Marks): NumberStyle {
  const heading = header?.cells[index]?.trim() ?? '';
  const bracketed = /[([](.*)[)\]]/.exec(heading)?.[1] ?? '';
  if (header && isSizeUnit(bracketed) && !suitsColumn(bracketed, spec))
    refuseUnit(header.number, bracketed, spec);
  if (header && isDerived(heading)) {
    refuseLine(header.number, `${quote(heading)} خودِ «${spec.label}» نیست. ستون اصلی را بچسبانید.`);
  }
  return {
    ...marks,
    unit: unitNamedIn(heading, spec) ?? unitNamedIn(title, spec),
    // «ارقام به میلیون ریال» is a scale, but «وام ۵۰۰ میلیون تومانی» is not.
    scale:
      scaleNamedIn(heading) ||
      (spec.kind === 'number' && !(spec.integer && PEOPLE_SCALE.test(title))
        ? 0
        : scaleNamedIn(title.replace(/[\d۰-۹]\s*\S+/g, ''))),
  };
}

/** A column of plain amounts has no picker to hold each row's currency. */
function requireOneCurrency(rows: Line[], index: number): void {
  const named = rows
    .map(({ number, cells }) => ({ number, currency: currencyNamedIn(suffixOf(cells[index] ?? '')) }))
    .filter(({ currency }) => currency >= 0);
  const other = named.find(({ currency }) => currency !== named[0]?.currency);
  if (other) refuseLine(other.number, 'واحد پول با سطرهای قبل فرق دارد. همهٔ مبلغ‌ها را با یک واحد بنویسید.');
}

/** Bills of steel often give the family and the size a column each. */
function withSize(cell: string, { cells }: Line, { isName }: TextField, header?: Line): string {
  if (!isName || !header || isName(cell)) return cell;
  const size = cells[header.cells.findIndex((heading) => /^(سایز|نمره|size)/.test(foldText(heading)))];
  return size && isName(`${cell} ${size}`) ? `${cell} ${size}` : cell;
}

export function readRows(layout: Layout, isNumber: IsNumber): Preset[] {
  const { rows, placed, header } = layout;
  const marks = marksOf(rows.flatMap(({ cells }) => cells.filter(isNumber)));
  const presets = rows.map((): Record<string, string | undefined> => ({}));
  for (const { name, spec, index } of placed) {
    const style = isNumeric(spec) && styleOf(layout, spec, index, marks);
    if (spec.kind === 'decimal') requireOneCurrency(rows, index);
    rows.forEach((line, row) => {
      const cell = line.cells[index];
      const preset = presets[row];
      if (!cell || !preset) return;
      if (spec.kind === 'choice') preset[name] = readChoiceCell(cell, line.number, spec);
      else if (spec.kind === 'text') preset[name] = withSize(cell, line, spec, header);
      else if (style) {
        const { text, unit } = readNumberCell(cell, line.number, spec, style);
        preset[name] = text;
        if (unit) preset[unitKey(name)] = unit.id;
      }
    });
  }
  return presets;
}
