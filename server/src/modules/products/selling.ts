import type { Product, ProductInput } from '@pargar/contract';
import type { Context } from '../../context';
import type { GoodsFileColumns } from '../../db/tables/store';
import type { SignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import { categoryTrees } from '../categories/service';
import { mediaUrl, ownUpload, ownUploadIds } from '../media/service';
import { getProduct, lifecycle } from './catalogue';

const imageIdsOf = (ctx: Context, userId: string, urls: string[]): Promise<string[]> =>
  ownUploadIds(ctx, userId, urls, { field: 'images', kinds: ['image'] });

async function fileColumns(
  ctx: Context,
  userId: string,
  { digital, fileUrl }: Pick<ProductInput, 'digital' | 'fileUrl'>,
): Promise<GoodsFileColumns> {
  if (!digital) return { fileId: null, file: null };
  if (!fileUrl) {
    throw new ApiError('invalid_input', 'A digital product needs its file', {
      fields: { fileUrl: 'required' },
    });
  }
  const { id, name, mime, bytes } = await ownUpload(ctx, userId, fileUrl, {
    field: 'fileUrl',
    kinds: ['pdf', 'document', 'image', 'video'],
  });
  return { fileId: id, file: { name, mime, bytes } };
}

export async function submitProduct(ctx: Context, user: SignedInUser, input: ProductInput): Promise<Product> {
  const { stock, digital, fileUrl, images = [], ...fields } = input;
  (await categoryTrees(ctx)).check('product', fields.categoryId);
  const submission = await lifecycle.begin(ctx, user.id);
  const imageIds = await imageIdsOf(ctx, user.id, images);
  const file = await fileColumns(ctx, user.id, { digital, fileUrl });
  const { id } = await ctx.db
    .insertInto('products')
    .values({ ...submission, ...fields, ...file, imageIds, onHand: stock })
    .returning('id')
    .executeTakeFirstOrThrow();
  await lifecycle.setFiles(ctx, id, { shown: imageIds, guarded: [file.fileId] });
  return getProduct(ctx, user, id);
}

async function resubmit(
  ctx: Context,
  userId: string,
  id: string,
  changes: Partial<Omit<ProductInput, 'stock'>>,
): Promise<void> {
  const { digital, fileUrl, images, ...fields } = changes;
  await lifecycle.beginEdit(ctx, userId, id);
  if (fields.categoryId) (await categoryTrees(ctx)).check('product', fields.categoryId);
  const before = await ctx.db
    .selectFrom('products')
    .select(['imageIds', 'fileId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const imageIds = images ? await imageIdsOf(ctx, userId, images) : before.imageIds;
  const file = await fileColumns(ctx, userId, {
    digital: digital ?? before.fileId !== null,
    fileUrl: fileUrl === undefined ? before.fileId && mediaUrl(before.fileId) : fileUrl,
  });
  await ctx.db
    .updateTable('products')
    .set({ ...fields, ...file, imageIds })
    .where('id', '=', id)
    .execute();
  await lifecycle.setFiles(ctx, id, { shown: imageIds, guarded: [file.fileId] });
}

export async function editProduct(
  ctx: Context,
  user: SignedInUser,
  id: string,
  { stock, ...reviewed }: Partial<ProductInput>,
): Promise<Product> {
  const isRestock = stock !== undefined && Object.keys(reviewed).length === 0;
  await (isRestock ? lifecycle.lockOwn(ctx, user.id, id) : resubmit(ctx, user.id, id, reviewed));
  if (stock !== undefined)
    await ctx.db.updateTable('products').set({ onHand: stock }).where('id', '=', id).execute();
  return getProduct(ctx, user, id);
}
