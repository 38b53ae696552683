import { unitChoices } from '../../converter';
import { field, num } from '../../model';

export const flows = field.list({
  label: 'جریان‌های نقدی',
  rowName: 'دوره',
  rowLabel: (index) => `دورهٔ ${num(index)}`,
  maxRows: 10,
  columns: { amount: field.money({ label: 'جریان نقدی', signed: true }) },
  headings: { amount: ['مبلغ', 'cash flow'] },
});

export const ages = field.list({
  label: 'گروه‌های سنی',
  rowName: 'گروه',
  rowLabel: (index) => `${num(index * 5)} تا ${num(index * 5 + 4)}`,
  maxRows: 21,
  columns: { male: field.number({ label: 'مردان' }), female: field.number({ label: 'زنان' }) },
  headings: { male: ['مرد'], female: ['زن'] },
});

export const uses = field.list({
  label: 'کاربری‌ها',
  rowName: 'کاربری',
  maxRows: 20,
  columns: {
    use: field.choice({
      label: 'کاربری',
      options: [
        { value: 'homes', label: 'مسکونی' },
        { value: 'parks', label: 'پارک و فضای سبز' },
        { value: 'schools', label: 'آموزشی' },
        { value: 'colleges', label: 'آموزش عالی' },
      ],
    }),
    area: field.number({ label: 'مساحت موجود', units: unitChoices('m2', ['m2', 'ha']) }),
    standard: field.number({ label: 'سرانهٔ معیار', optional: true }),
  },
});
