import {
  applicantRoutes,
  type ApplicationMove,
  applicationRoutes,
  careerRoutes,
  jobRoutes,
  reportRoutes,
  submissionRoutes,
} from '@pargar/contract';
import { expect, test } from 'vitest';
import type { Client } from '../../dev/apiClient';
import { DAY } from '../../server/src/clock';
import { limitRate } from '../../server/src/http/rateLimit';
import { APPLYING } from '../../server/src/modules/jobs/applications';
import { latestMovedApplication } from '../../server/src/modules/jobs/service';
import { approve, uploadDrawing, uploadPdf } from './support/content';
import { applyTo, codeOf, eventsOf, inDays, jobBoard } from './support/jobs';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();

const move = (poster: Client, params: { id: string }, body: ApplicationMove) =>
  poster.call(applicantRoutes.move, { params, body });

test('a career profile starts empty, changes a part at a time, and takes only a PDF as its CV', async () => {
  const seeker = await server.signIn();
  expect(await seeker.call(careerRoutes.get)).toMatchObject({ field: null, skills: [], cv: null });
  await seeker.call(careerRoutes.update, {
    body: { field: 'civil', skills: ['ETABS', 'ایتبس'], about: 'سلام' },
  });
  const changes = { placeCode: codeOf('یزد'), about: null };
  expect(await seeker.call(careerRoutes.update, { body: changes })).toMatchObject({
    field: 'civil',
    skills: ['ETABS'],
    ...changes,
  });
  const body = { cvUrl: (await uploadDrawing(seeker)).url };
  expect((await seeker.refusal(careerRoutes.update, { body })).fields).toEqual({ cvUrl: 'wrong_file_type' });
});

test('an application goes through its stages, and each side hears of it', async () => {
  const { poster, publish } = await jobBoard(server);
  const ad = await publish({ skills: ['AutoCAD', 'ETABS', 'Tekla'] });
  const seeker = await server.signIn('member', { displayName: 'سارا' });
  await seeker.call(careerRoutes.update, {
    body: { degree: 'bachelor', skills: ['اتوکد', 'ETABS', 'Excel'] },
  });
  const params = { id: (await applyTo(seeker, ad, 'از بهمن آماده‌ام')).id };
  await seeker.call(careerRoutes.update, { body: { degree: 'master' } });

  expect(await seeker.call(jobRoutes.get, { params: ad.params })).toMatchObject({
    heldSkills: ['AutoCAD', 'ETABS'],
    application: { ...params, status: 'sent' },
  });
  expect(await eventsOf(poster, 'application_received')).toMatchObject([{ applicantName: 'سارا' }]);
  expect(await poster.call(jobRoutes.applicants, { params: ad.params })).toMatchObject({
    job: { applicants: { sent: 1 } },
    items: [
      { person: { displayName: 'سارا' }, profile: { degree: 'bachelor' }, sharedSkills: 2, hasCv: false },
    ],
  });
  expect(await latestMovedApplication(server.ctx, seeker.id)).toBeNull();

  await poster.call(applicantRoutes.annotate, { params, body: { note: 'محرمانه' } });
  await move(poster, params, { status: 'seen' });
  await move(poster, params, { status: 'interview', message: 'شنبه ساعت ۱۰' });
  expect(
    (await poster.refusal(applicantRoutes.move, { params, body: { status: 'rejected' } })).fields,
  ).toEqual({ reason: 'required' });
  expect((await poster.refusal(applicantRoutes.move, { params, body: { status: 'seen' } })).code).toBe(
    'wrong_status',
  );
  expect((await seeker.refusal(applicantRoutes.move, { params, body: { status: 'hired' } })).code).toBe(
    'not_found',
  );
  const rejected = await move(poster, params, { status: 'rejected', reason: 'filled' });
  expect(rejected.privateNote).toBe('محرمانه');
  expect(JSON.stringify(rejected)).not.toContain(seeker.user.email);

  const followed = await seeker.call(applicationRoutes.get, { params });
  expect(followed).toMatchObject({
    rejectReason: 'filled',
    history: [
      { status: 'sent' },
      { status: 'seen' },
      { status: 'interview', message: 'شنبه ساعت ۱۰' },
      { status: 'rejected' },
    ],
  });
  expect(JSON.stringify(followed)).not.toContain('محرمانه');
  expect(await eventsOf(seeker, 'application_moved')).toMatchObject([
    { status: 'seen' },
    { status: 'interview' },
    { reason: 'filled' },
  ]);
  expect(await latestMovedApplication(server.ctx, seeker.id)).toMatchObject({ status: 'rejected' });
});

