import {
  abs,
  bitLength,
  exact,
  height,
  integerSqrt,
  ratioToNumber,
  shifted,
  signOf,
  toIntegers,
} from './exact';

export type PolynomialKind =
  | 'every-x'
  | 'no-solution'
  | 'linear'
  | 'two-real'
  | 'double'
  | 'complex-pair'
  | 'three-real'
  | 'double-and-simple'
  | 'triple'
  | 'one-real-and-complex-pair';

/** (re + i·im) / denominator, good to far more digits than a double holds. */
export interface PreciseRoot {
  re: bigint;
  im: bigint;
  denominator: bigint;
  multiplicity: number;
  /** True when the root is real and the quotient is its exact value. */
  rational: boolean;
}

/** Real roots come in ascending order, then the complex pair with its positive imaginary part first. */
export interface PolynomialSolution {
  kind: PolynomialKind;
  roots: PreciseRoot[];
}

function real(re: bigint, denominator: bigint, multiplicity = 1, rational = true): PreciseRoot {
  return { re, im: 0n, denominator, multiplicity, rational };
}

function conjugates(re: bigint, im: bigint, denominator: bigint): PreciseRoot[] {
  return [im, -im].map((part) => ({ re, im: part, denominator, multiplicity: 1, rational: false }));
}

const ascending = (p: PreciseRoot, q: PreciseRoot): number =>
  signOf(p.re * q.denominator - q.re * p.denominator);

function solveQuadratic(a: bigint, b: bigint, c: bigint): PolynomialSolution {
  const discriminant = b * b - 4n * a * c;
  if (discriminant === 0n) return { kind: 'double', roots: [real(-b, 2n * a, 2)] };

  // Enough binary places that −b + √Δ keeps its digits however nearly the two cancel.
  const places = BigInt(2 * height([a, b, c]) + 96);
  const radicand = abs(discriminant) << (2n * places);
  const radical = integerSqrt(radicand);
  const centre = -b << places;
  const denominator = (2n * a) << places;
  if (discriminant < 0n) return { kind: 'complex-pair', roots: conjugates(centre, radical, denominator) };

  const rational = radical * radical === radicand;
  const roots = [centre - radical, centre + radical].map((re) => real(re, denominator, 1, rational));
  return { kind: 'two-real', roots };
}

/** With y = 3ax + b a cubic becomes y³ − 3py + q = 0, still in integers. A negative discriminant means three real roots. */
interface DepressedCubic {
  p: bigint;
  q: bigint;
  discriminant: bigint;
}

export function depressCubic(a: bigint, b: bigint, c: bigint, d: bigint): DepressedCubic {
  const p = b * b - 3n * a * c;
  const q = 2n * b * b * b - 9n * a * b * c + 27n * a * a * d;
  return { p, q, discriminant: q * q - 4n * p * p * p };
}

/**
 * The real root that lies farthest from the other two, times 2^places.
 * Cardano's formula gives it to a double's precision; each Newton step then doubles the digits.
 */
function isolatedRoot({ p, q, discriminant }: DepressedCubic, places: number): bigint {
  const size = Math.ceil(Math.max(bitLength(p) / 2, bitLength(q) / 3));
  const scaled = (value: bigint, power: number): number => ratioToNumber(value, shifted(1n, power * size));
  const [smallP, smallQ] = [scaled(p, 2), scaled(abs(q), 3)];
  const radical = Math.sqrt(scaled(abs(discriminant), 6));
  const cubeRoot = Math.cbrt((smallQ + radical) / 2);
  const magnitude =
    discriminant < 0n
      ? 2 * Math.sqrt(smallP) * Math.cos(Math.atan2(radical, smallQ) / 3)
      : cubeRoot + smallP / cubeRoot;

  const linear = shifted(3n * p, 2 * places);
  const constant = shifted(q, 3 * places);
  let y = shifted(BigInt(Math.round(magnitude * 2 ** 50)), size + places - 50) * (q > 0n ? -1n : 1n);
  for (let goodBits = 40; goodBits < size + places; goodBits *= 2) {
    const square = y * y;
    y -= ((square - linear) * y + constant) / (3n * square - linear);
  }
  return y;
}

function solveCubic(a: bigint, b: bigint, c: bigint, d: bigint): PolynomialSolution {
  const cubic = depressCubic(a, b, c, d);
  const { p, q, discriminant } = cubic;
  if (discriminant === 0n) {
    if (p === 0n) return { kind: 'triple', roots: [real(-b, 3n * a, 3)] };
    const double = q / (2n * p);
    const roots = [real(double - b, 3n * a, 2), real(-2n * double - b, 3n * a)];
    return { kind: 'double-and-simple', roots: roots.sort(ascending) };
  }

  // Distinct roots differ within the first third of these places, and rounding stays in the last half.
  const places = 6 * height([a, b, c, d]) + 192;
  const one = shifted(1n, places);
  const denominator = 3n * a * one;
  const toRoot = (y: bigint): PreciseRoot => {
    // A rational root of a monic integer polynomial is a whole number.
    const whole = shifted(y + one / 2n, -places);
    const rational = (whole * whole - 3n * p) * whole + q === 0n && bitLength(y - whole * one) < places / 2;
    return rational ? real(whole - b, 3n * a) : real(y - b * one, denominator, 1, false);
  };

  const first = toRoot(isolatedRoot(cubic, places));
  const y = (first.rational ? first.re * one : first.re) + b * one;
  const gap = integerSqrt(abs(12n * p * one * one - 3n * y * y));
  if (discriminant > 0n) {
    const pair = conjugates(-y - 2n * b * one, gap, 2n * denominator);
    return { kind: 'one-real-and-complex-pair', roots: [first, ...pair] };
  }
  return {
    kind: 'three-real',
    roots: [first, toRoot((-y - gap) / 2n), toRoot((gap - y) / 2n)].sort(ascending),
  };
}

/**
 * Solves an equation of degree three or less, given as decimal strings with the highest power first.
 * The degree, the kind and the multiplicities are decided exactly.
 */
export function solvePolynomialPrecisely(coefficients: readonly string[]): PolynomialSolution {
  const { integers } = toIntegers(coefficients.map(exact));
  const leading = integers.find((value) => value !== 0n);
  if (leading === undefined) return { kind: 'every-x', roots: [] };

  const terms = integers.slice(integers.indexOf(leading) + 1).map((value) => (leading < 0n ? -value : value));
  if (terms.length > 3) throw new RangeError('Only equations up to the third degree can be solved.');
  const a = abs(leading);
  const [b, c, d] = terms;
  if (b === undefined) return { kind: 'no-solution', roots: [] };
  if (c === undefined) return { kind: 'linear', roots: [real(-b, a)] };
  return d === undefined ? solveQuadratic(a, b, c) : solveCubic(a, b, c, d);
}
