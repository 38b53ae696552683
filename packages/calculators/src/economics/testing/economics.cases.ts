import { multiply } from '../../maths/testing/multiply';
import { allClose, casesOf, rowsIn } from '../../maths/testing/rowsIn';
import { check, close, same } from '../../model/testing/cases';
import type { Case } from '../../model/testing/cases';
import { errorsOf, resultOf } from '../../model/testing/typeInto';
import { benefitCostTool } from '../benefitCostTool';
import { effectiveRateTool } from '../effectiveRateTool';
import { FACTOR_NAMES } from '../factors';
import { factorsTool } from '../factorsTool';
import { appraiseInvestment } from '../investment';
import { investmentTool } from '../investmentTool';
import { internalRatesOfReturn } from '../irr';
import { CASH_FLOWS, EFFECTIVE_RATES, FACTORS, GEOMETRIC_SERIES, PROJECTS } from './references';

const expand = (flows: string[]): string[] =>
  flows.flatMap((flow) => {
    const [amount, times = '1'] = flow.split('*');
    return Array(Number(times)).fill(amount);
  });

const invest = (flows: (string | number)[], more = {}) =>
  resultOf(investmentTool, { rate: 10, flows: flows.map((flow) => [flow]), ...more });

const HARD_RATES = rowsIn(`
-1000 3300 -3630 1331 | 0.1
1 0 -4 0 4 | 0.41421356237309505
-1 2 -1 | 0
-4 4 -1 | -0.5
-100 220 -120.99999999999999999999999999 | 0.09999999999999 0.10000000000001
-100 220 -121.00000000000000000000000001 |
-1 1.00000000000000000001 | 1e-20
-1e-20 1e20 | 1e40
0 0 -100 230 -132 0 0 | 0.1 0.2
-100 120 -1*477 99 -121 | 0.1
`);

export const cases: Case[] = [
  ...casesOf('factors', FACTORS, ([rate, periods], expected) =>
    allClose(
      FACTOR_NAMES.map((factor) => resultOf(factorsTool, { factor, rate, periods }).figure.value),
      expected,
    ),
  ),
  ...casesOf('geometric series', GEOMETRIC_SERIES, ([rate, growth, periods], expected) =>
    allClose([resultOf(factorsTool, { factor: 'P/A₁', rate, growth, periods }).figure.value], expected),
  ),
  ...casesOf('effective rate', EFFECTIVE_RATES, ([rate, compounding], expected) => {
    const effective = Number(resultOf(effectiveRateTool, { rate, compounding }).figure.value);
    allClose([effective / 100], expected);
    allClose(
      [resultOf(effectiveRateTool, { direction: 'to-nominal', rate: effective, compounding }).figure.value],
      [rate],
    );
  }),
  ...casesOf('cash flow', CASH_FLOWS, (flows, [rate, reinvestRate], rates, expected) => {
    const { irr, signChanges, npv, nfv, euaw, mirr, payback, discountedPayback, benefitCostRatio } =
      appraiseInvestment(expand(flows), rate, reinvestRate);
    allClose(irr, rates);
    allClose([signChanges, npv, nfv, euaw, mirr, payback, discountedPayback, benefitCostRatio], expected);
    same(invest(expand(flows), { rate, reinvestRate }).figure.value, npv);
  }),
  ...casesOf('hard rate of return', HARD_RATES, (flows, rates) =>
    allClose(appraiseInvestment(expand(flows), '10').irr, rates),
  ),
  ...casesOf(
    'benefit and cost',
    PROJECTS,
    ([firstCost, annualBenefit, annualDisbenefit, annualCost, salvage, percent, years], expected) => {
      const { value } = resultOf(benefitCostTool, {
        firstCost,
        annualBenefit,
        annualDisbenefit,
        annualCost,
        salvage,
        percent,
        years,
      });
      allClose(
        [
          'هزینهٔ بازیافت سرمایه',
          'هزینهٔ یکنواخت سالانه',
          'ارزش یکنواخت سالانه',
          'نسبت منافع به مخارج',
          'نسبت اصلاح‌شده',
        ].map(value),
        expected,
      );
    },
  ),
  {
    name: 'five rates a tenth of a point apart are all found among 601 flows',
    run() {
      const rest = Array.from({ length: 596 }, (_, period) => BigInt(1 + ((period * period) % 997)));
      const flows = [1010n, 1011n, 1012n, 1013n, 1014n]
        .map((growth) => [1000n, -growth])
        .reduce(multiply, rest);
      same(internalRatesOfReturn(flows), [0.01, 0.011, 0.012, 0.013, 0.014]);
    },
  },
  {
    name: 'a root repeated fifty times is one rate, though the curve is all but flat around it',
    run: () => same(internalRatesOfReturn(Array(50).fill([1n, -1n]).reduce(multiply)), [0]),
  },
  {
    name: 'a rate of return that would mislead comes with the reason',
    run() {
      same(invest([-100, 120]).warnings, []);
      check(invest([-100, 230, -132]).warnings[0].includes('۲ نرخ'), 'several');
      check(invest([-100, 220, -121]).warnings[0].includes('علامتش عوض نمی‌شود'), 'touching');
      check(invest([-100, 250, -200]).warnings[0].includes('وجود ندارد'), 'none');
      check(invest([100, 200]).warnings[0].includes('هم‌علامت'), 'one sign');
      check(invest([100, -120]).warnings[0].includes('مانند وام'), 'borrowing');
    },
  },
  {
    name: 'the last flow can be repeated instead of typed',
    run() {
      close(invest([-1000, 200], { repeatUntil: 3 }).figure.value, -502.6296018031555);
      same(Object.keys(errorsOf(investmentTool, { ...investmentTool.example, repeatUntil: 3 })), [
        'repeatUntil',
      ]);
    },
  },
];
