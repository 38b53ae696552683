import { unitChoices } from '../converter';
import { METRES } from '../engineering/fields';
import { blame, defineTool, f, field, shown, type Step } from '../model';
import { info } from '../model/notes';
import { conductorArea, conductorWeight, METAL_DENSITIES } from './cableWeight';
import { METALS } from './fields';

export const cableWeightTool = defineTool({
  id: 'cable-weight',
  group: 'electrical',
  title: 'سطح مقطع کابل به وزن',
  summary: 'وزن مس یا آلومینیوم کابل، و برعکس',
  keywords: ['وزن کابل', 'وزن سیم', 'وزن مس', 'سیم مسی', 'متراژ', 'تبدیل مقطع به وزن', 'آلومینیوم'],
  icon: 'scale',
  serves: ['electrical', 'technician'],
  subject: 'سیم و کابل',
  fields: {
    find: field.choice({
      label: 'نوع محاسبه',
      options: [
        { value: 'weight', label: 'وزن از مقطع' },
        { value: 'area', label: 'مقطع از وزن' },
      ],
    }),
    metal: field.choice({ label: 'جنس هادی', options: METALS }),
    area: field.number({
      label: 'سطح مقطع هر رشته',
      units: unitChoices('mm2', ['mm2', 'kcmil']),
      half: true,
      when: { find: 'weight' },
    }),
    weight: field.number({
      label: 'وزن هادی لخت',
      units: unitChoices('kg', ['kg', 'g', 'tonne']),
      half: true,
      when: { find: 'area' },
    }),
    length: field.number({ label: 'طول', units: METRES, default: 100, half: true }),
    cores: field.number({
      label: 'تعداد رشته',
      default: 1,
      integer: true,
      max: 1000,
      hint: 'رشته‌های هم‌اندازه',
      half: true,
    }),
    neutral: field.number({
      label: 'سطح مقطع نول',
      unit: 'mm²',
      min: 0,
      optional: true,
      hint: 'رشتهٔ کوچک کابل سه‌ونیم',
      half: true,
    }),
  },
  example: { area: 70, cores: 3, neutral: 35, length: 250 },
  method: {
    text: ['وزن هر کیلومتر، جمع سطح مقطع رشته‌ها ضرب در چگالی فلز است: ۸٫۸۹ برای مس و ۲٫۷ برای آلومینیوم.'],
    formulas: [f`m = A × ρ × L / 1000`],
    limits: [
      'فقط فلز با مقطع اسمی حساب می‌شود؛ عایق، غلاف، زره و تاب رشته‌ها نه.',
      'مقطع واقعی کابل سالم هم می‌تواند کمی کمتر از اسمی باشد، پس وزن آزمونِ تقلبی بودن کابل نیست.',
    ],
  },
  calculate({ metal, area, weight, length, cores, neutral = 0 }) {
    const total = area === undefined ? conductorArea(metal, shown(weight), length) : cores * area + neutral;
    if (total <= neutral)
      return blame('neutral', 'نول به‌تنهایی از کل وزن سنگین‌تر می‌شود. عددها را بررسی کنید.');
    const perCore = (total - neutral) / cores;
    const { kg, kgPerKm, metresPerKg } = conductorWeight(metal, total, length);
    const density = METAL_DENSITIES[metal];
    const steps: Step[] =
      area === undefined
        ? [
            {
              text: 'جمع سطح مقطع رشته‌ها',
              formula: f`A = 1000 × m / (ρ × L)\n= 1000 × ${kg} / (${density} × ${length}) = ${total} mm²`,
            },
            {
              text: 'سطح مقطع هر رشته',
              formula: f`S = ${neutral ? f`(${total} − ${neutral})` : total} / ${cores} = ${perCore} mm²`,
            },
          ]
        : [
            {
              text: 'جمع سطح مقطع رشته‌ها',
              formula: f`A = ${cores} × ${area}${neutral ? f` + ${neutral}` : ''} = ${total} mm²`,
            },
            {
              text: 'وزن هادی',
              formula: f`m = A × ρ × L / 1000\n= ${total} × ${density} × ${length} / 1000 = ${kg} kg`,
            },
          ];
    return [
      area === undefined
        ? { kind: 'figure', label: 'سطح مقطع هر رشته', value: perCore, unit: 'mm²', digits: 4 }
        : { kind: 'figure', label: 'وزن هادی', value: kg, unit: 'کیلوگرم' },
      {
        kind: 'rows',
        rows: [
          { label: 'جمع سطح مقطع', value: total, unit: 'mm²' },
          { label: 'وزن هر کیلومتر', value: kgPerKm, unit: 'kg' },
          { label: 'متراژ هر کیلوگرم', value: metresPerKg, unit: 'm', digits: 4 },
        ],
      },
      { kind: 'steps', steps },
      info('فقط فلز حساب شده است. کابل زمینی مسی با عایق و غلاف، حدود ۱٫۲ تا ۱٫۹ برابر مسش وزن دارد.'),
    ];
  },
});
