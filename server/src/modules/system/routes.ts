import { accountRoutes } from '@pargar/contract';
import { serve, serveRaw } from '../../http/serve';
import type { Module } from '../../module';
import { freeAbandonedTasks, sweepExpiredRows } from './tasks';

export const systemModule: Module = {
  routes: [
    serve(accountRoutes.health, () => undefined),
    serve(accountRoutes.config, ({ gateways, settings }) => ({
      sms: gateways.sms !== undefined,
      payment: gateways.payment !== undefined,
      trustSeal: settings.trustSeal !== undefined,
    })),
    serveRaw({ method: 'GET', path: '/openapi.json', access: 'guest' }, async (_ctx, _input, request) =>
      request.server.swagger(),
    ),
  ],
  tasks: [sweepExpiredRows, freeAbandonedTasks],
};
