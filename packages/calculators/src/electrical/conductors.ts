import { atLeast } from '../engineering/limits';

export type CableMetal = 'Cu' | 'Al';
type Metal = CableMetal | 'steel';
export type Insulation = 'PVC' | 'XLPE';
type Arrangement = 'core' | 'separate' | 'bare' | 'bareRestricted' | 'bareFireRisk';

export interface Conductor {
  metal: Metal;
  /** Ignored when the conductor is bare. */
  insulation: Insulation;
  arrangement: Arrangement;
}

/** mm² */
export const CONDUCTOR_SIZES: readonly number[] = [
  1.5, 2.5, 4, 6, 10, 16, 25, 35, 50, 70, 95, 120, 150, 185, 240, 300, 400, 500, 630,
];

/** Ω/km at 20 °C by size, for stranded conductors (IEC 60228 class 2). */
// prettier-ignore
export const RESISTANCES: Record<CableMetal, Record<number, number>> = {
  Cu: {
    1.5: 12.1, 2.5: 7.41, 4: 4.61, 6: 3.08, 10: 1.83, 16: 1.15, 25: 0.727, 35: 0.524, 50: 0.387, 70: 0.268,
    95: 0.193, 120: 0.153, 150: 0.124, 185: 0.0991, 240: 0.0754, 300: 0.0601,
  },
  Al: {
    16: 1.91, 25: 1.2, 35: 0.868, 50: 0.641, 70: 0.443, 95: 0.32, 120: 0.253, 150: 0.206, 185: 0.164,
    240: 0.125, 300: 0.1,
  },
};

type ByMetal = Record<Metal, number>;

// The k of the adiabatic equation (IEC 60364-5-54). PVC above 300 mm² may reach only 140 °C, not 160 °C.
const INSULATED_K: Record<'core' | 'separate', Record<Insulation | 'heavyPVC', ByMetal>> = {
  core: {
    PVC: { Cu: 115, Al: 76, steel: 42 },
    heavyPVC: { Cu: 103, Al: 68, steel: 37 },
    XLPE: { Cu: 143, Al: 94, steel: 52 },
  },
  separate: {
    PVC: { Cu: 143, Al: 95, steel: 52 },
    heavyPVC: { Cu: 133, Al: 88, steel: 49 },
    XLPE: { Cu: 176, Al: 116, steel: 64 },
  },
};
const BARE_K: Record<Exclude<Arrangement, 'core' | 'separate'>, ByMetal> = {
  bare: { Cu: 159, Al: 105, steel: 58 },
  bareRestricted: { Cu: 228, Al: 125, steel: 82 },
  bareFireRisk: { Cu: 138, Al: 91, steel: 50 },
};
const HEAVY_ABOVE = 300;

/** Seconds. Past this, too much heat leaves the conductor for the adiabatic equation to describe it. */
export const ADIABATIC_TIME_LIMIT = 5;

export function faultFactor({ metal, insulation, arrangement }: Conductor, size: number): number {
  if (arrangement !== 'core' && arrangement !== 'separate') return BARE_K[arrangement][metal];
  return INSULATED_K[arrangement][
    insulation === 'PVC' && !atLeast(HEAVY_ABOVE, size) ? 'heavyPVC' : insulation
  ][metal];
}

export interface Fault {
  /** A */
  current: number;
  seconds: number;
}

/** S = I·√t/k in mm², with the k that belongs to the size that comes out. */
export function adiabaticArea(conductor: Conductor, fault: Fault): { area: number; k: number } {
  const stress = fault.current * Math.sqrt(fault.seconds);
  const k = faultFactor(conductor, stress / faultFactor(conductor, HEAVY_ABOVE));
  return { area: stress / k, k };
}
