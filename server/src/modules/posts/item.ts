import { nameOrUnnamed } from '@pargar/contract';
import { formatDate } from '@pargar/persian';
import type { ItemKind } from '../../itemKind';
import { visiblePosts } from './reading';
import { deletePost } from './writing';

/** Found as a guest finds it, so that a block cannot be used to escape a report. */
export const postItem: ItemKind = {
  type: 'post',
  async find(ctx, id) {
    const row = await visiblePosts(ctx, null).where('posts.id', '=', id).executeTakeFirst();
    return (
      row && {
        ownerId: row.authorId,
        title: `پست ${nameOrUnnamed(row.displayName)}`,
        facts: [formatDate(row.createdAt)],
        text: row.caption || null,
        fileIds: [...row.mediaIds, row.coverId],
      }
    );
  },
  takeDown: (ctx, _moderatorId, id) => deletePost(ctx, { id }),
};
