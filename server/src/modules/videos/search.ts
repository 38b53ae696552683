import { formatDuration } from '@pargar/persian';
import { categoryTrees } from '../categories/service';
import { mediaUrl } from '../media/service';
import { defineSearch } from '../search/service';

export const videoSearch = defineSearch({
  section: 'video',
  table: 'videos',
  visible: (ctx) =>
    ctx.db
      .selectFrom('videos')
      .select(['id', 'title', 'description', 'categoryId', 'durationSec', 'coverId', 'publishedAt'])
      .where('status', '=', 'published'),
  describe: async (ctx, row) => ({
    title: row.title,
    body: row.description,
    subjects: (await categoryTrees(ctx)).subjectsOf(row.categoryId, 'آموزش'),
    facts: [(await categoryTrees(ctx)).nameOf(row.categoryId), formatDuration(row.durationSec)],
    imageUrl: row.coverId && mediaUrl(row.coverId, 'thumb'),
    publishedAt: row.publishedAt,
  }),
});
