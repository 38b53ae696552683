import type { Preset } from '../../model';

export const heaviest: Record<string, Preset> = {
  'heat-loss': {
    city: 'tabriz',
    volume: 2400,
    surfaces: Array.from({ length: 60 }, (_, row) => ['', row + 1.25, 'clayBlock']),
  },
  'u-value': { layers: Array.from({ length: 15 }, (_, row) => ['mortar', row + 0.5]) },
};
