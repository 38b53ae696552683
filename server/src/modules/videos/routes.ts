import { videoRoutes as routes } from '@pargar/contract';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { videoItem } from './item';
import { editVideo, getVideo, listRelatedVideos, listVideos, removeVideo, submitVideo } from './service';

export const videosModule: Module = {
  routes: [
    serve(routes.list, (ctx, { query }) => listVideos(ctx, query)),
    serve(routes.get, (ctx, { user, params }) => getVideo(ctx, user, params.id)),
    serve(routes.related, (ctx, { user, params }) => listRelatedVideos(ctx, user, params.id)),
    serve(routes.create, (ctx, { user, body }) => submitVideo(ctx, user, body)),
    serve(routes.update, (ctx, { user, params, body }) => editVideo(ctx, user, params.id, body)),
    serve(routes.remove, (ctx, { user, params }) => removeVideo(ctx, user.id, params.id)),
  ],
  items: [videoItem],
};
