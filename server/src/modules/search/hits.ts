import type { SearchHit } from '@pargar/contract';
import { matchRanges, type Query, textMatcher } from '@pargar/persian';
import { beyondTitle, type SearchText } from './lexemes';

/** An item as search knows it: the text that finds it, and what its result shows. */
export interface Described extends SearchText {
  /** Shown under the title, and not searched. */
  facts?: readonly (string | null | undefined)[];
  imageUrl?: string | null;
  publishedAt?: string | null;
}

const EXCERPT = { before: 30, length: 120 };

/** The passage around the first word of the query that the title and facts do not show. */
function excerptOf(item: Described, shown: string, query: Query): string | null {
  const isShown = textMatcher(shown);
  const terms = query.terms.filter((term) => !isShown({ ...query, terms: [term] }));
  if (terms.length === 0) return null;
  const text = beyondTitle(item);
  const [match] = matchRanges({ ...query, terms }, text);
  if (!match) return null;

  const lineStart = text.lastIndexOf('\n', match.start) + 1;
  const from = Math.max(lineStart, match.start - EXCERPT.before);
  const to = Math.max(from + EXCERPT.length, match.end);
  const [before, after] = [text.slice(from, match.start), text.slice(match.end, to)];
  return [
    from > lineStart ? before.replace(/^\S*/, '…') : before,
    text.slice(match.start, match.end),
    to < text.length ? after.replace(/\S*$/, '…') : after,
  ]
    .join('')
    .replace(/\s+/g, ' ');
}

export function toHit(id: string, item: Described, query: Query): SearchHit {
  const { title, imageUrl = null, publishedAt = null } = item;
  const facts = (item.facts ?? []).flatMap((fact) => fact || []);
  return {
    id,
    title,
    facts,
    excerpt: excerptOf(item, [title, ...facts].join('\n'), query),
    imageUrl,
    publishedAt,
  };
}
