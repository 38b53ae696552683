import type { Tool } from '../model';
import { buriedCableTool } from './buriedCableTool';
import { cableWeightTool } from './cableWeightTool';
import { currentTransformerTool } from './currentTransformerTool';
import { earthConductorTool } from './earthConductorTool';
import { transformerTool } from './transformerTool';

export { sizeBuriedCable } from './buriedCable';
export { conductorArea, conductorWeight } from './cableWeight';
export { effectiveLimitFactor, selectCurrentTransformer } from './currentTransformer';
export { sizeEarthConductor } from './earthConductor';
export { apparentPower, lineCurrent } from './power';
export { sizeTransformer, transformerCurrents } from './transformer';

export const electricalTools: readonly Tool[] = [
  transformerTool,
  buriedCableTool,
  earthConductorTool,
  currentTransformerTool,
  cableWeightTool,
];
