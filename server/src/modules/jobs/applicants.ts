import {
  type Applicant,
  type ApplicationMove,
  applicationTransitions,
  type jobRoutes,
  type RoutePart,
  type RouteReply,
  sharedSkills,
} from '@pargar/contract';
import type { Context } from '../../context';
import { changeStatus } from '../../db/changeStatus';
import type { ApplicationRow } from '../../db/tables/jobs';
import { found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { toUserSummary } from '../accounts/service';
import { notify } from '../inbox/service';
import { recipientId, withStep } from './applications';
import { NO_CAREER, withCv } from './careers';
import { getOwnJob } from './reading';

type Named = Pick<ApplicationRow, 'status' | 'applicantId'> & {
  displayName: string;
  avatarId: string | null;
};

/** Withdrawing takes back all that was sent. */
function asEmployerSees<Row extends Named>(row: Row): Row & Pick<Applicant, 'person'> {
  const person = toUserSummary({ ...row, id: row.applicantId });
  return { ...row, person, ...(row.status === 'withdrawn' && { note: null, cv: null, profile: NO_CAREER }) };
}

export async function listApplicants(
  ctx: Context,
  posterId: string,
  jobId: string,
  { status, ...page }: RoutePart<typeof jobRoutes.applicants, 'query'>,
): Promise<RouteReply<typeof jobRoutes.applicants>> {
  const job = await getOwnJob(ctx, posterId, jobId);
  let query = ctx.db
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'applicantId')
    .select([
      'applications.id',
      'applications.createdAt',
      'applications.status',
      'profile',
      'cv',
      'privateNote',
    ])
    .select(['applicantId', 'displayName', 'avatarId'])
    .where('jobId', '=', jobId);
  if (status) query = query.where('applications.status', '=', status);
  const applicants = mapPage(await keysetPage(query, page, ['applications.seq']), (row) => {
    const seen = asEmployerSees(row);
    return {
      hasCv: seen.cv !== null,
      sharedSkills: sharedSkills(job.skills, seen.profile.skills).length,
      ...seen,
    };
  });
  return { ...applicants, job, wantedSkills: job.skills.length };
}

export async function getApplicant(ctx: Context, posterId: string, id: string): Promise<Applicant> {
  const query = ctx.db
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'applicantId')
    .innerJoin('jobs as ad', 'ad.id', 'jobId')
    .selectAll('applications')
    .select(['displayName', 'avatarId', 'ad.skills as wantedSkills'])
    .where('applications.id', '=', id)
    .where(recipientId, '=', posterId);
  return withCv(ctx, asEmployerSees(found(await query.executeTakeFirst(), 'application')));
}

export async function moveApplicant(
  ctx: Context,
  posterId: string,
  id: string,
  move: ApplicationMove,
): Promise<Applicant> {
  const { jobTitle: title, employer, person } = await getApplicant(ctx, posterId, id);
  const { status, message } = move;
  const reason = (status === 'rejected' && move.reason) || null;
  const update = ctx.db
    .updateTable('applications')
    .set({ ...withStep(ctx, status, message), rejectReason: reason })
    .where('id', '=', id);
  await changeStatus(update, applicationTransitions, status);
  const event = { type: 'application_moved', applicationId: id, title, employer, status, reason } as const;
  await notify(ctx, person.id, event, { actorId: posterId });
  return getApplicant(ctx, posterId, id);
}

export async function annotateApplicant(
  ctx: Context,
  posterId: string,
  id: string,
  privateNote: string | null = null,
): Promise<Applicant> {
  const applicant = await getApplicant(ctx, posterId, id);
  await ctx.db.updateTable('applications').set({ privateNote }).where('id', '=', id).execute();
  return { ...applicant, privateNote };
}
