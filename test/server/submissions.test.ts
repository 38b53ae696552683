import { materialRoutes, submissionRoutes, videoRoutes } from '@pargar/contract';
import { beforeEach, expect, test } from 'vitest';
import { ApiError } from '../../server/src/http/errors';
import { defineSubmissionKind, eraseSubmissionsOf } from '../../server/src/modules/submissions/service';
import { approve, submitMaterial, submitVideo, uploadDrawing, uploadPdf } from './support/content';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { guest } = server;
const [owner, stranger] = [await server.signIn('member', { displayName: 'سارا' }), await server.signIn()];
const [moderator, colleague] = [await server.signIn('moderator'), await server.signIn('moderator')];

beforeEach(async () => {
  await server.db.deleteFrom('submissions').execute();
});

const idsOf = (page: { items: { id: string }[] }) => page.items.map((item) => item.id);
const listed = async () => idsOf(await guest.call(materialRoutes.list));
const publish = async (given = {}) => approve(moderator, await submitMaterial(owner, given));
const edit = (id: string, body = {}) => owner.call(materialRoutes.update, { params: { id }, body });

test('a submission is private until it is approved, and then comes first', async () => {
  const earlier = await publish();
  const file = await uploadPdf(owner);
  const item = await submitMaterial(owner, { fileUrl: file.url });
  const params = { id: item.id };
  expect(item).toMatchObject({
    status: 'pending',
    version: 1,
    pages: 3,
    publishedAt: null,
    submitterName: 'سارا',
  });
  expect(idsOf(await owner.call(submissionRoutes.mine))).toEqual([item.id, earlier.id]);
  expect(idsOf(await stranger.call(submissionRoutes.mine))).toEqual([]);
  expect(await listed()).toEqual([earlier.id]);
  expect((await stranger.refusal(materialRoutes.get, { params })).status).toBe(404);
  expect((await stranger.fetch(item.fileUrl)).status).toBe(404);
  expect((await moderator.fetch(item.fileUrl)).status).toBe(200);
  expect((await guest.fetch((await moderator.call(materialRoutes.get, { params })).readUrl!)).status).toBe(
    200,
  );

  await approve(moderator, item);
  expect(await listed()).toEqual([item.id, earlier.id]);
  expect(await guest.call(materialRoutes.get, { params })).toMatchObject({
    status: 'published',
    readUrl: file.url,
  });
});

test('an edit hides an item and its files, and approving it keeps its place', async () => {
  const [first, second] = [await uploadDrawing(owner), await uploadDrawing(owner)];
  const [older, newer] = [await publish({ fileUrl: first.url, author: 'گروه سازه' }), await publish()];
  const opens = () => Promise.all([first, second].map(async ({ url }) => (await stranger.fetch(url)).ok));

  expect(await edit(older.id, { title: 'ویرایش دوم' })).toMatchObject({
    status: 'pending',
    version: 2,
    author: 'گروه سازه',
  });
  expect([await listed(), await opens()]).toEqual([[newer.id], [false, false]]);
  const edited = await edit(older.id, { fileUrl: second.url, author: '' });
  expect(edited).toMatchObject({ title: 'ویرایش دوم', author: null });
  expect((await approve(moderator, edited)).publishedAt).toBe(older.publishedAt);
  expect([await listed(), await opens()]).toEqual([
    [newer.id, older.id],
    [false, true],
  ]);
});

test('a version that the moderator has not seen is neither approved nor rejected', async () => {
  const { id, version } = await submitMaterial(owner);
  await edit(id, { title: 'چیز دیگری' });
  for (const route of [submissionRoutes.approve, submissionRoutes.reject]) {
    const refusal = await moderator.refusal(route, { params: { id }, body: { version, reason: 'ناخوانا' } });
    expect(refusal).toMatchObject({ status: 409, code: 'version_changed' });
  }
  expect(await listed()).toEqual([]);
});

test('of two moderators at once only one decides, and is recorded', async () => {
  const { id, version } = await submitMaterial(owner);
  const input = { params: { id }, body: { version, reason: 'تکراری است' } };
  const [approval, rejection] = await Promise.all([
    moderator.send(submissionRoutes.approve, input),
    colleague.send(submissionRoutes.reject, input),
  ]);
  expect([approval.status, rejection.status].sort()).toEqual([200, 409]);
  expect(await server.db.selectFrom('submissions').select(['status', 'decidedBy']).execute()).toEqual([
    approval.ok
      ? { status: 'published', decidedBy: moderator.id }
      : { status: 'rejected', decidedBy: colleague.id },
  ]);
});

