import { randomUUID } from 'node:crypto';
import { sharePath, submissionRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { approve, submitMaterial, uploadPdf } from './support/content';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const [owner, moderator] = [await server.signIn(), await server.signIn('moderator')];

const graph = (page: string, property: string) =>
  new RegExp(`property="og:${property}" content="([^"]*)"`).exec(page)![1]!;
const pageOf = async ({ id }: { id: string }) => (await server.guest.fetch(sharePath('material', id))).text();

async function pictureTypeOf(page: string) {
  const { origin, pathname } = new URL(graph(page, 'image'));
  expect(origin).toBe('https://pargar.example');
  return (await server.guest.fetch(pathname)).headers.get('content-type');
}

test('a share page is small and Persian, has a title and picture for previews, and opens the app', async () => {
  const { url: fileUrl } = await uploadPdf(owner);
  const description = 'روش نیرو 🏗️ '.repeat(600);
  const item = await approve(moderator, await submitMaterial(owner, { fileUrl, description }));
  const page = await pageOf(item);
  expect(page).toContain('<html lang="fa" dir="rtl">');
  expect(page).toContain(`href="pargar://materials/${item.id}"`);
  expect(graph(page, 'title')).toBe(item.title);
  expect(graph(page, 'description')).toMatch(/^.{100,201}…$/u);
  expect(await pictureTypeOf(page)).toBe('image/jpeg');
  expect(Buffer.byteLength(page)).toBeLessThan(10_000);
});

test("an item without a picture shows the logo, and a person's text stays text", async () => {
  const title = 'تیر "I" <b>شکل</b> & ستون';
  const page = await pageOf(
    await approve(moderator, await submitMaterial(owner, { title, description: title })),
  );
  expect(page).not.toContain('<b>');
  expect(graph(page, 'title')).toBe('تیر &quot;I&quot; &lt;b&gt;شکل&lt;/b&gt; &amp; ستون');
  expect(await pictureTypeOf(page)).toBe('image/png');
});

test('what is not public gets the same page as what never was, even for its owner', async () => {
  const pending = await submitMaterial(owner);
  const withdrawn = await approve(moderator, await submitMaterial(owner));
  await owner.call(submissionRoutes.withdraw, { params: withdrawn });
  const paths = [pending.id, withdrawn.id, randomUUID(), 'cut-sho'].map((id) => sharePath('material', id));
  const replies = await Promise.all(
    [...paths, `/s/messages/${randomUUID()}`].map((path) => owner.fetch(path)),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
  const pages = new Set(await Promise.all(replies.map((reply) => reply.text())));
  expect([...pages]).toEqual([expect.stringContaining('در دسترس نیست')]);
});
