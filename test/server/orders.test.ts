import { randomUUID } from 'node:crypto';
import {
  accountRoutes,
  limits,
  orderRoutes,
  productRoutes,
  searchRoutes,
  sharePath,
  submissionRoutes,
} from '@pargar/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../dev/apiClient';
import { DAY, MINUTE } from '../../server/src/clock';
import { approve, uploadDrawing, uploadImage } from './support/content';
import { serverForFile } from './support/serverForFile';
import {
  address,
  buy,
  caliper,
  newsOf,
  orderBody,
  paymentPath,
  placeOrder,
  publishProduct,
  stockOf,
} from './support/store';

const server = await serverForFile({
  env: {
    TRUST_SEAL_URL: 'https://seal.example/?id=1&code=2',
    TRUST_SEAL_IMAGE_URL: 'https://seal.example/logo',
  },
});
const { guest } = server;
const peer = await server.startPeer();
const moderator = await server.signIn('moderator');

test('a product is listed, found and shared only once it is approved, and only its stock changes without review', async () => {
  const seller = await server.signIn();
  const body = { ...caliper, title: 'تئودولیت دیجیتال', images: [(await uploadImage(seller)).url] };
  const params = await seller.call(productRoutes.create, { body });
  const seen = async () => [
    (await guest.call(productRoutes.list, { query: { categoryId: 'product-equipment', q: 'تئودوليت' } }))
      .items.length,
    (await guest.call(searchRoutes.search, { query: { q: 'تئودولیت', section: 'product' } })).groups.length,
    (await guest.call(productRoutes.offers, { query: { id: params.id } })).offers.length,
    Number((await guest.fetch(sharePath('product', params.id))).ok),
    Number((await guest.fetch(params.images[0]!.split('?')[0]!)).ok),
  ];
  expect(await seen()).toEqual([0, 0, 0, 0, 0]);
  await approve(moderator, params);
  await seller.call(productRoutes.update, { params, body: { stock: 9 } });
  expect(await seen()).toEqual([1, 1, 1, 1, 1]);
  expect(await guest.call(productRoutes.get, { params })).toMatchObject({ stock: 9, inventory: null });

  const edited = await seller.call(productRoutes.update, { params, body: { price: 10_000 } });
  expect(edited).toMatchObject({ status: 'pending', stock: 9, images: [expect.any(String)] });
  expect(await seen()).toEqual([0, 0, 0, 0, 0]);
  expect(
    (await seller.refusal(productRoutes.create, { body: { ...caliper, digital: true } })).fields,
  ).toEqual({ fileUrl: 'required' });
});

test('bad input is refused with its cause, and changes nothing', async () => {
  const [buyer, seller] = await server.signInMany(2);
  const [product, withdrawn, file, dear] = [
    await publishProduct(seller, moderator),
    await publishProduct(seller, moderator),
    await publishProduct(seller, moderator, { digital: true }),
    await publishProduct(seller, moderator, { price: limits.rials }),
  ];
  await seller.call(submissionRoutes.withdraw, { params: withdrawn });
  const line = orderBody(product).items[0]!;
  const withLine = (change: object) => ({ ...orderBody(product), items: [{ ...line, ...change }] });
  const withAddress = (change: object) => ({ items: [line], shippingAddress: { ...address, ...change } });

  const cases: [object, string, object][] = [
    [withLine({ qty: 0 }), 'invalid_input', { 'items.0.qty': 'too_small' }],
    [withLine({ qty: -1 }), 'invalid_input', { 'items.0.qty': 'too_small' }],
    [withLine({ qty: 1.5 }), 'invalid_input', { 'items.0.qty': 'not_whole' }],
    [withLine({ qty: 6 }), 'out_of_stock', { 'items.0.qty': 'too_big' }],
    [withLine({ unitPrice: 10 }), 'price_changed', { 'items.0.unitPrice': 'invalid' }],
    [withLine({ productId: randomUUID() }), 'product_unavailable', { 'items.0.productId': 'not_found' }],
    [orderBody([product, withdrawn]), 'product_unavailable', { 'items.1.productId': 'not_found' }],
    [orderBody([product, product], 3), 'invalid_input', { items: 'invalid' }],
    [orderBody([]), 'invalid_input', { items: 'too_few' }],
    [orderBody(file, 2), 'invalid_input', { 'items.0.qty': 'too_big' }],
    [orderBody(dear, 2), 'invalid_input', { items: 'too_big' }],
    [{ items: [line] }, 'invalid_input', { shippingAddress: 'required' }],
    [
      withAddress({ postalCode: '713456789' }),
      'invalid_input',
      { 'shippingAddress.postalCode': 'invalid_postal_code' },
    ],
    [withAddress({ phone: '0912' }), 'invalid_input', { 'shippingAddress.phone': 'invalid_phone' }],
  ];
  for (const [body, code, fields] of cases)
    expect(await buyer.refusal(orderRoutes.create, { body })).toMatchObject({ code, fields });
  expect((await buyer.call(orderRoutes.list)).items).toEqual([]);
  expect(await stockOf(guest, product)).toBe(5);

  const typed = { ...withAddress({ postalCode: '۷۱۳۴۵-٦٧٨٩١', phone: '۰۹۱۲ ۰۰۰ ۰۰۰۱' }), total: 10 };
  expect(await buyer.call(orderRoutes.create, { body: typed })).toMatchObject({
    total: product.price,
    shippingAddress: { postalCode: '7134567891', phone: '+989120000001' },
  });
});

