import { atLeast } from '../engineering/limits';
import {
  defineTool,
  f,
  field,
  shown,
  typedText,
  type Block,
  type Input,
  type ResultRow,
  type Step,
  type WarningBlock,
} from '../model';
import { ESTIMATE_NOTICE, info, present, warning } from '../model/notes';
import {
  CT_BURDENS,
  CT_TRADE_PRIMARIES,
  effectiveLimitFactor,
  LEAD_RESISTIVITY,
  selectCurrentTransformer,
  type CtSelection,
} from './currentTransformer';
import { KILOAMPERES } from './fields';

const forProtection = { when: { use: 'protection' }, half: true } as const;

const fields = {
  use: field.choice({
    label: 'کاربرد',
    options: [
      { value: 'metering', label: 'اندازه‌گیری' },
      { value: 'protection', label: 'حفاظتی' },
    ],
  }),
  loadCurrent: field.number({ label: 'جریان بار', unit: 'A', half: true }),
  margin: field.number({
    label: 'ضریب اطمینان',
    default: 1.2,
    hint: '۱٫۲ یعنی ۲۰٪ بیشتر',
    min: 1,
    max: 5,
    half: true,
  }),
  secondary: field.choice({
    label: 'جریان ثانویه',
    options: [
      { value: '5', label: '۵ آمپر' },
      { value: '1', label: '۱ آمپر' },
    ],
  }),
  leadLength: field.number({
    label: 'طول سیم رابط',
    unit: 'm',
    default: 10,
    min: 0,
    hint: 'یک‌طرفه',
    half: true,
  }),
  leadSize: field.number({ label: 'مقطع سیم رابط', unit: 'mm²', default: 2.5, half: true }),
  deviceBurden: field.number({
    label: 'مصرف کنتور یا رله',
    unit: 'VA',
    default: 2.5,
    hint: 'جمع همهٔ دستگاه‌هایی که با این ترانس سری شده‌اند',
  }),
  ratedBurden: field.number({ label: 'بردن نامی', unit: 'VA', default: 10, ...forProtection }),
  limitFactor: field.number({
    label: 'ضریب حد دقت',
    default: 20,
    min: 1,
    hint: 'عدد آخر کلاس 5P20',
    ...forProtection,
  }),
  windingResistance: field.number({
    label: 'مقاومت ثانویه',
    hint: 'مقاومت سیم‌پیچ، Rct',
    unit: 'Ω',
    optional: true,
    placeholder: 'از کاتالوگ',
    ...forProtection,
  }),
  faultCurrent: field.number({
    label: 'اتصال کوتاه',
    units: KILOAMPERES,
    max: 300_000,
    optional: true,
    hint: 'بیشترین جریان خطا',
    ...forProtection,
  }),
  installedBurden: field.number({
    label: 'بردن نامی ترانس موجود',
    unit: 'VA',
    optional: true,
    advanced: true,
    when: { use: 'metering' },
    hint: 'برای کنترل ترانسی که دارید. اگر خالی بماند، بردن مناسب انتخاب می‌شود.',
  }),
};

interface Saturation {
  saturates?: boolean;
  warning?: WarningBlock;
  rows: ResultRow[];
  steps: Step[];
}

function saturation(input: Input<typeof fields>, { primary, burden }: CtSelection): Saturation {
  const { windingResistance, faultCurrent } = input;
  if (windingResistance === undefined) {
    return {
      warning: warning(
        'اشباع کنترل نشد. مقاومت سیم‌پیچ ثانویه را بنویسید؛ صفر گرفتنش نتیجه را خوش‌بینانه می‌کند.',
      ),
      rows: [],
      steps: [],
    };
  }
  const core = {
    limitFactor: shown(input.limitFactor),
    ratedBurden: shown(input.ratedBurden),
    windingResistance,
    secondary: Number(input.secondary),
  };
  const effective = effectiveLimitFactor(core, burden);
  const internal = core.secondary ** 2 * windingResistance;
  const row: ResultRow = { label: 'ضریب حد دقت مؤثر', value: effective, digits: 4, strong: true };
  const step: Step = {
    text: 'ضریب حد دقت در بردن واقعی',
    formula: f`ALF′ = ALF × (Sn + Is²·Rct) / (S + Is²·Rct)\n= ${core.limitFactor} × (${core.ratedBurden} + ${internal}) / (${burden} + ${internal}) = ${effective}`,
  };
  if (primary === undefined) return { rows: [row], steps: [step] };
  if (faultCurrent === undefined)
    return { warning: warning('اشباع کنترل نشد. جریان اتصال کوتاه را بنویسید.'), rows: [row], steps: [step] };

  const required = faultCurrent / primary;
  const adequate = atLeast(effective, required);
  return {
    saturates: !adequate,
    warning: adequate
      ? undefined
      : warning(
          'این ترانس در اتصال کوتاه اشباع می‌شود. نسبت تبدیل، بردن نامی یا ضریب حد دقت را بزرگ‌تر بگیرید.',
        ),
    rows: [
      { ...row, tone: adequate ? 'good' : 'bad', note: adequate ? 'کافی است' : 'کافی نیست' },
      { label: 'ضریب حد دقت لازم', value: required, digits: 4 },
    ],
    steps: [
      step,
      {
        text: 'مقایسه با نسبت جریان اتصال کوتاه به جریان اولیه',
        formula: f`Isc / Ip = ${faultCurrent} / ${primary} = ${required} ${adequate ? '≤' : '>'} ALF′`,
      },
    ],
  };
}

