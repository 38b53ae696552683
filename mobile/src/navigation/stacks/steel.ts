import { SteelCompareScreen } from '../../screens/steel/SteelCompareScreen';
import { SteelSectionScreen } from '../../screens/steel/SteelSectionScreen';
import { SteelTablesScreen } from '../../screens/steel/SteelTablesScreen';
import type { SteelRoutes } from '../routes/steel';
import type { Screens } from './types';

export const steelScreens: Screens<SteelRoutes> = {
  SteelTables: { component: SteelTablesScreen, link: 'steel' },
  SteelSection: { component: SteelSectionScreen, link: 'steel/:id' },
  SteelCompare: { component: SteelCompareScreen },
};
