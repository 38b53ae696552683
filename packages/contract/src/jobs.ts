import { z } from 'zod';
import { applicantSummary, applicationStatuses } from './applications';
import { categoryId } from './categories';
import { conversation } from './chat';
import { jobCounts, jobCriteriaQuery, jobQuery } from './jobFilters';
import {
  benefits,
  degrees,
  experienceYears,
  jobKinds,
  jobLimits,
  licenceGrades,
  militaryStatuses,
  pay,
  placeCode,
  skillList,
} from './jobTerms';
import { limits } from './limits';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { searchedPageOf } from './search';
import { submitted } from './submissions';
import { day, id, idParams, line, optionalLine, text } from './values';

/** Some of `values`, each once and in their order. */
function someOf<const Values extends readonly string[]>(
  values: Values,
): z.ZodArray<z.ZodEnum<z.util.ToEnum<Values[number]>>> {
  return z
    .array(z.enum(values))
    .max(limits.queryValues)
    .overwrite((chosen) => [...new Set(chosen)].sort((a, b) => values.indexOf(a) - values.indexOf(b)));
}

const listedTerms = z.object({
  /** Accepted beside `kind`. */
  otherKinds: someOf(jobKinds),
  internship: z.boolean(),
  /** The employer offers امریه: military service done at work. */
  amrieh: z.boolean(),
  /** Years. Zero says that none is needed, where `null` says nothing. */
  minExperience: experienceYears.nullable(),
  licence: z.enum(licenceGrades).nullable(),
  pay: pay.nullable(),
});

const terms = listedTerms.extend({
  placeCode: placeCode.nullable(),
  /** The statuses accepted; empty when any is. */
  military: someOf(militaryStatuses),
  minDegree: z.enum(degrees).nullable(),
  skills: skillList(jobLimits.adSkills),
  benefits: someOf(benefits),
});
export type JobTerms = z.infer<typeof terms>;

/** The terms of an ad that states none. */
export const NO_TERMS: JobTerms = {
  otherKinds: [],
  internship: false,
  amrieh: false,
  minExperience: null,
  licence: null,
  pay: null,
  placeCode: null,
  military: [],
  minDegree: null,
  skills: [],
  benefits: [],
};

export const jobInput = z.object({
  categoryId,
  title: line(limits.titleLength),
  employer: line(limits.titleLength),
  /** Gives way to the name of `placeCode`, if there is one. */
  city: line(limits.nameLength),
  kind: z.enum(jobKinds),
  /** Shown when there is no `pay`, and beside it otherwise. */
  salaryText: optionalLine(limits.titleLength),
  body: text(limits.descriptionLength),
  /** The ad's last day. */
  expiresAt: day,
  ...terms.partial().shape,
});
export type JobInput = z.infer<typeof jobInput>;

/** «مناسب دانشجو»: the ad offers a way in, and asks for nothing that a student cannot have. */
export function suitsStudents(ad: JobTerms & Pick<JobInput, 'kind'>): boolean {
  const offersWayIn =
    ad.internship || ad.amrieh || ad.minExperience === 0 || [ad.kind, ...ad.otherKinds].includes('part');
  const needsServiceDone = !ad.amrieh && ad.military.length > 0 && !ad.military.includes('studying');
  return offersWayIn && !ad.minExperience && !ad.licence && !needsServiceDone;
}

/** An ad as lists carry it. */
export const jobSummary = submitted.extend({
  categoryId: z.string(),
  employer: z.string(),
  city: z.string(),
  kind: z.enum(jobKinds),
  salaryText: z.string().nullable(),
  posterId: id,
  expiresAt: day,
  ...listedTerms.shape,
  otherKinds: z.array(z.enum(jobKinds)),
  forStudents: z.boolean(),
  logoUrl: z.string().nullable(),
});
export type JobSummary = z.infer<typeof jobSummary>;

export const jobEndings = ['closed', 'expired', 'deleted', 'taken_down'] as const;
export type JobEnding = (typeof jobEndings)[number];

