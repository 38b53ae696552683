import { orUndefined, perHundred } from '../maths/ratio';
import { blame, defineTool, f, field, num } from '../model';
import type { ResultRow, Step } from '../model';
import { ageStructure, GROUP_YEARS, sexRatio } from './ageStructure';
import type { AgeGroup, AgeStructure } from './ageStructure';
import { CENSUS_1365, CENSUS_1395, CENSUS_CREDIT } from './census';

const COUNT = { integer: true, min: 0, max: 1e10, half: true } as const;

function ageLabel(index: number, count: number): string {
  const from = index * GROUP_YEARS;
  return index === count - 1 ? `${num(from)} و بیشتر` : `${num(from)} تا ${num(from + GROUP_YEARS - 1)}`;
}

const asRows = (groups: readonly AgeGroup[]): number[][] =>
  groups.map(({ males, females }) => [males, females]);

function indicators(structure: AgeStructure): ResultRow[] {
  const { total, young, working, old, median } = structure;
  return [
    { label: 'نسبت جنسی', note: 'مرد به ازای هر ۱۰۰ زن', ...orUndefined(structure.sexRatio) },
    {
      label: 'میانهٔ سنی',
      ...(median ? { value: median.age, unit: 'سال', decimals: 1 } : { value: 'در آخرین گروه سنی' }),
    },
    { label: 'سهم ۰ تا ۱۴ سال', ...orUndefined(perHundred(young, total), '٪') },
    { label: 'سهم ۱۵ تا ۶۴ سال', ...orUndefined(perHundred(working, total), '٪') },
    { label: 'سهم ۶۵ سال و بیشتر', ...orUndefined(perHundred(old, total), '٪') },
    { label: 'نسبت وابستگی جوانی', ...orUndefined(structure.youthDependency) },
    { label: 'نسبت وابستگی سالمندی', ...orUndefined(structure.oldDependency) },
    {
      label: 'نسبت وابستگی کل',
      note: 'به ازای هر ۱۰۰ نفر ۱۵ تا ۶۴ ساله',
      ...orUndefined(structure.totalDependency),
    },
    { label: 'شاخص سالمندی', note: 'سالمند به ازای هر ۱۰۰ کودک', ...orUndefined(structure.ageingIndex) },
  ];
}

function working(structure: AgeStructure): Step[] {
  const { total, males, females, young, working: adults, old, median } = structure;
  const step = (text: string, left: string, value: number | null): Step[] =>
    value === null ? [] : [{ text, formula: f`${left} = ${value}` }];
  return [
    ...step('نسبت جنسی', f`100 × ${males} / ${females}`, structure.sexRatio),
    ...step(
      'نسبت وابستگی کل: کودکان و سالمندان به جمعیت ۱۵ تا ۶۴ ساله',
      f`100 × (${young} + ${old}) / ${adults}`,
      structure.totalDependency,
    ),
    ...step('شاخص سالمندی', f`100 × ${old} / ${young}`, structure.ageingIndex),
    ...(median
      ? step(
          'میانهٔ سنی، با درون‌یابی در گروهی که نیمهٔ جمعیت در آن است',
          f`${median.lowerEdge} + 5 × (${total} / 2 − ${median.below}) / ${median.inGroup}`,
          median.age,
        )
      : []),
  ];
}

export const pyramidTool = defineTool({
  id: 'age-pyramid',
  group: 'demography',
  title: 'هرم سنی و جنسی',
  summary: 'هرم جمعیت، میانهٔ سنی و نسبت‌های وابستگی',
  keywords: ['هرم جمعیتی', 'ساختار سنی', 'گروه سنی', 'سالمندی', 'سرشماری ۱۳۹۵'],
  icon: 'triangle',
  serves: ['architecture'],
  subject: 'جمعیت‌شناسی',
  fields: {
    census: field.choice({
      label: 'پر کردن از سرشماری‌های ایران',
      options: [
        { value: '1395', label: 'سال ۱۳۹۵' },
        { value: '1365', label: 'سال ۱۳۶۵' },
      ],
      fills: (year) => ({ groups: asRows(year === '1365' ? CENSUS_1365 : CENSUS_1395) }),
      optional: true,
    }),
    groups: field.list({
      label: 'گروه‌های سنی',
      hint: 'گروه‌های پنج‌ساله از صفر سال. آخرین ردیف همهٔ سن‌های بالاتر را هم در بر می‌گیرد.',
      rowName: 'گروه سنی',
      rowLabel: ageLabel,
      minRows: 14,
      maxRows: 25,
      columns: {
        males: field.number({ label: 'مردان', ...COUNT }),
        females: field.number({ label: 'زنان', ...COUNT }),
      },
      headings: {
        males: ['مرد', 'مذکر', 'male', 'males', 'men', 'm'],
        females: ['زن', 'مؤنث', 'female', 'females', 'women', 'f'],
      },
    }),
  },
  example: { census: '1395' },
  method: {
    text: [
      'هر میله سهم یک گروه سنی و جنسی از کل جمعیت است. مردان در چپ، زنان در راست و جوان‌ترها در پایین‌اند. قاعدهٔ پهن نشانهٔ جمعیت جوان است.',
      'نسبت وابستگی، شمار افراد زیر ۱۵ سال یا ۶۵ سال و بیشتر به ازای هر ۱۰۰ نفر ۱۵ تا ۶۴ ساله است. میانهٔ سنی، سنی است که نیمی از جمعیت از آن جوان‌ترند.',
    ],
    limits: [
      'گروه‌ها پنج‌ساله‌اند و دست‌کم تا «۶۵ و بیشتر» ادامه دارند.',
      'برای میانه، سن افراد در هر گروه یکنواخت فرض می‌شود.',
      'در سرشماری ۱۳۶۵، سن ۲۳٬۷۱۳ نفر نامشخص است و در جدول نیامده‌اند.',
    ],
    source: CENSUS_CREDIT,
  },
  calculate({ groups }) {
    const structure = ageStructure(groups);
    const { total, males, females } = structure;
    if (total === 0) blame('groups', 'جمعیت دست‌کم یک گروه را بیشتر از صفر بنویسید.');
    const bars = groups.map((group, index) => ({
      label: ageLabel(index, groups.length),
      male: group.males,
      female: group.females,
    }));
    return [
      {
        kind: 'figure',
        label: 'جمعیت کل',
        value: total,
        unit: 'نفر',
        note: `${num(males)} مرد و ${num(females)} زن`,
      },
      { kind: 'pyramid', groups: bars },
      {
        kind: 'tabs',
        tabs: [
          { label: 'شاخص‌ها', blocks: [{ kind: 'rows', rows: indicators(structure) }] },
          {
            label: 'جدول',
            blocks: [
              {
                kind: 'table',
                columns: [
                  { label: 'سن' },
                  { label: 'مردان', unit: '٪', decimals: 2 },
                  { label: 'زنان', unit: '٪', decimals: 2 },
                  { label: 'نسبت جنسی', decimals: 1 },
                ],
                rows: bars.map(({ label, male, female }) => [
                  label,
                  (100 * male) / total,
                  (100 * female) / total,
                  sexRatio(male, female) ?? '—',
                ]),
                totals: ['همه', (100 * males) / total, (100 * females) / total, structure.sexRatio ?? '—'],
              },
            ],
          },
          { label: 'راه‌حل', blocks: [{ kind: 'steps', steps: working(structure) }] },
        ],
      },
    ];
  },
});
