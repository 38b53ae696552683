import { allClose, allEqual, casesOf } from '../../maths/testing/rowsIn';
import { close, same } from '../../model/testing/cases';
import type { Case } from '../../model/testing/cases';
import { errorsOf, resultOf } from '../../model/testing/typeInto';
import { CENSUS_TOTALS } from '../census';
import { populationGrowth } from '../growth';
import { growthTool } from '../growthTool';
import { pyramidTool } from '../pyramidTool';
import { sexRatioTool } from '../sexRatioTool';
import { AGE_STRUCTURES, GROWTH, SEX_RATIOS } from './references';

const INDICATORS = [
  'نسبت جنسی',
  'سهم ۰ تا ۱۴ سال',
  'سهم ۱۵ تا ۶۴ سال',
  'سهم ۶۵ سال و بیشتر',
  'نسبت وابستگی جوانی',
  'نسبت وابستگی سالمندی',
  'نسبت وابستگی کل',
  'شاخص سالمندی',
  'میانهٔ سنی',
];

export const cases: Case[] = [
  ...casesOf('growth', GROWTH, (counts, rates, projections) => {
    const [initial, final, years] = counts.map(Number);
    const { exponential, doublingYears, halvingYears } = populationGrowth({ initial, final, years });
    const { figure, value } = resultOf(growthTool, { initial, final, years });
    allClose([figure.value, 100 * exponential, doublingYears, halvingYears], rates);
    allEqual(['پیش‌بینی هندسی', 'پیش‌بینی خطی'].map(value), projections);
    allEqual(
      [resultOf(growthTool, { mode: 'rate', population: final, rate: rates[0] }).figure.value],
      [projections[0]],
    );
  }),
  ...casesOf('sex ratio', SEX_RATIOS, ([year, males, females], expected) => {
    const { figure, value } = resultOf(sexRatioTool, { males, females });
    allClose([figure.value], expected);
    same(value('جمعیت کل'), CENSUS_TOTALS.find((census) => census.year === Number(year)).population);
  }),
  ...casesOf('age structure', AGE_STRUCTURES, ([census], expected) => {
    const { figure, value, blocks } = resultOf(pyramidTool, { census });
    const { groups } = blocks.find((block) => block.kind === 'pyramid');
    const all = (sex) => groups.reduce((sum, group) => sum + group[sex], 0);
    allClose([figure.value, all('male'), all('female'), ...INDICATORS.map(value)], expected);
  }),
  {
    name: 'one more person in ten billion keeps its digits',
    run: () => close(populationGrowth({ initial: 1e10, final: 1e10 + 1, years: 1 }).geometric, 1e-10, 1e-14),
  },
  {
    name: 'a falling line stops at zero people',
    run: () => same(resultOf(growthTool, { initial: 1000, final: 500, years: 1 }).value('پیش‌بینی خطی'), 0),
  },
  {
    name: 'measures that do not exist are said in words',
    run() {
      const empty = Array(13).fill([0, 0]);
      const { value } = resultOf(pyramidTool, { groups: [...empty, [5, 0]] });
      same(['نسبت جنسی', 'نسبت وابستگی کل', 'میانهٔ سنی'].map(value), [
        'تعریف‌نشده',
        'تعریف‌نشده',
        'در آخرین گروه سنی',
      ]);
      same(Object.keys(errorsOf(pyramidTool, { groups: [...empty, [0, 0]] })), ['groups']);
      same(Object.keys(errorsOf(sexRatioTool, { males: 5, females: 0 })), ['females']);
    },
  },
];
