import { randomUUID } from 'node:crypto';
import {
  chatRoutes,
  inboxRoutes,
  magazineRoutes,
  materialRoutes,
  moderationRoutes,
  type ReportInput,
  reportRoutes,
  submissionRoutes,
  videoRoutes,
} from '@pargar/contract';
import { beforeEach, expect, test } from 'vitest';
import { DAY } from '../../server/src/clock';
import { approve, submitMaterial, submitVideo, uploadImage, uploadPdf } from './support/content';
import { serverForFile } from './support/serverForFile';
import { connectSocket } from './support/socket';
import type { Person } from './support/testServer';

const server = await serverForFile();
const moderator = await server.signIn('moderator', { displayName: 'ناظر یکم' });
const body = { reason: 'درخواست پول' };

let owner: Person;
let reporter: Person;
beforeEach(async () => {
  await server.db.deleteFrom('reportCases').execute();
  [owner, reporter] = [await server.signIn(), await server.signIn()];
});

const publish = async (title = 'جزوهٔ بتن') => approve(moderator, await submitMaterial(owner, { title }));
const inboxOf = async (person: Person) =>
  (await person.call(inboxRoutes.list)).items.map(({ event }) => event);

async function report(item: { id: string }, given: Partial<ReportInput> = {}, by = reporter) {
  const { caseId } = await by.call(reportRoutes.create, {
    body: { targetType: 'material', targetId: item.id, concern: 'spam', ...given },
  });
  return { id: caseId };
}

test('a reported item stays visible until a moderator takes it down, and both sides are told', async () => {
  const material = await publish();
  const params = await report(material);
  expect((await server.guest.send(materialRoutes.get, { params: material })).status).toBe(200);
  expect(await inboxOf(owner)).toHaveLength(1);

  expect(await moderator.call(reportRoutes.takeDown, { params, body })).toMatchObject({
    status: 'taken_down',
    decision: { by: { id: moderator.id, displayName: 'ناظر یکم' }, ...body },
  });
  expect((await server.guest.send(materialRoutes.get, { params: material })).status).toBe(404);
  expect(await inboxOf(owner)).toMatchObject([{ type: 'submission_taken_down', ...body }, {}]);
  expect(await inboxOf(reporter)).toEqual([
    { type: 'report_decided', title: 'جزوهٔ بتن', outcome: 'taken_down' },
  ]);
  const next = await moderator.call(reportRoutes.get, { params: await report(await publish()) });
  expect(next.otherTakedowns).toBe(1);
  expect((await reporter.call(reportRoutes.mine)).items).toMatchObject([
    { targetId: next.targetId, status: 'open' },
    { targetId: material.id, status: 'taken_down' },
  ]);
  expect((await owner.call(reportRoutes.mine)).items).toEqual([]);
});

test('a dismissal leaves the item, and a later report opens a new case', async () => {
  const material = await publish();
  const params = await report(material);
  expect((await moderator.refusal(reportRoutes.dismiss, { params, body: { reason: ' ' } })).fields).toEqual({
    reason: 'required',
  });
  await moderator.call(reportRoutes.dismiss, { params, body });
  expect((await server.guest.send(materialRoutes.get, { params: material })).status).toBe(200);
  expect(await report(material)).not.toEqual(params);
  const decided = await moderator.call(reportRoutes.queue, { query: { decided: true } });
  expect(decided.items).toMatchObject([{ ...params, status: 'dismissed' }]);
});

test('the queue has one case an item: suspected fraud first, then the oldest, across pages', async () => {
  const [first, second, third] = [await publish('یک'), await publish('دو'), await publish('سه')];
  for (const item of [first, second, third, third]) await report(item);
  await report(third, { concern: 'fraud' }, await server.signIn());

  const page = await moderator.call(reportRoutes.queue, { query: { limit: 2 } });
  const rest = await moderator.call(reportRoutes.queue, { query: { cursor: page.nextCursor! } });
  expect([...page.items, ...rest.items]).toMatchObject([
    { title: 'سه', concerns: ['fraud', 'spam'], reportCount: 2 },
    { title: 'یک', reportCount: 1 },
    { title: 'دو' },
  ]);
  expect(await moderator.call(moderationRoutes.counts)).toMatchObject({ reports: 3, fraudReports: 1 });
});

