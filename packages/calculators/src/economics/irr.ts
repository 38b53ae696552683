import { ratioToNumber } from '../maths/exact';
import { unitIntervalRoots } from '../maths/unitIntervalRoots';

/**
 * Every rate above −100% at which the net present value is zero, as fractions in ascending order.
 * A rate where the curve only touches zero is listed once. flows[0] falls today.
 */
export function internalRatesOfReturn(flows: readonly bigint[]): number[] {
  // Negative rates are roots in 1 + r, and the others in 1 / (1 + r), so no power ever exceeds 1.
  const growth = unitIntervalRoots(flows);
  const discount = unitIntervalRoots([...flows].reverse());
  return [
    ...growth.roots.filter((x) => x < growth.one).map((x) => ratioToNumber(x - growth.one, growth.one)),
    ...discount.roots.map((x) => ratioToNumber(discount.one - x, x)).reverse(),
  ];
}
