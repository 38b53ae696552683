import { randomUUID } from 'node:crypto';
import { accountRoutes, chatRoutes, limits } from '@pargar/contract';
import { describe, expect, test, vi } from 'vitest';
import {
  addMembers,
  createConversation,
  deleteConversation,
  deleteMessages,
  openPairConversation,
  removeMember,
} from '../../server/src/modules/chat/service';
import { uploadDrawing, uploadImage } from './support/content';
import { serverForFile } from './support/serverForFile';
import { connectSocket } from './support/socket';
import type { Person } from './support/testServer';

const server = await serverForFile({ env: { LOG_LEVEL: 'silent' } });
const peer = await server.startPeer();
const { ctx, db } = server;

async function online(at: { url: string } = server, displayName?: string) {
  const person = await server.signIn('member', { displayName });
  return { ...person, ...(await connectSocket(at, person)) };
}

/** Two people on two servers. */
async function pair() {
  const [sara, reza] = [await online(server, 'سارا'), await online(peer, 'رضا')];
  const { id } = await sara.call(chatRoutes.open, { body: { userId: reza.id } });
  return { sara, reza, id, params: { id } };
}

const together = (kind: 'group' | 'service', people: Person[]) =>
  createConversation(
    ctx,
    { kind, subjectId: randomUUID(), title: 'عمران ۱۴۰۲' },
    people.map(({ id }) => id),
  );
const history = async (reader: Person, id: string, query = {}) =>
  (
    await reader.call(chatRoutes.messages, { params: { id }, query: { limit: 50, ...query } })
  ).items.reverse();
const texts = (messages: { text: string | null }[]) => messages.map(({ text }) => text);
const block = (blocker: Person, blocked: Person) =>
  db
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.iso() })
    .execute();

