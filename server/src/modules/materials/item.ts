import type { ItemKind } from '../../itemKind';
import { categoryTrees } from '../categories/service';
import { takeDown } from '../submissions/service';

export const materialItem: ItemKind = {
  type: 'material',
  async find(ctx, id) {
    const row = await ctx.db
      .selectFrom('materials')
      .select(['ownerId', 'title', 'description as text', 'categoryId', 'author', 'fileId'])
      .where((eb) => eb.and({ id, status: 'published' }))
      .executeTakeFirst();
    const categories = await categoryTrees(ctx);
    return row && { ...row, facts: [categories.nameOf(row.categoryId), row.author], fileIds: [row.fileId] };
  },
  takeDown,
};
