import { altitudeField, CITY_OPTIONS, cityById } from '../engineering/fields';
import { nextStandard } from '../engineering/limits';
import {
  defineTool,
  f,
  field,
  shown,
  type Block,
  type FigureBlock,
  type Input,
  type ResultRow,
  type Step,
  type WarningBlock,
} from '../model';
import { ESTIMATE_NOTICE, info, present, warning } from '../model/notes';
import { KILOVOLT_AMPERES, KILOVOLTS, KILOWATTS, supplyField, VOLTS } from './fields';
import { apparentPower, lineCurrent, type Phases } from './power';
import {
  ALTITUDE_SLOPES,
  sizeTransformer,
  TRANSFORMER_RATINGS,
  transformerCurrents,
  typicalImpedance,
} from './transformer';

const fromLoad = { when: { mode: 'load' }, half: true } as const;

const fields = {
  mode: field.choice({
    label: 'محاسبه از روی',
    options: [
      { value: 'current', label: 'جریان' },
      { value: 'load', label: 'توان بار' },
      { value: 'rating', label: 'ظرفیت' },
    ],
  }),
  supply: supplyField,
  voltage: field.number({ label: 'ولتاژ خط ثانویه', units: VOLTS, half: true }),
  current: field.number({ label: 'جریان خط', unit: 'A', half: true, when: { mode: 'current' } }),
  rating: field.number({
    label: 'ظرفیت نامی',
    units: KILOVOLT_AMPERES,
    half: true,
    when: { mode: 'rating' },
  }),
  power: field.number({ label: 'توان نصب‌شده', units: KILOWATTS, ...fromLoad }),
  powerFactor: field.number({ label: 'ضریب توان', default: 0.9, max: 1, ...fromLoad }),
  demandFactor: field.number({ label: 'ضریب همزمانی', default: 1, max: 1, ...fromLoad }),
  city: field.choice({
    label: 'شهر',
    options: CITY_OPTIONS,
    optional: true,
    fills: (id: string) => ({ altitude: cityById(id).altitude }),
    ...fromLoad,
  }),
  altitude: { ...altitudeField, default: 1000, ...fromLoad },
  ambient: field.number({
    label: 'حداکثر دمای محیط',
    unit: '°C',
    default: 40,
    min: -40,
    max: 80,
    ...fromLoad,
  }),
  reserve: field.number({
    label: 'ظرفیت رزرو',
    unit: '%',
    default: 25,
    min: 0,
    max: 300,
    hint: '۲۵٪ یعنی بارگذاری تا ۸۰٪',
    ...fromLoad,
  }),
  cooling: field.choice({
    label: 'نوع ترانس',
    options: [
      { value: 'oil', label: 'روغنی' },
      { value: 'dry', label: 'خشک' },
    ],
    when: { mode: 'load' },
  }),
  primaryVoltage: field.number({ label: 'ولتاژ اولیه', units: KILOVOLTS, default: 20, half: true }),
  impedance: field.number({
    label: 'امپدانس درصد',
    unit: '%',
    min: 0.5,
    max: 30,
    optional: true,
    placeholder: 'از پلاک',
    half: true,
  }),
};

interface Part {
  rows: ResultRow[];
  steps: Step[];
}

interface Answer extends Part {
  figure: FigureBlock;
  warnings: WarningBlock[];
  rating?: number;
}

const RATING = 'ظرفیت استاندارد پیشنهادی';
const root = (phases: Phases): string => (phases === 3 ? f`√3 × ` : '');

function answerForCurrent(input: Input<typeof fields>, phases: Phases): Answer {
  const current = shown(input.current);
  const power = apparentPower(phases, input.voltage, current);
  const rating = nextStandard(TRANSFORMER_RATINGS, power);
  return {
    rating,
    figure: { kind: 'figure', label: 'توان ظاهری', value: power, unit: 'kVA' },
    warnings: [],
    rows: rating
      ? [{ label: RATING, value: rating, unit: 'kVA', strong: true, note: 'بدون رزرو و اثر ارتفاع و دما' }]
      : [],
    steps: [
      {
        text: 'توان ظاهری',
        formula: f`S = ${root(phases)}V × I / 1000\n= ${root(phases)}${input.voltage} × ${current} / 1000 = ${power} kVA`,
      },
    ],
  };
}

