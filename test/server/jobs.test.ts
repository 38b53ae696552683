import {
  applicationRoutes,
  employerRoutes,
  jobLimits,
  jobRoutes,
  NO_TERMS,
  savedJobRoutes,
  submissionRoutes,
} from '@pargar/contract';
import { beforeEach, expect, test } from 'vitest';
import { limitRate } from '../../server/src/http/rateLimit';
import { POSTING } from '../../server/src/modules/jobs/posting';
import { approve, uploadImage } from './support/content';
import { applyTo, codeOf, inDays, jobBoard, millions, plainAd } from './support/jobs';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { guest } = server;
const listed = async (query = {}) => (await guest.call(jobRoutes.list, { query })).items.map(({ id }) => id);

beforeEach(async () => void (await server.db.deleteFrom('submissions').execute()));

test('an ad with only the required fields is found, once approved, by its field and its city however spelt', async () => {
  const { submit, moderator } = await jobBoard(server);
  const ad = await submit({ city: 'شاهين شهر' });
  expect(ad).toMatchObject({ ...NO_TERMS, state: 'pending', placeCode: codeOf('شاهین‌شهر') });
  const query = { categoryId: 'job-civil', city: 'شاهینشهر' };
  expect(await listed(query)).toEqual([]);
  await approve(moderator, ad);
  expect(await listed(query)).toEqual([ad.id]);
  expect(await listed({ province: 'isfahan' })).toEqual([ad.id]);
  expect(await listed({ ...query, categoryId: 'job-electrical' })).toEqual([]);
});

test('a city that is no known place is matched as text, and an edit of the city moves the ad', async () => {
  const { publish, poster, moderator } = await jobBoard(server);
  const [site, region] = [
    await publish({ city: 'کارگاه سد کوهرنگ' }),
    await publish({ city: 'استان گیلان' }),
  ];
  expect(await listed({ city: 'كارگاه سدكوهرنگ' })).toEqual([site.id]);
  expect(await listed({ province: 'gilan' })).toEqual([region.id]);

  const { params } = await publish({ placeCode: codeOf('یزد') });
  await approve(moderator, await poster.call(jobRoutes.update, { params, body: { city: 'کرج' } }));
  expect([await listed({ city: 'یزد' }), await listed({ placeCode: codeOf('کرج') })]).toEqual([
    [],
    [params.id],
  ]);
});

test('bad input is refused on its field, and large pay is kept exactly', async () => {
  const { poster, publish } = await jobBoard(server);
  const faults = async (given: object) =>
    (await poster.refusal(jobRoutes.create, { body: { ...plainAd(server), ...given } })).fields;
  const pay = { kind: 'range', basis: 'net', min: 2 ** 31 + 1, max: 9_007_199_254_741 } as const;
  expect(await faults({ expiresAt: inDays(server, -1) })).toEqual({ expiresAt: 'in_the_past' });
  expect(await faults({ pay: { ...pay, max: pay.min - 1 } })).toEqual({ 'pay.max': 'below_minimum' });
  expect(await faults({ pay: { kind: 'floor', min: 5 } })).toEqual({ 'pay.basis': 'required' });
  expect(await faults({ placeCode: 7 })).toEqual({ placeCode: 'not_found' });
  expect(await faults({ categoryId: 'material-civil' })).toEqual({ categoryId: 'not_found' });
  expect((await guest.refusal(jobRoutes.list, { query: { placeCode: 7 } })).fields).toEqual({
    'placeCode.0': 'not_found',
  });
  for (const query of [
    { cursor: 'eA' },
    { cursor: 'eA', student: true },
    { cursor: '~eA', field: 'it' },
    { cursor: 'MQ', sort: 'pay' },
  ]) {
    expect((await guest.refusal(jobRoutes.list, { query })).code).toBe('invalid_cursor');
  }

  const ad = await publish({
    pay,
    skills: ['اتوکد', 'Auto CAD', 'ETABS'],
    otherKinds: ['remote', 'full', 'remote'],
  });
  expect(await guest.call(jobRoutes.get, { params: ad.params })).toMatchObject({
    pay,
    skills: ['اتوکد', 'ETABS'],
    otherKinds: ['remote'],
  });
  expect([await listed({ minPay: pay.max }), await listed({ minPay: pay.max + 1 })]).toEqual([[ad.id], []]);
});

