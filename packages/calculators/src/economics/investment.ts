import { exact, greatest, logRatio, ratioToNumber, toIntegers } from '../maths/exact';
import { countSignChanges } from '../maths/unitIntervalRoots';
import { exactFactors, growthFactor, type Quotient } from './factors';
import { internalRatesOfReturn } from './irr';

/** Rates are fractions, times are in periods, and null stands for a measure that does not exist. */
export interface Appraisal {
  npv: number;
  nfv: number;
  euaw: number;
  signChanges: number;
  irr: number[];
  mirr: number | null;
  payback: number | null;
  discountedPayback: number | null;
  presentInflows: number;
  presentOutflows: number;
  futureInflows: number;
  benefitCostRatio: number | null;
  /** The running total after each period, plain and discounted. */
  balances: number[];
  discountedBalances: number[];
}

/** The present value of the flows up to each period. */
function runningTotals(flows: readonly bigint[], growth: Quotient): Quotient[] {
  let n = 0n;
  let d = 1n;
  let discount = 1n;
  return flows.map((flow, period) => {
    if (period > 0) {
      d *= growth.n;
      discount *= growth.d;
    }
    n = n * growth.n + flow * discount;
    return { n, d };
  });
}

const times = (a: Quotient, b: Quotient): Quotient => ({ n: a.n * b.n, d: a.d * b.d });
const final = (totals: readonly Quotient[]): Quotient => totals[totals.length - 1] ?? { n: 0n, d: 1n };

/** The last time that the running total climbs to zero, interpolated within its period. */
function paybackPeriod(totals: readonly Quotient[], growth: Quotient): number | null {
  const period = totals.map(({ n }) => n < 0n).lastIndexOf(true);
  const [before, after] = [totals[period], totals[period + 1]];
  if (!before) return 0;
  if (!after) return null;
  const owed = -before.n * growth.n;
  return period + ratioToNumber(owed, owed + after.n);
}

/** Appraises two or more flows, given as decimal strings with flows[0] today. Sums are exact, so a break-even project gives 0. */
export function appraiseInvestment(
  flows: readonly string[],
  percent: string,
  reinvestPercent = percent,
): Appraisal {
  const periods = flows.length - 1;
  if (periods < 1) throw new RangeError('An investment needs at least two cash flows.');
  const { integers, scale } = toIntegers(flows.map(exact));
  const amount = ({ n, d }: Quotient): number => ratioToNumber(n, d * scale);
  const flat = { n: 1n, d: 1n };
  const growth = growthFactor(percent, periods);
  const reinvestment = growthFactor(reinvestPercent, periods);

  const plain = runningTotals(integers, flat);
  const discounted = runningTotals(integers, growth);
  const net = final(discounted);
  const receipts = integers.map((flow) => greatest(flow, 0n));
  const inflows = final(runningTotals(receipts, growth));
  const outflows = { n: inflows.n - net.n, d: net.d };
  const reinvested = {
    n: final(runningTotals(receipts, reinvestment)).n,
    d: reinvestment.d ** BigInt(periods),
  };
  const factors = exactFactors(percent, periods);

  return {
    npv: amount(net),
    nfv: amount(times(net, factors['F/P'])),
    euaw: amount(times(net, factors['A/P'])),
    signChanges: countSignChanges(integers),
    irr: internalRatesOfReturn(integers),
    mirr:
      inflows.n > 0n && outflows.n > 0n
        ? Math.expm1(logRatio(reinvested.n * outflows.d, reinvested.d * outflows.n) / periods)
        : null,
    payback: paybackPeriod(plain, flat),
    discountedPayback: paybackPeriod(discounted, growth),
    presentInflows: amount(inflows),
    presentOutflows: amount(outflows),
    futureInflows: amount(reinvested),
    benefitCostRatio: outflows.n > 0n ? ratioToNumber(inflows.n, outflows.n) : null,
    balances: plain.map(amount),
    discountedBalances: discounted.map(amount),
  };
}
