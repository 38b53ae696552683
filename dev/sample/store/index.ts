import { type Order, orderRoutes, type Product, productRoutes, saleRoutes } from '@pargar/contract';
import { RIALS_PER_TOMAN } from '@pargar/persian';
import { type Press, withPress } from '../../files/press';
import { upload } from '../../files/upload';
import { testLogins } from '../../logins';
import { type BankChoice, visitBank } from '../../standIns/bank';
import { approve } from '../approve';
import { axesDrawing, booklet, inkFor } from '../library/layouts';
import { lessons } from '../library/lessons';
import type { Actor, Stage } from '../stage';
import { catalogue, type SampleProduct } from './catalogue';
import { drawings } from './drawings';

const shippingAddress = {
  recipient: testLogins.member.displayName,
  phone: '09120000001',
  province: 'اصفهان',
  city: 'اصفهان',
  street: 'خیابان نمونه، خوابگاه دانشجویی، اتاق ۲۱۴',
  postalCode: '8415683111',
};

async function submitProduct(
  press: Press,
  seller: Actor,
  { drawing, tomans, goods, ...words }: SampleProduct,
): Promise<Product> {
  const picture = await upload(
    seller,
    await press.jpeg(drawings[drawing], { width: 1000, height: 750 }),
    `${drawing}.jpg`,
  );
  const listing = { ...words, price: tomans * RIALS_PER_TOMAN, images: [picture.url] };
  if (typeof goods === 'number')
    return seller.call(productRoutes.create, { body: { ...listing, digital: false, stock: goods } });

  const { title } = words;
  const summary = {
    ink: inkFor(4),
    kicker: 'خلاصهٔ درس',
    title,
    foot: testLogins.seller.displayName,
    chapters: lessons.structures,
  };
  const file = await upload(
    seller,
    goods === 'dxf' ? axesDrawing() : await press.pdf(booklet(summary)),
    `${title}.${goods}`,
  );
  return seller.call(productRoutes.create, { body: { ...listing, digital: true, fileUrl: file.url } });
}

async function buy(
  stage: Stage,
  buyer: Actor,
  products: Product[],
  choice: BankChoice = 'pay',
): Promise<Order> {
  const items = products.map(({ id, price }) => ({ productId: id, qty: 1, unitPrice: price }));
  const order = await buyer.call(orderRoutes.create, { body: { items, shippingAddress } });
  const { url } = await buyer.call(orderRoutes.pay, { params: order });
  const { pathname } = new URL(url ?? '');
  const bank = await visitBank(new URL(pathname, stage.url));
  await bank.choose(choice);
  await buyer.fetch(`${pathname}/callback`);
  return order;
}

export async function loadStore(stage: Stage): Promise<void> {
  const seller = await stage.as(testLogins.seller);
  const [member, moderator] = [await stage.as(testLogins.member), await stage.as(testLogins.moderator)];
  const products: Product[] = [];
  await withPress(async (press) => {
    for (const sample of catalogue) products.push(await submitProduct(press, seller, sample));
  });
  for (const product of products) await approve(moderator, product);

  const shipped = await buy(stage, member, products.slice(4, 6));
  await seller.call(saleRoutes.ship, { params: shipped, body: { trackingCode: '190450021700123456' } });
  // The bank refuses this refund, which leaves it for a moderator.
  await seller.call(saleRoutes.cancel, { params: await buy(stage, member, products.slice(1, 2), 'final') });
  await buy(stage, member, products.slice(3, 4));
}