test('an approved edit keeps the ad in its place; a renewal, or an edit after closing, is a new publication', async () => {
  const { publish, poster, moderator } = await jobBoard(server);
  const [older, newer] = [
    await publish({ pay: { kind: 'floor', min: millions(30), basis: 'net' }, amrieh: true }),
    await publish(),
  ];
  const { params } = older;
  await applyTo(await server.signIn(), older);

  const edited = await poster.call(jobRoutes.update, { params, body: { title: 'سرپرست دفتر فنی' } });
  expect(edited).toMatchObject({ state: 'pending', pay: older.pay, amrieh: true });
  expect(await listed()).toEqual([newer.id]);
  await approve(moderator, edited);
  expect(await listed()).toEqual([newer.id, older.id]);

  const renewed = await poster.call(jobRoutes.renew, { params, body: { expiresAt: inDays(server, 60) } });
  expect(await listed()).toEqual([newer.id]);
  await approve(moderator, renewed);
  expect(await listed()).toEqual([older.id, newer.id]);
  expect((await poster.call(jobRoutes.applicants, { params })).job.applicants).toEqual({ sent: 1 });

  expect((await poster.call(jobRoutes.close, { params: newer.params })).state).toBe('closed');
  expect(await listed()).toEqual([older.id]);
  await approve(moderator, await poster.call(jobRoutes.update, { params: newer.params }));
  expect(await listed()).toEqual([newer.id, older.id]);
});

test('each person is one view, and the poster and moderators are none', async () => {
  const { publish, poster, moderator } = await jobBoard(server);
  const { params } = await publish();
  const seeker = await server.signIn();
  for (const viewer of [guest, guest, seeker, seeker, poster, moderator])
    await viewer.call(jobRoutes.get, { params });
  const views = async () => (await poster.call(jobRoutes.mine)).items.map((ad) => ad.views);
  expect(await views()).toEqual([2]);
  await poster.call(jobRoutes.close, { params });
  expect(await views()).toEqual([2]);
});

test('similar ads are of the same field, those that share the sub-field and city first', async () => {
  const { publish } = await jobBoard(server);
  const twin = await publish();
  const sameCity = await publish({ categoryId: 'job-civil-1' });
  const sameField = await publish({ categoryId: 'job-civil-1', city: 'یزد' });
  await publish({ categoryId: 'job-it-1' });
  const { similar } = await guest.call(jobRoutes.get, { params: (await publish()).params });
  expect(similar.map(({ id }) => id)).toEqual([twin.id, sameCity.id, sameField.id]);
});

test('contact opens one chat about the ad', async () => {
  const { publish, poster } = await jobBoard(server);
  const [{ params, title }, seeker] = [await publish(), await server.signIn()];
  const chat = await seeker.call(jobRoutes.contact, { params });
  expect(chat).toMatchObject({ kind: 'job', subjectId: params.id, title, peer: { id: poster.id } });
  const application = await applyTo(seeker, params);
  await poster.call(jobRoutes.close, { params });
  expect((await poster.call(applicationRoutes.contact, { params: application })).id).toBe(chat.id);
  expect((await (await server.signIn()).refusal(jobRoutes.contact, { params })).code).toBe('job_closed');
});

test('a saved ad shows as paused and then as closed, and never with words that await review', async () => {
  const { publish, poster } = await jobBoard(server);
  const [{ params, title }, seeker] = [await publish(), await server.signIn()];
  await seeker.call(savedJobRoutes.save, { params });
  await seeker.call(savedJobRoutes.save, { params });
  expect((await seeker.call(savedJobRoutes.list)).items).toMatchObject([{ title, version: 1 }]);
  await poster.call(jobRoutes.update, { params, body: { title: 'بررسی‌نشده' } });
  expect((await seeker.call(savedJobRoutes.list)).items).toMatchObject([
    { title, version: null, paused: true },
  ]);
  expect((await seeker.refusal(jobRoutes.get, { params })).code).toBe('not_found');
  await expect(applyTo(seeker, params)).rejects.toThrow('job_paused');
  await poster.call(jobRoutes.close, { params });
  expect((await seeker.call(savedJobRoutes.list)).items).toMatchObject([{ version: null, paused: false }]);
  await seeker.call(savedJobRoutes.remove, { params });
  expect((await seeker.call(savedJobRoutes.list)).items).toEqual([]);
});

test('posting and saving stop at their limits', async () => {
  const [first, second, seeker] = [await jobBoard(server), await jobBoard(server), await server.signIn()];
  for (let count = 0; count < jobLimits.saved; count++)
    await seeker.call(savedJobRoutes.save, { params: (await first.publish()).params });
  expect((await seeker.refusal(savedJobRoutes.save, { params: (await second.publish()).params })).code).toBe(
    'too_many_saved_jobs',
  );
  expect((await seeker.call(savedJobRoutes.list)).items).toHaveLength(jobLimits.saved);

  for (let count = jobLimits.saved; count < POSTING.max; count++)
    await limitRate(server.ctx, POSTING, first.poster.id);
  await expect(first.submit()).rejects.toThrow('rate_limited');
});

