import { exact } from '../maths/exact';
import { perHundred, sum } from '../maths/ratio';
import { blame, defineTool, f, field, num } from '../model';
import type { Block, ResultRow, Step, Tone } from '../model';
import { info } from '../model/notes';
import { landUseBalance } from './landUse';
import type { LandUseBalance, LandUseStatus } from './landUse';
import { LAND_USES, residentialCeiling } from './landUseStandards';
import type { LandUseKind } from './landUseStandards';

interface Assessed extends LandUseBalance {
  label: string;
  area: number;
  standard: number | undefined;
  people: number;
  horizonPeople: number;
  /** Compared person by person with a minimum, and so fit for one chart. */
  service: boolean;
}

const STATUS: Record<LandUseStatus, { name: string; tone?: Tone }> = {
  shortfall: { name: 'کمبود', tone: 'bad' },
  met: { name: 'برابر با نیاز', tone: 'good' },
  surplus: { name: 'مازاد', tone: 'good' },
  'within-ceiling': { name: 'فاصله تا سقف' },
  'above-ceiling': { name: 'بیش از سقف', tone: 'bad' },
};

const SQUARE_METRES = 'متر مربع';
const PEOPLE = { unit: 'نفر', integer: true, max: 1e9 } as const;
const kindOf = (use: string): LandUseKind | undefined => LAND_USES.find(({ value }) => value === use);

function balanceRow({ label, perCapita, standard = 0, comparison }: Assessed): ResultRow[] {
  if (!comparison) return [];
  const { name, tone } = STATUS[comparison.status];
  const note = `سرانهٔ موجود ${num(perCapita, { digits: 3 })}، معیار ${num(standard)}`;
  return [{ label: `${label}: ${name}`, value: comparison.gap, unit: SQUARE_METRES, note, tone }];
}

function stepOf({ label, area, people, perCapita, standard, horizonPeople, comparison }: Assessed): Step {
  const existing = f`${area} / ${people} = ${perCapita}`;
  if (!comparison || standard === undefined) return { text: `${label}: سرانهٔ موجود`, formula: existing };
  const { required, gap, status } = comparison;
  return {
    text: `${label}: سرانهٔ موجود، مساحت معیار و ${status === 'met' ? 'اختلاف' : STATUS[status].name}`,
    formula: f`${existing}\n${standard} × ${horizonPeople} = ${required}\n${Math.max(area, required)} − ${Math.min(area, required)} = ${gap}`,
  };
}

function landUseResult(uses: readonly Assessed[], population: number): Block[] {
  const totalArea = sum(uses.map(({ area }) => area));
  const shortfalls = uses.flatMap(({ comparison }) =>
    comparison?.status === 'shortfall' ? comparison.gap : [],
  );
  const balances = uses.flatMap(balanceRow);
  const services = uses.filter(({ service }) => service);
  const charted = services.length > 0 ? services : uses;
  const standards = { label: 'معیار', values: services.map(({ standard = 0 }) => standard) };
  return [
    {
      kind: 'figure',
      label: 'جمع کمبود کاربری‌ها',
      value: sum(shortfalls),
      unit: SQUARE_METRES,
      note:
        shortfalls.length > 0
          ? `${num(sum(shortfalls) / 10_000, { digits: 3 })} هکتار، در ${num(shortfalls.length)} کاربری`
          : 'با این معیارها هیچ کاربری‌ای کمبود ندارد',
    },
    info(
      'سرانه‌های پیش‌فرض، مقادیر پیشنهادی و قابل ویرایش‌اند، نه ضابطهٔ رسمی. برای کار رسمی، سرانهٔ مصوب طرح خود را بنویسید.',
    ),
    {
      kind: 'rows',
      rows: [
        ...balances,
        { label: 'جمع مساحت موجود', value: totalArea, unit: SQUARE_METRES, strong: true },
        { label: 'سرانهٔ کل', value: totalArea / population, unit: SQUARE_METRES, digits: 4, strong: true },
      ],
    },
    {
      kind: 'tabs',
      tabs: [
        {
          label: 'نمودار',
          blocks: [
            {
              kind: 'bars',
              title: services.length > 0 ? 'سرانهٔ موجود و معیار خدمات' : 'سرانهٔ موجود',
              unit: SQUARE_METRES,
              categories: charted.map(({ label }) => label),
              series: [
                { label: 'موجود', values: charted.map(({ perCapita }) => perCapita) },
                ...(services.length > 0 ? [standards] : []),
              ],
            },
          ],
        },
        {
          label: 'جدول',
          blocks: [
            {
              kind: 'table',
              columns: [
                { label: 'کاربری' },
                { label: 'مساحت موجود', unit: 'm²' },
                { label: 'سهم از کل', unit: '٪', decimals: 1 },
                { label: 'سرانهٔ موجود', unit: 'm²', digits: 3 },
                { label: 'سرانهٔ معیار', unit: 'm²' },
                { label: 'مساحت معیار', unit: 'm²' },
              ],
              rows: uses.map((use) => [
                use.label,
                use.area,
                perHundred(use.area, totalArea) ?? '—',
                use.perCapita,
                use.standard ?? '—',
                use.comparison?.required ?? '—',
              ]),
            },
          ],
        },
        { label: 'راه‌حل', blocks: [{ kind: 'steps', steps: uses.map(stepOf) }] },
      ],
    },
  ];
}

