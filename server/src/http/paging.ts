import type { Page, PageQuery } from '@pargar/contract';
import { type Expression, type SelectQueryBuilder, type Simplify, sql, type StringReference } from 'kysely';
import { type Db, sqlState } from '../db/connection';
import { fixedQuery, slotFor, type Slots } from '../db/fixedQuery';
import { ApiError } from './errors';

const SEPARATOR = '\u001f';

export const badCursor = (): ApiError =>
  new ApiError('invalid_cursor', 'The cursor is not one that this list gave');

/** The keys of the last row shown, as PostgreSQL spelled them. */
export function keysOfCursor(cursor: string, count: number): string[] {
  const keys = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  if (keys.length !== count) throw badCursor();
  return keys;
}

type Direction = 'asc' | 'desc';
type Keys<DB, Table extends keyof DB> = (StringReference<DB, Table> | Expression<unknown>)[];
type Keyed<Row> = Row & { pageKey: string };

function beyond(last: unknown[], columns: Expression<unknown>[], direction: Direction): Expression<boolean> {
  return sql`(${sql.join(columns)}) ${sql.raw(direction === 'desc' ? '<' : '>')} (${sql.join(last)})`;
}

/** The rows that follow a cursor of `keysetPage`. */
export function beyondCursor(
  cursor: string,
  columns: Expression<unknown>[],
  direction: Direction = 'desc',
): Expression<boolean> {
  return beyond(keysOfCursor(cursor, columns.length), columns, direction);
}

function firstRows<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  keys: Keys<DB, Table>,
  direction: Direction,
  { count, after }: { count: number | Expression<number>; after?: unknown[] },
): SelectQueryBuilder<DB, Table, Keyed<Row>> {
  const columns = keys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  let ordered = query;
  for (const column of columns) ordered = ordered.orderBy(column, direction);
  if (after) ordered = ordered.where(beyond(after, columns, direction));

  // PostgreSQL both spells the keys and reads them back, so no precision is lost on the way.
  return ordered
    .select(sql`concat_ws(${sql.lit(SEPARATOR)}, ${sql.join(columns)})`.as('pageKey'))
    .limit(count)
    .$castTo<Keyed<Row>>();
}

/** `fetching` gives one row more than the page holds, if there is one. */
async function toPage<Row>(
  fetching: Promise<Keyed<Row>[]>,
  { cursor, limit }: PageQuery,
): Promise<Page<Simplify<Row>>> {
  const rows = await fetching.catch((error: unknown) => {
    throw cursor && sqlState(error).startsWith('22') ? badCursor() : error;
  });
  const lastShown = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastShown ? Buffer.from(lastShown.pageKey).toString('base64url') : null,
  };
}

/**
 * One page of `query`, which must have no order or limit of its own. The `keys` are never null, together unique,
 * and best covered by one index: `keysetPage(query, page, ['posts.createdAt', 'posts.id'])`.
 */
export async function keysetPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  page: PageQuery,
  keys: Keys<DB, Table>,
  direction: Direction = 'desc',
  /** Runs the query here, for one that was built outside this transaction. */
  db?: Db,
): Promise<Page<Simplify<Row>>> {
  const after = page.cursor ? keysOfCursor(page.cursor, keys.length) : undefined;
  const limited = firstRows(query, keys, direction, { count: page.limit + 1, after });
  return toPage<Row>(db ? db.executeQuery(limited).then(({ rows }) => rows) : limited.execute(), page);
}

/** `keysetPage`, descending, for a list that is a `fixedQuery`. */
export function fixedList<DB, Table extends keyof DB, Row, Values = void>(
  build: (db: Db, slot: Slots<Values>) => SelectQueryBuilder<DB, Table, Row>,
  keys: Keys<DB, Table>,
): (db: Db, page: PageQuery, values: Values) => Promise<Page<Simplify<Row>>> {
  type Run = { values: Values; count: number; after: string[] };
  const rowsAfter = (after?: unknown[]): ((db: Db, run: Run) => Promise<Keyed<Row>[]>) =>
    fixedQuery<Run, Keyed<Row>>((db, slot) => {
      const list = build(db, (name) => slotFor((run: Run) => run.values[name]));
      return firstRows(list, keys, 'desc', { count: slot('count'), after });
    });
  const first = rowsAfter();
  const next = rowsAfter(keys.map((_, index) => slotFor((run: Run) => run.after[index])));

  return (db, page, values) => {
    const after = page.cursor ? keysOfCursor(page.cursor, keys.length) : [];
    return toPage<Row>((page.cursor ? next : first)(db, { values, count: page.limit + 1, after }), page);
  };
}

/** Keeps whatever else the page says, such as a corrected query. */
export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map((row) => toItem(row)) };
}
