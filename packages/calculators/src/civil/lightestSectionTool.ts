import {
  blame,
  defineTool,
  f,
  field,
  num,
  type Block,
  type FieldUnit,
  type Step,
  type TableBlock,
} from '../model';
import { ESTIMATE_NOTICE, info, present } from '../model/notes';
import {
  adequateSections,
  lightestByFamily,
  SECTION_DEMANDS,
  type SectionDemand,
  type SectionNeeds,
} from './lightestSection';
import { steelFootnote } from './steelProperties';
import { STEEL_FAMILIES, STEEL_FAMILY_NAMES, steelSectionsOf, type SteelSection } from './steelSections';

const lengthsTo = (power: number, mark: string): FieldUnit[] => [
  { id: 'cm', label: `cm${mark}`, factor: 1 },
  { id: 'mm', label: `mm${mark}`, factor: 1 / 10 ** power },
  { id: 'in', label: `in${mark}`, factor: 2.54 ** power },
];
const modulus = { units: lengthsTo(3, '³'), optional: true, half: true } as const;
const inertia = { units: lengthsTo(4, '⁴'), optional: true, half: true } as const;

interface Demand {
  key: SectionDemand;
  least: number;
  unit: string;
}

function byFamily(needs: SectionNeeds, demands: Demand[], chosen?: SteelSection): TableBlock | false {
  const sections = lightestByFamily(needs);
  return (
    sections.length > 0 && {
      kind: 'table',
      title: 'سبک‌ترین مقطع هر خانواده',
      columns: [
        { label: 'مقطع' },
        { label: 'وزن', unit: 'kg/m' },
        ...demands.map(({ key, unit }) => ({ label: key, unit })),
      ],
      rows: sections.map((section) => [
        section.name,
        section.mass,
        ...demands.map(({ key }) => section[key]),
      ]),
      highlight: chosen && sections.indexOf(chosen),
    }
  );
}

function working(chosen: SteelSection, demands: Demand[]): Step[] {
  const compared = (section: SteelSection): string =>
    demands
      .map(
        ({ key, least, unit }) =>
          f`${key} = ${section[key]} ${section[key] < least ? '<' : '≥'} ${num(least, { digits: 9 })} ${unit}`,
      )
      .join('\n');
  const family = steelSectionsOf(chosen.family);
  const smaller = family[family.indexOf(chosen) - 1];
  return present(
    { text: `${chosen.spokenName} همهٔ شرط‌ها را دارد`, formula: compared(chosen) },
    smaller && { text: `یک نمره کوچک‌تر، یعنی ${smaller.spokenName}، کافی نیست`, formula: compared(smaller) },
  );
}

export const lightestSectionTool = defineTool({
  id: 'lightest-section',
  group: 'civil',
  title: 'انتخاب سبک‌ترین مقطع',
  summary: 'از روی اساس مقطع یا ممان اینرسی لازم',
  keywords: ['انتخاب تیرآهن', 'طراحی تیر', 'اساس مقطع', 'مدول مقطع', 'ممان اینرسی', 'پروفیل', 'نمره تیرآهن'],
  icon: 'funnel',
  serves: ['civil', 'architecture', 'mechanical'],
  subject: 'سازه‌های فولادی',
  fields: {
    family: field.choice({
      label: 'خانوادهٔ مقطع',
      hint: 'از مقدارهای لازم، یکی یا چند تا را بنویسید؛ همه با هم کنترل می‌شوند.',
      options: [
        ...STEEL_FAMILIES.map((value) => ({ value, label: `${STEEL_FAMILY_NAMES[value].spoken} ${value}` })),
        { value: 'any', label: 'همهٔ خانواده‌ها' },
      ],
    }),
    Wx: field.number({ label: 'حداقل Wx', hint: 'اساس مقطع الاستیک', ...modulus }),
    Zx: field.number({ label: 'حداقل Zx', hint: 'اساس مقطع پلاستیک', ...modulus }),
    Ix: field.number({ label: 'حداقل Ix', hint: 'ممان اینرسی', ...inertia }),
    maxHeight: field.number({ label: 'حداکثر ارتفاع', unit: 'mm', optional: true, half: true }),
    Wy: field.number({ label: 'حداقل Wy', hint: 'اساس مقطع الاستیک', ...modulus, advanced: true }),
    Zy: field.number({ label: 'حداقل Zy', hint: 'اساس مقطع پلاستیک', ...modulus, advanced: true }),
    Iy: field.number({ label: 'حداقل Iy', hint: 'ممان اینرسی', ...inertia, advanced: true }),
  },
  example: { family: 'IPE', Wx: 280, Ix: 3500 },
  method: {
    text: [
      'از میان مقطع‌هایی که همهٔ مقدارهای خواسته‌شده را دارند، کم‌وزن‌ترین انتخاب می‌شود. در وزن برابر، مقطع کوتاه‌تر جلوتر است.',
      'محور قوی x و محور ضعیف y است. اساس الاستیک را با W (در برخی کتاب‌ها S) و اساس پلاستیک را با Z نشان می‌دهیم.',
    ],
    limits: [
      'کمانش جانبی‌پیچشی، کمانش موضعی، برش و خیز کنترل نمی‌شود.',
      'ممکن است نمرهٔ انتخاب‌شده در بازار موجود نباشد.',
    ],
    source: 'جدول مقاطع نوردشدهٔ اروپایی، از رونوشت‌های عمومی کاتالوگ ArcelorMittal',
  },
  calculate(input) {
    const demands = SECTION_DEMANDS.flatMap((key) => {
      const least = input[key];
      return least === undefined ? [] : [{ key, least, unit: key.startsWith('I') ? 'cm⁴' : 'cm³' }];
    });
    if (demands.length === 0) return blame('Wx', 'دست‌کم یک اساس مقطع یا ممان اینرسی بنویسید.');
    const needs = { ...input, family: input.family === 'any' ? undefined : input.family };
    const [chosen] = adequateSections(needs);
    const others = byFamily(needs, demands, chosen);
    const label = 'سبک‌ترین مقطع';
    if (!chosen) {
      const note = others
        ? 'هیچ نمره‌ای از این خانواده کافی نیست. خانواده‌های زیر را ببینید.'
        : 'هیچ مقطع جدول همهٔ شرط‌ها را ندارد. ارتفاع بیشتر، مقطع مرکب یا تیرورق را بررسی کنید.';
      return present<Block>({ kind: 'figure', label, value: 'بیرون از جدول', tone: 'bad', note }, others);
    }
    const footnote = steelFootnote(
      chosen,
      demands.map(({ key }) => key),
    );
    return present<Block>(
      {
        kind: 'figure',
        label,
        value: chosen.name,
        ltr: true,
        note: f`${chosen.spokenName}، هر متر ${chosen.mass} کیلوگرم`,
      },
      footnote !== undefined && info(footnote),
      {
        kind: 'rows',
        rows: demands.map(({ key, least }) => ({
          label: 'نسبت نیاز به ظرفیت',
          symbol: key,
          value: (100 * least) / chosen[key],
          unit: '%',
          decimals: 1,
        })),
      },
      others,
      { kind: 'steps', steps: working(chosen, demands) },
      {
        kind: 'handOver',
        label: `شکل و مشخصات ${chosen.spokenName}`,
        toolId: 'steel-tables',
        preset: { section: chosen.id },
      },
      ESTIMATE_NOTICE,
    );
  },
});