test('two taps at once make one application, and applying stops at its limit', async () => {
  const { poster, publish } = await jobBoard(server);
  const [{ params }, seeker] = [await publish(), await server.signIn()];
  const replies = await Promise.all([1, 2].map(() => seeker.send(applicationRoutes.create, { params })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await seeker.call(applicationRoutes.mine)).items).toHaveLength(1);
  expect(await eventsOf(poster, 'application_received')).toHaveLength(1);

  for (let count = 1; count < APPLYING.max; count++) await limitRate(server.ctx, APPLYING, seeker.id);
  await expect(applyTo(seeker, await publish())).rejects.toThrow('rate_limited');
});

test('a CV opens only for its owner and for an employer who holds an application', async () => {
  const [withdrawnFrom, takenDown, kept, other] = [
    await jobBoard(server),
    await jobBoard(server),
    await jobBoard(server),
    await jobBoard(server),
  ];
  const seeker = await server.signIn();
  const { cv } = await seeker.call(careerRoutes.update, { body: { cvUrl: (await uploadPdf(seeker)).url } });
  const people = {
    seeker,
    guest: server.guest,
    moderator: other.moderator,
    other: other.poster,
    withdrawnFrom: withdrawnFrom.poster,
    takenDown: takenDown.poster,
    kept: kept.poster,
  };
  async function readers() {
    const names = [];
    for (const [name, person] of Object.entries(people)) {
      const replies = await Promise.all(
        [cv!.readUrl, cv!.fileUrl, cv!.thumbUrl, cv!.previewUrl].map((url) => person.fetch(url!)),
      );
      await Promise.all(replies.map((reply) => reply.arrayBuffer()));
      if (replies.some(({ ok }) => ok)) names.push(name);
    }
    return names;
  }
  await other.publish();
  expect(await readers()).toEqual(['seeker']);

  const fraud = await takenDown.publish();
  const first = await applyTo(seeker, await withdrawnFrom.publish(), 'یادداشت');
  await applyTo(seeker, fraud);
  await applyTo(seeker, await kept.publish());
  await seeker.call(careerRoutes.update, { body: { cvUrl: null } });
  expect(await readers()).toEqual(['seeker', 'withdrawnFrom', 'takenDown', 'kept']);

  await seeker.call(applicationRoutes.withdraw, { params: first });
  // Editing the ad first must not let its poster keep the applicants.
  await takenDown.poster.call(jobRoutes.update, { params: fraud.params });
  await takenDown.moderator.call(submissionRoutes.takeDown, {
    params: fraud.params,
    body: { reason: 'کلاهبرداری' },
  });
  expect(await readers()).toEqual(['seeker', 'kept']);
  // Nor may a harmless rewording that gets approved bring them back.
  await approve(takenDown.moderator, await takenDown.poster.call(jobRoutes.update, { params: fraud.params }));
  expect(await readers()).toEqual(['seeker', 'kept']);
  expect(await withdrawnFrom.poster.call(applicantRoutes.get, { params: first })).toMatchObject({
    status: 'withdrawn',
    note: null,
    cv: null,
  });
  expect((await takenDown.poster.call(jobRoutes.applicants, { params: fraud.params })).items).toEqual([]);
  expect(await eventsOf(seeker, 'job_ended')).toMatchObject([{ ending: 'taken_down' }]);
});

test('closing tells everyone still waiting, who can still read the ad and be answered', async () => {
  const { poster, publish } = await jobBoard(server);
  const { params, body } = await publish();
  const seekers = await Promise.all([1, 2, 3].map(() => server.signIn()));
  const [unread, invited, refused] = await Promise.all(seekers.map((seeker) => applyTo(seeker, params)));
  await move(poster, invited!, { status: 'interview' });
  await move(poster, refused!, { status: 'rejected', reason: 'distance' });
  await poster.call(jobRoutes.close, { params });
  await poster.call(jobRoutes.close, { params });

  const told = await Promise.all(seekers.map(async (seeker) => (await eventsOf(seeker, 'job_ended')).length));
  expect(told).toEqual([1, 1, 0]);
  expect((await poster.call(jobRoutes.mine)).items[0]?.applicants).toEqual({
    closed: 1,
    interview: 1,
    rejected: 1,
  });
  expect(
    (await poster.call(jobRoutes.applicants, { params, query: { status: 'closed' } })).items,
  ).toMatchObject([{ id: unread!.id }]);
  expect((await seekers[0]!.call(jobRoutes.get, { params })).state).toBe('closed');
  expect((await server.guest.refusal(jobRoutes.get, { params })).status).toBe(404);
  await expect(applyTo(await server.signIn(), params)).rejects.toThrow('job_closed');
  expect((await move(poster, unread!, { status: 'hired' })).status).toBe('hired');

  await seekers[1]!.call(applicationRoutes.withdraw, { params: invited! });
  expect(await eventsOf(poster, 'application_withdrawn')).toHaveLength(1);
  await poster.call(jobRoutes.update, { params, body: { body: 'بررسی‌نشده' } });
  expect(await seekers[0]!.call(jobRoutes.get, { params })).toMatchObject({ state: 'closed', body });
});

