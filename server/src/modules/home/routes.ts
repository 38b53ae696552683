import { homeRoutes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { getHome } from './service';

export const homeModule: Module = {
  routes: [serve(homeRoutes.get, (ctx, { user, query }) => getHome(ctx, user?.id, query))],
};
