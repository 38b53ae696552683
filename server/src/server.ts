import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { buildApp } from './app';
import { type Clock, createClock, SECOND } from './clock';
import type { Context } from './context';
import { openDatabase } from './db/connection';
import { migrate } from './db/migrate';
import { createGateways, type Gateways } from './gateways';
import type { Module } from './module';
import { modules as allModules } from './modules';
import { type Settings, SetupError } from './settings';
import { startWorker, type Worker } from './tasks/worker';

export interface ServerParts {
  settings: Settings;
  gateways?: Gateways;
  clock?: Clock;
  modules?: Module[];
  /** Whether this process also runs deferred work. */
  worker?: boolean;
}

export interface RunningServer {
  /** Where it listens, such as `http://127.0.0.1:3000`. */
  url: string;
  ctx: Context;
  pool: pg.Pool;
  /** Lets requests and tasks in progress finish, then frees everything. */
  stop(): Promise<void>;
}

const SHUTDOWN_GRACE = 10 * SECOND;

/** Migrates the database, listens, and runs deferred work. */
export async function startServer({
  settings,
  gateways = createGateways(settings),
  clock = createClock(),
  modules = allModules,
  worker = true,
}: ServerParts): Promise<RunningServer> {
  const database = openDatabase(settings);
  let app: FastifyInstance | undefined;
  let runner: Worker | undefined;
  let stopped: Promise<void> | undefined;

  async function stop(): Promise<void> {
    const cutOff = setTimeout(() => app?.server.closeAllConnections(), SHUTDOWN_GRACE);
    // Node closes only the connections that are idle at the start, and keeps the others alive afterwards.
    const sweep = setInterval(() => app?.server.closeIdleConnections(), 50);
    await Promise.all([app?.close(), runner?.stop()]);
    clearInterval(sweep);
    clearTimeout(cutOff);
    // Bounded, since the socket adapter never gives back a connection that it was still opening.
    await Promise.race([database.pool.end(), delay(SHUTDOWN_GRACE, null, { ref: false })]);
  }

  try {
    await migrate(database);
    const { ctx, ...built } = await buildApp({ settings, gateways, clock, modules, ...database });
    app = built.app;
    await app.ready();
    const url = await app.listen({ host: settings.host, port: settings.port }).catch((error: Error) => {
      throw new SetupError(`Cannot listen (${error.message}): check HOST and PORT.`);
    });
    const tasks = modules.flatMap((module) => module.tasks ?? []);
    if (worker) runner = await startWorker(ctx, tasks);
    return { url, ctx, pool: database.pool, stop: () => (stopped ??= stop()) };
  } catch (error) {
    await stop();
    throw error;
  }
}
