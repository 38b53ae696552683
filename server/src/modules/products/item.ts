import { formatToman } from '@pargar/persian';
import type { ItemKind } from '../../itemKind';
import { categoryTrees } from '../categories/service';
import { takeDown } from '../submissions/service';

export const productItem: ItemKind = {
  type: 'product',
  async find(ctx, id) {
    const row = await ctx.db
      .selectFrom('products')
      .select(['ownerId', 'title', 'description as text', 'categoryId', 'price', 'imageIds as fileIds'])
      .where((eb) => eb.and({ id, status: 'published' }))
      .executeTakeFirst();
    const categories = await categoryTrees(ctx);
    return row && { ...row, facts: [categories.nameOf(row.categoryId), formatToman(row.price)] };
  },
  takeDown,
};
