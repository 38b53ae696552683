import { searchRoutes as routes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { search } from './service';
import { rebuildIndex } from './tasks';

export const searchModule: Module = {
  tasks: [rebuildIndex],
  routes: [
    serve(routes.search, (ctx, { user, query }) => search(ctx, user, query)),
    serve(routes.section, async (ctx, { user, params, query }) => {
      const { groups, correctedQuery } = await search(ctx, user, { ...query, ...params });
      return { items: [], nextCursor: null, ...groups[0], correctedQuery };
    }),
  ],
};
