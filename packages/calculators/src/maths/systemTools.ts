import { defineTool, field } from '../model';
import type { Method } from '../model';
import { COEFFICIENT_LIMIT, SUBSCRIPTS } from './notation';
import { systemResult } from './systemResult';

const KEYWORDS = ['دستگاه معادلات خطی', 'کرامر', 'دترمینان', 'ماتریس', 'مجهول', 'cramer'];

const symbols = (letters: readonly string[]): string[][] =>
  letters.slice(1).map((_, row) => letters.map((letter) => letter + SUBSCRIPTS.charAt(row)));

const cramer = (formulas: readonly string[]): Method => ({
  text: [
    'در قاعدهٔ کرامر هر مجهول نسبت دو دترمینان است: مخرج، دترمینان ضریب‌هاست و صورت، همان دترمینان که عددهای ثابت جای ستون آن مجهول را گرفته‌اند.',
    'همهٔ حساب‌ها با کسرهای دقیق انجام می‌شود، پس دترمینان بسیار کوچک با صفر اشتباه نمی‌شود. اگر دترمینان صفر باشد، رتبهٔ ماتریس‌ها نشان می‌دهد که دستگاه بی‌جواب است یا بی‌شمار جواب دارد.',
  ],
  formulas,
  limits: [
    COEFFICIENT_LIMIT,
    'جواب برای همان عددهایی است که نوشته‌اید. وقتی معادله‌ها تقریباً وابسته‌اند، گرد کردن یک ضریب جواب را بسیار تغییر می‌دهد.',
  ],
});

export const twoUnknownsTool = defineTool({
  id: 'two-unknowns',
  group: 'maths',
  title: 'دو معادله، دو مجهول',
  summary: 'قاعدهٔ کرامر، با جواب کسری و نمودار دو خط',
  keywords: [...KEYWORDS, '۲ معادله ۲ مجهول', 'دو مجهولی', 'تقاطع دو خط'],
  icon: 'shuffle',
  serves: ['software', 'it', 'biomedical', 'electrical'],
  subject: 'جبر خطی',
  fields: {
    coefficients: field.coefficients({
      label: 'ضریب‌های دستگاه',
      formula: 'ax + by = c',
      symbols: symbols(['a', 'b', 'c']),
    }),
  },
  example: {
    coefficients: [
      [3, 7, 1],
      [2, -5, 4],
    ],
  },
  method: cramer(['D = a₁b₂ − b₁a₂', 'x = Dx / D,  y = Dy / D']),
  calculate: ({ coefficients }) => systemResult(coefficients),
});

export const threeUnknownsTool = defineTool({
  id: 'three-unknowns',
  group: 'maths',
  title: 'سه معادله، سه مجهول',
  summary: 'قاعدهٔ کرامر، با دترمینان‌ها و جواب کسری',
  keywords: [...KEYWORDS, '۳ معادله ۳ مجهول', 'سه مجهولی'],
  icon: 'grid',
  serves: ['software', 'it', 'biomedical', 'electrical'],
  subject: 'جبر خطی',
  fields: {
    coefficients: field.coefficients({
      label: 'ضریب‌های دستگاه',
      formula: 'ax + by + cz = d',
      symbols: symbols(['a', 'b', 'c', 'd']),
    }),
  },
  example: {
    coefficients: [
      [2, 1, -1, 8],
      [-3, -1, 2, -11],
      [-2, 1, 2, -3],
    ],
  },
  method: cramer(['x = Dx / D,  y = Dy / D,  z = Dz / D']),
  calculate: ({ coefficients }) => systemResult(coefficients),
});
