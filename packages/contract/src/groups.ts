import { z } from 'zod';
import { userSummary } from './accounts';
import { limits } from './limits';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { searchableQuery, searchedPageOf } from './search';
import { id, idParams, line, optionalText, timestamp } from './values';

export const groupInput = z.object({
  name: line(limits.nameLength),
  description: optionalText(limits.bioLength),
  isPublic: z.boolean(),
});
export type GroupInput = z.infer<typeof groupInput>;

/** `isPublic` never changes: members wrote for the audience that it promised. */
const groupChanges = groupInput.omit({ isPublic: true }).partial();
export type GroupChanges = z.infer<typeof groupChanges>;

const groupSummary = z.object({
  id,
  name: z.string(),
  description: z.string().nullable(),
  isPublic: z.boolean(),
  ownerId: id,
  /** Opens only for a member. */
  conversationId: id,
  memberCount: z.int(),
  /** Whether the caller is a member. */
  joined: z.boolean(),
  createdAt: timestamp,
});
export type GroupSummary = z.infer<typeof groupSummary>;

export const group = groupSummary.extend({
  /** Empty for an outsider. */
  memberIds: z.array(id),
});
export type Group = z.infer<typeof group>;

export const groupInvitation = z.object({
  groupId: id,
  conversationId: id,
  name: z.string(),
  inviterName: z.string(),
});

const ofOne = { access: 'member', params: idParams } as const;

export const groupRoutes = {
  /** The public groups. */
  list: defineRoute({
    method: 'GET',
    path: '/groups',
    access: 'guest',
    query: searchableQuery,
    reply: searchedPageOf(groupSummary),
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/groups',
    access: 'member',
    query: pageQuery,
    reply: pageOf(groupSummary),
  }),
  get: defineRoute({ method: 'GET', path: '/groups/:id', access: 'guest', params: idParams, reply: group }),
  create: defineRoute({ method: 'POST', path: '/groups', access: 'member', body: groupInput, reply: group }),
  update: defineRoute({ ...ofOne, method: 'PATCH', path: '/groups/:id', body: groupChanges, reply: group }),
  remove: defineRoute({ ...ofOne, method: 'DELETE', path: '/groups/:id' }),

  join: defineRoute({ ...ofOne, method: 'POST', path: '/groups/:id/join', reply: group }),
  leave: defineRoute({ ...ofOne, method: 'POST', path: '/groups/:id/leave' }),
  /** Makes the person a member at once. */
  invite: defineRoute({
    ...ofOne,
    method: 'POST',
    path: '/groups/:id/invitations',
    body: z.object({ userId: id }),
    reply: group,
  }),
  /** In the order of joining. */
  members: defineRoute({
    ...ofOne,
    method: 'GET',
    path: '/groups/:id/members',
    query: pageQuery,
    reply: pageOf(userSummary),
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    access: 'member',
    params: idParams.extend({ userId: id }),
  }),
};
