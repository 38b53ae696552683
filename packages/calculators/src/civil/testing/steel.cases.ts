import { check, close, same, type Case } from '../../model/testing/cases';
import { barListWeight } from '../barWeight';
import { adequateSections } from '../lightestSection';
import { readSteelName, searchSteel } from '../steelSearch';
import { STEEL_FAMILIES, STEEL_SECTIONS, steelSectionById, steelSectionsOf } from '../steelSections';

const ids = (sections) => sections.map(({ id }) => id).join(' ');

// prettier-ignore
const COLUMN_SUMS = {
  size: 44535, h: 44884, b: 24675, tw: 1490.6, tf: 2522.8, r1: 2381.6, r2: 248.15, area: 17547.41, mass: 13774,
  Ix: 9496146.44, Wx: 304766.08, Zx: 348561.91, ix: 1840.96, Iy: 711349.119, Wy: 50744.936, Zy: 78947.874,
  iy: 590.38, J: 43497.29, Cw: 553245943, paint: 180.7265, ey: 36.9,
};

const FOUND_FIRST = {
  IPE180: [
    'تیرآهن ۱۸',
    'تيراهن ١٨',
    'تیر آهن 18',
    'ipe180',
    'IPE18',
    'IPE-180',
    '180 ipe',
    'آی پی ای ۱۸',
    'وزن تیرآهن نمره ۱۸',
    'آهن ۱۸',
    '\u200fIPE ۱۸۰',
  ],
  IPB200: ['هاش ۲۰', 'هاش سنگین ۲۰', 'HEB 200', 'HE 200 B', 'HE-B200', 'ipb 20', 'تیرآهن بال پهن ۲۰'],
  IPBl200: ['هاش سبک ۲۰', 'هاش ۲۰ سبك', 'HEA200', 'HE200A', 'IPBL 200', 'تیرآهن بال‌پهن سبک ۲۰'],
  IPE220: ['تیرآهن بیست و دو', 'آی پی ای دویست و بیست'],
  IPBl180: ['هاش هجده سبک', 'هاش سبک هیجده'],
  IPBv200: ['HEM 200', 'ipbv200', 'هاش فوق سنگین ۲۰'],
  INP140: ['IPN 140', 'inp14', 'تیرآهن باریک ۱۴'],
  UNP65: ['ناودانی ۶٫۵', 'ناودانی ۶/۵', 'UPN 65', 'U65'],
  UNP100: ['ناودانی ۱۰', 'ناوداني ١٠٠', 'ناود ۱۰'],
  IPB100: ['IPB 100', 'هاش ۱۰'],
};

export const cases: Case[] = [
  {
    name: 'the steel table keeps its size and column sums',
    run() {
      same(
        STEEL_FAMILIES.map((family) => steelSectionsOf(family).length),
        [18, 24, 24, 24, 21, 18],
      );
      for (const [key, sum] of Object.entries(COLUMN_SUMS)) {
        close(
          STEEL_SECTIONS.reduce((total, section) => total + (section[key] ?? 0), 0),
          sum,
          1e-13,
          key,
        );
      }
    },
  },
  ...Object.entries(FOUND_FIRST).map(([id, queries]) => ({
    name: `steel search finds ${id} as people write it`,
    run: () => queries.forEach((query) => same(searchSteel(query)[0]?.id, id, query)),
  })),
  {
    name: 'every section is found by both of its own names',
    run() {
      for (const section of STEEL_SECTIONS) {
        same(ids(readSteelName(section.name)), section.id);
        check(readSteelName(section.spokenName).includes(section), section.spokenName);
      }
    },
  },
  {
    name: 'steel search follows a half-typed name, and finds nothing for other products',
    run() {
      same(ids(searchSteel('ipe 3')), 'IPE300 IPE330 IPE360');
      same(ids(searchSteel('هاش ۲۰')), 'IPB200 IPBl200 IPBv200');
      same(ids(searchSteel('هاش ۲۰ سب')), 'IPBl200');
      same(searchSteel('un').length, 18);
      for (const query of [
        '',
        ' - ',
        'تیرآهن ۱۹',
        'تیرآهن بیست و یک',
        'UPE 200',
        'HE 200 AA',
        'نبشی ۱۰',
        'ناودانی سبک ۱۰',
        'تیرآهن ۱۴ سبک',
        'ریاضی ۲',
        'u'.repeat(9999),
      ]) {
        same(ids(searchSteel(query)), '', query);
      }
    },
  },
  {
    name: 'a name in a list needs its family and a size that exists',
    run() {
      same(ids(readSteelName('تیرآهن ۱۸')), 'IPE180');
      same(ids(readSteelName('هاش ۱۰۰')), 'IPB100 IPB1000');
      for (const text of ['180', 'ip 180', 'IPE', 'IPE 1', 'تیرآهن ۲۶'])
        same(ids(readSteelName(text)), '', text);
    },
  },
  {
    name: 'bars weigh kg/m × length × count',
    run() {
      const list = barListWeight([
        { section: steelSectionById('IPE180')!, length: 12, count: 20 },
        { section: steelSectionById('UNP100')!, length: 6, count: 35 },
      ]);
      [225.6, 63.6].forEach((kg, line) => close(list.lines[line].barWeight, kg));
      [4512, 2226].forEach((kg, line) => close(list.lines[line].weight, kg));
      close(list.weight, 6738);
      close(list.paint, 240 * 0.6979 + 210 * 0.372);
    },
  },
  {
    name: 'the lightest section meets every need, on both sides of a threshold',
    run() {
      const lightest = (needs) => adequateSections(needs)[0]?.id;
      same(lightest({ family: 'IPE', Wx: 194.3 }), 'IPE200');
      same(lightest({ family: 'IPE', Wx: 194.31 }), 'IPE220');
      same(lightest({ family: 'IPE', Wx: 194.3, Ix: 3000 }), 'IPE240');
      same(lightest({ Zx: 600, maxHeight: 200 }), 'IPB200');
      same(lightest({ family: 'IPE', Wx: 3070 }), undefined);
    },
  },
];
