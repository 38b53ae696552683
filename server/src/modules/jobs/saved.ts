import { type Job, jobLimits, type SavedJob } from '@pargar/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { refusePast } from './allowance';
import { isOpen } from './filters';
import { lockOpenJob } from './reading';

export async function listSavedJobs(ctx: Context, userId: string): Promise<{ items: SavedJob[] }> {
  const items = await ctx.db
    .selectFrom('savedJobs')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['id', 'savedJobs.title', 'savedJobs.employer'])
    .select(sql<number | null>`case when ${isOpen(ctx)} then version end`.as('version'))
    .select(sql<boolean>`running and status <> 'published'`.as('paused'))
    .where('userId', '=', userId)
    .orderBy('savedJobs.seq', 'desc')
    .execute();
  return { items };
}

export async function saveJob(ctx: Context, userId: string, jobId: string): Promise<Job> {
  const job = await lockOpenJob(ctx, jobId);
  await ctx.db
    .insertInto('savedJobs')
    .values({ userId, jobId, title: job.title, employer: job.employer })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await refusePast(ctx, jobLimits.saved, 'savedJobs', userId, 'too_many_saved_jobs');
  return job;
}

export async function unsaveJob({ db }: Context, userId: string, jobId: string): Promise<void> {
  await db
    .deleteFrom('savedJobs')
    .where((eb) => eb.and({ userId, jobId }))
    .execute();
}
