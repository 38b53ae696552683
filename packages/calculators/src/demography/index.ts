import type { Tool } from '../model';
import { growthTool } from './growthTool';
import { pyramidTool } from './pyramidTool';
import { sexRatioTool } from './sexRatioTool';

export { CENSUS_CREDIT } from './census';

export const demographyTools: readonly Tool[] = [growthTool, pyramidTool, sexRatioTool];
