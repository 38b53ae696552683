import { type AnalyzedText, analyzeText, joinWords } from '@pargar/persian';
import { subjectKey } from './subjects';

// PostgreSQL's own parser mangles Persian under the C locale and reads C++ as "c", so lexemes are made here.
// They hold only letters, digits and `+#.`, and so need no escaping inside quotes.

export interface SearchText {
  title: string;
  /** Short fields that can be searched too, such as an author or a city. */
  keywords?: readonly (string | null | undefined)[];
  body?: string | null;
  /** Phrases that find the item only as a whole query: the names of its category. */
  subjects?: readonly string[];
}

/** A title's lexemes are stored a second time with a mark, so that the index alone can answer for titles. */
export type Scope = 'titles' | 'items';

const MAX_TITLE_KEY = 80;

/** Every item has it, so its count is the size of the section. */
export const EVERY_ITEM = '*';
export const nameLexeme = (key: string): string => `@${key}`;
export const wholeTitleLexeme = (key: string): string => `=${key.slice(0, MAX_TITLE_KEY)}`;

export function quoted(lexeme: string, scope: Scope = 'items'): string {
  return scope === 'titles' ? `'^${lexeme}'` : `'${lexeme}'`;
}

export function beyondTitle({ keywords = [], body }: SearchText): string {
  return [...keywords, body].filter(Boolean).join('\n');
}

/** Words that do not adjoin skip a position, so that no phrase runs across them. */
function entries({ words, mentions }: AnalyzedText, scope: Scope, start = 0): string {
  let position = start;
  let text = '';
  for (const word of words) text += ` ${quoted(word.text, scope)}:${(position += word.adjoins ? 1 : 2)}`;
  for (const { name } of mentions) text += ` ${quoted(nameLexeme(name.key), scope)}`;
  return text;
}

/** The value of a `search` column, as a tsvector literal. */
export function searchVector(text: SearchText): string {
  const title = analyzeText(text.title);
  return [
    quoted(EVERY_ITEM),
    quoted(wholeTitleLexeme(joinWords(title.words))),
    entries(title, 'titles'),
    entries(title, 'items'),
    entries(analyzeText(beyondTitle(text)), 'items', 2 * title.words.length),
    ...(text.subjects ?? []).map((subject) => quoted(nameLexeme(subjectKey(subject)))),
  ].join(' ');
}
