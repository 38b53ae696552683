import { foldKey } from '../fold';

export interface TextRange {
  start: number;
  end: number;
}

export interface Word extends TextRange {
  /** Folded: the range points at the spelling in the source. */
  text: string;
  script: 'persian' | 'latin' | 'number';
  /** Only spacing or a hyphen parts it from the word before, so the two may be one compound. */
  adjoins: boolean;
}

const MAX_WORD_LENGTH = 40;
const UNSEEN = '\\u00ad\\u061c\\u200d-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff';
const PERSIAN = '\\u0621-\\u065f\\u066e-\\u06d3\\u06d5\\ufb50-\\ufdfc\\ufe70-\\ufefc';
const LATIN =
  'a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0300-\\u052f\\ufb00-\\ufb06\\uff21-\\uff3a\\uff41-\\uff5a';
const DIGIT = '[0-9۰-۹٠-٩０-９²³₀-₉]';

/** Names that splitting would turn into other names. People also type the symbols first, to look right in a Persian line. */
const UNSPLIT: [word: string, pattern: string][] = [
  ['c++', '(?:c|سی) ?\\+\\+|\\+\\+c(?![a-z+#])'],
  ['c#', 'c#|(?:c|سی) ?#(?![^\\s,،)])|#c(?![a-z\\d+#])'],
  ['f#', 'f#'],
  ['asp', 'asp(?=net)'],
  ['.net', '\\.net(?=core|[^a-z]|$)(?<=(?:^|[^a-z]|asp|ado|vb)\\.net)'],
  ['.net', 'net(?:(?<=asp[ -]?net)(?=core|[^a-z]|$)|(?=[ -]?core)|\\.(?![a-z\\d])(?<![a-z.] ?net\\.))'],
  ['sap2000', 'sap ?(?:2000|۲۰۰۰)'],
];

const WORD = new RegExp(
  [
    ...UNSPLIT.map(([, pattern]) => `(${pattern})`),
    `([${PERSIAN}][${PERSIAN}${UNSEEN}]*)`,
    // The Persian comma also parts a list of numbers, so it groups only round thousands.
    `(${DIGIT}{1,3}(?:(?:[,٬]${DIGIT}{3})+|(?:،${DIGIT}{3})*،[0۰٠]{3})(?!${DIGIT})|${DIGIT}+)`,
    `[${LATIN}][${LATIN}${UNSEEN}]*`,
  ].join('|'),
  'gi',
);
const PERSIAN_GROUP = UNSPLIT.length + 1;
const ALREADY_FOLDED = /^[a-z0-9ابت-غفقل-وپچژکگی]+$/;
// Word's optional hyphen, which Persian typists use as a half-space, is pasted as ¬.
const SOFT_GAP = /^(?:[^\S\n]|[\u200b-\u200f¬\u2010\u2011_-])*$/;

function foldWord(raw: string): string {
  if (ALREADY_FOLDED.test(raw)) return raw;
  return foldKey(raw).replace(/[\u00c0-\u024f]/g, (accented) => accented.normalize('NFD').charAt(0));
}

/** Splits at spaces, half-spaces, punctuation and each change between Persian, Latin and digits. */
export function splitWords(source: string): Word[] {
  const words: Word[] = [];
  let previousEnd = 0;
  WORD.lastIndex = 0;
  for (let found = WORD.exec(source); found; found = WORD.exec(source)) {
    const { 0: raw, [PERSIAN_GROUP]: persian, [PERSIAN_GROUP + 1]: number, index: start } = found;
    const groups = found;
    const script = persian ? 'persian' : number ? 'number' : 'latin';
    const unsplit = script === 'latin' ? UNSPLIT.find((_, index) => groups[1 + index]) : undefined;
    const text = unsplit?.[0] ?? foldWord(raw).slice(0, MAX_WORD_LENGTH);
    if (text === '') continue;

    const gap = source.slice(previousEnd, start);
    const adjoins =
      words.length > 0 && (gap === ' ' || SOFT_GAP.test(gap) || (gap === '.' && script === 'latin'));
    previousEnd = start + raw.length;
    words.push({ text, script, start, end: previousEnd, adjoins });
  }
  return words;
}

/** The letters alone, so that every spacing of a phrase gives one key. */
export function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join('');
}

export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.split(/\s+/));
}
