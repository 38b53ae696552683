import type { Preset } from '../../model';
import { STEEL_SECTIONS } from '../steelSections';

const spoken = STEEL_SECTIONS.filter(({ size }) => size < 800).slice(0, 100);

export const heaviest: Record<string, Preset> = {
  'steel-weight': {
    bars: spoken.map(({ spokenName }, row) => [spokenName, 11.75, row + 1]),
    price: 650_000n,
  },
};
