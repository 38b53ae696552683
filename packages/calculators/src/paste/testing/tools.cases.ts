import { findTool } from '../../catalogue';
import type { Case } from '../../model/testing/cases';
import { reads, refuses } from './paste.cases';

const { flows } = findTool('investment').fields;
const { uses } = findTool('land-use').fields;
const { groups } = findTool('age-pyramid').fields;
const { bars } = findTool('steel-weight').fields;
const { layers } = findTool('u-value').fields;
const { surfaces } = findTool('heat-loss').fields;

export const cases: Case[] = [
  ...reads(flows, ['-2000000', '800000', '1500000'], {
    'scales in a message': 'سال 0 منفی 2 میلیون\nسال 1 800 هزار تومان\nسال 2 ۱/۵ میلیون',
    'a currency format beside periods': '0\t-2,000,000 ريال\n1\t800,000 ريال\n2\t1,500,000 ريال',
    'dollar signs': '($2,000,000.00)\n$800,000.00\n$1,500,000.00',
    'slashes for thousands': '۲/۰۰۰/۰۰۰-\n۸۰۰/۰۰۰\n۱/۵۰۰/۰۰۰',
    'a scale in the title': 'ارقام به میلیون ریال\nسال\tمبلغ\n0\t-2\n1\t0.8\n2\t1.5',
    'a year in the title': 'جریان نقدی طرح ۱۴۰۵\n-2000000\n800000\n1500000',
    'a running total beside the flows':
      'جریان نقد سالانه\tجریان نقدی تجمعی\n-2000000\t-2000000\n800000\t-1200000\n1500000\t300000',
  }),
  refuses('years without amounts', flows, 'سال\n1401\n1402\n1403', /^سطر ۲: .*شمارهٔ دوره/),
  refuses('periods beside unreadable amounts', flows, '0\t-10 لیر\n1\t30 لیر', /شمارهٔ دوره/),
  refuses('two currencies', flows, '-10,000 ریال\n3,000 تومان', /^سطر ۲: واحد پول/),
  refuses('a running total alone', flows, 'سال\tجریان نقدی تجمعی\n0\t-9\n1\t-4', /ستون اصلی/),

  ...reads(uses, ['residential 120000', 'streets 8000'], {
    'units in a message': 'مسکونی: 12 هکتار\nمعابر: 8 هزار متر مربع',
    'slashes for decimals': 'کاربری\tمساحت (هزار متر مربع)\nمسکونی\t۱۲۰/۰\nمعابر\t۸/۰',
    'longer names': 'کاربری مسکونی\t120000\nشبکه معابر\t8000',
  }),
  ...reads(uses, ['residential 12.5', 'streets 3.4'], {
    'a slash that its neighbour explains': 'مسکونی\t۱۲/۵\nمعابر\t۳/۴',
  }),
  refuses('a slash that may be thousands', uses, 'مسکونی\t۱۲۵/۰۰۰\t۴۲/۵', /روشن نیست/),
  refuses('a unit that the column lacks', uses, 'مسکونی 12 km2', /واحد «km²»/),
  refuses("a word from an option's hint", uses, 'وزارت\t100', /در گزینه‌های/),

  ...reads(groups, ['3600 3400', '3200 3100', '2900 2700'], {
    'one-letter headings': 'Age,F,M\n0-4,3400,3600\n5-9,3100,3200\n10-14,2700,2900',
    'ages that Excel made dates': '0-4\t3600 نفر\t3400 نفر\n9-May\t3200\t3100\nOct-14\t2900\t2700',
  }),
  refuses('ages with one count', groups, '0\t7000\n5\t6300\n10\t5600', /شمارهٔ گروه سنی/),

  ...reads(bars, ['تیرآهن ۱۸ 12 20', 'HE 200 B 6 4'], {
    'the name first': 'تیرآهن ۱۸ ۲۰ شاخه\nHE 200 B ۴ شاخه ۶ متری',
    'the count first': '۲۰ شاخه تیرآهن ۱۸\n۴ تا HE 200 B 6m',
    'a whole message':
      'سلام، لیست دی ۱۴۰۵:\n۱- تیرآهن ۱۸: ۲۰ شاخه\n۲- HE 200 B - ۶ متری، ۴ عدد\nجمع ۲۴ شاخه\nممنون',
    'a dated message with prices in thousands':
      '[1405/10/18 10:15] قیمت به هزار تومان\nتیرآهن ۱۸ 20\nHE 200 B 6 4',
    'bare numbers': '1 تیرآهن ۱۸ × 20\n2 HE 200 B 6 4',
    'headings between spaces': 'مقطع تعداد طول\nتیرآهن ۱۸ 20 12\nHE 200 B 4 6',
    CSV: 'تیرآهن ۱۸,12,20\nHE 200 B,6,4',
    'CSV with headings': 'qty,profile,length (mm)\n20,تیرآهن ۱۸,12000\n4,HE 200 B,6000',
    'cells with units': 'تیرآهن ۱۸\t۲۰ شاخه\t۱۲ متر\nHE 200 B\t۴ شاخه\t۶ متر',
  }),
  ...reads(bars, ['IPE 180 12 20'], { 'a column of sizes': 'ردیف\tنوع\tسایز\tتعداد\n1\tIPE\t180\t20' }),
  refuses('a section that no table has', bars, 'میلگرد ۱۴ ۲۰ شاخه\nتیرآهن ۱۸ ۲۰ شاخه', /^سطر ۱: «مقطع»/),
  refuses('a word that changes the section', bars, 'تیرآهن ۱۸ سبک ۲۰ شاخه', /«سبک» خوانده نشد/),
  refuses('an item run together', bars, 'IPE180x20\nIPE 200 4', /^سطر ۱: «مقطع»/),
  refuses('a count that could be the size', bars, 'تیرآهن ۲۰ شاخه', /«شاخه» خوانده نشد/),
  refuses('bare numbers on both sides', bars, '۳ تیرآهن ۱۸ ۲۰', /معلوم نیست/),

  ...reads(layers, ['brick 0.22 1', 'polystyrene 0.05 0.04'], {
    'spoken units': 'آجر 22 سانت\nپلی استایرن 50 میلی متر',
  }),
  ...reads(surfaces, ['دیوار 23  2.326 outside'], {
    'U in kilocalories': 'جدار\tمساحت\tU (kcal/h.m2.C)\nدیوار\t23 متر مربع\t2',
  }),
  refuses('a number that may belong to the name', surfaces, 'دیوار ۱ ۲۳ ۲٫۲', /بخشی از نام/),
  refuses('a heading in another unit', surfaces, 'جدار\tمساحت (ft2)\tU\nدیوار\t23\t2', /^سطر ۱: واحد «ft2»/),
];
