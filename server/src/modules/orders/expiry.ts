import { transaction } from '../../context';
import { defineTask } from '../../tasks/task';
import { batchesOf } from './batches';
import { endUnpaid, lockOrder } from './lifecycle';
import { verifyPaymentsOf } from './verification';

/** Queued for each order's own deadline. The run of each minute covers one that was cut short. */
export const expireOrders = defineTask({
  name: 'expireOrders',
  every: 'minute',
  async run(outer) {
    const overdue = outer.db
      .selectFrom('orders')
      .select('id')
      .where('status', '=', 'pending_payment')
      .where('expiresAt', '<=', outer.clock.iso());
    for await (const ids of batchesOf(overdue)) {
      // A buyer may have paid and never come back.
      await verifyPaymentsOf(outer, ids);
      for (const id of ids) {
        await transaction(outer, async (ctx) => {
          const order = await lockOrder(ctx, { id });
          if (order.status === 'pending_payment') await endUnpaid(ctx, order, 'cancelled');
        });
      }
    }
  },
});
