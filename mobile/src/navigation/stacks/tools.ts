import { ConverterScreen } from '../../screens/tools/ConverterScreen';
import { ToolGroupScreen } from '../../screens/tools/ToolGroupScreen';
import { ToolHistoryScreen } from '../../screens/tools/ToolHistoryScreen';
import { ToolScreen } from '../../screens/tools/ToolScreen';
import { ToolsScreen } from '../../screens/tools/ToolsScreen';
import type { ToolRoutes } from '../routes/tools';
import type { Screens } from './types';

export const toolScreens: Screens<ToolRoutes> = {
  Tools: { component: ToolsScreen },
  ToolGroup: { component: ToolGroupScreen },
  Tool: { component: ToolScreen, link: 'tools/:id' },
  Converter: { component: ConverterScreen, link: 'tools/converter' },
  ToolHistory: { component: ToolHistoryScreen, link: 'tools/history' },
};
