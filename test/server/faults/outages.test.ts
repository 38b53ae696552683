import { randomInt } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountRoutes, chatRoutes, jobRoutes, mediaRoutes, orderRoutes } from '@pargar/contract';
import { afterEach, expect, test } from 'vitest';
import { makePdf } from '../../../dev/files/pdf';
import { visitBank } from '../../../dev/standIns/bank';
import { checkPayments } from '../../../server/src/modules/orders/verification';
import { enqueue } from '../../../server/src/tasks/task';
import { fileForm, uploadDrawing } from '../support/content';
import { connectSocket } from '../support/socket';
import { paymentPath, placeOrder, publishProduct } from '../support/store';
import { newEmail } from '../support/testServer';
import { deploymentForFile, eventually } from './deployment';
import { wireForFile } from './wire';

const CONNECTIONS = 5;

const { server, standIns, start } = await deploymentForFile();
const { SMTP_URL, SMS_GATEWAY, PAYMENT_GATEWAY } = standIns.environment;
const [toMail, toSmsAndBank] = [await wireForFile(() => SMTP_URL!), await wireForFile(() => standIns.url)];
for (const file of [SMS_GATEWAY!, PAYMENT_GATEWAY!]) {
  await writeFile(file, (await readFile(file, 'utf8')).replaceAll(standIns.url, toSmsAndBank.url));
}
const built = await start(
  { SMTP_URL: toMail.url, DATABASE_CONNECTIONS: String(CONNECTIONS) },
  // The kernel then fails a write partway, as on a full disk, which only root could mount.
  { under: ['/bin/sh', '-c', 'ulimit -f 128 && exec "$@"', 'sh'] },
);
const bothBecome = (condition: 'up' | 'down') =>
  [toMail, toSmsAndBank].forEach((wire) => wire.become(condition));
afterEach(() => bothBecome('up'));

const [person, seller] = [await server.signIn(), await server.signIn()];
const [guest, member] = [built.as(), built.as(person)];
const product = await publishProduct(seller, await server.signIn('moderator'), { stock: 50 });

const newPhone = () => `09${randomInt(1e8, 1e9)}`;
const notSent = { status: 503, code: 'code_not_sent' };
const notStarted = { status: 503, code: 'payment_not_started' };

async function expectTheRestToWork() {
  await guest.call(jobRoutes.list);
  expect((await placeOrder(member, product)).status).toBe('pending_payment');
  const { id } = await member.call(chatRoutes.open, { body: { userId: seller.id } });
  expect(await (await connectSocket(built, person)).say(id, 'سلام')).toMatchObject({ text: 'سلام' });
}

/** An order that is paid at the bank, with its buyer still to come back. */
async function paidAtBank() {
  const order = await placeOrder(member, product);
  const path = await paymentPath(member, order);
  await (await visitBank(built.url + path)).choose('pay');
  return {
    comeBack: async () => (await guest.fetch(`${path}/callback`)).text(),
    async expectPaidAtNextCheck() {
      await server.db
        .updateTable('payments')
        .set({ checkAt: server.clock.iso() })
        .where('orderId', '=', order.id)
        .where('checkAt', 'is not', null)
        .execute();
      await enqueue(server.ctx, checkPayments, undefined);
      await eventually(async () =>
        expect((await member.call(orderRoutes.get, { params: order })).status).toBe('paid'),
      );
    },
  };
}

test('mail, SMS and the bank are down: each says so, and trying again and again locks nobody out', async () => {
  const [email, phone] = [newEmail(), newPhone()];
  const [unpaid, paid] = [await placeOrder(member, product), await paidAtBank()];
  bothBecome('down');
  for (let tries = 0; tries < 21; tries++) {
    expect(await guest.refusal(accountRoutes.requestEmailCode, { body: { email } })).toMatchObject(notSent);
  }
  expect(await guest.refusal(accountRoutes.requestPhoneCode, { body: { phone } })).toMatchObject(notSent);
  expect(await member.refusal(orderRoutes.pay, { params: unpaid })).toMatchObject(notStarted);
  expect(await paid.comeBack()).toContain('دوباره پرداخت نکنید');
  await expectTheRestToWork();

  bothBecome('up');
  await guest.call(accountRoutes.requestEmailCode, { body: { email } });
  await guest.call(accountRoutes.requestPhoneCode, { body: { phone } });
  expect(standIns.messages.slice(0, 2).map(({ to }) => to)).toEqual([phone, email]);
  expect(await paymentPath(member, unpaid)).toMatch('/payments/');
  await paid.expectPaidAtNextCheck();
});

test('they are slow: more people wait than there are connections, nobody else does, and each is told', async () => {
  const [unpaid, paid] = [await placeOrder(member, product), await paidAtBank()];
  // No single step of SMTP times out, but together they take longer than the app waits.
  toMail.become(4000);
  toSmsAndBank.become('silent');
  let answered = 0;
  const crowd = (ask: () => Promise<object>) =>
    Promise.all(Array.from({ length: CONNECTIONS + 1 }, () => ask().finally(() => answered++)));
  const waiting = Promise.all([
    crowd(() => guest.refusal(accountRoutes.requestEmailCode, { body: { email: newEmail() } })),
    crowd(() => guest.refusal(accountRoutes.requestPhoneCode, { body: { phone: newPhone() } })),
    crowd(() => member.refusal(orderRoutes.pay, { params: unpaid })),
    paid.comeBack(),
  ]);
  await eventually(() =>
    expect(toMail.calls() + toSmsAndBank.calls()).toBeGreaterThan(3 * (CONNECTIONS + 1)),
  );
  // Had one gateway held connections, its last caller could only have got through after another gave up.
  expect(answered).toBe(0);
  expect(await Promise.race([expectTheRestToWork().then(() => 'the rest'), waiting])).toBe('the rest');

  const [mails, texts, payments, page] = await waiting;
  for (const refusal of [...mails, ...texts]) expect(refusal).toMatchObject(notSent);
  for (const refusal of payments) expect(refusal).toMatchObject(notStarted);
  expect(page).toContain('دوباره پرداخت نکنید');
  bothBecome('up');
  await paid.expectPaidAtNextCheck();
});

test('the media disk has no room: the upload is told so and leaves nothing, and stored files are served', async () => {
  const stored = await uploadDrawing(member);
  const body = fileForm(makePdf({ bytes: 2_000_000 }), 'جزوه.pdf');
  expect(await member.refusal(mediaRoutes.upload, { body })).toMatchObject({
    status: 503,
    code: 'storage_full',
  });

  expect(await readdir(join(server.environment.MEDIA_DIR, 'incoming'))).toEqual([]);
  expect(await server.db.selectFrom('media').select('id').execute()).toEqual([{ id: stored.id }]);
  expect(await (await member.fetch(stored.url)).text()).toHaveLength(stored.bytes);
  await eventually(() => expect(built.takeErrors().join()).toMatch('The media disk is full'));
  await expectTheRestToWork();
});
