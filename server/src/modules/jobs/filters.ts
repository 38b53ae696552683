import { hash } from 'node:crypto';
import { takeHomePay } from '@pargar/calculators/pay';
import { type Degree, degrees, type JobCriteria, militaryStatuses, type Pay } from '@pargar/contract';
import {
  addDays,
  foldKey,
  type IsoDay,
  placesOfProvince,
  provinceById,
  resolvePlace,
  resolveProvince,
  startOfTehranDay,
  tehranDay,
  toJalali,
} from '@pargar/persian';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Bounds, DerivedAd, WrittenAd } from '../../db/tables/jobs';
import { categoryTrees } from '../categories/service';
import { acceptedTraits, maskOf, traitsOf } from './traits';

// Both sides of every filter: the columns that an ad stores for it, and the bounds that criteria set on them.

export type Condition = RawBuilder<boolean>;

/** A shorter description is a stock phrase, which unrelated ads share. */
const DISTINCTIVE_LETTERS = 60;

export const today = (ctx: Context): IsoDay => tehranDay(ctx.clock.now());

const degreeRank = (degree: Degree | null): number => (degree ? degrees.indexOf(degree) + 1 : 0);

/** A place's code. Text that names no one place stands for itself, as the name of a whole province does. */
const placeKeyOf = (city: string): string =>
  String(resolvePlace(city)?.code ?? `=${foldKey(resolveProvince(city)?.name ?? city)}`);

function topOf(pay: Pay | null, day: IsoDay): number {
  if (pay?.kind === 'statutory')
    return takeHomePay({ amount: 0, basis: 'gross' }, toJalali(day)).minimum.gross;
  return pay?.kind === 'range' ? pay.max : pay?.kind === 'floor' ? pay.min : 0;
}

export function derivedColumns(ad: WrittenAd, day: IsoDay): DerivedAd {
  const body = foldKey(ad.body);
  return {
    placeKey: String(ad.placeCode ?? placeKeyOf(ad.city)),
    traits: traitsOf(ad),
    degreeRank: degreeRank(ad.minDegree),
    militaryMask: maskOf(militaryStatuses, ad.military.length > 0 ? ad.military : militaryStatuses),
    payKey: topOf(ad.pay, day),
    headingHash: hash('md5', [ad.title, ad.employer, ad.city].map(foldKey).join()),
    bodyHash: body.length < DISTINCTIVE_LETTERS ? null : hash('md5', body),
  };
}

export async function boundsOf(ctx: Context, criteria: JobCriteria): Promise<Bounds> {
  const { categoryId, city, placeCode = [], province = [], minPay, negotiable, degree, military } = criteria;
  const placeKeys = [
    ...(city ? [placeKeyOf(city)] : []),
    ...placeCode,
    ...province.flatMap((id) => placesOfProvince(id).map(({ code }) => code)),
    ...province.map((id) => `=${foldKey(provinceById(id)?.name ?? id)}`),
  ].map(String);
  return {
    categoryId: categoryId ? (await categoryTrees(ctx)).check('job', categoryId).id : null,
    placeKeys: placeKeys.length > 0 ? placeKeys : null,
    traits: acceptedTraits(criteria),
    minPay: (!negotiable && minPay) || null,
    minStatedPay: (negotiable && minPay) || null,
    experience: criteria.experience ?? null,
    degreeRank: degree ? degreeRank(degree) : null,
    militaryBit: military ? maskOf(militaryStatuses, [military]) : null,
  };
}

/** A sub-field's id is its field's, a hyphen and a number, so a category and all below it are one range. */
export const inCategory = (id: unknown): Condition => sql`jobs.category_id between ${id} and ${id} || '-~'`;

/** Lists put values in these, and alerts their own columns, so the two cannot disagree. */
const tests: Record<keyof Bounds, (bound: Expression<unknown>) => Condition> = {
  categoryId: inCategory,
  placeKeys: (keys) => sql`jobs.place_key = any(${keys})`,
  traits: (traits) => sql`jobs.traits = any(${traits})`,
  minPay: (rials) => sql`jobs.pay_key >= ${rials}`,
  minStatedPay: (rials) => sql`(jobs.pay_key >= ${rials} or jobs.pay_key = 0)`,
  experience: (years) => sql`(jobs.min_experience <= ${years} or jobs.min_experience is null)`,
  degreeRank: (rank) => sql`jobs.degree_rank <= ${rank}`,
  militaryBit: (bit) => sql`jobs.military_mask & ${bit} <> 0`,
};
const boundNames = Object.keys(tests) as (keyof Bounds)[];

export const allOf = (conditions: Expression<boolean>[]): Condition =>
  sql`${sql.join(conditions, sql` and `)}`;

/** Spelt as the indexes spell it. */
export const isPublished: Condition = sql`jobs.status = 'published'`;
const lastsUntil = (day: IsoDay | Expression<IsoDay>): Condition => sql`jobs.expires_at >= ${day}`;
export const hasDaysLeft = (ctx: Context): Condition => lastsUntil(today(ctx));
export const isOpenOn: typeof lastsUntil = (day) => allOf([isPublished, lastsUntil(day)]);
export const isOpen = (ctx: Context): Condition => isOpenOn(today(ctx));

export const withinBounds = (bounds: Partial<Bounds>): Condition[] =>
  boundNames
    .filter((name) => (bounds[name] ?? null) !== null)
    .map((name) => tests[name](sql.val(bounds[name])));

export const publishedWithin = (ctx: Context, days: number): Condition =>
  sql`jobs.published_at >= ${startOfTehranDay(addDays(today(ctx), -days)).toISOString()}`;

/** For a query on `jobs` and `job_alerts`. */
export const withinAlertBounds: Condition = allOf(
  boundNames.map((name) => {
    const bound = sql.ref(`jobAlerts.${name}`);
    return sql`(${bound} is null or ${tests[name](bound)})`;
  }),
);
