import {
  inboxRoutes,
  type Order,
  orderRoutes,
  type Product,
  type ProductInput,
  productRoutes,
} from '@pargar/contract';
import type { Client } from '../../../dev/apiClient';
import { approve, uploadDrawing } from './content';

export const address = {
  recipient: 'سارا نمونه‌پور',
  phone: '09120000001',
  province: 'فارس',
  city: 'شیراز',
  street: 'خیابان نمونه، پلاک ۱۲',
  postalCode: '7134567891',
};

export const caliper = {
  categoryId: 'product-equipment-1',
  title: 'کولیس دیجیتال',
  description: 'فولادی، با جعبه',
  price: 8_500_000,
  stock: 5,
  digital: false,
};

export async function publishProduct(seller: Client, moderator: Client, given: Partial<ProductInput> = {}) {
  const file = given.digital && { stock: null, fileUrl: given.fileUrl ?? (await uploadDrawing(seller)).url };
  const product = await seller.call(productRoutes.create, { body: { ...caliper, ...file, ...given } });
  await approve(moderator, product);
  return product;
}

export const orderBody = (products: Product | Product[], qty = 1) => ({
  items: [products].flat().map(({ id, price }) => ({ productId: id, qty, unitPrice: price })),
  shippingAddress: address,
});

export const placeOrder = (buyer: Client, products: Product | Product[], qty = 1) =>
  buyer.call(orderRoutes.create, { body: orderBody(products, qty) });

/** The path of the page that leads to the bank. */
export async function paymentPath(buyer: Client, { id }: Order) {
  const { url } = await buyer.call(orderRoutes.pay, { params: { id } });
  return new URL(url!).pathname;
}

/** For a server on the fake gateway, where every payment succeeds. */
export async function buy(buyer: Client, products: Product | Product[], qty = 1) {
  const order = await placeOrder(buyer, products, qty);
  await buyer.fetch(`${await paymentPath(buyer, order)}/callback`);
  return buyer.call(orderRoutes.get, { params: order });
}

export const stockOf = async (viewer: Client, { id }: Product) =>
  (await viewer.call(productRoutes.get, { params: { id } })).stock;

/** A person's inbox apart from reviews, oldest first, as `order_moved paid`. */
export async function newsOf(person: Client) {
  const { items } = await person.call(inboxRoutes.list, { query: { limit: 50 } });
  return items
    .reverse()
    .filter(({ event }) => !event.type.startsWith('submission'))
    .map(({ event }) => ('status' in event ? `${event.type} ${event.status}` : event.type));
}
