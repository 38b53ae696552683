import { type Job, jobInput, type JobInput, NO_TERMS } from '@pargar/contract';
import { foldKey, placeByCode, placeLabel, resolvePlace } from '@pargar/persian';
import { DAY } from '../../clock';
import type { Context } from '../../context';
import type { DerivedAd, WrittenAd } from '../../db/tables/jobs';
import type { SignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import { limitRate, type RateLimit } from '../../http/rateLimit';
import { enqueue } from '../../tasks/task';
import { categoryTrees } from '../categories/service';
import { defineSubmissionKind, withdrawSubmission } from '../submissions/service';
import { sendJobAlerts } from './alerts';
import { profileLink } from './employers';
import { endJob, revokeJob } from './ending';
import { derivedColumns, today } from './filters';
import { flagJobs } from './flags';
import { getJob } from './reading';
import { jobSearch } from './search';

export const POSTING: RateLimit = { name: 'new job ads', max: 100, perMs: DAY };

const lifecycle = defineSubmissionKind('job', {
  async onPublished(ctx, { id, version }) {
    await ctx.db
      .updateTable('jobs')
      .set({ running: true, approvedVersion: version, approvedAd: null })
      .where('id', '=', id)
      .execute();
    await jobSearch.add(ctx, { id });
    await enqueue(ctx, sendJobAlerts, { id });
  },
  onUnpublished: (ctx, item) => jobSearch.remove(ctx, item),
  onWithdrawn: endJob,
  onTakenDown: (ctx, { id }) => revokeJob(ctx, id, 'taken_down'),
  beforeDelete: (ctx, { id }) => revokeJob(ctx, id, 'deleted'),
  flags: flagJobs,
});

async function checkedColumns(ctx: Context, given: WrittenAd): Promise<WrittenAd & DerivedAd> {
  (await categoryTrees(ctx)).check('job', given.categoryId);
  if (given.expiresAt < today(ctx)) {
    throw new ApiError('invalid_input', 'expiresAt has passed', { fields: { expiresAt: 'in_the_past' } });
  }
  const place = given.placeCode === null ? resolvePlace(given.city) : placeByCode(given.placeCode);
  const ad = {
    ...given,
    ...(place && { placeCode: place.code, city: placeLabel(place) }),
    otherKinds: given.otherKinds.filter((kind) => kind !== given.kind),
  };
  return { ...ad, ...derivedColumns(ad, today(ctx)) };
}

export async function submitJob(ctx: Context, poster: SignedInUser, input: JobInput): Promise<Job> {
  await limitRate(ctx, POSTING, poster.id);
  const { id } = await ctx.db
    .insertInto('jobs')
    .values({
      ...(await checkedColumns(ctx, { ...NO_TERMS, salaryText: null, ...input })),
      ...(await profileLink(ctx, poster.id, input.employer)),
      ...(await lifecycle.begin(ctx, poster.id)),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getJob(ctx, poster, id);
}

/** An ad that has ended comes back as a new publication, as does any with `renew`. */
export async function editJob(
  ctx: Context,
  poster: SignedInUser,
  id: string,
  changes: Partial<JobInput>,
  { renew } = { renew: false },
): Promise<Job> {
  const { version, publishedAt } = await lifecycle.lockOwn(ctx, poster.id, id);
  const { running, approvedVersion, ...written } = await ctx.db
    .selectFrom('jobs')
    .select([...jobInput.keyof().options, 'running', 'approvedVersion'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await lifecycle.beginEdit(ctx, poster.id, id, { renew: renew || !running });

  const isReworded = (name: 'city' | 'employer'): boolean =>
    foldKey(changes[name] ?? written[name]) !== foldKey(written[name]);
  const ad = { ...written, ...(isReworded('city') && { placeCode: null }), ...changes };
  await ctx.db
    .updateTable('jobs')
    .set({
      ...(await checkedColumns(ctx, ad)),
      ...(isReworded('employer') && (await profileLink(ctx, poster.id, ad.employer))),
      ...(version === approvedVersion && { approvedAd: { ...written, publishedAt } }),
    })
    .where('id', '=', id)
    .execute();
  return getJob(ctx, poster, id);
}

export async function closeJob(ctx: Context, poster: SignedInUser, id: string): Promise<Job> {
  const { status } = await lifecycle.lockOwn(ctx, poster.id, id);
  if (status === 'published' || status === 'pending') await withdrawSubmission(ctx, poster.id, id);
  else await endJob(ctx, { id });
  return getJob(ctx, poster, id);
}

export const removeJob = lifecycle.remove;
