import type { Preset } from '../../model';

/** Numbers as long as a field takes, at both ends of its range, with no common factor to shorten them. */
const longest = (rows: number, columns: number): Preset => ({
  coefficients: Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column) => {
      const digits = String(7n ** BigInt(50 + 5 * row + column)).slice(-34);
      return `3.${digits}e${(row + column) % 2 ? '-30' : '29'}`;
    }),
  ),
});

export const heaviest: Record<string, Preset> = {
  quadratic: longest(1, 3),
  cubic: longest(1, 4),
  'two-unknowns': longest(2, 3),
  'three-unknowns': longest(3, 4),
};
