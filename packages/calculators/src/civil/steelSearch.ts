import { foldKey, foldText, numberInWords } from '@pargar/persian';
import { STEEL_FAMILIES, STEEL_SECTIONS, steelSectionsOf, type SteelSection } from './steelSections';
import type { SteelFamily } from './steelTable';

const WIDE: SteelFamily[] = ['IPB', 'IPBl', 'IPBv'];
const LONGEST_NAME = 80;

// The families that each word can mean, the usual one first. «سبک» and «سنگین» count only after a wide
// flange's name: the market's «تیرآهن سبک» and «ناودانی سبک» are thinner products that no table here covers.
const VOCABULARY: readonly (readonly [families: readonly SteelFamily[], words: string])[] = [
  [['IPE'], 'ipe آی‌پی‌ای نیم‌پهن بال‌نیم‌پهن تیرآهن‌معمولی'],
  [['IPB'], 'heb آی‌پی‌بی هاش‌سنگین بال‌پهن‌سنگین'],
  [['IPBl'], 'ipbl hea هاش‌سبک بال‌پهن‌سبک'],
  [['IPBv'], 'ipbv hem فوق‌سنگین'],
  [['INP'], 'inp ipn npi آی‌ان‌پی باریک بال‌باریک شیب‌دار بال‌شیب‌دار'],
  [['UNP'], 'unp upn npu u یو‌ان‌پی ناودانی ناودونی'],
  [WIDE, 'ipb he h هاش بال‌پهن'],
  [['IPE', 'INP', ...WIDE], 'تیرآهن تیر آهن'],
  [STEEL_FAMILIES, 'پروفیل مقطع نمره سایز شماره وزن مشخصات جدول اشتال سانت سانتی'],
];

const WORDS = VOCABULARY.flatMap(([families, words]) =>
  words.split(' ').map((word) => ({ key: foldKey(word), families })),
).sort((a, b) => b.key.length - a.key.length);

/** Reads run-together words, longest first. While `typing`, the last one may be unfinished. */
function familiesOf(letters: string, typing: boolean): readonly SteelFamily[] {
  if (letters === '') return STEEL_FAMILIES;
  const word = WORDS.find(({ key }) => letters.startsWith(key));
  const rest = word ? familiesOf(letters.slice(word.key.length), typing) : [];
  const families = word?.families.filter((family) => rest.includes(family)) ?? [];
  if (families.length > 0 || !typing) return families;
  const begun = WORDS.filter(({ key }) => key.startsWith(letters));
  return STEEL_FAMILIES.filter((family) => begun.some((each) => each.families.includes(family)));
}

const SIZES_IN_WORDS = new Map([
  ['هیجده', 18],
  ['ششونیم', 6.5],
]);
new Set(STEEL_SECTIONS.flatMap(({ size }) => [size, size / 10]).filter(Number.isInteger)).forEach((size) =>
  SIZES_IN_WORDS.set(foldKey(numberInWords(size)), size),
);

/** Dictation spells a size out: «تیرآهن بیست و دو». */
function withSizeInDigits(text: string): string {
  const words = text.split(' ');
  for (let from = 1; from < words.length; from++) {
    for (let to = words.length; to > from; to--) {
      const size = SIZES_IN_WORDS.get(words.slice(from, to).join(''));
      if (size) return [...words.slice(0, from), size, ...words.slice(to)].join(' ');
    }
  }
  return text;
}

/** Taking the size out makes HE 200 B read as HEB 200, and «هاش ۲۰ سبک» as «هاش سبک ۲۰». */
function split(text: string): { letters: string; size?: string } | undefined {
  if (text.length > LONGEST_NAME) return undefined;
  const folded = withSizeInDigits(foldText(text));
  const sizes = folded.match(/\d+(?:[.,/٫]\d+)?/g) ?? [];
  const letters = foldKey(folded).replace(/\d/g, '');
  if (sizes.length > 1 || (sizes.length === 0 && letters === '')) return undefined;
  return { letters, size: sizes[0]?.replace(/\D/, '.') };
}

/** A size is written in millimetres and spoken in centimetres. */
const ofSize = (sections: SteelSection[], size: string): SteelSection[] =>
  [1, 10].flatMap((unit) => sections.filter((section) => section.size === Number(size) * unit));

/** Sections as people name them, likeliest first: «تیرآهن ۱۸», «هاش ۲۰», ipe180, HE 200 B, or a name half typed. */
export function searchSteel(query: string): SteelSection[] {
  const name = split(query);
  if (!name) return [];
  const { letters, size } = name;
  const sections = familiesOf(letters, true).flatMap(steelSectionsOf);
  if (size === undefined) return sections;
  const exact = ofSize(sections, size);
  return exact.length > 0 ? exact : sections.filter((section) => String(section.size).startsWith(size));
}

/** What a whole name can mean: one section, none, or two for «هاش ۱۰۰», which may be in mm or in cm. */
export function readSteelName(text: string): SteelSection[] {
  const name = split(text);
  if (name?.size === undefined) return [];
  const families = familiesOf(name.letters, false);
  if (!families[0] || families.length === STEEL_FAMILIES.length) return [];
  const readings = ofSize(steelSectionsOf(families[0]), name.size);
  return /[a-z]/.test(name.letters) ? readings.slice(0, 1) : readings;
}
