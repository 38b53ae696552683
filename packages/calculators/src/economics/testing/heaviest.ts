import type { Preset } from '../../model';

const RATE = '1.31415926535897932384626433832795028841';
const OTHER_RATE = '2.71828182845904523536028747135266249777';

export const heaviest: Record<string, Preset> = {
  'interest-factors': { factor: 'P/A₁', rate: RATE, growth: OTHER_RATE, periods: 600 },
  'benefit-cost': { firstCost: 1e15, annualBenefit: 1e14, percent: RATE, years: 600 },
  investment: {
    rate: RATE,
    reinvestRate: OTHER_RATE,
    // Hundreds of sign changes, in no pattern.
    flows: Array.from({ length: 601 }, (_, period) => [Math.round(1e12 * Math.sin(period * period + 4))]),
  },
};
