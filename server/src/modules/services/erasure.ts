import type { Context } from '../../context';
import { deleteConversation } from '../chat/service';
import { customerFiles, deliveredFiles } from './access';

/** No money passes through a service order, so it goes whole, with its chat and the work done for it. */
export async function eraseServiceOrders(ctx: Context, userId: string): Promise<void> {
  const orders = await ctx.db
    .deleteFrom('serviceOrders')
    .where('userId', '=', userId)
    .returning(['id', 'conversationId'])
    .execute();
  const ids = orders.map((order) => order.id);
  await customerFiles.release(ctx, ids);
  await deliveredFiles.release(ctx, ids);
  for (const { conversationId } of orders) if (conversationId) await deleteConversation(ctx, conversationId);
  // Teams are paid outside the app, so a quote's note often says whom to call.
  await ctx.db.updateTable('serviceOrders').set({ quoteNote: null }).where('quotedBy', '=', userId).execute();
}