test('an employer profile reaches its ads only as a moderator approved it', async () => {
  const { publish, poster, moderator } = await jobBoard(server);
  const [ad, forAnother] = [
    await publish({ employer: 'پايا سازه' }),
    await publish({ employer: 'کارفرمای دیگر' }),
  ];
  const seen = () => guest.call(jobRoutes.get, { params: ad.params });
  const logo = await uploadImage(poster);
  const body = { title: 'پایاسازه', description: 'طراحی سازه', logoUrl: logo.url, website: 'paya.example' };
  expect(
    (await poster.refusal(employerRoutes.create, { body: { ...body, website: 'javascript:alert(1)' } }))
      .fields,
  ).toEqual({ website: 'invalid' });
  const profile = await poster.call(employerRoutes.create, { body });
  const params = { id: profile.id };
  expect(profile.website).toBe('https://paya.example');
  expect((await poster.refusal(employerRoutes.create, { body })).code).toBe('conflict');
  expect(await seen()).toMatchObject({ logoUrl: null, employerProfile: null });

  await approve(moderator, profile);
  expect(await seen()).toMatchObject({ employer: 'پایاسازه', employerProfile: { id: profile.id } });
  expect((await guest.fetch((await seen()).logoUrl!)).status).toBe(200);
  const later = await publish({ employer: 'پایاسازه' });
  expect((await guest.call(employerRoutes.jobs, { params })).items.map(({ id }) => id)).toEqual([
    later.id,
    ad.id,
  ]);

  const changes = { title: 'نوآوران', description: 'بررسی‌نشده', logoUrl: (await uploadImage(poster)).url };
  const renamed = await poster.call(employerRoutes.update, { params, body: changes });
  const meanwhile = await publish({ employer: 'پایاسازه' });
  const publicLogos = () =>
    Promise.all([logo.url, changes.logoUrl].map(async (url) => (await guest.fetch(url.split('?')[0]!)).ok));
  expect(await seen()).toMatchObject({
    employer: 'پایاسازه',
    employerProfile: { description: 'طراحی سازه' },
  });
  expect(await guest.call(employerRoutes.get, { params })).toMatchObject({
    title: 'پایاسازه',
    description: 'طراحی سازه',
    logoUrl: meanwhile.logoUrl,
  });
  expect(await publicLogos()).toEqual([true, false]);

  await approve(moderator, renamed);
  expect(await publicLogos()).toEqual([false, true]);
  expect(await listed({ q: 'نوآوران' })).toEqual([meanwhile.id, later.id, ad.id]);
  expect((await guest.call(jobRoutes.get, { params: forAnother.params })).employer).toBe('کارفرمای دیگر');

  const { version } = await poster.call(employerRoutes.update, { params });
  await moderator.call(submissionRoutes.reject, { params, body: { version, reason: 'ناقص' } });
  expect(await guest.call(employerRoutes.get, { params })).toMatchObject({
    title: 'نوآوران',
    rejectReason: null,
  });
  await moderator.call(submissionRoutes.takeDown, { params, body: { reason: 'جعلی' } });
  expect(await seen()).toMatchObject({ logoUrl: null, employerProfile: null });
  expect((await guest.refusal(employerRoutes.get, { params })).status).toBe(404);
  expect(await publicLogos()).toEqual([false, false]);
});

test('the review queue flags duplicates, card numbers and phrases', async () => {
  const [honest, copier] = [await jobBoard(server), await jobBoard(server)];
  const body =
    'تهیهٔ نقشه‌های اجرایی سازه‌های فولادی و بتنی و هماهنگی با گروه معماری، شنبه تا چهارشنبه در دفتر مرکزی';
  await honest.publish({ body });
  await honest.submit({ title: 'کارشناس دفترفني' });
  await copier.submit({ title: 'نقشه‌کش', employer: 'دیگری', body: `${body}!` });
  await copier.submit({ title: 'تایپیست', body: 'هزینهٔ ثبت نام به کارت ۶۰۳۷ ۹۹۷۵ ۱۲۳۴ ۵۶۷۰' });
  await copier.submit({ title: 'مهندس ناظر' });
  const { items } = await honest.moderator.call(submissionRoutes.queue);
  expect(items.map(({ flags }) => flags.map(({ code }) => code))).toEqual([
    ['duplicate'],
    ['duplicate'],
    ['card_number', 'suspicious_phrase'],
    [],
  ]);
  expect(items[1]?.flags[0]?.detail).toContain('فرستنده‌ای دیگر');
});
