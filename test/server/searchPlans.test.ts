import { foldKey, parseQuery, textMatcher } from '@pargar/persian';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { generateAd, PLANTED } from '../../bench/support/ads';
import { loadAds } from '../../bench/support/loadAds';
import { jobSearch } from '../../server/src/modules/jobs/search';
import { searchVector } from '../../server/src/modules/search/service';
import { serverForFile } from './support/serverForFile';

// Enough ads that some pages come from scanning the list, some from the index, and some from both.
const COUNT = 3000;
const server = await serverForFile();
await loadAds(server, COUNT, ({ title, body }) => ({ search: searchVector({ title, body }) }));
const ads = Array.from({ length: COUNT }, (_, index) => {
  const ad = generateAd(index, COUNT);
  return {
    ...ad,
    seq: index + 1,
    inTitle: textMatcher(ad.title),
    anywhere: textMatcher(`${ad.title}\n${ad.body}`),
  };
});

async function allPages(q: string, city: string | undefined, keys, options?) {
  const list = server.db
    .selectFrom('jobs')
    .select('seq')
    .where('status', '=', 'published')
    .$if(Boolean(city), (query) => query.where('city', '=', city));
  const found = [];
  let cursor;
  do {
    const page = await jobSearch.page(server.ctx, list, { q, cursor, limit: 50 }, keys, options);
    found.push(...page.items.map(({ seq }) => seq));
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}

test.each([
  [PLANTED.rare],
  [PLANTED.old],
  [PLANTED.apart.join(' ')],
  ['مهندس برق'],
  ['برنامهنویس با سابقه'],
  ['دار اتوکد'],
  ['بیمه', 'تهران'],
  ['بیمه', 'کرج'],
])('%s (%s): the pages hold every match once, in order', async (q, city?) => {
  const query = parseQuery(q);
  const matches = ads.filter((ad) => ad.anywhere(query) && (!city || ad.place.name === city)).reverse();
  const sortedBy = (key) => matches.toSorted((a, b) => key(b) - key(a)).map(({ seq }) => seq);

  const relevance = (ad) => Number(foldKey(ad.title) === query.key) + Number(ad.inTitle(query));
  expect(await allPages(q, city, ['seq'])).toEqual(sortedBy(relevance));
  expect(await allPages(q, city, [sql`length(title)`, 'seq'], { ranked: false })).toEqual(
    sortedBy((ad) => ad.title.length),
  );
});
