import { transcode } from 'node:buffer';
import type { Route, RoutePart, RouteReply } from '@pargar/contract';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { type Context, transaction } from '../context';
import type { SignedInUser } from './access';
import { writeOnce } from './idempotency';
import { limitRate, type RateLimit } from './rateLimit';
import { parseInput, parseQuery, shapeReply } from './validation';

/** A request that has passed its route's access rule and schemas. */
export interface Input<R extends Route> {
  params: RoutePart<R, 'params'>;
  query: RoutePart<R, 'query'>;
  body: RoutePart<R, 'body'>;
  user: R['access'] extends 'guest' ? SignedInUser | null : SignedInUser;
  ip: string;
}

export interface ServedRoute {
  route: Route;
  /** Whether a suspended member may call it. */
  openToSuspended: boolean;
  /** Present on a route that writes its own reply. */
  rawOptions?: RouteShorthandOptions;
  handle(ctx: Context, request: FastifyRequest, reply: FastifyReply): Promise<unknown>;
}

interface ServeOptions {
  /** Counted for each member, or for each address among guests. */
  rateLimit?: RateLimit;
  /**
   * A write runs in one transaction and honours Idempotency-Key. Turn both off for a handler that waits on a
   * gateway, or whose changes must outlast its own refusal.
   */
  transaction?: false;
  openToSuspended?: true;
}

const JSON_HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'x-content-type-options': 'nosniff',
  // A phone's HTTP cache outlives a sign-out. The app keeps replies itself, and sends their ETags.
  'cache-control': 'no-store',
};

/** On Persian text, four times as fast as `Buffer.from`. */
const utf8Of = (json: string): Buffer => transcode(Buffer.from(json, 'utf16le'), 'utf16le', 'utf8');

function inputOf<R extends Route>(route: R, request: FastifyRequest): Input<R> {
  return {
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseQuery(route.query, request.query),
    body: route.body && parseInput(route.body, request.body),
    user: request.user,
    ip: request.ip,
  } as Input<R>;
}

/** Serves a route of the contract as JSON. */
export function serve<R extends Route>(
  route: R,
  handler: (ctx: Context, input: Input<R>) => Promise<RouteReply<R>> | RouteReply<R>,
  options: ServeOptions = {},
): ServedRoute {
  const isRead = route.method === 'GET';

  async function answer(ctx: Context, input: Input<R>): Promise<string | null> {
    if (options.rateLimit) await limitRate(ctx, options.rateLimit, input.user?.id ?? input.ip);
    const result = await handler(ctx, input);
    return route.reply ? JSON.stringify(shapeReply(route.reply, result)) : null;
  }

  function write(ctx: Context, input: Input<R>, request: FastifyRequest): Promise<string | null> {
    const key = request.headers['idempotency-key'];
    if (typeof key !== 'string' || !request.user) return answer(ctx, input);
    const attempt = { userId: request.user.id, key, request: [route.method, request.url, input.body] };
    return writeOnce(ctx, attempt, () => answer(ctx, input));
  }

  return {
    route,
    openToSuspended: options.openToSuspended ?? isRead,
    async handle(ctx, request, reply) {
      const input = inputOf(route, request);
      const json = await (isRead || options.transaction === false
        ? answer(ctx, input)
        : transaction(ctx, (inner) => write(inner, input, request)));
      if (json === null) return reply.code(204).header('cache-control', 'no-store').send();
      // As bytes, or the ETag, the length and the socket would each encode the text again.
      return reply.headers(JSON_HEADERS).send(utf8Of(json));
    },
  };
}

/**
 * Serves what is not JSON in and JSON out: an upload, a file or a web page. Access and input are checked as
 * usual, and Helmet's headers are set; the handler makes the reply, outside any transaction.
 */
export function serveRaw<const R extends Route>(
  route: R,
  handler: (ctx: Context, input: Input<R>, request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
  rawOptions: RouteShorthandOptions = {},
): ServedRoute {
  return {
    route,
    rawOptions,
    openToSuspended: route.method === 'GET',
    handle: async (ctx, request, reply) => handler(ctx, inputOf(route, request), request, reply),
  };
}
