import type { SteelSection } from './steelSections';

export interface SteelProperty {
  key: Exclude<keyof SteelSection, 'id' | 'name' | 'spokenName' | 'family' | 'size'>;
  label: string;
  symbol: string;
  unit: string;
}

export interface SteelPropertyGroup {
  title: string;
  properties: readonly SteelProperty[];
  footnote?: string;
}

const property = (
  key: SteelProperty['key'],
  label: string,
  unit: string,
  symbol: string = key,
): SteelProperty => ({ key, label, symbol, unit });

const about = (axis: 'x' | 'y'): SteelProperty[] => [
  property(`I${axis}`, 'ممان اینرسی', 'cm⁴'),
  property(`W${axis}`, 'اساس مقطع الاستیک', 'cm³'),
  property(`Z${axis}`, 'اساس مقطع پلاستیک', 'cm³'),
  property(`i${axis}`, 'شعاع ژیراسیون', 'cm'),
];

const GROUPS: readonly SteelPropertyGroup[] = [
  {
    title: 'سطح و وزن',
    properties: [property('area', 'سطح مقطع', 'cm²', 'A'), property('mass', 'وزن واحد طول', 'kg/m', 'G')],
  },
  { title: 'حول محور قوی', properties: about('x') },
  { title: 'حول محور ضعیف', properties: [...about('y'), property('ey', 'فاصلهٔ مرکز سطح از پشت جان', 'cm')] },
  { title: 'پیچش', properties: [property('J', 'ثابت پیچشی', 'cm⁴'), property('Cw', 'ثابت تابیدگی', 'cm⁶')] },
  {
    title: 'ابعاد',
    properties: [
      property('h', 'ارتفاع', 'mm'),
      property('b', 'عرض بال', 'mm'),
      property('tw', 'ضخامت جان', 'mm'),
      property('tf', 'ضخامت بال', 'mm'),
      property('r1', 'شعاع گوشه', 'mm', 'r'),
      property('r2', 'شعاع لبهٔ بال', 'mm', 'r₂'),
      property('paint', 'سطح رنگ‌خور', 'm²/m', 'U'),
    ],
  },
];

/** Where our table departs from the printed one. */
export const steelFootnote = (
  { id }: SteelSection,
  keys: readonly SteelProperty['key'][],
): string | undefined =>
  id === 'UNP350' && keys.includes('Zx')
    ? 'اساس پلاستیک ناودانی ۳۵ در کاتالوگ‌ها ۹۱۸ آمده که ۲٪ بیش از هندسهٔ مقطع است؛ اینجا ۹۰۱ به کار رفته است.'
    : undefined;

/** The properties that any of these sections has: only a channel has `ey`, and only a tapered flange `r2`. */
export function steelPropertiesOf(sections: readonly SteelSection[]): SteelPropertyGroup[] {
  return GROUPS.map(({ title, properties }) => {
    const keys = properties.map(({ key }) => key);
    return {
      title,
      properties: properties.filter(({ key }) => sections.some((section) => section[key])),
      footnote: sections.map((section) => steelFootnote(section, keys)).find(Boolean),
    };
  });
}
