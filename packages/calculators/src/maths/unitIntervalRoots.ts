import { abs, bitLength, height, ratioToNumber, shifted, signOf } from './exact';
import { squareFree } from './squareFree';

/** An integer polynomial with a non-zero constant term, highest power first. */
interface Curve {
  integers: readonly bigint[];
  /** The same coefficients, scaled so that the largest is about 1. */
  doubles: readonly number[];
  sizes: readonly number[];
  signChanges: number;
  /** Binary places of the fixed-point numbers that stand for x. */
  places: number;
  derivative?: Curve;
  /** Shared with its derivatives. */
  budget: { steps: number };
}

/** A root repeated very many times leaves a curve so flat that the search would run for hours. */
export class TooFlatError extends RangeError {}

/** A step is one coefficient in one survey. */
const MOST_STEPS = 1_000_000;
const STEPS_PER_BIGINT = 4;

function spend({ budget, integers }: Curve, stepsEach: number): void {
  budget.steps -= stepsEach * integers.length;
  if (budget.steps < 0) throw new TooFlatError('The roots are too many times repeated to be told apart.');
}

export function countSignChanges(values: readonly bigint[]): number {
  const signs = values.map(signOf).filter((sign) => sign !== 0);
  return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length;
}

function toCurve(coefficients: readonly bigint[], places: number, budget: Curve['budget']): Curve {
  const integers = [...coefficients];
  while (integers[integers.length - 1] === 0n) integers.pop();
  const bits = height(integers);
  const unit = shifted(1n, bits);
  const doubles = integers.map((value) =>
    bits < 63 ? Number(value) / 2 ** bits : ratioToNumber(value, unit),
  );
  return {
    integers,
    doubles,
    sizes: doubles.map(Math.abs),
    signChanges: countSignChanges(integers),
    places,
    budget,
  };
}

function derivativeOf(curve: Curve): Curve {
  const degree = curve.integers.length - 1;
  curve.derivative ??= toCurve(
    curve.integers.map((value, index) => value * BigInt(degree - index)),
    curve.places,
    curve.budget,
  );
  return curve.derivative;
}

const toDouble = (x: bigint, { places }: Curve): number => ratioToNumber(x, shifted(1n, places));
const roundingError = ({ doubles }: Curve): number => 4 * doubles.length * Number.EPSILON;

/** The sign at x as far as doubles can tell: 0 when rounding could hide it. */
function quickSign(curve: Curve, x: number): number {
  let value = 0;
  let size = 0;
  for (const coefficient of curve.doubles) {
    value = value * x + coefficient;
    size = size * x + (coefficient < 0 ? -coefficient : coefficient);
  }
  return Math.abs(value) > size * roundingError(curve) ? Math.sign(value) : 0;
}

/** Value and slope in fixed point. A value within the rounding of the last place is 0. */
function evaluate(curve: Curve, x: bigint): { value: bigint; slope: bigint } {
  spend(curve, STEPS_PER_BIGINT);
  const places = BigInt(curve.places);
  let value = 0n;
  let slope = 0n;
  for (const coefficient of curve.integers) {
    slope = ((slope * x) >> places) + value;
    value = ((value * x) >> places) + (coefficient << places);
  }
  return { value: abs(value) > BigInt(curve.integers.length) ? value : 0n, slope };
}

/** The sign at a turning point, which is known only to the last place: 0 means that the curve touches the axis. */
function signNear(curve: Curve, x: bigint): number {
  return quickSign(curve, toDouble(x, curve)) || signOf(evaluate(curve, x).value);
}

/** The exact sign at the end of an interval, which is a short binary fraction. */
function signAt(curve: Curve, x: bigint): number {
  const quick = quickSign(curve, toDouble(x, curve));
  if (quick !== 0) return quick;
  spend(curve, STEPS_PER_BIGINT);
  const zeros = x === 0n ? curve.places : bitLength(x & -x) - 1;
  const odd = shifted(x, -zeros);
  const places = curve.places - zeros;
  return signOf(curve.integers.reduce((sum, value, index) => sum * odd + shifted(value, index * places), 0n));
}

/** Enough for the remainder on a narrow interval to fall below a double's rounding. */
const TAYLOR_TERMS = 10;

