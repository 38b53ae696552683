import type { Preset } from './entries';

/** A number is rounded only for display. A bigint is rials, shown in the unit that the user typed money in. */
export type Value = string | number | bigint;

export interface Precision {
  /** At most this many decimals. */
  decimals?: number;
  /** At most this many significant digits, 5 if absent. Whole digits are never rounded away. */
  digits?: number;
}

export type Tone = 'good' | 'bad';

export interface Reading extends Precision {
  label: string;
  value: Value;
  /** Money brings its own. */
  unit?: string;
  note?: string;
}

/** The headline answer. Set `ltr` for a formula; each line of its text is shown on a line of its own. */
export interface FigureBlock extends Reading {
  kind: 'figure';
  ltr?: boolean;
  /** 'bad' for "no answer": past a table's end, or no unique solution. */
  tone?: Tone;
}

export interface ResultRow extends Reading {
  /** A Latin symbol or short formula beside the label. */
  symbol?: string;
  strong?: boolean;
  tone?: Tone;
}

interface RowsBlock {
  kind: 'rows';
  title?: string;
  rows: readonly ResultRow[];
}

interface TableColumn extends Precision {
  label: string;
  unit?: string;
}

/** Cells stay raw, and only those on the screen are formatted. */
export interface TableBlock {
  kind: 'table';
  title?: string;
  columns: readonly TableColumn[];
  rows: readonly (readonly Value[])[];
  totals?: readonly Value[];
  /** The index of the row that was chosen. */
  highlight?: number;
}

export interface Step {
  /** Persian prose. */
  text: string;
  /** Left to right, written with the `f` tag; may have several lines. */
  formula?: string;
}

export interface StepsBlock {
  kind: 'steps';
  steps: readonly Step[];
}

export interface WarningBlock {
  kind: 'warning';
  text: string;
  /** 'info' for an assumption worth knowing; otherwise a limit was passed. */
  tone?: 'info';
}

export interface Point {
  x: number;
  y: number;
}

interface Series {
  label: string;
  values: readonly (number | bigint)[];
}

export interface GraphBlock {
  kind: 'graph';
  title?: string;
  /** From `sample`. */
  curves: readonly { label?: string; points: readonly Point[] }[];
  /** A mark without a label shows its coordinates. */
  marks?: readonly (Point & { label?: string })[];
  xLabel?: string;
  yLabel?: string;
}

export interface SeriesBlock {
  kind: 'bars' | 'stackedBars';
  title?: string;
  categories: readonly (string | number)[];
  series: readonly Series[];
  unit?: string;
}

export interface PyramidBlock {
  kind: 'pyramid';
  title?: string;
  /** Head counts, youngest first. */
  groups: readonly { label: string; male: number; female: number }[];
}

export interface CashFlowBlock {
  kind: 'cashFlow';
  title?: string;
  /** From period 0. */
  flows: readonly (number | bigint)[];
}

export type ChartBlock = GraphBlock | SeriesBlock | PyramidBlock | CashFlowBlock;

/** A button that opens another tool, filled in. */
export interface HandOverBlock {
  kind: 'handOver';
  label: string;
  toolId: string;
  preset: Preset;
}

export type PlainBlock =
  FigureBlock | RowsBlock | TableBlock | StepsBlock | WarningBlock | ChartBlock | HandOverBlock;

/** Two to four views of a long result, one at a time. */
export interface TabsBlock {
  kind: 'tabs';
  tabs: readonly { label: string; blocks: readonly PlainBlock[] }[];
}

export type Block = PlainBlock | TabsBlock;

export const flattenBlocks = (blocks: readonly Block[]): PlainBlock[] =>
  blocks.flatMap((block) => (block.kind === 'tabs' ? block.tabs.flatMap((tab) => tab.blocks) : [block]));

export function sample(curve: (x: number) => number, from: number, to: number, steps = 80): Point[] {
  return Array.from({ length: steps + 1 }, (_, step) => {
    const x = from + ((to - from) * step) / steps;
    return { x, y: curve(x) };
  });
}
