import { categoryTrees } from '../categories/service';
import { READABLE_COLUMNS, toReadable } from '../media/service';
import { defineSearch } from '../search/service';

export const materialSearch = defineSearch({
  section: 'material',
  table: 'materials',
  visible: (ctx) =>
    ctx.db
      .selectFrom('materials')
      .select(['id', 'title', 'author', 'description', 'categoryId', 'publishedAt', ...READABLE_COLUMNS])
      .where('status', '=', 'published'),
  describe: async (ctx, row) => ({
    title: row.title,
    keywords: [row.author],
    body: row.description,
    facts: [(await categoryTrees(ctx)).nameOf(row.categoryId), row.author],
    imageUrl: toReadable(ctx, row, 'plain').thumbUrl,
    publishedAt: row.publishedAt,
  }),
});