export const landUseTool = defineTool({
  id: 'land-use',
  group: 'planning',
  title: 'سرانهٔ کاربری‌ها',
  summary: 'سرانهٔ موجود هر کاربری، و کمبود یا مازاد آن در افق طرح',
  keywords: [
    'کاربری اراضی',
    'کاربری زمین',
    'سرانه شهری',
    'کمبود',
    'فضای سبز',
    'طرح جامع',
    'طرح تفصیلی',
    'طرح هادی',
  ],
  icon: 'map',
  serves: ['architecture'],
  subject: 'کاربری اراضی',
  fields: {
    population: field.number({ label: 'جمعیت موجود', half: true, ...PEOPLE }),
    horizon: field.number({
      label: 'جمعیت افق طرح',
      placeholder: 'همان',
      optional: true,
      half: true,
      ...PEOPLE,
    }),
    uses: field.list({
      label: 'کاربری‌ها',
      hint: 'سرانه‌های معیار: مقادیر پیشنهادی، قابل ویرایش.',
      rowName: 'کاربری',
      maxRows: 30,
      columns: {
        use: field.choice({
          label: 'نوع کاربری',
          options: LAND_USES,
          fills: (use) => ({ standard: kindOf(use)?.suggested ?? '' }),
        }),
        area: field.number({
          label: 'مساحت موجود',
          units: [
            { id: 'm2', label: SQUARE_METRES, factor: 1 },
            { id: 'ha', label: 'هکتار', factor: 10_000 },
          ],
          min: 0,
        }),
        standard: field.number({
          label: 'معیار سرانه',
          unit: SQUARE_METRES,
          min: 0,
          max: 10_000,
          optional: true,
        }),
      },
      headings: {
        use: ['کاربری', 'عنوان', 'land use', 'use'],
        area: ['مساحت', 'سطح', 'area'],
        // Unspaced, so that they match only whole: a column headed «سرانه» alone holds the existing figure.
        standard: ['سرانهپیشنهادی', 'سرانهاستاندارد', 'سرانهمعیار', 'standard'],
      },
    }),
    students: field.number({
      label: 'تعداد دانشجو',
      hint: 'سرانهٔ آموزش عالی برای هر دانشجو حساب می‌شود.',
      optional: true,
      advanced: true,
      ...PEOPLE,
    }),
  },
  example: {
    population: 42_000,
    horizon: 48_000,
    uses: [
      ['residential', 1_750_000],
      ['education', 110_000],
      ['commercial', 160_000],
      ['park', 190_000],
      ['health', 31_000],
    ],
  },
  method: {
    text: [
      'سرانهٔ موجود، مساحت هر کاربری تقسیم بر جمعیت امروز است. مساحت معیار، سرانهٔ معیار ضرب در جمعیت افق طرح است و اختلاف آن با مساحت موجود، کمبود یا مازاد است.',
      'سرانهٔ مسکونی سقف است و کمتر بودن از آن کمبود نیست. اگر آن را ننویسید از جمعیت افق طرح انتخاب می‌شود: ۵۰ متر مربع زیر ۵۰ هزار نفر، ۴۰ تا ۲۵۰ هزار نفر، ۳۵ تا یک میلیون نفر و ۲۵ بالاتر از آن.',
    ],
    limits: [
      'سرانه‌های ورزشی، درمانی و فرهنگی منبع ندارند و تقریبی‌اند. کاربری بدون سرانهٔ معیار در کمبود حساب نمی‌شود.',
      'پراکندگی کاربری‌ها و شعاع دسترسی سنجیده نمی‌شود.',
    ],
    source: 'مقادیر پیشنهادی از نوشته‌های عمومی شهرسازی گرفته شده‌اند، نه از متن مصوبهٔ شورای عالی شهرسازی.',
  },
  calculate({ population, horizon = population, uses, students }) {
    const assessed = uses.map(({ use, area, standard: typed }, index): Assessed => {
      if (use !== 'other' && uses.findIndex((row) => row.use === use) < index) {
        blame(`uses.${index}.use`, 'این کاربری دو بار آمده است. مساحت‌های آن را در یک ردیف جمع کنید.');
      }
      const [ceiling, perStudent] = [use === 'residential', use === 'higher-education'];
      const people = perStudent
        ? (students ?? blame('students', 'برای آموزش عالی، تعداد دانشجو را بنویسید.'))
        : population;
      const horizonPeople = perStudent ? people : horizon;
      const standard = typed ?? (ceiling ? residentialCeiling(horizon) : undefined);
      const balance = landUseBalance({
        area: exact(String(area)),
        standard: standard === undefined ? undefined : exact(String(standard)),
        ceiling,
        people,
        horizonPeople,
      });
      const service = standard !== undefined && !ceiling && !perStudent;
      return { ...balance, label: kindOf(use)?.label ?? use, area, standard, people, horizonPeople, service };
    });
    return landUseResult(assessed, population);
  },
});
