import { reportRoutes as routes } from '@pargar/contract';
import { DAY } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { countOpenCases, getCase, listCases } from './cases';
import { decideCase } from './deciding';
import { eraseReportsOf, fileReport, lanes, listOwnReports } from './filing';

export const reportsModule: Module = {
  routes: [
    serve(routes.create, (ctx, { user, body }) => fileReport(ctx, user, body), {
      rateLimit: { name: 'reports', max: 100, perMs: DAY },
    }),
    serve(routes.mine, (ctx, { user, query }) => listOwnReports(ctx, user.id, query)),
    serve(routes.queue, (ctx, { query }) => listCases(ctx, query)),
    serve(routes.get, (ctx, { params }) => getCase(ctx, params.id)),
    serve(routes.takeDown, (ctx, { user, params, body }) =>
      decideCase(ctx, user.id, params.id, 'taken_down', body.reason),
    ),
    serve(routes.dismiss, (ctx, { user, params, body }) =>
      decideCase(ctx, user.id, params.id, 'dismissed', body.reason),
    ),
  ],
  waiting: { reports: countOpenCases, fraudReports: (ctx) => countOpenCases(ctx, lanes.fraud) },
  erase: eraseReportsOf,
};
