import {
  applicationRoutes,
  chatRoutes,
  groupRoutes,
  jobRoutes,
  peopleRoutes,
  postRoutes,
  reportRoutes,
  type Route,
  searchRoutes,
} from '@pargar/contract';
import { expect, test } from 'vitest';
import type { LooseInput } from '../../dev/apiClient';
import { approve } from './support/content';
import { applyTo, plainAd } from './support/jobs';
import { serverForFile } from './support/serverForFile';
import { block, follow, foundGroup, idsOf, publishPost } from './support/social';
import { connectSocket } from './support/socket';

const server = await serverForFile();
const moderator = await server.signIn('moderator');

/** Two people who have met in every way that the app allows. */
async function acquaintances() {
  const [caller, other, friend] = [
    await server.signIn(),
    await server.signIn('member', { displayName: 'همسایه' }),
    await server.signIn(),
  ];
  async function publishAd() {
    const ad = await other.call(jobRoutes.create, { body: plainAd(server) });
    await approve(moderator, ad);
    return ad;
  }
  for (const [from, to] of [
    [caller, other],
    [other, friend],
    [friend, other],
  ] as const)
    await follow(from, to);
  return {
    caller,
    other,
    friend,
    post: await publishPost(other),
    ad: await publishAd(),
    application: await applyTo(caller, await publishAd()),
    direct: await caller.call(chatRoutes.open, { body: { userId: other.id } }),
    ownGroup: await foundGroup(caller),
    sharedGroup: await foundGroup(friend, {}, [caller, other]),
  };
}
type Scene = Awaited<ReturnType<typeof acquaintances>>;

/** For the caller with no block, after blocking the other, and after being blocked by them. */
type Outcomes = [free: string, blocker: string, blocked: string];
const refused = (code: string): Outcomes => ['ok', code, code];
const hidden: Outcomes = ['shown', 'hidden', 'hidden'];
const always = (outcome: string): Outcomes => [outcome, outcome, outcome];
const hiddenFromBlocker: Outcomes = ['shown', 'hidden', 'shown'];
const query = { q: 'همسایه' };

/** A read is `shown` if its reply names the other person. */
const routes: [Route, Outcomes, (scene: Scene) => LooseInput][] = [
  [postRoutes.feed, hidden, () => ({})],
  [postRoutes.list, hidden, () => ({})],
  [postRoutes.list, hidden, ({ other }) => ({ query: { authorId: other.id } })],
  [postRoutes.get, ['shown', 'not_found', 'not_found'], ({ post }) => ({ params: post })],
  [peopleRoutes.list, hidden, () => ({})],
  [peopleRoutes.list, hidden, () => ({ query })],
  [searchRoutes.search, hidden, () => ({ query })],
  [searchRoutes.section, hidden, () => ({ query, params: { section: 'person' } })],
  [peopleRoutes.followers, hidden, ({ friend }) => ({ params: friend })],
  [peopleRoutes.following, hidden, ({ friend }) => ({ params: friend })],
  [peopleRoutes.get, always('shown'), ({ other }) => ({ params: other })],
  [peopleRoutes.blocked, ['hidden', 'shown', 'hidden'], () => ({})],
  [peopleRoutes.follow, refused('person_unreachable'), ({ other }) => ({ body: { followeeId: other.id } })],
  [
    groupRoutes.invite,
    refused('person_unreachable'),
    ({ ownGroup, other }) => ({ params: ownGroup, body: { userId: other.id } }),
  ],
  [groupRoutes.members, always('shown'), ({ sharedGroup }) => ({ params: sharedGroup })],
  [
    chatRoutes.messages,
    hiddenFromBlocker,
    ({ sharedGroup }) => ({ params: { id: sharedGroup.conversationId } }),
  ],
  [chatRoutes.open, refused('chat_closed'), ({ other }) => ({ body: { userId: other.id } })],
  [jobRoutes.contact, refused('chat_closed'), ({ ad }) => ({ params: ad })],
  [applicationRoutes.contact, refused('chat_closed'), ({ application }) => ({ params: application })],
  [applicationRoutes.create, ['ok', 'ok', 'chat_closed'], ({ ad }) => ({ params: ad, body: {} })],
  [
    reportRoutes.create,
    always('ok'),
    ({ post }) => ({ body: { targetType: 'post', targetId: post.id, concern: 'spam' } }),
  ],
  [
    reportRoutes.create,
    always('ok'),
    ({ other }) => ({ body: { targetType: 'person', targetId: other.id, concern: 'spam' } }),
  ],
];

