import { formatDuration } from '@pargar/persian';
import type { ItemKind } from '../../itemKind';
import { categoryTrees } from '../categories/service';
import { takeDown } from '../submissions/service';

export const videoItem: ItemKind = {
  type: 'video',
  async find(ctx, id) {
    const row = await ctx.db
      .selectFrom('videos')
      .select(['ownerId', 'title', 'description as text', 'categoryId', 'durationSec', 'coverId', 'fileId'])
      .where((eb) => eb.and({ id, status: 'published' }))
      .executeTakeFirst();
    if (!row) return undefined;
    const facts = [(await categoryTrees(ctx)).nameOf(row.categoryId), formatDuration(row.durationSec)];
    return { ...row, facts, fileIds: [row.coverId, row.fileId] };
  },
  takeDown,
};
