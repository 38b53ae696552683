import { numberForms } from '../numberWords';
import { findMentions, skillsStartingWith, type Mention } from './names';
import { MIN_PREFIX } from './phrases';
import { englishFormsOf, LINKING_WORDS, OPTIONAL_WORDS, pluralsOf, spellingsOf, stemsOf } from './wordForms';
import { joinWords, splitWords, type Word } from './words';

/** Letters to find from the start of a word, in one word of the text or across several. */
export interface Pattern {
  letters: string;
  /** What may follow them: nothing, a plural or -ی ending, more letters once enough are typed, or anything. */
  ending: 'none' | 'inflection' | 'completion' | 'any';
  /** Where the last typed word starts within the letters. */
  lastBreak: number;
}

/** One word of a query. It is found when any of its names or patterns is. */
export interface Term {
  word: Word;
  names: string[];
  patterns: Pattern[];
  /** Part of a known name, which is never completed or corrected. */
  known: boolean;
}

export interface Query {
  source: string;
  /** A text matches when it has every term. With no terms, nothing matches. */
  terms: Term[];
  /** The letters of the whole query, to compare with a title's. */
  key: string;
}

export interface QueryOptions {
  /** For short lists that narrow at each key: every word may be unfinished, however short or well known. */
  eager?: boolean;
}

/** Neighbouring words of the query, read as one. */
interface Run {
  first: number;
  last: number;
  names: string[];
  patterns: Pattern[];
}

const MAX_JOINED_WORDS = 3;
const MAX_JOINED_LETTERS = 24;
const MIN_SKILL_START = 4;
/** A shorter variant spelling starts unrelated words: «بتن» must not find «بتونه». */
const MIN_OPEN_VARIANT = 5;

function patternsOf(letters: string, last: Word, open: boolean): Pattern[] {
  const lastBreak = letters.length - last.text.length;
  if (last.script !== 'persian') {
    const others = englishFormsOf(letters).map((form): Pattern => ({
      letters: form,
      ending: 'none',
      lastBreak,
    }));
    return [{ letters, ending: open ? 'any' : 'none', lastBreak }, ...others];
  }
  const head = letters.slice(0, lastBreak);
  const spellings = spellingsOf(last.text);
  const stems = spellings
    .flatMap((each) => stemsOf(each, { closesCompound: head !== '' }))
    .flatMap(spellingsOf);
  const wholes = new Set([...spellings.map((each) => head + each), ...spellingsOf(letters)]);
  const unfinished = open ? 'any' : 'completion';
  return [
    ...[...wholes].map((whole): Pattern => ({
      letters: whole,
      ending: whole === letters || whole.length >= MIN_OPEN_VARIANT ? unfinished : 'inflection',
      lastBreak,
    })),
    ...[...new Set(stems)].map((stem): Pattern => ({
      letters: head + stem,
      ending: 'inflection',
      lastBreak,
    })),
  ];
}

/** «مبحث ۱۹» is «مبحث نوزدهم». The neighbour must be there too, since «یک» and «نه» are in most texts. */
function numberPatterns(letters: string, before: Word | undefined, after: Word | undefined): Pattern[] {
  return numberForms(letters)
    .filter((form) => form !== letters)
    .flatMap((form) => [
      ...(before?.script === 'persian' ? [before.text + form] : []),
      ...(after?.script === 'persian' ? [form + after.text] : []),
    ])
    .map((phrase) => ({ letters: phrase, ending: 'none', lastBreak: 0 }));
}

/** Many towns are named by a common noun, such as «پل», whose plural still means the noun. */
function pluralPatterns({ text, script }: Word): Pattern[] {
  return script === 'persian'
    ? pluralsOf(text).map((letters) => ({ letters, ending: 'none', lastBreak: 0 }))
    : [];
}

function runsOf(words: Word[], mentions: Mention[], eager: boolean): Run[] {
  const wholeOnly = eager ? [] : mentions.filter(({ name }) => !name.descriptive);
  const runs: Run[] = [];
  words.forEach((opening, first) => {
    let letters = '';
    for (const [offset, word] of words.slice(first, first + MAX_JOINED_WORDS).entries()) {
      const last = first + offset;
      letters += word.text;
      const joins = word.adjoins && word.script === opening.script && word.script !== 'number';
      if (offset > 0 && (!joins || letters.length > MAX_JOINED_LETTERS)) break;
      const within = wholeOnly.find((mention) => mention.first <= first && last <= mention.last);
      if (within) {
        if (within.first === within.last)
          runs.push({ first, last, names: [], patterns: pluralPatterns(word) });
        continue;
      }

      const beingTyped = last === words.length - 1;
      const mayStartSkill =
        beingTyped && letters.length >= MIN_SKILL_START && (eager || word.script === 'persian');
      // Right after its neighbour, one letter is enough: «برنامه ن».
      const continues =
        beingTyped && word.script === 'persian' && letters.length - word.text.length >= MIN_PREFIX;
      const open = continues || (eager && (beingTyped || word.script !== 'number'));
      runs.push({
        first,
        last,
        names: mayStartSkill ? skillsStartingWith(letters).flatMap(({ accepts }) => accepts) : [],
        patterns: [
          ...patternsOf(letters, word, open),
          ...numberPatterns(letters, words[first - 1], words[last + 1]),
        ],
      });
    }
  });
  return runs;
}

export function parseQuery(source: string, { eager = false }: QueryOptions = {}): Query {
  const words = splitWords(source);
  const mentions = findMentions(words, source);
  const runs = runsOf(words, mentions, eager);

  const terms = words.flatMap((word, index): Term[] => {
    const covers = ({ first, last }: Run | Mention): boolean => first <= index && index <= last;
    const named = mentions.filter(covers).flatMap(({ name }) => name.accepts);
    const links = LINKING_WORDS.has(word.text) && words[index + 1]?.adjoins;
    if (word.adjoins && (links || OPTIONAL_WORDS.has(word.text))) return [];
    const own = runs.filter(covers);
    const names = [...new Set([...named, ...own.flatMap((run) => run.names)])];
    return [{ word, names, patterns: own.flatMap((run) => run.patterns), known: named.length > 0 }];
  });
  return { source, terms, key: joinWords(words) };
}