test.each([
  { who: 'someone with no block', column: 0 },
  { who: 'the blocker', column: 1 },
  { who: 'the blocked', column: 2 },
])('every route and socket event that a block concerns answers $who as expected', async ({ column }) => {
  const scene = await acquaintances();
  const { caller, other, friend, sharedGroup } = scene;
  const aboutAd = await caller.call(jobRoutes.contact, { params: scene.ad });
  // Connected first, since a block must hold for a socket that is open already.
  const [own, theirs, friends] = await Promise.all([
    connectSocket(server, caller),
    connectSocket(server, other),
    connectSocket(server, friend),
  ]);
  if (column === 1) await block(caller, other);
  if (column === 2) await block(other, caller);

  const sendTo = async (id: string) => (await own.say(id, 'سلام')).code ?? 'ok';
  expect(await sendTo(scene.direct.id)).toBe(refused('chat_closed')[column]);
  expect(await sendTo(aboutAd.id)).toBe(refused('chat_closed')[column]);
  expect(await sendTo(sharedGroup.conversationId)).toBe('ok');
  await theirs.say(sharedGroup.conversationId, 'در گروه');

  for (const [route, outcomes, inputOf] of routes) {
    const response = await caller.send(route, inputOf(scene));
    const text = await response.text();
    const success = route.method !== 'GET' ? 'ok' : text.includes(other.id) ? 'shown' : 'hidden';
    expect
      .soft(response.ok ? success : JSON.parse(text).code, `${route.method} ${route.path}`)
      .toBe(outcomes[column]);
  }
  expect((await caller.call(chatRoutes.get, { params: scene.direct })).canSend).toBe(column === 0);
  expect(await caller.call(peopleRoutes.get, { params: other })).toMatchObject({
    reachable: column === 0,
    blocked: column === 1,
  });
  const listed = (await caller.call(chatRoutes.list)).items.find(
    ({ id }) => id === sharedGroup.conversationId,
  );
  expect(listed?.lastMessage?.text).toBe(column === 1 ? 'سلام' : 'در گروه');
  expect(await caller.call(chatRoutes.unread)).toEqual({ count: column === 1 ? 0 : 1 });

  const last = await friends.say(sharedGroup.conversationId, 'پایان');
  for (const link of [own, theirs]) await link.waitFor('message:new', ({ id }) => id === last.id);
  expect(own.received('message:new').some(({ senderId }) => senderId === other.id)).toBe(column !== 1);
  expect(theirs.received('group:invite')).toHaveLength(column === 0 ? 1 : 0);
});

test("unblocking lifts one's own block only, and brings no follow back", async () => {
  const [sara, reza] = [await server.signIn(), await server.signIn()];
  const profile = () => sara.call(peopleRoutes.get, { params: reza });
  await follow(sara, reza);
  await Promise.all([block(sara, reza), block(sara, reza), block(reza, sara)]);
  await sara.call(peopleRoutes.unblock, { params: reza });
  expect(await profile()).toMatchObject({ blocked: false, reachable: false });
  await reza.call(peopleRoutes.unblock, { params: sara });
  expect(await profile()).toMatchObject({ reachable: true, following: false });
  expect(await sara.refusal(peopleRoutes.block, { body: { userId: sara.id } })).toMatchObject({
    code: 'block_self',
  });
});

test('a follow that races a block does not outlive it', async () => {
  const sara = await server.signIn();
  for (let round = 0; round < 8; round++) {
    const reza = await server.signIn();
    await Promise.all([reza.send(peopleRoutes.follow, { body: { followeeId: sara.id } }), block(sara, reza)]);
  }
  expect(idsOf(await server.guest.call(peopleRoutes.followers, { params: sara }))).toEqual([]);
});
