import { idParams, type JobAlert, type JobAlertInput, jobLimits, tidyCriteria } from '@pargar/contract';
import { sql } from 'kysely';
import { type Context, transaction } from '../../context';
import { ApiError, found } from '../../http/errors';
import { defineTask } from '../../tasks/task';
import { getMe } from '../accounts/service';
import { notify } from '../inbox/service';
import { refusePast } from './allowance';
import { boundsOf, isOpen, withinAlertBounds } from './filters';
import { jobSearch } from './search';

const SHOWN = ['id', 'criteria', 'email'] as const;
const BATCH = 2000;

async function checkEmail(ctx: Context, userId: string, email: boolean): Promise<void> {
  if (email && !(await getMe(ctx, userId)).email)
    throw new ApiError('email_missing', 'Add an e-mail address first');
}

export async function listAlerts(
  { db }: Context,
  userId: string,
): Promise<{ items: JobAlert[]; nextCursor: null }> {
  const own = db.selectFrom('jobAlerts').select(SHOWN).where('userId', '=', userId).orderBy('seq', 'desc');
  return { items: await own.execute(), nextCursor: null };
}

export async function saveAlert(ctx: Context, userId: string, input: JobAlertInput): Promise<JobAlert> {
  const [criteria, email] = [tidyCriteria(input.criteria), input.email];
  await checkEmail(ctx, userId, email);
  const alert = await ctx.db
    .insertInto('jobAlerts')
    .values({ userId, criteria, email, ...(await boundsOf(ctx, criteria)) })
    .onConflict((conflict) => conflict.columns(['userId', 'criteria']).doUpdateSet({ email }))
    .returning(SHOWN)
    .executeTakeFirstOrThrow();
  await refusePast(ctx, jobLimits.alerts, 'jobAlerts', userId, 'too_many_alerts');
  return alert;
}

export async function setAlertEmail(
  ctx: Context,
  userId: string,
  id: string,
  email: boolean,
): Promise<JobAlert> {
  await checkEmail(ctx, userId, email);
  const update = ctx.db
    .updateTable('jobAlerts')
    .set({ email })
    .where((eb) => eb.and({ id, userId }));
  return found(await update.returning(SHOWN).executeTakeFirst(), 'alert');
}

export async function removeAlert({ db }: Context, userId: string, id: string): Promise<void> {
  const removal = db.deleteFrom('jobAlerts').where((eb) => eb.and({ id, userId }));
  found(await removal.returning('id').executeTakeFirst(), 'alert');
}

/** The alerts that were saved before the ad's publication, and that it matches. */
async function alertsMatching(
  ctx: Context,
  id: string,
): Promise<{ id: string; userId: string; email: boolean }[]> {
  const alerts = await ctx.db
    .selectFrom(['jobs', 'jobAlerts'])
    .select(['jobAlerts.id', 'userId', 'email', sql<string | null>`criteria ->> 'q'`.as('q')])
    .where('jobs.id', '=', id)
    .whereRef('jobAlerts.seq', '<', 'jobs.seq')
    .whereRef('userId', '<>', 'ownerId')
    .where(withinAlertBounds)
    .orderBy('userId')
    .execute();
  const matches = await jobSearch.matcherOf(ctx, { id });
  const satisfied = new Set([...new Set(alerts.map(({ q }) => q))].filter((q) => !q || matches(q)));
  return alerts.filter(({ q }) => satisfied.has(q));
}

/** Queued by an approval, which so takes no longer however many searches are saved. */
export const sendJobAlerts = defineTask({
  name: 'sendJobAlerts',
  payload: idParams,
  async run(outer, { id }) {
    const open = outer.db
      .selectFrom('jobs')
      .select(['title', 'employer', 'city', 'ownerId'])
      .where(isOpen(outer));
    const job = await open.where('id', '=', id).executeTakeFirst();
    if (!job) return;
    const alerts = await alertsMatching(outer, id);
    const seekers = [...new Set(alerts.map(({ userId }) => userId))];
    const mailedAlertOf = new Map(
      alerts.filter(({ email }) => email).map((alert) => [alert.userId, alert.id]),
    );
    const event = { type: 'job_matched', jobId: id, ...job } as const;
    const once = { onceKey: `matched ${id}`, actorId: job.ownerId };

    for (let start = 0; start < seekers.length; start += BATCH) {
      await transaction(outer, async (ctx) => {
        const told = await notify(ctx, seekers.slice(start, start + BATCH), event, once);
        await sql`
          insert into job_alert_matches (alert_id, job_id)
          select id, ${id} from job_alerts
          where id = any(${told.flatMap((userId) => mailedAlertOf.get(userId) ?? [])})
          on conflict do nothing`.execute(ctx.db);
      });
    }
  },
});
