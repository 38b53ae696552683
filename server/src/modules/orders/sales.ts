import { type Page, type RoutePart, type Sale, type saleRoutes, totalOf } from '@pargar/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { SignedInUser } from '../../http/access';
import { found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { toSoldItem } from './replies';

type SaleFilters = RoutePart<typeof saleRoutes.list, 'query'> & { orderId?: string };

export async function listSales(
  { db }: Context,
  seller: SignedInUser,
  { toShip, orderId, ...page }: SaleFilters,
): Promise<Page<Sale>> {
  let query = db
    .selectFrom('sales')
    .innerJoin('orders', 'orders.id', 'sales.orderId')
    .leftJoin('users', 'users.id', 'orders.buyerId')
    .select(['orders.id', 'orders.number', 'orders.buyerId', 'orders.status', 'orders.shippingAddress'])
    .select([
      'sales.parcel',
      'sales.shipBy',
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
    .where('sales.sellerId', '=', seller.id);
  if (toShip) query = query.where('sales.parcel', '=', 'waiting');
  if (orderId) query = query.where('sales.orderId', '=', orderId);

  return mapPage(await keysetPage(query, page, ['sales.seq']), ({ parcel, ...row }) => {
    const arrived = row.status === 'delivered' && parcel === 'shipped';
    const underWay = parcel === 'waiting' || (parcel === 'shipped' && !arrived);
    return {
      ...row,
      items: row.items.map(toSoldItem),
      total: totalOf(row.items),
      shippingAddress: underWay && !seller.suspended ? row.shippingAddress : null,
      status: arrived ? 'delivered' : parcel === 'shipped' || parcel === 'cancelled' ? parcel : 'paid',
      toShip: parcel === 'waiting',
    };
  });
}

export async function getSale(ctx: Context, seller: SignedInUser, orderId: string): Promise<Sale> {
  return found((await listSales(ctx, seller, { orderId, limit: 1 })).items[0], 'sale');
}
