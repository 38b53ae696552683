import {
  moderationRoutes,
  orderRoutes,
  productRoutes,
  refundRoutes,
  saleRoutes,
  submissionRoutes,
} from '@pargar/contract';
import { afterEach, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../server/src/clock';
import { bankDown, shopForFile } from './support/shop';
import { newsOf, paymentPath, placeOrder } from './support/store';

const { server, bank, moderator, goToBank, startPurchase, holdAnswer, closeBooks } = await shopForFile();
const peer = await server.startPeer();
type Purchase = Awaited<ReturnType<typeof startPurchase>>;
type Visit = Pick<Purchase, 'choose' | 'comeBack'>;

/** Pays, and makes a change between the bank's taking the money and the server's hearing of it. */
async function whileVerifying({ choose, comeBack }: Visit, change: () => Promise<unknown>) {
  await choose('pay');
  const verification = holdAnswer('verify');
  const returning = comeBack();
  await verification.asked;
  await change();
  verification.answer();
  const page = await returning;
  await server.runDueTasks();
  return page;
}

afterEach(closeBooks);

test('only the bank can make an order paid, and only once, however often the callback comes', async () => {
  const { buyer, seller, order, path, atBank, choose, comeBack, read, stock } = await startPurchase({
    stock: 3,
  });
  expect(atBank).toMatchObject({ amount: order.total, callback: `https://pargar.example${path}/callback` });
  expect((await server.guest.fetch(path)).headers.get('referrer-policy')).toBe('origin');

  const madeUp = {
    method: 'POST',
    body: new URLSearchParams({ state: 'paid', reference: '1', amount: String(order.total) }),
  };
  expect(await comeBack(server.url, madeUp)).toContain('پرداخت انجام نشد');
  expect((await server.guest.fetch(`/payments/${order.id}/callback`)).status).toBe(404);
  expect(await read()).toMatchObject({
    status: 'pending_payment',
    paymentStatus: 'declined',
    paymentRef: null,
  });

  await choose('pay');
  const pages = await Promise.all(
    Array.from({ length: 20 }, (_, index) => comeBack(index % 2 ? peer.url : server.url)),
  );
  for (const page of pages)
    expect(page).toMatch(new RegExp(`پرداخت انجام شد.*pargar://orders/${order.id}/result`, 's'));
  expect(await read()).toMatchObject({ status: 'paid', paymentRef: atBank.reference, refunds: [] });
  expect(await stock()).toBe(2);
  expect((await seller.call(saleRoutes.list)).items).toHaveLength(1);
  expect([await newsOf(buyer), await newsOf(seller)]).toEqual([['order_moved paid'], ['sale_moved paid']]);

  expect((await buyer.refusal(orderRoutes.pay, { params: order })).code).toBe('wrong_status');
  expect(await (await server.guest.fetch(path)).text()).not.toContain(atBank.token);
});

test('after a refusal at the bank the buyer can try again, and a double tap leads to one payment', async () => {
  const { buyer, order, choose, comeBack, read } = await startPurchase();
  await choose('decline');
  await comeBack();

  bank.beforeAnswer.create = bankDown;
  expect((await buyer.refusal(orderRoutes.pay, { params: order })).code).toBe('payment_not_started');
  bank.beforeAnswer = {};
  const paths = await Promise.all([1, 2, 3].map(() => paymentPath(buyer, order)));
  const asked = bank.payments.size;
  const second = await goToBank(buyer, order);
  expect(bank.payments.size).toBe(asked);
  expect(new Set(paths)).toEqual(new Set([second.path]));

  await second.choose('pay');
  await second.comeBack();
  expect(await read()).toMatchObject({ status: 'paid', paymentRef: second.atBank.reference });
});

test('a buyer who paid and never came back is not asked to pay again', async () => {
  const [impatient, gone, late] = [await startPurchase(), await startPurchase(), await startPurchase()];
  await impatient.choose('stay');
  expect(await impatient.buyer.call(orderRoutes.pay, { params: impatient.order })).toEqual({ url: null });

  await gone.choose('stay');
  await server.pass(10 * MINUTE);
  expect((await gone.read()).status).toBe('paid');

  await server.pass(18 * MINUTE);
  await late.choose('stay');
  await server.pass(2 * MINUTE);
  expect((await late.read()).status).toBe('paid');
});

test('paying in three browser tabs buys once: a payment taken meanwhile is refunded, and a later one is not taken', async () => {
  const first = await startPurchase({ stock: 2 });
  const [second, third] = [
    await goToBank(first.buyer, first.order),
    await goToBank(first.buyer, first.order),
  ];
  await whileVerifying(first, () => second.choose('pay').then(() => second.comeBack(peer.url)));
  await third.choose('pay');
  await third.comeBack();
  expect([first, second, third].map(({ atBank }) => atBank.state)).toEqual(['refunded', 'verified', 'paid']);
  expect(await first.read()).toMatchObject({
    status: 'paid',
    refunds: [{ reason: 'paid_twice', status: 'returned' }],
  });
  expect(await first.stock()).toBe(1);
});

const emptyShelf = ({ seller, product }: Purchase) =>
  seller.call(productRoutes.update, { params: product, body: { stock: 0 } });

test('stock set to zero under a reservation fails the order, keeps no money, and brings no unit back', async () => {
  const [early, late] = [await startPurchase(), await startPurchase()];
  expect(await emptyShelf(early)).toMatchObject({
    status: 'published',
    inventory: { onHand: 0, reserved: 1 },
  });
  await early.choose('pay');
  expect(await early.comeBack()).toContain('بانک خودش آن را برمی‌گرداند');
  expect(await whileVerifying(late, () => emptyShelf(late))).toContain('مبلغ به شما برمی‌گردد');
  await server.pass(HOUR);

  expect([early.atBank.state, late.atBank.state]).toEqual(['paid', 'refunded']);
  expect(await early.read()).toMatchObject({ status: 'failed', paymentStatus: 'dropped', refunds: [] });
  expect(await late.read()).toMatchObject({
    status: 'failed',
    paymentRef: null,
    refunds: [{ amount: late.order.total, reason: 'order_failed', status: 'returned' }],
  });
  expect(await newsOf(late.buyer)).toEqual([
    'order_moved failed',
    'refund_moved due',
    'refund_moved returned',
  ]);
  for (const { seller, product } of [early, late]) {
    expect(await seller.call(productRoutes.get, { params: product })).toMatchObject({
      stock: 0,
      inventory: { onHand: 0, reserved: 0 },
    });
  }
});

test('an order whose goods are already gone fails before the buyer reaches the bank', async () => {
  const { buyer, seller, product, order, read, stock } = await startPurchase();
  await seller.call(productRoutes.update, { params: product, body: { stock: 0 } });
  expect((await buyer.refusal(orderRoutes.pay, { params: order })).code).toBe('out_of_stock');
  expect([(await read()).status, await stock()]).toEqual(['failed', 0]);
});

test('of two reservations on one remaining unit, paid at once, one is sold and one refunded', async () => {
  const first = await startPurchase({ stock: 2 });
  const rival = await server.signIn();
  const second = await goToBank(rival, await placeOrder(rival, first.product));
  await first.seller.call(productRoutes.update, { params: first.product, body: { stock: 1 } });
  await whileVerifying(first, () => second.choose('pay').then(() => second.comeBack(peer.url)));
  expect([first.atBank.state, second.atBank.state]).toEqual(['refunded', 'verified']);
  expect(await first.stock()).toBe(0);
});

const reason = { reason: 'کالای تقلبی' };
const edit = ({ seller, product }: Purchase) =>
  seller.call(productRoutes.update, { params: product, body: { price: 10 } });
const takeDown = ({ product }: Purchase) =>
  moderator.call(submissionRoutes.takeDown, { params: product, body: reason });

test.each<[string, string, (purchase: Purchase) => Promise<unknown>]>([
  ['edited', 'paid', edit],
  [
    'withdrawn',
    'failed',
    ({ seller, product }) => seller.call(submissionRoutes.withdraw, { params: product }),
  ],
  ['deleted', 'failed', ({ seller, product }) => seller.call(productRoutes.remove, { params: product })],
  ['taken down and sent in again', 'failed', (purchase) => takeDown(purchase).then(() => edit(purchase))],
  [
    'left by a suspended seller',
    'failed',
    ({ seller }) => moderator.call(moderationRoutes.suspend, { params: seller, body: reason }),
  ],
])('a product %s while the buyer is at the bank leaves the order %s', async (_, status, change) => {
  const purchase = await startPurchase();
  await change(purchase);
  await purchase.choose('pay');
  await purchase.comeBack();
  expect(await purchase.read()).toMatchObject({ status, total: purchase.product.price });
});

test('a payment whose answer hangs while the order expires is paid once, and holds nothing up', async () => {
  const { read, stock, ...visit } = await startPurchase();
  await whileVerifying(visit, () => server.pass(30 * MINUTE));
  expect(await read()).toMatchObject({ status: 'paid', refunds: [] });
  expect(await stock()).toBe(0);
});

test('a payment that the bank took unheard before the order was cancelled is still found and refunded', async () => {
  const { choose, comeBack, read, atBank } = await startPurchase();
  await choose('pay');
  bank.beforeAnswer.verify = bankDown;
  await comeBack();
  await server.pass(30 * MINUTE);
  expect([(await read()).status, atBank.state]).toEqual(['cancelled', 'verified']);
  bank.beforeAnswer = {};
  await server.pass(5 * MINUTE);
  expect((await read()).refunds).toMatchObject([{ reason: 'order_cancelled', status: 'returned' }]);
});

test('a payment made just after the order was cancelled is never taken, with or without a callback', async () => {
  const [returning, gone] = [await startPurchase(), await startPurchase()];
  await server.pass(30 * MINUTE);
  await returning.choose('pay');
  await returning.comeBack();
  await gone.choose('stay');
  await server.pass(10 * MINUTE);
  for (const { read, stock, atBank } of [returning, gone]) {
    expect(await read()).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'dropped',
      refunds: [],
    });
    expect([atBank.state, await stock()]).toEqual(['paid', 1]);
  }
});

