import { perHundred, sum } from '../maths/ratio';

export const GROUP_YEARS = 5;

export interface AgeGroup {
  males: number;
  females: number;
}

/** Ratios are per hundred; null where the denominator is zero. */
export interface AgeStructure {
  total: number;
  males: number;
  females: number;
  sexRatio: number | null;
  /** People aged 0 to 14, 15 to 64, and 65 or more. */
  young: number;
  working: number;
  old: number;
  youthDependency: number | null;
  oldDependency: number | null;
  totalDependency: number | null;
  ageingIndex: number | null;
  /** Null when the median falls in the open top group, which has no width to interpolate in. */
  median: { age: number; lowerEdge: number; below: number; inGroup: number } | null;
}

/** Males for every hundred females. */
export const sexRatio = (males: number, females: number): number | null => perHundred(males, females);

function medianOf(sizes: readonly number[]): AgeStructure['median'] {
  const half = sum(sizes) / 2;
  let below = 0;
  let lowerEdge = 0;
  for (const inGroup of sizes.slice(0, -1)) {
    if (inGroup > 0 && below + inGroup >= half) {
      return { age: lowerEdge + (GROUP_YEARS * (half - below)) / inGroup, lowerEdge, below, inGroup };
    }
    below += inGroup;
    lowerEdge += GROUP_YEARS;
  }
  return null;
}

/** Takes five-year groups from age 0. The last is open, and must start at 65 or later. */
export function ageStructure(groups: readonly AgeGroup[]): AgeStructure {
  if (groups.length <= 65 / GROUP_YEARS) throw new RangeError('The age groups must reach 65 and over.');
  const sizes = groups.map(({ males, females }) => males + females);
  const males = sum(groups.map((group) => group.males));
  const females = sum(groups.map((group) => group.females));
  const aged = (from: number, to: number): number => sum(sizes.slice(from / GROUP_YEARS, to / GROUP_YEARS));
  const [young, working, old] = [aged(0, 15), aged(15, 65), aged(65, Infinity)];
  return {
    total: males + females,
    males,
    females,
    sexRatio: sexRatio(males, females),
    young,
    working,
    old,
    youthDependency: perHundred(young, working),
    oldDependency: perHundred(old, working),
    totalDependency: perHundred(young + old, working),
    ageingIndex: perHundred(old, young),
    median: medianOf(sizes),
  };
}
