import type { Post, PostInput } from '@pargar/contract';
import type { Context } from '../../context';
import type { MediaRow } from '../../db/tables/media';
import { ApiError, found } from '../../http/errors';
import { defineMediaHolder, ownImageId, ownUpload } from '../media/service';
import { getPost } from './reading';

const postFiles = defineMediaHolder({ type: 'post' });

export async function createPost(
  ctx: Context,
  authorId: string,
  { caption, mediaUrls, coverUrl }: PostInput,
): Promise<Post> {
  const files: MediaRow[] = [];
  for (const url of mediaUrls) {
    files.push(await ownUpload(ctx, authorId, url, { field: 'mediaUrls', kinds: ['image', 'video'] }));
  }
  if (files.length > 1 && files.some(({ kind }) => kind === 'video')) {
    throw new ApiError('invalid_input', 'A post holds photos or one video, not both', {
      fields: { mediaUrls: 'video_not_alone' },
    });
  }

  const { kind, width, height, bytes } = found(files[0], 'file');
  const mediaIds = [...new Set(files.map(({ id }) => id))];
  const coverId = kind === 'video' ? await ownImageId(ctx, authorId, coverUrl, { field: 'coverUrl' }) : null;
  const { id } = await ctx.db
    .insertInto('posts')
    .values({
      authorId,
      caption: caption ?? '',
      mediaType: kind === 'video' ? 'video' : 'photo',
      mediaIds,
      coverId,
      width,
      height,
      bytes,
      createdAt: ctx.clock.iso(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await postFiles.hold(ctx, id, [...mediaIds, coverId ?? null], 'public');
  return getPost(ctx, null, id);
}

/** Deletes the post and closes its files. With `authorId`, only if it is theirs. */
export async function deletePost(ctx: Context, post: { id: string; authorId?: string }): Promise<void> {
  const deletion = ctx.db.deleteFrom('posts').where((eb) => eb.and(post));
  found(await deletion.returning('id').executeTakeFirst(), 'post');
  await postFiles.release(ctx, [post.id]);
}
