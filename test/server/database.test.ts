import { jobRoutes } from '@pargar/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { transaction } from '../../server/src/context';
import type { Db } from '../../server/src/db/connection';
import type { Slots } from '../../server/src/db/fixedQuery';
import { fixedList, keysetPage } from '../../server/src/http/paging';
import { jobBoard } from './support/jobs';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();

test('every foreign key starts an index, so that no deletion scans a table', async () => {
  // Only a migration deletes a category.
  const { rows } = await server.pool.query(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and confrelid <> 'categories'::regclass
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);
  expect(rows).toEqual([]);
});

test('columns and subqueries come back in camelCase, and stored JSON as it was stored', async () => {
  const { rows } = await sql`
    select 1 as ${sql.id('ownId')}, null as no_value, '[{"in_subquery": {"and_deeper": 2}}]'::json as its_rows,
      '{"as_given": 3}'::jsonb as stored`.execute(server.db);
  expect(rows).toEqual([
    { ownId: 1, noValue: null, itsRows: [{ inSubquery: { andDeeper: 2 } }], stored: { as_given: 3 } },
  ]);
});

test('a fixed list pages as a built one does, with each call’s own values, and inside a transaction', async () => {
  for (const displayName of ['سارا', 'سارا', 'نیما', 'سارا']) await server.signIn('member', { displayName });
  const people = (db: Db) => db.selectFrom('users').select('id');
  const named = fixedList(
    (db: Db, slot: Slots<{ name: string }>) => people(db).where('displayName', '=', slot('name')),
    ['createdAt', 'id'],
  );

  const first = await named(server.db, { limit: 2 }, { name: 'سارا' });
  for (const page of [{ limit: 2 }, { limit: 5, cursor: first.nextCursor! }]) {
    expect(await named(server.db, page, { name: 'سارا' })).toEqual(
      await keysetPage(people(server.db).where('displayName', '=', 'سارا'), page, ['createdAt', 'id']),
    );
  }
  await transaction(server.ctx, async ({ db }) => {
    await db.deleteFrom('users').where('displayName', '=', 'نیما').execute();
    expect((await named(db, { limit: 5 }, { name: 'نیما' })).items).toHaveLength(0);
    expect((await named(server.db, { limit: 5 }, { name: 'نیما' })).items).toHaveLength(1);
  });
});

test('a compressed list shows each change at once', async () => {
  const { publish } = await jobBoard(server);
  for (let count = 0; count < 3; count++) await publish();
  for (const title of ['مهندس ناظر 🏗', 'مهندس طراح 🏗']) {
    await publish({ title });
    for (let again = 0; again < 2; again++) {
      const response = await server.guest.send(jobRoutes.list, { query: { limit: 3 } });
      expect(response.headers.get('content-encoding')).toBe('gzip');
      expect((await response.json()).items[0].title).toBe(title);
    }
  }
});
