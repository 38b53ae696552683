import type { SearchSection } from '@pargar/contract';
import { MIN_PREFIX, phrasesOf, type Query, type Term } from '@pargar/persian';
import { EVERY_ITEM, nameLexeme, quoted, type Scope, wholeTitleLexeme } from './lexemes';
import { type Lexicon, MAX_COMPLETIONS } from './lexicon';

/** A tsquery, with about the most items that can satisfy it. */
interface Condition {
  tsquery: string;
  atMost: number;
}

/** The matches of one rank, and what is known of how many they are. */
export interface Tier extends Condition {
  rank: number;
  /** What the index is asked: a wider condition that is cheaper to answer. */
  indexed: string;
  /** The share of the section that would match if its terms were independent. */
  share: number;
  /** Even its rarest term is common, so the index has much to read. */
  common: boolean;
}

/** Testing a row costs about as much as reading this many entries of the index. */
const ENTRIES_PER_ROW = 20;
const COMMON_SHARE = 0.05;

const sum = (counts: number[]): number => counts.reduce((total, count) => total + count, 0);

function anyOf(conditions: Condition[]): Condition {
  const possible = conditions.filter(({ atMost }) => atMost > 0);
  const distinct = new Map(possible.map(({ tsquery, atMost }) => [tsquery, atMost]));
  return { tsquery: `(${[...distinct.keys()].join('|')})`, atMost: sum([...distinct.values()]) };
}

function allOf(conditions: Condition[], operator: '&' | '<->' = '&'): Condition {
  return {
    tsquery: `(${conditions.map(({ tsquery }) => tsquery).join(operator)})`,
    atMost: Math.min(...conditions.map(({ atMost }) => atMost)),
  };
}

/** A term spelled out in the words that the section really holds. */
export function termCondition(term: Term, lexicon: Lexicon, section: SearchSection, scope: Scope): Condition {
  const count = (word: string): number => lexicon.count(word, section, scope);
  const exactly = (word: string): Condition => ({ tsquery: quoted(word, scope), atMost: count(word) });

  const phrases = phrasesOf(term, (word) => lexicon.count(word, section) > 0).map(
    ({ lead, last, prefix = '' }) => {
      const completions = lexicon.completions(prefix, section);
      const open = completions.length > MAX_COMPLETIONS && prefix.length >= MIN_PREFIX;
      const rest = {
        tsquery: `${quoted(prefix, scope)}:*`,
        atMost: open ? 1 + sum(completions.map(count)) : 0,
      };
      return {
        lead,
        last: open ? last.filter((word) => word !== prefix) : [...last, ...completions],
        rest,
        prefix,
      };
    },
  );

  // A phrase adds nothing when one of its words satisfies the term alone.
  const singles = phrases.filter(({ lead }) => lead.length === 0);
  const suffices = (word: string): boolean =>
    singles.some(({ last, prefix }) => last.includes(word) || (prefix !== '' && word.startsWith(prefix)));
  const compounds = phrases.filter(
    ({ lead, prefix }) =>
      lead.length > 0 &&
      !lead.some(suffices) &&
      !singles.some((single) => single.prefix !== '' && single.prefix === prefix),
  );

  return anyOf([
    ...term.names.map(nameLexeme).map(exactly),
    ...singles.flatMap(({ last, rest }) => [...last.map(exactly), rest]),
    ...compounds.map(({ lead, last, rest }) => {
      const closing = anyOf([...last.filter((word) => !suffices(word)).map(exactly), rest]);
      return allOf([...lead.map(exactly), closing], '<->');
    }),
  ]);
}

/** The rarest condition, and each other that rules out more rows than its index entries cost. */
function worthIndexing(conditions: Condition[], size: number): Condition[] {
  let candidates = size;
  return conditions
    .toSorted((a, b) => a.atMost - b.atMost)
    .filter(({ atMost }, index) => {
      const left = candidates * Math.min(1, atMost / size);
      if (index > 0 && atMost > ENTRIES_PER_ROW * (candidates - left)) return false;
      candidates = left;
      return true;
    });
}

/** The whole title, then every term in the title, then the rest; or, unranked, all of them as one. Empty tiers are left out. */
export function tiersOf(query: Query, lexicon: Lexicon, section: SearchSection, ranked: boolean): Tier[] {
  const size = lexicon.count(EVERY_ITEM, section);
  const termsIn = (scope: Scope): Condition[] =>
    query.terms.map((term) => termCondition(term, lexicon, section, scope));

  const tier = (rank: number, required: Condition[], above?: Condition): Tier => {
    const { tsquery, atMost } = allOf(required);
    return {
      rank,
      atMost,
      tsquery: above?.atMost ? `${tsquery}&!${above.tsquery}` : tsquery,
      indexed: allOf(worthIndexing(required, size)).tsquery,
      common: atMost > COMMON_SHARE * size,
      share: required.reduce((share, condition) => share * Math.min(1, condition.atMost / size), 1),
    };
  };

  const anywhere = termsIn('items');
  if (anywhere.length === 0 || allOf(anywhere).atMost === 0) return [];
  if (!ranked) return [tier(0, anywhere)];

  const lexeme = wholeTitleLexeme(query.key);
  const wholeTitle = { tsquery: quoted(lexeme), atMost: lexicon.count(lexeme, section) };
  const inTitle = termsIn('titles');
  return [
    { ...tier(0, [wholeTitle]), ...allOf([wholeTitle, ...inTitle]) },
    tier(1, inTitle, wholeTitle),
    tier(2, anywhere, allOf(inTitle)),
  ].filter(({ atMost }) => atMost > 0);
}
