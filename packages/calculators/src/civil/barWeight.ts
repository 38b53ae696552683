import type { SteelSection } from './steelSections';

export const STOCK_BAR_LENGTH = 12;

export interface Bars {
  section: SteelSection;
  /** m */
  length: number;
  count: number;
}

/** Weights in kg, lengths in m, the surface to paint in m². */
export interface BarListWeight {
  lines: (Bars & { barWeight: number; weight: number })[];
  weight: number;
  count: number;
  length: number;
  paint: number;
}

/** Nominal weight: kg/m × length × count. */
export function barListWeight(list: readonly Bars[]): BarListWeight {
  const lines = list.map((bars) => {
    const barWeight = bars.section.mass * bars.length;
    return { ...bars, barWeight, weight: barWeight * bars.count };
  });
  const total = (of: (line: (typeof lines)[number]) => number): number =>
    lines.reduce((sum, line) => sum + of(line), 0);
  return {
    lines,
    weight: total((line) => line.weight),
    count: total((line) => line.count),
    length: total((line) => line.length * line.count),
    paint: total((line) => line.section.paint * line.length * line.count),
  };
}
