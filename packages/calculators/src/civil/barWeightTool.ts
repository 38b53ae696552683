import { ltr } from '@pargar/persian';
import { unitChoices } from '../converter';
import { blame, defineTool, f, field, num, type ResultRow } from '../model';
import { info, present } from '../model/notes';
import { barListWeight, STOCK_BAR_LENGTH } from './barWeight';
import { readSteelName } from './steelSearch';
import type { SteelSection } from './steelSections';

/** The table has every row; the working shows how on the first few. */
const WORKED_ROWS = 5;

function sectionNamed(name: string, path: string): SteelSection {
  const [section, other] = readSteelName(name);
  if (!section)
    return blame(
      path,
      `این مقطع در جدول نیست. خانواده و نمره را بنویسید، مثل «تیرآهن ۱۸» یا ${ltr('UNP 100')}.`,
    );
  if (other) return blame(path, `این نام دو معنا دارد. ${ltr(section.name)} یا ${ltr(other.name)} بنویسید.`);
  return section;
}

export const barWeightTool = defineTool({
  id: 'steel-weight',
  group: 'civil',
  title: 'وزن آهن‌آلات',
  summary: 'وزن، سطح رنگ و هزینهٔ فهرست شاخه‌ها',
  keywords: ['وزن تیرآهن', 'وزن ناودانی', 'وزن هاش', 'لیستوفر', 'متره', 'شاخه', 'تناژ', 'اسکلت فلزی'],
  icon: 'barbell',
  serves: ['civil', 'architecture', 'technician'],
  subject: 'متره و برآورد',
  fields: {
    bars: field.list({
      label: 'فهرست شاخه‌ها',
      hint: 'نام مقطع را همان‌طور که می‌گویید بنویسید: تیرآهن ۱۸، هاش سبک ۲۰ یا UNP 100',
      rowName: 'ردیف',
      maxRows: 100,
      columns: {
        section: field.text({ label: 'مقطع', isName: (text: string) => readSteelName(text).length > 0 }),
        length: field.number({
          label: 'طول شاخه',
          units: unitChoices('m', ['m', 'cm', 'mm']),
          default: STOCK_BAR_LENGTH,
          max: 50,
          half: true,
        }),
        count: field.number({ label: 'تعداد شاخه', integer: true, max: 100_000, half: true }),
      },
      headings: {
        section: ['پروفیل', 'نوع', 'شرح', 'section', 'profile'],
        length: ['طول', 'length'],
        count: ['تعداد', 'count', 'qty', 'quantity'],
      },
    }),
    price: field.money({ label: 'قیمت هر کیلوگرم', currency: 'toman', optional: true, advanced: true }),
  },
  example: {
    bars: [
      ['تیرآهن ۱۸', 12, 20],
      ['ناودانی ۱۰', 6, 35],
    ],
  },
  method: {
    text: [
      'وزن هر ردیف، حاصل‌ضرب وزن واحد طول در طول شاخه و تعداد است. وزن‌های جدول با چگالی ۷٬۸۵۰ کیلوگرم بر متر مکعب حساب شده‌اند.',
      'واژهٔ «تیرآهن» به‌تنهایی IPE و «هاش» به‌تنهایی هاش سنگین خوانده می‌شود. نام دقیق هر ردیف را در جدول نتیجه ببینید.',
    ],
    formulas: ['W = Σ G × L × n'],
    limits: [
      'رواداری نورد، دورریز، ورق اتصال، پیچ و جوش حساب نمی‌شود.',
      'تیرآهن و ناودانی «سبک» بازار در جدول اشتال نیست.',
      'تا ۱۰۰ ردیف.',
    ],
  },
  calculate({ bars, price }) {
    const list = barListWeight(
      bars.map((row, index) => ({ ...row, section: sectionNamed(row.section, `bars.${index}.section`) })),
    );
    const kg = (weight: number): string => num(weight, { decimals: 2 });
    const grams = BigInt(Math.round(list.weight * 1000));
    return [
      {
        kind: 'figure',
        label: 'وزن کل',
        value: list.weight,
        unit: 'کیلوگرم',
        decimals: 2,
        note: f`حدود ${num(list.weight / 1000, { digits: 3 })} تن در ${list.count} شاخه`,
      },
      {
        kind: 'table',
        columns: [
          { label: 'مقطع' },
          { label: 'هر شاخه', unit: 'kg', decimals: 2 },
          { label: 'تعداد' },
          { label: 'وزن', unit: 'kg', decimals: 2 },
        ],
        rows: list.lines.map((line) => [line.section.name, line.barWeight, line.count, line.weight]),
        totals: ['جمع', '', list.count, list.weight],
      },
      {
        kind: 'rows',
        rows: present<ResultRow>(
          { label: 'طول کل', value: list.length, unit: 'm', decimals: 2 },
          { label: 'سطح رنگ‌خور', value: list.paint, unit: 'm²', digits: 4 },
          price !== undefined && { label: 'هزینهٔ آهن', value: (price * grams + 500n) / 1000n, strong: true },
        ),
      },
      {
        kind: 'steps',
        steps: [
          ...list.lines.slice(0, WORKED_ROWS).map(({ section, length, count, weight }) => ({
            text: section.spokenName,
            formula: f`${section.mass} kg/m × ${length} m × ${count} = ${kg(weight)} kg`,
          })),
          { text: 'جمع همهٔ ردیف‌ها', formula: f`W = Σ G × L × n = ${kg(list.weight)} kg` },
        ],
      },
      info('این وزن اسمی جدول است. وزن باسکول هر کارخانه ممکن است چند درصد فرق کند.'),
    ];
  },
});
