import {
  chatRoutes,
  groupRoutes,
  limits,
  moderationRoutes,
  reportRoutes,
  searchRoutes,
  sharePath,
} from '@pargar/contract';
import { expect, test } from 'vitest';
import { SECOND } from '../../server/src/clock';
import { eventsOf } from './support/jobs';
import { serverForFile } from './support/serverForFile';
import { foundGroup, idsOf, invite } from './support/social';
import { connectSocket } from './support/socket';

const server = await serverForFile();
const missing = { code: 'not_found' };

async function online(displayName?: string) {
  const person = await server.signIn('member', { displayName });
  return { ...person, ...(await connectSocket(server, person)) };
}
type Online = Awaited<ReturnType<typeof online>>;

/** What the listener got from a conversation, once a later message of the same sender has arrived. */
async function heardBy(listener: Online, sender: Online, conversationId: string) {
  const marker = await sender.say(
    (await sender.call(chatRoutes.open, { body: { userId: listener.id } })).id,
    'نشانه',
  );
  await listener.waitFor('message:new', ({ id }) => id === marker.id);
  return listener
    .received('message:new')
    .flatMap((message) => (message.conversationId === conversationId ? [message.text] : []));
}

test('a private group shows to an outsider nowhere, and whole after an invitation', async () => {
  const [owner, outsider] = [await online('سارا'), await online()];
  const group = await foundGroup(owner, { name: 'انجمن پنهان‌کاران' });
  const { params, conversationId } = group;
  const chat = { params: { id: conversationId } };
  await owner.call(groupRoutes.update, { params, body: { description: 'آیرودینامیک' } });
  await owner.send(groupRoutes.update, { params, body: { isPublic: true } });
  await owner.say(conversationId, 'پیش از دعوت');

  expect(idsOf(await outsider.call(groupRoutes.list))).not.toContain(group.id);
  for (const q of ['پنهان‌کاران', 'آیرودینامیک', 'آیرودینامیگ']) {
    expect(await outsider.call(groupRoutes.list, { query: { q } })).toEqual({ items: [], nextCursor: null });
    expect(await outsider.call(searchRoutes.search, { query: { q } })).toEqual({ groups: [] });
  }
  expect(await outsider.refusal(groupRoutes.join, { params })).toMatchObject(missing);
  expect(await outsider.refusal(chatRoutes.messages, chat)).toMatchObject(missing);
  expect(
    await outsider.refusal(reportRoutes.create, {
      body: { targetType: 'group', targetId: group.id, concern: 'spam' },
    }),
  ).toMatchObject(missing);
  expect((await owner.fetch(sharePath('group', group.id))).status).toBe(404);
  expect(await outsider.say(conversationId, 'سلام')).toMatchObject(missing);
  expect(await heardBy(outsider, owner, conversationId)).toEqual([]);

  await Promise.all([invite(owner, group, outsider), invite(owner, group, outsider)]);
  const invitation = { groupId: group.id, conversationId, name: group.name, inviterName: 'سارا' };
  expect(await outsider.waitFor('group:invite')).toEqual(invitation);
  expect(await eventsOf(outsider, 'group_invited')).toMatchObject([invitation]);
  expect((await outsider.call(groupRoutes.mine)).items).toMatchObject([
    { id: group.id, joined: true, memberCount: 2 },
  ]);
  expect((await outsider.call(chatRoutes.messages, chat)).items).toMatchObject([{ text: 'پیش از دعوت' }]);
});

