import { type CronItem, Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { DAY, HOUR } from '../clock';
import type { Context } from '../context';
import { openPool } from '../db/connection';
import type { AnyTask } from './task';

const TASKS_AT_ONCE = 3;

// In UTC. A run that was missed within `backfillPeriod`, while the server or the database was down, is made up for.
const schedules = {
  minute: { match: '* * * * *', backfillPeriod: 0 },
  hour: { match: '7 * * * *', backfillPeriod: HOUR },
  day: { match: '30 4 * * *', backfillPeriod: DAY },
};

function scheduleOf({ name, every }: AnyTask): CronItem[] {
  if (!every) return [];
  const { match, backfillPeriod } = schedules[every];
  // With a key, a run replaces one that still waits, so that none pile up behind a fault.
  return [{ task: name, match, options: { backfillPeriod, jobKey: name } }];
}

export function taskListOf(ctx: Context, tasks: AnyTask[]): TaskList {
  return Object.fromEntries(
    tasks.map((task) => [task.name, (payload: unknown) => task.run(ctx, task.payload?.parse(payload))]),
  );
}

export interface Worker {
  /** Lets running tasks finish. */
  stop(): Promise<void>;
}

export async function startWorker(ctx: Context, tasks: AnyTask[]): Promise<Worker> {
  // A pool of its own: the server's gives instants as text, with which the queue never sees that a run was missed.
  const pgPool = openPool(ctx.settings, { max: TASKS_AT_ONCE });
  const runner = await run({
    pgPool,
    concurrency: TASKS_AT_ONCE,
    noHandleSignals: true,
    taskList: taskListOf(ctx, tasks),
    parsedCronItems: parseCronItems(tasks.flatMap(scheduleOf)),
    logger: new Logger(({ taskIdentifier }) => (level, message) => {
      const write = level === 'error' ? 'error' : level === 'warning' ? 'warn' : 'debug';
      ctx.log[write]({ task: taskIdentifier }, message);
    }),
  });
  return { stop: () => runner.stop().finally(() => pgPool.end()) };
}
