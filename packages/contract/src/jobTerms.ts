import { type FieldId, foldKey, formatTomanRange, placeByCode, resolveSkill } from '@pargar/persian';
import { z } from 'zod';
import { because } from './errors';
import { line, rials } from './values';

// The vocabulary that ads, filters and career profiles share.

export const jobLimits = {
  adSkills: 12,
  profileSkills: 30,
  skillLength: 40,
  experienceYears: 50,
  noteLength: 1000,
  aboutLength: 2000,
  saved: 100,
  alerts: 20,
  /** The poster is reminded this many days before an ad's last. */
  reminderDays: 3,
  /** Counting the ads that match stops past this. */
  counted: 100,
} as const;

export const jobKinds = ['full', 'part', 'project', 'remote'] as const;
export type JobKind = (typeof jobKinds)[number];

/** Lowest first. */
export const degrees = ['diploma', 'associate', 'bachelor', 'master', 'doctorate'] as const;
export type Degree = (typeof degrees)[number];

/** `studying` is the exemption that lasts while one studies; `liable` has yet to serve. */
export const militaryStatuses = ['completed', 'exempt', 'studying', 'liable'] as const;
export type MilitaryStatus = (typeof militaryStatuses)[number];

/** Of the Construction Engineering Organisation's licence, lowest first. */
export const licenceGrades = ['third', 'second', 'first', 'senior'] as const;
export type LicenceGrade = (typeof licenceGrades)[number];

// prettier-ignore
export const benefits = [
  'insurance', 'bonus', 'health_insurance', 'gifts', 'loan', 'commission', 'lunch', 'training', 'breakfast',
  'vouchers', 'transport', 'flexible_hours', 'housing',
] as const;
export type Benefit = (typeof benefits)[number];

export const payKinds = ['range', 'floor', 'negotiable', 'statutory'] as const;
const payBases = ['net', 'gross'] as const;

const stated = { min: rials.min(1), basis: z.enum(payBases) };

/** A month's whole pay, allowances included. */
export const pay = z.discriminatedUnion('kind', [
  z
    .object({ kind: z.literal('range'), ...stated, max: rials })
    .refine(({ min, max }) => max >= min, because('below_minimum', 'max')),
  z.object({ kind: z.literal('floor'), ...stated }),
  z.object({ kind: z.literal('negotiable') }),
  z.object({ kind: z.literal('statutory') }),
]);
export type Pay = z.infer<typeof pay>;

/** An ad's pay in one line, as cards, e-mails and shared pages give it. */
export function describePay({ pay, salaryText }: { pay: Pay | null; salaryText: string | null }): string {
  if (pay?.kind === 'range') return formatTomanRange(pay.min, pay.max);
  if (pay?.kind === 'floor') return formatTomanRange(pay.min, null);
  if (pay?.kind === 'statutory') return 'حقوق قانون کار';
  return (!pay && salaryText) || 'توافقی';
}

export const placeCode = z.int().refine((code) => placeByCode(code) !== undefined, because('not_found'));
export const experienceYears = z.int().min(0).max(jobLimits.experienceYears);

/** The same for every spelling of one skill: «اتوکد» and "Auto CAD". */
export const skillKey = (skill: string): string => resolveSkill(skill)?.name ?? foldKey(skill);

/** Skills as they were written, each once. */
export function skillList(max: number): z.ZodArray<z.ZodString> {
  return z
    .array(line(jobLimits.skillLength))
    .max(max, { abort: true })
    .overwrite((skills) => {
      const keys = skills.map(skillKey);
      return skills.filter((_, index) => keys.findIndex((key) => key === keys[index]) === index);
    });
}

/** Those of `wanted` that someone with the skills `held` has. */
export function sharedSkills(wanted: readonly string[], held: readonly string[]): string[] {
  const keys = new Set(held.map(skillKey));
  return wanted.filter((skill) => keys.has(skillKey(skill)));
}

/** The category that holds all the ads of a field. */
export const jobCategoryOf = (field: FieldId): string => `job-${field}`;
