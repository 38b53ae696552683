import { joinWords, OPTIONAL_WORDS, type Query, splitWords } from '@pargar/persian';

// An item is found by its category only when the whole query names it. Were those words searched one by one,
// «نقشه» would find every ad under «عمران و نقشه‌برداری», and «کار» all of «کارهای فنی».

/** Indexed and looked up as a known name is. */
export function subjectKey(phrase: string): string {
  return `#${joinWords(splitWords(phrase).filter(({ text }) => !OPTIONAL_WORDS.has(text)))}`;
}

/** Lets an item's subject satisfy all the terms at once. */
export function withSubject(query: Query): Query {
  const key = subjectKey(query.source);
  return { ...query, terms: query.terms.map((term) => ({ ...term, names: [...term.names, key] })) };
}
