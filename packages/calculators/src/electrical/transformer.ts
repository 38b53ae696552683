import { nextStandard } from '../engineering/limits';
import { lineCurrent, type Phases } from './power';

export type Cooling = 'oil' | 'dry';

/** kVA */
export const TRANSFORMER_RATINGS: readonly number[] = [
  25, 50, 100, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250, 1600, 2000, 2500,
];

/** Capacity lost per 100 m above 1000 m: makers' rules of thumb. */
export const ALTITUDE_SLOPES: Record<Cooling, number> = { oil: 0.004, dry: 0.003 };

export interface TransformerLoad {
  /** Installed power, kW. */
  power: number;
  powerFactor: number;
  demandFactor: number;
  /** 0.25 is 25 %. */
  reserve: number;
  /** m */
  altitude: number;
  /** The highest ambient temperature, °C. */
  ambient: number;
  cooling: Cooling;
}

/** Powers in kVA. */
export interface TransformerSizing {
  load: number;
  altitudeFactor: number;
  ambientFactor: number;
  required: number;
  /** Absent past the largest standard rating. `loading` is the load's share of the derated capacity. */
  chosen?: { rating: number; loading: number };
}

/** S = P·demand/cosφ × (1 + reserve)/(k_alt·k_amb), then the next standard rating. */
export function sizeTransformer(input: TransformerLoad): TransformerSizing {
  const load = (input.power * input.demandFactor) / input.powerFactor;
  const altitudeFactor = 1 - (ALTITUDE_SLOPES[input.cooling] * Math.max(0, input.altitude - 1000)) / 100;
  const ambientFactor = 1 - 0.01 * Math.max(0, input.ambient - 40);
  const derating = altitudeFactor * ambientFactor;
  const required = (load * (1 + input.reserve)) / derating;
  const rating = nextStandard(TRANSFORMER_RATINGS, required);
  const chosen = rating === undefined ? undefined : { rating, loading: load / (rating * derating) };
  return { load, altitudeFactor, ambientFactor, required, chosen };
}

/** A usual impedance in percent, for when the nameplate is not at hand. It is no standard's figure. */
export const typicalImpedance = (rating: number): number => (rating <= 200 ? 4 : 6);

export interface Nameplate {
  phases: Phases;
  /** kVA */
  rating: number;
  /** V */
  primaryVoltage: number;
  secondaryVoltage: number;
  /** uk, in percent. */
  impedance: number;
}

/** Rated currents, and the fault current at the secondary terminals from an infinite source, in A. */
export function transformerCurrents(plate: Nameplate): { primary: number; secondary: number; fault: number } {
  const secondary = lineCurrent(plate.phases, plate.secondaryVoltage, plate.rating);
  return {
    primary: lineCurrent(plate.phases, plate.primaryVoltage, plate.rating),
    secondary,
    fault: (secondary * 100) / plate.impedance,
  };
}
