import {
  foldKey,
  nameByKey,
  oneSlipAway,
  otherLayouts,
  type Query,
  skillsStartingWith,
  type Term,
  type TextRange,
} from '@pargar/persian';
import { termCondition } from './conditions';
import { nameLexeme } from './lexemes';
import type { Lexicon } from './lexicon';

/** Anything longer was pasted, not typed; it would not fit a cursor either. */
const MAX_TYPED_LENGTH = 64;
const MAX_WRONG_WORDS = 3;
const MAX_GUESSES = 5;
/** One slip away from a shorter word lie many other words. Beside a second word, which must match too, four letters do. */
const MIN_LETTERS = 5;
const MIN_COMPOUND_PART = 3;
const MIN_LATIN_START = 4;

/** A spelling to try, and the lexemes whose counts say how likely it is. */
interface Guess {
  spelling: string;
  lexemes: string[];
}

function guess(word: string, spelling = word): Guess {
  const key = foldKey(word);
  return { spelling, lexemes: nameByKey(key)?.accepts.map(nameLexeme) ?? [key] };
}

function replaced(source: string, changes: (TextRange & { text: string })[]): string {
  return changes.reduceRight(
    (text, change) => text.slice(0, change.start) + change.text + text.slice(change.end),
    source,
  );
}

/** The whole query on the other layout, then only its parts that found nothing. Known names stay. */
function layoutGuesses({ source, terms }: Query, missing: Term[]): string[] {
  const parts = [...source.matchAll(/\S{2,}/g)]
    .flatMap(({ 0: typed, index: start }) => {
      const end = start + typed.length;
      const inside = terms.filter(({ word }) => word.start < end && word.end > start);
      if (inside.length > 0 && inside.every(({ known }) => known)) return [];
      return [
        {
          start,
          end,
          readings: otherLayouts(typed),
          isMissing: inside.some((term) => missing.includes(term)),
        },
      ];
    })
    .filter(({ readings }) => readings.length > 0);

  const variants = Math.max(0, ...parts.map(({ readings }) => readings.length));
  return Array.from({ length: variants }, (_, variant) =>
    [parts, parts.filter(({ isMissing }) => isMissing)].map((chosen) =>
      replaced(
        source,
        chosen.map((part) => ({ ...part, text: part.readings[variant] ?? part.readings[0] ?? '' })),
      ),
    ),
  ).flat();
}

function slipGuesses({ source, terms }: Query, { word }: Term, lexicon: Lexicon): Guess[] {
  const { text } = word;
  const fewest = terms.length > 1 ? MIN_LETTERS - 1 : MIN_LETTERS;
  if (text.length < MIN_LETTERS - 1) return [];
  const lacksInnerLetter = (slip: string): boolean =>
    slip.length > text.length && !foldKey(slip).includes(text);
  const guesses = oneSlipAway(source.slice(word.start, word.end))
    .filter((slip) => text.length >= fewest || lacksInnerLetter(slip))
    .map((slip) => guess(slip));

  // In a compound typed solid, the slip is in one half and the other half is a word.
  for (let cut = MIN_COMPOUND_PART; cut <= text.length - MIN_COMPOUND_PART; cut++) {
    const [head, tail] = [text.slice(0, cut), text.slice(cut)];
    if (lexicon.total(head)) guesses.push(...oneSlipAway(tail).map((slip) => guess(slip, `${head} ${slip}`)));
    if (lexicon.total(tail)) guesses.push(...oneSlipAway(head).map((slip) => guess(slip, `${slip} ${tail}`)));
  }
  return guesses;
}

/** Latin words match only whole, so an unfinished one is completed here, where the reply says so. */
async function completionGuesses({ terms }: Query, term: Term, lexicon: Lexicon): Promise<Guess[]> {
  const { text, script } = term.word;
  if (script !== 'latin' || term !== terms.at(-1) || text.length < MIN_LATIN_START - 1) return [];
  await lexicon.lookUp([], text.length >= MIN_LATIN_START ? [text] : []);
  const words = lexicon.sections.flatMap((section) => lexicon.completions(text, section));
  return [...skillsStartingWith(text).map(({ key }) => key), ...words]
    .filter((word) => /^[a-z]/.test(word.slice(text.length)))
    .map((word) => guess(word));
}

async function respellings(query: Query, term: Term, lexicon: Lexicon): Promise<string[]> {
  const guesses = [...(await completionGuesses(query, term, lexicon)), ...slipGuesses(query, term, lexicon)];
  await lexicon.lookUp(guesses.flatMap(({ lexemes }) => lexemes));
  const ranked = guesses
    .map(({ spelling, lexemes }) => ({
      spelling,
      words: spelling.split(' ').length,
      count: Math.max(...lexemes.map((lexeme) => lexicon.total(lexeme))),
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.words - b.words || b.count - a.count);
  return [...new Set(ranked.map(({ spelling }) => spelling))].slice(0, MAX_GUESSES);
}

/** What may have been meant by a query that found nothing, likeliest first. Words that exist are left as typed. */
export async function* correctionsOf(query: Query, lexicon: Lexicon): AsyncGenerator<string> {
  const missing = query.terms.filter((term) =>
    lexicon.sections.every((section) => termCondition(term, lexicon, section, 'items').atMost === 0),
  );
  if (missing.length === 0 || query.source.length > MAX_TYPED_LENGTH) return;
  yield* new Set(layoutGuesses(query, missing).filter((text) => text !== query.source));

  if (
    missing.length > MAX_WRONG_WORDS ||
    missing.some(({ known, word }) => known || word.script === 'number')
  )
    return;
  // From the end, so that the earlier words keep their places. Each word's first choice costs nothing.
  let guesses = [{ text: query.source, cost: 0 }];
  for (const term of missing.toReversed()) {
    const spellings = await respellings(query, term, lexicon);
    guesses = guesses.flatMap(({ text, cost }) =>
      spellings.map((spelling, index) => ({
        text: replaced(text, [{ ...term.word, text: spelling }]),
        cost: cost + index,
      })),
    );
    if (guesses.length === 0) return;
  }
  yield* guesses
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_GUESSES)
    .map(({ text }) => text);
}
