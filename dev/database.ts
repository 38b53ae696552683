import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectionFault } from '../server/src/db/connection';
import { loadEnvironment, SetupError } from '../server/src/settings';

/** The development database. Tests and benchmarks make their own beside it, on the same server. */
export function devDatabaseUrl(): string {
  return loadEnvironment().DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/pargar_dev';
}

const nameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

function siblingOf(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

async function onServerOf<T>(url: string, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({
    connectionString: siblingOf(url, 'postgres'),
    connectionTimeoutMillis: 30_000,
  });
  await client.connect().catch((error: unknown) => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(url).host} (${connectionFault(error)}): ` +
        'start it, or set DATABASE_URL=postgres://user:password@host:5432/pargar_dev',
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database that `url` names, unless it exists. Resolves to whether it is new. */
export function ensureDatabase(url: string): Promise<boolean> {
  return onServerOf(url, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [nameOf(url)]);
    if (rowCount) return false;
    await client.query(
      `create database ${pg.escapeIdentifier(nameOf(url))} template template0 encoding 'UTF8' locale 'C'`,
    );
    return true;
  });
}

export async function dropDatabase(url: string): Promise<void> {
  await onServerOf(url, (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(nameOf(url))} with (force)`),
  );
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database with a name of its own. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const url = siblingOf(devDatabaseUrl(), `pargar_tmp_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
