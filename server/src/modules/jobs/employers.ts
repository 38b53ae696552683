import type { Employer, EmployerInput } from '@pargar/contract';
import { foldKey } from '@pargar/persian';
import { type Selectable, sql } from 'kysely';
import type { Context } from '../../context';
import type { JobRow, JobTables } from '../../db/tables/jobs';
import { ApiError } from '../../http/errors';
import { addressOf, defineMediaHolder, ownImageId } from '../media/service';
import { addressingOf, defineSubmissionKind, seesUnpublished, type Viewer } from '../submissions/service';
import { flagEmployers } from './flags';
import { jobSearch } from './search';

type EmployerRow = Selectable<JobTables['employers']>;

const approvedLogos = defineMediaHolder({ type: 'employer_logo' });

const profileOf = ({ db }: Context, ownerId: string): Promise<EmployerRow | undefined> =>
  db.selectFrom('employers').selectAll().where('ownerId', '=', ownerId).executeTakeFirst();

/** Lists show an ad without a join, so each of the profile's ads takes its approved name and logo. */
async function adoptAds(ctx: Context, { id, ownerId, title, nameKey, logoId }: EmployerRow): Promise<void> {
  const owned = ctx.db
    .selectFrom('jobs')
    .select(['id', 'employer', 'employerId'])
    .where('ownerId', '=', ownerId);
  const ads = (await owned.execute()).filter(
    (ad) => ad.employerId === id || foldKey(ad.employer) === nameKey,
  );
  const adopted = await ctx.db
    .updateTable('jobs')
    .set({ employerId: id, employer: title, logoId })
    .where('id', '=', sql<string>`any(${ads.map((ad) => ad.id)})`)
    .returning(['id', 'status'])
    .execute();
  const renamed = new Set(ads.filter((ad) => ad.employer !== title).map((ad) => ad.id));
  for (const ad of adopted) if (ad.status === 'published' && renamed.has(ad.id)) await jobSearch.add(ctx, ad);
}

async function showProfile(ctx: Context, { id }: { id: string }): Promise<void> {
  const row = await ctx.db.selectFrom('employers').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const { title, nameKey, description, logoId, placeCode, size, website } = row;
  const approved = { title, nameKey, description, logoId, placeCode, size, website };
  await ctx.db.updateTable('employers').set({ approved }).where('id', '=', id).execute();
  await approvedLogos.hold(ctx, id, [logoId], 'public');
  await adoptAds(ctx, row);
}

async function hideProfile(ctx: Context, { id }: { id: string }): Promise<void> {
  await ctx.db.updateTable('employers').set({ approved: null }).where('id', '=', id).execute();
  await ctx.db.updateTable('jobs').set({ logoId: null }).where('employerId', '=', id).execute();
  await approvedLogos.release(ctx, [id]);
}

/** Every open ad shows the profile, so an edit leaves the approved one in sight until it is approved in turn. */
const lifecycle = defineSubmissionKind('employer', {
  onPublished: showProfile,
  onWithdrawn: hideProfile,
  onTakenDown: hideProfile,
  beforeDelete: hideProfile,
  flags: flagEmployers,
});

/** The columns that tie an ad to its poster's profile, if it names that employer. */
export async function profileLink(
  ctx: Context,
  posterId: string,
  employer: string,
): Promise<Pick<JobRow, 'employerId' | 'logoId'>> {
  const profile = await profileOf(ctx, posterId);
  if (!profile || ![profile.nameKey, profile.approved?.nameKey].includes(foldKey(employer)))
    return { employerId: null, logoId: null };
  return { employerId: profile.id, logoId: profile.approved?.logoId ?? null };
}

const toEmployer = (ctx: Context, row: EmployerRow): Employer => ({
  ...row,
  logoUrl: row.logoId && addressOf(ctx, row.logoId, 'thumb', addressingOf(row)),
});

export async function getEmployer(ctx: Context, viewer: Viewer, id: string): Promise<Employer> {
  const row = await ctx.db.selectFrom('employers').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.approved && !seesUnpublished(viewer, row))
    return toEmployer(ctx, { ...row, ...row.approved, status: 'published', rejectReason: null });
  return toEmployer(ctx, lifecycle.visible(row, viewer));
}

export async function getOwnEmployer(ctx: Context, ownerId: string): Promise<{ employer: Employer | null }> {
  const row = await profileOf(ctx, ownerId);
  return { employer: row ? toEmployer(ctx, row) : null };
}

async function holdingLogo(ctx: Context, row: EmployerRow): Promise<Employer> {
  await lifecycle.setFiles(ctx, row.id, { shown: [row.logoId] });
  return toEmployer(ctx, row);
}

export async function submitEmployer(
  ctx: Context,
  ownerId: string,
  { logoUrl, ...fields }: EmployerInput,
): Promise<Employer> {
  const logoId = await ownImageId(ctx, ownerId, logoUrl, { field: 'logoUrl' });
  const row = await ctx.db
    .insertInto('employers')
    .values({ ...(await lifecycle.begin(ctx, ownerId)), ...fields, nameKey: foldKey(fields.title), logoId })
    .onConflict((conflict) => conflict.column('ownerId').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new ApiError('conflict', 'You have an employer profile already: edit that one');
  return holdingLogo(ctx, row);
}

export async function editEmployer(
  ctx: Context,
  ownerId: string,
  id: string,
  { logoUrl, ...fields }: Partial<EmployerInput>,
): Promise<Employer> {
  const { title } = await lifecycle.beginEdit(ctx, ownerId, id);
  const logoId = await ownImageId(ctx, ownerId, logoUrl, { field: 'logoUrl' });
  const update = ctx.db
    .updateTable('employers')
    .set({ ...fields, nameKey: foldKey(fields.title ?? title), logoId })
    .where('id', '=', id);
  return holdingLogo(ctx, await update.returningAll().executeTakeFirstOrThrow());
}
