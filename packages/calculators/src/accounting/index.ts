import type { Tool } from '../model';
import { loanTool } from './loanTool';
import { salaryTool } from './salaryTool';
import { yearEndTool } from './yearEndTool';

export { annuityLoan, oldFormulaLoan, qarzLoan, trueMonthlyRate, type Loan, type LoanTerms } from './loan';
export { payrollFigures, type PayrollFigures } from './payrollYears';
export { monthlyTax, payslip, settleGross, settleNet } from './payslip';
export { salaryPreset, takeHomePay, type StatedPay, type TakeHomePay } from './statedPay';
export { eidBonus, severancePay } from './yearEnd';

export const accountingTools: readonly Tool[] = [salaryTool, loanTool, yearEndTool];
