import { findMentions, type Mention } from './names';
import { phrasesOf, type Phrase } from './phrases';
import { parseQuery, type Query, type Term } from './query';
import { splitWords, type TextRange, type Word } from './words';

/** A text as search sees it. */
export interface AnalyzedText {
  words: Word[];
  mentions: Mention[];
}

type WordSpan = Pick<Mention, 'first' | 'last'>;

export function analyzeText(text: string): AnalyzedText {
  const words = splitWords(text);
  return { words, mentions: findMentions(words, text) };
}

function startsAt({ lead, last, prefix }: Phrase, words: Word[], first: number): boolean {
  const closing = words[first + lead.length];
  if (!closing || !(last.includes(closing.text) || (prefix && closing.text.startsWith(prefix)))) return false;
  return lead.every(
    (text, offset) => words[first + offset]?.text === text && words[first + offset + 1]?.adjoins,
  );
}

/** Indexes a text once, to find the terms of any number of queries in it. */
function termFinder({ words, mentions }: AnalyzedText): (term: Term) => WordSpan[] {
  const present = new Set(words.map(({ text }) => text));
  const byInitial = new Map<string, number[]>();
  words.forEach(({ text }, index) => {
    const indexes = byInitial.get(text.charAt(0));
    if (indexes) indexes.push(index);
    else byInitial.set(text.charAt(0), [index]);
  });

  return (term) => {
    const spans: WordSpan[] = mentions.filter(({ name }) => term.names.includes(name.key));
    for (const phrase of phrasesOf(term, (word) => present.has(word))) {
      const opening = phrase.lead[0] ?? phrase.last[0] ?? '';
      for (const first of byInitial.get(opening.charAt(0)) ?? []) {
        if (startsAt(phrase, words, first)) spans.push({ first, last: first + phrase.lead.length });
      }
    }
    return spans;
  };
}

/** Tests queries against one text, by the very rules of the server's search. */
export function textMatcher(text: string): (query: Query) => boolean {
  const find = termFinder(analyzeText(text));
  return ({ terms }) => terms.length > 0 && terms.every((term) => find(term).length > 0);
}

/** A list asks about the same query and texts again at every key. */
function remembered<T>(size: number, compute: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    if (known.size > size) known.clear();
    const value = known.get(text) ?? compute(text);
    known.set(text, value);
    return value;
  };
}

const eagerQuery = remembered(8, (query) => parseQuery(query, { eager: true }));
const matcherOf = remembered(2000, textMatcher);

/** For lists on the phone: whether the text has a word starting with each word of the query, or another name for it. */
export function matchesQuery(query: string, text: string): boolean {
  return matcherOf(text)(eagerQuery(query));
}

/** The words of the text that any word of the query matches, in order, with neighbours merged. */
export function matchRanges(query: string | Query, text: string): TextRange[] {
  const analyzed = analyzeText(text);
  const spans = (typeof query === 'string' ? eagerQuery(query) : query).terms.flatMap(termFinder(analyzed));
  const matched = new Set<number>();
  for (const { first, last } of spans) for (let index = first; index <= last; index++) matched.add(index);

  const ranges: TextRange[] = [];
  analyzed.words.forEach(({ start, end, adjoins }, index) => {
    if (!matched.has(index)) return;
    const previous = ranges[ranges.length - 1];
    if (previous && adjoins && matched.has(index - 1)) previous.end = end;
    else ranges.push({ start, end });
  });
  return ranges;
}
