import type { Preset } from '../../model';

export const heaviest: Record<string, Preset> = {
  'land-use': { population: 999_999_937, uses: Array(30).fill(['other', 123_456_789.123, 1.23456789]) },
};
