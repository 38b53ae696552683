import type { Tool } from '../model';
import { benefitCostTool } from './benefitCostTool';
import { effectiveRateTool } from './effectiveRateTool';
import { factorsTool } from './factorsTool';
import { investmentTool } from './investmentTool';

export { benefitCost } from './benefitCost';
export { effectiveRate, geometricSeriesFactor, interestFactors, nominalRate } from './factors';
export { appraiseInvestment, type Appraisal } from './investment';

export const economicsTools: readonly Tool[] = [
  factorsTool,
  investmentTool,
  benefitCostTool,
  effectiveRateTool,
];
