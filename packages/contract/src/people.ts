import { z } from 'zod';
import { userSummary } from './accounts';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { searchableQuery, searchedPageOf } from './search';
import { id, idParams, timestamp } from './values';

/** A new member's name is empty until they choose one. */
export const nameOrUnnamed = (displayName: string): string => displayName || 'کاربر پرگار';

/** Someone in a list of people. */
const personSummary = userSummary.extend({
  bio: z.string().nullable(),
  /** Whether the caller follows them. */
  following: z.boolean(),
});
export type PersonSummary = z.infer<typeof personSummary>;

export const profile = personSummary.extend({
  createdAt: timestamp,
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** Whether the caller has blocked them. */
  blocked: z.boolean(),
  /** False once either has blocked the other. */
  reachable: z.boolean(),
  /** Told only to a moderator. */
  suspended: z.boolean().optional(),
});
export type Profile = z.infer<typeof profile>;

export const follow = z.object({ followerId: id, followeeId: id, createdAt: timestamp });
export type Follow = z.infer<typeof follow>;

export const followSides = ['followers', 'following'] as const;
export type FollowSide = (typeof followSides)[number];

const listOfOne = {
  method: 'GET',
  access: 'guest',
  params: idParams,
  query: pageQuery,
  reply: pageOf(personSummary),
} as const;

export const peopleRoutes = {
  /** Without `q`, one page of those who posted lately: the members are never listed whole. */
  list: defineRoute({
    method: 'GET',
    path: '/users',
    access: 'guest',
    query: searchableQuery,
    reply: searchedPageOf(personSummary),
  }),
  get: defineRoute({ method: 'GET', path: '/users/:id', access: 'guest', params: idParams, reply: profile }),
  followers: defineRoute({ ...listOfOne, path: '/users/:id/followers' }),
  following: defineRoute({ ...listOfOne, path: '/users/:id/following' }),

  /** The caller's own. */
  follows: defineRoute({
    method: 'GET',
    path: '/follows',
    access: 'member',
    query: pageQuery,
    reply: pageOf(follow),
  }),
  follow: defineRoute({
    method: 'POST',
    path: '/follows',
    access: 'member',
    body: z.object({ followeeId: id }),
    reply: follow,
  }),
  /** `id` is the person's, here and in `unblock`. */
  unfollow: defineRoute({ method: 'DELETE', path: '/follows/:id', access: 'member', params: idParams }),

  blocked: defineRoute({
    method: 'GET',
    path: '/blocks',
    access: 'member',
    query: pageQuery,
    reply: pageOf(userSummary),
  }),
  block: defineRoute({ method: 'POST', path: '/blocks', access: 'member', body: z.object({ userId: id }) }),
  unblock: defineRoute({ method: 'DELETE', path: '/blocks/:id', access: 'member', params: idParams }),
};
