import { type CountName, countNames, moderationRoutes as routes } from '@pargar/contract';
import type { Context } from '../../context';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { listSuspensions, reinstate, suspend } from './suspensions';

async function countWaiting(ctx: Context): Promise<Record<CountName, number>> {
  const counts = countNames.map(async (name) => {
    const count = ctx.modules.map((module) => module.waiting?.[name]).find(Boolean);
    return [name, (await count?.(ctx)) ?? 0];
  });
  return Object.fromEntries(await Promise.all(counts));
}

export const moderationModule: Module = {
  routes: [
    serve(routes.counts, countWaiting),
    serve(routes.suspensions, (ctx, { query }) => listSuspensions(ctx, query)),
    serve(routes.suspend, (ctx, { user, params, body }) => suspend(ctx, user.id, params.id, body.reason)),
    serve(routes.reinstate, (ctx, { user, params, body }) => reinstate(ctx, user.id, params.id, body.reason)),
  ],
};
