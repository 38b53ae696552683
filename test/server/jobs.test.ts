import { type JobInput, jobRoutes } from '@pargar/contract';
import { addDays, endOfTehranDay, tehranDay } from '@pargar/persian';
import { expect, test } from 'vitest';
import { HOUR } from '../../server/src/clock';
import { approve } from './support/content';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { guest } = server;
const [poster, moderator] = [await server.signIn(), await server.signIn('moderator')];

const inDays = (days: number) => addDays(tehranDay(server.clock.now()), days);
const submitJob = (given: Partial<JobInput>) =>
  poster.call(jobRoutes.create, {
    body: {
      categoryId: 'job-civil-4',
      title: 'کارشناس دفتر فنی',
      employer: 'سازه‌پردازان زاینده‌رود',
      city: 'اصفهان',
      kind: 'full',
      body: 'تهیهٔ صورت‌وضعیت و متره',
      expiresAt: inDays(30),
      ...given,
    },
  });
const listed = async (query: object) =>
  (await guest.call(jobRoutes.list, { query })).items.map((job) => job.id);

test('an approved ad is found by its field, and by its city however that is spelt', async () => {
  const job = await submitJob({ city: 'شاهین‌شهر' });
  const query = { categoryId: 'job-civil', city: 'شاهين شهر' };
  expect([job.status, await listed(query)]).toEqual(['pending', []]);
  await approve(moderator, job);
  expect(await listed(query)).toEqual([job.id]);
  expect(await listed({ ...query, categoryId: 'job-electrical' })).toEqual([]);
});

test('an ad lasts to the end of its last day in Tehran', async () => {
  await expect(submitJob({ expiresAt: inDays(-1) })).rejects.toThrow('in_the_past');
  const job = await submitJob({ city: 'یزد', expiresAt: inDays(2) });
  const params = { id: job.id };
  await approve(moderator, job);
  server.clock.advanceTo(new Date(new Date(endOfTehranDay(job.expiresAt)).getTime() - HOUR));
  expect(await listed({ city: 'یزد' })).toEqual([job.id]);
  server.clock.advance(HOUR);
  expect(await listed({ city: 'یزد' })).toEqual([]);
  expect((await guest.refusal(jobRoutes.get, { params })).status).toBe(404);
  expect((await poster.call(jobRoutes.get, { params })).id).toBe(job.id);
});
