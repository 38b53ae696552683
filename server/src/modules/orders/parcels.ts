import {
  type Order,
  type ParcelStatus,
  type RefundReason,
  type Sale,
  type ShipmentInput,
  totalOf,
} from '@pargar/contract';
import { toLatinDigits } from '@pargar/persian';
import type { Context } from '../../context';
import type { OrderRow } from '../../db/tables/store';
import type { SignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import { notify } from '../inbox/service';
import { itemsOf, lockOrder, moveOrder, parcelGoods } from './lifecycle';
import { oweRefund } from './refunds';
import { getOrder } from './replies';
import { getSale } from './sales';

/** The sellers whose parcel in this order has this status. One whose account is gone is `null`. */
export async function sellersWith(
  { db }: Context,
  order: OrderRow,
  parcel: ParcelStatus,
): Promise<(string | null)[]> {
  const sales = db
    .selectFrom('sales')
    .select('sellerId')
    .where((eb) => eb.and({ orderId: order.id, parcel }));
  return (await sales.execute()).map((sale) => sale.sellerId);
}

/** Ends a parcel's wait, and moves its locked order on if that was the last. Resolves to whether it did. */
async function settleParcel(
  ctx: Context,
  order: OrderRow,
  sellerId: string,
  changes: { parcel: 'shipped' | 'cancelled'; trackingCode?: string | null },
): Promise<boolean> {
  await ctx.db
    .updateTable('sales')
    .set(changes)
    .where((eb) => eb.and({ orderId: order.id, sellerId }))
    .execute();
  if ((await sellersWith(ctx, order, 'waiting')).length > 0) return false;

  const now = ctx.clock.iso();
  if ((await sellersWith(ctx, order, 'shipped')).length > 0) {
    await moveOrder(ctx, order, 'shipped', { shippedAt: now });
    return true;
  }
  const keepsFiles = (await itemsOf(ctx, order)).some((item) => item.fileId !== null);
  if (!keepsFiles) await moveOrder(ctx, order, 'cancelled', { endedAt: now });
  return !keepsFiles;
}

/** Turns a waiting parcel of a locked order into a refund. Only the seller knows whether its units still exist. */
export async function refundParcel(
  ctx: Context,
  order: OrderRow,
  sellerId: string,
  reason: RefundReason,
): Promise<void> {
  await settleParcel(ctx, order, sellerId, { parcel: 'cancelled' });
  const { id: paymentId } = await ctx.db
    .selectFrom('payments')
    .select('id')
    .where('reference', '=', order.paymentRef)
    .executeTakeFirstOrThrow();
  const amount = totalOf(parcelGoods(await itemsOf(ctx, order), sellerId));
  await oweRefund(ctx, order, { paymentId, amount, reason });
  if (reason === 'not_sent') {
    await notify(ctx, sellerId, { type: 'sale_moved', number: order.number, status: 'cancelled' });
  }
}

async function lockUnsent(ctx: Context, seller: SignedInUser, orderId: string): Promise<OrderRow> {
  const order = await lockOrder(ctx, { id: orderId });
  const { toShip } = await getSale(ctx, seller, orderId);
  if (!toShip) throw new ApiError('wrong_status', 'Nothing in this sale is waiting to be shipped');
  return order;
}

export async function shipSale(
  ctx: Context,
  seller: SignedInUser,
  orderId: string,
  input: ShipmentInput,
): Promise<Sale> {
  const order = await lockUnsent(ctx, seller, orderId);
  const trackingCode = input.trackingCode && toLatinDigits(input.trackingCode);
  if (!(await settleParcel(ctx, order, seller.id, { parcel: 'shipped', trackingCode }))) {
    await notify(ctx, order.buyerId ?? [], { type: 'parcel_shipped', orderId, number: order.number });
  }
  return getSale(ctx, seller, orderId);
}

export async function cancelSale(ctx: Context, seller: SignedInUser, orderId: string): Promise<Sale> {
  await refundParcel(ctx, await lockUnsent(ctx, seller, orderId), seller.id, 'seller_cancelled');
  return getSale(ctx, seller, orderId);
}

export async function cancelParcel(
  ctx: Context,
  buyerId: string,
  { id, sellerId }: { id: string; sellerId: string },
): Promise<Order> {
  const order = await lockOrder(ctx, { id, buyerId });
  const { parcels } = await getOrder(ctx, buyerId, id);
  if (!parcels.some((parcel) => parcel.sellerId === sellerId && parcel.cancellable)) {
    throw new ApiError('wrong_status', 'This seller has no parcel here that can be cancelled');
  }
  await refundParcel(ctx, order, sellerId, 'not_sent');
  return getOrder(ctx, buyerId, id);
}

export async function confirmDelivery(ctx: Context, buyerId: string, id: string): Promise<Order> {
  const order = await lockOrder(ctx, { id, buyerId });
  await moveOrder(ctx, order, 'delivered', { endedAt: ctx.clock.iso() });
  const sellerIds = (await sellersWith(ctx, order, 'shipped')).filter((sellerId) => sellerId !== null);
  await notify(ctx, sellerIds, { type: 'sale_moved', number: order.number, status: 'delivered' });
  return getOrder(ctx, buyerId, id);
}
