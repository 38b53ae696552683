import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { limits, mediaRoutes } from '@pargar/contract';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { makeColourMp4 } from '../../dev/files/mp4';
import { makePdf } from '../../dev/files/pdf';
import { DAY, HOUR } from '../../server/src/clock';
import {
  fileForm,
  plainPicture,
  submitMaterial,
  upload,
  uploadDrawing,
  uploadImage,
} from './support/content';
import { serverForFile } from './support/serverForFile';

const disk = vi.hoisted(() => ({ isFull: false }));
vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
  const refuse = (...given) => given.at(-1)(noSpace);
  return {
    ...fs,
    createWriteStream: (path, options) =>
      fs.createWriteStream(
        path,
        disk.isFull ? { ...options, fs: { ...fs, write: refuse, writev: refuse } } : options,
      ),
  };
});

const server = await serverForFile({ env: { LOG_LEVEL: 'silent' } });
const member = await server.signIn();
const mediaDir = server.environment.MEDIA_DIR;

async function filesOnDisk() {
  const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
}

const padded = (start: Buffer | string, bytes: number) => Buffer.concat([Buffer.from(start)], bytes);
const pdf = makePdf({ pages: 4, bytes: 200_000 });
const video = makeColourMp4();
const jpeg = await plainPicture(900, 600).jpeg().toBuffer();
const rar = 'Rar!\x1a\x07\x01\0';
const oldOffice = padded(Buffer.from('d0cf11e0a1b11ae1', 'hex'), 1024);
const zip = (flags = '\0') =>
  Buffer.concat([
    padded('PK\x03\x04', 60),
    padded(`PK\x01\x02\0\0\0\0${flags}`, 46),
    padded('PK\x05\x06', 22),
  ]);

test('a PDF is measured, and its first page is drawn', async () => {
  const file = await upload(member, pdf, 'رزومه ۱۴۰۵.pdf');
  expect(file).toMatchObject({ kind: 'pdf', name: 'رزومه ۱۴۰۵.pdf', bytes: pdf.length, pages: 4 });
  const preview = sharp(await (await member.fetch(`${file.url}/preview`)).arrayBuffer());
  expect(await preview.metadata()).toMatchObject({ format: 'jpeg', height: 1200 });
  expect((await preview.stats()).channels[0]!.stdev).toBeGreaterThan(30);
  expect(pdf.equals(Buffer.from(await (await member.fetch(file.url)).arrayBuffer()))).toBe(true);
});

test('a video is measured, and exactly an hour is allowed', async () => {
  expect(await upload(member, makeColourMp4(1200), 'درس.mp4')).toMatchObject({
    kind: 'video',
    mime: 'video/mp4',
    durationSec: 3600,
    width: 64,
    thumbUrl: null,
  });
});

test('a video loses its location and nothing else', async () => {
  const place = '+35.6892+051.3890/';
  const recorded = makeColourMp4(10, place);
  const file = await upload(member, recorded, 'VID_0001.mp4');
  const stored = Buffer.from(await (await member.fetch(file.url)).arrayBuffer());
  expect([recorded.includes(place), stored.includes(place), file.durationSec]).toEqual([true, false, 30]);
  const frames = recorded.indexOf('mdat');
  expect(stored.subarray(frames).equals(recorded.subarray(frames))).toBe(true);
});

test('a photo is turned upright, loses its location, and gets a thumbnail', async () => {
  const taken = await plainPicture(1200, 800)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 21/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(taken).metadata()).exif).toBeDefined();
  const file = await upload(member, taken, 'IMG_0001.JPG');
  const stored = await sharp(await (await member.fetch(file.url)).arrayBuffer()).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([800, 1200, undefined]);
  const thumb = await sharp(await (await server.guest.fetch(file.thumbUrl!)).arrayBuffer()).metadata();
  expect([thumb.width, thumb.height, thumb.exif]).toEqual([320, 480, undefined]);
});

test.each([
  ['photo.png', 'photo.jpg', jpeg],
  ['image:1042', 'image_1042.jpg', jpeg],
  ['../../گزارش\u202e.DOCX', 'گزارش.docx', zip()],
  ['page.html', 'page.zip', zip()],
  ['پروژه‌ها نسخهٔ 1.2', 'پروژه‌ها نسخهٔ 1.2.rar', rar],
  ['.xls', 'file.xls', oldOffice],
  ['دانلودشده.pdf', 'دانلودشده.pdf', Buffer.concat([Buffer.from('\ufeff\r\n'), pdf])],
  ['with a trailer.mp4', 'with a trailer.mp4', Buffer.concat([video, Buffer.alloc(300, 'junk')])],
  ['plan.dwg', 'plan.dwg', padded('AC1032', 200)],
  [`${'ب'.repeat(300)}.rar`, `${'ب'.repeat(100)}.rar`, rar],
])('the name %s is stored as %s', async (given, stored, bytes) => {
  expect((await upload(member, bytes, given)).name).toBe(stored);
});

test('the name may come as a field of its own, before or after the file', async () => {
  const after = fileForm(rar, '.rar');
  after.append('name', 'جزوه.rar');
  const before = new FormData();
  for (const key of ['name', 'file']) before.append(key, after.get(key)!);
  for (const body of [before, after]) {
    expect(await (await member.send(mediaRoutes.upload, { body })).json()).toMatchObject({
      name: 'جزوه.rar',
    });
  }
});

