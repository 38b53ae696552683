import type { Job, JobFilters, JobInput, JobSummary, SearchedPage } from '@pargar/contract';
import { foldKey, tehranDay } from '@pargar/persian';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import { categoryTrees } from '../categories/service';
import {
  defineSubmissionKind,
  seesUnpublished,
  SUBMITTED_COLUMNS,
  type Viewer,
} from '../submissions/service';
import { jobSearch } from './search';

const lifecycle = defineSubmissionKind('job', {
  onPublished: jobSearch.add,
  onUnpublished: jobSearch.remove,
});

const LISTED = [
  ...SUBMITTED_COLUMNS,
  'categoryId',
  'employer',
  'city',
  'kind',
  'salaryText',
  'ownerId as posterId',
  'expiresAt',
] as const;
const WHOLE = [...LISTED, 'body'] as const;

const today = (ctx: Context): string => tehranDay(ctx.clock.now());

export async function listJobs(ctx: Context, filters: JobFilters): Promise<SearchedPage<JobSummary>> {
  const { categoryId, city } = filters;
  let query = ctx.db
    .selectFrom('jobs')
    .select(LISTED)
    .where('status', '=', 'published')
    .where('expiresAt', '>=', today(ctx));
  if (categoryId)
    query = query.where('categoryId', 'in', (await categoryTrees(ctx)).within('job', categoryId));
  if (city) query = query.where('cityKey', '=', foldKey(city));
  return jobSearch.page(ctx, query, filters, ['seq']);
}

export async function getJob(ctx: Context, viewer: Viewer, id: string): Promise<Job> {
  const query = ctx.db
    .selectFrom('jobs')
    .select([...WHOLE, 'ownerId'])
    .where('id', '=', id);
  const job = lifecycle.visible(await query.executeTakeFirst(), viewer);
  if (job.expiresAt < today(ctx) && !seesUnpublished(viewer, job))
    throw new ApiError('not_found', 'No such job');
  return job;
}

async function checkFields(ctx: Context, { categoryId, expiresAt }: Partial<JobInput>): Promise<void> {
  if (categoryId) (await categoryTrees(ctx)).check('job', categoryId);
  if (expiresAt && expiresAt < today(ctx)) {
    throw new ApiError('invalid_input', 'expiresAt has passed', { fields: { expiresAt: 'in_the_past' } });
  }
}

export async function submitJob(ctx: Context, posterId: string, input: JobInput): Promise<Job> {
  await checkFields(ctx, input);
  return ctx.db
    .insertInto('jobs')
    .values({ ...(await lifecycle.begin(ctx, posterId)), ...input, cityKey: foldKey(input.city) })
    .returning(WHOLE)
    .executeTakeFirstOrThrow();
}

export async function editJob(
  ctx: Context,
  posterId: string,
  id: string,
  changes: Partial<JobInput>,
): Promise<Job> {
  const { title } = await lifecycle.beginEdit(ctx, posterId, id);
  await checkFields(ctx, changes);
  return ctx.db
    .updateTable('jobs')
    .set({ title, ...changes, cityKey: changes.city && foldKey(changes.city) })
    .where('id', '=', id)
    .returning(WHOLE)
    .executeTakeFirstOrThrow();
}

export const removeJob = lifecycle.remove;
