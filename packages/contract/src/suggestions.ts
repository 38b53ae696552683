import { z } from 'zod';
import { userSummary } from './accounts';
import { limits } from './limits';
import { pageOf, pageQuery } from './paging';
import { queryFlag } from './query';
import { defineRoute } from './route';
import { id, idParams, optionalText, text, timestamp } from './values';

export const suggestionInput = z.object({ text: text(limits.suggestionLength) });
export type SuggestionInput = z.infer<typeof suggestionInput>;

export const suggestion = z.object({
  id,
  userId: id,
  text: z.string(),
  createdAt: timestamp,
  /** When a moderator read it, and what they answered, if anything. */
  reviewedAt: timestamp.nullable(),
  answer: z.string().nullable(),
});
export type Suggestion = z.infer<typeof suggestion>;

const queuedSuggestion = suggestion.extend({
  author: userSummary,
  reviewerName: z.string().nullable(),
});
export type QueuedSuggestion = z.infer<typeof queuedSuggestion>;

export const suggestionRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/suggestions',
    access: 'member',
    body: suggestionInput,
    reply: suggestion,
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/suggestions',
    access: 'member',
    query: pageQuery,
    reply: pageOf(suggestion),
  }),
  /** Unread ones, oldest first; or `decided` ones, newest first. */
  queue: defineRoute({
    method: 'GET',
    path: '/moderation/suggestions',
    access: 'moderator',
    query: pageQuery.extend({ decided: queryFlag.optional() }),
    reply: pageOf(queuedSuggestion),
  }),
  review: defineRoute({
    method: 'POST',
    path: '/moderation/suggestions/:id/review',
    access: 'moderator',
    params: idParams,
    body: z.object({ answer: optionalText(limits.reasonLength) }),
    reply: suggestion,
  }),
};
