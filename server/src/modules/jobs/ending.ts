import { applicationTransitions, type JobEnding } from '@pargar/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notify } from '../inbox/service';
import { withStep } from './applications';
import { today } from './filters';

/** Ends a running ad's publication, and tells everyone who has had no final answer. Harmless to repeat. */
export async function endJob(ctx: Context, id: string, given?: JobEnding): Promise<void> {
  const job = await ctx.db
    .updateTable('jobs')
    .set({
      running: false,
      pastViews: sql`past_views + (select count(*) from job_views where job_id = ${id})`,
    })
    .where((eb) => eb.and({ id, running: true }))
    .returning(['title', 'expiresAt', 'ownerId'])
    .executeTakeFirst();
  if (!job) return;
  await ctx.db.deleteFrom('jobViews').where('jobId', '=', id).execute();

  const unanswered = await ctx.db
    .updateTable('applications')
    .set({ status: 'closed', ...withStep(ctx, 'closed') })
    .where('jobId', '=', id)
    .where('status', 'in', applicationTransitions.before('closed'))
    .returning('applicantId')
    .execute();
  // An interview outlives the ad, so those who are invited keep their stage.
  const invited = await ctx.db
    .selectFrom('applications')
    .select('applicantId')
    .where((eb) => eb.and({ jobId: id, status: 'interview' }))
    .execute();
  const waiting = [...unanswered, ...invited].map(({ applicantId }) => applicantId);
  const ending = given ?? (job.expiresAt < today(ctx) ? 'expired' : 'closed');
  if (waiting.length > 0)
    await notify(ctx, waiting, { type: 'job_ended', title: job.title, ending }, { actorId: job.ownerId });
}