test('200 checkouts of the last item at once, on two servers, sell exactly one', async () => {
  const product = await publishProduct(await server.signIn(), moderator, { stock: 1 });
  const buyers = (await server.signInMany(200)).map((buyer, index) =>
    index % 2 ? createClient(peer.url, buyer.token) : buyer,
  );
  const outcomes = await Promise.all(
    buyers.map((buyer) =>
      buy(buyer, product).then(
        ({ status }) => status,
        (error: Error) => /"code":"(\w+)"/.exec(error.message)?.[1],
      ),
    ),
  );
  expect(outcomes.sort()).toEqual([...Array(199).fill('out_of_stock'), 'paid']);
  expect((await moderator.call(productRoutes.get, { params: product })).inventory).toEqual({
    onHand: 0,
    reserved: 0,
  });
});

test('carts with the same goods in opposite order are placed, paid and cancelled without a deadlock', async () => {
  const products = await Promise.all(
    (await server.signInMany(4)).map((seller) => publishProduct(seller, moderator, { stock: 100 })),
  );
  await Promise.all(
    (await server.signInMany(40)).map(async (buyer, index) => {
      const cart = index % 2 ? products : [...products].reverse();
      if (index % 4 < 2) expect((await buy(buyer, cart, 2)).status).toBe('paid');
      else await buyer.call(orderRoutes.cancel, { params: await placeOrder(buyer, cart, 2) });
    }),
  );
  for (const product of products) expect(await stockOf(guest, product)).toBe(60);
});

test('a double tap or a retry makes one order', async () => {
  const [buyer, seller] = await server.signInMany(2);
  const product = await publishProduct(seller, moderator, { stock: 1 });
  const request = { body: orderBody(product), headers: { 'idempotency-key': randomUUID() } };
  const orders = await Promise.all(
    [buyer, createClient(peer.url, buyer.token), buyer].map((each) => each.call(orderRoutes.create, request)),
  );
  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  expect((await buyer.call(orderRoutes.list)).items).toEqual([orders[0]]);
});

test('an unpaid order is cancelled after 30 minutes and not before, even if no server ran at that moment', async () => {
  const [buyer, seller] = await server.signInMany(2);
  const product = await publishProduct(seller, moderator, { stock: 1 });
  for (const outage of [0, 3 * DAY]) {
    const params = await placeOrder(buyer, product);
    expect(Date.parse(params.expiresAt) - Date.parse(params.createdAt)).toBe(30 * MINUTE);
    await server.pass(27 * MINUTE);
    expect(await stockOf(guest, product)).toBe(0);

    server.clock.advance(3 * MINUTE + outage);
    expect((await buyer.refusal(orderRoutes.pay, { params })).code).toBe('wrong_status');
    await server.runDueTasks();
    expect((await buyer.call(orderRoutes.get, { params })).status).toBe('cancelled');
    expect((await buyer.refusal(orderRoutes.cancel, { params })).code).toBe('wrong_status');
    expect(await stockOf(guest, product)).toBe(1);
  }
  expect(await newsOf(buyer)).toEqual(['order_moved cancelled', 'order_moved cancelled']);
});

test('a file opens only for a buyer who has paid, and stays as bought whatever the seller does', async () => {
  const [buyer, seller, stranger] = await server.signInMany(3);
  const product = await publishProduct(seller, moderator, { digital: true });
  const opens = () =>
    Promise.all([buyer, stranger, guest].map(async (person) => (await person.fetch(product.fileUrl!)).ok));
  expect((await buyer.call(productRoutes.get, { params: product })).fileUrl).toBeNull();

  const params = await placeOrder(buyer, product);
  await placeOrder(stranger, product);
  expect(params).toMatchObject({ shippingAddress: null, items: [{ fileUrl: null }] });
  expect(await opens()).toEqual([false, false, false]);
  await buyer.fetch(`${await paymentPath(buyer, params)}/callback`);
  expect((await buyer.call(productRoutes.get, { params: product })).boughtInOrderId).toBe(params.id);

  const newEdition = { title: 'ویرایش دوم', price: 10, fileUrl: (await uploadDrawing(seller)).url };
  const edited = await seller.call(productRoutes.update, { params: product, body: newEdition });
  expect((await buyer.fetch(edited.fileUrl!)).status).toBe(404);
  await seller.call(productRoutes.remove, { params: product });
  await server.pass(2 * DAY);
  expect((await buyer.call(orderRoutes.get, { params })).items).toMatchObject([
    { title: product.title, unitPrice: product.price, fileUrl: product.fileUrl },
  ]);
  expect(await opens()).toEqual([true, false, false]);
});

test('without a gateway checkout is closed, and reserves nothing', async () => {
  const [buyer, seller] = await server.signInMany(2);
  const product = await publishProduct(seller, moderator);
  const { gateways } = server.ctx;
  const { payment } = gateways;
  gateways.payment = undefined;
  onTestFinished(() => void (gateways.payment = payment));
  expect((await guest.call(accountRoutes.config)).payment).toBe(false);
  expect((await buyer.refusal(orderRoutes.create, { body: orderBody(product) })).code).toBe(
    'checkout_closed',
  );
  expect(await stockOf(guest, product)).toBe(5);
});

test("the seal's page may load the issuer's image, and lets the issuer see our domain", async () => {
  const page = await guest.send(productRoutes.trustSeal);
  expect(await page.text()).toMatch(
    /href="https:\/\/seal.example\/\?id=1&amp;code=2".*src="https:\/\/seal.example\/logo"/s,
  );
  expect(page.headers.get('referrer-policy')).toBe('origin');
  expect(page.headers.get('content-security-policy')).toContain('img-src *');
});
