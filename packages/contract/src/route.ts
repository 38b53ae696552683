import type { z } from 'zod';

/**
 * Who may call a route. `guest` is anyone, and `member` anyone signed in. `team` and `moderator` each need
 * that very role. Rules about one item, such as "only its owner", belong to the server's services.
 */
export type Access = 'guest' | 'member' | 'team' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` is a key of `params`. */
  path: `/${string}`;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without it the route answers 204. It must hold no transform. */
  reply?: z.ZodType;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export type RequestPart = 'params' | 'query' | 'body';

type Sent<R, Part extends RequestPart> =
  R extends Record<Part, infer Schema extends z.ZodType>
    ? Record<never, never> extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : Partial<Record<Part, undefined>>;

/** What a caller passes: `{ params, query, body }`, each only where the route needs it. */
export type RouteInput<R extends Route> = Sent<R, 'params'> & Sent<R, 'query'> & Sent<R, 'body'>;

/** One part of a request as the server's handler sees it, after trimming and defaults. */
export type RoutePart<R extends Route, Part extends RequestPart> =
  R extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type RouteReply<R extends Route> = R extends { reply: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : void;

/** The route's path with its `:name` parts filled in. */
export function pathOf(route: Route, params: object = {}): string {
  const values = new Map<string, unknown>(Object.entries(params));
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values.get(name))));
}
