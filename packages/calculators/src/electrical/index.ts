import type { Tool } from '../model';
import { buriedCableTool } from './buriedCableTool';
import { cableWeightTool } from './cableWeightTool';
import { currentTransformerTool } from './currentTransformerTool';
import { earthConductorTool } from './earthConductorTool';
import { transformerTool } from './transformerTool';

export const electricalTools: readonly Tool[] = [
  transformerTool,
  buriedCableTool,
  earthConductorTool,
  currentTransformerTool,
  cableWeightTool,
];
