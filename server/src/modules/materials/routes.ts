import { materialRoutes as routes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { materialItem } from './item';
import { editMaterial, getMaterial, listMaterials, removeMaterial, submitMaterial } from './service';

export const materialsModule: Module = {
  routes: [
    serve(routes.list, (ctx, { query }) => listMaterials(ctx, query)),
    serve(routes.get, (ctx, { user, params }) => getMaterial(ctx, user, params.id)),
    serve(routes.create, (ctx, { user, body }) => submitMaterial(ctx, user, body)),
    serve(routes.update, (ctx, { user, params, body }) => editMaterial(ctx, user, params.id, body)),
    serve(routes.remove, (ctx, { user, params }) => removeMaterial(ctx, user.id, params.id)),
  ],
  items: [materialItem],
};
