import {
  accountRoutes,
  jobRoutes,
  materialRoutes,
  moderationRoutes as routes,
  submissionRoutes,
} from '@pargar/contract';
import { expect, test } from 'vitest';
import { approve, submitMaterial } from './support/content';
import { eventsOf, jobBoard } from './support/jobs';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const [first, second] = [await server.signIn('moderator'), await server.signIn('moderator')];
const body = { reason: 'کلاهبرداری' };

test('a suspension stops writes at once and a reinstatement restores them, each with who and why', async () => {
  const person = await server.signIn();
  const edit = async () => (await person.send(accountRoutes.updateMe, { body: { bio: 'عمران' } })).status;
  const listed = async () =>
    (await first.call(routes.suspensions)).items.filter(({ user }) => user.id === person.id);

  await first.call(routes.suspend, { params: person, body });
  expect(await edit()).toBe(403);
  expect((await person.call(accountRoutes.me)).suspended).toBe(true);
  expect(await eventsOf(person, 'account_suspended')).toMatchObject([body]);
  expect(await listed()).toMatchObject([{ decision: { by: { id: first.id }, ...body } }]);

  await second.call(routes.reinstate, { params: person, body: { reason: 'اشتباه بود' } });
  expect(await edit()).toBe(200);
  expect(await listed()).toEqual([]);
  expect(
    await server.db.selectFrom('suspensions').selectAll().where('userId', '=', person.id).execute(),
  ).toMatchObject([{ suspendedBy: first.id, liftedBy: second.id, liftReason: 'اشتباه بود' }]);
});

test("it takes down the person's job ads, published or pending, and leaves their materials", async () => {
  const { poster, publish, submit } = await jobBoard(server);
  const material = await approve(first, await submitMaterial(poster));
  const { params } = await publish();
  await submit();

  await first.call(routes.suspend, { params: poster, body });
  expect((await server.guest.send(jobRoutes.get, { params })).status).toBe(404);
  expect((await server.guest.send(materialRoutes.get, { params: material })).status).toBe(200);
  const { items } = await poster.call(submissionRoutes.mine, { query: { kind: 'job' } });
  expect(items.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});

test('of two moderators at once only one suspends, and only one reinstates', async () => {
  const person = await server.signIn();
  for (const route of [routes.suspend, routes.reinstate]) {
    const replies = await Promise.all(
      [first, second].map((each) => each.send(route, { params: person, body })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  }
});

test('no moderator can be suspended', async () => {
  for (const params of [first, second]) {
    expect((await first.refusal(routes.suspend, { params, body })).code).toBe('suspend_moderator');
  }
});
