import { SearchScreen } from '../../screens/search/SearchScreen';
import type { SearchRoutes } from '../routes/search';
import type { Screens } from './types';

export const searchScreens: Screens<SearchRoutes> = { Search: { component: SearchScreen, link: 'search' } };
