import type { MaterialType } from '@pargar/contract';
import { categoryTrees } from '../categories/service';
import { READABLE_COLUMNS, toReadable } from '../media/service';
import { defineSearch } from '../search/service';

/** People search for «جزوه استاتیک», whose title is only «استاتیک». */
const TYPE_WORDS: Record<MaterialType, string> = {
  article: 'مقاله',
  pamphlet: 'جزوه',
  book: 'کتاب',
  project: 'پروژه',
  tutorial: 'آموزش',
};

export const materialSearch = defineSearch({
  section: 'material',
  table: 'materials',
  visible: (ctx) =>
    ctx.db
      .selectFrom('materials')
      .select([
        'id',
        'type',
        'title',
        'author',
        'description',
        'categoryId',
        'publishedAt',
        ...READABLE_COLUMNS,
      ])
      .where('status', '=', 'published'),
  describe: async (ctx, row) => ({
    title: row.title,
    keywords: [TYPE_WORDS[row.type], row.author],
    subjects: (await categoryTrees(ctx)).subjectsOf(row.categoryId, TYPE_WORDS[row.type]),
    body: row.description,
    facts: [TYPE_WORDS[row.type], (await categoryTrees(ctx)).nameOf(row.categoryId), row.author],
    imageUrl: toReadable(ctx, row, 'plain').thumbUrl,
    publishedAt: row.publishedAt,
  }),
});
