import { jobLimits } from '@pargar/contract';
import { addDays } from '@pargar/persian';
import { sql } from 'kysely';
import { type Context, transaction } from '../../context';
import { defineTask } from '../../tasks/task';
import { notify } from '../inbox/service';
import { withdrawSubmission } from '../submissions/service';
import { approvedLastDay, endJob } from './ending';
import { type Condition, isOpen, today } from './filters';

const isRunning = sql<boolean>`running`;

async function endOneExpired(ctx: Context, isDue: Condition): Promise<boolean> {
  const job = await ctx.db
    .selectFrom('jobs')
    .select(['id', 'ownerId', 'title', 'status'])
    .where(isRunning)
    .where(isDue)
    .orderBy('expiresAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!job) return false;
  await (job.status === 'published' ? withdrawSubmission(ctx, job.ownerId, job.id) : endJob(ctx, job));
  await notify(ctx, job.ownerId, { type: 'job_expired', jobId: job.id, title: job.title });
  return true;
}

/** Queries hide an ad from the moment that its day ends. This takes it out of their indexes, and tells people. */
export const endExpiredJobs = defineTask({
  name: 'endExpiredJobs',
  every: 'minute',
  async run(ctx) {
    const due: Condition[] = [
      sql`expires_at < ${today(ctx)}`,
      // A renewal that was refused does not prolong the applicants' wait.
      sql`status = 'rejected' and ${approvedLastDay} < ${today(ctx)}`,
    ];
    for (const isDue of due) while (await transaction(ctx, (inner) => endOneExpired(inner, isDue)));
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
