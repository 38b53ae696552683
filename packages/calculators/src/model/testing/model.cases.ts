import {
  f,
  formatAmount,
  formatValue,
  makeEntries,
  nextRow,
  regroup,
  runTool,
  shareText,
  typedText,
  valueText,
  withHandOver,
} from '..';
import type { Preset } from '..';
import { findTool } from '../../catalogue';
import { casesOf, check, same } from './cases';
import { sampleTool } from './sampleTool';
import { errorsOf, resultOf, TODAY, typeInto } from './typeInto';

const stripDirection = (text: string) => text.replace(/[\u200e\u200f\u2066-\u2069]/g, '');
const result = (typed: Preset) => resultOf(sampleTool, { ...sampleTool.example, ...typed });
const errors = (typed: Preset) => errorsOf(sampleTool, { ...sampleTool.example, ...typed });

export const cases = casesOf({
  'a choice fills other fields, which stay editable'() {
    same(result({}).value('دما'), -13);
    same(result({ city: 'ahvaz' }).value('دما'), 3);
    same(result({ city: 'ahvaz', outside: '۵-' }).value('دما'), -5);
  },
  'a unit is converted without noise, and a limit is told in it'() {
    same(result({ outside: '32', outsideUnit: 'fahrenheit' }).value('دما'), 0);
    same(result({ outside: '122', outsideUnit: 'fahrenheit' }).value('دما'), 50);
    same(errors({ outside: '123', outsideUnit: 'fahrenheit' }), {
      outside: 'نباید بیشتر از \u2066۱۲۲\u00a0°F\u2069 باشد.',
    });
  },
  'a default follows the date'() {
    same(makeEntries(sampleTool.fields, { ...TODAY, year: 1410 }).year, '۱۴۱۰');
  },
  'a hidden field is not read'() {
    same(errors({ price: 'abc' }), {});
    same(Object.keys(errors({ priced: true })), ['price']);
  },
  'money is whole rials, shown in the typed currency'() {
    same(result({ priced: true, price: '۲۵۰/۰۰۰', priceUnit: 'toman' }).figure.note, '۲۵۰٬۰۰۰ تومان');
    same(result({ priced: true, price: '1.500' }).figure.note, '۱٬۵۰۰ ریال');
    same(result({ priced: true, price: 12345n, priceUnit: 'toman' }).figure.note, '۱٬۲۳۴٫۵ تومان');
    same(errors({ priced: true, price: '1.5' }), { price: 'مبلغ را بدون اعشار بنویسید.' });
    same(formatAmount(-5n, 'toman'), '−۰٫۵');
  },
  'a decimal keeps its exact spelling'() {
    same(result({ rate: '۰/۱۰' }).value('نرخ'), '0.1');
    same(result({ rate: ' \u200f' }).value('نرخ'), 'ندارد');
  },
  'every wrong field and cell gets its own error'() {
    const typed = { outside: 'x', year: '1.5', line: [['1', '']], rooms: [{ area: 1 }, { area: 0 }] };
    same(Object.keys(errors(typed)), ['outside', 'year', 'line.0.c1', 'rooms.1.area']);
    same(Object.keys(errors({ rooms: [] })), ['rooms']);
    same(Object.keys(errors({ rooms: [{}, {}, {}, {}] })), ['rooms']);
  },
  'an ambiguous number is not guessed'() {
    same(errors({ outside: '۳/۴' }), { outside: 'یکی را انتخاب کنید.' });
  },
  'calculate can blame a field'() {
    same(errors({ city: 'ahvaz', outside: -20 }), { outside: 'برای اهواز دمای بالاتری بنویسید.' });
  },
  'NaN, Infinity, −0 and float noise never show'() {
    same(typeInto(sampleTool, { ...sampleTool.example, line: [[0, 0]] }).kind, 'outOfRange');
    same(typeInto(sampleTool, { ...sampleTool.example, line: [[0, 1]] }).kind, 'outOfRange');
    same(valueText(result({}).figure, 'rial'), '۰٫۳');
    same([formatValue({ value: -0 }), formatValue({ value: -0.001, decimals: 1 })], ['۰', '۰']);
    same([typedText(0.1 + 0.2), typedText(1.83e-9)], ['۰٫۳', '۱٫۸۳e-۹']);
  },
  'thousands marks follow the typing, but never reread a mark that was typed'() {
    same(regroup('۱۰۰۰', '۱۰۰۰۰'), '۱۰٬۰۰۰');
    same(regroup('۱۰۰٬۰۰۰', '۱۰۰٬۰۰'), '۱۰٬۰۰۰');
    same(regroup('−۱۲٬۳۴۵٫۶', '−12,3945.6'), '−123٬945.6');
    same([regroup('1', '1,'), regroup('1,', '1,5'), regroup('۱۰٬۰۰۰', '12,5')], ['1,', '1,5', '12,5']);
  },
  'a decimal comma survives any number of decimals'() {
    const type = (keys: string) => [...keys].reduce((text, key) => regroup(text, text + key), '');
    same(['0,0182', '3,14159', '1,500,0000'].map(type), ['0,0182', '3,14159', '15٬000٬000']);
  },
  'backspace gets past a thousands mark'() {
    same(regroup('۱۲٬۳۴۵٬۶۷۸', '۱۲۳۴۵٬۶۷۸'), '۱٬۳۴۵٬۶۷۸');
    same(regroup('۱۲٬۳۴۵٬۶۷۸', '12,345678'), '1٬234٬678');
    same(regroup('۱۲٬۳۴۵', '۱۲۳۴۵'), '۱۲۳۴۵');
  },
  'a dot before three digits is never silently misread'() {
    same(errors({ year: '42.000' }), { year: 'عدد را بدون نقطه بنویسید.' });
    same(errors({ year: '1.042.000' }), {});
    same(errors({ priced: true, price: '1234.567' }), { price: 'مبلغ را بدون اعشار بنویسید.' });
  },
  'a new row keeps the last unit, but never puts a default number in it'() {
    const { bars } = findTool('steel-weight').fields;
    const bar = nextRow(bars.columns, { length: '600', lengthUnit: 'cm' }, TODAY);
    same([bar.length, bar.lengthUnit], ['۱۲', 'm']);
    same(nextRow(sampleTool.fields.rooms.columns, { areaUnit: 'ha' }, TODAY).areaUnit, 'ha');
  },
  'a hand-over adds to what was typed'() {
    const typed = { year: '1400', outside: '7', rooms: [{ name: 'هال', area: '20' }, {}] };
    const preset = { city: 'ahvaz', rooms: [{ name: 'انبار' }] };
    const entries = withHandOver(sampleTool.fields, typed, preset, TODAY);
    same(
      [entries.year, entries.outside, entries.rooms.map(({ name }) => name)],
      ['1400', '۳', ['هال', 'انبار']],
    );
    same(withHandOver(sampleTool.fields, entries, preset, TODAY), entries);
  },
  'working brackets negatives and keeps names Latin'() {
    same(f`R20 = ${-2}² − 4.5 × ${-3} = ${-1}`, 'R20 = (−۲)² − ۴٫۵ × (−۳) = −۱');
  },
  'saved entries reopen unchanged, and unknown parts are dropped'() {
    const typed = { ...sampleTool.example, city: 'ahvaz', outside: '40', outsideUnit: 'fahrenheit' };
    const entries = makeEntries(sampleTool.fields, TODAY, typed);
    same(makeEntries(sampleTool.fields, TODAY, entries), entries);
    same(
      makeEntries(sampleTool.fields, TODAY, { gone: '1', city: 'gone', outsideUnit: 'gone' }),
      makeEntries(sampleTool.fields, TODAY),
    );
  },
  'shared text holds the inputs, the answer and the working'() {
    const entries = makeEntries(sampleTool.fields, TODAY, {
      ...sampleTool.example,
      priced: true,
      price: '2500',
    });
    const outcome = runTool(sampleTool, entries, TODAY);
    check(outcome.kind === 'result', 'a result');
    same(stripDirection(shareText(sampleTool, entries, outcome)).split('\n'), [
      'نمونه',
      '',
      'شهر: تبریز',
      'دمای بیرون: −۱۳\u00a0°C',
      'سال: ۱۴۰۵',
      'با قیمت: بله',
      'قیمت: ۲۵۰۰ ریال',
      'ax + b: a = ۲, b = −۳',
      'اتاق‌ها:',
      'اتاق ۱: هال، مساحت ۰٫۱\u00a0m²',
      'اتاق ۲: خواب، مساحت ۰٫۲\u00a0m²',
      '',
      'مساحت: ۰٫۳\u00a0m² (۲٬۵۰۰ ریال)',
      '',
      'دما: −۱۳\u00a0°C',
      'سال: ۱٬۴۰۵',
      'نرخ: ندارد',
      'ریشه: ۱٫۵',
      '',
      'ریشه',
      'x1 = −(−۳) / ۲ × ۱٫۰',
      '',
      'محاسبه با پرگار',
    ]);
  },
});
