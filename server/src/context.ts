import type { FastifyBaseLogger } from 'fastify';
import type { Server } from 'socket.io';
import type { Clock } from './clock';
import type { Db } from './db/connection';
import type { Gateways } from './gateways';
import type { Module } from './module';
import type { Settings } from './settings';

/** What every service function takes first. */
export interface Context {
  /** Inside `transaction`, and in the handler of a write, this is the transaction. */
  db: Db;
  settings: Settings;
  gateways: Gateways;
  clock: Clock;
  log: FastifyBaseLogger;
  /** For the mechanisms that every area joins: reports, share links, the console's counts and erasure. */
  modules: readonly Module[];
  /** Use it through realtime/push.ts. */
  sockets: Pick<Server, 'to'>;
  /** Runs `effect` once the work so far is committed, and never if it is rolled back. */
  afterCommit(effect: () => void): void;
}

/** Runs `work` in one transaction, or as part of the one that `ctx` is already in. */
export async function transaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx);
  const effects: (() => void)[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, afterCommit: (effect) => effects.push(effect) }));
  for (const effect of effects) effect();
  return result;
}
