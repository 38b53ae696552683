import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectionFault } from '../server/src/db/connection';
import { loadEnvironment, SetupError } from '../server/src/settings';

const EXAMPLE_URL = 'postgres://user:password@host:5432/pargar_dev';

/** The development database. Tests and benchmarks make their own beside it, on the same server. */
export function devDatabaseUrl(): string {
  const url = loadEnvironment().DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/pargar_dev';
  if (!URL.canParse(url) || !url.startsWith('postgres') || !nameOf(url))
    throw new SetupError(`DATABASE_URL must be an address such as ${EXAMPLE_URL}`);
  return url;
}

export const nameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

function siblingOf(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

export async function inDatabase<T>(url: string, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 30_000 });
  await client.connect().catch((error: unknown) => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(url).host} (${connectionFault(error)}): ` +
        `start it, or set DATABASE_URL=${EXAMPLE_URL}`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database that `url` names, unless it exists. */
export function ensureDatabase(url: string): Promise<void> {
  const name = nameOf(url);
  return inDatabase(siblingOf(url, 'postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client
      .query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8' locale 'C'`)
      .catch((error: Error) => {
        throw new SetupError(
          `Cannot create ${name} (${error.message}): name a user who may in DATABASE_URL.`,
        );
      });
  });
}

async function dropDatabase(url: string): Promise<void> {
  await inDatabase(siblingOf(url, 'postgres'), (client) =>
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
