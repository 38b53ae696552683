import { serviceOrderRoutes as routes, teamRoutes } from '@pargar/contract';
import { DAY } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { eraseServiceOrders } from './erasure';
import { countQueue, countUnassigned, getServiceOrder, listOwnServiceOrders, listQueue } from './queries';
import {
  acceptQuote,
  assignTeam,
  closeOrder,
  declineQuote,
  deliverWork,
  orderService,
  sendQuote,
  startWork,
  stopOrder,
  withdrawOrder,
} from './steps';
import { addTeamMember, createTeam, listTeams, removeTeam, removeTeamMember, renameTeam } from './teams';

export const servicesModule: Module = {
  routes: [
    serve(routes.list, (ctx, { user, query }) => listOwnServiceOrders(ctx, user.id, query)),
    serve(routes.get, (ctx, { user, params }) => getServiceOrder(ctx, user, params.id)),
    serve(routes.create, (ctx, { user, body }) => orderService(ctx, user, body), {
      rateLimit: { name: 'service orders', max: 30, perMs: DAY },
    }),
    serve(routes.accept, (ctx, { user, params, body }) => acceptQuote(ctx, user, params.id, body.quote)),
    serve(routes.decline, (ctx, { user, params }) => declineQuote(ctx, user, params.id)),
    serve(routes.withdraw, (ctx, { user, params }) => withdrawOrder(ctx, user, params.id)),
    serve(routes.close, (ctx, { user, params }) => closeOrder(ctx, user, params.id)),

    serve(routes.teamQueue, (ctx, { user, query }) => listQueue(ctx, user, 'team', query)),
    serve(routes.teamCounts, (ctx, { user }) => countQueue(ctx, user, 'team')),
    serve(routes.quote, (ctx, { user, params, body }) => sendQuote(ctx, user, params.id, body)),
    serve(routes.start, (ctx, { user, params }) => startWork(ctx, user, params.id)),
    serve(routes.deliver, (ctx, { user, params, body }) => deliverWork(ctx, user, params.id, body)),

    serve(routes.queue, (ctx, { user, query }) => listQueue(ctx, user, 'moderator', query)),
    serve(routes.counts, (ctx, { user }) => countQueue(ctx, user, 'moderator')),
    serve(routes.assign, (ctx, { user, params, body }) => assignTeam(ctx, user, params.id, body)),
    serve(routes.stop, (ctx, { user, params, body }) => stopOrder(ctx, user, params.id, body.reason)),

    serve(teamRoutes.list, (ctx, { query }) => listTeams(ctx, query)),
    serve(teamRoutes.create, (ctx, { body }) => createTeam(ctx, body.name)),
    serve(teamRoutes.rename, (ctx, { params, body }) => renameTeam(ctx, params.id, body.name)),
    serve(teamRoutes.remove, (ctx, { params }) => removeTeam(ctx, params.id)),
    serve(teamRoutes.addMember, (ctx, { params, body }) => addTeamMember(ctx, params.id, body.contact)),
    serve(teamRoutes.removeMember, (ctx, { params }) => removeTeamMember(ctx, params.id, params.userId)),
  ],
  waiting: { serviceOrders: countUnassigned },
  erase: eraseServiceOrders,
};
