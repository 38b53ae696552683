import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { materialRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { makePdf } from '../../dev/files/pdf';
import { HOUR, MINUTE } from '../../server/src/clock';
import { defineMediaHolder, eraseFilesOf, signedMediaUrl } from '../../server/src/modules/media/service';
import type { Client } from '../../dev/apiClient';
import { approve, submitMaterial, upload, uploadDrawing, uploadImage } from './support/content';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { guest, ctx } = server;
const [owner, stranger, moderator] = [
  await server.signIn(),
  await server.signIn(),
  await server.signIn('moderator'),
];

const statuses = (url: string, ...people: Client[]) =>
  Promise.all(people.map(async (person) => (await person.fetch(url)).status));

const pdf = makePdf({ bytes: 30_000 });
const { url } = await upload(owner, pdf, 'رزومه.pdf');
const { id } = await approve(moderator, await submitMaterial(owner, { fileUrl: url }));
const material = await guest.call(materialRoutes.get, { params: { id } });

test('anyone reads any range of a published PDF', async () => {
  const part = await guest.fetch(material.readUrl!, { headers: { range: 'bytes=100-299' } });
  expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes 100-299/${pdf.length}`]);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(pdf.subarray(100, 300));
  expect(part.headers.get('content-type')).toBe('application/pdf');

  const beyond = await guest.fetch(material.readUrl!, { headers: { range: `bytes=${pdf.length}-` } });
  expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, `bytes */${pdf.length}`]);
  const head = await guest.fetch(material.readUrl!, { method: 'HEAD' });
  expect(head.headers.get('content-length')).toBe(String(pdf.length));
});

test('several parts come in one reply, to those who may open the file', async () => {
  const parts = `?parts=${pdf.length - 400}-${pdf.length - 1},0-0,5-904`;
  for (const encoding of ['gzip', 'identity']) {
    const reply = await guest.fetch(material.readUrl + parts, { headers: { 'accept-encoding': encoding } });
    expect(reply.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(Buffer.from(await reply.arrayBuffer())).toEqual(
      Buffer.concat([pdf.subarray(-400), pdf.subarray(0, 1), pdf.subarray(5, 905)]),
    );
  }
  expect(await statuses(material.fileUrl + parts, guest, stranger)).toEqual([401, 200]);

  const closed = await upload(owner, pdf, 'پیش‌نویس.pdf');
  expect(await statuses(closed.url + parts, guest, stranger, owner)).toEqual([404, 404, 200]);
});

test.each([
  ['nothing', ','],
  ['an open end', '5-'],
  ['an end before the start', '9-8'],
  ['bytes past the file', `0-${pdf.length}`],
  ['too many parts', Array(129).fill('0-1').join()],
  ['too many bytes', Array(20).fill('0-20000').join()],
])('a request for parts that names %s is refused', async (_, parts) => {
  const reply = await guest.fetch(`${material.readUrl}?parts=${parts}`);
  expect(await reply.json()).toMatchObject({ code: 'invalid_input', fields: { parts: expect.any(String) } });
});

test('a download needs a member, and keeps its Persian name', async () => {
  expect(await statuses(material.fileUrl, guest, stranger)).toEqual([401, 200]);
  expect((await stranger.fetch(material.fileUrl)).headers.get('content-disposition')).toMatch(
    /^attachment;.* filename\*=UTF-8''%D8%B1%D8%B2%D9%88%D9%85%D9%87\.pdf$/,
  );

  const drawing = await uploadDrawing(owner);
  await approve(moderator, await submitMaterial(owner, { fileUrl: drawing.url }));
  expect(await statuses(drawing.url, guest, stranger)).toEqual([401, 200]);
  expect(await statuses(`${drawing.url}/thumb`, stranger)).toEqual([404]);
});

test('a phone may keep a public picture, and no shared cache keeps anything', async () => {
  const thumb = await guest.fetch(material.thumbUrl!);
  expect(thumb.headers.get('cache-control')).toBe('private, max-age=2592000, immutable');
  const headers = { 'if-none-match': thumb.headers.get('etag')!, 'cache-control': 'max-age=0' };
  expect((await guest.fetch(material.thumbUrl!, { headers })).status).toBe(304);
  const own = await owner.fetch((await uploadImage(owner)).url);
  expect(own.headers.get('cache-control')).toBe('private, no-store');
});

test('a signed address opens one file, stays the same for a while, and expires', async () => {
  const [file, other] = [await uploadImage(owner), await uploadImage(owner)];
  server.clock.advance(HOUR - (server.clock.now().getTime() % HOUR));
  const signed = signedMediaUrl(ctx, file.id);
  server.clock.advance(20 * MINUTE);
  expect(signedMediaUrl(ctx, file.id)).toBe(signed);

  const lengthened = signed.replace('sig=', 'sig=9');
  for (const wrong of [file.url, signed.replace(file.id, other.id), lengthened, `${file.url}?sig=ب`]) {
    expect(await statuses(wrong, guest, stranger, moderator)).toEqual([404, 404, 404]);
  }
  server.clock.advance(HOUR);
  expect(await statuses(signed, guest)).toEqual([200]);
  server.clock.advance(11 * MINUTE);
  expect(await statuses(signed, guest, owner)).toEqual([404, 200]);
});

test('a feature says who may open what it holds, and a file is public while any holder is', async () => {
  const letters = defineMediaHolder({ type: 'letter', mayOpen: (_, user, ids) => ids.includes(user.id) });
  const file = await uploadImage(owner);
  await letters.hold(ctx, stranger.id, [file.id], 'private');
  expect(await statuses(file.url, guest, moderator, stranger)).toEqual([404, 404, 200]);

  const poster = randomUUID();
  await letters.hold(ctx, poster, [file.id], 'public');
  await letters.release(ctx, [stranger.id]);
  expect(await statuses(file.url, guest)).toEqual([200]);
  await letters.hold(ctx, poster, [], 'public');
  expect(await statuses(file.url, guest, stranger, owner)).toEqual([404, 404, 200]);
});

test('only an upload of one’s own, of the right kind, can be attached', async () => {
  await expect(submitMaterial(stranger, { fileUrl: url })).rejects.toThrow('upload_missing');
  await expect(submitMaterial(owner, { fileUrl: `/media/${randomUUID()}` })).rejects.toThrow(
    'upload_missing',
  );
  await expect(submitMaterial(owner, { fileUrl: 'notes.pdf' })).rejects.toThrow('fileUrl: invalid');
  await expect(submitMaterial(owner, { fileUrl: (await uploadImage(owner)).url })).rejects.toThrow(
    'wrong_file_type',
  );
  expect((await submitMaterial(owner, { fileUrl: server.url + material.fileUrl })).pages).toBe(3);
});

test('erasing a person’s files spares only those that must outlive them', async () => {
  const leaver = await server.signIn();
  const [loose, shown, sold] = [
    await uploadImage(leaver),
    await uploadImage(leaver),
    await uploadDrawing(leaver),
  ];
  await defineMediaHolder({ type: 'banner' }).hold(ctx, leaver.id, [shown.id], 'public');
  const receipts = defineMediaHolder({
    type: 'receipt',
    outlivesUploader: true,
    mayOpen: (_, user) => user.id === stranger.id,
  });
  await receipts.hold(ctx, stranger.id, [sold.id], 'private');

  await eraseFilesOf(ctx, leaver.id);
  await server.runDueTasks();
  const onDisk = (await readdir(server.environment.MEDIA_DIR, { recursive: true })).join();
  expect([loose, shown, sold].map((file) => onDisk.includes(file.id))).toEqual([false, false, true]);
  expect(await statuses(shown.url, guest)).toEqual([404]);
  expect(await statuses(sold.url, stranger, leaver)).toEqual([200, 404]);
});
