import { RIALS_PER_TOMAN } from '@pargar/persian';
import { z } from 'zod';
import { categoryId } from './categories';
import { limits } from './limits';
import { mediaFile, uploadUrl } from './media';
import { queryList } from './query';
import { defineRoute } from './route';
import { searchableQuery, searchedPageOf } from './search';
import { submitted } from './submissions';
import { id, idParams, line, rials, text } from './values';

export const unitsOnHand = z.int().min(0).max(limits.stock);

export const productInput = z.object({
  categoryId,
  title: line(limits.titleLength),
  description: text(limits.descriptionLength),
  /** Shipping included. */
  price: rials.min(RIALS_PER_TOMAN),
  /** The units that the seller has, reserved ones included. Without it there is no limit. */
  stock: unitsOnHand.nullish(),
  digital: z.boolean(),
  /** Required of a digital product. */
  fileUrl: uploadUrl.nullish(),
  images: z.array(uploadUrl).max(limits.productImages).optional(),
});
export type ProductInput = z.infer<typeof productInput>;

export const fileFacts = mediaFile.pick({ name: true, mime: true, bytes: true });
export type FileFacts = z.infer<typeof fileFacts>;

export const productSummary = submitted.extend({
  categoryId,
  categoryName: z.string(),
  price: rials,
  /** The units that can still be ordered, or `null` for no limit. */
  stock: z.int().nullable(),
  digital: z.boolean(),
  thumbUrl: z.string().nullable(),
  sellerId: id,
});
export type ProductSummary = z.infer<typeof productSummary>;

export const product = productSummary.extend({
  description: z.string(),
  images: z.array(z.string()),
  sellerName: z.string(),
  file: fileFacts.nullable(),
  /** For the seller and moderators. A buyer downloads from their order. */
  fileUrl: z.string().nullable(),
  /** For the seller and moderators. */
  inventory: z.object({ onHand: z.int().nullable(), reserved: z.int() }).nullable(),
  /** The order in which the caller has already paid for this very file. */
  boughtInOrderId: id.nullable(),
});
export type Product = z.infer<typeof product>;

/** The terms on which a product is on sale now. */
export const offer = product.pick({
  id: true,
  price: true,
  stock: true,
  digital: true,
  boughtInOrderId: true,
});
export type Offer = z.infer<typeof offer>;

const productFilters = searchableQuery.extend({ categoryId: categoryId.optional() });
export type ProductFilters = z.infer<typeof productFilters>;

export const productRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/products',
    access: 'guest',
    query: productFilters,
    reply: searchedPageOf(productSummary),
  }),
  /** Checks a cart. A product that is no longer on sale is left out. */
  offers: defineRoute({
    method: 'GET',
    path: '/products/offers',
    access: 'guest',
    query: z.object({ id: queryList(id) }),
    reply: z.object({ offers: z.array(offer) }),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/products/:id',
    access: 'guest',
    params: idParams,
    reply: product,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/products',
    access: 'member',
    body: productInput,
    reply: product,
  }),
  /** A change of `stock` alone needs no review. */
  update: defineRoute({
    method: 'PATCH',
    path: '/products/:id',
    access: 'member',
    params: idParams,
    body: productInput.partial(),
    reply: product,
  }),
  remove: defineRoute({ method: 'DELETE', path: '/products/:id', access: 'member', params: idParams }),
  /** A web page. */
  trustSeal: defineRoute({ method: 'GET', path: '/trust-seal', access: 'guest' }),
};
