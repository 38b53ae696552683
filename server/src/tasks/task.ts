import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context';

/** Deferred work. A task that throws is tried again later, and any task may run twice: make a repeat harmless. */
export interface Task<Payload> {
  name: string;
  payload?: z.ZodType<Payload>;
  /** Also runs by itself, in one of the processes. `day` is 08:00 in Tehran. */
  every?: 'minute' | 'hour' | 'day';
  /** Comes by the thousand and waits on a gateway, so every other task goes first. */
  bulk?: true;
  /** Runs outside any transaction. */
  run(ctx: Context, payload: Payload): Promise<void>;
}

export type AnyTask = Task<unknown>;

export function defineTask<Payload = undefined>(task: Task<Payload>): Task<Payload> {
  return task;
}

interface EnqueueOptions {
  /** From `ctx.clock.iso(delayMs)`. Without it the task runs at once. */
  runAt?: string;
  /** Replaces a waiting run of the same task with the same key. */
  key?: string;
}

/** Queues a task in the caller's transaction, so it runs only if its cause is committed. */
export async function enqueue<Payload>(
  { db }: Context,
  task: Task<Payload>,
  payload: NoInfer<Payload>,
  { runAt, key }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${task.name}, ${JSON.stringify(payload ?? {})}::json, priority := ${task.bulk ? 1 : 0},
      run_at := ${runAt ?? null}, job_key := ${key === undefined ? null : `${task.name}:${key}`}
    )`.execute(db);
}
