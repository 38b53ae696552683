import type { Route, RouteInput, RouteReply } from '@pargar/contract';
import { api } from '../services/api';
import { requestOf } from '../services/request';
import { type LoadState, type ReadOptions, refetchOnMount, useLoadState } from './useLoadState';

/** One reply of a route: the saved copy at once, then the server's. */
export function useRead<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions = {},
): LoadState<RouteReply<R>> {
  const result = api.useReadQuery(requestOf(route, input), {
    skip: options.skip,
    ...refetchOnMount(options),
  });
  return useLoadState(result, options) as LoadState<RouteReply<R>>;
}