function answerForLoad(input: Input<typeof fields>): Answer {
  const given = {
    power: shown(input.power),
    powerFactor: shown(input.powerFactor),
    demandFactor: shown(input.demandFactor),
    reserve: shown(input.reserve) / 100,
    altitude: shown(input.altitude),
    ambient: shown(input.ambient),
    cooling: shown(input.cooling),
  };
  const { load, altitudeFactor, ambientFactor, required, chosen } = sizeTransformer(given);
  return {
    rating: chosen?.rating,
    figure: chosen
      ? {
          kind: 'figure',
          label: RATING,
          value: chosen.rating,
          unit: 'kVA',
          note: f`برای ${given.power} کیلووات، با ${100 * given.reserve}٪ رزرو`,
        }
      : { kind: 'figure', label: RATING, value: 'بیرون از جدول', tone: 'bad' },
    warnings: present(
      given.altitude > 3000 && warning('ضریب ارتفاع تا ۳۰۰۰ متر قابل اتکاست. ظرفیت را از سازنده بپرسید.'),
      given.ambient > 50 && warning('ضریب دما تا ۵۰ درجهٔ سلسیوس قابل اتکاست. ظرفیت را از سازنده بپرسید.'),
    ),
    rows: present<ResultRow>(
      { label: 'توان ظاهری بار', value: load, unit: 'kVA' },
      { label: 'ظرفیت لازم', value: required, unit: 'kVA', note: 'با رزرو و اثر ارتفاع و دما' },
      chosen && { label: 'درصد بارگذاری', value: 100 * chosen.loading, unit: '%', digits: 3, strong: true },
    ),
    steps: present<Step>(
      {
        text: 'توان ظاهری بار همزمان',
        formula: f`S = P × g / cos φ\n= ${given.power} × ${given.demandFactor} / ${given.powerFactor} = ${load} kVA`,
      },
      {
        text: 'ضریب ارتفاع؛ تا ۱۰۰۰ متر یک است',
        formula:
          altitudeFactor < 1
            ? f`kH = 1 − ${ALTITUDE_SLOPES[given.cooling]} × (${given.altitude} − ${1000}) / 100 = ${altitudeFactor}`
            : f`kH = 1`,
      },
      {
        text: 'ضریب دما؛ تا ۴۰ درجه یک است',
        formula:
          ambientFactor < 1 ? f`kT = 1 − 0.01 × (${given.ambient} − 40) = ${ambientFactor}` : f`kT = 1`,
      },
      {
        text: 'ظرفیت لازم، که به ظرفیت استاندارد بعدی گرد می‌شود',
        formula: f`${load} × ${1 + given.reserve} / (${altitudeFactor} × ${ambientFactor}) = ${required} kVA`,
      },
      chosen && {
        text: 'بارگذاری در شرایط محل',
        formula: f`${load} / (${chosen.rating} × ${altitudeFactor} × ${ambientFactor}) = ${chosen.loading}`,
      },
    ),
  };
}

function answerForRating(input: Input<typeof fields>, phases: Phases): Answer {
  const rating = shown(input.rating);
  const value = lineCurrent(phases, input.voltage, rating);
  return {
    rating,
    figure: { kind: 'figure', label: 'جریان نامی ثانویه', value, unit: 'A' },
    warnings: [],
    rows: [],
    steps: [],
  };
}

