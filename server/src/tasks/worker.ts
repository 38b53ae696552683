import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import type { AnyTask } from './task';

// In UTC.
const schedules = { minute: '* * * * *', hour: '7 * * * *', day: '30 4 * * *' };

export function taskListOf(ctx: Context, tasks: AnyTask[]): TaskList {
  return Object.fromEntries(
    tasks.map((task) => [task.name, (payload: unknown) => task.run(ctx, task.payload?.parse(payload))]),
  );
}

export function startWorker(ctx: Context, pgPool: pg.Pool, tasks: AnyTask[]): Promise<Runner> {
  return run({
    pgPool,
    concurrency: 3,
    noHandleSignals: true,
    taskList: taskListOf(ctx, tasks),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, every }) => (every ? [{ task: name, match: schedules[every] }] : [])),
    ),
    logger: new Logger(({ taskIdentifier }) => (level, message) => {
      const write = level === 'error' ? 'error' : level === 'warning' ? 'warn' : 'debug';
      ctx.log[write]({ task: taskIdentifier }, message);
    }),
  });
}
