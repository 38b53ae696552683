import type { Page, SearchedPage, Video, VideoFilters, VideoInput, VideoSummary } from '@pargar/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import type { SignedInUser } from '../../http/access';
import { mapPage } from '../../http/paging';
import { type CategoryTrees, categoryTrees } from '../categories/service';
import { addressOf, ownImageId, ownUpload } from '../media/service';
import {
  addressingOf,
  defineSubmissionKind,
  SUBMITTED_COLUMNS,
  toSubmitted,
  type Viewer,
} from '../submissions/service';
import { videoSearch } from './search';

const lifecycle = defineSubmissionKind('video', {
  onPublished: videoSearch.add,
  onUnpublished: videoSearch.remove,
});

const RELATED_COUNT = 6;

const LISTED = [...SUBMITTED_COLUMNS, 'categoryId', 'fileId', 'durationSec', 'coverId', 'ownerId'] as const;
type VideoRow = Selectable<Tables['videos']>;

function toSummary(
  ctx: Context,
  categories: CategoryTrees,
  row: Pick<VideoRow, (typeof LISTED)[number]>,
): VideoSummary {
  return {
    categoryId: row.categoryId,
    categoryName: categories.nameOf(row.categoryId),
    streamUrl: addressOf(ctx, row.fileId, 'view', addressingOf(row)),
    durationSec: row.durationSec,
    thumbUrl: row.coverId && addressOf(ctx, row.coverId, 'thumb', addressingOf(row)),
    submitterId: row.ownerId,
    ...toSubmitted(row),
  };
}

export async function listVideos(ctx: Context, filters: VideoFilters): Promise<SearchedPage<VideoSummary>> {
  const categories = await categoryTrees(ctx);
  let query = ctx.db.selectFrom('videos').select(LISTED).where('status', '=', 'published');
  if (filters.categoryId)
    query = query.where('categoryId', 'in', categories.within('video', filters.categoryId));
  return mapPage(await videoSearch.page(ctx, query, filters, ['seq']), (row) =>
    toSummary(ctx, categories, row),
  );
}

export async function getVideo(ctx: Context, viewer: Viewer, id: string): Promise<Video> {
  const query = ctx.db
    .selectFrom('videos')
    .innerJoin('users', 'users.id', 'ownerId')
    .selectAll('videos')
    .select('users.displayName')
    .where('videos.id', '=', id);
  const row = lifecycle.visible(await query.executeTakeFirst(), viewer);
  return {
    ...toSummary(ctx, await categoryTrees(ctx), row),
    description: row.description,
    posterUrl: row.coverId && addressOf(ctx, row.coverId, 'view', addressingOf(row)),
    fileName: row.fileName,
    fileBytes: row.fileBytes,
    submitterName: row.displayName,
  };
}

/** Starts in the video's own category, and climbs the tree until there are enough. */
export async function listRelatedVideos(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<Page<VideoSummary>> {
  const video = await getVideo(ctx, viewer, id);
  const related = new Map<string, VideoSummary>();
  for (const categoryId of (await categoryTrees(ctx)).upFrom(video.categoryId)) {
    const { items } = await listVideos(ctx, { categoryId, limit: RELATED_COUNT + 1 });
    for (const item of items) if (item.id !== id) related.set(item.id, item);
    if (related.size >= RELATED_COUNT) break;
  }
  return { items: [...related.values()].slice(0, RELATED_COUNT), nextCursor: null };
}

async function fileColumns(
  ctx: Context,
  userId: string,
  url: string,
): Promise<Pick<VideoRow, 'fileId' | 'fileName' | 'fileBytes' | 'durationSec'>> {
  const file = await ownUpload(ctx, userId, url, { field: 'streamUrl', kinds: ['video'] });
  return { fileId: file.id, fileName: file.name, fileBytes: file.bytes, durationSec: file.durationSec ?? 0 };
}

export async function submitVideo(ctx: Context, user: SignedInUser, input: VideoInput): Promise<Video> {
  const { streamUrl, thumbUrl, ...fields } = input;
  (await categoryTrees(ctx)).check('video', fields.categoryId);
  const { id, fileId, coverId } = await ctx.db
    .insertInto('videos')
    .values({
      ...(await lifecycle.begin(ctx, user.id)),
      ...fields,
      ...(await fileColumns(ctx, user.id, streamUrl)),
      coverId: await ownImageId(ctx, user.id, thumbUrl, { field: 'thumbUrl' }),
    })
    .returning(['id', 'fileId', 'coverId'])
    .executeTakeFirstOrThrow();
  await lifecycle.setFiles(ctx, id, { shown: [fileId, coverId] });
  return getVideo(ctx, user, id);
}

export async function editVideo(
  ctx: Context,
  user: SignedInUser,
  id: string,
  { streamUrl, thumbUrl, ...fields }: Partial<VideoInput>,
): Promise<Video> {
  const { title } = await lifecycle.beginEdit(ctx, user.id, id);
  if (fields.categoryId) (await categoryTrees(ctx)).check('video', fields.categoryId);
  const { fileId, coverId } = await ctx.db
    .updateTable('videos')
    .set({
      title,
      ...fields,
      ...(streamUrl && (await fileColumns(ctx, user.id, streamUrl))),
      coverId: await ownImageId(ctx, user.id, thumbUrl, { field: 'thumbUrl' }),
    })
    .where('id', '=', id)
    .returning(['fileId', 'coverId'])
    .executeTakeFirstOrThrow();
  await lifecycle.setFiles(ctx, id, { shown: [fileId, coverId] });
  return getVideo(ctx, user, id);
}

export const removeVideo = lifecycle.remove;
