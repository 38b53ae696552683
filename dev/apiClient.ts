import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import { type ErrorReply, pathOf, type Route, type RouteInput, type RouteReply } from '@pargar/contract';

export interface LooseInput {
  params?: object;
  query?: object;
  /** Sent as JSON, unless it is a FormData. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Client {
  /** Any address on the server, with this person's token. */
  fetch(path: string, init?: RequestInit & Pick<LooseInput, 'headers'>): Promise<Response>;
  /** The raw response to a route. */
  send(route: Route, input?: LooseInput): Promise<Response>;
  /** The reply of a route. Throws if it is refused. */
  call<R extends Route>(
    route: R,
    input?: RouteInput<R> & Pick<LooseInput, 'headers'>,
  ): Promise<RouteReply<R>>;
  /** The error of a route. Throws if it succeeds. */
  refusal(route: Route, input?: LooseInput): Promise<ErrorReply & { status: number }>;
}

/** Calls a server over HTTP, as one person. */
export function createClient(url: string, token?: string): Client {
  const request: Client['fetch'] = (path, { headers, ...init } = {}) =>
    fetch(new URL(path, url), {
      redirect: 'manual',
      ...init,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });

  function send(route: Route, { params, query = {}, body, headers }: LooseInput = {}): Promise<Response> {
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
    fetch: request,
    send,
    async call<R extends Route>(route: R, input?: RouteInput<R> & Pick<LooseInput, 'headers'>) {
      const response = await send(route, input as LooseInput);
      const text = await response.text();
      if (!response.ok) throw new Error(`${route.method} ${route.path} answered ${response.status}: ${text}`);
      return (text ? JSON.parse(text) : undefined) as RouteReply<R>;
    },
    async refusal(route: Route, input?: LooseInput) {
      const response = await send(route, input);
      const text = await response.text();
      if (response.ok) throw new Error(`${route.method} ${route.path} was not refused: ${text}`);
      return { status: response.status, ...(JSON.parse(text) as ErrorReply) };
    },
  };
}
