import type { Pattern, Term } from './query';
import { inflectionsOf, pluralsOf, reshapedPluralsOf } from './wordForms';

/** Adjoining words of a text that satisfy a pattern: exactly `lead`, then one of `last` or a word starting with `prefix`. */
export interface Phrase {
  lead: string[];
  last: string[];
  prefix?: string;
}

export type HasWord = (word: string) => boolean;

export const MIN_PREFIX = 3;
const MAX_LEAD_WORDS = 3;
const MAX_LEAD_LETTERS = 14;
const MAX_PHRASES = 12;

function phraseOf({ letters, ending, lastBreak }: Pattern, lead: string[], from: number): Phrase {
  const rest = letters.slice(from);
  const typedApart = from === lastBreak;
  // «دریا» must not find «در یادگیری», nor «کارگر» find «کار گروهی».
  const longEnough =
    from === 0
      ? rest.length >= MIN_PREFIX
      : from >= MIN_PREFIX && rest.length >= (typedApart ? 2 : MIN_PREFIX);

  if (ending === 'none') return { lead, last: [rest] };
  if (ending !== 'inflection' && (longEnough || (ending === 'any' && (from === 0 || typedApart)))) {
    return { lead, last: [rest, ...reshapedPluralsOf(rest)], prefix: rest };
  }
  const inflects = rest.length >= MIN_PREFIX || (rest.length === 2 && from >= MIN_PREFIX);
  return {
    lead,
    last: [rest, ...(inflects ? inflectionsOf(rest) : rest.length === 2 ? pluralsOf(rest) : [])],
  };
}

/** Each way to cut the letters into words that exist. */
function cut(pattern: Pattern, has: HasWord): Phrase[] {
  const { letters, ending } = pattern;
  const phrases: Phrase[] = [];
  const visit = (lead: string[], from: number): void => {
    phrases.push(phraseOf(pattern, lead, from));
    if (lead.length === MAX_LEAD_WORDS) return;
    // No Persian compound opens with a single letter: «وزن» is not «و زن».
    const shortest = from === 0 && ending !== 'none' ? 2 : 1;
    const lastEnd = Math.min(letters.length - 1, from + MAX_LEAD_LETTERS);
    for (let end = lastEnd; end >= from + shortest && phrases.length < MAX_PHRASES; end--) {
      const piece = letters.slice(from, end);
      const cutsNumber = /\d\d/.test(letters.slice(end - 1, end + 1));
      if (has(piece) && !cutsNumber) visit([...lead, piece], end);
    }
  };
  visit([], 0);
  return phrases;
}

/** The phrases that satisfy a term in texts whose words pass `has`. */
export function phrasesOf(term: Term, has: HasWord): Phrase[] {
  return term.patterns.flatMap((pattern) => cut(pattern, has));
}

/** Every word that `phrasesOf` may ask about, for a caller that has to fetch the answers first. */
export function piecesOf(terms: readonly Term[]): string[] {
  const pieces = new Set<string>();
  for (const letters of new Set(
    terms.flatMap(({ patterns }) => patterns.map((pattern) => pattern.letters)),
  )) {
    for (let from = 0; from < letters.length; from++) {
      const lastEnd = Math.min(letters.length, from + MAX_LEAD_LETTERS);
      for (let end = from + 1; end <= lastEnd; end++) pieces.add(letters.slice(from, end));
    }
  }
  return [...pieces];
}
