import { nextStandard } from '../engineering/limits';
import {
  adiabaticArea,
  CONDUCTOR_SIZES,
  faultFactor,
  type CableMetal,
  type Conductor,
  type Fault,
  type Insulation,
} from './conductors';

export interface EarthingInput {
  /** mm² */
  phaseSize: number;
  phaseMetal: CableMetal;
  phaseInsulation: Insulation;
  conductor: Conductor;
  /** Whether a conductor outside the cable runs in a conduit or the like. */
  mechanicallyProtected: boolean;
  fault?: Fault;
}

export type EarthingCheck = 'table' | 'adiabatic' | 'mechanical';

/** Areas in mm². */
export interface EarthingSizing {
  /** The table rule for a conductor of the phase's own metal. */
  sameMetalArea: number;
  /** Present when the metals differ. */
  conversion?: { phaseK: number; earthK: number };
  tableArea: number;
  adiabatic?: { area: number; k: number };
  mechanicalArea?: number;
  required: number;
  decidedBy: EarthingCheck;
  /** Absent past the largest standard size. */
  size?: number;
}

function mechanicalMinimum({ conductor, mechanicallyProtected }: EarthingInput): number | undefined {
  if (conductor.arrangement === 'core' || conductor.metal === 'steel') return undefined;
  if (conductor.metal === 'Al') return 16;
  return mechanicallyProtected ? 2.5 : 4;
}

function metalConversion(input: EarthingInput, area: number): EarthingSizing['conversion'] {
  if (input.conductor.metal === input.phaseMetal) return undefined;
  const phaseK = faultFactor(
    { metal: input.phaseMetal, insulation: input.phaseInsulation, arrangement: 'core' },
    input.phaseSize,
  );
  // The other metal must stand the same I·√t as `area` of the phase's metal does.
  return { phaseK, earthK: adiabaticArea(input.conductor, { current: area * phaseK, seconds: 1 }).k };
}

/** The largest of the table rule, the adiabatic equation and the mechanical minimum, after IEC 60364-5-54. */
export function sizeEarthConductor(input: EarthingInput): EarthingSizing {
  const sameMetalArea = input.phaseSize <= 35 ? Math.min(input.phaseSize, 16) : input.phaseSize / 2;
  const conversion = metalConversion(input, sameMetalArea);
  const tableArea = conversion ? (sameMetalArea * conversion.phaseK) / conversion.earthK : sameMetalArea;
  const adiabatic = input.fault && adiabaticArea(input.conductor, input.fault);
  const mechanicalArea = mechanicalMinimum(input);
  const required = Math.max(tableArea, adiabatic?.area ?? 0, mechanicalArea ?? 0);
  const decidedBy =
    required === tableArea ? 'table' : required === mechanicalArea ? 'mechanical' : 'adiabatic';
  const size = nextStandard(CONDUCTOR_SIZES, required);
  return { sameMetalArea, conversion, tableArea, adiabatic, mechanicalArea, required, decidedBy, size };
}
