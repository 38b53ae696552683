import { defineTool, f, field, type Block, type ResultRow, type Step } from '../model';
import { ESTIMATE_NOTICE, info, present } from '../model/notes';
import { sizeEarthConductor, type EarthingCheck } from './earthConductor';
import { adiabaticStep, INSULATIONS, KILOAMPERES, METALS, SECONDS, slowFaultWarning } from './fields';

const CHECK_NAMES: Record<EarthingCheck, string> = {
  table: 'روش جدول',
  adiabatic: 'روش آدیاباتیک',
  mechanical: 'حداقل مکانیکی',
};

function tableStep(phase: number, area: number): Step {
  if (phase <= 16) return { text: 'تا مقطع ۱۶، هادی حفاظتی هم‌اندازهٔ فاز است', formula: f`S = ${area} mm²` };
  if (phase <= 35)
    return { text: 'برای فاز بزرگ‌تر از ۱۶ تا ۳۵، مقطع ۱۶ کافی است', formula: f`S = ${area} mm²` };
  return {
    text: 'برای فاز بزرگ‌تر از ۳۵، نصف مقطع فاز لازم است',
    formula: f`S = ${phase} / 2 = ${area} mm²`,
  };
}

export const earthConductorTool = defineTool({
  id: 'earth-conductor',
  group: 'electrical',
  title: 'سطح مقطع سیم ارت',
  summary: 'هادی حفاظتی، به روش جدول و آدیاباتیک',
  keywords: ['هادی حفاظتی', 'ارتینگ', 'اتصال زمین', 'کابل ارت', 'سیم زمین', 'PE', 'earth'],
  icon: 'shield-checkmark',
  serves: ['electrical', 'technician', 'hse'],
  subject: 'سیستم زمین',
  fields: {
    phaseSize: field.number({ label: 'سطح مقطع هادی فاز', unit: 'mm²' }),
    faultCurrent: field.number({
      label: 'جریان خطا',
      hint: 'اتصال فاز به زمین',
      units: KILOAMPERES,
      max: 300_000,
      optional: true,
      half: true,
    }),
    faultTime: field.number({ label: 'زمان قطع', units: SECONDS, default: 0.4, half: true }),
    metal: field.choice({
      label: 'جنس هادی حفاظتی',
      options: [...METALS, { value: 'steel', label: 'فولاد' }],
    }),
    phaseMetal: field.choice({ label: 'جنس هادی فاز', options: METALS }),
    arrangement: field.choice({
      label: 'نوع هادی حفاظتی',
      options: [
        { value: 'core', label: 'رشته‌ای از کابل', hint: 'یا سیمی که با سیم‌های دیگر دسته شده است' },
        { value: 'separate', label: 'سیم روکش‌دار جداگانه' },
        { value: 'bare', label: 'هادی لخت، شرایط عادی' },
        { value: 'bareRestricted', label: 'هادی لخت، نمایان و در محل محصور' },
        { value: 'bareFireRisk', label: 'هادی لخت، با خطر آتش‌سوزی' },
      ],
    }),
    insulation: field.choice({
      label: 'نوع عایق',
      options: INSULATIONS,
      when: { arrangement: ['core', 'separate'] },
    }),
    mechanicallyProtected: field.switch({
      label: 'حفاظت مکانیکی دارد',
      hint: 'مثلاً داخل لوله یا داکت است.',
      when: { arrangement: ['separate', 'bare', 'bareRestricted', 'bareFireRisk'], metal: 'Cu' },
    }),
    phaseInsulation: field.choice({
      label: 'عایق هادی فاز',
      options: INSULATIONS,
      hint: 'فقط وقتی اثر دارد که جنس دو هادی فرق کند.',
      when: { arrangement: ['separate', 'bare', 'bareRestricted', 'bareFireRisk'] },
    }),
  },
  example: { phaseSize: 35, faultCurrent: 6, faultTime: 0.2 },
  method: {
    text: [
      'در روش جدول، هادی حفاظتی تا مقطع ۱۶ هم‌اندازهٔ فاز است، تا ۳۵ همان ۱۶ می‌ماند و پس از آن نصف فاز است. اگر جنس دو هادی فرق کند، مقطع در نسبت ضریب‌های k ضرب می‌شود.',
      'روش آدیاباتیک مقطع را از گرمای جریان خطا به دست می‌آورد. هر روش به‌تنهایی مجاز است؛ اینجا برای اطمینان بزرگ‌تر را می‌گیریم.',
    ],
    formulas: ['S ≥ I·√t / k'],
    limits: [
      'زمان قطع تا ۵ ثانیه و مقطع تا ۶۳۰ میلی‌متر مربع.',
      'هادی جداگانهٔ مسی دست‌کم ۲٫۵ (با حفاظت مکانیکی) یا ۴، و آلومینیومی دست‌کم ۱۶ میلی‌متر مربع است.',
      'برای فاز ۱۵۰، روش جدول ۹۵ می‌دهد. کابلی را که رشتهٔ ۷۰ دارد با روش آدیاباتیک کنترل کنید.',
      'الکترود و چاه ارت با این ابزار طراحی نمی‌شود.',
    ],
    source: 'به روش IEC 60364-5-54، از رونوشت‌های عمومی جدول‌ها',
  },
  calculate(input) {
    const {
      phaseSize,
      phaseMetal,
      metal,
      arrangement,
      insulation = 'PVC',
      phaseInsulation = insulation,
      mechanicallyProtected = false,
    } = input;
    const fault =
      input.faultCurrent === undefined
        ? undefined
        : { current: input.faultCurrent, seconds: input.faultTime };
    const conductor = { metal, arrangement, insulation };
    const sizing = sizeEarthConductor({
      phaseSize,
      phaseMetal,
      phaseInsulation,
      conductor,
      mechanicallyProtected,
      fault,
    });
    const { sameMetalArea, conversion, tableArea, adiabatic, mechanicalArea, required, decidedBy, size } =
      sizing;
    const row = (check: EarthingCheck, value?: number): ResultRow | false =>
      value !== undefined && {
        label: CHECK_NAMES[check],
        value,
        unit: 'mm²',
        digits: 4,
        strong: check === decidedBy,
      };
    const label = 'سطح مقطع هادی حفاظتی';
    return present<Block>(
      size
        ? {
            kind: 'figure',
            label,
            value: size,
            unit: 'mm²',
            note: `معیار تعیین‌کننده: ${CHECK_NAMES[decidedBy]}`,
          }
        : {
            kind: 'figure',
            label,
            value: 'بیرون از جدول',
            tone: 'bad',
            note: 'جدول در مقطع ۶۳۰ تمام می‌شود. چند هادی موازی یا شینه بگذارید.',
          },
      slowFaultWarning(fault),
      metal === 'steel' && info('برای فولاد، حداقل مقطع از نظر استحکام و خوردگی را جداگانه کنترل کنید.'),
      {
        kind: 'rows',
        title: 'کمترین مقطع برای هر معیار',
        rows: present(
          row('table', tableArea),
          row('adiabatic', adiabatic?.area),
          row('mechanical', mechanicalArea),
        ),
      },
      {
        kind: 'steps',
        steps: present<Step>(
          tableStep(phaseSize, sameMetalArea),
          conversion && {
            text: 'جنس دو هادی فرق دارد، پس مقطع در نسبت ضریب فاز به ضریب هادی حفاظتی ضرب می‌شود',
            formula: f`S = ${sameMetalArea} × ${conversion.phaseK} / ${conversion.earthK} = ${tableArea} mm²`,
          },
          fault && adiabatic && adiabaticStep(fault, adiabatic),
          size !== undefined && {
            text: 'بزرگ‌ترین مقدار به مقطع استاندارد بعدی گرد می‌شود',
            formula: f`S = ${size} mm² ≥ ${required} mm²`,
          },
        ),
      },
      ESTIMATE_NOTICE,
    );
  },
});
