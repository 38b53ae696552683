import { makeEntries, readFields } from '../../model';
import type { ListField } from '../../model';
import { check, same } from '../../model/testing/cases';
import type { Case } from '../../model/testing/cases';
import { TODAY } from '../../model/testing/typeInto';
import { readPastedTable } from '../readPastedTable';
import { ages, flows, uses } from './lists';

/** What `calculate` would receive, a row per string. */
export function pasted(list: ListField, text: string): string[] | string {
  const table = readPastedTable(list, text);
  if (table.kind === 'error') return table.message;
  return table.rows.map((row) =>
    Object.values(readFields(list.columns, makeEntries(list.columns, TODAY, row), []))
      .join(' ')
      .trim(),
  );
}

export const reads = (list: ListField, expected: string[], texts: Record<string, string>): Case[] =>
  Object.entries(texts).map(([name, text]) => ({
    name: `pastes ${expected[0]}…: ${name}`,
    run: () => same(pasted(list, text), expected),
  }));

export const refuses = (name: string, list: ListField, text: string, cause: RegExp): Case => ({
  name: `refuses ${name}`,
  run() {
    const answer = pasted(list, text);
    check(typeof answer === 'string' && cause.test(answer), `expected ${cause}, got ${answer}`);
  },
});

export const cases: Case[] = [
  ...reads(flows, ['-10000', '3000', '0', '9500'], {
    'one column': '-10000\n3000\n0\n9500',
    'thousands marks and Windows line ends': '\ufeff-10,000\r\n3,000\r\n0\r\n9,500\r\n',
    'Persian digits and a trailing minus': '۱۰٬۰۰۰-\n۳/۰۰۰\n۰\n٩٥٠٠',
    'accounting format': '(10,000)\n3,000 ریال\n-\n9,500',
    'numbered periods': '0\t-10000\n1\t3000\n2\t0\n3\t9500',
    'a title that names the column': 'جریان نقدی طرح\n\n0\t-10000\n1\t3000\n2\t0\n3\t9500',
    'a title, years, empty rows and a total':
      'طرح کارخانه\t\n\t\nسال\tمبلغ\n۱۴۰۵\t-10000\n۱۴۰۶\t3000\n\t\n۱۴۰۷\t0\n۱۴۰۸\t9500\nجمع\t2500\nمنبع: واحد مالی',
    'an unlabelled total': '0\t-10000\n1\t3000\n2\t0\n3\t9500\n\t2500',
    'quoted CSV': 'year,cash flow\n0,"-10,000"\n1,"3,000"\n2,0\n3,"9,500"',
    'CSV with named periods': 'سال 0,-10000\nسال 1,3000\nسال 2,0\nسال 3,9500',
    'a dash for the unit, and periods with a point':
      'year,cash flow\n,-\n0.0,-10000\n1.0,3000\n2.0,0\n3.0,9500',
    'one row across': '-10000\t3000\t0\t9500',
    'two rows across': 'سال\t0\t1\t2\t3\nجریان نقدی\t-10000\t3000\t0\t9500',
    'a sentence': '-10000، 3000، 0، 9500',
    'thousands of tomans': 'سال;مبلغ (هزار تومان)\n0;-1\n1;0,3\n2;0\n3;0,95',
    Markdown: '| سال | مبلغ |\n|---|---|\n| 0 | -10000 |\n| 1 | 3000 |\n| 2 | 0 |\n| 3 | 9500 |',
  }),
  ...reads(ages, ['3600 3400', '3200 3100', '2900 2700'], {
    'no labels': '3600\t3400\n3200\t3100\n2900\t2700',
    'a census table':
      'سن\tمرد و زن\tمرد\tزن\nجمع\t18900\t9700\t9200\n۴-۰ ساله\t7000\t3600\t3400\n۹-۵ ساله\t6300\t3200\t3100\n۱۰ ساله و بیشتر\t5600\t2900\t2700',
    'women first and oldest first': 'Age,Female,Male\n10+,2700,2900\n5-9,3100,3200\n0-4,3400,3600',
    'spaces, women first': 'سن زن مرد\n0-4 3,400 3,600\n5-9 3,100 3,200\n10-14 2,700 2,900',
    'spaces and spoken ages': '۰ تا ۴ 3600 3400\n۵ تا ۹ 3200 3100\n۱۰ و بیشتر 2900 2700',
    across: 'زنان\t3400\t3100\t2700\nمردان\t3600\t3200\t2900',
  }),
  ...reads(uses, ['homes 125000', 'parks 8000'], {
    'no header': 'مسكوني\t125000\nفضای سبز\t8000',
    'row numbers': '1\tمسکونی\t125000\n2\tپارک\t8000',
    'another order, in hectares': 'مساحت (هکتار)\tدرصد\tشرح\n۱۲/۵\t94\tمسکونی\n۰/۸\t6\tپارک',
    'the present figure per person is no standard':
      'کاربری\tمساحت\tسرانه\nمسکونی\t125000\t25\nپارک\t8000\t1.6',
    'a line of units': 'کاربری\tمساحت\n\tهکتار\nمسکونی\t12.5\nپارک\t0.8',
    'spaces for thousands, in a code block': '```csv\nمسکونی;125 000,0\nپارک;8 000,0\n```',
    'dots for thousands': 'مسکونی;125.000,0\nپارک;8.000,0',
  }),
  ...reads(uses, ['homes 125000 50'], { 'a single row': 'مسکونی\t125000\t50' }),
  refuses('text without numbers', flows, 'سلام\n\n', /عددی پیدا نشد/),
  refuses('an ambiguous number', uses, 'مسکونی\t12\n\nپارک\t۳/۴', /^سطر ۳: «۳\/۴».*۳٫۴ یا ۰٫۷۵/),
  refuses('a word among numbers', flows, 'مبلغ\n-100\nنامشخص\n50', /^سطر ۳: «نامشخص»/),
  refuses('a missing period', flows, '0\t-100\n1\t50\n3\t80', /^سطر /),
  refuses(
    'a missing age group',
    ages,
    'سن\tمرد\tزن\n0-4\t5\t6\n10-14\t7\t8',
    /^سطر ۳: «10-14» به جای «۵ تا ۹»/,
  ),
  refuses('an empty amount', flows, 'سال\tمبلغ\n0\t-100\n1\t\n2\t80', /^سطر ۳: «جریان نقدی» خالی/),
  refuses('unnamed extra columns', ages, '7000\t3600\t3400\n6300\t3200\t3100', /ستون‌های عددی بیش از نیاز/),
  refuses('two columns of one name', ages, 'مرد\tزن\tمرد\tزن\n1\t2\t3\t4', /^سطر ۱: دو ستون/),
  refuses('unquoted thousands in CSV', flows, 'year,cash flow\n0,-10,000\n1,3,000', /^سطر ۲: /),
  refuses('rows without their names', uses, '100\n200', /^سطر ۱: «کاربری» خالی/),
  refuses('an unknown option', uses, 'فرودگاه\t100', /^سطر ۱: «فرودگاه»/),
  refuses('an option that fits twice', uses, 'آموز\t100', /«آموزشی» یا «آموزش عالی»/),
  refuses('too many rows', flows, '5\n'.repeat(11), /بیش از ۱۰ دوره/),
  refuses('too much text', flows, '5\n'.repeat(30_000), /بلندتر/),
  {
    name: 'a paste says what it left out or assumed',
    run() {
      const notes = (text: string) => {
        const table = readPastedTable(flows, text);
        return table.kind === 'rows' ? table.notes.join(' ') : table.message;
      };
      check(
        /«1» همان «دورهٔ ۰».*سطر ۱، ۴/.test(notes('طرح\n1\t-9\n2\t5\nجمع\t-4')),
        'shift and skipped lines',
      );
      check(/ردیف آخر با جمع/.test(notes('-100\n50\n60\n10')), 'a possible total');
    },
  },
];
