import type { Tool } from '../model';
import { loanTool } from './loanTool';
import { salaryTool } from './salaryTool';
import { yearEndTool } from './yearEndTool';

export { salaryPreset, takeHomePay } from './statedPay';

export const accountingTools: readonly Tool[] = [salaryTool, loanTool, yearEndTool];
