import { ltr } from '@pargar/persian';
import { convertUnit } from '../converter';
import { altitudeField, CELSIUS, CITY_OPTIONS, cityById } from '../engineering/fields';
import { blame, defineTool, f, field, num, type Block, type Step, type TableBlock } from '../model';
import { ESTIMATE_NOTICE, info, present } from '../model/notes';
import { CONSTRUCTIONS, U_UNITS, type Construction } from './buildingFabric';
import { AIR_SPECIFIC_HEAT, heatLoss, surfaceLoss, type HeatedSpace, type HeatLoss } from './heatLoss';

const constructionById = (id?: string): Construction | undefined =>
  CONSTRUCTIONS.find((each) => each.id === id);

const surfacesField = field.list({
  label: 'جدارها',
  hint: 'مساحت در و پنجره را از دیوار کم کنید. جدار رو به فضای هم‌دما را ننویسید.',
  rowName: 'جدار',
  maxRows: 60,
  columns: {
    name: field.text({ label: 'نام', optional: true, half: true }),
    area: field.number({ label: 'مساحت خالص', unit: 'm²', half: true }),
    construction: field.choice({
      label: 'نوع جدار',
      optional: true,
      options: CONSTRUCTIONS.map(({ id, name, u, estimated }) => ({
        value: id,
        label: name,
        hint: f`${estimated ? 'ضریب تخمینی' : 'ضریب'} ${u}`,
      })),
      fills: (id: string) => ({ u: constructionById(id)?.u, facing: constructionById(id)?.beyond }),
    }),
    u: field.number({ label: 'ضریب انتقال حرارت', units: U_UNITS, max: 20 }),
    facing: field.choice({
      label: 'آن سوی جدار',
      options: [
        { value: 'outside', label: 'هوای بیرون' },
        { value: 'unheated', label: 'فضای سرد' },
        { value: 'ground', label: 'خاک' },
      ],
    }),
    beyond: field.number({
      label: 'دمای فضای مجاور',
      units: CELSIUS,
      min: -60,
      max: 60,
      optional: true,
      hint: 'اگر ننویسید، برای فضای سرد و خاک میانگین دمای داخل و خارج گرفته می‌شود.',
    }),
  },
  headings: {
    name: ['جدار', 'شرح'],
    construction: ['نوع'],
    area: ['مساحت', 'سطح', 'A'],
    u: ['ضریب'],
    beyond: ['دمای مجاور'],
  },
});

function breakdown(space: HeatedSpace, loss: HeatLoss, names: string[]): TableBlock {
  const line = (name: string, watts: number): [string, number, number] => [
    name,
    watts,
    (100 * watts) / loss.total,
  ];
  return {
    kind: 'table',
    columns: [
      { label: 'جزء' },
      { label: 'اتلاف', unit: 'W', decimals: 0 },
      { label: 'سهم', unit: '%', decimals: 0 },
    ],
    rows: [
      ...space.surfaces.map((surface, index) => line(names[index] ?? '', surfaceLoss(surface, space.inside))),
      line('نفوذ هوا', loss.infiltration),
      line('ضریب اطمینان', loss.total - loss.fabric - loss.infiltration),
    ],
    totals: line('جمع', loss.total),
  };
}

function working(space: HeatedSpace, loss: HeatLoss): Step[] {
  const { inside, outside } = space;
  const surfaces = space.surfaces.map(
    (each) => f`${each.u} × ${each.area} × (${inside} − ${each.beyond}) = ${surfaceLoss(each, inside)} W`,
  );
  return [
    { text: 'اتلاف از هر جدار', formula: ['Q = U × A × ΔT', ...surfaces].join('\n') },
    {
      text: f`چگالی هوا در ارتفاع ${space.altitude} متر، به نسبت فشار جو`,
      formula: f`ρ = 1.2 × ${loss.airDensity / 1.2} = ${loss.airDensity} kg/m³`,
    },
    {
      text: 'گرم کردن هوای نفوذی',
      formula: f`Q = ρ × cp × n × V × ΔT / 3600\n= ${loss.airDensity} × ${AIR_SPECIFIC_HEAT} × ${space.airChanges} × ${space.volume} × ${inside - outside} / 3600\n= ${loss.infiltration} W`,
    },
    {
      text: 'بار کل با ضریب اطمینان',
      formula: f`Q = (${loss.fabric} + ${loss.infiltration}) × ${1 + space.margin} = ${loss.total} W`,
    },
  ];
}