function burdenWarning(metering: boolean, burden: number, rated?: number): WarningBlock | false {
  const remedy = 'ثانویهٔ ۱ آمپر، سیم رابط ضخیم‌تر یا مسیر کوتاه‌تر بردن را کم می‌کند.';
  if (rated === undefined) return warning(`بردن‌های استاندارد در ۳۰ ولت‌آمپر تمام می‌شود. ${remedy}`);
  if (!atLeast(rated, burden)) return warning(`بردن واقعی از بردن نامی بیشتر است. ${remedy}`);
  return (
    metering &&
    !atLeast(burden, rated / 4) &&
    warning(
      `بردن واقعی کمتر از ۲۵٪ بردن نامی است و کلاس دقت تضمین نمی‌شود. ${CT_BURDENS.some((each) => each < rated) ? 'ترانسی با بردن نامی کمتر بگیرید.' : 'مقاومت بردن بیفزایید یا دقت در بار کم را از سازنده بپرسید.'}`,
    )
  );
}

export const currentTransformerTool = defineTool({
  id: 'current-transformer',
  group: 'electrical',
  title: 'انتخاب ترانس جریان',
  summary: 'نسبت تبدیل، بردن و کنترل اشباع CT',
  keywords: ['CT', 'سی تی', 'بردن', 'burden', 'ترانسفورماتور جریان', 'رله', 'کنتور', 'حفاظت', 'ALF'],
  icon: 'speedometer',
  serves: ['electrical', 'technician'],
  subject: 'حفاظت و رله',
  fields,
  example: { loadCurrent: 320 },
  method: {
    text: [
      'جریان اولیه، نخستین مقدار استاندارد پس از جریان بار ضرب در ضریب اطمینان است. بردن واقعی، مصرف دستگاه‌ها به‌اضافهٔ تلفات سیم رفت و برگشت است.',
      'ترانس حفاظتی وقتی کافی است که ضریب حد دقت مؤثرش از نسبت جریان اتصال کوتاه به جریان اولیه کمتر نباشد.',
    ],
    formulas: [f`R = 2 × ρ × L / A`, 'S = Sd + Is² × R', 'ALF′ = ALF × (Sn + Is²·Rct) / (S + Is²·Rct)'],
    limits: [
      'جریان اولیه تا ۷۵۰۰ آمپر و بردن تا ۳۰ ولت‌آمپر.',
      'دقت اندازه‌گیری میان ۲۵٪ و ۱۰۰٪ بردن نامی برقرار است.',
      'برای هر ترانس دو رشته سیم مسی فرض شده است.',
      'مؤلفهٔ جریان مستقیم و شار پس‌ماند حساب نمی‌شود.',
    ],
    source: 'به روش IEC 61869-2، از رونوشت‌های عمومی',
  },
  calculate(input) {
    const secondary = Number(input.secondary);
    const selection = selectCurrentTransformer({ ...input, secondary });
    const { primary, secondaryAtLoad, leadResistance, burden } = selection;
    const rated = input.ratedBurden ?? input.installedBurden ?? selection.ratedBurden;
    const metering = input.use === 'metering';
    const protection: Saturation = metering ? { rows: [], steps: [] } : saturation(input, selection);
    const misloaded = burdenWarning(metering, burden, rated);
    const label = 'نسبت تبدیل';
    return present<Block>(
      primary
        ? {
            kind: 'figure',
            label,
            value: f`${typedText(primary)} / ${secondary} A`,
            ltr: true,
            tone: (metering ? misloaded : protection.saturates) ? 'bad' : undefined,
            note: rated ? f`با بردن نامی ${rated} ولت‌آمپر` : undefined,
          }
        : {
            kind: 'figure',
            label,
            value: 'بیرون از جدول',
            tone: 'bad',
            note: 'جدول در ۷۵۰۰ آمپر تمام می‌شود. ترانس ویژه را از سازنده بخواهید.',
          },
      misloaded,
      protection.warning,
      CT_TRADE_PRIMARIES.includes(primary ?? 0) &&
        info('این جریان اولیه اندازهٔ رایج بازار است و در سری IEC نیست.'),
      {
        kind: 'rows',
        rows: present<ResultRow>(
          secondaryAtLoad !== undefined && {
            label: 'جریان ثانویه زیر بار',
            value: secondaryAtLoad,
            unit: 'A',
            digits: 3,
          },
          { label: 'بردن واقعی', symbol: 'Burden', value: burden, unit: 'VA', digits: 4, strong: true },
          rated !== undefined && {
            label: 'نسبت به بردن نامی',
            value: (100 * burden) / rated,
            unit: '%',
            digits: 3,
          },
          ...protection.rows,
        ),
      },
      {
        kind: 'steps',
        steps: [
          {
            text: 'کمترین جریان اولیه',
            formula: f`Ip ≥ ${input.margin} × ${input.loadCurrent} = ${selection.requiredPrimary} A`,
          },
          {
            text: 'مقاومت سیم رفت و برگشت',
            formula: f`R = 2 × ${LEAD_RESISTIVITY} × ${input.leadLength} / ${input.leadSize} = ${leadResistance} Ω`,
          },
          {
            text: 'بردن واقعی: مصرف دستگاه و تلفات سیم',
            formula: f`S = ${input.deviceBurden} + ${secondary}² × ${leadResistance} = ${burden} VA`,
          },
          ...protection.steps,
        ],
      },
      warning('ثانویهٔ CT زیر بار نباید باز بماند.'),
      ESTIMATE_NOTICE,
    );
  },
});
