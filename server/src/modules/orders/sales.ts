import {
  type Order,
  type Page,
  type RoutePart,
  type Sale,
  type saleRoutes,
  type ShipmentInput,
  totalOf,
} from '@pargar/contract';
import { toLatinDigits } from '@pargar/persian';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { OrderRow } from '../../db/tables/store';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { notify } from '../inbox/service';
import { lockOrder, moveOrder } from './lifecycle';
import { getOrder, toSoldItem } from './replies';

type SaleFilters = RoutePart<typeof saleRoutes.list, 'query'> & { orderId?: string };

export async function listSales(
  { db }: Context,
  sellerId: string,
  { toShip, orderId, ...page }: SaleFilters,
): Promise<Page<Sale>> {
  let query = db
    .selectFrom('sales')
    .innerJoin('orders', 'orders.id', 'sales.orderId')
    .leftJoin('users', 'users.id', 'orders.buyerId')
    .select(['orders.id', 'orders.number', 'orders.buyerId', 'orders.status', 'orders.shippingAddress'])
    .select([
      'sales.physical',
      'sales.shipped',
      'sales.trackingCode',
      'sales.paidAt',
      'users.displayName as buyerName',
    ])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('orderItems')
          .selectAll('orderItems')
          .whereRef('orderItems.orderId', '=', 'sales.orderId')
          .whereRef('orderItems.sellerId', '=', 'sales.sellerId')
          .orderBy('orderItems.position'),
      ).as('items'),
    )
    .where('sales.sellerId', '=', sellerId);
  if (toShip) query = query.where('sales.physical', '=', true).where('sales.shipped', '=', false);
  if (orderId) query = query.where('sales.orderId', '=', orderId);

  return mapPage(await keysetPage(query, page, ['sales.seq']), ({ physical, shipped, ...row }) => ({
    ...row,
    items: row.items.map(toSoldItem),
    total: totalOf(row.items),
    shippingAddress: physical ? row.shippingAddress : null,
    status: row.status === 'delivered' ? 'delivered' : shipped ? 'shipped' : 'paid',
    toShip: physical && !shipped,
  }));
}

async function getSale(ctx: Context, sellerId: string, orderId: string): Promise<Sale> {
  return found((await listSales(ctx, sellerId, { orderId, limit: 1 })).items[0], 'sale');
}

function parcelsOf(
  { db }: Context,
  order: OrderRow,
): Promise<{ sellerId: string | null; shipped: boolean }[]> {
  return db
    .selectFrom('sales')
    .select(['sellerId', 'shipped'])
    .where('orderId', '=', order.id)
    .where('physical', '=', true)
    .execute();
}

/** Moves a locked order on if its last parcel has left. Resolves to whether it did. */
export async function shipIfComplete(ctx: Context, order: OrderRow): Promise<boolean> {
  const parcels = await parcelsOf(ctx, order);
  const isComplete = parcels.length > 0 && parcels.every((parcel) => parcel.shipped);
  if (isComplete) await moveOrder(ctx, order, 'shipped', { shippedAt: ctx.clock.iso() });
  return isComplete;
}

export async function shipSale(
  ctx: Context,
  sellerId: string,
  orderId: string,
  { trackingCode }: ShipmentInput,
): Promise<Sale> {
  const order = await lockOrder(ctx, { id: orderId });
  const { toShip } = await getSale(ctx, sellerId, orderId);
  if (!toShip) throw new ApiError('wrong_status', 'Nothing in this sale is waiting to be shipped');
  await ctx.db
    .updateTable('sales')
    .set({ shipped: true, trackingCode: trackingCode && toLatinDigits(trackingCode) })
    .where((eb) => eb.and({ orderId, sellerId }))
    .execute();
  if (!(await shipIfComplete(ctx, order))) {
    await notify(ctx, order.buyerId ?? [], { type: 'parcel_shipped', orderId, number: order.number });
  }
  return getSale(ctx, sellerId, orderId);
}

export async function confirmDelivery(ctx: Context, buyerId: string, id: string): Promise<Order> {
  const order = await lockOrder(ctx, { id, buyerId });
  await moveOrder(ctx, order, 'delivered', { endedAt: ctx.clock.iso() });
  const sellerIds = (await parcelsOf(ctx, order)).flatMap((parcel) => parcel.sellerId ?? []);
  await notify(ctx, sellerIds, { type: 'sale_moved', number: order.number, status: 'delivered' });
  return getOrder(ctx, buyerId, id);
}
