import { ToolsScreen } from '../../screens/tools/ToolsScreen';
import type { ToolRoutes } from '../routes/tools';
import type { Screens } from './types';

export const toolScreens: Screens<ToolRoutes> = { Tools: { component: ToolsScreen } };
