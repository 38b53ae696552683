import type { Tool } from '../model';
import { employmentTool } from './employmentTool';
import { landUseTool } from './landUseTool';

export const planningTools: readonly Tool[] = [landUseTool, employmentTool];
