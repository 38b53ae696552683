import Fraction from 'fraction.js';
import { allEqual, casesOf } from '../../maths/testing/rowsIn';
import { check, same } from '../../model/testing/cases';
import type { Case } from '../../model/testing/cases';
import { errorsOf, resultOf, TODAY } from '../../model/testing/typeInto';
import { payrollFigures } from '../payrollYears';
import { monthlyTax, payslip } from '../payslip';
import { salaryTool } from '../salaryTool';
import { salaryPreset, takeHomePay } from '../statedPay';
import { yearEndTool } from '../yearEndTool';
import { PAYSLIPS, PUBLISHED_RATES, TAXES, YEAR_ENDS } from './references';

const MONTH_OF_LENGTH = { 31: '5', 30: '10', 29: '12' };
const TOTALS =
  'gross insuranceCeiling insurable workerInsurance taxable tax net employerInsurance unemploymentInsurance employerCost';
const net = (typed, today = TODAY) => resultOf(salaryTool, typed, today).value('خالص پرداختی');

export const cases: Case[] = [
  ...casesOf(
    'payslip',
    PAYSLIPS,
    ([year, monthDays, days], work, lines, totals, twoSevenths, exempt, hours220) => {
      const [
        wage,
        seniority,
        status,
        children,
        overtimeHours,
        nightHours,
        fridayHours,
        shiftPercent,
        mission,
      ] = work;
      const given = {
        seniorityDaily: BigInt(seniority),
        married: status === 'married',
        children: Number(children),
        overtimeHours,
        nightHours,
        fridayHours,
        shiftPercent,
        mission: BigInt(mission),
      };
      const slip = payslip(
        { ...given, dailyWage: new Fraction(wage) },
        { figures: payrollFigures(Number(year)), monthDays: Number(monthDays), days: Number(days) },
      );
      const { benefits, ...statutory } = slip.lines;
      allEqual(Object.values(statutory), lines);
      allEqual(
        TOTALS.split(' ').map((name) => slip[name]),
        totals,
      );

      const onScreen = (reading) => {
        const { value } = resultOf(salaryTool, {
          ...given,
          year,
          month: MONTH_OF_LENGTH[monthDays],
          days,
          wage,
          basis: 'daily',
          ...reading,
        });
        return ['مشمول مالیات', 'مالیات حقوق', 'خالص پرداختی'].map(value);
      };
      allEqual(onScreen({}), totals.slice(4, 7));
      allEqual(onScreen({ deduction: 'two-sevenths' }), twoSevenths);
      allEqual(onScreen({ exemptAllowances: true }), exempt);
      allEqual(onScreen({ hours220: true }), hours220);
    },
  ),
  ...casesOf('tax', TAXES, ([year, taxable], tax) =>
    allEqual([monthlyTax(payrollFigures(Number(year)), BigInt(taxable))], tax),
  ),
  ...casesOf('published hourly rates', PUBLISHED_RATES, ([year], rates) => {
    const { value } = resultOf(salaryTool, { year, overtimeHours: 1, nightHours: 1, fridayHours: 7.33 });
    allEqual(['اضافه‌کاری', 'فوق‌العادهٔ شب‌کاری', 'فوق‌العادهٔ جمعه‌کاری'].map(value), rates);
  }),
  ...casesOf('year end', YEAR_ENDS, ([year, wage, days, otherTaxable], expected) => {
    const { value } = resultOf(yearEndTool, { year, wage, basis: 'daily', days, otherTaxable });
    allEqual(['عیدی', 'مالیات عیدی', 'حق سنوات'].map(value), expected);
  }),
  {
    name: 'a monthly wage and a hiring year give the same slip as their daily figures',
    run: () => same(net(salaryTool.example), 591_101_168n),
  },
  {
    name: "a high earner's bonus is taxed in their own bracket by default, and earlier years add to severance",
    run() {
      const typed = { wage: 3_000_000_000n, earlierYears: 2.5 };
      same(['مالیات عیدی', 'حق سنوات'].map(resultOf(yearEndTool, typed).value), [
        29_629_950n,
        10_500_000_000n,
      ]);
      same(resultOf(yearEndTool, { ...typed, taxRule: 'flat' }).value('مالیات عیدی'), 9_876_650n);
    },
  },
  {
    name: "edited figures replace the year's, and untouched ones change nothing",
    run() {
      same(
        net({ year: '1404', wage: 900_000_000n, editFigures: true }),
        net({ year: '1404', wage: 900_000_000n }),
      );
      same(
        net({ editFigures: true, minDailyWage: 1000n, housing: 0n, voucher: 0n, taxBrackets: [[0, 10]] }),
        25_110n,
      );
    },
  },
  {
    name: 'a year without figures is named beside the result',
    run() {
      const later = { year: 1499, month: 1, day: 1 };
      for (const tool of [salaryTool, yearEndTool]) {
        same(resultOf(tool, {}).warnings, []);
        check(resultOf(tool, {}, later).warnings[0].includes('۱۴۹۹'), tool.id);
      }
    },
  },
  {
    name: 'pay under the minimum gets a warning, and the minimum itself none in a month of any length',
    run() {
      same(resultOf(salaryTool, { wage: 166_255_499n }).warnings.length, 1);
      same(resultOf(salaryTool, { mode: 'gross', amount: 218_255_499n }).warnings.length, 1);
      for (const month of ['1', '10', '12']) {
        same(resultOf(salaryTool, { mode: 'gross', amount: 218_255_500n, month }).warnings, []);
        same(resultOf(salaryTool, { mode: 'net', amount: 202_977_615n, month }).warnings, []);
      }
    },
  },
  {
    name: 'inputs that contradict each other are blamed on their field',
    run() {
      const blamed = (typed) => Object.keys(errorsOf(salaryTool, typed));
      same(blamed({ month: '12', days: 30 }), ['days']);
      same(blamed({ year: '1403', month: '12', days: 30 }), []);
      same([blamed({ hireYear: 1406 }), blamed({ hireYear: 1375 })], [['hireYear'], ['hireYear']]);
      same(blamed({ hireYear: 1375, seniorityDaily: 2_000_000n }), []);
      same(blamed({ mode: 'net', amount: 5n, mission: 6n }), ['mission']);
      same(
        blamed({
          editFigures: true,
          taxBrackets: [
            [9, 10],
            [9, 20],
          ],
        }),
        ['taxBrackets.1.millions'],
      );
    },
  },
  {
    name: "a job ad's pay gives take-home pay, the minimum, and the same figures in the tool",
    run() {
      const minimum = { gross: 218_255_500, net: 202_977_615 };
      same(takeHomePay({ amount: 600_000_000, basis: 'gross' }, TODAY), {
        gross: 600_000_000,
        net: 542_200_000,
        minimum,
        belowMinimum: false,
        year: 1405,
      });
      const spring = { ...TODAY, month: 2 };
      for (const basis of ['gross', 'net'] as const) {
        same(takeHomePay({ amount: minimum[basis], basis }, spring).belowMinimum, false);
        same(takeHomePay({ amount: minimum[basis] - 1, basis }, spring).belowMinimum, true);
        const stated = { amount: 1_500_000_005, basis };
        const pay = takeHomePay(stated, spring);
        const { value } = resultOf(salaryTool, salaryPreset(stated), spring);
        same(['جمع حقوق و مزایا', 'خالص پرداختی'].map(value).map(Number), [pay.gross, pay.net]);
      }
    },
  },
];
