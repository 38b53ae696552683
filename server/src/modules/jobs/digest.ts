import { idParams } from '@pargar/contract';
import { sql } from 'kysely';
import { defineTask, enqueue } from '../../tasks/task';
import { digestMail } from './digestMail';
import { isOpen } from './filters';
import { unsubscribeUrl } from './unsubscribe';

/** One member's e-mail. A failure to send leaves the matches for the retry. */
export const sendJobDigest = defineTask({
  name: 'sendJobDigest',
  payload: idParams,
  bulk: true,
  async run(ctx, { id: userId }) {
    const matches = await ctx.db
      .selectFrom('jobAlerts')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('jobAlertMatches', 'alertId', 'jobAlerts.id')
      .innerJoin('jobs', 'jobs.id', 'jobId')
      .select([
        'users.email',
        'alertId',
        'jobs.id',
        'jobs.title',
        'employer',
        'jobs.city',
        'pay',
        'salaryText',
      ])
      .select(sql<boolean>`job_alerts.email and ${isOpen(ctx)}`.as('isWanted'))
      .where('userId', '=', userId)
      .orderBy('jobs.seq', 'desc')
      .execute();
    const ads = matches.filter(({ isWanted }) => isWanted);
    const to = ads[0]?.email;
    if (to)
      await ctx.gateways.mail.send(digestMail(to, ads, ctx.settings.publicUrl, unsubscribeUrl(ctx, userId)));
    await ctx.db
      .deleteFrom('jobAlertMatches')
      .where('alertId', '=', sql<string>`any(${[...new Set(matches.map(({ alertId }) => alertId))]})`)
      .where('jobId', '=', sql<string>`any(${matches.map(({ id }) => id)})`)
      .execute();
  },
});

export const queueJobDigests = defineTask({
  name: 'queueJobDigests',
  every: 'day',
  async run(ctx) {
    const waiting = ctx.db
      .selectFrom('jobAlertMatches')
      .innerJoin('jobAlerts', 'id', 'alertId')
      .select('userId')
      .distinct();
    for (const { userId } of await waiting.execute())
      await enqueue(ctx, sendJobDigest, { id: userId }, { key: userId });
  },
});
