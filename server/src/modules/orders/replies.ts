import type { Order, Page, PageQuery, SoldItem } from '@pargar/contract';
import { tehranDay } from '@pargar/persian';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { fixedQuery, type Slots } from '../../db/fixedQuery';
import type { Tables } from '../../db/tables';
import type { OrderItemRow, OrderRow } from '../../db/tables/store';
import { found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { mediaUrl } from '../media/service';

export function toSoldItem({ productId, qty, unitPrice, title, fileId, imageId }: OrderItemRow): SoldItem {
  return {
    productId,
    qty,
    unitPrice,
    title,
    digital: fileId !== null,
    thumbUrl: imageId && mediaUrl(imageId, 'thumb'),
  };
}

type FullRow = OrderRow & Pick<Order, 'paymentStatus' | 'parcels' | 'refunds'> & { items: OrderItemRow[] };

function ordersOf({ db, clock }: Context, buyerId: string): SelectQueryBuilder<Tables, 'orders', FullRow> {
  const cancellable = sql<boolean>`sales.parcel = 'waiting'
    and (sales.ship_by < ${tehranDay(clock.iso())} or users.suspended_at is not null)`;
  return db
    .selectFrom('orders')
    .selectAll('orders')
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('orderItems')
          .selectAll('orderItems')
          .whereRef('orderId', '=', 'orders.id')
          .orderBy('position'),
      ).as('items'),
      jsonArrayFrom(
        selectFrom('sales')
          .leftJoin('users', 'users.id', 'sales.sellerId')
          .select([
            'sales.sellerId',
            'users.displayName as sellerName',
            'sales.parcel as status',
            'sales.shipBy',
            cancellable.as('cancellable'),
            'sales.trackingCode',
          ])
          .whereRef('sales.orderId', '=', 'orders.id')
          .where('sales.parcel', 'is not', null)
          .$narrowType<{ status: NotNull }>()
          .orderBy('sales.seq'),
      ).as('parcels'),
      jsonArrayFrom(
        selectFrom('refunds')
          .select(['refunds.id', 'refunds.amount', 'refunds.reason', 'refunds.status', 'refunds.note'])
          .whereRef('refunds.orderId', '=', 'orders.id')
          .orderBy('refunds.createdAt'),
      ).as('refunds'),
      selectFrom('payments')
        .select('payments.status')
        .whereRef('payments.orderId', '=', 'orders.id')
        .orderBy('payments.number', 'desc')
        .limit(1)
        .as('paymentStatus'),
    ])
    .where('buyerId', '=', buyerId);
}

function toOrder(row: FullRow, buyerId: string): Order {
  const items = row.items.map((item) => ({
    ...toSoldItem(item),
    file: item.file,
    fileUrl: row.paidAt && item.fileId && mediaUrl(item.fileId, 'download'),
  }));
  return { ...row, buyerId, items };
}

export async function getOrder(ctx: Context, buyerId: string, id: string): Promise<Order> {
  return toOrder(
    found(await ordersOf(ctx, buyerId).where('id', '=', id).executeTakeFirst(), 'order'),
    buyerId,
  );
}

export async function listOrders(ctx: Context, buyerId: string, page: PageQuery): Promise<Page<Order>> {
  return mapPage(await keysetPage(ordersOf(ctx, buyerId), page, ['number']), (row) => toOrder(row, buyerId));
}

const newestUnpaid = fixedQuery((db: Db, slot: Slots<{ buyerId: string; now: string }>) =>
  db
    .selectFrom('orders')
    .select('id')
    .where('buyerId', '=', slot('buyerId'))
    .where('status', '=', sql.lit('pending_payment'))
    .where('expiresAt', '>', slot('now'))
    .orderBy('expiresAt', 'desc')
    .limit(sql.lit(1)),
);

/** The newest order that can still be paid. Every Home asks, and there is seldom one. */
export async function unpaidOrderOf(ctx: Context, buyerId: string): Promise<Order | null> {
  const [unpaid] = await newestUnpaid(ctx.db, { buyerId, now: ctx.clock.iso() });
  return unpaid ? getOrder(ctx, buyerId, unpaid.id) : null;
}
