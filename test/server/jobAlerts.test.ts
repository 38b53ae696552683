import {
  jobAlertRoutes,
  type JobCriteria,
  jobLimits,
  jobRoutes,
  savedJobRoutes,
  searchRoutes,
} from '@pargar/contract';
import { endOfTehranDay } from '@pargar/persian';
import { afterEach, expect, test, vi } from 'vitest';
import { type Client, createClient } from '../../dev/apiClient';
import { DAY, HOUR, MINUTE } from '../../server/src/clock';
import { approve } from './support/content';
import { applyTo, eventsOf, inDays, jobBoard } from './support/jobs';
import { serverForFile } from './support/serverForFile';
import { startTestServer } from './support/testServer';

const server = await serverForFile();

const watch = (seeker: Client, criteria: JobCriteria, email = false) =>
  seeker.call(jobAlertRoutes.create, { body: { criteria, email } });

async function nextMorning(on = server) {
  await on.pass(DAY);
}

afterEach(() => void vi.unstubAllEnvs());

test('a new match reaches the inbox once, whatever number of alerts, edits and renewals', async () => {
  const { poster, moderator, publish } = await jobBoard(server);
  const [seeker, latecomer] = [await server.signIn(), await server.signIn()];
  for (const person of [seeker, poster]) await watch(person, { q: 'اتوکد' });
  await watch(seeker, { categoryId: 'job-design' });
  const { params } = await publish({ categoryId: 'job-design-2', skills: ['AutoCAD'] });
  await publish({ title: 'بی‌ربط' });
  await watch(latecomer, { q: 'اتوکد' });
  await server.runDueTasks();
  await approve(moderator, await poster.call(jobRoutes.update, { params }));
  await server.runDueTasks();
  expect(await eventsOf(latecomer, 'job_matched')).toEqual([]);

  await approve(
    moderator,
    await poster.call(jobRoutes.renew, { params, body: { expiresAt: inDays(server, 60) } }),
  );
  await server.runDueTasks();
  expect(await eventsOf(seeker, 'job_matched')).toMatchObject([{ jobId: params.id }]);
  expect(await eventsOf(latecomer, 'job_matched')).toHaveLength(1);
  expect(await eventsOf(poster, 'job_matched')).toEqual([]);
});

test('one search is saved once, needs a filter, and needs an address for e-mail', async () => {
  const seeker = await server.signIn('member', { phone: '+989120000077' });
  const first = await watch(seeker, { kind: ['part', 'full'], student: false });
  expect(await watch(seeker, { kind: ['full', 'part'], q: ' ', days: 3 })).toEqual(first);
  await expect(watch(seeker, { days: 3 })).rejects.toThrow('too_few');
  await expect(watch(seeker, { amrieh: true }, true)).rejects.toThrow('email_missing');
  for (let count = 1; count < jobLimits.alerts; count++) await watch(seeker, { minPay: count });
  await expect(watch(seeker, { amrieh: true })).rejects.toThrow('too_many_alerts');
  await seeker.call(jobAlertRoutes.remove, { params: first });
  expect((await seeker.call(jobAlertRoutes.list)).items).toHaveLength(jobLimits.alerts - 1);
});

