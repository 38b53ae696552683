import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import { SetupError } from '../settings';
import { connectionFault, type Database } from './connection';
import { migrations } from './migrations';

const steps = Object.fromEntries(
  Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(statements).execute(db)) },
  ]),
);

/** Brings our tables and the task queue's up to date. Processes that start together take turns. */
export async function migrate({ db, pool }: Database): Promise<void> {
  const turn = await pool.connect().catch((error: unknown) => {
    throw new SetupError(`Cannot open the database (${connectionFault(error)}): check DATABASE_URL.`);
  });
  try {
    const { rows } = await turn.query<{ server_encoding: string }>('show server_encoding');
    if (rows[0]?.server_encoding !== 'UTF8') {
      throw new SetupError(
        "The database cannot hold Persian: create it with TEMPLATE template0 ENCODING 'UTF8'.",
      );
    }
    await turn.query("select pg_advisory_lock(hashtext('pargar.migrate'))");
    await runMigrations({ pgPool: pool });
    const provider = { getMigrations: async () => steps };
    const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
    if (/executed migration .* is missing/.test(String(error))) {
      throw new SetupError('A newer release has migrated this database: run that one, or restore a backup.');
    }
    if (error) throw error;
  } finally {
    // Closing the connection frees the lock, whatever went wrong.
    turn.release(true);
  }
}
