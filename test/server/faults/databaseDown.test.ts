import { accountRoutes, chatRoutes, jobRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { freeAbandonedTasks, sweepExpiredRows } from '../../../server/src/modules/system/tasks';
import { enqueue } from '../../../server/src/tasks/task';
import { connectSocket } from '../support/socket';
import { deploymentForFile, eventually } from './deployment';
import { wireForFile } from './wire';

const CONNECTIONS = 5;

const { server, start, amidWritesTo, cutConnections, untilRelaying } = await deploymentForFile();
const wire = await wireForFile(() => server.environment.DATABASE_URL);
const built = await start({ DATABASE_URL: wire.url, DATABASE_CONNECTIONS: String(CONNECTIONS) });
const [sara, reza] = [await server.signIn(), await server.signIn()];

test('while the database is away everyone is told to retry, and afterwards all goes on by itself', async () => {
  const { id } = await sara.call(chatRoutes.open, { body: { userId: reza.id } });
  const socket = await connectSocket(built, sara);
  const expired = { key: 'old', codeHash: '', tries: 0, expiresAt: server.clock.iso(-1) };
  await server.db.insertInto('signInCodes').values(expired).execute();

  // A task is running, and will be able to record neither success nor failure.
  await amidWritesTo(
    ['sign_in_codes'],
    () => enqueue(server.ctx, sweepExpiredRows, undefined, { key: 'cut short' }),
    () => wire.become('down'),
  );
  await eventually(() => expect(built.takeErrors().join()).toMatch('Failed task'));
  const unavailable = { status: 503, code: 'unavailable' };
  expect(await built.as().refusal(jobRoutes.list)).toMatchObject(unavailable);
  expect(await built.as(sara).refusal(accountRoutes.updateMe, { body: {} })).toMatchObject(unavailable);
  expect((await socket.say(id, 'سلام')).code).toBe('unavailable');
  await built.as().call(accountRoutes.health);

  wire.become('up');
  expect((await built.as(sara).call(accountRoutes.me)).id).toBe(sara.id);
  await socket.waitFor('events:missed');
  await (await connectSocket(server, reza)).say(id, 'برگشتی؟');
  expect((await socket.waitFor('message:new')).seq).toBe(1);

  const cutShort = async () =>
    (await server.pool.query(`select from graphile_worker.jobs where key like '%cut short'`)).rowCount;
  await server.pool.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '11 min'`,
  );
  await enqueue(server.ctx, freeAbandonedTasks, undefined);
  await eventually(async () => expect(await cutShort()).toBe(0));
  expect(await server.db.selectFrom('signInCodes').select('key').execute()).toEqual([]);
});

test('more cuts than it has connections use none of them up', async () => {
  for (let cuts = 0; cuts <= CONNECTIONS; cuts++) {
    await untilRelaying(1);
    await cutConnections();
  }
  await untilRelaying(1);
  expect((await built.as(sara).call(accountRoutes.me)).id).toBe(sara.id);
});

test('it stops cleanly while the database is away', async () => {
  wire.become('down');
  await built.as().refusal(jobRoutes.list);
  built.child.kill('SIGTERM');
  expect(await built.exited).toEqual([0, null]);
});
