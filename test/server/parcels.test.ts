import { limits, moderationRoutes, orderRoutes, saleRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { createClient } from '../../dev/apiClient';
import { DAY, MINUTE } from '../../server/src/clock';
import { serverForFile } from './support/serverForFile';
import { address, buy, newsOf, paymentPath, placeOrder, publishProduct, stockOf } from './support/store';

const server = await serverForFile();
const { guest } = server;
const peer = await server.startPeer();
const moderator = await server.signIn('moderator');

test('each seller sees and ships their own part, and the buyer confirms the whole', async () => {
  const [buyer, first, second, author] = await server.signInMany(4);
  const cart = [
    await publishProduct(first, moderator),
    await publishProduct(second, moderator, { price: 1_000_000 }),
    await publishProduct(author, moderator, { digital: true, price: 500_000 }),
  ];
  const params = await placeOrder(buyer, cart);
  expect((await first.call(saleRoutes.list)).items).toEqual([]);
  expect((await first.refusal(saleRoutes.ship, { params })).code).toBe('not_found');
  await buyer.fetch(`${await paymentPath(buyer, params)}/callback`);

  expect(params.total).toBe(10_000_000);
  expect((await second.call(saleRoutes.list, { query: { toShip: true } })).items).toMatchObject([
    { total: 1_000_000, items: [{ productId: cart[1]!.id }], shippingAddress: { city: address.city } },
  ]);
  expect((await author.call(saleRoutes.list)).items).toMatchObject([
    { toShip: false, shippingAddress: null },
  ]);

  await first.call(saleRoutes.ship, { params, body: { trackingCode: '۱۲۳۴' } });
  for (const [person, route] of [
    [author, saleRoutes.ship],
    [first, saleRoutes.ship],
    [buyer, orderRoutes.confirmDelivery],
    [buyer, orderRoutes.cancel],
  ] as const) {
    expect((await person.refusal(route, { params })).code).toBe('wrong_status');
  }
  await second.call(saleRoutes.ship, { params });
  expect(await buyer.call(orderRoutes.confirmDelivery, { params })).toMatchObject({
    status: 'delivered',
    parcels: [
      { sellerId: first.id, trackingCode: '1234' },
      { sellerId: second.id, status: 'shipped' },
    ],
  });
  expect(await newsOf(buyer)).toEqual([
    'order_moved paid',
    'parcel_shipped',
    'order_moved shipped',
    'order_moved delivered',
  ]);
  expect(await newsOf(first)).toEqual(['sale_moved paid', 'sale_moved delivered']);
  expect((await first.call(saleRoutes.list)).items).toMatchObject([
    { status: 'delivered', shippingAddress: null },
  ]);
});

test('a buyer cancels a parcel once it is late, or at once if its seller is suspended, and the rest of the order goes on', async () => {
  const [buyer, prompt, slow, banned] = await server.signInMany(4);
  const cart = [
    await publishProduct(prompt, moderator),
    await publishProduct(slow, moderator, { price: 1_000_000 }),
    await publishProduct(banned, moderator, { price: 300_000 }),
  ];
  const params = await buy(buyer, cart, 2);
  const cancel = async ({ id: sellerId }: { id: string }) =>
    (await buyer.send(orderRoutes.cancelParcel, { params: { id: params.id, sellerId } })).status;
  await prompt.call(saleRoutes.ship, { params });

  server.clock.advanceTo(`${params.parcels[0]!.shipBy}T23:00:00+03:30`);
  expect([await cancel(slow), await cancel(banned)]).toEqual([409, 409]);
  await moderator.call(moderationRoutes.suspend, { params: banned, body: { reason: 'کالای تقلبی' } });
  expect((await banned.call(saleRoutes.list)).items).toMatchObject([{ shippingAddress: null }]);
  expect(await cancel(banned)).toBe(200);

  server.clock.advance(61 * MINUTE);
  expect([await cancel(prompt), await cancel(slow), await cancel(slow)]).toEqual([409, 200, 409]);
  expect((await slow.refusal(saleRoutes.ship, { params })).code).toBe('wrong_status');
  expect(await buyer.call(orderRoutes.confirmDelivery, { params })).toMatchObject({
    status: 'delivered',
    refunds: [600_000, 2_000_000].map((amount) => ({ amount, reason: 'not_sent' })),
  });
  expect(await newsOf(slow)).toEqual(['sale_moved paid', 'sale_moved cancelled']);
  expect((await slow.call(saleRoutes.list)).items).toMatchObject([
    { status: 'cancelled', shippingAddress: null },
  ]);
  expect(await stockOf(guest, cart[1]!)).toBe(3);
});

test('a late parcel that is shipped and cancelled from both sides at once is either sent or refunded, once', async () => {
  const [buyer, seller] = await server.signInMany(2);
  const product = await publishProduct(seller, moderator, { stock: 9 });
  const orders = await Promise.all(Array.from({ length: 9 }, () => buy(buyer, product)));
  server.clock.advance((limits.shippingDays + 1) * DAY);
  for (const [index, { id }] of orders.entries()) {
    const params = { id, sellerId: seller.id };
    const steps = [
      () => seller.send(saleRoutes.ship, { params }),
      () => seller.send(saleRoutes.cancel, { params }),
      () => createClient(peer.url, buyer.token).send(orderRoutes.cancelParcel, { params }),
    ];
    const replies = await Promise.all(steps.map((_, turn) => steps[(index + turn) % 3]!()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    const { status, refunds } = await buyer.call(orderRoutes.get, { params });
    expect(['shipped 0', 'cancelled 1']).toContain(`${status} ${refunds.length}`);
  }
});
