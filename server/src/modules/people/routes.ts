import { followSides, peopleRoutes as routes } from '@pargar/contract';
import { DAY } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { block, listBlocked, unblock } from './blocks';
import { follow, listFollows, listOwnFollows, unfollow } from './follows';
import { personItem } from './item';
import { getProfile } from './profiles';
import { findPeople, indexPerson } from './search';

// A suspended member still gets messages and reads a feed, so they keep their say over both.
const evenIfSuspended = { openToSuspended: true } as const;

export const peopleModule: Module = {
  routes: [
    serve(routes.list, (ctx, { user, query }) => findPeople(ctx, user, query)),
    serve(routes.get, (ctx, { user, params }) => getProfile(ctx, user, params.id)),
    ...followSides.map((side) =>
      serve(routes[side], (ctx, { user, params, query }) => listFollows(ctx, user, params.id, side, query)),
    ),
    serve(routes.follows, (ctx, { user, query }) => listOwnFollows(ctx, user.id, query)),
    serve(routes.follow, (ctx, { user, body }) => follow(ctx, user.id, body.followeeId), {
      rateLimit: { name: 'follows', max: 1000, perMs: DAY },
    }),
    serve(routes.unfollow, (ctx, { user, params }) => unfollow(ctx, user.id, params.id), evenIfSuspended),
    serve(routes.blocked, (ctx, { user, query }) => listBlocked(ctx, user.id, query)),
    serve(routes.block, (ctx, { user, body }) => block(ctx, user.id, body.userId), evenIfSuspended),
    serve(routes.unblock, (ctx, { user, params }) => unblock(ctx, user.id, params.id), evenIfSuspended),
  ],
  items: [personItem],
  profileChanged: indexPerson,
};
