import { foldKey, foldText } from '../fold';

export interface TextRange {
  start: number;
  end: number;
}

const queryWords = (query: string): string[] => foldText(query).split(' ').map(foldKey).filter(Boolean);

/** Whether every word of the query is in the text. A query with no words matches nothing. */
export function matchesQuery(query: string, text: string): boolean {
  const words = queryWords(query);
  const key = foldKey(text);
  return words.length > 0 && words.every((word) => key.includes(word));
}

/** The words of the text that the query matches, in order. */
export function matchRanges(query: string, text: string): TextRange[] {
  const words = queryWords(query);
  return [...text.matchAll(/\S+/g)]
    .filter(([word]) => words.some((typed) => foldKey(word).includes(typed)))
    .map(({ 0: word, index }) => ({ start: index, end: index + word.length }));
}
