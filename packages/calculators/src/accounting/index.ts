import type { Tool } from '../model';
import { loanTool } from './loanTool';

export { annuityLoan, oldFormulaLoan, qarzLoan, trueMonthlyRate, type Loan, type LoanTerms } from './loan';

export const accountingTools: readonly Tool[] = [loanTool];
