import type { Page, PageQuery } from '@pargar/contract';
import { type Expression, type SelectQueryBuilder, type Simplify, sql, type StringReference } from 'kysely';
import { type Db, sqlState } from '../db/connection';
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

/** The rows that follow a cursor of `keysetPage`. */
export function beyondCursor(
  cursor: string,
  columns: Expression<unknown>[],
  direction: 'asc' | 'desc' = 'desc',
): Expression<boolean> {
  const last = keysOfCursor(cursor, columns.length);
  return sql`(${sql.join(columns)}) ${sql.raw(direction === 'desc' ? '<' : '>')} (${sql.join(last)})`;
}

/**
 * One page of `query`, which must have no order or limit of its own. The `keys` are never null, together unique,
 * and best covered by one index: `keysetPage(query, page, ['posts.createdAt', 'posts.id'])`.
 */
export async function keysetPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit }: PageQuery,
  keys: (StringReference<DB, Table> | Expression<unknown>)[],
  direction: 'asc' | 'desc' = 'desc',
  /** Runs the query here, for one that was built outside this transaction. */
  db?: Db,
): Promise<Page<Simplify<Row>>> {
  const columns = keys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  let ordered = query;
  for (const column of columns) ordered = ordered.orderBy(column, direction);

  if (cursor) ordered = ordered.where(beyondCursor(cursor, columns, direction));

  // PostgreSQL both spells the keys and reads them back, so no precision is lost on the way.
  const limited = ordered
    .select(sql`concat_ws(${sql.lit(SEPARATOR)}, ${sql.join(columns)})`.as('pageKey'))
    .limit(limit + 1)
    .$castTo<Row & { pageKey: string }>();
  const rows = await (db ? db.executeQuery(limited).then((result) => result.rows) : limited.execute()).catch(
    (error: unknown) => {
      throw cursor && sqlState(error).startsWith('22') ? badCursor() : error;
    },
  );

  const lastShown = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastShown ? Buffer.from(lastShown.pageKey).toString('base64url') : null,
  };
}

/** Keeps whatever else the page says, such as a corrected query. */
export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map((row) => toItem(row)) };
}
