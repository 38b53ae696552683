import { allClose, casesOf } from '../../maths/testing/rowsIn';
import { same } from '../../model/testing/cases';
import type { Case } from '../../model/testing/cases';
import { errorsOf, resultOf } from '../../model/testing/typeInto';
import { pasted } from '../../paste/testing/paste.cases';
import { labourIndicators } from '../employment';
import { employmentTool } from '../employmentTool';
import { landUseTool } from '../landUseTool';
import { LABOUR_SURVEY } from './references';

const TOWN = { population: 100_000, workingAge: 75_000, employed: 27_000, unemployed: 3000 };
const SECTORS = ['کشاورزی', 'صنعت', 'خدمات'];

export const cases: Case[] = [
  ...casesOf(
    'labour survey',
    LABOUR_SURVEY,
    ([active, unemployed], [agriculture, industry, services], rate, shares, quotients) => {
      const [referenceAgriculture, referenceIndustry, referenceServices] = LABOUR_SURVEY[0][1];
      const { figure, value } = resultOf(employmentTool, {
        population: active,
        workingAge: active,
        employed: Number(active) - Number(unemployed),
        unemployed,
        bySector: true,
        agriculture,
        industry,
        services,
        compare: true,
        referenceAgriculture,
        referenceIndustry,
        referenceServices,
        referenceEmployed: 22_046_733,
      });
      allClose([figure.value], rate);
      allClose(
        SECTORS.map((sector) => value(`سهم ${sector}`)),
        shares,
      );
      allClose(
        SECTORS.map((sector) => value(`ضریب مکانی ${sector}`)),
        quotients,
      );
    },
  ),
  {
    name: "a town's labour indicators",
    run: () =>
      allClose(
        Object.values(labourIndicators(TOWN)),
        '30000 45000 40 30 10 90 36 2.7037037037 3.7037037037 2.33333333333'.split(' '),
      ),
  },
  {
    name: 'a zero denominator reads as undefined, and impossible counts are refused',
    run() {
      same(resultOf(employmentTool, { ...TOWN, employed: 0, unemployed: 0 }).figure.value, 'تعریف‌نشده');
      const blamed = (typed) =>
        Object.keys(errorsOf(employmentTool, { ...employmentTool.example, ...typed }));
      same([{ workingAge: 100_001 }, { employed: 72_001 }, { services: 12_501 }].flatMap(blamed), [
        'workingAge',
        'employed',
        'services',
      ]);
    },
  },
  {
    name: 'the published shortfalls of Qorveh-e Darjazin',
    run() {
      const { value, figure, tables } = resultOf(landUseTool, {
        population: 9638,
        uses: [
          ['administrative', 8576],
          ['religious', 4101],
        ],
      });
      same([value('اداری و انتظامی: کمبود'), value('مذهبی: کمبود'), figure.value], [5881, 718, 6599]);
      allClose(
        tables[0].rows.flatMap((row) => [row[3], row[5]]),
        ['0.889811164142', '14457', '0.425503216435', '4819'],
      );
    },
  },
  {
    name: 'housing under its ceiling is no shortfall, and the ceiling follows the size of the city',
    run() {
      const results = [49_999, 50_000, 250_001, 1_000_001].map((population) =>
        resultOf(landUseTool, { population, uses: [['residential', 1]] }),
      );
      same(
        results.map(({ figure, tables }) => [figure.value, tables[0].rows[0][4]]),
        [
          [0, 50],
          [0, 40],
          [0, 35],
          [0, 25],
        ],
      );
    },
  },
  {
    name: 'a use that just meets its standard has no shortfall, though 1.1 × 100 exceeds 110 in doubles',
    run: () =>
      same(
        resultOf(landUseTool, {
          population: 100,
          uses: [{ use: 'park', area: 0.011, areaUnit: 'ha', standard: 1.1 }],
        }).figure.value,
        0,
      ),
  },
  {
    name: "a pasted table's existing per-capita figure is not taken for the standard",
    run() {
      const park = (heading) =>
        pasted(landUseTool.fields.uses, `کاربری\tمساحت\t${heading}\nفضای سبز\t900\t2`);
      same(['سرانه', 'سرانه موجود'].flatMap(park), ['park 900 7', 'park 900 7']);
      same(['سرانه پیشنهادی', 'سرانهٔ معیار'].flatMap(park), ['park 900 2', 'park 900 2']);
    },
  },
  {
    name: 'higher education counts students, and a use may appear once',
    run() {
      const campus = { population: 50_000, uses: [['higher-education', 50_000]] };
      same(resultOf(landUseTool, { ...campus, students: 1000 }).figure.value, 20_000);
      same(Object.keys(errorsOf(landUseTool, campus)), ['students']);
      same(
        Object.keys(
          errorsOf(landUseTool, {
            population: 9,
            uses: [
              ['park', 1],
              ['park', 2],
            ],
          }),
        ),
        ['uses.1.use'],
      );
    },
  },
];