export const heatLossTool = defineTool({
  id: 'heat-loss',
  group: 'mechanical',
  title: 'بار حرارتی ساختمان',
  summary: 'اتلاف از جدارها و نفوذ هوا، با دمای ۵۰ شهر',
  keywords: [
    'اتلاف حرارتی',
    'تلفات حرارتی',
    'بار گرمایشی',
    'رادیاتور',
    'پره',
    'شوفاژ',
    'پکیج',
    'دیگ',
    'heat loss',
  ],
  icon: 'flame',
  serves: ['mechanical', 'architecture', 'hse', 'technician'],
  subject: 'تأسیسات مکانیکی',
  fields: {
    city: field.choice({
      label: 'شهر',
      options: CITY_OPTIONS,
      optional: true,
      hint: 'دمای خارج و ارتفاع را پر می‌کند و می‌توانید هر دو را تغییر دهید.',
      fills: (id: string) => ({ outside: cityById(id).winterDesign, altitude: cityById(id).altitude }),
    }),
    outside: field.number({ label: 'دمای طرح خارج', units: CELSIUS, min: -60, max: 60 }),
    inside: field.number({ label: 'دمای طرح داخل', units: CELSIUS, default: 20, min: -60, max: 60 }),
    altitude: altitudeField,
    volume: field.number({ label: 'حجم فضا', unit: 'm³', half: true }),
    airChanges: field.number({
      label: 'دفعات تعویض هوا در ساعت',
      default: 1,
      min: 0,
      max: 60,
      hint: 'سرانگشتی: نیم بار، به‌اضافهٔ نیم بار برای هر ضلعی که در یا پنجره به بیرون دارد؛ حداکثر دو بار.',
    }),
    surfaces: surfacesField,
    margin: field.number({
      label: 'ضریب اطمینان',
      unit: '%',
      default: 10,
      min: 0,
      max: 100,
      half: true,
      advanced: true,
    }),
    sectionOutput: field.number({
      label: 'توان هر پرهٔ رادیاتور',
      unit: 'W',
      default: 150,
      min: 10,
      half: true,
      advanced: true,
    }),
  },
  example: {
    city: 'tehran',
    volume: 60,
    surfaces: [
      ['دیوار', 23, 'brick22'],
      ['پنجره', 4, 'singleMetal'],
      ['بام', 20, 'flatRoof50'],
    ],
  },
  method: {
    text: [
      'اتلاف هر جدار از ضریب انتقال حرارت، مساحت و اختلاف دمای دو سوی آن به دست می‌آید. گرمای هوای نفوذی با چگالی هوا در ارتفاع محل به آن افزوده می‌شود.',
      'دمای پیشنهادی هر شهر، دمای ۹۹٪ ایستگاه هواشناسی منهای ۳ درجه است که به پایین گرد شده؛ این عدد از جدول رسمی کشور نیست.',
    ],
    formulas: [
      'Qf = Σ U × A × ΔT',
      f`ρ = 1.2 × (1 − H / 44331)^5.2559`,
      f`Qa = ρ × cp × n × V × (Ti − To) / 3600`,
    ],
    limits: [
      'حالت پایا، بدون تابش خورشید، پل حرارتی و ضریب جهت. این محاسبه کنترل مبحث ۱۹ نیست.',
      'ضریب‌های جدارها مقدارهای نمونه، بیشتر از جدول‌های بریتانیایی‌اند. ضریب‌های «تخمینی» منبع ندارند.',
      'ایستگاه دیگر تبریز، شیراز و کرمانشاه سردتر است و عدد کرج و قم از همه نامطمئن‌تر.',
      'تا ۶۰ جدار.',
    ],
    source: 'دمای شهرها از ایستگاه‌های climate.onebuilding.org',
  },
  calculate(input) {
    const { inside, outside } = input;
    if (inside <= outside) return blame('inside', 'دمای داخل باید از دمای خارج بیشتر باشد.');
    const surfaces = input.surfaces.map(({ u, area, facing, beyond }) => ({
      u,
      area,
      beyond: beyond ?? (facing === 'outside' ? outside : (inside + outside) / 2),
    }));
    const space = { ...input, surfaces, margin: input.margin / 100 };
    const loss = heatLoss(space);
    const label = 'بار حرارتی کل';
    if (loss.total <= 0) {
      const note = 'گرمای فضاهای مجاور، اتلاف را جبران می‌کند. دمای آن‌ها را بررسی کنید.';
      return [
        { kind: 'figure', label, value: 'گرمایش لازم نیست', tone: 'bad', note },
        { kind: 'steps', steps: working(space, loss) },
      ];
    }

    const constructions = input.surfaces.map(({ construction }) => constructionById(construction));
    const names = input.surfaces.map(
      ({ name }, index) => name ?? constructions[index]?.name ?? f`جدار ${index + 1}`,
    );
    const estimates = new Set(
      constructions.flatMap((each, index) =>
        each?.estimated && each.u === surfaces[index]?.u ? [`«${each.name}»`] : [],
      ),
    );
    const city = input.city === undefined ? undefined : cityById(input.city);
    const kcal = convertUnit(loss.total, 'w', 'kcal_h');
    return present<Block>(
      { kind: 'figure', label, value: kcal, unit: 'kcal/h', digits: 3 },
      {
        kind: 'rows',
        rows: [
          { label: 'اتلاف از جدارها', value: loss.fabric, unit: 'W', digits: 3 },
          { label: 'اتلاف نفوذ هوا', value: loss.infiltration, unit: 'W', digits: 3 },
          {
            label: 'بار کل',
            value: loss.total,
            unit: 'W',
            digits: 3,
            strong: true,
            note: f`با ${input.margin}٪ ضریب اطمینان`,
          },
          {
            label: 'بار کل به بی‌تی‌یو',
            value: convertUnit(loss.total, 'w', 'btu_h'),
            unit: 'Btu/h',
            digits: 3,
          },
          {
            label: 'تعداد پرهٔ رادیاتور',
            value: Math.ceil((loss.total / input.sectionOutput) * (1 - 1e-12)),
            note: f`هر پره ${input.sectionOutput} وات`,
          },
        ],
      },
      city?.winterDesign === outside &&
        info(
          `دمای خارج پیشنهاد ماست، نه عدد جدول رسمی. دمای ۹۹٪ ایستگاه ${city.name} ${ltr(num(city.winter99))} درجه است.`,
        ),
      estimates.size > 0 &&
        info(`ضریب ${Array.from(estimates).join(' و ')} تخمینی است. اگر عدد دقیق را دارید، جایگزین کنید.`),
      {
        kind: 'tabs',
        tabs: [
          { label: 'سهم هر جزء', blocks: [breakdown(space, loss, names)] },
          { label: 'راه‌حل', blocks: [{ kind: 'steps', steps: working(space, loss) }] },
        ],
      },
      {
        kind: 'handOver',
        label: 'محاسبهٔ پمپ برای این بار',
        toolId: 'circulation-pump',
        preset: { service: 'heating', load: Math.max(1, Math.round(kcal)), loadUnit: 'kcal_h' },
      },
      ESTIMATE_NOTICE,
    );
  },
});
