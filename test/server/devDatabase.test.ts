import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase, inDatabase } from '../../dev/database';
import { markSamplesLoaded, prepareDevDatabase } from '../../dev/devDatabase';

async function setUp() {
  const { url, drop } = await createThrowawayDatabase();
  const mediaRoot = await mkdtemp(join(tmpdir(), 'pargar-dev-'));
  onTestFinished(async () => void (await Promise.all([drop(), rm(mediaRoot, { recursive: true })])));
  const query = (text: string) => inDatabase(url, async (client) => (await client.query(text)).rows);
  const prepare = (options = {}) => prepareDevDatabase(url, { mediaRoot, ...options });

  async function beginLoading() {
    const { mediaDir, hasSamples } = await prepare();
    expect([hasSamples, existsSync(mediaDir)]).toEqual([false, false]);
    await mkdir(mediaDir);
    await query("create table users as select 'member@pargar.test' as email");
    return mediaDir;
  }
  return { url, query, prepare, beginLoading };
}

test('samples that were interrupted load afresh, and finished ones stay, for another clone too', async () => {
  const { url, query, prepare, beginLoading } = await setUp();
  await beginLoading();
  const mediaDir = await beginLoading();
  await markSamplesLoaded(url);
  expect(await prepare({ mediaRoot: join(mediaDir, 'other') })).toEqual({ mediaDir, hasSamples: true });
  expect(await query('table users')).toHaveLength(1);
});

test('samples whose files are gone load afresh, but erase a developer’s own account only on request', async () => {
  const { url, query, prepare, beginLoading } = await setUp();
  for (let run = 0; run < 2; run++) {
    await rm(await beginLoading(), { recursive: true });
    await markSamplesLoaded(url);
  }
  await query('insert into users values (null)');
  await expect(prepare()).rejects.toThrow('--fresh');
  expect(await query('table users')).toHaveLength(2);
  expect(await prepare({ fresh: true })).toMatchObject({ hasSamples: false });
  await expect(query('table users')).rejects.toThrow('does not exist');
});

test.each([false, true])('a database that holds other data is left alone (fresh: %s)', async (fresh) => {
  const { query, prepare } = await setUp();
  await query('create table users (email text)');
  await expect(prepare({ fresh })).rejects.toThrow('name a new database in DATABASE_URL');
  expect(await query("select tablename from pg_tables where schemaname = 'public'")).toEqual([
    { tablename: 'users' },
  ]);
});
