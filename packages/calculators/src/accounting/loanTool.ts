import { defineTool, f, field, shown } from '../model';
import { annuityResult, oldFormulaResult, qarzResult } from './loanResult';

export const loanTool = defineTool({
  id: 'loan',
  group: 'accounting',
  title: 'قسط وام',
  summary: 'قسط، سود و جدول بازپرداخت وام بانکی و قرض‌الحسنه',
  keywords: [
    'محاسبه اقساط',
    'تسهیلات',
    'سود بانکی',
    'قرض‌الحسنه',
    'کارمزد',
    'وام ازدواج',
    'وام مسکن',
    'loan',
  ],
  icon: 'card',
  serves: ['related', 'industrial'],
  subject: 'ریاضیات مالی',
  fields: {
    method: field.choice({
      label: 'روش محاسبه',
      options: [
        { value: 'annuity', label: 'فرمول جدید', hint: 'سود هر ماه از ماندهٔ وام حساب می‌شود.' },
        { value: 'old', label: 'فرمول قدیم', hint: 'سود کل یک‌جا حساب و میان قسط‌ها پخش می‌شود.' },
        { value: 'qarz', label: 'قرض‌الحسنه', hint: 'بدون سود، با کارمزد سالانه از ماندهٔ وام.' },
      ],
    }),
    principal: field.money({ label: 'مبلغ وام' }),
    rate: field.decimal({
      label: 'سود سالانه',
      unit: 'درصد',
      min: 0,
      max: 1000,
      half: true,
      when: { method: ['annuity', 'old'] },
    }),
    fee: field.decimal({
      label: 'کارمزد سالانه',
      unit: 'درصد',
      min: 0,
      max: 4,
      default: 4,
      half: true,
      when: { method: 'qarz' },
    }),
    months: field.number({
      label: 'مدت',
      units: [
        { id: 'month', label: 'ماه', factor: 1 },
        { id: 'year', label: 'سال', factor: 12 },
      ],
      integer: true,
      max: 600,
      half: true,
    }),
    layout: field.choice({
      label: 'پرداخت کارمزد',
      options: [
        { value: 'fee-only-month', label: 'قسط جداگانه', hint: 'در ماه اول هر سال فقط کارمزد می‌پردازید.' },
        { value: 'fee-added', label: 'همراه قسط', hint: 'کارمزد به قسط ماه اول هر سال اضافه می‌شود.' },
      ],
      when: { method: 'qarz' },
    }),
  },
  example: { principal: 100_000_000n, rate: 18, months: 12 },
  method: {
    text: [
      'در فرمول جدید قسط‌ها برابرند و سود هر ماه از ماندهٔ وام حساب می‌شود. P مبلغ وام، n تعداد قسط‌ها و r نرخ ماهانه است.',
      'در فرمول قدیم، سود کل با نرخ سالانهٔ R (به درصد) یک‌جا حساب و همراه اصل بر تعداد قسط‌ها تقسیم می‌شود. نرخ واقعی آن از نرخ اعلام‌شده کمتر است.',
      'قرض‌الحسنه سود ندارد. کارمزد آن حداکثر ۴ درصد در سال است و در ماه‌های ۱، ۱۳، ۲۵ و… از ماندهٔ اصل گرفته می‌شود.',
    ],
    formulas: [f`A = P × r(1 + r)ⁿ / ((1 + r)ⁿ − 1)`, f`I = P × R × (n + 1) / 2400`],
    limits: [
      'قسط‌ها ماهانه‌اند و یک ماه پس از دریافت وام آغاز می‌شوند؛ حداکثر ۶۰۰ قسط.',
      'دورهٔ تنفس، سپردهٔ مسدودی، بیمه و جریمهٔ دیرکرد حساب نمی‌شود.',
      'کارمزد سال ناقص به نسبت ماه‌های آن فرض شده است. روش بانک شما و گرد کردن آن ممکن است فرق کند.',
    ],
    source: 'فرمول قدیم و روش قرض‌الحسنه از شرح‌های عمومی گرفته شده‌اند، نه از متن بخشنامهٔ بانک مرکزی.',
  },
  calculate({ method, principal, rate, fee, months, layout }, context) {
    if (method === 'qarz')
      return qarzResult({ principal, annualPercent: shown(fee), months }, shown(layout), context);
    const terms = { principal, annualPercent: shown(rate), months };
    return method === 'old' ? oldFormulaResult(terms, context) : annuityResult(terms, context);
  },
});
