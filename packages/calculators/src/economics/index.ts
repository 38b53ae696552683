import type { Tool } from '../model';
import { benefitCostTool } from './benefitCostTool';
import { effectiveRateTool } from './effectiveRateTool';
import { factorsTool } from './factorsTool';
import { investmentTool } from './investmentTool';

export const economicsTools: readonly Tool[] = [
  factorsTool,
  investmentTool,
  benefitCostTool,
  effectiveRateTool,
];
