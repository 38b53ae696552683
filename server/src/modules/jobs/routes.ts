import {
  applicantRoutes,
  applicationRoutes,
  careerRoutes,
  employerRoutes,
  jobAlertRoutes,
  jobRoutes,
  savedJobRoutes,
} from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { listAlerts, removeAlert, saveAlert, sendJobAlerts, setAlertEmail } from './alerts';
import { annotateApplicant, getApplicant, listApplicants, moveApplicant } from './applicants';
import {
  apply,
  contactOtherSide,
  getApplication,
  listApplications,
  releaseReceivedCvs,
  withdrawApplication,
} from './applications';
import { getCareer, updateCareer } from './careers';
import { queueJobDigests, sendJobDigest } from './digest';
import { editEmployer, getEmployer, getOwnEmployer, submitEmployer } from './employers';
import { endExpiredJobs, remindOfExpiry } from './expiry';
import { jobItem } from './item';
import { countWithAdvice, listEmployerJobs, listJobs } from './lists';
import { closeJob, editJob, removeJob, submitJob } from './posting';
import { contactPoster, listOwnJobs, viewJob } from './reading';
import { listSavedJobs, saveJob, unsaveJob } from './saved';
import { unsubscribeRoutes } from './unsubscribe';

const forAnyone = [
  serve(jobRoutes.list, (ctx, { query }) => listJobs(ctx, query)),
  serve(jobRoutes.counts, (ctx, { query }) => countWithAdvice(ctx, query)),
  serve(jobRoutes.get, (ctx, { user, ip, params }) => viewJob(ctx, user, ip, params.id)),
  serve(employerRoutes.get, (ctx, { user, params }) => getEmployer(ctx, user, params.id)),
  serve(employerRoutes.jobs, (ctx, { params, query }) => listEmployerJobs(ctx, params.id, query)),
  ...unsubscribeRoutes,
];

const forSeekers = [
  serve(jobRoutes.contact, (ctx, { user, params }) => contactPoster(ctx, user.id, params.id)),
  serve(savedJobRoutes.list, (ctx, { user }) => listSavedJobs(ctx, user.id)),
  serve(savedJobRoutes.save, (ctx, { user, params }) => saveJob(ctx, user.id, params.id)),
  serve(savedJobRoutes.remove, (ctx, { user, params }) => unsaveJob(ctx, user.id, params.id)),
  serve(careerRoutes.get, (ctx, { user }) => getCareer(ctx, user.id)),
  serve(careerRoutes.update, (ctx, { user, body }) => updateCareer(ctx, user.id, body)),
  serve(applicationRoutes.create, (ctx, { user, params, body }) => apply(ctx, user.id, params.id, body.note)),
  serve(applicationRoutes.mine, (ctx, { user, query }) => listApplications(ctx, user.id, query)),
  serve(applicationRoutes.get, (ctx, { user, params }) => getApplication(ctx, user.id, params.id)),
  serve(applicationRoutes.withdraw, (ctx, { user, params }) => withdrawApplication(ctx, user.id, params.id)),
  serve(applicationRoutes.contact, (ctx, { user, params }) => contactOtherSide(ctx, user.id, params.id)),
  serve(jobAlertRoutes.list, (ctx, { user }) => listAlerts(ctx, user.id)),
  serve(jobAlertRoutes.create, (ctx, { user, body }) => saveAlert(ctx, user.id, body)),
  serve(jobAlertRoutes.update, (ctx, { user, params, body }) =>
    setAlertEmail(ctx, user.id, params.id, body.email),
  ),
  serve(jobAlertRoutes.remove, (ctx, { user, params }) => removeAlert(ctx, user.id, params.id)),
];

const forEmployers = [
  serve(jobRoutes.create, (ctx, { user, body }) => submitJob(ctx, user, body)),
  serve(jobRoutes.update, (ctx, { user, params, body }) => editJob(ctx, user, params.id, body)),
  serve(jobRoutes.renew, (ctx, { user, params, body }) =>
    editJob(ctx, user, params.id, body, { renew: true }),
  ),
  serve(jobRoutes.close, (ctx, { user, params }) => closeJob(ctx, user, params.id)),
  serve(jobRoutes.remove, (ctx, { user, params }) => removeJob(ctx, user.id, params.id)),
  serve(jobRoutes.mine, (ctx, { user, query }) => listOwnJobs(ctx, user.id, query)),
  serve(jobRoutes.applicants, (ctx, { user, params, query }) =>
    listApplicants(ctx, user.id, params.id, query),
  ),
  serve(applicantRoutes.get, (ctx, { user, params }) => getApplicant(ctx, user.id, params.id)),
  serve(applicantRoutes.move, (ctx, { user, params, body }) => moveApplicant(ctx, user.id, params.id, body)),
  serve(applicantRoutes.annotate, (ctx, { user, params, body }) =>
    annotateApplicant(ctx, user.id, params.id, body.note),
  ),
  serve(employerRoutes.mine, (ctx, { user }) => getOwnEmployer(ctx, user.id)),
  serve(employerRoutes.create, (ctx, { user, body }) => submitEmployer(ctx, user.id, body)),
  serve(employerRoutes.update, (ctx, { user, params, body }) => editEmployer(ctx, user.id, params.id, body)),
];

export const jobsModule: Module = {
  routes: [...forAnyone, ...forSeekers, ...forEmployers],
  items: [jobItem],
  erase: releaseReceivedCvs,
  tasks: [sendJobAlerts, queueJobDigests, sendJobDigest, endExpiredJobs, remindOfExpiry],
};
