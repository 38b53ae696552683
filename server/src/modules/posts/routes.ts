import { postRoutes as routes } from '@pargar/contract';
import { DAY } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { postItem } from './item';
import { getPost, listFeed, listPosts } from './reading';
import { createPost, deletePost } from './writing';

export const postsModule: Module = {
  routes: [
    serve(routes.feed, (ctx, { user, query }) => listFeed(ctx, user, query)),
    serve(routes.list, (ctx, { user, query }) => listPosts(ctx, user, query)),
    serve(routes.get, (ctx, { user, params }) => getPost(ctx, user, params.id)),
    serve(routes.create, (ctx, { user, body }) => createPost(ctx, user.id, body), {
      rateLimit: { name: 'posts', max: 100, perMs: DAY },
    }),
    serve(routes.remove, (ctx, { user, params }) => deletePost(ctx, { id: params.id, authorId: user.id })),
  ],
  items: [postItem],
};
