import type { Offer, Product, ProductFilters, ProductSummary, SearchedPage } from '@pargar/contract';
import { type AliasedRawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { ProductRow } from '../../db/tables/store';
import { mapPage } from '../../http/paging';
import { type CategoryTrees, categoryTrees } from '../categories/service';
import { addressOf, mediaUrl } from '../media/service';
import {
  addressingOf,
  defineSubmissionKind,
  seesUnpublished,
  SUBMITTED_COLUMNS,
  toSubmitted,
  type Viewer,
} from '../submissions/service';
import { productSearch } from './search';
import { unitsLeft } from './stock';

export const lifecycle = defineSubmissionKind('product', {
  onPublished: productSearch.add,
  onUnpublished: productSearch.remove,
});

const TERMS = ['price', 'onHand', 'reserved', 'fileId'] as const;
const LISTED = [...SUBMITTED_COLUMNS, ...TERMS, 'categoryId', 'imageIds', 'ownerId'] as const;

function termsOf(row: Pick<ProductRow, (typeof TERMS)[number]>): Pick<Offer, 'price' | 'stock' | 'digital'> {
  return { price: row.price, stock: unitsLeft(row), digital: row.fileId !== null };
}

function toSummary(
  ctx: Context,
  categories: CategoryTrees,
  row: Pick<ProductRow, (typeof LISTED)[number]>,
): ProductSummary {
  const [imageId] = row.imageIds;
  return {
    categoryId: row.categoryId,
    categoryName: categories.nameOf(row.categoryId),
    thumbUrl: imageId ? addressOf(ctx, imageId, 'thumb', addressingOf(row)) : null,
    sellerId: row.ownerId,
    ...toSubmitted(row),
    ...termsOf(row),
  };
}

function boughtInOrderId(viewer: Viewer): AliasedRawBuilder<string | null, 'boughtInOrderId'> {
  const orderId = viewer
    ? sql<string | null>`(
        select orders.id from orders join order_items on order_items.order_id = orders.id
        where orders.buyer_id = ${viewer.id} and orders.paid_at is not null
          and products.file_id is not null and order_items.file_id = products.file_id
        limit 1)`
    : sql<string | null>`null`;
  return orderId.as('boughtInOrderId');
}

export async function listProducts(
  ctx: Context,
  filters: ProductFilters,
): Promise<SearchedPage<ProductSummary>> {
  const categories = await categoryTrees(ctx);
  let query = ctx.db.selectFrom('products').select(LISTED).where('status', '=', 'published');
  if (filters.categoryId)
    query = query.where('categoryId', 'in', categories.within('product', filters.categoryId));
  return mapPage(await productSearch.page(ctx, query, filters, ['seq']), (row) =>
    toSummary(ctx, categories, row),
  );
}

export async function getProduct(ctx: Context, viewer: Viewer, id: string): Promise<Product> {
  const query = ctx.db
    .selectFrom('products')
    .innerJoin('users', 'users.id', 'ownerId')
    .selectAll('products')
    .select(['users.displayName', boughtInOrderId(viewer)])
    .where('products.id', '=', id);
  const row = lifecycle.visible(await query.executeTakeFirst(), viewer);
  const isInsider = seesUnpublished(viewer, row);
  return {
    ...toSummary(ctx, await categoryTrees(ctx), row),
    description: row.description,
    images: row.imageIds.map((imageId) => addressOf(ctx, imageId, 'view', addressingOf(row))),
    sellerName: row.displayName,
    file: row.file,
    fileUrl: isInsider && row.fileId ? mediaUrl(row.fileId, 'download') : null,
    inventory: isInsider ? { onHand: row.onHand, reserved: row.reserved } : null,
    boughtInOrderId: row.boughtInOrderId,
  };
}

export async function listOffers({ db }: Context, viewer: Viewer, ids: string[]): Promise<Offer[]> {
  const rows = await db
    .selectFrom('products')
    .select(['id', ...TERMS, boughtInOrderId(viewer)])
    .where('id', 'in', ids)
    .where('status', '=', 'published')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ id: row.id, ...termsOf(row), boughtInOrderId: row.boughtInOrderId }));
}
