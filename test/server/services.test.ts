import {
  accountRoutes,
  chatRoutes,
  moderationRoutes,
  serviceOrderRoutes as routes,
  type ServiceStatus,
  teamRoutes,
} from '@pargar/contract';
import { addDays, tehranDay } from '@pargar/persian';
import { expect, test } from 'vitest';
import type { Client } from '../../dev/apiClient';
import { DAY } from '../../server/src/clock';
import { uploadDrawing } from './support/content';
import { serverForFile } from './support/serverForFile';
import { createTeam, QUOTE, serviceOrderAt, translationBody } from './support/services';
import { newsOf } from './support/store';

const server = await serverForFile();
const newScene = async () => ({
  server,
  owner: await server.signIn(),
  team: await server.signIn(),
  moderator: await server.signIn('moderator'),
});
const whoOpens = (url: string, people: Client[]) =>
  Promise.all(people.map(async (person) => (await person.fetch(url)).ok));
const readsChat = async (person: Client, id: string | null) =>
  (await person.send(chatRoutes.messages, { params: { id } })).ok;

test('an order goes from submitted to closed, each step reaching the other side, and its files open for its parties alone', async () => {
  const scene = await newScene();
  const { owner, team, moderator } = scene;
  const order = await serviceOrderAt('closed', scene);
  expect(order.history.map(({ status }) => status)).toEqual([
    'submitted',
    'quoted',
    'accepted',
    'in_progress',
    'delivered',
    'closed',
  ]);
  expect(await newsOf(moderator)).toEqual(['service_moved submitted']);
  expect(await newsOf(owner)).toEqual([
    'service_assigned',
    'service_moved quoted',
    'service_moved in_progress',
    'service_moved delivered',
  ]);
  expect(await newsOf(team)).toEqual([
    'team_joined',
    'service_assigned',
    'service_moved accepted',
    'service_moved closed',
  ]);

  const [stranger, rival] = [await server.signIn(), await server.signIn()];
  await createTeam(moderator, rival);
  for (const url of [order.fileUrls[0]!, order.deliverableUrls[0]!]) {
    expect(await whoOpens(url, [owner, team, moderator, stranger, rival, server.guest])).toEqual([
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
  }
  expect((await rival.call(routes.teamQueue)).items).toEqual([]);
  expect((await team.call(routes.teamQueue, { query: { stage: 'finished' } })).items).toMatchObject([
    { id: order.id, quote: QUOTE },
  ]);
});

test('a past deadline, a missing file and one language twice are refused, and today is not', async () => {
  const customer = await server.signIn();
  const body = await translationBody(server, customer);
  const today = tehranDay(server.clock.now());
  const cases: [object, object][] = [
    [{ deadline: addDays(today, -1) }, { deadline: 'in_the_past' }],
    [{ fileUrls: [] }, { fileUrls: 'too_few' }],
    [{ fileUrls: [(await uploadDrawing(await server.signIn())).url] }, { fileUrls: 'upload_missing' }],
    [{ toLang: 'en' }, { toLang: 'same_language' }],
    [{ kind: 'project' }, { field: 'required', description: 'required' }],
  ];
  for (const [change, fields] of cases)
    expect((await customer.refusal(routes.create, { body: { ...body, ...change } })).fields).toEqual(fields);
  expect((await customer.call(routes.list)).items).toEqual([]);

  const deadline = addDays(today, 1);
  server.clock.advanceTo(`${deadline}T23:30:00+03:30`);
  const project = { kind: 'project', field: 'عمران', description: 'طراحی سوله', deadline } as const;
  expect(await customer.call(routes.create, { body: project })).toMatchObject({
    ...project,
    status: 'submitted',
    fileUrls: [],
  });
});

test('a step out of order is refused and changes nothing', async () => {
  const allowed: Partial<Record<ServiceStatus, string[]>> = {
    submitted: ['quote', 'withdraw'],
    quoted: ['quote', 'accept', 'decline'],
    accepted: ['start', 'withdraw'],
    in_progress: ['deliver'],
    delivered: ['deliver', 'close'],
    closed: [],
  };
  const scene = await newScene();
  const body = { quote: QUOTE, deliverableUrls: [(await uploadDrawing(scene.team)).url] };
  for (const [status, steps] of Object.entries(allowed)) {
    const params = await serviceOrderAt(status as ServiceStatus, scene);
    for (const step of ['quote', 'withdraw', 'accept', 'decline', 'start', 'deliver', 'close'] as const) {
      if (steps.includes(step)) continue;
      const person = routes[step].access === 'team' ? scene.team : scene.owner;
      expect((await person.refusal(routes[step], { params, body })).code, `${step} when ${status}`).toBe(
        'wrong_status',
      );
    }
    expect(await scene.owner.call(routes.get, { params })).toEqual(params);
  }
});

test('a customer withdraws before the work starts, and after that only once the deadline has passed', async () => {
  const scene = await newScene();
  const [accepted, begun] = [
    await serviceOrderAt('accepted', scene),
    await serviceOrderAt('in_progress', scene),
  ];
  expect((await scene.owner.call(routes.withdraw, { params: accepted })).status).toBe('closed');
  server.clock.advanceTo(`${begun.deadline}T12:00:00+03:30`);
  expect((await scene.owner.refusal(routes.withdraw, { params: begun })).code).toBe('wrong_status');
  server.clock.advance(DAY);
  expect((await scene.owner.call(routes.withdraw, { params: begun })).status).toBe('closed');
});

test('an order whose team has nobody left waits for a moderator again, who can also stop it', async () => {
  const scene = await newScene();
  const { owner, team, moderator } = scene;
  const [left, suspended] = [
    await serviceOrderAt('in_progress', scene),
    await serviceOrderAt('quoted', scene),
  ];
  const waiting = async () => {
    const { items } = await moderator.call(routes.queue, { query: { stage: 'waiting', limit: 50 } });
    return items.filter(({ userId }) => userId === owner.id).map(({ id }) => id);
  };
  const body = { reason: 'تیمی برای این کار نداریم.' };
  expect(await waiting()).toEqual([]);
  await moderator.call(teamRoutes.removeMember, { params: { id: left.teamId!, userId: team.id } });
  expect(await waiting()).toEqual([left.id]);
  await moderator.call(moderationRoutes.suspend, { params: team, body });
  expect(await waiting()).toEqual([left.id, suspended.id]);

  expect((await moderator.call(routes.stop, { params: suspended, body })).status).toBe('closed');
  expect((await moderator.refusal(routes.stop, { params: suspended, body })).code).toBe('wrong_status');
  expect(await waiting()).toEqual([left.id]);
  for (const party of [owner, team]) expect((await newsOf(party)).at(-1)).toBe('service_stopped');
});

test('the customer accepts only the amount that they saw, even as the team changes it', async () => {
  const scene = await newScene();
  const { owner, team } = scene;
  const [seen, raised] = [{ quote: QUOTE }, { quote: 2 * QUOTE }];
  const stale = await serviceOrderAt('quoted', scene);
  await team.call(routes.quote, { params: stale, body: raised });
  expect((await owner.refusal(routes.accept, { params: stale, body: seen })).code).toBe('quote_changed');
  expect((await owner.call(routes.decline, { params: stale })).status).toBe('declined');
  expect(await newsOf(team)).toContain('service_moved declined');

  for (let round = 0; round < 5; round++) {
    const params = await serviceOrderAt('quoted', scene);
    await Promise.all([
      team.send(routes.quote, { params, body: raised }),
      owner.send(routes.accept, { params, body: seen }),
    ]);
    const { status, quote } = await owner.call(routes.get, { params });
    expect([
      { status: 'accepted', ...seen },
      { status: 'quoted', ...raised },
    ]).toContainEqual({ status, quote });
  }
});

test('of two moderators who assign at once one succeeds, and a later change of team shuts the first one out', async () => {
  const { owner, moderator, team: first } = await newScene();
  const second = await server.signIn();
  const teams = [await createTeam(moderator, first), await createTeam(moderator, second)];
  const params = await owner.call(routes.create, { body: await translationBody(server, owner) });
  const { waiting } = await moderator.call(routes.counts);
  expect(
    (await moderator.refusal(routes.assign, { params, body: { teamId: (await createTeam(moderator)).id } }))
      .code,
  ).toBe('team_empty');

  const replies = await Promise.all(
    teams.map(({ id }) => moderator.send(routes.assign, { params, body: { teamId: id, fromTeamId: null } })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await moderator.call(routes.counts)).waiting).toBe(waiting - 1);

  const [winner, loser, otherTeam] = replies[0]!.ok ? [first, second, teams[1]!] : [second, first, teams[0]!];
  await winner.call(routes.quote, { params, body: { quote: QUOTE } });
  await moderator.call(routes.assign, { params, body: { teamId: otherTeam.id } });
  const { status, quote, conversationId } = await owner.call(routes.get, { params });
  expect([status, quote]).toEqual(['submitted', null]);
  expect(await whoOpens(params.fileUrls[0]!, [winner, loser])).toEqual([false, true]);
  expect(
    await Promise.all([winner, loser, owner, moderator].map((each) => readsChat(each, conversationId))),
  ).toEqual([false, true, true, false]);
  expect(await newsOf(winner)).toContain('service_reassigned');
  expect(await loser.call(routes.teamCounts)).toEqual({ waiting: 1, ongoing: 0 });
});

test("joining a team opens its orders, chats and a colleague's files, and leaving closes them and takes the role back", async () => {
  const scene = await newScene();
  const { moderator, owner } = scene;
  const order = await serviceOrderAt('delivered', scene);
  const params = { id: order.teamId! };
  const newcomer = await server.signIn('member', { phone: '+989120000077' });
  const standing = async () => [
    (await newcomer.call(accountRoutes.me)).role,
    await readsChat(newcomer, order.conversationId),
    (await newcomer.fetch(order.fileUrls[0]!)).ok,
  ];

  for (const [contact, reason] of [
    ['کسی', 'invalid_contact'],
    ['nobody@example.com', 'no_account'],
    [moderator.user.email, 'is_moderator'],
  ]) {
    expect((await moderator.refusal(teamRoutes.addMember, { params, body: { contact } })).fields).toEqual({
      contact: reason,
    });
  }
  const { name } = await moderator.call(teamRoutes.addMember, { params, body: { contact: '۰۹۱۲ ۰۰۰ ۰۰۷۷' } });
  expect((await moderator.refusal(teamRoutes.create, { body: { name } })).fields).toEqual({ name: 'taken' });
  expect(await standing()).toEqual(['team', true, true]);
  const deliverableUrls = [...order.deliverableUrls, (await uploadDrawing(newcomer)).url];
  expect(
    (await newcomer.call(routes.deliver, { params: order, body: { deliverableUrls } })).deliverables,
  ).toHaveLength(2);

  await moderator.call(teamRoutes.removeMember, { params: { ...params, userId: newcomer.id } });
  expect(await standing()).toEqual(['member', false, false]);

  expect((await moderator.refusal(teamRoutes.remove, { params })).code).toBe('team_busy');
  await owner.call(routes.close, { params: order });
  await moderator.call(teamRoutes.remove, { params });
  expect((await scene.team.call(accountRoutes.me)).role).toBe('member');
  expect(await whoOpens(order.deliverableUrls[0]!, [owner])).toEqual([true]);
});

test('someone in two teams pages through the orders of both, in either direction', async () => {
  const scene = await newScene();
  const teams = [
    await createTeam(scene.moderator, scene.team),
    await createTeam(scene.moderator, scene.team),
  ];
  const ids: string[] = [];
  for (const team of [0, 0, 0, 0, 1, 0]) {
    const params = await scene.owner.call(routes.create, {
      body: await translationBody(server, scene.owner),
    });
    await scene.moderator.call(routes.assign, { params, body: { teamId: teams[team]!.id } });
    ids.push(params.id);
  }
  async function walk(stage?: 'waiting', cursor?: string): Promise<string[]> {
    const { items, nextCursor } = await scene.team.call(routes.teamQueue, {
      query: { stage, cursor, limit: 2 },
    });
    return [...items.map(({ id }) => id), ...(nextCursor ? await walk(stage, nextCursor) : [])];
  }
  expect(await walk('waiting')).toEqual(ids);
  expect(await walk()).toEqual(ids.toReversed());
});