test('the daily e-mail lists each open match once, and only a POST to its link stops it', async () => {
  const { poster, publish } = await jobBoard(server);
  const seeker = await server.signIn();
  const mails = () => server.mail.sentTo(seeker.user.email!);
  const publishMatch = async (title: string) => {
    const ad = await publish({ categoryId: 'job-hse-1', title });
    await server.runDueTasks();
    return ad;
  };
  await watch(seeker, { categoryId: 'job-hse' }, true);
  await watch(seeker, { categoryId: 'job-hse-1' }, true);
  await publishMatch('افسر <b>ایمنی</b>');
  await poster.call(jobRoutes.close, { params: (await publishMatch('پرشده')).params });

  server.mail.down = true;
  await expect(nextMorning()).rejects.toThrow('down');
  server.mail.down = false;
  await nextMorning();
  await nextMorning();
  expect(mails()).toHaveLength(1);
  const { subject, html, text, headers } = mails()[0]!;
  expect(subject).toContain('۱ آگهی');
  expect(html).toContain('افسر &lt;b&gt;ایمنی');

  const link = new URL(headers!['List-Unsubscribe']!.slice(1, -1));
  expect(text).toContain(link.href);
  const mailed = async () => (await seeker.call(jobAlertRoutes.list)).items.map(({ email }) => email);
  expect(await (await server.guest.fetch(link.pathname)).text()).toContain('method="post"');
  await server.guest.fetch(link.pathname, { method: 'HEAD' });
  expect((await server.guest.fetch(`${link.pathname}x`, { method: 'POST' })).status).toBe(404);
  expect(await mailed()).toEqual([true, true]);

  await publishMatch('کارشناس ایمنی');
  await server.guest.fetch(link.pathname, {
    method: 'POST',
    body: new URLSearchParams(headers!['List-Unsubscribe-Post']),
  });
  await nextMorning();
  expect([await mailed(), mails().length]).toEqual([[false, false], 1]);
  expect(await eventsOf(seeker, 'job_matched')).toHaveLength(3);
});

test('the poster is reminded once before the last day', async () => {
  const { poster, publish } = await jobBoard(server);
  await publish({ expiresAt: inDays(server, 6) });
  await nextMorning();
  expect(await eventsOf(poster, 'job_expiring')).toEqual([]);
  for (let day = 0; day < 4; day++) await nextMorning();
  expect(await eventsOf(poster, 'job_expiring')).toHaveLength(1);
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  'in %s too, an ad leaves lists, search and alerts when its last day ends in Tehran',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    const abroad = await startTestServer();
    try {
      const database = new URL(abroad.environment.DATABASE_URL).pathname.slice(1);
      await abroad.pool.query(`alter database ${database} set timezone = '${zone}'`);
      // Only new connections take the setting.
      const guest = createClient((await abroad.startPeer()).url);
      const { clock } = abroad;
      const { poster, publish } = await jobBoard(abroad);
      const [seeker, applicant] = [await abroad.signIn(), await abroad.signIn()];
      await watch(seeker, { q: 'متره' }, true);
      const expiresAt = inDays(abroad, 2);
      const { params } = await publish({ expiresAt });
      await abroad.runDueTasks();
      await seeker.call(savedJobRoutes.save, { params });
      await applyTo(applicant, params);
      await publish({ expiresAt });

      const sightings = async () => [
        (await guest.call(jobRoutes.list)).items.length,
        (await guest.call(jobRoutes.list, { query: { city: 'اصفهان', sort: 'pay' } })).items.length,
        (await guest.call(jobRoutes.counts, { query: { q: 'متره' } })).count,
        (await guest.call(searchRoutes.search, { query: { q: 'متره' } })).groups[0]?.items.length ?? 0,
      ];
      clock.advanceTo(new Date(endOfTehranDay(expiresAt).getTime() - 5 * MINUTE));
      expect(await sightings()).toEqual([2, 2, 2, 2]);
      clock.advanceTo(endOfTehranDay(expiresAt));
      expect(await sightings()).toEqual([0, 0, 0, 0]);
      expect((await seeker.refusal(jobRoutes.get, { params })).status).toBe(404);
      expect((await seeker.call(savedJobRoutes.list)).items).toMatchObject([{ version: null }]);

      clock.advance(HOUR);
      await abroad.runDueTasks();
      expect([(await eventsOf(seeker, 'job_matched')).length, abroad.mail.sent]).toEqual([1, []]);
      expect(await eventsOf(applicant, 'job_ended')).toMatchObject([{ ending: 'expired' }]);
      expect(await eventsOf(poster, 'job_expired')).toHaveLength(2);
      for (const reader of [poster, applicant])
        expect((await reader.call(jobRoutes.get, { params })).state).toBe('expired');
    } finally {
      await abroad.stop();
    }
  },
);
