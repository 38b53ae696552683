import { atLeast, within } from '../engineering/limits';

export type OrificeTaps = 'corner' | 'flange' | 'D_D/2';
export type OrificeLimit = 'd' | 'D' | 'beta' | 'Re' | 'pressure_ratio';

/** In SI. Density, viscosity and the absolute pressure are those at the upstream tap. */
export interface OrificeInput {
  pipeDiameter: number;
  boreDiameter: number;
  differentialPressure: number;
  density: number;
  viscosity: number;
  taps: OrificeTaps;
  gas?: { upstreamPressure: number; isentropicExponent: number };
}

export type OrificeLine = Omit<OrificeInput, 'boreDiameter'>;

export interface OrificeFlow {
  massFlow: number;
  /** At upstream conditions. */
  volumeFlow: number;
  dischargeCoefficient: number;
  expansibility: number;
  beta: number;
  /** On the pipe, not the bore. */
  reynolds: number;
  minimumReynolds: number;
  permanentLoss: number;
  /** Of the discharge coefficient, in percent. It means nothing outside the limits of use. */
  uncertainty: number;
  /** The limits of use that this case breaks. */
  violations: OrificeLimit[];
}

const INCH = 0.0254;
/** The largest β that the search for a bore tries; the method itself ends at 0.75. */
export const WIDEST_BETA = 0.9;

/** Zero from 71.12 mm up. */
const smallPipeTerm = (D: number, beta: number): number => (0.75 - beta) * Math.max(0, 2.8 - D / INCH);

/** The taps' distances from the plate, upstream and downstream, in pipe diameters. */
function tapSpacing({ taps, pipeDiameter }: OrificeLine): readonly [L1: number, L2: number] {
  if (taps === 'flange') return [INCH / pipeDiameter, INCH / pipeDiameter];
  return taps === 'corner' ? [0, 0] : [1, 0.47];
}

/** The Reader-Harris/Gallagher equation. */
function coefficientAt(line: OrificeLine, beta: number, reynolds: number): number {
  const [L1, L2] = tapSpacing(line);
  const A = ((19000 * beta) / reynolds) ** 0.8;
  const M2 = (2 * L2) / (1 - beta);
  const upstreamTap = 0.043 + 0.08 * Math.exp(-10 * L1) - 0.123 * Math.exp(-7 * L1);
  return (
    0.5961 +
    0.0261 * beta ** 2 -
    0.216 * beta ** 8 +
    0.000521 * ((1e6 * beta) / reynolds) ** 0.7 +
    (0.0188 + 0.0063 * A) * beta ** 3.5 * (1e6 / reynolds) ** 0.3 +
    (upstreamTap * (1 - 0.11 * A) * beta ** 4) / (1 - beta ** 4) -
    0.031 * (M2 - 0.8 * M2 ** 1.1) * beta ** 1.3 +
    0.011 * smallPipeTerm(line.pipeDiameter, beta)
  );
}

/** p2/p1, which is 1 for a liquid. */
export const pressureRatio = ({ gas, differentialPressure }: OrificeLine): number =>
  gas ? 1 - differentialPressure / gas.upstreamPressure : 1;

function expansibilityAt(line: OrificeLine, beta: number): number {
  if (!line.gas) return 1;
  return (
    1 -
    (0.351 + 0.256 * beta ** 4 + 0.93 * beta ** 8) *
      (1 - pressureRatio(line) ** (1 / line.gas.isentropicExponent))
  );
}

/** The mass flow if C were 1. */
function idealFlow(line: OrificeLine, beta: number): number {
  const boreArea = (Math.PI / 4) * (beta * line.pipeDiameter) ** 2;
  return (
    expansibilityAt(line, beta) *
    boreArea *
    Math.sqrt((2 * line.differentialPressure * line.density) / (1 - beta ** 4))
  );
}

const reynoldsAt = (line: OrificeLine, massFlow: number): number =>
  (4 * massFlow) / (Math.PI * line.viscosity * line.pipeDiameter);

function minimumReynoldsAt({ taps, pipeDiameter }: OrificeLine, beta: number): number {
  if (taps === 'flange') return Math.max(5000, 170 * beta ** 2 * pipeDiameter * 1000);
  return atLeast(0.56, beta) ? 5000 : 16000 * beta ** 2;
}

