import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import { type ErrorReply, pathOf, type Route, type RouteInput, type RouteReply } from '@pargar/contract';

export interface LooseInput {
  params?: object;
  query?: object;
  /** Sent as JSON, unless it is a FormData. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls a server over HTTP, as one person. */
export function createClient(url: string, token?: string) {
  const request = (path: string, { headers, ...init }: RequestInit & Pick<LooseInput, 'headers'> = {}) =>
    fetch(new URL(path, url), {
      redirect: 'manual',
      ...init,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });

  function send(route: Route, { params, query = {}, body, headers }: LooseInput = {}) {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = stringify(Object.fromEntries(given) as ParsedUrlQueryInput);
    const path = pathOf(route, params) + (search && `?${search}`);
    const { method } = route;
    return body === undefined || body instanceof FormData
      ? request(path, { method, headers, body })
      : request(path, {
          method,
          headers: { 'content-type': 'application/json', ...headers },
          body: JSON.stringify(body),
        });
  }

  return {
    /** Any address on the server, with this person's token. */
    fetch: request,
    /** The raw response to a route. */
    send,
    /** The reply of a route. Throws if it is refused. */
    async call<R extends Route>(route: R, input?: RouteInput<R> & Pick<LooseInput, 'headers'>) {
      const response = await send(route, input as LooseInput);
      const text = await response.text();
      if (!response.ok) throw new Error(`${route.method} ${route.path} answered ${response.status}: ${text}`);
      return (text ? JSON.parse(text) : undefined) as RouteReply<R>;
    },
    /** The error of a route. Throws if it succeeds. */
    async refusal(route: Route, input?: LooseInput) {
      const response = await send(route, input);
      const text = await response.text();
      if (response.ok) throw new Error(`${route.method} ${route.path} was not refused: ${text}`);
      return { status: response.status, ...(JSON.parse(text) as ErrorReply) };
    },
  };
}

export type Client = ReturnType<typeof createClient>;
