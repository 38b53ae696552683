import { limits, type OrderStatus, orderTransitions } from '@pargar/contract';
import { addDays, tehranDay } from '@pargar/persian';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { changeStatus } from '../../db/changeStatus';
import type { OrderItemRow, OrderRow } from '../../db/tables/store';
import { ApiError, found } from '../../http/errors';
import { notify } from '../inbox/service';
import { defineMediaHolder } from '../media/service';
import { lockProducts, moveStock, type StockedProduct } from '../products/service';

/** An order holds its files from the start, so that the buyer gets the ones that were on sale at the time. */
export const purchasedFiles = defineMediaHolder({
  type: 'purchase',
  outlivesUploader: true,
  async mayOpen({ db }, user, orderIds) {
    const paid = db
      .selectFrom('orders')
      .select('id')
      .where('buyerId', '=', user.id)
      .where('paidAt', 'is not', null)
      .where('id', '=', sql<string>`any(${orderIds})`);
    return (await paid.limit(1).executeTakeFirst()) !== undefined;
  },
});

/** Every change to an order starts here. Its products are locked after it, never before. */
export async function lockOrder({ db }: Context, which: { id: string; buyerId?: string }): Promise<OrderRow> {
  const order = db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and(which));
  return found(await order.forNoKeyUpdate().executeTakeFirst(), 'order');
}

/** Moves a locked order on, and tells its buyer. */
export async function moveOrder(
  ctx: Context,
  { id }: OrderRow,
  status: Exclude<OrderStatus, 'pending_payment'>,
  changes: Partial<OrderRow>,
): Promise<OrderRow> {
  const update = ctx.db.updateTable('orders').set(changes).where('id', '=', id).returningAll();
  const order = await changeStatus(update, orderTransitions, status);
  await notify(ctx, order.buyerId ?? [], { type: 'order_moved', orderId: id, number: order.number, status });
  return order;
}

export function itemsOf({ db }: Context, order: OrderRow): Promise<OrderItemRow[]> {
  return db
    .selectFrom('orderItems')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('position')
    .execute();
}

export function refuseUnlessUnpaid({ status }: OrderRow): void {
  if (status !== 'pending_payment') throw new ApiError('wrong_status', `The order is ${status}`);
}

export const parcelGoods = (items: OrderItemRow[], sellerId: string): OrderItemRow[] =>
  items.filter((item) => item.sellerId === sellerId && item.fileId === null);

/** Ends a locked, unpaid order and frees its units. */
export async function endUnpaid(
  ctx: Context,
  order: OrderRow,
  status: 'cancelled' | 'failed',
): Promise<OrderRow> {
  refuseUnlessUnpaid(order);
  const ended = await moveOrder(ctx, order, status, { endedAt: ctx.clock.iso() });
  const items = await itemsOf(ctx, order);
  await lockProducts(ctx, items);
  await moveStock(ctx, 'release', items);
  await purchasedFiles.release(ctx, [order.id]);
  return ended;
}

function canSupply(product: StockedProduct | undefined, { qty }: OrderItemRow, order: OrderRow): boolean {
  if (!product) return false;
  // An edit leaves the order good, unless a moderator has ruled on the product since: that may have been a takedown.
  const onlyEdited = product.status === 'pending' && (product.decidedAt ?? '') <= order.createdAt;
  return (product.status === 'published' || onlyEdited) && (product.onHand ?? qty) >= qty;
}

/** Fails a locked, unpaid order whose goods are gone. Otherwise it leaves them locked, ready to be sold. */
export async function failIfShort(ctx: Context, order: OrderRow): Promise<OrderRow> {
  if (order.status !== 'pending_payment') return order;
  const items = await itemsOf(ctx, order);
  const products = await lockProducts(ctx, items);
  const supplied = items.every((item) => canSupply(products.get(item.productId), item, order));
  return supplied ? order : endUnpaid(ctx, order, 'failed');
}

/** For an order that `failIfShort` has just passed. */
export async function markPaid(ctx: Context, order: OrderRow, paymentRef: string): Promise<void> {
  const { id: orderId, number } = order;
  const paidAt = ctx.clock.iso();
  await moveOrder(ctx, order, 'paid', { paidAt, paymentRef });
  const items = await itemsOf(ctx, order);
  await moveStock(ctx, 'sell', items);

  const sellerIds = [...new Set(items.flatMap((item) => item.sellerId ?? []))];
  const sales = sellerIds.map((sellerId) => ({
    orderId,
    sellerId,
    paidAt,
    parcel: parcelGoods(items, sellerId).length > 0 ? ('waiting' as const) : null,
    shipBy: addDays(tehranDay(paidAt), limits.shippingDays),
  }));
  await ctx.db.insertInto('sales').values(sales).execute();
  await notify(ctx, sellerIds, { type: 'sale_moved', number, status: 'paid' });
}