test('payments that race their cancellation across two servers end paid or returned, never lost', async () => {
  const purchases = await Promise.all(Array.from({ length: 24 }, () => startPurchase()));
  await Promise.all([
    server.pass(30 * MINUTE),
    ...purchases.map(async ({ buyer, order, choose, comeBack }, index) => {
      await choose('pay');
      await Promise.all([comeBack(peer.url), index % 2 && buyer.send(orderRoutes.cancel, { params: order })]);
    }),
  ]);
  await server.runDueTasks();
  for (const { read, stock, atBank } of purchases) {
    expect(['paid verified 0', 'cancelled refunded 1', 'cancelled paid 1']).toContain(
      `${(await read()).status} ${atBank.state} ${await stock()}`,
    );
  }
});

test('while the bank gives no answer the buyer cannot pay twice, and it is asked again', async () => {
  const { buyer, order, choose, comeBack, read } = await startPurchase();
  await choose('pay');
  bank.beforeAnswer.verify = bankDown;
  expect(await comeBack()).toContain('در انتظار پاسخ بانک');
  expect((await read()).paymentStatus).toBe('checking');
  expect((await buyer.refusal(orderRoutes.pay, { params: order })).code).toBe('payment_unconfirmed');
  bank.beforeAnswer = {};
  await server.pass(2 * MINUTE);
  expect((await read()).status).toBe('paid');
});

test('a payment that the bank says nothing of for a day, or that repeats a reference, goes to a moderator', async () => {
  const [original, copy, silent] = [await startPurchase(), await startPurchase(), await startPurchase()];
  copy.atBank.reference = original.atBank.reference;
  for (const { choose, comeBack } of [original, copy]) await choose('pay').then(() => comeBack());
  expect((await copy.read()).status).toBe('pending_payment');
  expect(await copy.queued()).toMatchObject({ reason: 'unconfirmed' });

  bank.beforeAnswer.verify = bankDown;
  await silent.choose('pay');
  await server.pass(DAY + MINUTE);
  const params = (await silent.queued())!;
  expect(params).toMatchObject({ reason: 'unconfirmed', bankReference: silent.atBank.token });
  await moderator.call(refundRoutes.settle, {
    params,
    body: { status: 'dismissed', note: 'بانک مبلغ را برگردانده است.' },
  });
  expect(await newsOf(silent.buyer)).toContain('refund_moved dismissed');
});
