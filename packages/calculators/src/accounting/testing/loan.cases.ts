import { allClose, allEqual, casesOf } from '../../maths/testing/rowsIn';
import { check, close, same } from '../../model/testing/cases';
import type { Case } from '../../model/testing/cases';
import { errorsOf, resultOf } from '../../model/testing/typeInto';
import { annuityLoan, oldFormulaLoan, qarzLoan, trueMonthlyRate } from '../loan';
import { loanTool } from '../loanTool';
import { heaviest } from './heaviest';
import { ANNUITY_LOANS, OLD_FORMULA_LOANS, QARZ_LOANS } from './references';

const termsOf = ([principal, annualPercent, months]: string[]) => ({
  principal: BigInt(principal),
  annualPercent,
  months: Number(months),
});
const summary = (loan) => [loan.installment, loan.lastInstallment, loan.totalCharge];

function onScreen(method: string, [principal, rate, months, layout]: string[]) {
  const { value } = resultOf(loanTool, { method, principal, rate, fee: rate, months, layout });
  return ['قسط ماهانه', 'قسط آخر', method === 'qarz' ? 'کارمزد کل' : 'سود کل'].map(value);
}

export const cases: Case[] = [
  ...casesOf('annuity', ANNUITY_LOANS, (terms, expected, ...rows) => {
    const loan = annuityLoan(termsOf(terms));
    allEqual(summary(loan), expected);
    allEqual(onScreen('annuity', terms), expected);
    rows.forEach((row) => allEqual(Object.values(loan.rows[Number(row[0]) - 1]), row));
  }),
  ...casesOf('older formula', OLD_FORMULA_LOANS, (terms, expected, truePercent) => {
    allEqual(onScreen('old', terms), expected);
    allClose([1200 * trueMonthlyRate(oldFormulaLoan(termsOf(terms)))], truePercent);
  }),
  ...casesOf('qarz al-hasaneh', QARZ_LOANS, (terms, expected, truePercent, details) => {
    const loan = qarzLoan(termsOf(terms), terms[3]);
    allEqual(onScreen('qarz', terms), expected);
    allClose([1200 * trueMonthlyRate(loan)], truePercent);
    allEqual([loan.principalInstallments, loan.rows[0].payment, ...loan.yearlyFees], details);
  }),
  {
    name: 'the example gives 9,167,999 rials a month and 10,015,991 of interest',
    run() {
      const { figure, warnings } = resultOf(loanTool);
      same([figure.value, figure.note, warnings], [9_167_999n, 'سود کل: ۱۰٬۰۱۵٬۹۹۱ ریال', []]);
    },
  },
  {
    name: 'the longest rate over the longest term stays within what Hermes can raise to a power',
    run() {
      const rate = Number(heaviest.loan.rate) / 1200;
      close(
        Number(resultOf(loanTool, heaviest.loan).figure.value),
        (1e15 * rate) / (1 - (1 + rate) ** -600),
        1e-13,
      );
    },
  },
  {
    name: 'toman and years give the same loan',
    run() {
      const typed = {
        principal: '۱۰٬۰۰۰٬۰۰۰',
        principalUnit: 'toman',
        rate: '۱۸',
        months: 1,
        monthsUnit: 'year',
      };
      same(resultOf(loanTool, typed).figure.value, 9_167_999n);
    },
  },
  {
    name: 'a qarz al-hasaneh loan that ends in a fee month takes its fee with the installment, and says so',
    run() {
      const { figure, warnings } = resultOf(loanTool, { method: 'qarz', principal: 130_000n, months: 13 });
      same(figure.value, 10_000n);
      check(warnings[0].includes('همراه قسط'), 'no note');
    },
  },
  {
    name: 'a fee above 4% and a term past the limit are refused',
    run: () =>
      same(Object.keys(errorsOf(loanTool, { method: 'qarz', principal: 1n, fee: 5, months: 601 })), [
        'fee',
        'months',
      ]),
  },
];
