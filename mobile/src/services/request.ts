import { pathOf, type Route, type RouteInput } from '@pargar/contract';

/** One call, as plain data: it is also the cache key of a read. */
export interface ApiRequest {
  method: Route['method'];
  /** The route's path with its `:name` parts. */
  pattern: string;
  path: string;
  needsSignIn: boolean;
  query?: object;
  body?: unknown;
}

export function requestOf<R extends Route>(route: R, input: RouteInput<R>): ApiRequest {
  const { params, query, body } = input as { params?: object; query?: object; body?: unknown };
  return {
    method: route.method,
    pattern: route.path,
    path: pathOf(route, params),
    needsSignIn: route.access !== 'guest',
    query,
    body,
  };
}
