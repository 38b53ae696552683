import {
  CamelCasePlugin,
  type CompiledQuery,
  type Dialect,
  PostgresDialect,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type UnknownRow,
} from 'kysely';
import pg from 'pg';

// Names are camelCase in code and snake_case in SQL. As a plugin, Kysely's converter copies the tree of every query
// and renames every key of every row, which took a sixth of a list's time. So we call it only where text is written.
class Names extends CamelCasePlugin {
  readonly inSql = (name: string): string => this.snakeCase(name);
  readonly inCode = (name: string): string => this.camelCase(name);
  readonly withinJson = (json: unknown): unknown => this.mapRow({ json }).json;
}
const names = new Names();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(names.inSql(name));
  }
}

type RowReader = (values: unknown[]) => UnknownRow;

function createRowReader(fields: pg.FieldDef[]): RowReader {
  const keys = fields.map(({ name }) => names.inCode(name));
  // Subqueries give their rows as `json`. What we store is `jsonb`, and keeps the keys that it was given.
  const subqueries = keys.filter((_, index) => fields[index]?.dataTypeID === pg.types.builtins.JSON);
  // Copies of one object share its layout, where an object that grows key by key becomes a slow hash table.
  const blank: UnknownRow = Object.fromEntries(keys.map((key) => [key, null]));
  return (values) => {
    const row = { ...blank };
    let column = 0;
    for (const key of keys) row[key] = values[column++];
    for (const key of subqueries) row[key] = names.withinJson(row[key]);
    return row;
  };
}

/** One for each set of columns that our queries select. */
const rowReaders = new Map<string, RowReader>();

function rowReaderFor(fields: pg.FieldDef[]): RowReader {
  const columns = fields.map(({ name, dataTypeID }) => name + dataTypeID).join();
  let reader = rowReaders.get(columns);
  if (!reader) rowReaders.set(columns, (reader = createRowReader(fields)));
  return reader;
}

const statementNames = new Map<string, string>();

/** Makes each connection keep this query as a prepared statement. */
export function keepPrepared<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `fixed${statementNames.size}`);
  return query;
}

function camelCaseClient(client: pg.PoolClient): PostgresPoolClient {
  return {
    async query(text: string, values: unknown[]) {
      const result = await client.query({ name: statementNames.get(text), text, values, rowMode: 'array' });
      // Text with several statements gives a list of results, and none of these.
      const { command, rowCount, fields = [], rows = [] } = result;
      return { command, rowCount, rows: rows.map(rowReaderFor(fields)) };
    },
    release: (discard?: boolean) => client.release(discard),
  } as PostgresPoolClient;
}

class CamelCaseDialect extends PostgresDialect {
  override createQueryCompiler(): SnakeCaseCompiler {
    return new SnakeCaseCompiler();
  }
}

export function createDialect(pool: pg.Pool): Dialect {
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  async function connect(): Promise<PostgresPoolClient> {
    const pooled = await pool.connect();
    let client = clients.get(pooled);
    if (!client) clients.set(pooled, (client = camelCaseClient(pooled)));
    return client;
  }
  return new CamelCaseDialect({ pool: { connect, end: () => pool.end() } });
}
