import { unitChoices } from '../converter';
import { CELSIUS } from '../engineering/fields';
import { blame, defineTool, f, field, shown, type Input, type Preset } from '../model';
import { info } from '../model/notes';
import { MASS_FLOWS, VOLUME_FLOWS } from './flowUnits';
import { GAS_CONSTANT, gasDensity, orificeBore, WIDEST_BETA, type OrificeLine } from './orifice';
import { orificeResult, type FluidNotes } from './orificeResult';
import { WATER_RANGE, waterAt } from './water';

const DIAMETERS = unitChoices('m', ['mm', 'cm', 'in']);
const BY_MOLAR_MASS = ['air', 'methane', 'gas'] as const;
const GASES = [...BY_MOLAR_MASS, 'vapour'] as const;
/** Pa. Above this, taking a gas as ideal starts to cost more than the method's own uncertainty. */
const NEARLY_IDEAL_UP_TO = 500_000;

const FLUID_FILLS: Record<string, Preset> = {
  liquid: { density: '', viscosity: '' },
  air: { molarMass: 28.96, viscosity: 0.0182, isentropicExponent: 1.4 },
  methane: { molarMass: 16.04, viscosity: 0.011, isentropicExponent: 1.3 },
  gas: { molarMass: '', viscosity: '', isentropicExponent: '' },
  vapour: { density: '', viscosity: '', isentropicExponent: 1.3 },
};

const fields = {
  find: field.choice({
    label: 'نوع محاسبه',
    options: [
      { value: 'flow', label: 'دبی' },
      { value: 'bore', label: 'قطر سوراخ' },
    ],
  }),
  flowAs: field.choice({
    label: 'دبی معلوم',
    options: [
      { value: 'volume', label: 'حجمی' },
      { value: 'mass', label: 'جرمی' },
    ],
    when: { find: 'bore' },
  }),
  pipeDiameter: field.number({
    label: 'قطر داخلی لوله',
    units: DIAMETERS,
    max: 10,
    hint: 'نه قطر اسمی',
    half: true,
  }),
  boreDiameter: field.number({
    label: 'قطر سوراخ اوریفیس',
    units: DIAMETERS,
    half: true,
    when: { find: 'flow' },
  }),
  volumeFlow: field.number({
    label: 'دبی حجمی',
    units: VOLUME_FLOWS,
    hint: 'در فشار و دمای خط',
    half: true,
    when: { flowAs: 'volume' },
  }),
  massFlow: field.number({ label: 'دبی جرمی', units: MASS_FLOWS, half: true, when: { flowAs: 'mass' } }),
  differentialPressure: field.number({
    label: 'اختلاف فشار',
    units: unitChoices('pa', ['mbar', 'kpa', 'pa', 'bar', 'mmh2o', 'inh2o', 'psi']),
    default: 250,
  }),
  taps: field.choice({
    label: 'محل انشعاب فشار',
    options: [
      { value: 'flange', label: 'فلنجی' },
      { value: 'corner', label: 'گوشه‌ای' },
      { value: 'D_D/2', label: 'D, D/2' },
    ],
  }),
  fluid: field.choice({
    label: 'نوع سیال',
    options: [
      { value: 'water', label: 'آب' },
      { value: 'liquid', label: 'مایع دیگر' },
      { value: 'air', label: 'هوا' },
      { value: 'methane', label: 'متان' },
      { value: 'gas', label: 'گاز دیگر، با جرم مولی' },
      { value: 'vapour', label: 'بخار یا گاز، با چگالی معلوم' },
    ],
    fills: (fluid: string) => FLUID_FILLS[fluid] ?? {},
  }),
  waterTemperature: field.number({
    label: 'دمای آب',
    units: CELSIUS,
    default: 20,
    ...WATER_RANGE,
    when: { fluid: 'water' },
  }),
  upstreamPressure: field.number({
    label: 'فشار مطلق بالادست',
    units: unitChoices('pa', ['bar', 'kpa', 'mpa', 'psi', 'kgf_cm2']),
    hint: 'فشار جو را به عدد فشارسنج بیفزایید.',
    when: { fluid: GASES },
  }),
  gasTemperature: field.number({
    label: 'دمای گاز',
    units: CELSIUS,
    default: 20,
    min: -200,
    max: 1500,
    when: { fluid: BY_MOLAR_MASS },
  }),
  molarMass: field.number({
    label: 'جرم مولی',
    unit: 'g/mol',
    min: 1,
    half: true,
    when: { fluid: BY_MOLAR_MASS },
  }),
  density: field.number({
    label: 'چگالی',
    units: unitChoices('kg_m3', ['kg_m3', 'g_cm3', 'lb_ft3']),
    hint: 'در بالادست',
    half: true,
    when: { fluid: ['liquid', 'vapour'] },
  }),
  viscosity: field.number({
    label: 'لزجت دینامیکی',
    units: [
      { id: 'cp', label: 'cP', factor: 0.001 },
      { id: 'pa_s', label: 'Pa·s', factor: 1 },
    ],
    half: true,
    when: { fluid: ['liquid', ...GASES] },
  }),
  isentropicExponent: field.number({
    label: 'نمای آیزنتروپیک',
    min: 1,
    max: 5,
    hint: 'بخار فوق‌گرم: ۱٫۳',
    half: true,
    when: { fluid: GASES },
  }),
  compressibility: field.number({
    label: 'ضریب تراکم‌پذیری Z',
    default: 1,
    min: 0.2,
    max: 3,
    hint: 'برای گاز کامل یک است.',
    advanced: true,
    when: { fluid: BY_MOLAR_MASS },
  }),
};

