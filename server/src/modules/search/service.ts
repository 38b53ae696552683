import {
  type SearchableQuery,
  type SearchedPage,
  type SearchGroup,
  type SearchQuery,
  type SearchResults,
  type SearchSection,
  searchSections,
} from '@pargar/contract';
import { parseQuery, textMatcher } from '@pargar/persian';
import { type Expression, type SelectQueryBuilder, type Simplify, sql, type StringReference } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import type { SignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import { keysetPage } from '../../http/paging';
import { type Attempt, attemptsOf } from './attempts';
import { tiersOf } from './conditions';
import { type Described, toHit } from './hits';
import { beyondTitle, searchVector } from './lexemes';
import { type Leading, type Listing, pageOfMatches } from './queries';
import { subjectKey } from './subjects';

export { type SearchText, searchVector } from './lexemes';
export type { Leading } from './queries';

type Keys<DB, Table extends keyof DB> = (StringReference<DB, Table> | Expression<unknown>)[];

export interface SearchDefinition<DB, Table extends keyof DB, Row> {
  section: SearchSection;
  /** Its migration must call `searchable(table, section)`. */
  table: keyof Tables;
  /** The rows that this viewer may find, with the columns that `describe` needs. */
  visible(ctx: Context, viewer: SignedInUser | null): SelectQueryBuilder<DB, Table, Row>;
  describe(ctx: Context, row: Simplify<Row>): Described | Promise<Described>;
  /** The order within a rank, descending: `['seq']` unless given. */
  keys?: string[];
}

export interface SectionSearch {
  /** Makes the row findable by its present text. Call it in the transaction that publishes or rewords it. */
  add(ctx: Context, row: { id: string }): Promise<void>;
  /** Takes rows out of the index. A deleted row needs no call. */
  remove(ctx: Context, rows: { id: string } | { id: string }[]): Promise<void>;
  /** Tells, of any number of stored queries, whether each finds the row. */
  matcherOf(ctx: Context, row: { id: string }): Promise<(q: string) => boolean>;
  /** `keysetPage` for a list that takes `q`. Title matches come first, unless `ranked` is false. */
  page<DB, Table extends keyof DB, Row>(
    ctx: Context,
    list: SelectQueryBuilder<DB, Table, Row>,
    query: SearchableQuery,
    keys: Keys<DB, Table>,
    options?: { ranked: boolean; leading?: Leading },
  ): Promise<SearchedPage<Simplify<Row>>>;
}

interface Registered extends Pick<SectionSearch, 'add'> {
  table: string;
  group(ctx: Context, viewer: SignedInUser | null, attempt: Attempt, limit: number): Promise<SearchGroup>;
}

export const registry = new Map<SearchSection, Registered>();

/** Registers a section with `GET /search`, and gives it the means to keep its index and search its own lists. */
export function defineSearch<DB, Table extends keyof DB, Row extends { id: string }>(
  definition: SearchDefinition<DB, Table, Row>,
): SectionSearch {
  const { section, table, visible, describe } = definition;

  function listing<D, T extends keyof D, R>(
    query: SelectQueryBuilder<D, T, R>,
    order: (string | Expression<unknown>)[],
  ): Listing<D, T, R> {
    const keys = order.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
    return {
      query,
      table,
      keys,
      seq: order[0] === 'seq' || order[0] === `${table}.seq` ? keys[0] : undefined,
    };
  }

  async function described(ctx: Context, id: string): Promise<Described> {
    const row = visible(ctx, null)
      .clearWhere()
      .where(sql<boolean>`${sql.ref(`${table}.id`)} = ${id}`);
    return describe(ctx, await row.executeTakeFirstOrThrow());
  }

  const add: SectionSearch['add'] = async (ctx, { id }) => {
    const vector = searchVector(await described(ctx, id));
    await sql`update ${sql.table(table)} set search = ${vector}::tsvector where id = ${id}`.execute(ctx.db);
  };

  registry.set(section, {
    table,
    add,
    async group(ctx, viewer, { query, lexicon, start }, limit) {
      const rows = listing(visible(ctx, viewer), definition.keys ?? [`${table}.seq`]);
      const { items, nextCursor } = await pageOfMatches(
        ctx,
        rows,
        tiersOf(query, lexicon, section, true),
        start,
        limit,
      );
      const hits = items.map(async (row) => toHit(row.id, await describe(ctx, row), query));
      return { section, items: await Promise.all(hits), nextCursor };
    },
  });

  return {
    add,
    async remove(ctx, rows) {
      const ids = [rows].flat().map(({ id }) => id);
      await sql`update ${sql.table(table)} set search = null where id = any(${ids}) and search is not null`.execute(
        ctx.db,
      );
    },
    async matcherOf(ctx, { id }) {
      const item = await described(ctx, id);
      const inText = textMatcher(`${item.title}\n${beyondTitle(item)}`);
      const subjects = new Set(item.subjects?.map(subjectKey));
      return (q) => subjects.has(subjectKey(q)) || inText(parseQuery(q));
    },
    async page(ctx, list, { q, cursor, limit }, keys, { ranked, leading } = { ranked: true }) {
      if (!q) return keysetPage(list, { cursor, limit }, keys);
      for await (const { query, lexicon, start } of attemptsOf(ctx, [section], q, cursor)) {
        const page = await pageOfMatches(
          ctx,
          { ...listing(list, keys), leading },
          tiersOf(query, lexicon, section, ranked),
          start,
          limit,
        );
        if (page.items.length > 0) return { ...page, correctedQuery: start.correctedQuery };
      }
      return { items: [], nextCursor: null };
    },
  };
}

export async function search(
  ctx: Context,
  viewer: SignedInUser | null,
  { q, section, cursor, limit }: SearchQuery,
): Promise<SearchResults> {
  if (cursor && !section) throw new ApiError('invalid_cursor', 'A cursor needs the section that gave it');
  const sections = searchSections.filter((each) => registry.has(each) && each === (section ?? each));

  for await (const attempt of attemptsOf(ctx, sections, q, cursor)) {
    const all = await Promise.all(
      sections.flatMap((each) => registry.get(each)?.group(ctx, viewer, attempt, limit) ?? []),
    );
    const groups = all.filter(({ items }) => items.length > 0);
    if (groups.length > 0) return { groups, correctedQuery: attempt.start.correctedQuery };
  }
  return { groups: [] };
}
