import { mediaIdOf, orderRoutes, refundRoutes, saleRoutes } from '@pargar/contract';
import { expect } from 'vitest';
import { uploadImage } from '../support/content';
import { type Footprint, personal } from '../support/erasure';
import { address, buy, orderBody, paymentPath, publishProduct, stockOf } from '../support/store';

export const footprint: Footprint = async ({ server, person, other, moderator, outlives }) => {
  const { name: recipient, phone, street, postalCode } = personal;
  const goods = await publishProduct(other, moderator);
  const body = { ...orderBody(goods), shippingAddress: { ...address, recipient, phone, street, postalCode } };
  const order = () => person.call(orderRoutes.create, { body });
  const [paid, refunded, waiting] = [await order(), await order(), await order()];
  // This one stays unpaid, and must give its unit back.
  await order();
  for (const each of [paid, refunded, waiting])
    await person.fetch(`${await paymentPath(person, each)}/callback`);
  await other.call(saleRoutes.ship, { params: paid });

  await other.call(saleRoutes.cancel, { params: refunded });
  const [refund] = (await person.call(orderRoutes.get, { params: refunded })).refunds;
  await moderator.call(refundRoutes.settle, {
    params: refund!,
    body: { status: 'returned', note: `به حساب ${recipient}` },
  });

  const file = await publishProduct(person, moderator, { digital: true, description: personal.words });
  const unsent = await publishProduct(person, moderator, {
    price: 700_000,
    images: [(await uploadImage(person)).url],
  });
  const customer = await server.signIn();
  const params = await buy(customer, [file, unsent, goods]);
  await other.call(saleRoutes.ship, { params });
  outlives(mediaIdOf(file.fileUrl!)!);

  return async () => {
    expect((await other.call(saleRoutes.list)).items).toContainEqual(
      expect.objectContaining({ id: paid.id, total: goods.price, buyerId: null, shippingAddress: null }),
    );
    expect((await other.call(saleRoutes.list, { query: { toShip: true } })).items).toEqual([]);
    expect((await moderator.call(refundRoutes.queue)).items).toContainEqual(
      expect.objectContaining({ orderNumber: waiting.number, amount: goods.price, reason: 'not_sent' }),
    );
    expect(await stockOf(other, goods)).toBe(1);
    expect((await customer.fetch(file.fileUrl!)).status).toBe(200);
    expect(await customer.call(orderRoutes.get, { params })).toMatchObject({
      status: 'shipped',
      refunds: [{ amount: unsent.price, reason: 'seller_gone', status: 'manual' }],
    });
  };
};
