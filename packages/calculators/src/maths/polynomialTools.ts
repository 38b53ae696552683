import { defineTool, f, field } from '../model';
import { COEFFICIENT_LIMIT } from './notation';
import { polynomialResult } from './polynomialResult';

const LIMITS = [
  COEFFICIENT_LIMIT,
  'ریشه‌ها با ۸ رقم بامعنا نوشته می‌شوند، و اگر بسیار نزدیک باشند با رقم‌های بیشتر. علامت ≈ یعنی عدد گرد شده است.',
];

export const quadraticTool = defineTool({
  id: 'quadratic',
  group: 'maths',
  title: 'معادلهٔ درجهٔ دو',
  summary: 'ریشه‌های حقیقی و مختلط، با راه‌حل و نمودار سهمی',
  keywords: ['معادله درجه دوم', 'درجه ۲', 'دلتا', 'مبین', 'ریشه', 'سهمی', 'تجزیه', 'quadratic'],
  icon: 'analytics',
  serves: ['software', 'chemical', 'biomedical', 'mechanical'],
  subject: 'ریاضی',
  fields: {
    coefficients: field.coefficients({
      label: 'ضریب‌های معادله',
      formula: f`ax² + bx + c = 0`,
      symbols: [['a', 'b', 'c']],
    }),
  },
  example: { coefficients: [[1, 2, 5]] },
  method: {
    text: [
      'علامت دلتا نوع ریشه‌ها را تعیین می‌کند: مثبت یعنی دو ریشهٔ حقیقی، صفر یعنی یک ریشهٔ مضاعف و منفی یعنی دو ریشهٔ مختلط. اگر a صفر باشد، معادله از درجهٔ یک حل می‌شود.',
      'دلتا از همان عددهایی که نوشته‌اید و بدون گرد کردن حساب می‌شود؛ پس ریشهٔ مضاعف با دو ریشهٔ نزدیک اشتباه نمی‌شود و ریشهٔ بسیار کوچک از دست نمی‌رود.',
    ],
    formulas: [f`Δ = b² − 4ac`, f`x = (−b ± √Δ) / 2a`],
    limits: LIMITS,
  },
  calculate: ({ coefficients }) => polynomialResult(coefficients.flat()),
});

export const cubicTool = defineTool({
  id: 'cubic',
  group: 'maths',
  title: 'معادلهٔ درجهٔ سه',
  summary: 'هر سه ریشه به روش کاردانو، با راه‌حل و نمودار',
  keywords: ['معادله درجه سوم', 'درجه ۳', 'کاردانو', 'کاردان', 'ریشه', 'چندجمله‌ای', 'cubic'],
  icon: 'pulse',
  serves: ['software', 'chemical', 'biomedical', 'mechanical'],
  subject: 'ریاضی',
  fields: {
    coefficients: field.coefficients({
      label: 'ضریب‌های معادله',
      formula: f`ax³ + bx² + cx + d = 0`,
      symbols: [['a', 'b', 'c', 'd']],
    }),
  },
  example: { coefficients: [[1, -6, 11, -6]] },
  method: {
    text: [
      'در روش کاردانو با یک تغییر متغیر، جملهٔ درجهٔ دو حذف می‌شود. دلتای مثبت یعنی یک ریشهٔ حقیقی و دو ریشهٔ مختلط، صفر یعنی ریشهٔ تکراری و منفی یعنی سه ریشهٔ حقیقی که از شکل مثلثاتی به دست می‌آیند.',
      'علامت دلتا بدون گرد کردن تعیین می‌شود و جواب کاردانو با روش نیوتن دقیق‌تر می‌شود؛ پس ریشه‌های تکراری، نزدیک یا بسیار کوچک هم درست درمی‌آیند.',
    ],
    formulas: [
      f`x = t − b / 3a`,
      f`t³ + pt + q = 0`,
      f`Δ = (q / 2)² + (p / 3)³`,
      f`t = ³√(−q / 2 + √Δ) + ³√(−q / 2 − √Δ)`,
    ],
    limits: LIMITS,
  },
  calculate: ({ coefficients }) => polynomialResult(coefficients.flat()),
});
