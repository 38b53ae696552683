import { totalOf } from '@pargar/contract';
import type { Context } from '../../context';
import { endUnpaid, itemsOf, lockOrder, purchasedFiles } from './lifecycle';
import { oweRefund } from './refunds';
import { shipIfComplete } from './sales';

async function eraseBuyer(ctx: Context, buyerId: string): Promise<void> {
  const orders = await ctx.db
    .updateTable('orders')
    .set({ shippingAddress: null })
    .where('buyerId', '=', buyerId)
    .returningAll()
    .execute();
  for (const order of orders)
    if (order.status === 'pending_payment') await endUnpaid(ctx, order, 'cancelled');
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
    .deleteFrom('sales')
    .where((eb) => eb.and({ sellerId, physical: true, shipped: false }))
    .returning('orderId')
    .execute();
  for (const { orderId } of unsent) {
    const order = await lockOrder(ctx, { id: orderId });
    const goods = (await itemsOf(ctx, order)).filter(
      (item) => item.sellerId === sellerId && item.fileId === null,
    );
    const payment = await ctx.db
      .selectFrom('payments')
      .select('id')
      .where('reference', '=', order.paymentRef)
      .executeTakeFirstOrThrow();
    await oweRefund(ctx, order, { paymentId: payment.id, amount: totalOf(goods), reason: 'seller_gone' });
    await shipIfComplete(ctx, order);
  }
}

/** Orders stay, without personal details, and a seller's buyers keep their files. */
export async function eraseFromOrders(ctx: Context, userId: string): Promise<void> {
  await eraseBuyer(ctx, userId);
  await eraseSeller(ctx, userId);
}
