import { randomUUID } from 'node:crypto';
import { inboxRoutes, submissionRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { transaction } from '../../server/src/context';
import { notify } from '../../server/src/modules/inbox/service';
import { takeDown } from '../../server/src/modules/submissions/service';
import { approve, submitMaterial } from './support/content';
import { serverForFile } from './support/serverForFile';
import { connectSocket } from './support/socket';
import type { Person } from './support/testServer';

const server = await serverForFile();
const peer = await server.startPeer();

const published = (title: string) =>
  ({ type: 'submission_published', submissionId: randomUUID(), kind: 'job', title }) as const;
const unreadOf = async (person: Person) => (await person.call(inboxRoutes.unread)).count;

test('each decision on a submission reaches its owner, live on another server too', async () => {
  const [owner, moderator] = [await server.signIn(), await server.signIn('moderator')];
  const phone = await connectSocket(peer, owner);
  const [good, poor] = [await submitMaterial(owner), await submitMaterial(owner)];
  await approve(moderator, good);
  await moderator.call(submissionRoutes.reject, {
    params: poor,
    body: { version: poor.version, reason: 'خوانا نیست' },
  });
  await transaction(server.ctx, (ctx) => takeDown(ctx, moderator.id, good.id, 'حق نشر'));

  const { items } = await owner.call(inboxRoutes.list);
  expect(items.map(({ event }) => event)).toMatchObject([
    { type: 'submission_taken_down', submissionId: good.id, reason: 'حق نشر' },
    { type: 'submission_rejected', submissionId: poor.id, reason: 'خوانا نیست' },
    { type: 'submission_published', submissionId: good.id, kind: 'material', title: good.title },
  ]);
  expect(await phone.waitFor('inbox:new', ({ id }) => id === items[0]!.id)).toEqual(items[0]);
  expect(await unreadOf(moderator)).toBe(0);
});

test('marking all as read spares an item that came after the newest one seen', async () => {
  const member = await server.signIn();
  for (const title of ['a', 'b', 'c']) await notify(server.ctx, member.id, published(title));
  const { items } = await member.call(inboxRoutes.list);
  await member.call(inboxRoutes.markRead, { params: { id: items[1]!.id } });
  expect(await unreadOf(member)).toBe(2);

  await notify(server.ctx, member.id, published('d'));
  await member.call(inboxRoutes.markReadUpTo, { body: { upToId: items[0]!.id } });
  expect((await member.call(inboxRoutes.list)).items.map(({ read }) => read)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('an event reaches thousands of people once each', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const phone = await connectSocket(peer, first);
  const { rows } = await server.pool.query(
    'insert into users (created_at) select now() from generate_series(1, 2000) returning id',
  );
  const crowd = [...rows.map(({ id }) => id), first.id, first.id, randomUUID()];

  expect(await notify(server.ctx, crowd, published('a'), { onceKey: 'ad' })).toHaveLength(2001);
  expect(await notify(server.ctx, [...crowd, second.id], published('a'), { onceKey: 'ad' })).toEqual([
    second.id,
  ]);

  const { id } = await phone.waitFor('inbox:new');
  await first.call(inboxRoutes.markRead, { params: { id } });
  expect((await server.pool.query('select from inbox_items where id = $1 and read', [id])).rowCount).toBe(1);
});

test('nothing is pushed for a rolled-back cause, nor to bystanders when nobody is addressed', async () => {
  const member = await server.signIn();
  const phone = await connectSocket(server, member);
  const failing = transaction(server.ctx, async (ctx) => {
    await notify(ctx, member.id, published('undone'));
    throw new Error('undo');
  });
  await expect(failing).rejects.toThrow('undo');
  await notify(server.ctx, [], published('for nobody'));
  const kept = published('kept');
  await notify(server.ctx, member.id, kept);

  expect((await phone.waitFor('inbox:new')).event).toEqual(kept);
  expect(await unreadOf(member)).toBe(1);
});
