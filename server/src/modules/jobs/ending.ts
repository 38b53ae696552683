import type { ApplicationStatus, JobEnding } from '@pargar/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notify } from '../inbox/service';
import { withStep } from './applications';
import { today } from './filters';

const UNANSWERED: ApplicationStatus[] = ['sent', 'seen'];
const WAITING: ApplicationStatus[] = [...UNANSWERED, 'interview'];

/** The last day that a moderator approved, which an edit in review does not move. */
export const approvedLastDay = sql<string>`coalesce((approved_ad ->> 'expiresAt')::date, expires_at)`;

async function tellApplicants(
  ctx: Context,
  id: string,
  among: ApplicationStatus[],
  ending: JobEnding,
): Promise<void> {
  // Each hears the title that they applied to: the ad's own may be an edit that nobody approved.
  const groups = await ctx.db
    .selectFrom('applications')
    .select(['jobTitle as title', 'posterId', sql<string[]>`array_agg(applicant_id)`.as('applicantIds')])
    .where('jobId', '=', id)
    .where('status', 'in', among)
    .groupBy(['jobTitle', 'posterId'])
    .execute();
  for (const { title, posterId, applicantIds } of groups)
    await notify(ctx, applicantIds, { type: 'job_ended', title, ending }, { actorId: posterId });
}

async function closeApplications(ctx: Context, id: string, among: ApplicationStatus[]): Promise<void> {
  await ctx.db
    .updateTable('applications')
    .set({ status: 'closed', ...withStep(ctx, 'closed') })
    .where('jobId', '=', id)
    .where('status', 'in', among)
    .execute();
}

/** Nothing if it was not running. */
async function stopRunning({ db }: Context, id: string): Promise<{ lastDay: string } | undefined> {
  const stopped = await db
    .updateTable('jobs')
    .set({
      running: false,
      pastViews: sql`past_views + (select count(*) from job_views where job_id = ${id})`,
    })
    .where((eb) => eb.and({ id, running: true }))
    .returning(approvedLastDay.as('lastDay'))
    .executeTakeFirst();
  await db.deleteFrom('jobViews').where('jobId', '=', id).execute();
  return stopped;
}

/** Ends a running ad's publication, and tells everyone who has had no final answer. Harmless to repeat. */
export async function endJob(ctx: Context, { id }: { id: string }): Promise<void> {
  const stopped = await stopRunning(ctx, id);
  if (!stopped) return;
  await tellApplicants(ctx, id, WAITING, stopped.lastDay < today(ctx) ? 'expired' : 'closed');
  // An interview outlives the ad, so those who are invited keep their stage.
  await closeApplications(ctx, id, UNANSWERED);
}

/** Ends an ad in any state, and parts it from its applications for good: no later approval brings their CVs back. */
export async function revokeJob(ctx: Context, id: string, ending: 'deleted' | 'taken_down'): Promise<void> {
  await stopRunning(ctx, id);
  // Those who were "hired" are the ones whom a swindler asks for money.
  await tellApplicants(ctx, id, ending === 'taken_down' ? [...WAITING, 'closed', 'hired'] : WAITING, ending);
  await closeApplications(ctx, id, WAITING);
  await ctx.db
    .updateTable('applications')
    .set({ jobId: null, privateNote: null })
    .where('jobId', '=', id)
    .execute();
  await ctx.db
    .updateTable('jobs')
    .set({ approvedVersion: null, approvedAd: null })
    .where('id', '=', id)
    .execute();
}
