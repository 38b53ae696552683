import { formatToman } from '@pargar/persian';
import { categoryTrees } from '../categories/service';
import { mediaUrl } from '../media/service';
import { defineSearch } from '../search/service';

export const productSearch = defineSearch({
  section: 'product',
  table: 'products',
  visible: (ctx) =>
    ctx.db
      .selectFrom('products')
      .select(['id', 'title', 'description', 'categoryId', 'price', 'imageIds', 'publishedAt'])
      .where('status', '=', 'published'),
  describe: async (ctx, { imageIds: [imageId], ...row }) => ({
    title: row.title,
    body: row.description,
    subjects: (await categoryTrees(ctx)).subjectsOf(row.categoryId, 'خرید'),
    facts: [(await categoryTrees(ctx)).nameOf(row.categoryId), formatToman(row.price)],
    imageUrl: imageId ? mediaUrl(imageId, 'thumb') : null,
    publishedAt: row.publishedAt,
  }),
});
