import { jobRoutes as routes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { editJob, getJob, listJobs, removeJob, submitJob } from './service';

export const jobsModule: Module = {
  routes: [
    serve(routes.list, (ctx, { query }) => listJobs(ctx, query)),
    serve(routes.get, (ctx, { user, params }) => getJob(ctx, user, params.id)),
    serve(routes.create, (ctx, { user, body }) => submitJob(ctx, user.id, body)),
    serve(routes.update, (ctx, { user, params, body }) => editJob(ctx, user.id, params.id, body)),
    serve(routes.remove, (ctx, { user, params }) => removeJob(ctx, user.id, params.id)),
  ],
};
