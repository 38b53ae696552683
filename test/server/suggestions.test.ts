import { inboxRoutes, moderationRoutes, suggestionRoutes as routes } from '@pargar/contract';
import { beforeEach, expect, test } from 'vitest';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const moderator = await server.signIn('moderator', { displayName: 'ناظر یکم' });
beforeEach(async () => void (await server.db.deleteFrom('suggestions').execute()));

test('suggestions queue oldest first, and an answer reaches only their author', async () => {
  const [author, stranger] = [await server.signIn(), await server.signIn()];
  const first = await author.call(routes.create, { body: { text: ' جدول میلگرد ' } });
  const second = await author.call(routes.create, { body: { text: 'تبدیل گشتاور' } });
  expect((await moderator.call(routes.queue)).items).toMatchObject([
    { text: 'جدول میلگرد' },
    { id: second.id },
  ]);
  expect((await moderator.call(moderationRoutes.counts)).suggestions).toBe(2);

  await moderator.call(routes.review, { params: first, body: { answer: 'سپاس' } });
  await moderator.call(routes.review, { params: second, body: {} });
  expect((await moderator.call(routes.queue)).items).toEqual([]);
  expect((await moderator.call(routes.queue, { query: { decided: true } })).items).toMatchObject([
    { id: second.id, reviewerName: 'ناظر یکم' },
    { id: first.id },
  ]);
  expect((await author.call(routes.mine)).items).toMatchObject([{ answer: null }, { answer: 'سپاس' }]);
  expect((await author.call(inboxRoutes.list)).items).toMatchObject([{ event: { answer: 'سپاس' } }]);
  expect((await stranger.call(routes.mine)).items).toEqual([]);
});

test('an empty or overlong suggestion is refused on its field', async () => {
  const fields = async (text: string) => (await moderator.refusal(routes.create, { body: { text } })).fields;
  expect(await fields(' \n')).toEqual({ text: 'required' });
  expect(await fields('پ'.repeat(2001))).toEqual({ text: 'too_long' });
});

test('of two moderators who answer at once, one is refused', async () => {
  const author = await server.signIn();
  const params = await author.call(routes.create, { body: { text: 'حالت تیره' } });
  const replies = await Promise.all(
    [moderator, await server.signIn('moderator')].map((each) =>
      each.send(routes.review, { params, body: { answer: 'هست' } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await author.call(inboxRoutes.list)).items).toHaveLength(1);
});
