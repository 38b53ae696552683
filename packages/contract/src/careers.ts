import { FIELD_IDS } from '@pargar/persian';
import { z } from 'zod';
import {
  degrees,
  experienceYears,
  jobLimits,
  licenceGrades,
  militaryStatuses,
  placeCode,
  skillList,
} from './jobTerms';
import { limits } from './limits';
import { readable, uploadUrl } from './media';
import { defineRoute } from './route';
import { optionalLine, optionalText } from './values';

export const standings = ['student', 'engineer'] as const;

/** What an application tells an employer about the seeker. */
export const careerFacts = z.object({
  field: z.enum(FIELD_IDS).nullable(),
  standing: z.enum(standings).nullable(),
  placeCode: z.int().nullable(),
  degree: z.enum(degrees).nullable(),
  university: z.string().nullable(),
  experience: experienceYears.nullable(),
  military: z.enum(militaryStatuses).nullable(),
  licence: z.enum(licenceGrades).nullable(),
  skills: z.array(z.string()),
  about: z.string().nullable(),
});
export type CareerFacts = z.infer<typeof careerFacts>;

export const career = careerFacts.extend({ cv: readable.nullable() });
export type Career = z.infer<typeof career>;

export const careerChanges = careerFacts
  .extend({
    placeCode: placeCode.nullable(),
    university: optionalLine(limits.nameLength),
    skills: skillList(jobLimits.profileSkills),
    about: optionalText(jobLimits.aboutLength),
    /** One of the caller's uploaded PDFs, or `null` to remove the CV. */
    cvUrl: uploadUrl.nullable(),
  })
  .partial();
export type CareerChanges = z.infer<typeof careerChanges>;

export const careerRoutes = {
  /** Every member has one, empty at first. Only its owner reads it: an employer gets a copy with an application. */
  get: defineRoute({ method: 'GET', path: '/me/career', access: 'member', reply: career }),
  update: defineRoute({
    method: 'PATCH',
    path: '/me/career',
    access: 'member',
    body: careerChanges,
    reply: career,
  }),
};