function currentsOf(input: Input<typeof fields>, phases: Phases, rating: number): Part {
  const impedance = input.impedance ?? typicalImpedance(rating);
  const { primaryVoltage, voltage: secondaryVoltage } = input;
  const { primary, secondary, fault } = transformerCurrents({
    phases,
    rating,
    primaryVoltage,
    secondaryVoltage,
    impedance,
  });
  const rated = (name: string, volts: number, amperes: number): string =>
    f`${name} = ${1000 * rating} / (${root(phases)}${volts}) = ${amperes} A`;
  const note =
    input.impedance === undefined ? f`با امپدانس فرضی ${impedance}٪؛ عدد پلاک را وارد کنید.` : undefined;
  return {
    rows: present<ResultRow>(
      { label: 'جریان نامی اولیه', value: primary, unit: 'A', digits: 4 },
      input.mode !== 'rating' && { label: 'جریان نامی ثانویه', value: secondary, unit: 'A', digits: 4 },
      { label: 'جریان اتصال کوتاه', value: fault / 1000, unit: 'kA', digits: 4, note },
    ),
    steps: [
      {
        text: 'جریان نامی اولیه و ثانویه',
        formula: `${rated('I1', primaryVoltage, primary)}\n${rated('I2', secondaryVoltage, secondary)}`,
      },
      {
        text: 'اتصال کوتاه در ترمینال ثانویه، با شبکهٔ بی‌نهایت',
        formula: f`Isc = I2 × 100 / uk\n= ${secondary} × 100 / ${impedance} = ${fault} A`,
      },
    ],
  };
}

export const transformerTool = defineTool({
  id: 'transformer',
  group: 'electrical',
  title: 'ظرفیت ترانسفورماتور',
  summary: 'توان ظاهری، ظرفیت استاندارد و جریان‌ها',
  keywords: ['ترانس', 'قدرت ترانس', 'کاوا', 'kVA', 'پست برق', 'اتصال کوتاه', 'توان ظاهری', 'transformer'],
  icon: 'flash',
  serves: ['electrical', 'technician'],
  subject: 'ترانسفورماتور',
  fields,
  example: { mode: 'load', power: 500, demandFactor: 0.8, altitude: 1600, ambient: 45, impedance: 6 },
  method: {
    text: [
      'توان ظاهری از ولتاژ و جریان، یا از توان بار و ضریب همزمانی به دست می‌آید و به ظرفیت استاندارد بعدی گرد می‌شود.',
      'بالاتر از ۱۰۰۰ متر، هر ۱۰۰ متر ۰٫۴٪ از ظرفیت ترانس روغنی و ۰٫۳٪ از ظرفیت ترانس خشک کم می‌کند. بالاتر از ۴۰ درجه، هر درجه ۱٪ کم می‌کند.',
    ],
    formulas: [f`S = √3 × V × I / 1000`, f`S = P × g × (1 + r) / (cos φ × kH × kT)`, f`Isc = I2 × 100 / uk`],
    limits: [
      'ظرفیت‌ها از ۲۵ تا ۲۵۰۰ کیلوولت‌آمپر است.',
      'ضریب‌های ارتفاع و دما سرانگشتی‌اند؛ عدد سازنده مقدم است.',
      'امپدانس فرضی (۴٪ تا ۲۰۰ کیلوولت‌آمپر و ۶٪ بالاتر) عدد استاندارد نیست.',
      'راه‌اندازی موتورها، هارمونیک‌ها و امپدانس شبکه حساب نمی‌شود.',
    ],
    source: 'شرایط کار عادی به روش IEC 60076',
  },
  calculate(input) {
    const phases = input.supply === 'three' ? 3 : 1;
    const answerFor = { current: answerForCurrent, load: answerForLoad, rating: answerForRating }[input.mode];
    const answer = answerFor(input, phases);
    const parts = answer.rating ? [answer, currentsOf(input, phases, answer.rating)] : [answer];
    const rows = parts.flatMap((part) => part.rows);
    return present<Block>(
      answer.figure,
      !answer.rating && warning('جدول در ۲۵۰۰ کیلوولت‌آمپر تمام می‌شود. بار را میان چند ترانس تقسیم کنید.'),
      ...answer.warnings,
      phases === 1 &&
        input.mode !== 'rating' &&
        info('ظرفیت‌های جدول از سری سه‌فاز است. ظرفیت‌های تک‌فاز را از سازنده بپرسید.'),
      rows.length > 0 && { kind: 'rows', rows },
      { kind: 'steps', steps: parts.flatMap((part) => part.steps) },
      ESTIMATE_NOTICE,
    );
  },
});
