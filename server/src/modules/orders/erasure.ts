import type { Context } from '../../context';
import { endUnpaid, lockOrder, purchasedFiles } from './lifecycle';
import { refundParcel, sellersWith } from './parcels';

async function eraseBuyer(ctx: Context, buyerId: string): Promise<void> {
  const orders = await ctx.db
    .updateTable('orders')
    .set({ shippingAddress: null })
    .where('buyerId', '=', buyerId)
    .returningAll()
    .execute();
  for (const order of orders) {
    if (order.status === 'pending_payment') await endUnpaid(ctx, order, 'cancelled');
    // With the address gone, these can never be sent.
    for (const sellerId of await sellersWith(ctx, order, 'waiting')) {
      if (sellerId) await refundParcel(ctx, order, sellerId, 'not_sent');
    }
  }
  await purchasedFiles.release(
    ctx,
    orders.map((order) => order.id),
  );
  const theirs = ctx.db.selectFrom('orders').select('id').where('buyerId', '=', buyerId);
  await ctx.db.updateTable('refunds').set({ note: null }).where('orderId', 'in', theirs).execute();
}

/** Goods that were paid for and will now never be sent become a refund. */
async function eraseSeller(ctx: Context, sellerId: string): Promise<void> {
  const unsent = await ctx.db
    .selectFrom('sales')
    .select('orderId')
    .where((eb) => eb.and({ sellerId, parcel: 'waiting' }))
    .execute();
  for (const { orderId } of unsent) {
    const order = await lockOrder(ctx, { id: orderId });
    const stillWaits = (await sellersWith(ctx, order, 'waiting')).includes(sellerId);
    if (stillWaits) await refundParcel(ctx, order, sellerId, 'seller_gone');
  }
}

/** Orders stay, without personal details, and a seller's buyers keep their files. */
export async function eraseFromOrders(ctx: Context, userId: string): Promise<void> {
  await eraseBuyer(ctx, userId);
  await eraseSeller(ctx, userId);
}
