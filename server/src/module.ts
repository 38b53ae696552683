import type { CountName, Me } from '@pargar/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { ServedRoute } from './http/serve';
import type { ItemKind } from './itemKind';
import type { ServedEvent } from './realtime/serveEvent';
import type { AnyTask } from './tasks/task';

/** What one area adds to the server. modules/index.ts lists them all. */
export interface Module {
  routes: ServedRoute[];
  events?: ServedEvent[];
  tasks?: AnyTask[];
  /** The kinds of item that it lets people report and share. */
  items?: ItemKind[];
  /** Counts its queues in the moderator's console. */
  waiting?: Partial<Record<CountName, (ctx: Context) => Promise<number>>>;
  /** Runs in the transaction that changes a member's name, bio or picture. */
  profileChanged?(ctx: Context, user: Me): Promise<void>;
  /**
   * Erases its part of a person: whatever deleting their row of `users` would leave behind or leave broken.
   * All run in one transaction, from the last module to the first, while that row is still there.
   */
  erase?(ctx: Context, userId: string): Promise<void>;
  /** Runs before any route is added, to register a plugin or a hook. */
  setUp?(app: FastifyInstance, ctx: Context): Promise<void> | void;
}
