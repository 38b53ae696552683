import type { Page } from '@pargar/contract';
import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import { type Failure, failureOf } from './failure';
import type { ApiRequest } from './request';

export interface ApiExtra {
  send(request: ApiRequest, options: { signal: AbortSignal }): Promise<unknown>;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (request, { extra, signal }) => {
  try {
    return { data: await (extra as ApiExtra).send(request, { signal }) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

export const repliesRestored = createAction<CombinedState<EndpointDefinitions, never, 'api'>>('api/restored');

/** Everything read from the server. The hooks type each entry by its contract route. */
export const api = createApi({
  baseQuery,
  // A screen seen earlier must open at once, and offline.
  keepUnusedDataFor: 7 * 24 * 60 * 60,
  extractRehydrationInfo: (action) => (repliesRestored.match(action) ? action.payload : undefined),
  endpoints: (build) => ({
    read: build.query<unknown, ApiRequest>({ query: (request) => request }),
    list: build.infiniteQuery<Page<unknown>, ApiRequest, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        ...queryArg,
        query: { ...queryArg.query, cursor: pageParam || undefined },
      }),
    }),
  }),
});
