import { productRoutes as routes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { getProduct, lifecycle, listOffers, listProducts } from './catalogue';
import { productItem } from './item';
import { sealPage } from './sealPage';
import { editProduct, submitProduct } from './selling';

export const productsModule: Module = {
  routes: [
    serve(routes.list, (ctx, { query }) => listProducts(ctx, query)),
    serve(routes.offers, async (ctx, { user, query }) => ({ offers: await listOffers(ctx, user, query.id) })),
    serve(routes.get, (ctx, { user, params }) => getProduct(ctx, user, params.id)),
    serve(routes.create, (ctx, { user, body }) => submitProduct(ctx, user, body)),
    serve(routes.update, (ctx, { user, params, body }) => editProduct(ctx, user, params.id, body)),
    serve(routes.remove, (ctx, { user, params }) => lifecycle.remove(ctx, user.id, params.id)),
    sealPage,
  ],
  items: [productItem],
};
