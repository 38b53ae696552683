import { within } from '../engineering/limits';

export interface Water {
  /** kg/m³ */
  density: number;
  /** J/(kg·K) */
  specificHeat: number;
  /** Pa·s */
  viscosity: number;
}

export const WATER_RANGE = { min: 5, max: 120 } as const;
const STEP = 5;

/** Liquid water at 3 bar absolute, every 5 °C of `WATER_RANGE`, from CoolProp 6.7.0. */
const ROWS: readonly (readonly [density: number, specificHeat: number, centipoise: number])[] = [
  [1000.1, 4204.2, 1.518],
  [999.8, 4194.4, 1.306],
  [999.2, 4187.8, 1.137],
  [998.3, 4183.4, 1.002],
  [997.14, 4180.7, 0.89],
  [995.74, 4179.3, 0.7972],
  [994.12, 4178.7, 0.7191],
  [992.3, 4178.9, 0.6528],
  [990.3, 4179.7, 0.5958],
  [988.12, 4180.9, 0.5466],
  [985.78, 4182.5, 0.5037],
  [983.28, 4184.5, 0.4661],
  [980.64, 4186.9, 0.433],
  [977.85, 4189.6, 0.4036],
  [974.93, 4192.8, 0.3775],
  [971.88, 4196.3, 0.3541],
  [968.7, 4200.3, 0.3331],
  [965.4, 4204.8, 0.3142],
  [961.98, 4209.7, 0.2971],
  [958.44, 4215.2, 0.2816],
  [954.79, 4221.3, 0.2675],
  [951.02, 4228, 0.2547],
  [947.15, 4235.3, 0.2429],
  [943.16, 4243.3, 0.2321],
];

/** Interpolates linearly at a temperature in °C. Gives nothing outside `WATER_RANGE`. */
export function waterAt(temperature: number): Water | undefined {
  if (!within(temperature, WATER_RANGE.min, WATER_RANGE.max)) return undefined;
  const position = (temperature - WATER_RANGE.min) / STEP;
  const index = Math.min(Math.trunc(position), ROWS.length - 2);
  const [below, above] = ROWS.slice(index, index + 2);
  if (!below || !above) return undefined;
  const between = (column: 0 | 1 | 2): number =>
    below[column] + (position - index) * (above[column] - below[column]);
  return { density: between(0), specificHeat: between(1), viscosity: between(2) / 1000 };
}