test('applicants keep the approved words through edits and a rejection, and never get the others', async () => {
  const { poster, moderator, publish } = await jobBoard(server);
  const [{ params, title, body }, seeker] = [await publish({ internship: true }), await server.signIn()];
  await applyTo(seeker, params);
  const unreviewed = { title: 'بررسی‌نشده', body: 'بررسی‌نشده', skills: ['بررسی‌نشده'], internship: false };
  await poster.call(jobRoutes.update, { params, body: unreviewed });
  const { version } = await poster.call(jobRoutes.update, { params, body: { city: 'بررسی‌نشده' } });
  await moderator.call(submissionRoutes.reject, { params, body: { version, reason: 'بررسی‌نشده' } });

  const kept = await seeker.call(jobRoutes.get, { params });
  expect(kept).toMatchObject({ state: 'paused', title, body, forStudents: true });
  expect(JSON.stringify(kept)).not.toContain('بررسی‌نشده');
  expect(await poster.call(jobRoutes.get, { params })).toMatchObject({ ...unreviewed, state: 'rejected' });

  await approve(moderator, await poster.call(jobRoutes.update, { params, body: { title, body: 'تازه' } }));
  await poster.call(jobRoutes.update, { params, body: unreviewed });
  await poster.call(submissionRoutes.withdraw, { params });
  expect(await seeker.call(jobRoutes.get, { params })).toMatchObject({ state: 'closed', body: 'تازه' });
  expect(await eventsOf(seeker, 'job_ended')).toMatchObject([{ title, ending: 'closed' }]);
});

test('an applicant can report an ad that has closed, and its takedown warns those who were hired', async () => {
  const { poster, moderator, publish } = await jobBoard(server);
  const [{ params }, seeker] = [await publish(), await server.signIn()];
  const application = await applyTo(seeker, params);
  await move(poster, application, { status: 'hired' });
  await poster.call(jobRoutes.close, { params });

  const body = { targetType: 'job', targetId: params.id, concern: 'fraud' } as const;
  expect((await (await server.signIn()).refusal(reportRoutes.create, { body })).status).toBe(404);
  const { caseId } = await seeker.call(reportRoutes.create, { body });
  await moderator.call(reportRoutes.takeDown, { params: { id: caseId }, body: { reason: 'کلاهبرداری' } });
  expect(await eventsOf(seeker, 'job_ended')).toMatchObject([{ ending: 'taken_down' }]);
  expect((await poster.refusal(applicantRoutes.get, { params: application })).status).toBe(404);
});

test('an application outlives its deleted ad, and awaits no interview result that cannot come', async () => {
  const { poster, publish } = await jobBoard(server);
  const [{ params, title }, seeker] = [await publish(), await server.signIn()];
  await move(poster, await applyTo(seeker, params), { status: 'interview' });
  await poster.call(jobRoutes.remove, { params });
  expect((await seeker.call(applicationRoutes.mine)).items).toMatchObject([
    { jobId: null, jobTitle: title, status: 'closed' },
  ]);
  expect(await eventsOf(seeker, 'job_ended')).toMatchObject([{ ending: 'deleted' }]);
});

test('a renewal in review keeps its applicants waiting past the old last day, and a refused one does not', async () => {
  const { poster, moderator, publish } = await jobBoard(server);
  const [{ params }, seeker] = [await publish({ expiresAt: inDays(server, 1) }), await server.signIn()];
  await applyTo(seeker, params);
  const { version } = await poster.call(jobRoutes.renew, { params, body: { expiresAt: inDays(server, 60) } });
  async function endingsLater() {
    await server.pass(2 * DAY);
    return eventsOf(seeker, 'job_ended');
  }
  expect(await endingsLater()).toEqual([]);
  await moderator.call(submissionRoutes.reject, { params, body: { version, reason: 'تکراری' } });
  expect(await endingsLater()).toMatchObject([{ ending: 'expired' }]);
  expect((await seeker.call(jobRoutes.get, { params })).state).toBe('expired');
});