/**
 * The submission's status, with the last day taken into account. Only a `published` ad takes applications.
 * `paused` is how its applicants see a running ad whose edit has not been approved.
 */
const jobState = z.enum(['pending', 'rejected', 'published', 'paused', 'closed', 'expired']);

export const job = jobSummary.extend({
  ...terms.shape,
  body: z.string(),
  state: jobState,
  /** While the poster has an approved profile by the employer's name. */
  employerProfile: z.object({ id, description: z.string() }).nullable(),
});
export type Job = z.infer<typeof job>;

const jobPage = job.extend({
  similar: z.array(jobSummary),
  /** The viewer's own. */
  application: z.object({ id, status: z.enum(applicationStatuses) }).nullable(),
  /** Those of `skills` that are in the viewer's career profile. */
  heldSkills: z.array(z.string()),
});
export type JobPage = z.infer<typeof jobPage>;

/** An ad as its poster follows it. */
const ownJob = jobSummary.extend({
  state: jobState.exclude(['paused']),
  /** Members, and guests' network addresses, each counted once. */
  views: z.int(),
  applicants: z.partialRecord(z.enum(applicationStatuses), z.int()),
});
export type OwnJob = z.infer<typeof ownJob>;

/** The words are those of the day it was saved. `version` is `null` while the ad is not public. */
export const savedJob = z.object({
  id,
  title: z.string(),
  employer: z.string(),
  version: z.int().nullable(),
  /** It has not ended, but is hidden until an edit is approved. */
  paused: z.boolean(),
});
export type SavedJob = z.infer<typeof savedJob>;

export const jobRenewal = z.object({ expiresAt: day });

const ofOne = { access: 'member', params: idParams } as const;

export const jobRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/jobs',
    access: 'guest',
    query: jobQuery,
    reply: searchedPageOf(jobSummary),
  }),
  counts: defineRoute({
    method: 'GET',
    path: '/jobs/counts',
    access: 'guest',
    query: jobCriteriaQuery,
    reply: jobCounts,
  }),
  get: defineRoute({ ...ofOne, method: 'GET', path: '/jobs/:id', access: 'guest', reply: jobPage }),
  create: defineRoute({ method: 'POST', path: '/jobs', access: 'member', body: jobInput, reply: job }),
  update: defineRoute({ ...ofOne, method: 'PATCH', path: '/jobs/:id', body: jobInput.partial(), reply: job }),
  remove: defineRoute({ ...ofOne, method: 'DELETE', path: '/jobs/:id' }),
  /** At once, without review. Everyone still waiting is told. */
  close: defineRoute({ ...ofOne, method: 'POST', path: '/jobs/:id/close', reply: job }),
  /** Submits it for a new publication. Its applicants stay. */
  renew: defineRoute({ ...ofOne, method: 'POST', path: '/jobs/:id/renew', body: jobRenewal, reply: job }),
  contact: defineRoute({ ...ofOne, method: 'POST', path: '/jobs/:id/conversation', reply: conversation }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/jobs',
    access: 'member',
    query: pageQuery,
    reply: pageOf(ownJob),
  }),
  applicants: defineRoute({
    ...ofOne,
    method: 'GET',
    path: '/jobs/:id/applications',
    query: pageQuery.extend({ status: z.enum(applicationStatuses).optional() }),
    reply: pageOf(applicantSummary).extend({ job: ownJob, wantedSkills: z.int() }),
  }),
};

export const savedJobRoutes = {
  /** Whole, the last saved first. */
  list: defineRoute({
    method: 'GET',
    path: '/me/saved-jobs',
    access: 'member',
    reply: z.object({ items: z.array(savedJob) }),
  }),
  save: defineRoute({ ...ofOne, method: 'PUT', path: '/me/saved-jobs/:id', reply: job }),
  remove: defineRoute({ ...ofOne, method: 'DELETE', path: '/me/saved-jobs/:id' }),
};