describe('a direct chat', () => {
  test("works for a client on Socket.IO's defaults, which begin with long polling", async () => {
    const { sara, reza, id } = await pair();
    const plain = await connectSocket(server, sara, {});
    await plain.say(id, 'سلام');
    expect((await reza.waitFor('message:new')).text).toBe('سلام');
  });

  test('is one per pair, and is listed from its first message with what is unread', async () => {
    const { sara, reza, id, params } = await pair();
    expect((await reza.call(chatRoutes.open, { body: { userId: sara.id } })).id).toBe(id);
    expect((await reza.call(chatRoutes.list)).items).toEqual([]);

    const sent = await sara.say(id, ' سلام ');
    expect(sent).toMatchObject({ seq: 1, text: 'سلام', senderName: 'سارا', mediaUrl: null });
    expect(await reza.waitFor('message:new')).toEqual({ ...sent, conversationTitle: null });
    const lastMessage = await sara.say(id, 'جزوه را دیدید؟');

    const listed = (await reza.call(chatRoutes.list)).items;
    expect(listed).toMatchObject([{ id, kind: 'direct', unread: 2, canSend: true, lastMessage }]);
    expect(listed[0]!.peer).toEqual({ id: sara.id, displayName: 'سارا', avatarUrl: null });
    expect(await reza.call(chatRoutes.unread)).toEqual({ count: 1 });
    expect(await sara.call(chatRoutes.unread)).toEqual({ count: 0 });

    for (const seq of [Number.MAX_SAFE_INTEGER, 1])
      await reza.call(chatRoutes.markRead, { params, body: { seq } });
    await sara.say(id, 'سومی');
    expect(await reza.call(chatRoutes.get, { params })).toMatchObject({ readSeq: 2, unread: 1 });
  });

  test('about an ad stands apart, and the latest to be written in comes first', async () => {
    const { sara, reza, id } = await pair();
    const ad = { kind: 'job', subjectId: randomUUID(), title: 'مهندس ناظر' } as const;
    const aboutAd = await openPairConversation(ctx, sara.id, reza.id, ad);
    await sara.say(id, 'سلام');
    server.clock.advance(1000);
    await sara.say(aboutAd.id, 'هنوز باز است؟');
    expect((await reza.call(chatRoutes.list)).items).toMatchObject([ad, { id }]);
  });

  test("numbers a burst from both sides without a gap, in each sender's order", async () => {
    const { sara, reza, id } = await pair();
    const lines = Array.from({ length: 20 }, (_, i) => String(i));
    await Promise.all(lines.flatMap((line) => [sara.say(id, line), reza.say(id, line)]));
    const all = await history(sara, id);
    expect(all.map(({ seq }) => seq)).toEqual(Array.from({ length: 40 }, (_, i) => i + 1));
    expect(texts(all.filter(({ senderId }) => senderId === reza.id))).toEqual(lines);
    expect(await history(reza, id, { after: 37 })).toEqual(all.slice(37));
  });

  test('stores a resent message once, also from two servers at the same moment', async () => {
    const { sara, reza, id } = await pair();
    const saraAgain = await connectSocket(peer, sara);
    const acks = await Promise.all(
      [sara, saraAgain, sara].map((phone) => phone.say(id, 'یک بار', { clientId: 'c1' })),
    );
    expect(new Set(acks.map((ack) => ack.id)).size).toBe(1);
    await reza.say(id, 'همان شناسه', { clientId: 'c1' });
    expect(texts(await history(reza, id))).toEqual(['یک بار', 'همان شناسه']);
  });

  test('opens a photo for its members only, until the message is removed', async () => {
    const { sara, reza, id } = await pair();
    const upload = await uploadImage(sara);
    const sent = await sara.say(id, undefined, { mediaUrl: upload.url });
    expect(sent).toMatchObject({ text: null, width: 64, height: 48 });
    expect((await server.guest.fetch(sent.thumbUrl!)).ok).toBe(true);

    const opensFor = async (person: Person) => (await person.fetch(`/media/${upload.id}`)).ok;
    expect([await opensFor(reza), await opensFor(await server.signIn('moderator'))]).toEqual([true, false]);
    await deleteMessages(ctx, 'id', sent.id);
    expect(await opensFor(reza)).toBe(false);
    expect(await reza.call(chatRoutes.unread)).toEqual({ count: 0 });
  });

  test('closes in both directions on a block, and when the other person is erased', async () => {
    const { sara, reza, id, params } = await pair();
    await block(reza, sara);
    expect([(await sara.say(id, 'a')).code, (await reza.say(id, 'b')).code]).toEqual([
      'chat_closed',
      'chat_closed',
    ]);
    expect((await sara.refusal(chatRoutes.open, { body: { userId: reza.id } })).code).toBe('chat_closed');
    expect((await sara.call(chatRoutes.get, { params })).canSend).toBe(false);

    await db.deleteFrom('users').where('id', '=', reza.id).execute();
    expect(await sara.call(chatRoutes.get, { params })).toMatchObject({ peer: null, canSend: false });
    expect((await sara.say(id, 'a')).code).toBe('chat_closed');
  });

  test('refuses bad input by name, and stays connected', async () => {
    const { sara, reza, id } = await pair();
    expect((await sara.say(id, ' \u200c ')).fields).toEqual({ text: 'required' });
    expect((await sara.say(id, 'a\0')).fields).toEqual({ text: 'invalid_characters' });
    expect((await sara.say(id, 'ی'.repeat(limits.messageLength + 1))).fields).toEqual({ text: 'too_long' });
    expect((await sara.say(id, 'a', { mediaUrl: (await uploadImage(reza)).url })).fields).toEqual({
      mediaUrl: 'upload_missing',
    });
    expect((await sara.say(id, 'a', { mediaUrl: (await uploadDrawing(sara)).url })).fields).toEqual({
      mediaUrl: 'wrong_file_type',
    });
    sara.socket.emit('message:send');
    for (const payload of [null, 7, [], Buffer.from('a')]) {
      expect((await sara.socket.emitWithAck('message:send', payload)).code).toBe('invalid_input');
    }
    expect((await sara.socket.emitWithAck('error', {})).code).toBe('not_found');
    expect((await sara.refusal(chatRoutes.open, { body: { userId: sara.id } })).code).toBe('chat_with_self');
    expect((await sara.refusal(chatRoutes.open, { body: { userId: randomUUID() } })).code).toBe('not_found');

    // Too long for one NOTIFY.
    const longest = await sara.say(id, 'ی'.repeat(limits.messageLength));
    expect(await reza.waitFor('message:new')).toMatchObject({ ...longest, seq: 1 });
  });

  test('slows a sender who is past the limit, until the window ends', async () => {
    const { sara, id } = await pair();
    await sara.say(id, 'a');
    await db.updateTable('rateLimits').set({ used: 600 }).execute();
    const refusal = await sara.say(id, 'b');
    expect(refusal.code).toBe('rate_limited');
    server.clock.advance(refusal.retryAfterSec! * 1000);
    expect((await sara.say(id, 'b')).seq).toBe(2);
  });
});

