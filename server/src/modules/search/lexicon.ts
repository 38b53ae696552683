import type { SearchSection } from '@pargar/contract';
import { phrasesOf, piecesOf, type Query } from '@pargar/persian';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { EVERY_ITEM, nameLexeme, type Scope, wholeTitleLexeme } from './lexemes';

/** Past this many completions a prefix is left to the index, which is slower but misses none. */
export const MAX_COMPLETIONS = 48;

type Counts = Record<Scope, number>;

interface Entry extends Counts {
  section: SearchSection;
  word: string;
  prefix: string | null;
}

/** The part of `search_words` that one request has looked up. A word not looked up counts as absent. */
export class Lexicon {
  private readonly counts = new Map<string, Partial<Record<SearchSection, Counts>>>();
  private readonly completed = new Map<string, Entry[]>();

  constructor(
    private readonly ctx: Context,
    readonly sections: readonly SearchSection[],
  ) {}

  count(word: string, section: SearchSection, scope: Scope = 'items'): number {
    return this.counts.get(word)?.[section]?.[scope] ?? 0;
  }

  /** Over all the sections being searched. */
  total(word: string): number {
    return this.sections.reduce((sum, section) => sum + this.count(word, section), 0);
  }

  /** The commonest first, and one more than `MAX_COMPLETIONS` at most. */
  completions(prefix: string, section: SearchSection): string[] {
    return (this.completed.get(prefix) ?? [])
      .filter((entry) => entry.section === section)
      .map(({ word }) => word);
  }

  async lookUp(words: readonly string[], prefixes: readonly string[] = []): Promise<void> {
    const newWords = [...new Set(words)].filter((word) => !this.counts.has(word));
    const newPrefixes = [...new Set(prefixes)].filter((prefix) => !this.completed.has(prefix));
    if (newWords.length + newPrefixes.length === 0) return;

    const { rows } = await sql<Entry>`
      select section, word, items, titles, null as prefix from search_words
      where word = any((select ${newWords}::text[])::text[]) and section = any(${this.sections})
      union all
      select section, word, items, titles, prefix from unnest(${newPrefixes}::text[]) as prefix, lateral (
        select *, row_number() over (partition by section order by items desc, word) as place from search_words
        where word >= prefix and word < prefix || chr(65535) and section = any(${this.sections})
      ) as completion where place <= ${MAX_COMPLETIONS + 1}
      order by items desc`.execute(this.ctx.db.withoutPlugins());

    for (const word of newWords) this.counts.set(word, {});
    for (const prefix of newPrefixes)
      this.completed.set(
        prefix,
        rows.filter((row) => row.prefix === prefix),
      );
    for (const row of rows) this.counts.set(row.word, { ...this.counts.get(row.word), [row.section]: row });
  }

  /** Learns which pieces of the query are words, and then how the phrases made of them can end. */
  async prepare({ terms, key }: Query): Promise<void> {
    const names = terms.flatMap((term) => term.names.map(nameLexeme));
    await this.lookUp([EVERY_ITEM, wholeTitleLexeme(key), ...names, ...piecesOf(terms)]);
    const phrases = this.sections.flatMap((section) =>
      terms.flatMap((term) => phrasesOf(term, (word) => this.count(word, section) > 0)),
    );
    await this.lookUp(
      phrases.flatMap(({ last }) => last),
      phrases.flatMap(({ prefix }) => prefix ?? []),
    );
  }
}
