import { type ErrorCode, errorReply, type FieldReasons } from '@pargar/contract';

/** The server's codes, and the ways in which a request gets no answer from it. */
export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

export interface Failure {
  code: FailureCode;
  fields?: FieldReasons;
  retryAfterSec?: number;
}

export class RequestError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(`Request failed: ${failure.code}`);
    this.failure = failure;
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof RequestError ? error.failure : { code: 'internal' };
}

/** A body that is not our error reply came from a proxy standing in for a server that is down. */
export function refusal(body: unknown): RequestError {
  const reply = errorReply.safeParse(body);
  if (!reply.success) return new RequestError({ code: 'unavailable' });
  const { message, ...failure } = reply.data;
  return new RequestError(failure);
}

const UNANSWERED: FailureCode[] = ['offline', 'timeout', 'cancelled', 'unavailable', 'internal'];

/** Whether the server may have carried the request out all the same. */
export function isUnanswered({ code }: Failure): boolean {
  return UNANSWERED.includes(code);
}

/** Whether the item no longer exists for this user, so that a copy of it must not be shown. */
export function isGone({ code }: Failure): boolean {
  return code === 'not_found' || code === 'forbidden' || code === 'account_suspended';
}
