/** J/(kg·K) */
export const AIR_SPECIFIC_HEAT = 1006;

export interface Surface {
  /** W/(m²·K) */
  u: number;
  /** Net, m². */
  area: number;
  /** The temperature on its other side, °C. */
  beyond: number;
}

export interface HeatedSpace {
  /** °C */
  inside: number;
  outside: number;
  /** m */
  altitude: number;
  surfaces: readonly Surface[];
  /** m³ */
  volume: number;
  /** Per hour. */
  airChanges: number;
  /** 0.1 is 10 %. */
  margin: number;
}

/** Losses in W. */
export interface HeatLoss {
  fabric: number;
  /** kg/m³ */
  airDensity: number;
  infiltration: number;
  total: number;
}

/** Q = U·A·(Ti − T_beyond) in W. It is negative beside a warmer space. */
export const surfaceLoss = ({ u, area, beyond }: Surface, inside: number): number =>
  u * area * (inside - beyond);

/** Steady loss through the surfaces and by air change, with air as dense as the standard atmosphere's. */
export function heatLoss(space: HeatedSpace): HeatLoss {
  const fabric = space.surfaces.reduce((sum, surface) => sum + surfaceLoss(surface, space.inside), 0);
  const airDensity = 1.2 * (1 - 2.25577e-5 * space.altitude) ** 5.2559;
  const airFlow = (space.airChanges * space.volume) / 3600;
  const infiltration = airDensity * AIR_SPECIFIC_HEAT * airFlow * (space.inside - space.outside);
  return { fabric, airDensity, infiltration, total: (fabric + infiltration) * (1 + space.margin) };
}

export type BuildingElement = 'wall' | 'roof' | 'floor';

/** m²·K/W */
export const INSIDE_RESISTANCES: Record<BuildingElement, number> = { wall: 0.13, roof: 0.1, floor: 0.17 };
export const OUTSIDE_RESISTANCE = 0.04;

export interface Layer {
  /** m */
  thickness: number;
  /** W/(m·K) */
  conductivity: number;
}

/** U = 1/(Rsi + Σ thickness/λ + Rse), in W/(m²·K). */
export function uValue(element: BuildingElement, layers: readonly Layer[]): number {
  const films = INSIDE_RESISTANCES[element] + OUTSIDE_RESISTANCE;
  return 1 / layers.reduce((sum, layer) => sum + layer.thickness / layer.conductivity, films);
}
