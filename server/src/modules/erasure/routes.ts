import { accountRoutes, type Me } from '@pargar/contract';
import type { Context } from '../../context';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { getMe } from '../accounts/service';
import { eraseAccount, findDueErasures } from './tasks';

/** Asking again leaves the first date standing. */
async function requestDeletion(ctx: Context, userId: string): Promise<Me> {
  await ctx.db
    .updateTable('users')
    .set({ deletionRequestedAt: ctx.clock.iso() })
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  return getMe(ctx, userId);
}

async function withdrawDeletion(ctx: Context, userId: string): Promise<Me> {
  await ctx.db.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', userId).execute();
  return getMe(ctx, userId);
}

const everyonesRight = { openToSuspended: true } as const;

export const erasureModule: Module = {
  routes: [
    serve(accountRoutes.requestDeletion, (ctx, { user }) => requestDeletion(ctx, user.id), everyonesRight),
    serve(accountRoutes.withdrawDeletion, (ctx, { user }) => withdrawDeletion(ctx, user.id), everyonesRight),
  ],
  tasks: [findDueErasures, eraseAccount],
};
