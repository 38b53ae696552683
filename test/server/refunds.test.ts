import { orderRoutes, refundRoutes, saleRoutes } from '@pargar/contract';
import { afterEach, expect, test } from 'vitest';
import { MINUTE } from '../../server/src/clock';
import { bankDown, shopForFile } from './support/shop';
import { newsOf, placeOrder, publishProduct } from './support/store';

const { server, bank, moderator, goToBank, startPurchase, closeBooks } = await shopForFile();

afterEach(closeBooks);

async function cancelledSale(choice: 'pay' | 'final') {
  const purchase = await startPurchase();
  await purchase.choose(choice);
  await purchase.comeBack();
  await purchase.seller.call(saleRoutes.cancel, { params: purchase.order });
  await server.runDueTasks();
  return purchase;
}

test('a refund that the gateway refuses waits for a moderator, and only one can settle it', async () => {
  const colleague = await server.signIn('moderator');
  const { buyer, order, atBank, queued, read } = await cancelledSale('final');
  const params = (await queued())!;
  expect(params).toMatchObject({
    amount: order.total,
    buyerId: buyer.id,
    bankReference: atBank.reference,
    maybeReturned: false,
  });
  expect(await newsOf(colleague)).toEqual(['refund_waiting']);

  const body = { status: 'returned', note: 'حوالهٔ ۸۸۱۲' };
  expect(
    (await moderator.refusal(refundRoutes.settle, { params, body: { ...body, status: 'dismissed' } })).code,
  ).toBe('invalid_input');
  const replies = await Promise.all(
    [moderator, colleague].map((each) => each.send(refundRoutes.settle, { params, body })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(await queued()).toBeUndefined();
  expect((await read()).refunds).toMatchObject([body]);
});

test('the gateway is never asked to return a payment of which only a part is owed', async () => {
  const [buyer, seller] = [await server.signIn(), await server.signIn()];
  const goods = await publishProduct(seller, moderator);
  const params = await placeOrder(buyer, [goods, await publishProduct(seller, moderator, { digital: true })]);
  const { choose, comeBack, atBank } = await goToBank(buyer, params);
  await choose('pay');
  await comeBack();
  await seller.call(saleRoutes.cancel, { params });
  await server.runDueTasks();
  expect(await buyer.call(orderRoutes.get, { params })).toMatchObject({
    status: 'paid',
    refunds: [{ amount: goods.price, status: 'manual' }],
  });
  expect(atBank.state).toBe('verified');
});

test('a refund without an answer is tried again, and after five tries a moderator is warned that it may have gone', async () => {
  bank.beforeAnswer.refund = bankDown;
  const unlucky = await cancelledSale('pay');
  for (let tries = 1; tries < 5; tries++) {
    expect(await unlucky.queued()).toBeUndefined();
    await server.pass(5 * MINUTE);
  }
  expect(await unlucky.queued()).toMatchObject({ maybeReturned: true });

  const lucky = await cancelledSale('pay');
  bank.beforeAnswer = {};
  await server.pass(5 * MINUTE);
  expect((await lucky.read()).refunds).toMatchObject([{ status: 'returned' }]);
});
