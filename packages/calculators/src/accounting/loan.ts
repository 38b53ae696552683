import { internalRatesOfReturn } from '../economics/irr';
import { divideRounded, exact, exactRate, least, timesRounded, total } from '../maths/exact';

/** All amounts are whole rials. */
export interface LoanTerms {
  principal: bigint;
  /** The yearly interest or fee in percent, as a decimal string. */
  annualPercent: string;
  months: number;
}

interface LoanRow {
  month: number;
  payment: bigint;
  /** Interest, or the fee of a qarz al-hasaneh loan. */
  charge: bigint;
  principal: bigint;
  balance: bigint;
}

export interface Loan {
  /** The regular payment; in a qarz al-hasaneh loan, that of a month without a fee. */
  installment: bigint;
  lastInstallment: bigint;
  totalCharge: bigint;
  totalPaid: bigint;
  rows: LoanRow[];
}

export type FeeLayout = 'fee-only-month' | 'fee-added';

export interface QarzLoan extends Loan {
  /** The layout used, which is 'fee-added' where the other one cannot work. */
  layout: FeeLayout;
  principalInstallments: number;
  yearlyFees: bigint[];
}

type Split = (month: number, balance: bigint) => { charge: bigint; principal: bigint };

/** No month repays more than is owed and the last repays all of it, so every schedule ends at exactly zero. */
function amortise(terms: LoanTerms, installment: bigint, split: Split): Loan {
  const rows: LoanRow[] = [];
  let balance = terms.principal;
  let payment = 0n;
  for (let month = 1; month <= terms.months; month++) {
    const due = split(month, balance);
    const principal = month === terms.months ? balance : least(balance, due.principal);
    balance -= principal;
    payment = principal + due.charge;
    rows.push({ month, payment, charge: due.charge, principal, balance });
  }
  const totalCharge = total(rows.map((row) => row.charge));
  return {
    installment,
    lastInstallment: payment,
    totalCharge,
    totalPaid: terms.principal + totalCharge,
    rows,
  };
}

/** A = P·r(1 + r)ⁿ / ((1 + r)ⁿ − 1), or P / n without interest. */
export function annuityLoan(terms: LoanTerms): Loan {
  const rate = exactRate(terms.annualPercent, terms.months).div(1200);
  const months = BigInt(terms.months);
  const grown = (rate.d + rate.n) ** months;
  const installment =
    rate.n === 0n
      ? divideRounded(terms.principal, months)
      : divideRounded(terms.principal * rate.n * grown, rate.d * (grown - rate.d ** months));
  return amortise(terms, installment, (_, balance) => {
    const charge = timesRounded(balance, rate);
    return { charge, principal: installment - charge };
  });
}

/** The banks' older formula: interest = P × percent × (n + 1) / 2400, spread evenly over the payments. */
export function oldFormulaLoan(terms: LoanTerms): Loan {
  const interest = timesRounded(terms.principal, exact(terms.annualPercent).mul(terms.months + 1, 2400));
  const debt = terms.principal + interest;
  const installment = divideRounded(debt, BigInt(terms.months));
  const paidBy = (month: number): bigint =>
    month === terms.months ? debt : least(debt, installment * BigInt(month));
  return amortise(terms, installment, (month, balance) => {
    const paid = paidBy(month);
    const principal = balance - divideRounded(terms.principal * (debt - paid), debt);
    return { charge: paid - paidBy(month - 1) - principal, principal };
  });
}

/** An interest-free loan whose yearly fee falls in months 1, 13, 25 and so on, on the principal then owed. */
export function qarzLoan(terms: LoanTerms, preferred: FeeLayout): QarzLoan {
  const monthlyFee = exact(terms.annualPercent).div(1200);
  const isFeeMonth = (month: number): boolean => month % 12 === 1;
  const layout = monthlyFee.n === 0n || isFeeMonth(terms.months) ? 'fee-added' : preferred;
  const principalInstallments = terms.months - (layout === 'fee-added' ? 0 : Math.ceil(terms.months / 12));
  const installment = divideRounded(terms.principal, BigInt(principalInstallments));
  const loan = amortise(terms, installment, (month, balance) => {
    if (!isFeeMonth(month)) return { charge: 0n, principal: installment };
    const monthsCovered = BigInt(Math.min(12, terms.months - month + 1));
    return {
      charge: timesRounded(balance * monthsCovered, monthlyFee),
      principal: layout === 'fee-added' ? installment : 0n,
    };
  });
  const yearlyFees = loan.rows.filter((row) => isFeeMonth(row.month)).map((row) => row.charge);
  return { ...loan, layout, principalInstallments, yearlyFees };
}

/** The monthly rate, as a fraction, at which a schedule's payments are worth the sum lent. */
export function trueMonthlyRate(loan: Loan): number {
  const [rate = 0] = internalRatesOfReturn([
    loan.totalCharge - loan.totalPaid,
    ...loan.rows.map((row) => row.payment),
  ]);
  return rate;
}
