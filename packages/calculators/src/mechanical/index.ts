import type { Tool } from '../model';
import { circulationPumpTool } from './circulationPumpTool';
import { heatLossTool } from './heatLossTool';
import { orificeTool } from './orificeTool';
import { uValueTool } from './uValueTool';

export { circulationPump } from './circulationPump';
export { heatLoss, uValue } from './heatLoss';
export { orificeBore, orificeFlow, type OrificeFlow, type OrificeInput } from './orifice';

export const mechanicalTools: readonly Tool[] = [heatLossTool, orificeTool, circulationPumpTool, uValueTool];