function uncertaintyAt(line: OrificeLine, beta: number, reynolds: number): number {
  const basic = atLeast(0.6, beta) ? Math.max(0.5, 0.7 - beta) : 1.667 * beta - 0.5;
  const slowFlow = !atLeast(0.5, beta) && reynolds < 10000 ? 0.5 : 0;
  return basic + 0.9 * smallPipeTerm(line.pipeDiameter, beta) + slowFlow;
}

/** Where `isTooLow` turns false between two positive bounds, to full precision. */
function bisect(low: number, high: number, isTooLow: (value: number) => boolean): number {
  for (let round = 0; round < 60; round++) {
    const middle = Math.sqrt(low * high);
    if (isTooLow(middle)) low = middle;
    else high = middle;
  }
  return high;
}

function assertPhysical(line: OrificeLine): void {
  const { pipeDiameter, differentialPressure, density, viscosity, gas } = line;
  const figures = [pipeDiameter, differentialPressure, density, viscosity, gas?.isentropicExponent ?? 1];
  if (!figures.every((figure) => figure > 0 && figure < Infinity))
    throw new RangeError('Every figure of an orifice must be positive.');
  if (gas && !(differentialPressure < gas.upstreamPressure))
    throw new RangeError('The differential must be less than the upstream pressure.');
}

/**
 * Flow through a sharp-edged orifice plate, after ISO 5167-2: qm = C/√(1 − β⁴)·ε·(π/4)·d²·√(2·Δp·ρ).
 * Outside the limits of use it still answers, and lists them. Throws a RangeError for d ≥ D or Δp ≥ p1.
 */
export function orificeFlow(input: OrificeInput): OrificeFlow {
  assertPhysical(input);
  const beta = input.boreDiameter / input.pipeDiameter;
  if (!(beta > 0 && beta < 1)) throw new RangeError('The bore must be positive and smaller than the pipe.');

  const ideal = idealFlow(input, beta);
  // C depends on the flow through Re. The usual repeated substitution diverges in viscous flow; this cannot.
  const C = bisect(
    1e-6,
    1e12,
    (guess) => guess < coefficientAt(input, beta, reynoldsAt(input, guess * ideal)),
  );
  const massFlow = C * ideal;
  const reynolds = reynoldsAt(input, massFlow);
  const minimumReynolds = minimumReynoldsAt(input, beta);
  const w = Math.sqrt(1 - beta ** 4 * (1 - C ** 2));

  const violations: OrificeLimit[] = [];
  if (!atLeast(input.boreDiameter, 0.0125)) violations.push('d');
  if (!within(input.pipeDiameter, 0.05, 1)) violations.push('D');
  if (!within(beta, 0.1, 0.75)) violations.push('beta');
  if (!atLeast(reynolds, minimumReynolds)) violations.push('Re');
  if (!atLeast(pressureRatio(input), 0.75)) violations.push('pressure_ratio');

  return {
    massFlow,
    volumeFlow: massFlow / input.density,
    dischargeCoefficient: C,
    expansibility: expansibilityAt(input, beta),
    beta,
    reynolds,
    minimumReynolds,
    permanentLoss: (input.differentialPressure * (w - C * beta ** 2)) / (w + C * beta ** 2),
    uncertainty: uncertaintyAt(input, beta, reynolds),
    violations,
  };
}

/** The bore in m that passes `massFlow` kg/s. Gives nothing when even `WIDEST_BETA` passes less. */
export function orificeBore(line: OrificeLine, massFlow: number): number | undefined {
  assertPhysical(line);
  const reynolds = reynoldsAt(line, massFlow);
  const passesLess = (beta: number): boolean =>
    coefficientAt(line, beta, reynolds) * idealFlow(line, beta) < massFlow;
  return passesLess(WIDEST_BETA) ? undefined : bisect(1e-12, WIDEST_BETA, passesLess) * line.pipeDiameter;
}

/** J/(kmol·K) */
export const GAS_CONSTANT = 8314.46;

/** ρ = p·M/(Z·R·T), from the absolute pressure in Pa, the molar mass in kg/kmol and the temperature in K. */
export const gasDensity = (
  pressure: number,
  molarMass: number,
  kelvin: number,
  compressibility: number,
): number => (pressure * molarMass) / (compressibility * GAS_CONSTANT * kelvin);
