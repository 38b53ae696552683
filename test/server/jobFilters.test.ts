import { gzipSync } from 'node:zlib';
import {
  degrees,
  jobAlertRoutes,
  type JobCriteria,
  jobKinds,
  jobLimits,
  jobRoutes,
  jobSorts,
  militaryStatuses,
  NO_TERMS,
  suitsStudents,
} from '@pargar/contract';
import { daysBetween, placeByCode, tehranDay } from '@pargar/persian';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadAds } from '../../bench/support/loadAds';
import type { WrittenAd } from '../../server/src/db/tables/jobs';
import { codeOf, eventsOf, jobBoard, millions } from './support/jobs';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { guest } = server;
// More than a short page walks, so that both ways of finding matches are used.
await loadAds(server, 3000);
const stored = () => server.db.selectFrom('jobs').selectAll().execute();

const PAY_STEP = millions(35);
const statedTop = ({ pay }: WrittenAd) =>
  pay?.kind === 'range' ? pay.max : pay?.kind === 'floor' ? pay.min : 0;

/** The rules as the manual words them, on what the poster wrote. */
function passes(ad: WrittenAd & { publishedAt: string | null }, asked: JobCriteria) {
  const {
    categoryId,
    placeCode = [],
    province = [],
    kind = [],
    minPay,
    experience,
    degree,
    military,
    days,
  } = asked;
  const statesPay = ad.pay !== null && ad.pay.kind !== 'negotiable';
  return [
    !asked.q || ad.skills.includes(asked.q),
    !categoryId || ad.categoryId === categoryId || ad.categoryId.startsWith(`${categoryId}-`),
    placeCode.length + province.length === 0 ||
      placeCode.includes(ad.placeCode!) ||
      province.includes(placeByCode(ad.placeCode!)!.provinceId),
    kind.length === 0 || [ad.kind, ...ad.otherKinds].some((each) => kind.includes(each)),
    !asked.student || suitsStudents(ad),
    !asked.internship || ad.internship,
    !asked.amrieh || ad.amrieh,
    !minPay || statedTop(ad) >= minPay || (asked.negotiable && !statesPay),
    experience === undefined || (ad.minExperience ?? 0) <= experience,
    !degree || !ad.minDegree || degrees.indexOf(ad.minDegree) <= degrees.indexOf(degree),
    !military || ad.military.length === 0 || ad.military.includes(military),
    days === undefined || daysBetween(tehranDay(ad.publishedAt!), tehranDay(server.clock.now())) <= days,
  ].every(Boolean);
}

const sometimes = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, value);
const someOf = <T>(...values: T[]) => sometimes(fc.subarray(values));
const criteria = fc.record({
  q: sometimes(fc.constant('ETABS')),
  categoryId: sometimes(fc.constantFrom('job-electrical', 'job-electrical-1', 'job-civil', 'job-it')),
  placeCode: someOf(codeOf('تهران'), codeOf('تبریز')),
  province: someOf('isfahan' as const, 'east-azerbaijan' as const),
  kind: someOf(...jobKinds),
  student: sometimes(fc.boolean()),
  internship: sometimes(fc.boolean()),
  amrieh: sometimes(fc.boolean()),
  minPay: sometimes(fc.constantFrom(PAY_STEP, 2 * PAY_STEP)),
  negotiable: fc.boolean(),
  experience: sometimes(fc.nat(7)),
  degree: sometimes(fc.constantFrom(...degrees)),
  military: sometimes(fc.constantFrom(...militaryStatuses)),
  days: sometimes(fc.constantFrom(1, 7, 30)),
});

async function firstPages(query: object, pages: number) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await guest.call(jobRoutes.list, { query: { ...query, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && --pages > 0);
  return ids;
}

test('any mixture of filters, under any sort, gives the right ads in order, and the right count', async () => {
  const ads = await stored();
  await fc.assert(
    fc.asyncProperty(
      criteria,
      fc.constantFrom(...jobSorts),
      fc.constantFrom(1, 3, 20),
      async (asked, sort, limit) => {
        fc.pre(!asked.q || sort !== 'relevance');
        const rank = (ad: (typeof ads)[number]) =>
          ({ pay: ad.payKey, newest: 0, relevance: Number(ad.categoryId.startsWith('job-hse')) })[sort];
        const expected = ads
          .filter((ad) => passes(ad, asked))
          .sort((a, b) => rank(b) - rank(a) || b.seq! - a.seq!);
        expect(await firstPages({ ...asked, sort, limit, field: 'hse' }, 3)).toEqual(
          expected.slice(0, 3 * limit).map(({ id }) => id),
        );
        expect((await guest.call(jobRoutes.counts, { query: asked })).count).toBe(
          Math.min(expected.length, jobLimits.counted + 1),
        );
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});

test('alerts match by the same rules', async () => {
  const { publish } = await jobBoard(server);
  const searches = fc
    .sample(criteria, { seed: 7, numRuns: 25 })
    .map((asked) => ({ ...asked, days: undefined, experience: asked.experience ?? 20 }));
  const seekers = await Promise.all(searches.map(() => server.signIn()));
  for (const [index, seeker] of seekers.entries())
    await seeker.call(jobAlertRoutes.create, { body: { criteria: searches[index]! } });

  const published = [];
  for (const ad of (await stored()).filter(({ seq }) => seq! <= 30)) published.push(await publish(ad));
  await server.runDueTasks();
  let matches = 0;
  for (const [index, seeker] of seekers.entries()) {
    const expected = published.filter((ad) => passes(ad, searches[index]!)).map(({ id }) => id);
    const told = (await eventsOf(seeker, 'job_matched')).map((event) => 'jobId' in event && event.jobId);
    expect(told.sort()).toEqual(expected.sort());
    matches += expected.length;
  }
  expect(matches).toBeGreaterThan(50);
});

test('when nothing matches, the filters that stand in the way are named', async () => {
  const query = { categoryId: 'job-electrical', internship: true, minPay: millions(80) };
  const { count, without } = await guest.call(jobRoutes.counts, { query });
  expect([count, without.map(({ filter }) => filter).sort()]).toEqual([0, ['internship', 'pay']]);
  expect(without[0]!.count).toBeGreaterThanOrEqual(without[1]!.count);
});

test('the labour-law wage sorts and filters as its amount', async () => {
  const { items } = await guest.call(jobRoutes.list, {
    query: { student: true, minPay: millions(10), limit: 50 },
  });
  expect(new Set(items.map(({ pay }) => pay?.kind))).toEqual(new Set(['range', 'floor', 'statutory']));
});

test('a page is under 5 KB compressed', async () => {
  expect(gzipSync(await (await guest.send(jobRoutes.list)).text()).length).toBeLessThan(5000);
});

test.each([
  [{}, false],
  [{ internship: true }, true],
  [{ minExperience: 0 }, true],
  [{ otherKinds: ['part'] }, true],
  [{ otherKinds: ['part'], minExperience: 2 }, false],
  [{ minExperience: 0, licence: 'third' }, false],
  [{ minExperience: 0, military: ['completed', 'exempt'] }, false],
  [{ minExperience: 0, military: ['completed', 'studying'] }, true],
  [{ amrieh: true, military: ['liable'] }, true],
] as [Partial<WrittenAd>, boolean][])('%j suits students: %s', (terms, suits) => {
  expect(suitsStudents({ ...NO_TERMS, kind: 'full', ...terms })).toBe(suits);
});
