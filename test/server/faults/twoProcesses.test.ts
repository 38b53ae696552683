import { accountRoutes, groupRoutes, jobAlertRoutes, jobRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { sendMessage } from '../../../server/src/modules/chat/service';
import { queueJobDigests } from '../../../server/src/modules/jobs/digest';
import { enqueue } from '../../../server/src/tasks/task';
import { approve, uploadDrawing } from '../support/content';
import { eventsOf, plainAd } from '../support/jobs';
import { connectSocket } from '../support/socket';
import { newEmail } from '../support/testServer';
import { deploymentForFile, eventually } from './deployment';

// production.test.ts has the two that start and migrate at once.
const { server, standIns, start, cutConnections, untilRelaying } = await deploymentForFile();
const [one, two] = await Promise.all([start(), start()]);

/** Sara owns the group and is on one process. Reza and Mina are on the other. */
async function groupAcrossBoth() {
  await untilRelaying(2);
  async function memberOn(process: typeof one) {
    const person = await server.signIn();
    return { ...person, ...(await connectSocket(process, person)) };
  }
  const [sara, reza, mina] = [await memberOn(one), await memberOn(two), await memberOn(two)];
  const group = await one.as(sara).call(groupRoutes.create, { body: { name: 'بتن', isPublic: true } });
  for (const member of [reza, mina]) await two.as(member).call(groupRoutes.join, { params: group });
  const conversationId = group.conversationId!;

  /** What Reza has been sent, once Mina has this message and so he would too. */
  async function heardByRezaAfter(text: string) {
    await sara.say(conversationId, text);
    await mina.waitFor('message:new', (message) => message.text === text);
    if (reza.socket.connected) await reza.socket.emitWithAck('no such event');
    return reza.received('message:new').map((message) => message.text);
  }
  return { sara, reza, mina, group, conversationId, heardByRezaAfter };
}

test('chat crosses between them, until a removal or a sign-out on the other one', async () => {
  const { sara, reza, mina, group, conversationId, heardByRezaAfter } = await groupAcrossBoth();
  // Too long for one NOTIFY.
  const long = 'ب'.repeat(4000);
  expect(await heardByRezaAfter(long)).toEqual([long]);

  await one.as(sara).call(groupRoutes.removeMember, { params: { id: group.id, userId: reza.id } });
  expect(await heardByRezaAfter('پس از او')).toEqual([long]);
  expect((await reza.say(conversationId, 'هنوز هستم؟')).code).toBe('not_found');

  await one.as(mina).call(accountRoutes.signOut);
  expect(await mina.closed).toBe('io server disconnect');
  expect((await two.as(mina).refusal(accountRoutes.me)).code).toBe('unauthorized');
});

test('a message whose process died between storing and announcing it is announced by its resend', async () => {
  const { sara, reza, conversationId } = await groupAcrossBoth();
  const message = { conversationId, clientId: 'c1', text: 'می‌رسد؟' };
  await server.db
    .transaction()
    .execute((db) => sendMessage({ ...server.ctx, db, afterCommit() {} }, sara.id, message));

  expect((await sara.say(conversationId, message.text, message)).seq).toBe(1);
  await eventually(() => expect(reza.received('message:new')).toMatchObject([{ seq: 1 }]));
});

test('a socket is closed although word of its sign-out was lost in a cut', async () => {
  const { reza, heardByRezaAfter } = await groupAcrossBoth();
  await server.db.deleteFrom('sessions').where('userId', '=', reza.id).execute();
  await cutConnections();
  await eventually(() => expect(reza.socket.connected).toBe(false));
  await untilRelaying(2);
  expect(await heardByRezaAfter('محرمانه')).toEqual([]);
});

test('a rate limit counts the requests to both', async () => {
  const email = newEmail();
  const responses = await Promise.all(
    [one, two, one, two].map((process) =>
      process.as().send(accountRoutes.requestEmailCode, { body: { email } }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
  expect(standIns.messages.filter(({ to }) => to === email)).toHaveLength(1);
});

test('a file that one took is served by the other', async () => {
  const member = await server.signIn();
  const { url, bytes } = await uploadDrawing(one.as(member));
  expect(await (await two.as(member).fetch(url)).text()).toHaveLength(bytes);
});

test('deferred work is done once between them', async () => {
  const [poster, moderator] = [await server.signIn(), await server.signIn('moderator')];
  const seekers = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
  for (const seeker of seekers) {
    await one.as(seeker).call(jobAlertRoutes.create, { body: { criteria: { city: 'اصفهان' }, email: true } });
  }
  const untilDone = (task: string) =>
    eventually(async () => {
      const queued = 'select id from graphile_worker.jobs where task_identifier ~ $1';
      expect((await server.pool.query(queued, [task])).rows).toEqual([]);
    });

  await approve(two.as(moderator), await one.as(poster).call(jobRoutes.create, { body: plainAd(server) }));
  await untilDone('JobAlerts');
  await enqueue(server.ctx, queueJobDigests, undefined);
  await untilDone('JobDigest');
  for (const seeker of seekers) {
    expect(await eventsOf(seeker, 'job_matched')).toHaveLength(1);
    expect(standIns.messages.filter(({ to }) => to === seeker.user.email)).toHaveLength(1);
  }
});
