import helmet from '@fastify/helmet';
import type { Route } from '@pargar/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { checkAccess, type SignedInUser, userOfToken } from './access';
import { tagAndCompress } from './compression';
import type { ServedRoute } from './serve';

declare module 'fastify' {
  interface FastifyRequest {
    user: SignedInUser | null;
  }
  interface FastifyContextConfig {
    route?: Route;
  }
}

/** Makes the start fail on any route that is added around `addRoutes`, and so has no access rule. */
export function refuseUnguardedRoutes(app: FastifyInstance): void {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.route) throw new Error(`${String(method)} ${url} has no access rule: use serve or serveRaw`);
  });
}

function addRoute(scope: FastifyInstance, ctx: Context, served: ServedRoute): void {
  const { route, openToSuspended, rawOptions } = served;
  scope.route({
    ...rawOptions,
    method: route.method,
    url: route.path,
    config: { route },
    // Before the body is read, so that someone without the right cannot make us take in an upload.
    async onRequest(request) {
      const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
      if (token) request.user = await userOfToken(ctx, token);
      checkAccess(route.access, request.user, openToSuspended);
    },
    handler: (request, reply) => served.handle(ctx, request, reply),
  });
}

export async function addRoutes(app: FastifyInstance, ctx: Context, routes: ServedRoute[]): Promise<void> {
  app.decorateRequest('user', null);
  await app.register(async (json) => {
    await tagAndCompress(json);
    for (const served of routes) if (!served.rawOptions) addRoute(json, ctx, served);
  });
  await app.register(async (raw) => {
    // No cookie is ever set, so another site gains nothing by embedding a file.
    await raw.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
    for (const served of routes) if (served.rawOptions) addRoute(raw, ctx, served);
  });
}
