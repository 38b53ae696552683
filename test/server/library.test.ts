import {
  categoryRoutes,
  categorySections,
  magazineCategoryId,
  magazineFields,
  magazineRoutes,
  materialRoutes,
  videoRoutes,
} from '@pargar/contract';
import { FIELD_IDS } from '@pargar/persian';
import { expect, test } from 'vitest';
import { approve, submitMaterial, submitVideo, uploadImage, uploadPdf, uploadVideo } from './support/content';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { guest } = server;
const [member, moderator, colleague] = [
  await server.signIn(),
  await server.signIn('moderator'),
  await server.signIn('moderator'),
];

const titlesOf = (page: { items: { title: string }[] }) => page.items.map((item) => item.title);

test('every section has a tree, in which a parent comes before its children', async () => {
  for (const section of categorySections) {
    const { items } = await guest.call(categoryRoutes.list, { query: { section } });
    const seen = new Set<string | null>([null]);
    for (const category of items) {
      expect([category.section, seen.has(category.parentId)]).toEqual([section, true]);
      seen.add(category.id);
    }
    const roots = items.filter((category) => !category.parentId);
    expect(roots.length).toBeGreaterThan(2);
    if (section === 'job') expect(roots.map((root) => root.field)).toEqual(FIELD_IDS);
    if (section === 'magazine')
      expect(roots.map((root) => root.id)).toEqual(magazineFields.map(magazineCategoryId));
  }
});

test('materials page from the newest, and a category includes those below it', async () => {
  for (const [title, categoryId, type] of [
    ['بتن', 'material-civil-2', 'book'],
    ['مدار', 'material-electrical-1', 'pamphlet'],
    ['عمران', 'material-civil', 'pamphlet'],
    ['نجوم', 'material-physics-5', 'book'],
  ] as const) {
    await approve(moderator, await submitMaterial(member, { title, categoryId, type }));
  }
  const list = (query: object) => guest.call(materialRoutes.list, { query });
  expect(titlesOf(await list({ categoryId: 'material-civil-2' }))).toEqual(['بتن']);
  expect(titlesOf(await list({ categoryId: 'material-civil' }))).toEqual(['عمران', 'بتن']);
  expect(titlesOf(await list({ type: 'book' }))).toEqual(['نجوم', 'بتن']);

  const first = await list({ categoryId: 'material-engineering', limit: 2 });
  const second = await list({ categoryId: 'material-engineering', cursor: first.nextCursor });
  expect([titlesOf(first), titlesOf(second), second.nextCursor]).toEqual([['عمران', 'مدار'], ['بتن'], null]);
  expect(second.items[0]).toMatchObject({
    categoryName: 'بتن',
    fileName: 'پلان.dxf',
    readUrl: null,
    pages: null,
  });
});

test('a category of another section, a bad cursor and a bad id are each named', async () => {
  const fields = { categoryId: 'not_found' };
  expect(await guest.refusal(materialRoutes.list, { query: { categoryId: 'job-civil' } })).toMatchObject({
    fields,
  });
  await expect(submitMaterial(member, { categoryId: 'job-civil' })).rejects.toThrow(JSON.stringify(fields));
  expect((await guest.refusal(materialRoutes.list, { query: { cursor: 'nonsense' } })).code).toBe(
    'invalid_cursor',
  );
  expect((await guest.refusal(materialRoutes.get, { params: { id: '12' } })).fields).toEqual({
    id: 'invalid',
  });
});

test('a video streams once approved, and its nearest neighbours are related to it', async () => {
  const [{ url: streamUrl }, cover] = [await uploadVideo(member), await uploadImage(member)];
  const video = await submitVideo(member, { streamUrl, thumbUrl: cover.url });
  const params = { id: video.id };
  expect(video.durationSec).toBe(30);
  expect((await guest.fetch(streamUrl)).status).toBe(404);
  await approve(moderator, video);
  expect((await guest.fetch(streamUrl, { headers: { range: 'bytes=5000-' } })).status).toBe(206);
  expect((await guest.fetch((await guest.call(videoRoutes.get, { params })).thumbUrl!)).status).toBe(200);

  for (const [title, categoryId] of [
    ['ایتبس ۲', 'video-software-civil-1'],
    ['سیف', 'video-software-civil-2'],
    ['کتیا', 'video-software-mechanical-2'],
    ['پایتون', 'video-programming-2'],
  ]) {
    await approve(moderator, await submitVideo(member, { title, categoryId, streamUrl }));
  }
  expect(titlesOf(await guest.call(videoRoutes.related, { params }))).toEqual(['ایتبس ۲', 'سیف', 'کتیا']);

  const edited = await member.call(videoRoutes.update, { params, body: { thumbUrl: null } });
  expect(edited).toMatchObject({ status: 'pending', thumbUrl: null, durationSec: 30 });
  await expect(submitVideo(member, { streamUrl: cover.url })).rejects.toThrow('wrong_file_type');
});

test('moderators publish, correct and remove magazine issues', async () => {
  const { url: fileUrl } = await uploadPdf(moderator);
  const body = { field: 'urban_planning', issueNo: 24, date: '2026-12-22', fileUrl } as const;
  const issue = await moderator.call(magazineRoutes.create, { body });
  const older = await moderator.call(magazineRoutes.create, {
    body: { ...body, field: 'home', date: '2025-01-01' },
  });
  const params = { id: issue.id };
  expect(titlesOf(await guest.call(magazineRoutes.list))).toEqual(['مجلهٔ شهرسازی، شمارهٔ ۲۴', older.title]);
  expect(titlesOf(await guest.call(magazineRoutes.list, { query: { categoryId: 'magazine-home' } }))).toEqual(
    [older.title],
  );
  expect((await guest.fetch(issue.coverUrl)).headers.get('content-type')).toBe('image/jpeg');
  expect((await moderator.refusal(magazineRoutes.create, { body })).fields).toEqual({ issueNo: 'taken' });

  const { url: coverUrl } = await uploadImage(colleague);
  await colleague.call(magazineRoutes.update, { params, body: { coverUrl } });
  const corrected = await moderator.call(magazineRoutes.update, { params, body: { issueNo: 25 } });
  expect(corrected).toMatchObject({ title: 'مجلهٔ شهرسازی، شمارهٔ ۲۵', coverUrl, pages: 3 });

  for (const { id } of [issue, older]) await colleague.call(magazineRoutes.remove, { params: { id } });
  expect([(await guest.fetch(fileUrl)).status, (await guest.fetch(coverUrl)).status]).toEqual([404, 404]);
});
