import { type Job, jobInput, type JobInput, NO_TERMS, type Pay, suitsStudents } from '@pargar/contract';
import { placeByCode } from '@pargar/persian';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { type Blank, formResolver } from '../../utils/formResolver';
import type { ShownJob } from './JobDetails';
import { lastDay, usualLastDay } from './LastDayField';

export interface JobValues extends Omit<Blank<JobInput>, 'pay'> {
  /** Holds the parts of every kind of pay, so that trying another kind loses nothing. */
  pay: Blank<{ kind: Pay['kind']; min: number; max: number; basis: 'gross' | 'net' }>;
  unlistedPlace: boolean;
}

export type JobControl = Control<JobValues, unknown, JobInput>;

function asInput({ pay, unlistedPlace, placeCode, ...values }: JobValues): unknown {
  const place = placeCode === null ? undefined : placeByCode(placeCode);
  // The contract lets the place be left out, but the picker must be answered, and empty text is "required".
  const where = unlistedPlace ? { placeCode: null } : { placeCode: place?.code ?? '', city: place?.name };
  return { ...values, ...where, pay: pay.kind && pay };
}

export const jobResolver = formResolver<JobValues, JobInput>(
  z.preprocess(asInput, jobInput.extend({ expiresAt: lastDay })),
);

const BLANK: JobValues = {
  ...NO_TERMS,
  title: '',
  categoryId: null,
  employer: '',
  city: '',
  kind: 'full',
  salaryText: null,
  body: '',
  expiresAt: null,
  pay: { kind: null, min: null, max: null, basis: null },
  unlistedPlace: false,
};

/** A copy, like an ad that has ended, starts with a new last day. */
export function jobValuesOf(job: Job | undefined, isCopy: boolean): JobValues {
  if (!job) return { ...BLANK, expiresAt: usualLastDay() };
  return {
    ...BLANK,
    ...jobInput.parse(job),
    pay: { ...BLANK.pay, ...job.pay },
    unlistedPlace: job.placeCode === null,
    ...((isCopy || job.state === 'expired' || job.state === 'closed') && { expiresAt: usualLastDay() }),
  };
}

export function previewOf(input: JobInput, logoUrl: string | null): ShownJob {
  const ad = { ...NO_TERMS, salaryText: null, ...input };
  return {
    ...ad,
    logoUrl,
    otherKinds: ad.otherKinds.filter((kind) => kind !== ad.kind),
    forStudents: suitsStudents(ad),
    state: 'pending',
    publishedAt: null,
    employerProfile: null,
  };
}
