import Fraction from 'fraction.js';
import { toNumber } from '../maths/exact';

/** Areas are in m², and exact so that a use which just meets its standard shows no shortfall. */
export interface LandUse {
  area: Fraction;
  /** Square metres for each person; absent when there is nothing to compare with. */
  standard?: Fraction;
  /** The standard is the most allowed, so being under it is no shortfall. */
  ceiling?: boolean;
  /** The people served today and at the plan's horizon. */
  people: number;
  horizonPeople: number;
}

export type LandUseStatus = 'shortfall' | 'met' | 'surplus' | 'within-ceiling' | 'above-ceiling';

export interface LandUseBalance {
  perCapita: number;
  /** `gap` is the distance between the existing and the required area, never negative. */
  comparison?: { required: number; gap: number; status: LandUseStatus };
}

export function landUseBalance({ area, standard, ceiling, people, horizonPeople }: LandUse): LandUseBalance {
  const perCapita = toNumber(area.div(people));
  if (!standard) return { perCapita };
  const required = standard.mul(new Fraction(horizonPeople));
  const order = area.compare(required);
  const againstCeiling = order > 0 ? 'above-ceiling' : 'within-ceiling';
  const againstFloor = order < 0 ? 'shortfall' : order > 0 ? 'surplus' : 'met';
  const gap = toNumber(area.sub(required).abs());
  return {
    perCapita,
    comparison: { required: toNumber(required), gap, status: ceiling ? againstCeiling : againstFloor },
  };
}
