import { z } from 'zod';
import { userSummary } from './accounts';
import { limits } from './limits';
import { uploadUrl } from './media';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { id, idParams, optionalText, timestamp } from './values';

const postMediaTypes = ['photo', 'video'] as const;
export type PostMediaType = (typeof postMediaTypes)[number];

export const postInput = z.object({
  caption: optionalText(limits.captionLength),
  /** The author's uploads: photos, or one video. */
  mediaUrls: z.array(uploadUrl).min(1).max(limits.postPhotos),
  /** A picture that stands for a video until it plays. Photos have no use for it. */
  coverUrl: uploadUrl.nullish(),
});
export type PostInput = z.infer<typeof postInput>;

export const post = z.object({
  id,
  authorId: id,
  author: userSummary,
  caption: z.string(),
  mediaType: z.enum(postMediaTypes),
  mediaUrls: z.array(z.string()),
  /** One for each photo, or a video's cover if it has one. */
  thumbUrls: z.array(z.string()),
  /** These three describe the first file. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  bytes: z.int(),
  createdAt: timestamp,
});
export type Post = z.infer<typeof post>;

const postQuery = pageQuery.extend({ authorId: id.optional() });
export type PostQuery = z.infer<typeof postQuery>;

export const postRoutes = {
  /** The posts of those whom the caller follows, and the caller's own. */
  feed: defineRoute({
    method: 'GET',
    path: '/feed',
    access: 'member',
    query: pageQuery,
    reply: pageOf(post),
  }),
  list: defineRoute({
    method: 'GET',
    path: '/posts',
    access: 'guest',
    query: postQuery,
    reply: pageOf(post),
  }),
  get: defineRoute({ method: 'GET', path: '/posts/:id', access: 'guest', params: idParams, reply: post }),
  create: defineRoute({ method: 'POST', path: '/posts', access: 'member', body: postInput, reply: post }),
  remove: defineRoute({ method: 'DELETE', path: '/posts/:id', access: 'member', params: idParams }),
};
