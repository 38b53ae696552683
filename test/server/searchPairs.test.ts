import { parseQuery, textMatcher } from '@pargar/persian';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { DIFFERENT_PAIRS, MATCHING_PAIRS } from '../../packages/persian/src/testing/searchPairs';
import { searchStage } from './support/search';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { publish, search, titles, clear } = await searchStage(server);
beforeEach(async () => void (await clear()));

test('the database has the C locale', async () => {
  const { rows } = await sql`select datctype from pg_database where datname = current_database()`.execute(
    server.db,
  );
  expect(rows).toEqual([{ datctype: 'C' }]);
});

test.each(MATCHING_PAIRS)('%s: %j finds %j as the only ad, uncorrected', async (_kind, query, title) => {
  await publish(title);
  expect(await search(query, { section: 'job' })).toEqual({
    groups: [{ section: 'job', items: [expect.anything()], nextCursor: null }],
  });
});

test.each(DIFFERENT_PAIRS)('%s: %j does not find %j, even by correction', async (_kind, query, title) => {
  await publish(title);
  expect(await titles(query)).toEqual([]);
});

test('among all the texts, each query finds just what the matcher on the phone does', async () => {
  const pairs = [...MATCHING_PAIRS, ...DIFFERENT_PAIRS];
  const ads = [];
  for (const body of new Set(pairs.map(([, , text]) => text))) {
    ads.push({ id: (await publish('…', { body })).id, matches: textMatcher(`استخدام\n${body}`) });
  }
  for (const [, q] of pairs) {
    const { groups, correctedQuery } = await search(q, { section: 'job', limit: 50 });
    const expected = ads.filter(({ matches }) => matches(parseQuery(correctedQuery ?? q))).reverse();
    expect(groups[0]?.items.map(({ id }) => id) ?? [], q).toEqual(expected.slice(0, 50).map(({ id }) => id));
  }
});
