import type { CableMetal } from './conductors';

/** g/cm³, which is also kg/km for each mm². */
export const METAL_DENSITIES: Record<CableMetal, number> = { Cu: 8.89, Al: 2.7 };

/** The nominal metal in a cable whose cores add up to `totalArea` mm², over `length` metres. */
export function conductorWeight(
  metal: CableMetal,
  totalArea: number,
  length: number,
): { kgPerKm: number; kg: number; metresPerKg: number } {
  const kgPerKm = totalArea * METAL_DENSITIES[metal];
  return { kgPerKm, kg: (kgPerKm * length) / 1000, metresPerKg: 1000 / kgPerKm };
}

/** The total mm² that `kg` of metal makes over `length` metres. */
export const conductorArea = (metal: CableMetal, kg: number, length: number): number =>
  (1000 * kg) / (METAL_DENSITIES[metal] * length);
