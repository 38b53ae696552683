import type {
  Material,
  MaterialFilters,
  MaterialInput,
  MaterialSummary,
  SearchedPage,
} from '@pargar/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import type { ReadableColumns } from '../../db/tables/library';
import type { SignedInUser } from '../../http/access';
import { mapPage } from '../../http/paging';
import { type CategoryTrees, categoryTrees } from '../categories/service';
import { ownUpload, READABLE_COLUMNS, readableColumns, toReadable } from '../media/service';
import {
  addressingOf,
  defineSubmissionKind,
  SUBMITTED_COLUMNS,
  toSubmitted,
  type Viewer,
} from '../submissions/service';
import { materialSearch } from './search';

const lifecycle = defineSubmissionKind('material', {
  onPublished: materialSearch.add,
  onUnpublished: materialSearch.remove,
});

const LISTED = [
  ...SUBMITTED_COLUMNS,
  ...READABLE_COLUMNS,
  'categoryId',
  'type',
  'author',
  'ownerId',
] as const;
type ListedRow = Pick<Selectable<Tables['materials']>, (typeof LISTED)[number]>;

function toSummary(ctx: Context, categories: CategoryTrees, row: ListedRow): MaterialSummary {
  return {
    categoryId: row.categoryId,
    categoryName: categories.nameOf(row.categoryId),
    type: row.type,
    author: row.author,
    submitterId: row.ownerId,
    ...toSubmitted(row),
    ...toReadable(ctx, row, addressingOf(row)),
  };
}

export async function listMaterials(
  ctx: Context,
  filters: MaterialFilters,
): Promise<SearchedPage<MaterialSummary>> {
  const { categoryId, field, type } = filters;
  const categories = await categoryTrees(ctx);
  let query = ctx.db.selectFrom('materials').select(LISTED).where('status', '=', 'published');
  if (categoryId) query = query.where('categoryId', 'in', categories.within('material', categoryId));
  if (field) {
    const ofField = categories.all.filter((each) => each.field === field).map(({ id }) => id);
    if (ofField.length === 0) return { items: [], nextCursor: null };
    query = query.where('categoryId', 'in', ofField);
  }
  if (type) query = query.where('type', '=', type);
  return mapPage(await materialSearch.page(ctx, query, filters, ['seq']), (row) =>
    toSummary(ctx, categories, row),
  );
}

export async function getMaterial(ctx: Context, viewer: Viewer, id: string): Promise<Material> {
  const query = ctx.db
    .selectFrom('materials')
    .innerJoin('users', 'users.id', 'ownerId')
    .selectAll('materials')
    .select('users.displayName')
    .where('materials.id', '=', id);
  const row = lifecycle.visible(await query.executeTakeFirst(), viewer);
  const summary = toSummary(ctx, await categoryTrees(ctx), row);
  return { ...summary, description: row.description, submitterName: row.displayName };
}

async function fileColumns(ctx: Context, userId: string, url: string): Promise<ReadableColumns> {
  return readableColumns(await ownUpload(ctx, userId, url, { field: 'fileUrl', kinds: ['pdf', 'document'] }));
}

export async function submitMaterial(
  ctx: Context,
  user: SignedInUser,
  input: MaterialInput,
): Promise<Material> {
  const { fileUrl, ...fields } = input;
  (await categoryTrees(ctx)).check('material', fields.categoryId);
  const submission = await lifecycle.begin(ctx, user.id);
  const file = await fileColumns(ctx, user.id, fileUrl);
  const { id } = await ctx.db
    .insertInto('materials')
    .values({ ...submission, ...fields, ...file })
    .returning('id')
    .executeTakeFirstOrThrow();
  await lifecycle.setFiles(ctx, id, { shown: [file.fileId] });
  return getMaterial(ctx, user, id);
}

export async function editMaterial(
  ctx: Context,
  user: SignedInUser,
  id: string,
  { fileUrl, ...fields }: Partial<MaterialInput>,
): Promise<Material> {
  const { title } = await lifecycle.beginEdit(ctx, user.id, id);
  if (fields.categoryId) (await categoryTrees(ctx)).check('material', fields.categoryId);
  const { fileId } = await ctx.db
    .updateTable('materials')
    .set({ title, ...fields, ...(fileUrl && (await fileColumns(ctx, user.id, fileUrl))) })
    .where('id', '=', id)
    .returning('fileId')
    .executeTakeFirstOrThrow();
  await lifecycle.setFiles(ctx, id, { shown: [fileId] });
  return getMaterial(ctx, user, id);
}

export const removeMaterial = lifecycle.remove;
