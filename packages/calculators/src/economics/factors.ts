import { abs, exactRate, ratioToNumber } from '../maths/exact';

export const FACTOR_NAMES = ['F/P', 'P/F', 'P/A', 'A/P', 'F/A', 'A/F', 'P/G', 'A/G'] as const;
export type FactorName = (typeof FACTOR_NAMES)[number];

/** A quotient left unreduced, since the common divisor of two high powers is slow to find. */
export interface Quotient {
  n: bigint;
  d: bigint;
}

/** 1 + i, for a rate in percent. Two such factors, each raised to `periods`, can still be multiplied. */
export function growthFactor(percent: string, periods: number): Quotient {
  const factor = exactRate(percent, 2 * periods)
    .div(100)
    .add(1);
  if (factor.lte(0)) throw new RangeError('A rate must be above −100%.');
  return factor;
}

const inverse = ({ n, d }: Quotient): Quotient => ({ n: d, d: n });

/** The factors for flows at the ends of one or more periods. The gradient is 0 in period 1 and G in period 2. */
export function exactFactors(percent: string, periods: number): Record<FactorName, Quotient> {
  const { n: up, d: down } = growthFactor(percent, periods);
  const count = BigInt(periods);
  const rate = up - down;
  const [grown, base] = [up ** count, down ** count];
  // The closed forms with their divisions left undone, which on Hermes cost more than the powers.
  const unit = abs(rate) || 1n;
  const gain = (grown - base) * down;
  const series = rate === 0n ? count : abs(gain);
  const gradient = rate === 0n ? (count * (count - 1n)) / 2n : (gain - count * base * rate) * down;
  const single = { n: grown, d: base };
  const present = { n: series, d: grown * unit };
  const future = { n: series, d: base * unit };
  return {
    'F/P': single,
    'P/F': inverse(single),
    'P/A': present,
    'A/P': inverse(present),
    'F/A': future,
    'A/F': inverse(future),
    'P/G': { n: gradient, d: grown * unit * unit },
    'A/G': { n: gradient, d: series * unit },
  };
}

export function interestFactors(percent: string, periods: number): Record<FactorName, number> {
  const factors = exactFactors(percent, periods);
  const entries = FACTOR_NAMES.map((name) => [name, ratioToNumber(factors[name].n, factors[name].d)]);
  return Object.fromEntries(entries) as Record<FactorName, number>;
}

/** P/A₁ of a series that starts at A₁ in period 1 and then grows by a fixed percentage. */
export function geometricSeriesFactor(percent: string, growthPercent: string, periods: number): number {
  const interest = growthFactor(percent, periods);
  const growth = growthFactor(growthPercent, periods);
  const count = BigInt(periods);
  const [top, bottom] = [growth.n * interest.d, growth.d * interest.n];
  if (top === bottom) return ratioToNumber(count * interest.d, interest.n);
  const base = bottom ** count;
  return ratioToNumber((base - top ** count) * interest.d * growth.d, base * (bottom - top));
}

/** The effective annual rate of a nominal one, both as fractions. */
export function effectiveRate(nominal: number, periodsPerYear: number | 'continuous'): number {
  if (periodsPerYear === 'continuous') return Math.expm1(nominal);
  return Math.expm1(periodsPerYear * Math.log1p(nominal / periodsPerYear));
}

/** The nominal annual rate that gives an effective one, both as fractions. */
export function nominalRate(effective: number, periodsPerYear: number | 'continuous'): number {
  if (periodsPerYear === 'continuous') return Math.log1p(effective);
  return periodsPerYear * Math.expm1(Math.log1p(effective) / periodsPerYear);
}
