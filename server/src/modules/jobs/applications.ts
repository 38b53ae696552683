import {
  type Application,
  type ApplicationStatus,
  type ApplicationSummary,
  applicationTransitions,
  careerFacts,
  type Conversation,
  type Page,
  type PageQuery,
} from '@pargar/contract';
import { type RawBuilder, sql } from 'kysely';
import { DAY } from '../../clock';
import type { Context } from '../../context';
import { changeStatus } from '../../db/changeStatus';
import type { ApplicationRow } from '../../db/tables/jobs';
import { ApiError, found } from '../../http/errors';
import { keysetPage } from '../../http/paging';
import { limitRate, type RateLimit } from '../../http/rateLimit';
import { getMe } from '../accounts/service';
import { hasBlocked, openPairConversation } from '../chat/service';
import { notify } from '../inbox/service';
import { defineMediaHolder } from '../media/service';
import { loadCareer, withCv } from './careers';
import { lockOpenJob } from './reading';

export const APPLYING: RateLimit = { name: 'applications', max: 100, perMs: DAY };

const SUMMARY = [
  'id',
  'jobId',
  'jobTitle',
  'employer',
  'status',
  'rejectReason',
  'createdAt',
  'movedAt',
] as const;

/** For a query on `applications`: whom it went to. A takedown or deletion of the ad leaves nobody. */
export const recipientId = sql<string | null>`case when job_id is not null then poster_id end`;

const sentCvs = defineMediaHolder({
  type: 'application',
  async mayOpen({ db }, user, ids) {
    const received = db
      .selectFrom('applications')
      .select('id')
      .where('id', '=', sql<string>`any(${ids})`)
      .where('status', '<>', 'withdrawn')
      .where(recipientId, '=', user.id);
    return !user.suspended && (await received.limit(1).executeTakeFirst()) !== undefined;
  },
});

const stepJson = (ctx: Context, status: ApplicationStatus, message?: string | null): string =>
  JSON.stringify([{ status, at: ctx.clock.iso(), message }]);

/** The columns that record a move in an application's history. */
export function withStep(
  ctx: Context,
  status: ApplicationStatus,
  message?: string | null,
): { history: RawBuilder<string>; movedAt: string } {
  return { history: sql`history || ${stepJson(ctx, status, message)}::jsonb`, movedAt: ctx.clock.iso() };
}

async function tellEmployer(
  ctx: Context,
  posterId: string,
  type: 'application_received' | 'application_withdrawn',
  row: ApplicationRow,
): Promise<void> {
  const { id: actorId, displayName: applicantName } = await getMe(ctx, row.applicantId);
  await notify(
    ctx,
    posterId,
    { type, applicationId: row.id, title: row.jobTitle, applicantName },
    { actorId },
  );
}

export async function apply(
  ctx: Context,
  applicantId: string,
  jobId: string,
  note?: string | null,
): Promise<Application> {
  await limitRate(ctx, APPLYING, applicantId);
  const { posterId, title, employer } = await lockOpenJob(ctx, jobId);
  if (posterId === applicantId) throw new ApiError('own_job', 'This ad is your own');
  const { blocked } = await ctx.db
    .selectNoFrom(hasBlocked(posterId, applicantId).as('blocked'))
    .executeTakeFirstOrThrow();
  if (blocked) throw new ApiError('chat_closed', 'Nothing can be sent to this person');

  const { cv, ...career } = await loadCareer(ctx, applicantId);
  const now = ctx.clock.iso();
  const row = await ctx.db
    .insertInto('applications')
    .values({
      jobId,
      applicantId,
      posterId,
      jobTitle: title,
      employer,
      note,
      cv,
      profile: careerFacts.parse(career),
      history: stepJson(ctx, 'sent'),
      createdAt: now,
      movedAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new ApiError('already_applied', 'You have applied to this ad already');
  if (cv) await sentCvs.hold(ctx, row.id, [cv.fileId], 'private');
  await tellEmployer(ctx, posterId, 'application_received', row);
  return withCv(ctx, row);
}

export function listApplications(
  { db }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<ApplicationSummary>> {
  const own = db.selectFrom('applications').select(SUMMARY).where('applicantId', '=', userId);
  return keysetPage(own, page, ['movedAt', 'seq']);
}

/** The application that an employer, or the end of its ad, moved most recently within the last week. */
export async function latestMovedApplication(
  { db, clock }: Context,
  userId: string,
): Promise<ApplicationSummary | null> {
  const moved = db
    .selectFrom('applications')
    .select(SUMMARY)
    .where('applicantId', '=', userId)
    .where('status', 'not in', ['sent', 'withdrawn'])
    .where('movedAt', '>', clock.iso(-7 * DAY));
  return (await moved.orderBy('movedAt', 'desc').limit(1).executeTakeFirst()) ?? null;
}

export async function getApplication(ctx: Context, applicantId: string, id: string): Promise<Application> {
  const own = ctx.db
    .selectFrom('applications')
    .selectAll()
    .where((eb) => eb.and({ id, applicantId }));
  return withCv(ctx, found(await own.executeTakeFirst(), 'application'));
}

export async function withdrawApplication(
  ctx: Context,
  applicantId: string,
  id: string,
): Promise<Application> {
  const { status } = await getApplication(ctx, applicantId, id);
  const update = ctx.db
    .updateTable('applications')
    .set(withStep(ctx, 'withdrawn'))
    .where('id', '=', id)
    .returningAll();
  const row = await changeStatus(update, applicationTransitions, 'withdrawn');
  // Only an employer who expects them needs to hear of it.
  if (status === 'interview') await tellEmployer(ctx, row.posterId, 'application_withdrawn', row);
  return withCv(ctx, row);
}

export async function contactOtherSide(ctx: Context, userId: string, id: string): Promise<Conversation> {
  const query = ctx.db
    .selectFrom('applications')
    .select(['applicantId', 'jobId', 'jobTitle', 'posterId'])
    .where('id', '=', id)
    .where((eb) => eb('applicantId', '=', userId).or(recipientId, '=', userId));
  const { applicantId, posterId, jobId, jobTitle } = found(await query.executeTakeFirst(), 'application');
  if (!jobId) throw new ApiError('job_closed', 'The ad is gone');
  const peerId = userId === applicantId ? posterId : applicantId;
  return openPairConversation(ctx, userId, peerId, { kind: 'job', subjectId: jobId, title: jobTitle });
}

/** The applications that an erased employer received go with them, and so must let go of their CVs. */
export async function releaseReceivedCvs(ctx: Context, posterId: string): Promise<void> {
  const received = await ctx.db
    .selectFrom('applications')
    .select('id')
    .where('posterId', '=', posterId)
    .execute();
  await sentCvs.release(
    ctx,
    received.map(({ id }) => id),
  );
}
