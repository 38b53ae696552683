import { magazineRoutes as routes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { magazineItem } from './item';
import { editMagazine, getMagazine, listMagazines, removeMagazine, publishMagazine } from './service';

export const magazinesModule: Module = {
  routes: [
    serve(routes.list, (ctx, { query }) => listMagazines(ctx, query)),
    serve(routes.get, (ctx, { params }) => getMagazine(ctx, params.id)),
    serve(routes.create, (ctx, { user, body }) => publishMagazine(ctx, user.id, body)),
    serve(routes.update, (ctx, { user, params, body }) => editMagazine(ctx, user.id, params.id, body)),
    serve(routes.remove, (ctx, { params }) => removeMagazine(ctx, params.id)),
  ],
  items: [magazineItem],
};
