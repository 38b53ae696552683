import type { Page, PageQuery } from '@pargar/contract';
import { type Expression, type SelectQueryBuilder, type Simplify, sql } from 'kysely';
import { type Context, transaction } from '../../context';
import { beyondCursor, keysetPage } from '../../http/paging';
import type { Tier } from './conditions';
import { type Position, writeCursor } from './cursor';

/** A condition that holds for the list's first `count` rows after the cursor, or more, and whether those are all. */
export type Leading = (
  count: number,
  cursor?: string,
) => Promise<{ rows: Expression<boolean>; areAll: boolean }>;

/** A list with its filters, to be narrowed by a search. */
export interface Listing<DB, Table extends keyof DB, Row> {
  query: SelectQueryBuilder<DB, Table, Row>;
  /** The table whose `id` and `search` columns are meant. */
  table: string;
  /** Descending, as for `keysetPage`. */
  keys: Expression<unknown>[];
  /** Set when the one key counts publications, so that a range of it bounds the rows in between. */
  seq?: Expression<unknown>;
  /** For a list whose filters the planner misjudges, and that finds its own first rows. */
  leading?: Leading;
}

// Left alone, the planner cannot tell a word that the newest rows are full of from one that only old rows hold.
// So we choose: scan a bounded run of the list when matches are many, and ask the index when that falls short.

/** Fetching one row that the index names costs as much as scanning `rowsPerFetch`. */
const SCAN = { rowsPerFetch: 2, margin: 4, minRows: 400, maxRows: 4000 };
/** Collecting more than this gets a time limit, and the memory to keep its bitmap exact. */
const MANY_MATCHES = 20_000;

/** The first ids of `rows`, which has the columns `id`, `matches` and `key0`, `key1`…. */
function firstMatches(rows: Expression<unknown>, keys: unknown[], count: number): Expression<unknown> {
  const order = sql.join(keys.map((_, index) => sql`${sql.ref(`key${index}`)} desc`));
  return sql`array(select id from ${rows} as candidates where matches order by ${order} limit ${count})`;
}

async function tierPage<DB, Table extends keyof DB, Row>(
  ctx: Context,
  { query, table, keys, seq, leading }: Listing<DB, Table, Row>,
  tier: Tier,
  { cursor, limit }: PageQuery,
): Promise<Page<Simplify<Row>>> {
  const [id, search] = [sql.ref(`${table}.id`), sql.ref(`${table}.search`)];
  const remaining = (cursor ? query.where(beyondCursor(cursor, keys)) : query).clearSelect();
  const candidates = remaining.select([
    id.as('id'),
    sql`${search} @@ ${tier.tsquery}::tsquery`.as('matches'),
    ...keys.map((key, index) => sql`${key}`.as(`key${index}`)),
  ]);
  const inOrder = <Columns>(rows: SelectQueryBuilder<DB, Table, Columns>): typeof rows =>
    keys.reduce<typeof rows>((ordered, key) => ordered.orderBy(key, 'desc'), rows);
  const load = (db: Context['db'], rows: Expression<unknown>): Promise<Page<Simplify<Row>>> => {
    const found = query.clearWhere().where(sql<boolean>`${id} = any(${firstMatches(rows, keys, limit + 1)})`);
    return keysetPage(found, { cursor, limit }, keys, 'desc', db);
  };

  const expected = Math.ceil((SCAN.margin * (limit + 1)) / tier.share);
  const scanned = Math.min(SCAN.maxRows, Math.max(SCAN.minRows, expected));
  const affordable = SCAN.rowsPerFetch * tier.atMost;
  if (scanned < affordable && leading) {
    // These rows are found before any is tested, so half the margin is tried first.
    for (const count of [Math.ceil(scanned / 2), scanned]) {
      const { rows, areAll } = await leading(count, cursor);
      const page = await load(ctx.db, candidates.clearWhere().where(rows));
      if (page.nextCursor || areAll) return page;
    }
  } else if (scanned < affordable) {
    let run = inOrder(candidates).limit(scanned);
    if (seq && !tier.common) {
      // A rare filter must not stretch the run until it costs more than the index would.
      const newest = remaining.select(sql`max(${seq})`.as('newest'));
      run = run.where(sql<boolean>`${seq} > ${newest} - ${affordable}`);
    }
    const page = await load(ctx.db, run);
    if (page.nextCursor) return page;
    // A narrow filter may leave so few rows that the run has seen them all.
    const beyondRun = inOrder(remaining.select(id.as('id')))
      .offset(scanned)
      .limit(1);
    if (tier.common && !(await beyondRun.executeTakeFirst())) return page;
  }

  // The subquery hides the words from the planner, and the offset keeps it from walking the list's order instead.
  const indexed = candidates
    .where(sql<boolean>`${search} @@ (select ${tier.indexed}::tsquery)`)
    .offset(sql.lit(0));
  if (tier.atMost < MANY_MATCHES) return load(ctx.db, indexed);
  return transaction(ctx, async ({ db }) => {
    await sql`set local statement_timeout = '5s'; set local work_mem = '48MB'`.execute(db);
    return load(db, indexed);
  });
}

/** Fills a page from the tiers in turn. */
export async function pageOfMatches<DB, Table extends keyof DB, Row>(
  ctx: Context,
  listing: Listing<DB, Table, Row>,
  tiers: Tier[],
  start: Position,
  limit: number,
): Promise<Page<Simplify<Row>>> {
  const items: Simplify<Row>[] = [];
  for (const tier of tiers.filter(({ rank }) => rank >= start.rank)) {
    const room = limit - items.length;
    const cursor = tier.rank === start.rank ? start.after : undefined;
    // With the page full, one more row is fetched only to learn whether anything follows.
    const page = await tierPage(ctx, listing, tier, { cursor, limit: Math.max(room, 1) });
    if (room === 0 && page.items.length > 0) {
      return { items, nextCursor: writeCursor({ ...start, rank: tier.rank, after: undefined }) };
    }
    items.push(...page.items);
    if (page.nextCursor)
      return { items, nextCursor: writeCursor({ ...start, rank: tier.rank, after: page.nextCursor }) };
  }
  return { items, nextCursor: null };
}
