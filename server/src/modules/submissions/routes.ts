import { submissionRoutes as routes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { eraseSubmissionsOf, listOwnSubmissions, removeSubmission, withdrawSubmission } from './owners';
import { approve, countQueue, listQueue, reject, takeDown } from './review';

export const submissionsModule: Module = {
  routes: [
    serve(routes.mine, (ctx, { user, query }) => listOwnSubmissions(ctx, user.id, query)),
    serve(routes.withdraw, (ctx, { user, params }) => withdrawSubmission(ctx, user.id, params.id)),
    serve(routes.remove, (ctx, { user, params }) => removeSubmission(ctx, user.id, params.id)),
    serve(routes.queue, (ctx, { query }) => listQueue(ctx, query)),
    serve(routes.queueCounts, countQueue),
    serve(routes.approve, (ctx, { user, params, body }) => approve(ctx, user.id, params.id, body.version)),
    serve(routes.reject, (ctx, { user, params, body }) => reject(ctx, user.id, params.id, body)),
    serve(routes.takeDown, (ctx, { user, params, body }) => takeDown(ctx, user.id, params.id, body.reason)),
  ],
  waiting: { submissions: async (ctx) => (await countQueue(ctx)).total },
  erase: eraseSubmissionsOf,
};
