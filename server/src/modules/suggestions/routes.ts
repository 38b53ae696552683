import { suggestionRoutes as routes } from '@pargar/contract';
import { DAY } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import {
  countUnreadSuggestions,
  listOwnSuggestions,
  listSuggestionQueue,
  reviewSuggestion,
  suggest,
} from './service';

export const suggestionsModule: Module = {
  routes: [
    serve(routes.create, (ctx, { user, body }) => suggest(ctx, user.id, body.text), {
      rateLimit: { name: 'suggestions', max: 30, perMs: DAY },
    }),
    serve(routes.mine, (ctx, { user, query }) => listOwnSuggestions(ctx, user.id, query)),
    serve(routes.queue, (ctx, { query }) => listSuggestionQueue(ctx, query)),
    serve(routes.review, (ctx, { user, params, body }) =>
      reviewSuggestion(ctx, user.id, params.id, body.answer),
    ),
  ],
  waiting: { suggestions: countUnreadSuggestions },
};
