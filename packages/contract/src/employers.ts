import { stripInvisible, toLatinDigits } from '@pargar/persian';
import { z } from 'zod';
import { jobSummary } from './jobs';
import { jobLimits, placeCode } from './jobTerms';
import { limits } from './limits';
import { uploadUrl } from './media';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { submitted } from './submissions';
import { id, idParams, line, optionalLine, text } from './values';

/** By the most people employed. */
export const employerSizes = ['10', '50', '200', '1000', 'more'] as const;

const WEB_ADDRESS = /^https?:\/\/[\w-]+(\.[\w-]+)+(:\d+)?([/?#]\S*)?$/i;

/** People leave the scheme out, so "example.ir" becomes "https://example.ir". */
const website = optionalLine(limits.titleLength)
  .overwrite(
    (typed) => typed && toLatinDigits(stripInvisible(typed)).replace(/^(?!https?:\/\/)/i, 'https://'),
  )
  .refine((address) => !address || WEB_ADDRESS.test(address));

export const employerInput = z.object({
  /** The employer's name. */
  title: line(limits.titleLength),
  description: text(jobLimits.aboutLength),
  logoUrl: uploadUrl.nullish(),
  placeCode: placeCode.nullish(),
  size: z.enum(employerSizes).nullish(),
  website,
});
export type EmployerInput = z.infer<typeof employerInput>;

/** A member has at most one. Those of their ads that name this employer belong to it. */
export const employer = submitted.extend({
  ownerId: id,
  description: z.string(),
  logoUrl: z.string().nullable(),
  placeCode: z.int().nullable(),
  size: z.enum(employerSizes).nullable(),
  website: z.string().nullable(),
});
export type Employer = z.infer<typeof employer>;

export const employerRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/employers/:id',
    access: 'guest',
    params: idParams,
    reply: employer,
  }),
  jobs: defineRoute({
    method: 'GET',
    path: '/employers/:id/jobs',
    access: 'guest',
    params: idParams,
    query: pageQuery,
    reply: pageOf(jobSummary),
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/employer',
    access: 'member',
    reply: z.object({ employer: employer.nullable() }),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/employers',
    access: 'member',
    body: employerInput,
    reply: employer,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/employers/:id',
    access: 'member',
    params: idParams,
    body: employerInput.partial(),
    reply: employer,
  }),
};
