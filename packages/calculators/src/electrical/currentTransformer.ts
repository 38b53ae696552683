import { nextStandard } from '../engineering/limits';

/** Primaries that the trade sells, outside the IEC 61869-2 series. */
export const CT_TRADE_PRIMARIES: readonly number[] = [800, 1200, 1600];
/** A */
export const CT_PRIMARIES: readonly number[] = [
  5, 6, 7.5, 10, 15, 20, 25, 30, 40, 50, 60, 75, 100, 150, 200, 250, 300, 400, 500, 600, 750, 800, 1000, 1200,
  1250, 1500, 1600, 2000, 2500, 3000, 4000, 5000, 6000, 7500,
];
/** VA */
export const CT_BURDENS: readonly number[] = [2.5, 5, 10, 15, 30];
/** Of warm copper, Ω·mm²/m. */
export const LEAD_RESISTIVITY = 0.0225;

export interface CtCircuit {
  /** A */
  loadCurrent: number;
  /** A multiplier, such as 1.2. */
  margin: number;
  /** The rated secondary current, A. */
  secondary: number;
  /** One way, m. */
  leadLength: number;
  /** mm² */
  leadSize: number;
  /** VA */
  deviceBurden: number;
}

/** `primary` and `ratedBurden` are absent past the end of their series. */
export interface CtSelection {
  requiredPrimary: number;
  primary?: number;
  secondaryAtLoad?: number;
  leadResistance: number;
  burden: number;
  ratedBurden?: number;
}

/** The next standard primary above margin × load, and the burden S = S_device + Is²·R_lead. */
export function selectCurrentTransformer(circuit: CtCircuit): CtSelection {
  const requiredPrimary = circuit.margin * circuit.loadCurrent;
  const primary = nextStandard(CT_PRIMARIES, requiredPrimary);
  const secondaryAtLoad = primary && (circuit.loadCurrent * circuit.secondary) / primary;
  const leadResistance = (2 * LEAD_RESISTIVITY * circuit.leadLength) / circuit.leadSize;
  const burden = circuit.deviceBurden + circuit.secondary ** 2 * leadResistance;
  return {
    requiredPrimary,
    primary,
    secondaryAtLoad,
    leadResistance,
    burden,
    ratedBurden: nextStandard(CT_BURDENS, burden),
  };
}

export interface ProtectionCore {
  /** The rated accuracy limit factor: 20 in 5P20. */
  limitFactor: number;
  /** VA */
  ratedBurden: number;
  /** Of the secondary winding, Ω. */
  windingResistance: number;
  /** A */
  secondary: number;
}

/** ALF′ = ALF·(S_rated + Is²·Rct)/(S + Is²·Rct), at the actual burden S in VA. */
export function effectiveLimitFactor(core: ProtectionCore, burden: number): number {
  const internal = core.secondary ** 2 * core.windingResistance;
  return (core.limitFactor * (core.ratedBurden + internal)) / (burden + internal);
}
