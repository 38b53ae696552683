import type { Tool } from '../model';
import { employmentTool } from './employmentTool';
import { landUseTool } from './landUseTool';

export { labourIndicators, locationQuotient } from './employment';
export { landUseBalance } from './landUse';

export const planningTools: readonly Tool[] = [landUseTool, employmentTool];
