import type { Tool } from '../model';
import { circulationPumpTool } from './circulationPumpTool';
import { heatLossTool } from './heatLossTool';
import { orificeTool } from './orificeTool';
import { uValueTool } from './uValueTool';

export const mechanicalTools: readonly Tool[] = [heatLossTool, orificeTool, circulationPumpTool, uValueTool];
