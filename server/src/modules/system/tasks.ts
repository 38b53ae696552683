import { sql } from 'kysely';
import { defineTask } from '../../tasks/task';

export const sweepExpiredRows = defineTask({
  name: 'sweepExpiredRows',
  every: 'hour',
  async run({ db, clock }) {
    for (const table of ['idempotencyKeys', 'rateLimits', 'signInCodes'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<=', clock.iso()).execute();
    }
  },
});

/** The queue itself would wait four hours before retrying the tasks of a process that was killed. */
export const freeAbandonedTasks = defineTask({
  name: 'freeAbandonedTasks',
  every: 'minute',
  async run({ db }) {
    await sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs where locked_at < now() - interval '10 minutes'`.execute(db);
  },
});
