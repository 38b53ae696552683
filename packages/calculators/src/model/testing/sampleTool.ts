import { blame, defineTool, f, field, shown } from '..';
import { unitChoices } from '../../converter';

const CITIES: Record<string, number> = { tabriz: -13, ahvaz: 3 };

/** Uses every kind of field once. */
export const sampleTool = defineTool({
  id: 'sample',
  group: 'mechanical',
  title: 'نمونه',
  summary: 'همهٔ فیلدها',
  keywords: [],
  icon: 'flame',
  serves: ['mechanical'],
  subject: 'تأسیسات',
  fields: {
    city: field.choice({
      label: 'شهر',
      options: [
        { value: 'tabriz', label: 'تبریز' },
        { value: 'ahvaz', label: 'اهواز' },
      ],
      fills: (city) => ({ outside: CITIES[city] }),
    }),
    outside: field.number({
      label: 'دمای بیرون',
      units: unitChoices('celsius', ['celsius', 'fahrenheit']),
      min: -40,
      max: 50,
    }),
    year: field.number({ label: 'سال', integer: true, default: (today) => today.year, advanced: true }),
    priced: field.switch({ label: 'با قیمت' }),
    price: field.money({ label: 'قیمت', when: { priced: true } }),
    rate: field.decimal({ label: 'نرخ', unit: '٪', min: 0, optional: true }),
    line: field.coefficients({ label: 'ضرایب', formula: 'ax + b', symbols: [['a', 'b']] }),
    rooms: field.list({
      label: 'اتاق‌ها',
      rowName: 'اتاق',
      maxRows: 3,
      columns: {
        name: field.text({ label: 'نام', optional: true }),
        area: field.number({ label: 'مساحت', units: unitChoices('m2', ['m2', 'ha']) }),
      },
    }),
  },
  example: { line: [[2, -3]], rooms: [{ name: 'هال', area: 0.1 }, ['خواب', 0.2]] },
  method: { text: [], limits: [] },
  calculate({ city, outside, year, priced, price, rate, line, rooms }, { money }) {
    if (city === 'ahvaz' && outside < -10) blame('outside', 'برای اهواز دمای بالاتری بنویسید.');
    const area = rooms.reduce((sum, room) => sum + room.area, 0);
    const [a = 0, b = 0] = line.flat().map(Number);
    return [
      {
        kind: 'figure',
        label: 'مساحت',
        value: area,
        unit: 'm²',
        note: priced ? money(shown(price)) : undefined,
      },
      {
        kind: 'rows',
        rows: [
          { label: 'دما', value: outside, unit: '°C' },
          { label: 'سال', value: year },
          { label: 'نرخ', value: rate ?? 'ندارد' },
          { label: 'ریشه', value: -b / a },
        ],
      },
      { kind: 'steps', steps: [{ text: 'ریشه', formula: f`x1 = −${b} / ${a} × 1.0` }] },
    ];
  },
});
