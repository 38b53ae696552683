import { convertUnit, unitChoices } from '../converter';
import { CELSIUS } from '../engineering/fields';
import { blame, defineTool, f, field, num, sample } from '../model';
import { ESTIMATE_NOTICE, info } from '../model/notes';
import { circulationPump, GRAVITY } from './circulationPump';
import { GPM } from './flowUnits';
import { WATER_RANGE } from './water';

export const circulationPumpTool = defineTool({
  id: 'circulation-pump',
  group: 'mechanical',
  title: 'پمپ سیرکولاتور',
  summary: 'دبی، هد و توان از روی بار حرارتی',
  keywords: ['دبی پمپ', 'هد پمپ', 'سیرکوله', 'سیرکولاسیون', 'موتورخانه', 'پمپ خطی', 'چیلر', 'gpm', 'pump'],
  icon: 'sync-circle',
  serves: ['mechanical', 'technician', 'hse'],
  subject: 'تأسیسات مکانیکی',
  fields: {
    service: field.choice({
      label: 'نوع مدار',
      options: [
        { value: 'heating', label: 'گرمایش' },
        { value: 'cooling', label: 'سرمایش' },
      ],
      fills: (service: string) =>
        service === 'heating'
          ? { supplyTemperature: 82, returnTemperature: 71 }
          : { supplyTemperature: 7, returnTemperature: 12 },
    }),
    load: field.number({
      label: 'بار حرارتی',
      units: unitChoices('w', ['kcal_h', 'kw', 'w', 'btu_h', 'ton_ref']),
    }),
    supplyTemperature: field.number({ label: 'دمای آب رفت', units: CELSIUS, ...WATER_RANGE, half: true }),
    returnTemperature: field.number({ label: 'دمای آب برگشت', units: CELSIUS, ...WATER_RANGE, half: true }),
    length: field.number({
      label: 'فاصله تا دورترین مصرف‌کننده',
      units: unitChoices('m', ['m', 'ft']),
      hint: 'طول لولهٔ رفت، افقی و عمودی. برگشت خودکار افزوده می‌شود.',
    }),
    equipmentHead: field.number({
      label: 'افت فشار تجهیزات',
      units: unitChoices('m', ['m', 'ft']),
      default: 1.5,
      min: 0,
      hint: 'دیگ یا چیلر، کویل و شیرها، به ستون آب. برای چیلر عدد کاتالوگ را بنویسید.',
    }),
    friction: field.number({
      label: 'نرخ افت فشار لوله',
      unit: 'متر در ۱۰۰ متر',
      default: 2.5,
      max: 50,
      advanced: true,
    }),
    fittings: field.number({
      label: 'افت اتصالات',
      unit: '%',
      default: 50,
      min: 0,
      max: 500,
      half: true,
      advanced: true,
    }),
    efficiency: field.number({
      label: 'بازده پمپ',
      unit: '%',
      default: 50,
      min: 5,
      max: 100,
      half: true,
      advanced: true,
    }),
  },
  example: { load: 100_000, length: 40 },
  method: {
    text: [
      'دبی آبی که بار را جابه‌جا می‌کند از اختلاف دمای رفت و برگشت به دست می‌آید. چگالی و گرمای ویژهٔ آب در دمای میانگین خوانده می‌شود، پس نتیجه کمی با قاعدهٔ سرانگشتیِ تقسیم بر ۲۵۰۰ فرق دارد.',
      'هد، افت اصطکاکی مسیر رفت و برگشت تا دورترین مصرف‌کننده است، به‌اضافهٔ اتصالات و تجهیزات.',
    ],
    formulas: ['q = Q / (ρ × cp × ΔT)', f`H = 2 × L × (1 + k) × f / 100 + He`, 'P = ρ × g × q × H / η'],
    limits: [
      'مدار بسته با آب بدون ضدیخ، از ۵ تا ۱۲۰ درجهٔ سلسیوس.',
      'هد برآوردی است برای انتخاب از منحنی سازنده.',
      'توان محور، توان نامی موتور نیست.',
    ],
    source: 'خواص آب از CoolProp',
  },
  calculate(input) {
    const loop = { ...input, fittings: input.fittings / 100, efficiency: input.efficiency / 100 };
    const duty = circulationPump(loop) ?? blame('returnTemperature', 'دمای برگشت باید با دمای رفت فرق کند.');
    const { water, flow, head, hydraulicPower, shaftPower } = duty;
    const hourly = flow * 3600;
    const difference = Math.abs(loop.supplyTemperature - loop.returnTemperature);
    const steps = [
      {
        text: f`آب در دمای میانگین ${duty.meanTemperature} درجه`,
        formula: f`ρ = ${water.density} kg/m³\ncp = ${water.specificHeat} J/kg·K`,
      },
      {
        text: 'دبی، با بار به وات',
        formula: f`q = Q / (ρ × cp × ΔT)\n= ${loop.load} / (${water.density} × ${water.specificHeat} × ${difference})\n= ${flow} m³/s = ${hourly} m³/h`,
      },
      {
        text: 'هد: لولهٔ رفت و برگشت، اتصالات و تجهیزات',
        formula: f`H = 2 × ${loop.length} × ${1 + loop.fittings} × ${loop.friction} / 100 + ${loop.equipmentHead} = ${head} m`,
      },
      {
        text: 'توان هیدرولیکی',
        formula: f`P = ρ × g × q × H\n= ${water.density} × ${GRAVITY} × ${flow} × ${head}\n= ${hydraulicPower} W`,
      },
      { text: 'توان محور', formula: f`P / η = ${hydraulicPower} / ${loop.efficiency} = ${shaftPower} W` },
    ];
    const curves = [{ points: sample((q) => head * (q / hourly) ** 2, 0, 1.4 * hourly, 28) }];
    const marks = [{ x: hourly, y: head, label: 'نقطهٔ کار' }];
    return [
      {
        kind: 'figure',
        label: 'دبی پمپ',
        value: hourly,
        unit: 'm³/h',
        digits: 3,
        note: `با هد ${num(head, { digits: 3 })} متر`,
      },
      {
        kind: 'rows',
        rows: [
          { label: 'هد', value: head, unit: 'm', digits: 3, strong: true },
          { label: 'دبی به گالن در دقیقه', value: flow / GPM, unit: 'gpm', digits: 3 },
          { label: 'هد به فوت', value: convertUnit(head, 'm', 'ft'), unit: 'ft', digits: 3 },
          { label: 'توان هیدرولیکی', value: hydraulicPower, unit: 'W', digits: 3 },
          { label: 'توان محور', value: shaftPower, unit: 'W', digits: 3 },
        ],
      },
      info('در مدار بسته، ارتفاع ساختمان به هد پمپ اضافه نمی‌شود.'),
      {
        kind: 'tabs',
        tabs: [
          { label: 'راه‌حل', blocks: [{ kind: 'steps', steps }] },
          { label: 'منحنی مدار', blocks: [{ kind: 'graph', curves, marks, xLabel: 'm³/h', yLabel: 'm' }] },
        ],
      },
      ESTIMATE_NOTICE,
    ];
  },
});
