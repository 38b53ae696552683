import {
  type ErrorCode,
  type FieldReason,
  limits,
  type Order,
  type OrderInput,
  totalOf,
} from '@pargar/contract';
import { MINUTE } from '../../clock';
import type { Context } from '../../context';
import type { OrderItemRow } from '../../db/tables/store';
import { ApiError } from '../../http/errors';
import { enqueue } from '../../tasks/task';
import { lockProducts, moveStock, type StockedProduct, unitsLeft } from '../products/service';
import { expireOrders } from './expiry';
import { endUnpaid, lockOrder, purchasedFiles } from './lifecycle';
import { paymentGatewayOf } from './payments';
import { getOrder } from './replies';

type Wanted = OrderInput['items'][number];

/** The line as it will be stored, or the reason why it cannot be bought. */
function toItem(
  { productId, qty, unitPrice }: Wanted,
  position: number,
  product: StockedProduct | undefined,
): Omit<OrderItemRow, 'orderId'> {
  const refusal = (code: ErrorCode, message: string, field: keyof Wanted, reason: FieldReason): ApiError =>
    new ApiError(code, message, { fields: { [`items.${position}.${field}`]: reason } });

  if (product?.status !== 'published') {
    throw refusal('product_unavailable', 'This product is not on sale', 'productId', 'not_found');
  }
  const { ownerId: sellerId, title, price, imageIds, fileId, file } = product;
  const left = unitsLeft(product) ?? qty;
  if (fileId && qty > 1) throw refusal('invalid_input', 'A file is bought once', 'qty', 'too_big');
  if (price !== unitPrice)
    throw refusal('price_changed', `The price is now ${price}`, 'unitPrice', 'invalid');
  if (left < qty) throw refusal('out_of_stock', `Units left: ${left}`, 'qty', 'too_big');
  return {
    position,
    productId,
    sellerId,
    title,
    qty,
    unitPrice: price,
    imageId: imageIds[0] ?? null,
    fileId,
    file,
  };
}

export async function placeOrder(ctx: Context, buyerId: string, input: OrderInput): Promise<Order> {
  paymentGatewayOf(ctx);
  const products = await lockProducts(ctx, input.items);
  const items = input.items.map((wanted, position) =>
    toItem(wanted, position, products.get(wanted.productId)),
  );

  const total = totalOf(items);
  if (total > limits.rials) {
    throw new ApiError('invalid_input', 'The total is too large', { fields: { items: 'too_big' } });
  }
  const fileIds = items.map((item) => item.fileId);
  const isShipped = fileIds.includes(null);
  if (isShipped && !input.shippingAddress) {
    throw new ApiError('invalid_input', 'Physical goods need an address', {
      fields: { shippingAddress: 'required' },
    });
  }

  const createdAt = ctx.clock.iso();
  const expiresAt = new Date(Date.parse(createdAt) + limits.paymentMinutes * MINUTE).toISOString();
  const { id: orderId } = await ctx.db
    .insertInto('orders')
    .values({
      buyerId,
      total,
      shippingAddress: isShipped ? input.shippingAddress : null,
      createdAt,
      expiresAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await ctx.db
    .insertInto('orderItems')
    .values(items.map((item) => ({ ...item, orderId })))
    .execute();
  await moveStock(ctx, 'reserve', items);
  await purchasedFiles.hold(ctx, orderId, fileIds, 'private');
  await enqueue(ctx, expireOrders, undefined, { runAt: expiresAt });
  return getOrder(ctx, buyerId, orderId);
}

/** A payment that was under way goes back to the buyer. */
export async function cancelOrder(ctx: Context, buyerId: string, id: string): Promise<Order> {
  await endUnpaid(ctx, await lockOrder(ctx, { id, buyerId }), 'cancelled');
  return getOrder(ctx, buyerId, id);
}
