import { TooFlatError } from '../maths/unitIntervalRoots';
import { blame, defineTool, f, field, num } from '../model';
import { appraiseInvestment } from './investment';
import { investmentResult } from './investmentResult';
import { MAX_PERIODS, RATE } from './limits';

export const investmentTool = defineTool({
  id: 'investment',
  group: 'economics',
  title: 'ارزیابی اقتصادی طرح',
  summary: 'ارزش خالص فعلی، همهٔ نرخ‌های بازده و بازگشت سرمایه',
  keywords: [
    'سرمایه‌گذاری',
    'جریان نقدی',
    'طرح توجیهی',
    'نرخ بازده داخلی',
    'نرخ بازگشت سرمایه',
    'NPV',
    'NPW',
    'IRR',
    'ROR',
    'MIRR',
    'EUAW',
  ],
  icon: 'trending-up',
  serves: ['industrial', 'related', 'chemical', 'materials', 'agrifood', 'hse'],
  subject: 'اقتصاد مهندسی',
  fields: {
    rate: field.decimal({
      label: 'حداقل نرخ جذب‌کننده',
      hint: 'کمترین بازدهی که در هر دوره می‌پذیرید (MARR).',
      ...RATE,
    }),
    flows: field.list({
      label: 'جریان نقدی',
      hint: 'پرداخت‌ها را منفی و دریافت‌ها را مثبت بنویسید، همه با یک واحد پول.',
      rowName: 'دوره',
      rowLabel: (period) => (period === 0 ? 'امروز' : `دورهٔ ${num(period)}`),
      minRows: 2,
      maxRows: MAX_PERIODS + 1,
      columns: { amount: field.decimal({ label: 'خالص جریان', signed: true }) },
      headings: { amount: ['جریان نقدی', 'جریان', 'مبلغ', 'خالص', 'cash flow', 'flow', 'amount', 'net'] },
    }),
    repeatUntil: field.number({
      label: 'تکرار آخرین جریان تا دورهٔ',
      hint: 'برای درآمد یکسان، تا همهٔ دوره‌ها را ننویسید.',
      integer: true,
      max: MAX_PERIODS,
      optional: true,
      advanced: true,
    }),
    reinvestRate: field.decimal({
      label: 'نرخ سرمایه‌گذاری مجدد',
      hint: 'فقط در نرخ بازده تعدیل‌شده اثر دارد.',
      placeholder: 'همان نرخ جذب‌کننده',
      optional: true,
      advanced: true,
      ...RATE,
    }),
  },
  example: { rate: 10, flows: [[-1000], [300], [400], [500], [200]] },
  method: {
    text: [
      'طرح وقتی اقتصادی است که ارزش خالص فعلی آن منفی نباشد. جریان ردیف اول امروز رخ می‌دهد و برخلاف تابع NPV در اکسل تنزیل نمی‌شود.',
      'نرخ بازده داخلی نرخی است که ارزش خالص فعلی را صفر می‌کند. اگر علامت جریان‌ها چند بار عوض شود، ممکن است چند نرخ یا هیچ نرخی نباشد. همهٔ نرخ‌های بالاتر از منفی ۱۰۰ درصد نشان داده می‌شوند.',
      'در نرخ تعدیل‌شده، دریافت‌ها با نرخ سرمایه‌گذاری مجدد به پایان طرح (FV) و پرداخت‌ها با نرخ جذب‌کننده به امروز (PV) برده می‌شوند.',
      'بازگشت سرمایه آخرین باری است که جمع جریان‌ها از منفی به صفر می‌رسد، با درون‌یابی خطی در آن دوره.',
    ],
    formulas: [f`NPV = Σ C(t) / (1 + i)^t`, 'EUAW = NPV × (A/P)', f`MIRR = (FV / PV)^(1 / n) − 1`],
    limits: [
      'دوره‌ها هم‌اندازه‌اند و هر جریان در پایان دورهٔ خود رخ می‌دهد؛ حداکثر ۶۰۰ دوره. اگر دوره ماه باشد، نرخ‌ها و ارزش یکنواخت هم ماهانه‌اند.',
      'تورم و مالیات جداگانه حساب نمی‌شود؛ اثر آن‌ها را در جریان‌ها و نرخ بیاورید.',
    ],
  },
  calculate({ rate, flows: rows, repeatUntil = rows.length - 1, reinvestRate }) {
    const flows = rows.map(({ amount }) => amount);
    if (flows.every((flow) => Number(flow) === 0)) blame('flows', 'دست‌کم یک جریان غیر از صفر بنویسید.');
    if (repeatUntil < rows.length - 1)
      blame(
        'repeatUntil',
        `جدول تا دورهٔ ${num(rows.length - 1)} پر شده است. عدد بزرگ‌تری بنویسید یا خالی بگذارید.`,
      );
    while (flows.length <= repeatUntil) flows.push(...flows.slice(-1));
    try {
      return investmentResult(appraiseInvestment(flows, rate, reinvestRate), {
        flows: flows.map(Number),
        rate: Number(rate) / 100,
      });
    } catch (error) {
      if (!(error instanceof TooFlatError)) throw error;
      return blame(
        'flows',
        'نرخ‌های بازده این جریان آن‌قدر تکراری‌اند که از هم جدا نمی‌شوند. دوره‌های کمتری بنویسید یا مبلغ‌ها را گرد کنید.',
      );
    }
  },
});
