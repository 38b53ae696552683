import {
  type Magazine,
  magazineCategoryId,
  magazineFields,
  type MagazineFilters,
  type MagazineInput,
  type MagazineSummary,
  mediaIdOf,
  type SearchedPage,
} from '@pargar/contract';
import { toPersianDigits } from '@pargar/persian';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { sqlState } from '../../db/connection';
import type { Tables } from '../../db/tables';
import { ApiError, found } from '../../http/errors';
import { mapPage } from '../../http/paging';
import { type CategoryTrees, categoryTrees } from '../categories/service';
import {
  defineMediaHolder,
  mediaUrl,
  ownImageId,
  ownUpload,
  READABLE_COLUMNS,
  readableColumns,
  toReadable,
} from '../media/service';
import { magazineSearch } from './search';

const magazineFiles = defineMediaHolder({ type: 'magazine', outlivesUploader: true });

const LISTED = [
  'id',
  'title',
  'field',
  'issueNo',
  'date',
  'coverId',
  'publishedAt',
  ...READABLE_COLUMNS,
] as const;
type MagazineRow = Selectable<Tables['magazines']>;

function toSummary(
  ctx: Context,
  categories: CategoryTrees,
  row: Pick<MagazineRow, (typeof LISTED)[number]>,
): MagazineSummary {
  const { id, title, field, issueNo, date, publishedAt, coverId, fileId } = row;
  const categoryId = magazineCategoryId(field);
  return {
    id,
    ...toReadable(ctx, row, 'plain'),
    title,
    field,
    categoryId,
    categoryName: categories.nameOf(categoryId),
    issueNo,
    date,
    coverUrl: coverId ? mediaUrl(coverId) : mediaUrl(fileId, 'preview'),
    thumbUrl: mediaUrl(coverId ?? fileId, 'thumb'),
    publishedAt,
  };
}

async function toMagazine(ctx: Context, row: MagazineRow): Promise<Magazine> {
  return { ...toSummary(ctx, await categoryTrees(ctx), row), description: row.description };
}

export async function listMagazines(
  ctx: Context,
  filters: MagazineFilters,
): Promise<SearchedPage<MagazineSummary>> {
  const categories = await categoryTrees(ctx);
  let query = ctx.db.selectFrom('magazines').select(LISTED);
  if (filters.field) query = query.where('field', '=', filters.field);
  if (filters.categoryId) {
    const { id } = categories.check('magazine', filters.categoryId);
    query = query.where(
      'field',
      'in',
      magazineFields.filter((field) => magazineCategoryId(field) === id),
    );
  }
  return mapPage(await magazineSearch.page(ctx, query, filters, ['date', 'seq']), (row) =>
    toSummary(ctx, categories, row),
  );
}

export async function getMagazine(ctx: Context, id: string): Promise<Magazine> {
  const row = await ctx.db.selectFrom('magazines').selectAll().where('id', '=', id).executeTakeFirst();
  return toMagazine(ctx, found(row, 'magazine issue'));
}

async function columnsOf(
  ctx: Context,
  moderatorId: string,
  { fileUrl, coverUrl, description = null, ...fields }: MagazineInput,
  current?: MagazineRow,
): Promise<Omit<MagazineRow, 'id' | 'seq' | 'publishedAt'>> {
  const file = await ownUpload(ctx, moderatorId, fileUrl, {
    field: 'fileUrl',
    kinds: ['pdf'],
    currentId: current?.fileId,
  });
  // An issue without a cover of its own gives its first page as `coverUrl`, and an edit may hand that back.
  const ownCoverUrl = coverUrl && mediaIdOf(coverUrl) !== current?.fileId ? coverUrl : null;
  const coverId = await ownImageId(ctx, moderatorId, ownCoverUrl, {
    field: 'coverUrl',
    currentId: current?.coverId,
  });
  const fieldName = (await categoryTrees(ctx)).nameOf(magazineCategoryId(fields.field));
  return {
    ...fields,
    ...readableColumns(file),
    title: `مجلهٔ ${fieldName}، شمارهٔ ${toPersianDigits(String(fields.issueNo))}`,
    description,
    coverId: coverId ?? null,
    publishedBy: moderatorId,
  };
}

async function save(ctx: Context, write: Promise<MagazineRow>): Promise<Magazine> {
  const row = await write.catch((error: unknown) => {
    if (sqlState(error) !== '23505') throw error;
    throw new ApiError('invalid_input', 'This field has an issue with that number', {
      fields: { issueNo: 'taken' },
    });
  });
  await magazineFiles.hold(ctx, row.id, [row.fileId, row.coverId], 'public');
  await magazineSearch.add(ctx, row);
  return toMagazine(ctx, row);
}

export async function publishMagazine(
  ctx: Context,
  moderatorId: string,
  input: MagazineInput,
): Promise<Magazine> {
  const values = { ...(await columnsOf(ctx, moderatorId, input)), publishedAt: ctx.clock.iso() };
  return save(ctx, ctx.db.insertInto('magazines').values(values).returningAll().executeTakeFirstOrThrow());
}

export async function editMagazine(
  ctx: Context,
  moderatorId: string,
  id: string,
  changes: Partial<MagazineInput>,
): Promise<Magazine> {
  const locked = ctx.db.selectFrom('magazines').selectAll().where('id', '=', id).forUpdate();
  const current = found(await locked.executeTakeFirst(), 'magazine issue');
  const { field, issueNo, date, description, coverUrl, fileUrl } = await toMagazine(ctx, current);
  const input = { field, issueNo, date, description, coverUrl, fileUrl, ...changes };
  const update = ctx.db.updateTable('magazines').set(await columnsOf(ctx, moderatorId, input, current));
  return save(ctx, update.where('id', '=', id).returningAll().executeTakeFirstOrThrow());
}

export async function removeMagazine(ctx: Context, id: string): Promise<void> {
  const deletion = ctx.db.deleteFrom('magazines').where('id', '=', id).returning('id');
  found(await deletion.executeTakeFirst(), 'magazine issue');
  await magazineFiles.release(ctx, [id]);
}
