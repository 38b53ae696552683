import type { Career, CareerChanges, CareerFacts, Readable } from '@pargar/contract';
import type { Context } from '../../context';
import type { ReadableColumns } from '../../db/tables/library';
import { defineMediaHolder, ownUpload, readableColumns, toReadable } from '../media/service';

const profileCvs = defineMediaHolder({ type: 'cv' });

export const NO_CAREER: CareerFacts = {
  field: null,
  standing: null,
  placeCode: null,
  degree: null,
  university: null,
  experience: null,
  military: null,
  licence: null,
  skills: [],
  about: null,
};

/** Its addresses are never signed, so each opening is checked against the reader's own token. */
export function withCv<Row extends { cv: ReadableColumns | null }>(
  ctx: Context,
  row: Row,
): Omit<Row, 'cv'> & { cv: Readable | null } {
  return { ...row, cv: row.cv && toReadable(ctx, row.cv, 'plain') };
}

export async function loadCareer(
  { db }: Context,
  userId: string,
): Promise<CareerFacts & { cv: ReadableColumns | null }> {
  const row = await db.selectFrom('careers').selectAll().where('userId', '=', userId).executeTakeFirst();
  return row ?? { ...NO_CAREER, cv: null };
}

export async function getCareer(ctx: Context, userId: string): Promise<Career> {
  return withCv(ctx, await loadCareer(ctx, userId));
}

async function replaceCv(ctx: Context, userId: string, url: string | null): Promise<ReadableColumns | null> {
  const file = url === null ? null : await ownUpload(ctx, userId, url, { field: 'cvUrl', kinds: ['pdf'] });
  await profileCvs.hold(ctx, userId, [file?.id ?? null], 'private');
  return file && readableColumns(file);
}

export async function updateCareer(
  ctx: Context,
  userId: string,
  { cvUrl, ...facts }: CareerChanges,
): Promise<Career> {
  const changes = {
    ...facts,
    userId,
    cv: cvUrl === undefined ? undefined : await replaceCv(ctx, userId, cvUrl),
  };
  const row = await ctx.db
    .insertInto('careers')
    .values(changes)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
  return withCv(ctx, row);
}
