import { setTimeout } from 'node:timers/promises';
import { Logger, runOnce, type TaskList } from 'graphile-worker';
import { DAY, HOUR, MINUTE } from '../../../server/src/clock';
import type { RunningServer } from '../../../server/src/server';
import type { AnyTask } from '../../../server/src/tasks/task';
import { taskListOf } from '../../../server/src/tasks/worker';

const periods = { minute: MINUTE, hour: HOUR, day: DAY };

/**
 * Makes a function that runs what is due on the server's own clock: each scheduled task whose period has passed,
 * and then the queue. It rejects with the error of a task that failed; that task stays queued.
 */
export function createDueTaskRunner({ ctx, pool }: RunningServer, tasks: AnyTask[]) {
  const lastRuns = new Map(tasks.map((task) => [task, ctx.clock.now().getTime()]));
  const failures: unknown[] = [];
  const taskList: TaskList = taskListOf(
    ctx,
    tasks.map((task) => ({
      ...task,
      run: (...given) =>
        task.run(...given).catch((error: unknown) => {
          failures.push(error);
          throw error;
        }),
    })),
  );

  // A live worker, where there is one, may have taken some of them.
  const unfinished = `select from graphile_worker.jobs where locked_at is not null or (attempts = 0 and run_at <= now())`;

  return async function runDueTasks() {
    const now = ctx.clock.now().getTime();
    for (const [task, lastRun] of lastRuns) {
      if (!task.every || now - lastRun < periods[task.every]) continue;
      lastRuns.set(task, now);
      await task.run(ctx, undefined);
    }
    await pool.query(
      `select from graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs where run_at between now() and $1), run_at := now())`,
      [ctx.clock.iso()],
    );
    for (;;) {
      await runOnce({ pgPool: pool, taskList, noHandleSignals: true, logger: new Logger(() => () => {}) });
      if (!(await pool.query(unfinished)).rowCount) break;
      await setTimeout(10);
    }
    if (failures.length > 0) throw failures.splice(0)[0];
  };
}