test('the owner reads why an item was rejected or taken down, and an edit submits it again', async () => {
  const [pending, published] = [await submitMaterial(owner), await publish()];
  const body = { version: 1, reason: 'صفحه‌ها ناخواناست' };
  await moderator.call(submissionRoutes.reject, { params: pending, body });
  await moderator.call(submissionRoutes.takeDown, { params: published, body });
  const rejected = await owner.call(submissionRoutes.mine, { query: { status: 'rejected' } });
  expect(rejected.items.map((item) => item.rejectReason)).toEqual([body.reason, body.reason]);
  expect(await listed()).toEqual([]);
  expect(await edit(pending.id)).toMatchObject({ status: 'pending', rejectReason: null });
});

test('withdrawing and deleting need no review, and close the file', async () => {
  const { url } = await uploadDrawing(owner);
  const [kept, deleted] = [await publish({ fileUrl: url }), await publish({ fileUrl: url })];
  for (const route of [
    submissionRoutes.withdraw,
    submissionRoutes.remove,
    materialRoutes.remove,
    materialRoutes.update,
  ]) {
    expect((await stranger.refusal(route, { params: kept })).status).toBe(403);
  }
  expect((await owner.refusal(videoRoutes.remove, { params: kept })).status).toBe(404);

  expect((await owner.call(submissionRoutes.withdraw, { params: kept })).status).toBe('withdrawn');
  await owner.call(materialRoutes.remove, { params: deleted });
  expect([await listed(), idsOf(await owner.call(submissionRoutes.mine))]).toEqual([[], [kept.id]]);
  expect((await stranger.fetch(url)).status).toBe(404);
  await expect(approve(moderator, kept)).rejects.toThrow('wrong_status');
});

test('the queue holds every kind, oldest first, with counts; an edit goes to its end', async () => {
  const [first, video, third] = [
    await submitMaterial(owner),
    await submitVideo(owner),
    await submitMaterial(owner),
  ];
  await publish();
  await edit(first.id);
  const page = await moderator.call(submissionRoutes.queue, { query: { limit: 2 } });
  const rest = await moderator.call(submissionRoutes.queue, { query: { cursor: page.nextCursor! } });
  expect([idsOf(page), idsOf(rest)]).toEqual([[video.id, third.id], [first.id]]);
  expect(page.items[0]).toMatchObject({ kind: 'video', submitter: { displayName: 'سارا' } });
  expect(idsOf(await moderator.call(submissionRoutes.queue, { query: { kind: 'video' } }))).toEqual([
    video.id,
  ]);
  expect(await moderator.call(submissionRoutes.queueCounts)).toEqual({
    total: 3,
    kinds: [
      { kind: 'material', count: 2 },
      { kind: 'video', count: 1 },
    ],
  });
});

test('a kind hears of each change in its transaction, and can flag items for the moderator', async ({
  onTestFinished,
}) => {
  const heard: string[] = [];
  onTestFinished(() => void defineSubmissionKind('material'));
  defineSubmissionKind('material', {
    async onPublished(_, { title }, isNew) {
      if (title === 'ممنوع') throw new ApiError('conflict', 'Refused by the hook');
      heard.push(isNew ? 'new' : 'again');
    },
    onUnpublished: async (_, __, cause) => void heard.push(cause),
    beforeDelete: async () => void heard.push('gone'),
    flags: async (_, ids) => new Map(ids.map((id) => [id, [{ code: 'duplicate', detail: id }]])),
  });
  const params = await publish();
  await approve(moderator, await edit(params.id));
  await owner.call(submissionRoutes.withdraw, { params });
  await approve(moderator, await edit(params.id));
  await moderator.call(submissionRoutes.takeDown, { params, body: { reason: 'حق نشر' } });
  await approve(moderator, await edit(params.id));
  await eraseSubmissionsOf(server.ctx, owner.id);
  expect(heard.join(' ')).toBe('new edited again withdrawn again taken_down again deleted gone');

  await expect(publish({ title: 'ممنوع' })).rejects.toThrow('Refused by the hook');
  const [waiting] = (await moderator.call(submissionRoutes.queue)).items;
  expect(waiting!.flags).toEqual([{ code: 'duplicate', detail: waiting!.id }]);
});
