import { num } from '@pargar/calculators';
import { toolStrings } from '../../../strings/tools';

export interface Axis {
  low: number;
  high: number;
  ticks: number[];
}

/** Round ticks over the values' range. `widen` stretches the axis to the ticks just outside it. */
export function axisOf(values: readonly number[], widen = true): Axis {
  let low = values.reduce((least, value) => Math.min(least, value), values[0] ?? 0);
  let high = values.reduce((most, value) => Math.max(most, value), low);
  const size = Math.max(Math.abs(low), Math.abs(high));
  if (high - low <= Math.max(size * 1e-13, 1e-300)) {
    const margin = size < 1e-300 ? 1 : size / 2;
    [low, high] = [low - margin, high + margin];
  }
  const rough = (high - low) / 5;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 2.5, 5].find((multiple) => multiple * power >= rough) ?? 10);
  const first = (widen ? Math.floor : Math.ceil)(low / step);
  const last = (widen ? Math.ceil : Math.floor)(high / step);
  const ticks = Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
  return { low: Math.min(low, first * step), high: Math.max(high, last * step), ticks };
}

export type Scale = (value: number) => number;

export const scaleOf =
  ({ low, high }: Omit<Axis, 'ticks'>, from: number, to: number): Scale =>
  (value) =>
    Math.round((from + ((value - low) / (high - low)) * (to - from)) * 100) / 100;

/** Short tick labels, and the word («میلیون») that they leave to the axis's caption. */
export function shortTicks({ low, high }: Axis): { word: string; label: (tick: number) => string } {
  const thousands = Math.floor(Math.log10(Math.max(Math.abs(low), Math.abs(high)) / 2) / 3);
  const word = toolStrings.chart.scales[thousands] ?? '';
  return { word, label: (tick) => num(word ? tick / 1000 ** thousands : tick, { digits: 4 }) };
}
