import { FIELD_IDS, PROVINCE_IDS } from '@pargar/persian';
import { z } from 'zod';
import { categoryId } from './categories';
import { degrees, experienceYears, jobKinds, militaryStatuses, placeCode } from './jobTerms';
import { limits } from './limits';
import { pageQuery } from './paging';
import { queryFlag, queryInt, queryList } from './query';
import { anyText, line, rials } from './values';

const province = z.enum(PROVINCE_IDS);
const kind = z.enum(jobKinds);
const days = z.int().min(0).max(365);

/** What a seeker asks for. An ad must pass every filter given; cities and provinces together are one filter. */
export const jobCriteria = z
  .object({
    q: anyText(limits.searchLength),
    categoryId,
    city: line(limits.nameLength),
    placeCode: z.array(placeCode).max(limits.queryValues),
    province: z.array(province).max(limits.queryValues),
    kind: z.array(kind).max(limits.queryValues),
    student: z.boolean(),
    internship: z.boolean(),
    amrieh: z.boolean(),
    /** The top of an ad's stated pay must reach it. */
    minPay: rials,
    /** With `minPay`, also keeps the ads that state no pay. */
    negotiable: z.boolean(),
    /** These three are the seeker's own: an ad passes unless it asks for more. */
    experience: experienceYears,
    degree: z.enum(degrees),
    military: z.enum(militaryStatuses),
    /** Published today or on one of this many days before: 1 is "since yesterday". */
    days,
  })
  .partial();
export type JobCriteria = z.infer<typeof jobCriteria>;

export const jobCriteriaQuery = jobCriteria
  .extend({
    placeCode: queryList(queryInt.pipe(placeCode)),
    province: queryList(province),
    kind: queryList(kind),
    student: queryFlag,
    internship: queryFlag,
    amrieh: queryFlag,
    minPay: queryInt.pipe(rials),
    negotiable: queryFlag,
    experience: queryInt.pipe(experienceYears),
    days: queryInt.pipe(days),
  })
  .partial();

/** Each filter as a seeker sees it, and the criteria that make it up. */
const filterParts = {
  q: ['q'],
  category: ['categoryId'],
  place: ['city', 'placeCode', 'province'],
  student: ['student'],
  internship: ['internship'],
  amrieh: ['amrieh'],
  kind: ['kind'],
  pay: ['minPay'],
  experience: ['experience'],
  degree: ['degree'],
  military: ['military'],
  days: ['days'],
} satisfies Record<string, (keyof JobCriteria)[]>;

export type JobFilter = keyof typeof filterParts;
const jobFilterNames = Object.keys(filterParts) as JobFilter[];

/** One spelling for criteria that mean the same: nothing idle, and lists in order. */
export function tidyCriteria(criteria: JobCriteria): JobCriteria {
  const given = { ...criteria, ...(!criteria.minPay && { minPay: undefined, negotiable: undefined }) };
  const entries = jobCriteria.keyof().options.flatMap((name): [string, unknown][] => {
    const value = given[name];
    if (Array.isArray(value)) return value.length > 0 ? [[name, [...new Set<unknown>(value)].sort()]] : [];
    return value || value === 0 ? [[name, value]] : [];
  });
  return Object.fromEntries(entries);
}

export function activeFilters(criteria: JobCriteria): JobFilter[] {
  const given = tidyCriteria(criteria);
  return jobFilterNames.filter((filter) => filterParts[filter].some((part) => part in given));
}

export function withoutFilter(criteria: JobCriteria, filter: JobFilter): JobCriteria {
  return tidyCriteria({
    ...criteria,
    ...Object.fromEntries(filterParts[filter].map((part) => [part, undefined])),
  });
}

export const jobSorts = ['relevance', 'newest', 'pay'] as const;
export type JobSort = (typeof jobSorts)[number];

export const jobQuery = jobCriteriaQuery.extend({
  ...pageQuery.shape,
  /** By relevance, title matches of `q` come first or, without `q`, the ads of `field`. Ties are newest first. */
  sort: z.enum(jobSorts).default('relevance'),
  field: z.enum(FIELD_IDS).optional(),
});
export type JobQuery = z.infer<typeof jobQuery>;

/** A count above `jobLimits.counted` means "more than that". */
export const jobCounts = z.object({
  count: z.int(),
  /** When nothing matches: each filter without which something would, the most rewarding first. */
  without: z.array(z.object({ filter: z.enum(jobFilterNames), count: z.int() })),
});
export type JobCounts = z.infer<typeof jobCounts>;
