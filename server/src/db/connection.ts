import { Kysely } from 'kysely';
import pg from 'pg';
import { SECOND } from '../clock';
import type { Settings } from '../settings';
import type { Tables } from './tables';
import { createDialect } from './dialect';
import { isoInstant } from './instants';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** The pool under `db`, for the libraries that talk to PostgreSQL themselves. */
  pool: pg.Pool;
}

// Rows come back as the API spells them. No amount or count that we store passes 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, isoInstant);

const sessionSettings = [
  // PostgreSQL compiles a query by its estimated cost, even of parts that never run. That takes longer than any of ours.
  'jit=off',
  // A machine that dies without closing its connections would keep its locks for hours.
  'idle_in_transaction_session_timeout=60s',
  'timezone=UTC',
];

export function openPool({ databaseUrl }: Settings, config: Pick<pg.PoolConfig, 'max' | 'types'>): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    ...config,
    connectionTimeoutMillis: 15 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    options: sessionSettings.map((setting) => `-c ${setting}`).join(' '),
  });
  // A cut connection fails its own query and leaves the pool. Unheard, it would also end the process.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export function openDatabase(settings: Settings): Database {
  const pool = openPool(settings, { types, max: settings.databaseConnections });

  const db = new Kysely<Tables>({ dialect: createDialect(pool) });
  return { db, pool };
}

/** PostgreSQL's five-character SQLSTATE, or '' for any other error. */
export function sqlState(error: unknown): string {
  return (error instanceof pg.DatabaseError && error.code) || '';
}

/** Why a connection failed. Node gives no message of its own when it tried several addresses. */
export function connectionFault(error: unknown): string {
  if (error instanceof AggregateError) return connectionFault(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
