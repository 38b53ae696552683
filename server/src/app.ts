import formBody from '@fastify/formbody';
import { limits } from '@pargar/contract';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { Server } from 'socket.io';
import { type Clock, MINUTE } from './clock';
import type { Context } from './context';
import type { Database } from './db/connection';
import type { Gateways } from './gateways';
import { addRoutes, refuseUnguardedRoutes } from './http/addRoutes';
import { ApiError, sendError } from './http/errors';
import { loggerOptions, logRequests } from './http/logging';
import { describeRoutes } from './http/openApi';
import type { Module } from './module';
import { attachSockets } from './realtime/sockets';
import type { Settings } from './settings';

export interface AppParts extends Database {
  settings: Settings;
  gateways: Gateways;
  clock: Clock;
  modules: Module[];
}

// Many clients call every request JSON, even one without a body.
function allowEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : void parseJson(request, text, done),
  );
}

/** Puts the server together from its parts. It does not listen. */
export async function buildApp(parts: AppParts): Promise<{ app: FastifyInstance; ctx: Context }> {
  const { settings, db, pool, gateways, clock, modules } = parts;
  const app = Fastify({
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: limits.jsonBytes,
    // Silence ends a request; length does not, since a video may take an hour to arrive.
    connectionTimeout: 2 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  const sockets = new Server({ serveClient: false });
  const ctx: Context = {
    db,
    settings,
    gateways,
    clock,
    sockets,
    log: app.log,
    modules,
    afterCommit: (effect) => effect(),
  };

  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new ApiError('not_found', 'No such route'), request, reply),
  );
  refuseUnguardedRoutes(app);
  logRequests(app);
  allowEmptyJson(app);
  await app.register(formBody);
  await describeRoutes(app, settings.publicUrl);

  for (const module of modules) await module.setUp?.(app, ctx);
  await addRoutes(
    app,
    ctx,
    modules.flatMap((module) => module.routes),
  );
  attachSockets(
    app,
    sockets,
    ctx,
    pool,
    modules.flatMap((module) => module.events ?? []),
  );
  return { app, ctx };
}
