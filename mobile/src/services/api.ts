import type { Page } from '@pargar/contract';
import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
  type InfiniteData,
} from '@reduxjs/toolkit/query/react';
import { type Failure, failureOf } from './failure';
import type { ApiRequest } from './request';

export interface ApiExtra {
  send(request: ApiRequest, options: { signal: AbortSignal; held: unknown }): Promise<unknown>;
}

type ApiState = CombinedState<EndpointDefinitions, never, 'api'>;

/** The cached reply that this request would replace: of a list, the page with the same cursor. */
function heldReply(entry: ApiState['queries'][string], { query = {} }: ApiRequest): unknown {
  if (entry?.endpointName !== 'list' || !entry.data) return entry?.data;
  const { pages, pageParams } = entry.data as InfiniteData<unknown, unknown>;
  return pages[pageParams.indexOf(('cursor' in query && query.cursor) || '')];
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (
  request,
  { extra, signal, getState, queryCacheKey = '' },
) => {
  const held = heldReply((getState() as { api: ApiState }).api.queries[queryCacheKey], request);
  try {
    return { data: await (extra as ApiExtra).send(request, { signal, held }) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

export const repliesRestored = createAction<ApiState>('api/restored');

/** Everything read from the server. The hooks type each entry by its contract route. */
export const api = createApi({
  baseQuery,
  // A screen seen earlier must open at once, and offline.
  keepUnusedDataFor: 7 * 24 * 60 * 60,
  extractRehydrationInfo: (action) => (repliesRestored.match(action) ? action.payload : undefined),
  // `send` shares what is unchanged, and a second pass would part the reply from its ETag.
  endpoints: (build) => ({
    read: build.query<unknown, ApiRequest>({ query: (request) => request, structuralSharing: false }),
    list: build.infiniteQuery<Page<unknown>, ApiRequest, string>({
      structuralSharing: false,
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        ...queryArg,
        query: { ...queryArg.query, cursor: pageParam || undefined },
      }),
    }),
  }),
});