test('people who report at once share one case, and of moderators who decide at once one wins', async () => {
  const material = await publish();
  const crowd = await server.signInMany(6, 'moderator');
  const cases = await Promise.all(crowd.map((person) => report(material, {}, person)));
  expect(new Set(cases.map(({ id }) => id)).size).toBe(1);

  const params = cases[0]!;
  const replies = await Promise.all(
    crowd.map((person, index) =>
      person.send(index % 2 ? reportRoutes.takeDown : reportRoutes.dismiss, { params, body }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  const winner = replies.findIndex(({ ok }) => ok);
  expect((await moderator.call(reportRoutes.get, { params })).decision?.by?.id).toBe(crowd[winner]!.id);
  expect((await server.guest.send(materialRoutes.get, { params: material })).ok).toBe(winner % 2 === 0);
});

test('only what is published, and is not your own, can be reported, and never without a reason', async () => {
  const refusal = (by: Person, given: object) =>
    by.refusal(reportRoutes.create, { body: { targetType: 'material', reason: 'نادرست است', ...given } });
  const { id: targetId } = await publish();
  expect((await refusal(reporter, { targetId: (await submitMaterial(owner)).id })).code).toBe('not_found');
  expect((await refusal(reporter, { targetId: randomUUID() })).code).toBe('not_found');
  expect((await refusal(reporter, { targetId, targetType: 'video' })).code).toBe('not_found');
  expect((await refusal(owner, { targetId })).code).toBe('report_own');
  expect((await refusal(reporter, { targetId, reason: '\u200c' })).fields).toEqual({ reason: 'required' });
  expect(
    await reporter.call(reportRoutes.create, {
      body: { targetType: 'material', targetId, reason: 'نادرست است' },
    }),
  ).toMatchObject({
    reporterId: reporter.id,
    targetId,
    concern: 'other',
    reason: 'نادرست است',
    status: 'open',
  });
});

test('editing or deleting an item destroys no evidence, and its files go after the decision', async () => {
  const material = await publish('عنوان فریبنده');
  const params = await report(material);
  await owner.call(materialRoutes.update, { params: material, body: { title: 'عنوان بی‌آزار' } });
  await owner.call(materialRoutes.remove, { params: material });
  await server.pass(2 * DAY);

  const { title, files } = await moderator.call(reportRoutes.get, { params });
  const address = `/media/${files[0]!.id}`;
  expect(title).toBe('عنوان فریبنده');
  expect([(await moderator.fetch(address)).status, (await reporter.fetch(address)).status]).toEqual([
    200, 404,
  ]);

  expect(await moderator.call(reportRoutes.takeDown, { params, body })).toMatchObject({
    status: 'taken_down',
    files: [],
  });
  expect((await moderator.fetch(address)).status).toBe(404);
});

test('a case can be closed after its item was taken down another way', async () => {
  const material = await publish();
  const params = await report(material);
  await moderator.call(submissionRoutes.takeDown, { params: material, body });
  expect((await moderator.call(reportRoutes.takeDown, { params, body })).status).toBe('taken_down');
  expect(await inboxOf(owner)).toHaveLength(2);
});

test('videos and magazines are taken down too', async () => {
  const video = await approve(moderator, await submitVideo(owner));
  const issue = await moderator.call(magazineRoutes.create, {
    body: { field: 'civil', issueNo: 1, date: '2026-01-01', fileUrl: (await uploadPdf(moderator)).url },
  });
  await moderator.call(reportRoutes.takeDown, { params: await report(video, { targetType: 'video' }), body });
  await moderator.call(reportRoutes.takeDown, {
    params: await report(issue, { targetType: 'magazine' }),
    body,
  });
  expect((await server.guest.send(videoRoutes.get, { params: video })).status).toBe(404);
  expect((await server.guest.fetch(issue.readUrl!)).status).toBe(404);
});

test('only a member of its conversation reports a message, and the moderator sees that message alone', async () => {
  const chat = await owner.call(chatRoutes.open, { body: { userId: reporter.id } });
  const socket = await connectSocket(server, owner);
  await socket.say(chat.id, 'سلام');
  const message = await socket.say(chat.id, 'اول واریز کنید', { mediaUrl: (await uploadImage(owner)).url });
  await expect(report(message, { targetType: 'message' }, moderator)).rejects.toThrow('not_found');

  const params = await report(message, { targetType: 'message', concern: 'fraud' });
  const { text, files } = await moderator.call(reportRoutes.get, { params });
  expect(text).toBe('اول واریز کنید');
  expect((await server.guest.fetch(files[0]!.thumbUrl!)).status).toBe(200);
  expect((await moderator.refusal(chatRoutes.messages, { params: chat })).code).toBe('not_found');

  await moderator.call(reportRoutes.takeDown, { params, body });
  expect((await reporter.call(chatRoutes.messages, { params: chat })).items).toMatchObject([
    { text: 'سلام' },
  ]);
  expect(await inboxOf(owner)).toEqual([{ type: 'item_taken_down', itemType: 'message', ...body }]);
});
