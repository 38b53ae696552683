import { atLeast } from '../engineering/limits';
import {
  AMPACITIES,
  GROUND_TEMPERATURE_FACTORS,
  GROUPING_FACTORS,
  SOIL_FACTORS,
  type AmpacityRow,
  type BurialMethod,
  type Clearance,
  type FactorRow,
} from './cableTables';
import { adiabaticArea, RESISTANCES, type CableMetal, type Fault, type Insulation } from './conductors';
import type { Phases } from './power';

/** Ω/km */
export const CABLE_REACTANCE = 0.08;
/** Per kelvin. */
export const TEMPERATURE_COEFFICIENTS: Record<CableMetal, number> = { Cu: 0.00393, Al: 0.00403 };
/** °C */
export const WORKING_TEMPERATURES: Record<Insulation, number> = { PVC: 70, XLPE: 90 };

export interface CableRun {
  phases: Phases;
  /** V */
  voltage: number;
  /** The design current of the whole run, A. */
  current: number;
  powerFactor: number;
  /** One way, m. */
  length: number;
  metal: CableMetal;
  insulation: Insulation;
  method: BurialMethod;
  /** °C */
  groundTemperature: number;
  /** Thermal, K·m/W. */
  soilResistivity: number;
  /** In the trench, with this run counted once. */
  circuits: number;
  clearance: Clearance;
  /** Equal cables that share the current. */
  parallel: number;
  /** Percent. */
  allowedDrop: number;
  /** The breaker's rated current, A. */
  breaker?: number;
  fault?: Fault;
}

export type CableCheck = 'current' | 'drop' | 'fault';

export interface CableOption {
  size: number;
  /** Of one cable, before correction. */
  tabulated: number;
  /** Of all the parallel cables together, corrected. */
  ampacity: number;
  /** Of one conductor at its working temperature, Ω/km. */
  resistance: number;
  /** R·cosφ + X·sinφ, Ω/km. */
  impedance: number;
  drop: number;
  dropPercent: number;
  failed: CableCheck[];
}

export interface CableSizing {
  kind: 'sized';
  /** The table rows that were used. */
  temperature: FactorRow;
  soil: FactorRow;
  grouping: FactorRow;
  faultArea?: { area: number; k: number };
  options: CableOption[];
  /** The smallest size that passes each check; absent when none does. */
  smallest: Partial<Record<CableCheck, number>>;
  /** Absent when even the largest cable fails. */
  chosen?: CableOption;
  /** What the next smaller size fails or, without a choice, what the largest one fails. */
  decidedBy: CableCheck[];
}

export interface OutsideCableTables {
  kind: 'outsideTables';
  input: 'groundTemperature' | 'soilResistivity' | 'clearance' | 'circuits';
}

/** Between rows, the hotter, drier or more crowded one. */
const harsherRow = (rows: readonly FactorRow[], value: number): FactorRow | undefined =>
  rows.find(([upTo]) => atLeast(upTo, value));

function tabulatedAmpacity({ phases, method }: CableRun, row: AmpacityRow): number {
  if (phases === 3) return method === 'D1' ? row[3] : row[4];
  return method === 'D1' ? row[1] : row[2];
}

function trySize(run: CableRun, row: AmpacityRow, derating: number, faultArea: number): CableOption {
  const size = row[0];
  const tabulated = tabulatedAmpacity(run, row);
  const ampacity = tabulated * derating * run.parallel;
  const warming = 1 + TEMPERATURE_COEFFICIENTS[run.metal] * (WORKING_TEMPERATURES[run.insulation] - 20);
  const resistance = (RESISTANCES[run.metal][size] ?? Infinity) * warming;
  const impedance = resistance * run.powerFactor + CABLE_REACTANCE * Math.sqrt(1 - run.powerFactor ** 2);
  const drop =
    (run.phases === 3 ? Math.sqrt(3) : 2) * (run.current / run.parallel) * (run.length / 1000) * impedance;
  const dropPercent = (100 * drop) / run.voltage;
  const failed: CableCheck[] = [];
  if (!atLeast(ampacity, Math.max(run.current, run.breaker ?? 0))) failed.push('current');
  if (!atLeast(run.allowedDrop, dropPercent)) failed.push('drop');
  // A fault inside one of several parallel cables can take the whole current, so it is not shared.
  if (!atLeast(size, faultArea)) failed.push('fault');
  return { size, tabulated, ampacity, resistance, impedance, drop, dropPercent, failed };
}

/** The smallest buried cable that passes the current, voltage-drop and fault checks, after IEC 60364-5-52. */
export function sizeBuriedCable(run: CableRun): CableSizing | OutsideCableTables {
  const temperature = harsherRow(GROUND_TEMPERATURE_FACTORS[run.insulation], run.groundTemperature);
  if (!temperature) return { kind: 'outsideTables', input: 'groundTemperature' };
  const soil = harsherRow(SOIL_FACTORS[run.method], run.soilResistivity);
  if (!soil) return { kind: 'outsideTables', input: 'soilResistivity' };
  const circuits = run.circuits + run.parallel - 1;
  const groupingRows = GROUPING_FACTORS[run.method][circuits === 1 ? 'touching' : run.clearance];
  if (!groupingRows) return { kind: 'outsideTables', input: 'clearance' };
  const grouping = harsherRow(groupingRows, circuits);
  if (!grouping) return { kind: 'outsideTables', input: 'circuits' };

  const faultArea =
    run.fault &&
    adiabaticArea({ metal: run.metal, insulation: run.insulation, arrangement: 'core' }, run.fault);
  const derating = temperature[1] * soil[1] * grouping[1];
  const options = AMPACITIES[run.metal][run.insulation].map((row) =>
    trySize(run, row, derating, faultArea?.area ?? 0),
  );
  const smallestFor = (check: CableCheck): number | undefined =>
    options.find(({ failed }) => !failed.includes(check))?.size;
  const chosen = options.find(({ failed }) => failed.length === 0);
  const lastRefused = options[(chosen ? options.indexOf(chosen) : options.length) - 1];
  return {
    kind: 'sized',
    temperature,
    soil,
    grouping,
    faultArea,
    options,
    smallest: { current: smallestFor('current'), drop: smallestFor('drop'), fault: smallestFor('fault') },
    chosen,
    decidedBy: lastRefused?.failed ?? [],
  };
}
