import { CELSIUS, METRES } from '../engineering/fields';
import { atLeast } from '../engineering/limits';
import { blame, defineTool, f, field, shown } from '../model';
import { sizeBuriedCable, type CableRun, type OutsideCableTables } from './buriedCable';
import { buriedCableResult } from './buriedCableResult';
import { KILOAMPERES, KILOWATTS, METALS, SECONDS, supplyField } from './fields';
import { lineCurrent } from './power';

const TOUCHING = { value: 'touching', label: 'چسبیده' } as const;
const APART = [
  { value: '0.25m', label: '۲۵ سانتی‌متر' },
  { value: '0.5m', label: '۵۰ سانتی‌متر' },
] as const;

const TABLE_ENDS: Record<OutsideCableTables['input'], string> = {
  groundTemperature: 'جدول برای PVC در ۶۰ و برای XLPE در ۸۰ درجهٔ سلسیوس تمام می‌شود.',
  soilResistivity: 'جدول در ۳ تمام می‌شود. خاک دور کابل را با ماسهٔ مناسب عوض کنید.',
  circuits: 'جدول در ۲۰ مدار تمام می‌شود و هر کابل موازی یک مدار است.',
  clearance: 'جدول این فاصله را برای این روش نصب ندارد.',
};

export const buriedCableTool = defineTool({
  id: 'buried-cable',
  group: 'electrical',
  title: 'سطح مقطع کابل زمینی',
  summary: 'با کنترل جریان مجاز، افت ولتاژ و اتصال کوتاه',
  keywords: [
    'سایز کابل',
    'سایزینگ',
    'افت ولتاژ',
    'جریان مجاز',
    'آمپراژ',
    'کابل دفنی',
    'NYY',
    'N2XY',
    'cable',
  ],
  icon: 'git-commit',
  serves: ['electrical', 'technician'],
  subject: 'تأسیسات الکتریکی',
  fields: {
    supply: supplyField,
    loadAs: field.choice({
      label: 'بار بر حسب',
      options: [
        { value: 'power', label: 'توان' },
        { value: 'current', label: 'جریان' },
      ],
    }),
    power: field.number({
      label: 'توان بار',
      units: KILOWATTS,
      hint: 'توان ورودی، نه توان محور',
      half: true,
      when: { loadAs: 'power' },
    }),
    current: field.number({ label: 'جریان بار', unit: 'A', half: true, when: { loadAs: 'current' } }),
    length: field.number({ label: 'طول مسیر', units: METRES, hint: 'یک‌طرفه', half: true }),
    powerFactor: field.number({ label: 'ضریب توان', default: 0.85, max: 1, half: true }),
    voltage: field.number({ label: 'ولتاژ', unit: 'V', max: 1000, half: true }),
    metal: field.choice({ label: 'جنس هادی', options: METALS }),
    insulation: field.choice({
      label: 'نوع عایق',
      options: [
        { value: 'PVC', label: 'PVC / NYY' },
        { value: 'XLPE', label: 'XLPE / N2XY' },
      ],
    }),
    method: field.choice({
      label: 'روش نصب',
      options: [
        { value: 'D2', label: 'مستقیم در خاک' },
        { value: 'D1', label: 'داخل لولهٔ دفنی' },
      ],
    }),
    allowedDrop: field.number({
      label: 'افت ولتاژ مجاز',
      unit: '%',
      default: 3,
      max: 20,
      hint: 'راهنمای IEC برای کل مسیر: روشنایی ۳٪ و بقیه ۵٪؛ با پست اختصاصی ۶٪ و ۸٪',
    }),
    groundTemperature: field.number({
      label: 'دمای خاک',
      units: CELSIUS,
      default: 25,
      min: -30,
      advanced: true,
    }),
    soilResistivity: field.number({
      label: 'مقاومت ویژهٔ حرارتی خاک',
      unit: 'K·m/W',
      default: 2.5,
      min: 0.5,
      advanced: true,
      hint: 'از ۰٫۵ (خیس) تا ۳ (بسیار خشک). با مقاومت الکتریکی خاک فرق دارد.',
    }),
    circuits: field.number({
      label: 'مدارهای هم‌مسیر',
      default: 1,
      integer: true,
      hint: 'با احتساب همین مدار',
      half: true,
      advanced: true,
    }),
    parallel: field.number({
      label: 'تعداد کابل موازی',
      default: 1,
      hint: 'در همین مدار',
      integer: true,
      max: 20,
      half: true,
      advanced: true,
    }),
    clearance: field.choice({
      label: 'فاصلهٔ بین کابل‌ها',
      options: [
        TOUCHING,
        { value: 'oneDiameter', label: 'یک قطر کابل' },
        { value: '0.125m', label: '۱۲٫۵ سانتی‌متر' },
        ...APART,
      ],
      advanced: true,
      when: { method: 'D2' },
    }),
    ductClearance: field.choice({
      label: 'فاصلهٔ بین لوله‌ها',
      options: [TOUCHING, ...APART, { value: '1m', label: '۱ متر' }],
      advanced: true,
      when: { method: 'D1' },
    }),
    faultCurrent: field.number({
      label: 'اتصال کوتاه',
      units: KILOAMPERES,
      max: 300_000,
      optional: true,
      half: true,
      advanced: true,
    }),
    faultTime: field.number({
      label: 'زمان قطع',
      units: SECONDS,
      optional: true,
      half: true,
      advanced: true,
    }),
    breaker: field.number({
      label: 'جریان نامی کلید',
      unit: 'A',
      optional: true,
      advanced: true,
      hint: 'اگر بنویسید، کابل برای جریان کلید انتخاب می‌شود.',
    }),
  },
  example: {
    power: 75,
    length: 120,
    groundTemperature: 30,
    circuits: 2,
    clearance: '0.25m',
    faultCurrent: 10,
    faultTime: 0.2,
  },
  method: {
    text: [
      'کوچک‌ترین مقطعی انتخاب می‌شود که جریان بار (یا کلید) را تحمل کند، افت ولتاژش از حد مجاز نگذرد و گرمای اتصال کوتاه را تاب بیاورد.',
      'جریان جدول با ضریب‌های دمای خاک، مقاومت حرارتی خاک و هم‌جواری اصلاح می‌شود. میان دو ردیف جدول، ردیف سخت‌تر به کار می‌رود.',
      'کابل‌های موازی جریان بار را برابر تقسیم می‌کنند و خودکار به مدارهای هم‌مسیر افزوده می‌شوند. هر کدام باید کل جریان اتصال کوتاه را تحمل کند.',
    ],
    formulas: ['Ib ≤ In ≤ Iz = I × kT × kS × kG', f`ΔV = √3 × Ib × L × (R·cos φ + X·sin φ)`, 'S ≥ I·√t / k'],
    limits: [
      'فشار ضعیف تا ۱۰۰۰ ولت و مقطع تا ۳۰۰ میلی‌متر مربع؛ آلومینیوم از ۱۶.',
      'عمق دفن ۷۰ سانتی‌متر و راکتانس ۰٫۰۸ اهم بر کیلومتر فرض شده است.',
      'هارمونیک‌ها و اثر پوستی حساب نمی‌شود؛ افت ولتاژ بزرگ‌ترین مقطع‌ها کمی کمتر از واقع است.',
      'حدهای مبحث ۱۳ را جداگانه کنترل کنید.',
    ],
    source: 'به روش IEC 60364-5-52، از رونوشت‌های عمومی جدول‌ها',
  },
  calculate(input) {
    const phases = input.supply === 'three' ? 3 : 1;
    const current =
      input.current ?? lineCurrent(phases, input.voltage, shown(input.power) / input.powerFactor);
    if (!atLeast(input.breaker ?? current, current)) {
      return blame('breaker', f`کلید نباید از جریان بار، ${current} آمپر، کوچک‌تر باشد.`);
    }
    const fault =
      input.faultCurrent === undefined && input.faultTime === undefined
        ? undefined
        : {
            current: input.faultCurrent ?? blame('faultCurrent', 'جریان را بنویسید یا زمان قطع را پاک کنید.'),
            seconds: input.faultTime ?? blame('faultTime', 'برای کنترل اتصال کوتاه، زمان قطع را بنویسید.'),
          };
    const run: CableRun = {
      ...input,
      phases,
      current,
      fault,
      clearance: input.clearance ?? shown(input.ductClearance),
    };
    const sizing = sizeBuriedCable(run);
    if (sizing.kind === 'outsideTables') return blame(sizing.input, TABLE_ENDS[sizing.input]);
    return buriedCableResult(run, sizing, input.power);
  },
});
