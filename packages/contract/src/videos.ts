import { z } from 'zod';
import { categoryId } from './categories';
import { limits } from './limits';
import { uploadUrl } from './media';
import { pageOf } from './paging';
import { defineRoute } from './route';
import { searchableQuery, searchedPageOf } from './search';
import { submitted } from './submissions';
import { id, idParams, line, text } from './values';

export const videoInput = z.object({
  categoryId,
  title: line(limits.titleLength),
  description: text(limits.descriptionLength),
  streamUrl: uploadUrl,
  /** A cover picture. */
  thumbUrl: uploadUrl.nullish(),
});
export type VideoInput = z.infer<typeof videoInput>;

/** A video as lists carry it. */
export const videoSummary = submitted.extend({
  categoryId,
  categoryName: z.string(),
  streamUrl: z.string(),
  durationSec: z.int(),
  thumbUrl: z.string().nullable(),
  submitterId: id,
});
export type VideoSummary = z.infer<typeof videoSummary>;

export const video = videoSummary.extend({
  description: z.string(),
  /** The cover picture at full size. */
  posterUrl: z.string().nullable(),
  fileName: z.string(),
  fileBytes: z.int(),
  submitterName: z.string(),
});
export type Video = z.infer<typeof video>;

const videoFilters = searchableQuery.extend({ categoryId: categoryId.optional() });
export type VideoFilters = z.infer<typeof videoFilters>;

export const videoRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/videos',
    access: 'guest',
    query: videoFilters,
    reply: searchedPageOf(videoSummary),
  }),
  get: defineRoute({ method: 'GET', path: '/videos/:id', access: 'guest', params: idParams, reply: video }),
  /** A few others from its own category, then from the categories around it. */
  related: defineRoute({
    method: 'GET',
    path: '/videos/:id/related',
    access: 'guest',
    params: idParams,
    reply: pageOf(videoSummary),
  }),
  create: defineRoute({ method: 'POST', path: '/videos', access: 'member', body: videoInput, reply: video }),
  update: defineRoute({
    method: 'PATCH',
    path: '/videos/:id',
    access: 'member',
    params: idParams,
    body: videoInput.partial(),
    reply: video,
  }),
  remove: defineRoute({ method: 'DELETE', path: '/videos/:id', access: 'member', params: idParams }),
};
