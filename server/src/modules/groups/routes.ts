import { groupRoutes as routes } from '@pargar/contract';
import { DAY } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { eraseFromGroups } from './erasure';
import { groupItem } from './item';
import { closeGroup, createGroup, editGroup, lockOwnGroup } from './lifecycle';
import { expel, invite, joinGroup, leaveGroup } from './membership';
import { getGroup, listMembers, listOwnGroups, listPublicGroups } from './reading';

export const groupsModule: Module = {
  routes: [
    serve(routes.list, (ctx, { user, query }) => listPublicGroups(ctx, user?.id, query)),
    serve(routes.mine, (ctx, { user, query }) => listOwnGroups(ctx, user.id, query)),
    serve(routes.get, (ctx, { user, params }) => getGroup(ctx, user?.id, params.id)),
    serve(routes.create, (ctx, { user, body }) => createGroup(ctx, user.id, body), {
      rateLimit: { name: 'new groups', max: 20, perMs: DAY },
    }),
    serve(routes.update, (ctx, { user, params, body }) => editGroup(ctx, user.id, params.id, body)),
    serve(routes.remove, async (ctx, { user, params }) =>
      closeGroup(ctx, await lockOwnGroup(ctx, params.id, user.id)),
    ),

    serve(routes.join, (ctx, { user, params }) => joinGroup(ctx, user.id, params.id)),
    serve(routes.leave, (ctx, { user, params }) => leaveGroup(ctx, user.id, params.id), {
      openToSuspended: true,
    }),
    serve(routes.invite, (ctx, { user, params, body }) => invite(ctx, user.id, params.id, body.userId), {
      rateLimit: { name: 'invitations', max: 600, perMs: DAY },
    }),
    serve(routes.members, (ctx, { user, params, query }) => listMembers(ctx, user.id, params.id, query)),
    serve(routes.removeMember, (ctx, { user, params }) => expel(ctx, user.id, params.id, params.userId)),
  ],
  items: [groupItem],
  erase: eraseFromGroups,
};
