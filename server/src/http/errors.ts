import { type ErrorCode, type ErrorReply, errorStatus } from '@pargar/contract';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { sqlState } from '../db/connection';

/** A refusal that the caller is meant to see. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorReply, 'fields' | 'retryAfterSec'> = {},
  ) {
    super(message);
  }
}

/** The row, or a 404 when there is none: `found(await query.executeTakeFirst(), 'job')`. */
export function found<T>(row: T | null | undefined, what: string): T {
  if (row === undefined || row === null) throw new ApiError('not_found', `No such ${what}`);
  return row;
}

// Connection lost, standby, deadlock, out of resources, shut down or timed out: the same request may succeed later.
const passingSqlFault = /^(08|25006|25P03|40|53|57)/;
const lostConnection =
  /ECONN|EPIPE|ETIMEDOUT|UNREACH|ENOTFOUND|EAI_AGAIN|Connection terminated|not queryable|trying to connect/;

function expectedRefusal(error: unknown): ErrorReply | undefined {
  if (error instanceof ApiError) return { code: error.code, message: error.message, ...error.details };
  // Fastify and its plugins mark the faults of a request, such as broken JSON, with a status.
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return { code: error.statusCode === 413 ? 'too_large' : 'invalid_input', message: error.message };
  }
  return undefined;
}

function unexpectedFault(error: unknown): ErrorReply {
  const state = sqlState(error);
  if (state.startsWith('22'))
    return { code: 'invalid_input', message: 'A value is out of range or malformed' };
  if (state === '23503')
    return { code: 'not_found', message: 'Something that this refers to does not exist' };
  if (state === '23505') return { code: 'conflict', message: 'This exists already' };
  const cause = error instanceof Error && 'code' in error ? error.code : error;
  if (passingSqlFault.test(state) || lostConnection.test(String(cause))) {
    return { code: 'unavailable', message: 'The server cannot do this now; try again shortly' };
  }
  return { code: 'internal', message: 'The server failed; the cause is in its log' };
}

/** What the caller is told of `error`. Anything but a planned refusal is logged. */
export function toErrorReply(error: unknown, log: FastifyBaseLogger): ErrorReply {
  const refusal = expectedRefusal(error);
  if (refusal) return refusal;
  log.error({ err: error }, 'request failed');
  return unexpectedFault(error);
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const body = toErrorReply(error, request.log);
  if (body.retryAfterSec) reply.header('retry-after', body.retryAfterSec);
  if (body.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply
    .code(errorStatus[body.code])
    .headers({ 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-store' })
    .send(JSON.stringify(body));
}
