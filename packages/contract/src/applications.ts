import { z } from 'zod';
import { userSummary } from './accounts';
import { careerFacts } from './careers';
import { conversation } from './chat';
import { jobLimits } from './jobTerms';
import { readable } from './media';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { because } from './errors';
import { defineTransitions } from './transitions';
import { id, idParams, optionalText, timestamp } from './values';

/** The statuses that an employer can give. */
export const applicationStages = ['seen', 'interview', 'hired', 'rejected'] as const;
export type ApplicationStage = (typeof applicationStages)[number];

/** `closed`: the ad ended before there was an answer. The employer can still give one. */
export const applicationStatuses = ['sent', ...applicationStages, 'withdrawn', 'closed'] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

export const applicationTransitions = defineTransitions<ApplicationStatus>({
  sent: ['seen', 'interview', 'hired', 'rejected', 'withdrawn', 'closed'],
  seen: ['interview', 'hired', 'rejected', 'withdrawn', 'closed'],
  interview: ['hired', 'rejected', 'withdrawn', 'closed'],
  closed: ['interview', 'hired', 'rejected', 'withdrawn'],
  rejected: ['interview'],
  hired: [],
  withdrawn: [],
});

// prettier-ignore
export const rejectionReasons = [
  'filled', 'experience', 'knowledge', 'incomplete', 'overqualified', 'distance', 'military', 'pay', 'other',
] as const;
export type RejectionReason = (typeof rejectionReasons)[number];

const status = z.enum(applicationStatuses);

export const applicationSummary = z.object({
  id,
  /** `null` once the ad has been deleted or taken down. */
  jobId: id.nullable(),
  jobTitle: z.string(),
  employer: z.string(),
  status,
  rejectReason: z.enum(rejectionReasons).nullable(),
  createdAt: timestamp,
  movedAt: timestamp,
});
export type ApplicationSummary = z.infer<typeof applicationSummary>;

/** `message` is what the employer wrote to the seeker with that step. */
const applicationStep = z.object({ status, at: timestamp, message: z.string().nullish() });
export type ApplicationStep = z.infer<typeof applicationStep>;

/** The profile and the CV are as they were when it was sent. */
export const application = applicationSummary.extend({
  history: z.array(applicationStep),
  note: z.string().nullable(),
  profile: careerFacts,
  cv: readable.nullable(),
});
export type Application = z.infer<typeof application>;

const employerSide = { person: userSummary, privateNote: z.string().nullable() };

/** An application as the employer sees it. A withdrawn one has no note, profile or CV. */
export const applicant = application.extend({ ...employerSide, wantedSkills: z.array(z.string()) });
export type Applicant = z.infer<typeof applicant>;

export const applicantSummary = z.object({
  ...employerSide,
  id,
  status,
  createdAt: timestamp,
  profile: careerFacts.pick({ standing: true, placeCode: true, degree: true, experience: true }),
  hasCv: z.boolean(),
  /** How many of the ad's skills they have. */
  sharedSkills: z.int(),
});
export type ApplicantSummary = z.infer<typeof applicantSummary>;

export const applicationMove = z
  .object({
    status: z.enum(applicationStages),
    reason: z.enum(rejectionReasons).nullish(),
    message: optionalText(jobLimits.noteLength),
  })
  .refine((move) => move.status !== 'rejected' || move.reason, because('required', 'reason'))
  .refine((move) => move.reason !== 'other' || move.message, because('required', 'message'));
export type ApplicationMove = z.infer<typeof applicationMove>;

export const applicationInput = z.object({ note: optionalText(jobLimits.noteLength) });

const ofOne = { access: 'member', params: idParams } as const;

export const applicationRoutes = {
  /** Sends the caller's career profile and CV to the ad's poster. */
  create: defineRoute({
    ...ofOne,
    method: 'POST',
    path: '/jobs/:id/applications',
    body: applicationInput,
    reply: application,
  }),
  /** The one that moved last comes first. */
  mine: defineRoute({
    method: 'GET',
    path: '/me/applications',
    access: 'member',
    query: pageQuery,
    reply: pageOf(applicationSummary),
  }),
  get: defineRoute({ ...ofOne, method: 'GET', path: '/applications/:id', reply: application }),
  withdraw: defineRoute({ ...ofOne, method: 'POST', path: '/applications/:id/withdraw', reply: application }),
  /** For either side, also after the ad has ended. */
  contact: defineRoute({
    ...ofOne,
    method: 'POST',
    path: '/applications/:id/conversation',
    reply: conversation,
  }),
};

/** The employer's side. `:id` is the application's. */
export const applicantRoutes = {
  get: defineRoute({ ...ofOne, method: 'GET', path: '/applicants/:id', reply: applicant }),
  move: defineRoute({
    ...ofOne,
    method: 'POST',
    path: '/applicants/:id/stage',
    body: applicationMove,
    reply: applicant,
  }),
  annotate: defineRoute({
    ...ofOne,
    method: 'PUT',
    path: '/applicants/:id/note',
    body: applicationInput,
    reply: applicant,
  }),
};
