import type { Preset } from '../../model';

const LONGEST_RATE = '23.1415926535897932384626433832795028841';

export const heaviest: Record<string, Preset> = {
  loan: { principal: 10n ** 15n, rate: LONGEST_RATE, months: 600 },
  salary: {
    mode: 'net',
    amount: 10n ** 15n,
    editFigures: true,
    taxBrackets: Array.from({ length: 10 }, (_, step) => [1000 * step, LONGEST_RATE]),
  },
};
