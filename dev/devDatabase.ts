import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { SetupError } from '../server/src/settings';
import { ensureDatabase, inDatabase, nameOf } from './database';

export interface DevDatabase {
  mediaDir: string;
  /** If not, load them and call `markSamplesLoaded`. */
  hasSamples: boolean;
}

async function tablesOf(client: pg.Client): Promise<string[]> {
  const { rows } = await client.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  return rows.map((row) => row.tablename);
}

async function hasOwnAccounts(client: pg.Client): Promise<boolean> {
  const { rowCount } = await client.query(
    "select from users where coalesce(email, '') not like '%@pargar.test'",
  );
  return Boolean(rowCount);
}

/**
 * Readies the database of `npm run dev`. It takes only an empty one, and marks it with the table `dev_database`:
 * on real data, the samples would be published and the bank stand-in would settle real payments.
 */
export async function prepareDevDatabase(
  url: string,
  { mediaRoot, fresh = false }: { mediaRoot: string; fresh?: boolean },
): Promise<DevDatabase> {
  const name = nameOf(url);
  await ensureDatabase(url);
  return inDatabase(url, async (client) => {
    const tables = await tablesOf(client);
    if (tables.includes('dev_database')) {
      // The folder is on record, since another clone may have filled this database.
      const [marked] = (await client.query<DevDatabase>('table dev_database')).rows;
      if (!fresh && marked?.hasSamples && existsSync(marked.mediaDir)) return marked;
      if (!fresh && tables.includes('users') && (await hasOwnAccounts(client))) {
        throw new SetupError(
          `${name} lacks its sample files: \`npm run dev -- --fresh\` empties and refills it.`,
        );
      }
      await client.query('drop schema if exists public, graphile_worker cascade');
    } else if (tables.length > 0) {
      throw new SetupError(
        `${name} holds other data than \`npm run dev\` made: name a new database in DATABASE_URL.`,
      );
    }

    const mediaDir = join(mediaRoot, name.replaceAll(/\W/g, '_'));
    await rm(mediaDir, { recursive: true, force: true });
    await client.query(`create schema if not exists public;
      create table dev_database ("mediaDir" text not null, "hasSamples" boolean not null default false)`);
    await client.query('insert into dev_database values ($1)', [mediaDir]);
    return { mediaDir, hasSamples: false };
  });
}

export async function markSamplesLoaded(url: string): Promise<void> {
  await inDatabase(url, (client) => client.query('update dev_database set "hasSamples" = true'));
}