describe('a group', () => {
  test('gives a newcomer its history, and stops at once for someone removed on another server', async () => {
    const [owner, member] = [await online(), await online(peer)];
    const id = await together('group', [owner]);
    await owner.say(id, 'پیش از ورود');
    expect(await addMembers(ctx, id, [owner.id, member.id])).toEqual([member.id]);
    await owner.say(id, 'خوش آمدید');
    expect(texts(await history(member, id))).toEqual(['پیش از ورود', 'خوش آمدید']);
    expect((await member.call(chatRoutes.list)).items).toMatchObject([
      { title: 'عمران ۱۴۰۲', peer: null, unread: 1 },
    ]);

    await removeMember(ctx, id, member.id);
    await owner.say(id, 'پس از حذف');
    await owner.say((await openPairConversation(ctx, owner.id, member.id)).id, 'خصوصی');
    await member.waitFor('message:new', ({ text }) => text === 'خصوصی');
    expect(texts(member.received('message:new'))).toEqual(['خوش آمدید', 'خصوصی']);
    expect((await member.say(id, 'a')).code).toBe('not_found');
    expect((await member.refusal(chatRoutes.messages, { params: { id } })).code).toBe('not_found');

    await deleteConversation(ctx, id);
    expect((await owner.say(id, 'a')).code).toBe('not_found');
  });

  test('takes its 500th member and no more, when several join at once', async () => {
    const { rows } = await server.pool.query(
      'insert into users (created_at) select now() from generate_series(1, 504) returning id',
    );
    const userIds = rows.map((row) => row.id);
    const id = await together('group', []);
    await addMembers(ctx, id, userIds.slice(0, 499));
    const outcomes = await Promise.all(
      userIds.slice(499).map((userId) =>
        addMembers(ctx, id, [userId]).then(
          () => 'joined',
          (error) => error.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(4).fill('group_full'), 'joined']);
  });

  test.each([
    ['group', ['دوم']],
    ['service', ['اول', 'دوم']],
  ] as const)('in a %s chat, a blocker gets %j', async (kind, expected) => {
    const [blocker, blocked, third] = [await online(), await online(), await online()];
    const id = await together(kind, [blocker, blocked, third]);
    await block(blocker, blocked);
    await blocked.say(id, 'اول');
    await third.waitFor('message:new');
    await third.say(id, 'دوم');
    await blocker.waitFor('message:new', ({ seq }) => seq === 2);

    expect(texts(blocker.received('message:new'))).toEqual(expected);
    expect(texts(await history(blocker, id))).toEqual(expected);
    expect((await blocker.call(chatRoutes.get, { params: { id } })).unread).toBe(expected.length);
  });
});

describe('the socket', () => {
  test.each([undefined, 'made-up', { length: 1 }])('refuses the token %j', async (token) => {
    await expect(connectSocket(server, { token })).rejects.toThrow('unauthorized');
  });

  test('takes messages only from members of the conversation who are not suspended', async () => {
    const { sara, id } = await pair();
    for (const role of ['member', 'team', 'moderator'] as const) {
      const outsider = await connectSocket(server, await server.signIn(role));
      expect((await outsider.say(id, 'a')).code).toBe('not_found');
    }
    await db
      .updateTable('users')
      .set({ suspendedAt: server.clock.iso() })
      .where('id', '=', sara.id)
      .execute();
    expect((await sara.say(id, 'a')).code).toBe('account_suspended');
    expect(await history(sara, id)).toEqual([]);
  });

  test('is closed by a sign-out on another server, for that session alone', async () => {
    const { reza, id } = await pair();
    const tablet = await connectSocket(peer, await server.signIn('member', { email: reza.user.email! }));
    await reza.call(accountRoutes.signOut);
    expect(await reza.closed).toBe('io server disconnect');
    expect((await tablet.say(id, 'هنوز اینجایم')).seq).toBe(1);
  });
});

test("a server that fails to pass an event on has the other servers' sockets catch up", async () => {
  const { sara, reza, id } = await pair();
  vi.spyOn(server.pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));
  expect(await sara.say(id, 'گم می‌شود')).toMatchObject({ seq: 1 });
  expect(await reza.waitFor('events:missed')).toEqual({});
});