test('a public group is found by its present name, and keeps its members and messages to itself', async () => {
  const [owner, visitor] = [await server.signIn(), await server.signIn()];
  const { id, params, conversationId } = await foundGroup(owner, { name: 'رباتیک', isPublic: true });
  await owner.call(groupRoutes.update, { params, body: { name: 'مکاترونیک' } });
  const found = async (q: string) => idsOf(await server.guest.call(groupRoutes.list, { query: { q } }));
  expect([await found('رباتیک'), await found('مكاترونيك')]).toEqual([[], [id]]);

  const chat = { params: { id: conversationId } };
  expect(await visitor.call(groupRoutes.get, { params })).toMatchObject({
    joined: false,
    memberCount: 1,
    memberIds: [],
  });
  expect(await visitor.refusal(chatRoutes.messages, chat)).toMatchObject(missing);
  expect(await visitor.call(groupRoutes.join, { params })).toMatchObject({ joined: true, memberCount: 2 });
  expect(await visitor.call(chatRoutes.get, chat)).toMatchObject({ title: 'مکاترونیک', subjectId: id });
});

test('whoever leaves or is removed hears nothing more, and only the first can come back uninvited', async () => {
  const [owner, leaver, removed] = [await online(), await online(), await online()];
  const group = await foundGroup(owner, { isPublic: true }, [leaver, removed]);
  const { params, conversationId } = group;
  await owner.say(conversationId, 'پیش');
  await Promise.all([leaver.waitFor('message:new'), removed.waitFor('message:new')]);
  await leaver.call(groupRoutes.leave, { params });
  await owner.call(groupRoutes.removeMember, { params: { ...params, userId: removed.id } });
  await owner.say(conversationId, 'پس');

  for (const person of [leaver, removed]) {
    expect(await heardBy(person, owner, conversationId)).toEqual(['پیش']);
    expect(await person.say(conversationId, 'سلام')).toMatchObject(missing);
  }
  expect(await eventsOf(removed, 'group_removed')).toHaveLength(1);
  expect((await leaver.call(groupRoutes.join, { params })).joined).toBe(true);
  expect(await removed.refusal(groupRoutes.join, { params })).toMatchObject({ code: 'removed_from_group' });
  await invite(owner, group, removed);
  await removed.call(groupRoutes.leave, { params });
  expect((await removed.call(groupRoutes.join, { params })).memberCount).toBe(3);
});

test('the 501st member is refused, when several join and are invited at once', async () => {
  const owner = await server.signIn();
  const { params, conversationId } = await foundGroup(owner, { isPublic: true });
  await server.pool.query(
    `with added as (insert into users (created_at) select now() from generate_series(1, $2) returning id)
     insert into conversation_members (conversation_id, user_id, joined_at) select $1, id, now() from added`,
    [conversationId, limits.groupMembers - 3],
  );
  const hopefuls = await server.signInMany(6);
  const outcomes = await Promise.all(
    hopefuls.map(async (person, index) => {
      const response = await (index % 2
        ? person.send(groupRoutes.join, { params })
        : owner.send(groupRoutes.invite, { params, body: { userId: person.id } }));
      return JSON.parse(await response.text()).code ?? 'ok';
    }),
  );
  expect(outcomes.sort()).toEqual([...Array(4).fill('group_full'), 'ok', 'ok']);
  expect((await owner.call(groupRoutes.get, { params })).memberIds).toHaveLength(limits.groupMembers);
});

test('a group passes to its oldest member who is not suspended, and ends when the rest leave at once', async () => {
  const [owner, ...others] = await server.signInMany(4);
  const group = await foundGroup(owner!, { isPublic: true });
  const { params } = group;
  for (const person of others) {
    server.clock.advance(SECOND);
    await invite(owner!, group, person);
  }
  const moderator = await server.signIn('moderator');
  await moderator.call(moderationRoutes.suspend, { params: others[0]!, body: { reason: 'تبلیغ' } });
  await owner!.call(groupRoutes.leave, { params });
  const heir = others[1]!;
  expect((await heir.call(groupRoutes.get, { params })).ownerId).toBe(heir.id);
  expect(idsOf(await heir.call(groupRoutes.members, { params }))).toEqual(idsOf({ items: others }));
  expect(await eventsOf(heir, 'group_inherited')).toHaveLength(1);

  await Promise.all(others.map((person) => person.call(groupRoutes.leave, { params })));
  expect(await server.guest.refusal(groupRoutes.get, { params })).toMatchObject(missing);
});