/** Tries to prove by Taylor's theorem that an interval has no root; failing that, says if it is worth halving. */
function survey(curve: Curve, from: number, to: number): 'clear' | 'wide' | 'narrow' {
  spend(curve, 1);
  const middle = (from + to) / 2;
  const radius = (to - from) / 2 + to * Number.EPSILON;
  const terms = curve.doubles.slice();
  const bounds = curve.sizes.slice();
  let size = 0;
  let margin = 0;
  let wide = false;
  // Each synthetic division gives one more Taylor term, and a bound on that term and all later ones together.
  for (let order = 0; order < TAYLOR_TERMS; order++) {
    let term = 0;
    let bound = 0;
    for (let index = 0, end = terms.length - order; index < end; index++) {
      terms[index] = term = term * middle + (terms[index] ?? 0);
      bounds[index] = bound = bound * to + (bounds[index] ?? 0);
    }
    if (order === 0) {
      size = bound;
      margin = Math.abs(term) - size * roundingError(curve);
      continue;
    }
    if (order === 1) wide = 16 * radius * bound > size;
    if (margin > bound * radius ** order) return 'clear';
    margin -= Math.abs(term) * radius ** order;
    if (margin <= 0) break;
  }
  return wide ? 'wide' : 'narrow';
}

/** The one root of a bracket: bisection while doubles can tell the sign, then Newton's method kept inside the bracket. */
function refine(curve: Curve, from: bigint, to: bigint, startSign: number): bigint {
  let low = from;
  let high = to;
  let x = (low + high) >> 1n;
  let lastStep = high - low;
  while (high - low > 1n) {
    let sign = quickSign(curve, toDouble(x, curve));
    let step = 0n;
    if (sign === 0) {
      const { value, slope } = evaluate(curve, x);
      if (slope !== 0n) step = shifted(value, curve.places) / slope;
      if (value === 0n || (slope !== 0n && abs(step) <= 1n)) break;
      sign = signOf(value);
    }
    if (sign === startSign) low = x;
    else high = x;
    const converging = x - step > low && x - step < high && 2n * abs(step) < lastStep;
    x = converging ? x - step : (low + high) >> 1n;
    lastStep = converging ? abs(step) : high - low;
  }
  return x;
}

function rootsBetween(curve: Curve, from: bigint, to: bigint): bigint[] {
  if (curve.signChanges === 0) return [];

  // One sign change allows one positive root at most (Descartes); so does a stretch between turning points (Rolle).
  let turningPoints: bigint[] = [];
  if (curve.signChanges > 1) {
    const verdict = survey(curve, toDouble(from, curve), toDouble(to, curve));
    if (verdict === 'clear') return [];
    if (verdict === 'wide') {
      const middle = (from + to) >> 1n;
      return [...rootsBetween(curve, from, middle), ...rootsBetween(curve, middle, to)];
    }
    turningPoints = rootsBetween(derivativeOf(curve), from, to).filter((x) => x > from && x < to);
  }

  const roots: bigint[] = [];
  let start = from;
  let startSign = signAt(curve, from);
  for (const end of [...turningPoints, to]) {
    const endSign = end === to ? signAt(curve, end) : signNear(curve, end);
    if (endSign === 0) roots.push(end);
    else if (startSign === -endSign) roots.push(refine(curve, start, end, startSign));
    start = end;
    startSign = endSign;
  }
  return roots;
}

function search(coefficients: readonly bigint[], steps: number): { roots: bigint[]; one: bigint } {
  const places = 3 * height(coefficients) + 128;
  const one = shifted(1n, places);
  return { roots: rootsBetween(toCurve(coefficients, places, { steps }), 0n, one), one };
}

/** Dividing out repeated roots is quick only for a short polynomial, and needless unless the search drags. */
const MOST_TERMS_TO_REDUCE = 64;
const STEPS_BEFORE_REDUCING = 40_000;

/**
 * Every distinct root in 0 < x ≤ 1 of an integer polynomial of any degree (highest power first), repeated
 * ones included. They come in ascending order, as numerators over `one`.
 */
export function unitIntervalRoots(coefficients: readonly bigint[]): { roots: bigint[]; one: bigint } {
  if (coefficients.length > MOST_TERMS_TO_REDUCE) return search(coefficients, MOST_STEPS);
  try {
    return search(coefficients, STEPS_BEFORE_REDUCING);
  } catch (error) {
    if (!(error instanceof TooFlatError)) throw error;
    return search(squareFree(coefficients), MOST_STEPS);
  }
}
