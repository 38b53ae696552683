import { blame, defineTool, f, field } from '../model';
import { sexRatio } from './ageStructure';
import { CENSUS_CREDIT } from './census';

const COUNT = { unit: 'نفر', integer: true, max: 1e10, half: true } as const;

export const sexRatioTool = defineTool({
  id: 'sex-ratio',
  group: 'demography',
  title: 'نسبت جنسی',
  summary: 'شمار مردان به ازای هر صد زن',
  keywords: ['نسبت جنسیتی', 'ترکیب جنسی', 'مرد و زن', 'سرشماری'],
  icon: 'male-female',
  serves: ['architecture'],
  subject: 'جمعیت‌شناسی',
  fields: {
    males: field.number({ label: 'مردان', min: 0, ...COUNT }),
    females: field.number({ label: 'زنان', min: 0, ...COUNT }),
  },
  example: { males: 40_498_442, females: 39_427_828 },
  method: {
    text: [
      'نسبت جنسی، شمار مردان (M) به ازای هر ۱۰۰ زن (F) است. عدد بالاتر از ۱۰۰ یعنی مردان بیشترند. مثال، جمعیت ایران در سرشماری ۱۳۹۵ است.',
    ],
    formulas: [f`100 × M / F`],
    limits: ['این نسبت در سن‌های مختلف فرق می‌کند؛ برای هر گروه سنی، «هرم سنی و جنسی» را باز کنید.'],
    source: CENSUS_CREDIT,
  },
  calculate({ males, females }) {
    const ratio =
      sexRatio(males, females) ??
      blame('females', 'بدون زنان، این نسبت تعریف نمی‌شود. عددی بیشتر از صفر بنویسید.');
    const total = males + females;
    return [
      { kind: 'figure', label: 'نسبت جنسی', value: ratio, digits: 4, note: 'مرد به ازای هر ۱۰۰ زن' },
      {
        kind: 'rows',
        rows: [
          { label: 'جمعیت کل', value: total, unit: 'نفر' },
          { label: 'سهم مردان', value: (100 * males) / total, unit: '٪', digits: 4 },
          { label: 'سهم زنان', value: (100 * females) / total, unit: '٪', digits: 4 },
          {
            label: males < females ? 'فزونی زنان' : 'فزونی مردان',
            value: Math.abs(males - females),
            unit: 'نفر',
          },
        ],
      },
      {
        kind: 'steps',
        steps: [
          { text: 'مردان تقسیم بر زنان، ضرب در صد', formula: f`100 × ${males} / ${females} = ${ratio}` },
        ],
      },
    ];
  },
});
