import { defineTool, f, field, num } from '../model';
import { bracketed } from '../maths/notation';
import { effectiveRate, nominalRate } from './factors';
import { RATE } from './limits';

const COMPOUNDING = [
  { value: '1', label: 'سالانه' },
  { value: '2', label: 'شش‌ماهه' },
  { value: '4', label: 'سه‌ماهه' },
  { value: '12', label: 'ماهانه' },
  { value: '52', label: 'هفتگی' },
  { value: '365', label: 'روزانه' },
  { value: 'continuous', label: 'پیوسته' },
];
const PERCENT = { unit: '٪', digits: 6 };

const periodsOf = (value: string): number | 'continuous' => (value === 'continuous' ? value : Number(value));

function working(toEffective: boolean, given: string, m: number | 'continuous'): string {
  if (m === 'continuous')
    return toEffective ? f`i = e^r − 1 = e^${given} − 1` : f`r = ln(1 + i) = ln(1 + ${given})`;
  return toEffective
    ? f`i = (1 + r / m)^m − 1\n= (1 + ${given} / ${m})^${m} − 1`
    : f`r = m((1 + i)^(1 / m) − 1)\n= ${m} × ((1 + ${given})^(1 / ${m}) − 1)`;
}

export const effectiveRateTool = defineTool({
  id: 'effective-rate',
  group: 'economics',
  title: 'نرخ اسمی و مؤثر',
  summary: 'تبدیل نرخ سالانه با ترکیب ماهانه، روزانه یا پیوسته',
  keywords: ['نرخ بهره مؤثر', 'سود مرکب', 'مرکب پیوسته', 'سود سپرده', 'روزشمار'],
  icon: 'repeat',
  serves: ['industrial', 'related'],
  subject: 'اقتصاد مهندسی',
  fields: {
    direction: field.choice({
      label: 'تبدیل',
      options: [
        { value: 'to-effective', label: 'اسمی به مؤثر' },
        { value: 'to-nominal', label: 'مؤثر به اسمی' },
      ],
    }),
    rate: field.number({ label: 'نرخ سالانه', ...RATE }),
    compounding: field.choice({
      label: 'دورهٔ ترکیب',
      hint: 'هر چند وقت یک بار سود به اصل اضافه می‌شود.',
      options: [...COMPOUNDING, { value: 'other', label: 'تعداد دیگر' }],
      default: '12',
    }),
    periods: field.number({
      label: 'تعداد ترکیب در سال',
      integer: true,
      max: 1_000_000,
      when: { compounding: 'other' },
    }),
  },
  example: { rate: 18 },
  method: {
    text: [
      'وقتی سود سالی m بار به اصل اضافه شود، پول در یک سال بیش از نرخ اسمی r رشد می‌کند. نرخ مؤثر i همین رشد واقعی است و دو پیشنهاد را باید با آن مقایسه کرد.',
    ],
    formulas: [f`i = (1 + r / m)^m − 1`, f`i = e^r − 1`],
    limits: ['فرض بر این است که سود برداشت نمی‌شود و با همان نرخ سود می‌گیرد. تورم و کارمزد حساب نمی‌شود.'],
  },
  calculate({ direction, rate, compounding, periods }) {
    const toEffective = direction === 'to-effective';
    const convert = toEffective ? effectiveRate : nominalRate;
    const [given, m] = [rate / 100, periods ?? periodsOf(compounding)];
    const result = convert(given, m);
    const label = toEffective ? 'نرخ مؤثر سالانه' : 'نرخ اسمی سالانه';
    const nominal = toEffective ? given : result;
    const formula = `${working(toEffective, bracketed(num(given, { digits: 12 })), m)} = ${num(result, PERCENT)}`;
    return [
      {
        kind: 'figure',
        label,
        value: 100 * result,
        ...PERCENT,
        note: m === 'continuous' ? undefined : `نرخ هر دوره: ${num((100 * nominal) / m, PERCENT)}٪`,
      },
      { kind: 'steps', steps: [{ text: label, formula }] },
      {
        kind: 'table',
        title: 'همین نرخ با دوره‌های دیگر',
        columns: [{ label: 'دورهٔ ترکیب' }, { label, ...PERCENT }],
        rows: COMPOUNDING.map((option) => [option.label, 100 * convert(given, periodsOf(option.value))]),
        highlight: periods ? undefined : COMPOUNDING.findIndex((option) => option.value === compounding),
      },
    ];
  },
});