test.each([
  ['file_empty', 'a.pdf', () => ''],
  ['file_cut_off', 'a.pdf', () => pdf.subarray(0, 120_000)],
  ['file_cut_off', 'a.docx', () => zip().subarray(0, 80)],
  ['file_cut_off', 'a.7z', () => Buffer.from(`377abcaf271c${'01'.repeat(40)}`, 'hex')],
  ['file_cut_off', 'a.mp4', () => video.subarray(0, 9000)],
  ['file_damaged', 'a.pdf', () => '%PDF-1.7\nnothing of use\n%%EOF'],
  ['file_damaged', 'a.mp4', () => video.subarray(0, 24)],
  ['file_damaged', 'a.jpg', () => jpeg.subarray(0, 1000)],
  ['file_locked', 'a.pdf', () => makePdf({ locked: true })],
  ['file_locked', 'a.zip', () => zip('\x01')],
  ['file_locked', 'a.docx', () => oldOffice],
  ['file_mislabelled', 'a.pdf', () => '<html>Sign in to download</html>'],
  ['file_mislabelled', 'a.pdf', () => jpeg],
  ['file_unsupported', 'setup.exe', () => padded('MZ', 5000)],
  ['file_unsupported', 'setup.msi', () => oldOffice],
  ['file_unsupported', 'logo.svg', () => '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['image_too_large', 'a.jpg', () => padded(jpeg, limits.imageBytes + 1)],
  ['image_too_large', 'b.jpg', () => padded(jpeg, 3 * limits.imageBytes)],
  ['file_too_large', 'a.rar', () => padded(rar, limits.fileBytes + 1)],
  ['video_too_long', 'a.mp4', () => makeColourMp4(1201)],
])('%s: %s is refused and leaves nothing', async (code, name, bytes) => {
  const before = await filesOnDisk();
  expect(await member.refusal(mediaRoutes.upload, { body: fileForm(bytes(), name) })).toMatchObject({ code });
  expect(await filesOnDisk()).toEqual(before);
});

test('a file of exactly the limit is taken whole', async () => {
  expect((await upload(member, padded(rar, limits.fileBytes), 'a.rar')).bytes).toBe(104_857_600);
});

test('a request without exactly one part named "file" is told so', async () => {
  const misnamed = new FormData();
  misnamed.append('attachment', new Blob([jpeg]), 'a.jpg');
  const two = fileForm(rar, 'a.rar');
  two.append('file', new Blob([rar]), 'b.rar');
  for (const body of [{ file: 'a.pdf' }, undefined, misnamed, two]) {
    expect(await member.refusal(mediaRoutes.upload, { body })).toMatchObject({
      fields: { file: 'required' },
    });
  }
});

const opening = `--edge\r\nContent-Disposition: form-data; name="file"; filename="a.rar"\r\n\r\n${rar}`;
const multipart = { 'content-type': 'multipart/form-data; boundary=edge' };

test('a body that stops before its closing boundary is cut off', async () => {
  const response = await member.fetch('/uploads', {
    method: 'POST',
    headers: multipart,
    body: padded(opening, 50_000),
  });
  expect(await response.json()).toMatchObject({ code: 'file_cut_off' });
});

test('a connection that drops leaves nothing', async () => {
  const before = await filesOnDisk();
  const headers = { ...multipart, authorization: `Bearer ${member.token}` };
  const sending = request(`${server.url}/uploads`, { method: 'POST', headers }).on('error', () => {});
  sending.write(padded(opening, 50_000));
  await expect.poll(filesOnDisk, { timeout: 60_000 }).toContain('original');
  sending.destroy();
  await expect.poll(filesOnDisk, { timeout: 60_000 }).toEqual(before);
});

test('a full disk is named, leaves nothing, and stops nothing else', async () => {
  const before = await filesOnDisk();
  disk.isFull = true;
  const refusal = await member.refusal(mediaRoutes.upload, { body: fileForm(pdf, 'a.pdf') });
  disk.isFull = false;
  expect(refusal).toMatchObject({ status: 503, code: 'storage_full' });
  expect(await filesOnDisk()).toEqual(before);
  expect((await uploadDrawing(member)).kind).toBe('document');
});

test('one member cannot fill the disk with files that are attached to nothing', async () => {
  const hoarder = await server.signIn();
  const { id } = await uploadDrawing(hoarder);
  await server.db
    .updateTable('media')
    .set({ bytes: 5 * limits.videoBytes })
    .where('id', '=', id)
    .execute();
  await expect(uploadDrawing(hoarder)).rejects.toThrow('rate_limited');
  expect((await uploadDrawing(member)).kind).toBe('document');
});

test('the sweep takes unattached uploads and what a killed process left, after a day', async () => {
  const [loose, attached] = [await uploadImage(member), await uploadDrawing(member)];
  await submitMaterial(member, { fileUrl: attached.url });
  await mkdir(join(mediaDir, 'incoming', 'killed'));
  await writeFile(join(mediaDir, 'incoming', 'killed', 'original'), 'half');
  server.clock.advance(DAY - HOUR);
  const recent = await uploadDrawing(member);
  await server.pass(2 * HOUR);

  expect(await filesOnDisk()).toEqual([`${attached.id}.original`, `${recent.id}.original`].sort());
  expect((await member.fetch(loose.url)).status).toBe(404);
});
