import {
  type Conversation,
  type Job,
  type JobPage,
  type OwnJob,
  type Page,
  type PageQuery,
  sharedSkills,
} from '@pargar/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import type { JobRow } from '../../db/tables/jobs';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { keyedHash } from '../../keyedHash';
import { openPairConversation } from '../chat/service';
import { seesUnpublished, type Viewer } from '../submissions/service';
import { derivedColumns, today } from './filters';
import { similarJobs } from './lists';
import { LISTED, type ListedRow, stateOf, toSummary } from './replies';

export type ViewedJob = Omit<JobPage, 'similar'> &
  Pick<JobRow, 'ownerId' | 'placeKey' | 'logoId'> & { isReviewed: boolean };

/** The ad in any state, with what it means to this viewer. Only its poster and moderators get an edit's words. */
async function loadJob(ctx: Context, viewer: Viewer, id: string): Promise<ViewedJob | undefined> {
  const userId = viewer?.id ?? null;
  const query = ctx.db
    .selectFrom('jobs')
    .select([...LISTED, 'body', 'placeCode', 'military', 'minDegree', 'skills', 'benefits'])
    .select(['placeKey', 'running', 'approvedVersion', 'approvedAd'])
    .select(({ selectFrom }) => [
      jsonObjectFrom(
        selectFrom('employers')
          .select(['employers.id', sql<string>`approved ->> 'description'`.as('description')])
          .whereRef('employers.id', '=', 'jobs.employerId')
          .where('approved', 'is not', null),
      ).as('employerProfile'),
    ])
    .$if(userId !== null, (ad) =>
      ad.select(({ selectFrom }) => [
        jsonObjectFrom(
          selectFrom('applications')
            .select(['applications.id', 'applications.status'])
            .where('jobId', '=', id)
            .where('applicantId', '=', userId),
        ).as('application'),
        selectFrom('careers').select('careers.skills').where('userId', '=', userId).as('ownSkills'),
      ]),
    )
    .where('id', '=', id);
  const stored = await query.executeTakeFirst();
  if (!stored) return undefined;
  const approved = !seesUnpublished(viewer, stored) && stored.approvedAd;
  const row = approved
    ? {
        ...stored,
        ...approved,
        ...derivedColumns(approved, today(ctx)),
        status: 'withdrawn' as const,
        rejectReason: null,
      }
    : stored;
  return {
    ...row,
    ...toSummary(row),
    state: approved && row.running ? 'paused' : stateOf(ctx, row),
    application: row.application ?? null,
    heldSkills: sharedSkills(row.skills, row.ownSkills ?? []),
    isReviewed: Boolean(approved) || row.version === row.approvedVersion,
  };
}

/** An open ad is anyone's to read. Its applicants keep it afterwards, as a moderator last approved it. */
const isShown = (job: ViewedJob): boolean =>
  job.state === 'published' || (job.application !== null && job.isReviewed);

export async function findShownJob(ctx: Context, viewer: Viewer, id: string): Promise<ViewedJob | undefined> {
  const job = await loadJob(ctx, viewer, id);
  return job && isShown(job) ? job : undefined;
}

export async function getJob(ctx: Context, viewer: Viewer, id: string): Promise<ViewedJob> {
  const job = await loadJob(ctx, viewer, id);
  return found(job && (isShown(job) || seesUnpublished(viewer, job)) ? job : null, 'job');
}

/** The ad, held open until the transaction ends, so that nothing is added to it just after it has closed. */
export async function lockOpenJob(ctx: Context, id: string): Promise<Job> {
  await ctx.db.selectFrom('jobs').select('id').where('id', '=', id).forShare().execute();
  const job = found(await loadJob(ctx, null, id), 'job');
  if (job.state === 'published') return job;
  if (job.state === 'paused') throw new ApiError('job_paused', 'An edit of this ad awaits approval');
  throw job.isReviewed
    ? new ApiError('job_closed', 'This ad has ended')
    : new ApiError('not_found', 'No such job');
}

/** All that the ad's screen shows. It counts as a view, by the member or else by the network address. */
export async function viewJob(ctx: Context, viewer: Viewer, ip: string, id: string): Promise<JobPage> {
  const job = await getJob(ctx, viewer, id);
  const view = ctx.db
    .insertInto('jobViews')
    .values({ jobId: id, viewerHash: keyedHash(ctx.settings, 'job view', id, viewer?.id ?? ip).slice(0, 12) })
    .onConflict((conflict) => conflict.doNothing());
  const counts = job.state === 'published' && !seesUnpublished(viewer, job);
  const [similar] = await Promise.all([similarJobs(ctx, job), counts && view.execute()]);
  return { ...job, similar };
}

export async function contactPoster(ctx: Context, userId: string, id: string): Promise<Conversation> {
  const { posterId, title } = await lockOpenJob(ctx, id);
  return openPairConversation(ctx, userId, posterId, { kind: 'job', subjectId: id, title });
}

type OwnRow = ListedRow & Pick<OwnJob, 'views' | 'applicants'> & Pick<JobRow, 'skills'>;

function ownJobs({ db }: Context, posterId: string): SelectQueryBuilder<Tables, 'jobs', OwnRow> {
  return db
    .selectFrom('jobs')
    .select([...LISTED, 'skills'])
    .select([
      sql<number>`past_views + (select count(*) from job_views where job_id = jobs.id)`.as('views'),
      sql<OwnJob['applicants']>`(
        select coalesce(jsonb_object_agg(status, count), '{}')
        from (select status, count(*) from applications where job_id = jobs.id group by 1) as stages)`.as(
        'applicants',
      ),
    ])
    .where('ownerId', '=', posterId);
}

const toOwnJob = (ctx: Context, row: OwnRow): OwnRow & OwnJob => ({
  state: stateOf(ctx, row),
  ...row,
  ...toSummary(row),
});

export async function listOwnJobs(ctx: Context, posterId: string, page: PageQuery): Promise<Page<OwnJob>> {
  return mapPage(await keysetPage(ownJobs(ctx, posterId), page, ['turn']), (row) => toOwnJob(ctx, row));
}

export async function getOwnJob(ctx: Context, posterId: string, id: string): Promise<OwnRow & OwnJob> {
  return toOwnJob(ctx, found(await ownJobs(ctx, posterId).where('id', '=', id).executeTakeFirst(), 'job'));
}
