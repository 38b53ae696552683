import { toLatinDigits } from './digits';

const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Drops direction marks, half-spaces and other characters of no width. */
export function stripInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}

const LETTERS: Record<string, string> = {
  ي: 'ی',
  ى: 'ی',
  ئ: 'ی',
  ے: 'ی',
  ك: 'ک',
  ڪ: 'ک',
  آ: 'ا',
  أ: 'ا',
  إ: 'ا',
  ٱ: 'ا',
  ؤ: 'و',
  ۀ: 'ه',
  ة: 'ه',
  ە: 'ه',
  ھ: 'ه',
  ہ: 'ه',
};
// Whatever is not in LETTERS is dropped: vowel marks, the lone hamza, tatweel and direction marks.
const FOLDED =
  /[\u064b-\u065f\u0670]|[يىئےكڪآأإٱؤۀةەھہءـ\u00ad\u061c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\u200d/g;
const NEEDS_NORMALIZING = /[^\t-~\u0621-\u064aپچژکگی،؛؟«»۰-۹\u200c]/;

/** One spelling of each letter and digit. Spaces, half-spaces and punctuation stay. */
export function foldLetters(text: string): string {
  const normal = NEEDS_NORMALIZING.test(text) ? text.normalize('NFKC') : text;
  return toLatinDigits(normal.toLowerCase()).replace(FOLDED, (letter) => LETTERS[letter] ?? '');
}

/** A form for comparing, never for display: folded letters, with half-spaces and runs of blanks as one space. */
export function foldText(text: string): string {
  return foldLetters(text)
    .replace(/[\s\u200b\u200c]+/g, ' ')
    .trim();
}

/** Like `foldText`, without spacing or punctuation: «بندر عباس» and «بندرعباس» give one key. */
export function foldKey(text: string): string {
  return foldLetters(text).replace(/[^a-z0-9+#\u00c0-\u05ff\u0621-\u064a\u0671-\u06d3]/g, '');
}