function fluidOf(input: Input<typeof fields>): FluidNotes & { density: number; viscosity: number } {
  if (input.waterTemperature !== undefined) {
    const { density, viscosity } = shown(waterAt(input.waterTemperature));
    const step = {
      text: f`آب در ${input.waterTemperature} درجه`,
      formula: f`ρ = ${density} kg/m³\nμ = ${viscosity} Pa·s`,
    };
    return { density, viscosity, step };
  }
  const viscosity = shown(input.viscosity);
  if (input.density !== undefined) return { density: input.density, viscosity };

  const [pressure, molarMass, Z] = [
    shown(input.upstreamPressure),
    shown(input.molarMass),
    shown(input.compressibility),
  ];
  const kelvin = shown(input.gasTemperature) + 273.15;
  const density = gasDensity(pressure, molarMass, kelvin, Z);
  return {
    density,
    viscosity,
    step: {
      text: 'چگالی گاز در بالادست',
      formula: f`ρ = p·M / (Z·R·T)\n= ${pressure} × ${molarMass} / (${Z} × ${GAS_CONSTANT} × ${kelvin})\n= ${density} kg/m³`,
    },
    caution:
      Z === 1 && pressure > NEARLY_IDEAL_UP_TO
        ? info('گاز، کامل فرض شد. در این فشار بهتر است ضریب تراکم‌پذیری را در «گزینه‌های بیشتر» بنویسید.')
        : undefined,
  };
}

export const orificeTool = defineTool({
  id: 'orifice',
  group: 'mechanical',
  title: 'دبی اوریفیس',
  summary: 'دبی از اختلاف فشار، یا قطر سوراخ برای یک دبی',
  keywords: [
    'اریفیس',
    'ارفیس',
    'صفحه روزنه',
    'فلومتر',
    'دبی سنج',
    'ابزار دقیق',
    'ضریب تخلیه',
    'ISO 5167',
    'orifice',
  ],
  icon: 'disc',
  serves: ['mechanical', 'chemical'],
  subject: 'مکانیک سیالات',
  fields,
  example: { pipeDiameter: 102.26, boreDiameter: 50 },
  method: {
    text: [
      'دبی با جذر اختلاف فشار دو سوی صفحه متناسب است. ضریب تخلیه از رابطهٔ ریدر-هریس و گالاگر می‌آید و به نسبت قطر، محل انشعاب‌ها و عدد رینولدز لوله وابسته است. برای گاز، ضریب انبساط هم به کار می‌رود.',
    ],
    formulas: [
      f`qm = C·ε·(π/4)·d²·√(2·Δp·ρ) / √(1 − β⁴)`,
      f`Re = 4·qm / (π·μ·D)`,
      f`C = 0.5961 + 0.0261 β² − 0.216 β⁸ + …`,
    ],
    limits: [
      'قطر لوله از ۵۰ تا ۱۰۰۰ میلی‌متر، سوراخ از ۱۲٫۵ میلی‌متر و نسبت قطر از ۰٫۱ تا ۰٫۷۵.',
      'عدد رینولدز دست‌کم ۵۰۰۰، و برای سوراخ‌ها و لوله‌های بزرگ بیشتر.',
      'برای گاز، فشار پایین‌دست دست‌کم ۷۵٪ بالادست. لزجت پیش‌فرض هوا و متان برای دمای محیط است.',
      'لولهٔ پر، جریان پایا و تک‌فاز، لبهٔ تیز و طول مستقیم کافی را خودتان کنترل کنید.',
    ],
    source: 'به روش ISO 5167-2، از رونوشت‌های عمومی',
  },
  calculate(input) {
    const { pipeDiameter, differentialPressure, taps, upstreamPressure } = input;
    if (upstreamPressure !== undefined && differentialPressure >= upstreamPressure) {
      return blame('differentialPressure', 'اختلاف فشار باید از فشار مطلق بالادست کمتر باشد.');
    }
    const { density, viscosity, ...notes } = fluidOf(input);
    const gas =
      upstreamPressure === undefined
        ? undefined
        : { upstreamPressure, isentropicExponent: shown(input.isentropicExponent) };
    const line: OrificeLine = { pipeDiameter, differentialPressure, density, viscosity, taps, gas };
    const boreDiameter =
      input.boreDiameter ??
      orificeBore(line, input.massFlow ?? shown(input.volumeFlow) * density) ??
      blame(
        input.flowAs === 'mass' ? 'massFlow' : 'volumeFlow',
        f`این دبی با نسبت قطر ${WIDEST_BETA} هم نمی‌گذرد. اختلاف فشار یا قطر لوله را بیشتر کنید.`,
      );
    if (boreDiameter >= pipeDiameter)
      return blame('boreDiameter', 'سوراخ باید از قطر داخلی لوله کوچک‌تر باشد.');
    return orificeResult(input.find, { ...line, boreDiameter }, notes);
  },
});
