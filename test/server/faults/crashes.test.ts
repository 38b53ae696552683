import { readdir, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { chatRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { createClient } from '../../../dev/apiClient';
import { DAY } from '../../../server/src/clock';
import { publishProduct } from '../support/store';
import { deploymentForFile, eventually } from './deployment';
import { chatPhoneForFile, checkOut, drawing, sendDrawing } from './traffic';
import { wireForFile } from './wire';

const { server, standIns, start, amidWritesTo, cutConnections } = await deploymentForFile();
const { db } = server;
const [survivor, first] = await Promise.all([start(), start()]);
let victim = first;
// A load balancer that prefers the process which is to be killed.
const front = await wireForFile(() => (victim.child.killed ? survivor : victim).url);

const STOCK = 100;
const [sara, reza, mina] = [await server.signIn(), await server.signIn(), await server.signIn()];
const product = await publishProduct(mina, await server.signIn('moderator'), { stock: STOCK });
const conversation = await sara.call(chatRoutes.open, { body: { userId: reza.id } });
const phones = [
  await chatPhoneForFile(front.url, sara, conversation.id),
  await chatPhoneForFile(front.url, reza, conversation.id),
];
const tabletOfReza = await chatPhoneForFile(survivor.url, reza, conversation.id);

const incoming = join(server.environment.MEDIA_DIR, 'incoming');
const acknowledged = { orders: [] as string[], files: [] as string[] };

/** Two people chat and buy while a third uploads. `onProgress` hears of each finished checkout. */
function traffic(onProgress = () => {}) {
  async function thrice(step: () => Promise<unknown>) {
    for (let done = 0; done < 3; done++) {
      for (const phone of phones) phone.type();
      await step();
    }
  }
  const viaFront = ({ token }: typeof sara) => createClient(front.url, token);
  return Promise.all([
    thrice(async () => acknowledged.files.push(await sendDrawing(viaFront(mina)))),
    ...[sara, reza].map((buyer) =>
      thrice(async () => {
        acknowledged.orders.push(await checkOut(viaFront(buyer), product));
        onProgress();
      }),
    ),
  ]);
}

async function expectChatIntact() {
  await eventually(() => expect(phones.flatMap((phone) => phone.outbox())).toEqual([]));
  const stored = await db.selectFrom('messages').select(['seq', 'senderId', 'text']).orderBy('seq').execute();
  expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, index) => index + 1));
  for (const { id, typed } of phones) {
    expect(stored.filter(({ senderId }) => senderId === id).map(({ text }) => text)).toEqual(typed);
  }
  stored.reverse();
  for (const device of [...phones, tabletOfReza]) {
    // A thread holds at least the latest page, which is more than one round's messages.
    await eventually(() =>
      expect(device.shown()).toMatchObject(stored.slice(0, Math.max(20, device.shown().length))),
    );
  }
}

async function expectStockAndMoneyToAddUp() {
  const sold = acknowledged.orders.length;
  const orders = await db.selectFrom('orders').selectAll().orderBy('id').execute();
  expect(orders).toMatchObject(acknowledged.orders.sort().map((id) => ({ id, status: 'paid' })));
  expect(await db.selectFrom('products').select(['onHand', 'reserved']).execute()).toEqual([
    { onHand: STOCK - sold, reserved: 0 },
  ]);
  const taken = [...standIns.bank.payments.values()].filter(({ state }) => state !== 'open');
  expect(taken.map(({ state, reference, amount }) => [state, reference, amount]).sort()).toEqual(
    orders.map(({ paymentRef, total }) => ['verified', paymentRef, total]).sort(),
  );
  expect(await db.selectFrom('sales').select('orderId').execute()).toHaveLength(sold);
  expect(await db.selectFrom('refunds').select('id').execute()).toEqual([]);
}

async function expectWholeFilesOnly() {
  const whole: string[] = [];
  const rows = await db.selectFrom('media').select('id').execute();
  for (const id of new Set([...rows.map((row) => row.id), ...(await readdir(incoming))])) {
    const response = await survivor.as(mina).fetch(`/media/${id}`);
    if ((await response.text()) === drawing) whole.push(id);
    else expect(response.status).toBe(404);
  }
  expect(whole).toEqual(expect.arrayContaining(acknowledged.files));
}

const expectNothingLost = () =>
  Promise.all([expectChatIntact(), expectStockAndMoneyToAddUp(), expectWholeFilesOnly()]);

async function faultAmidWrites(fault: () => Promise<unknown>) {
  let running: Promise<unknown> | undefined;
  await amidWritesTo(['messages', 'sales', 'media'], () => void (running = traffic()), fault);
  await running;
}

async function faultInFullFlow(fault: () => Promise<unknown>) {
  let struck: Promise<unknown> | undefined;
  await traffic(() => void (struck ??= fault()));
  await struck;
}

test('a process is killed with a message, a payment and an upload half written', async () => {
  const headers = {
    authorization: `Bearer ${mina.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  request(`${victim.url}/uploads`, { method: 'POST', headers })
    .on('error', () => {})
    .write(
      `--b\r\ncontent-disposition: form-data; name="file"; filename="a.dxf"\r\n\r\n${drawing.slice(0, 90_000)}`,
    );
  await eventually(async () =>
    expect((await readdir(incoming, { recursive: true })).join()).toMatch('original'),
  );

  await faultAmidWrites(victim.kill);
  await expectNothingLost();
});

test('its successor runs the daily sweep that was missed, which clears what it left', async () => {
  const leftovers = await readdir(incoming);
  expect(leftovers).toHaveLength(2);
  const longAgo = new Date(Date.now() - 2 * DAY);
  for (const name of leftovers) await utimes(join(incoming, name), longAgo, longAgo);
  await server.pool.query(
    'update graphile_worker._private_known_crontabs set known_since = $1, last_execution = $1',
    [longAgo],
  );

  victim = await start();
  front.become('up');
  await eventually(async () => expect(await readdir(incoming)).toEqual([]));
});

test.each([
  [
    'the database connections are cut with the same three half written',
    () => faultAmidWrites(cutConnections),
  ],
  ['the database connections are cut in full flow', () => faultInFullFlow(cutConnections)],
  ['a process is killed in full flow', () => faultInFullFlow(victim.kill)],
])('%s', async (_, run) => {
  await run();
  await expectNothingLost();
});
