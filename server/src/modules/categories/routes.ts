import { categoryRoutes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { categoryTrees } from './service';

export const categoriesModule: Module = {
  routes: [
    serve(categoryRoutes.list, async (ctx, { query: { section } }) => {
      const { all } = await categoryTrees(ctx);
      return { items: all.filter((category) => !section || category.section === section), nextCursor: null };
    }),
  ],
};
