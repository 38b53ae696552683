import { jobLimits } from '@pargar/contract';
import { addDays } from '@pargar/persian';
import { sql } from 'kysely';
import { type Context, transaction } from '../../context';
import { defineTask } from '../../tasks/task';
import { notify } from '../inbox/service';
import { withdrawSubmission } from '../submissions/service';
import { endJob } from './ending';
import { isOpen, today } from './filters';

const isRunning = sql<boolean>`running`;

async function endOneExpired(ctx: Context): Promise<boolean> {
  const job = await ctx.db
    .selectFrom('jobs')
    .select(['id', 'ownerId', 'title', 'status'])
    .where(isRunning)
    .where('expiresAt', '<', today(ctx))
    .orderBy('expiresAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!job) return false;
  await (job.status === 'published' ? withdrawSubmission(ctx, job.ownerId, job.id) : endJob(ctx, job.id));
  await notify(ctx, job.ownerId, { type: 'job_expired', jobId: job.id, title: job.title });
  return true;
}

/** Queries hide an ad from the moment that its day ends. This takes it out of their indexes, and tells people. */
export const endExpiredJobs = defineTask({
  name: 'endExpiredJobs',
  every: 'minute',
  async run(ctx) {
    while (await transaction(ctx, endOneExpired));
  },
});

export const remindOfExpiry = defineTask({
  name: 'remindOfExpiry',
  every: 'day',
  async run(ctx) {
    const expiring = await ctx.db
      .selectFrom('jobs')
      .select(['id as jobId', 'ownerId', 'title', 'expiresAt'])
      .where(isRunning)
      .where(isOpen(ctx))
      .where('expiresAt', '<=', addDays(today(ctx), jobLimits.reminderDays))
      .execute();
    for (const { ownerId, ...job } of expiring) {
      await notify(
        ctx,
        ownerId,
        { type: 'job_expiring', ...job },
        { onceKey: `expiring ${job.jobId} ${job.expiresAt}` },
      );
    }
  },
});
