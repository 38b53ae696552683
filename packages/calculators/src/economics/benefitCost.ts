import { exact, ratioToNumber, toIntegers } from '../maths/exact';
import { exactFactors } from './factors';

/** Amounts and the rate are decimal strings. */
export interface UniformProject {
  firstCost: string;
  salvage: string;
  annualBenefit: string;
  annualDisbenefit: string;
  annualCost: string;
  percent: string;
  years: number;
}

export interface BenefitCost {
  capitalRecovery: number;
  euac: number;
  euaw: number;
  /** Null when the cost under the line is not positive, which leaves the ratio without meaning. */
  conventional: number | null;
  modified: number | null;
}

export function benefitCost(project: UniformProject): BenefitCost {
  const { firstCost, salvage, annualBenefit, annualDisbenefit, annualCost } = project;
  const { integers, scale } = toIntegers(
    [firstCost, salvage, annualBenefit, annualDisbenefit, annualCost].map(exact),
  );
  const [first = 0n, resale = 0n, benefit = 0n, disbenefit = 0n, upkeep = 0n] = integers;
  const { 'A/P': recovery, 'A/F': sinkingFund } = exactFactors(project.percent, project.years);

  // A/P and A/F share their denominator, so every annual amount is put over it.
  const capital = first * recovery.n - resale * sinkingFund.n;
  const running = upkeep * recovery.d;
  const gain = (benefit - disbenefit) * recovery.d;
  const annual = (value: bigint): number => ratioToNumber(value, recovery.d * scale);
  const ratio = (top: bigint, cost: bigint): number | null => (cost > 0n ? ratioToNumber(top, cost) : null);
  return {
    capitalRecovery: annual(capital),
    euac: annual(capital + running),
    euaw: annual(gain - capital - running),
    conventional: ratio(gain, capital + running),
    modified: ratio(gain - running, capital),
  };
}
