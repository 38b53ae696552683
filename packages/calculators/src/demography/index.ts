import type { Tool } from '../model';
import { growthTool } from './growthTool';
import { pyramidTool } from './pyramidTool';
import { sexRatioTool } from './sexRatioTool';

export { ageStructure, sexRatio } from './ageStructure';
export { CENSUS_CREDIT } from './census';
export { geometricProjection, linearProjection, populationGrowth } from './growth';

export const demographyTools: readonly Tool[] = [growthTool, pyramidTool, sexRatioTool];
