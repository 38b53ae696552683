import type { Page, PageQuery, Post, PostQuery } from '@pargar/contract';
import { type Expression, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import type { SignedInUser } from '../../http/access';
import { found } from '../../http/errors';
import { keysetPage, keysOfCursor, mapPage } from '../../http/paging';
import { toUserSummary } from '../accounts/service';
import { mediaUrl } from '../media/service';
import { reachableBy } from '../people/service';

type PostRow = Selectable<Tables['posts']> & { displayName: string; avatarId: string | null };
type Posts = SelectQueryBuilder<Tables, 'posts' | 'users', PostRow>;

export function visiblePosts({ db }: Context, viewer: SignedInUser | null): Posts {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select(['displayName', 'avatarId'])
    .where(reachableBy(viewer));
}

const toPost = (row: PostRow): Post => ({
  author: toUserSummary({ ...row, id: row.authorId }),
  mediaUrls: row.mediaIds.map((id) => mediaUrl(id)),
  thumbUrls: (row.mediaType === 'photo' ? row.mediaIds : [row.coverId]).flatMap((id) =>
    id ? mediaUrl(id, 'thumb') : [],
  ),
  ...row,
});

async function newestFirst(posts: Posts, page: PageQuery): Promise<Page<Post>> {
  return mapPage(await keysetPage(posts, page, ['posts.seq']), toPost);
}

/**
 * Narrows `posts` to the few that can be on this page. A page of n comes from the n authors whose next post is
 * newest, so it takes one index probe for each author and n² entries at most, however many posts there are.
 */
function nextFrom(authors: Expression<unknown>, { cursor, limit }: PageQuery): Expression<boolean> {
  const [before] = cursor ? keysOfCursor(cursor, 1) : [Number.MAX_SAFE_INTEGER];
  // A range of the author's index. Given `=`, the planner may walk all posts in the hope of meeting theirs soon.
  const nextOfAuthor = (count: number): Expression<unknown> => sql`lateral (
    select seq from posts where author_id >= author.id and (author_id, seq) < (author.id, ${before})
    order by author_id desc, seq desc limit ${count}) next`;
  return sql`posts.seq = any(array(
    select seq from (
      select id from ${authors} author (id), ${nextOfAuthor(1)} order by seq desc limit ${limit + 1}
    ) author, ${nextOfAuthor(limit + 1)} order by seq desc limit ${limit + 1}))`;
}

export function listFeed(ctx: Context, reader: SignedInUser, page: PageQuery): Promise<Page<Post>> {
  const authors = sql`(select followee_id from follows where follower_id = ${reader.id} union all select ${reader.id})`;
  return newestFirst(visiblePosts(ctx, null).where(nextFrom(authors, page)), page);
}

/** One author's posts, or everyone's. The latter leaves out those of suspended members. */
export function listPosts(
  ctx: Context,
  viewer: SignedInUser | null,
  { authorId, ...page }: PostQuery,
): Promise<Page<Post>> {
  const posts = visiblePosts(ctx, viewer);
  return newestFirst(
    authorId
      ? posts.where(nextFrom(sql`(select ${authorId}::uuid)`, page))
      : posts.where('suspendedAt', 'is', null),
    page,
  );
}

export async function getPost(ctx: Context, viewer: SignedInUser | null, id: string): Promise<Post> {
  return toPost(found(await visiblePosts(ctx, viewer).where('posts.id', '=', id).executeTakeFirst(), 'post'));
}
