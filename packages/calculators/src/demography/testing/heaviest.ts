import type { Preset } from '../../model';

export const heaviest: Record<string, Preset> = {
  'age-pyramid': { groups: Array(25).fill([9_999_999_999, 9_876_543_210]) },
};
