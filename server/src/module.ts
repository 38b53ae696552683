import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { ServedRoute } from './http/serve';
import type { ServedEvent } from './realtime/serveEvent';
import type { AnyTask } from './tasks/task';

/** What one area adds to the server. modules/index.ts lists them all. */
export interface Module {
  routes: ServedRoute[];
  events?: ServedEvent[];
  tasks?: AnyTask[];
  /** Runs before any route is added, to register a plugin or a hook. */
  setUp?(app: FastifyInstance, ctx: Context): Promise<void> | void;
}
