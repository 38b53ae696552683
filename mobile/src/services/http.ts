import type { Route, RouteInput, RouteReply } from '@pargar/contract';
import axios, { AxiosError, isAxiosError } from 'axios';
import type { Network } from '../device';
import { refusal, RequestError } from './failure';
import { type ApiRequest, requestOf } from './request';
import type { Session } from './session';

export const REQUEST_TIMEOUT_MS = 20_000;

interface SendOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

export interface Http {
  /** Rejects with a `RequestError`. */
  send(request: ApiRequest, options?: SendOptions): Promise<unknown>;
  call<R extends Route>(route: R, input: RouteInput<R>, options?: SendOptions): Promise<RouteReply<R>>;
  /** The full form of an address in a reply. */
  resolve(address: string): string;
}

function toRequestError(error: AxiosError): RequestError {
  if (error.response) return refusal(error.response.data);
  if (error.code === AxiosError.ERR_CANCELED) return new RequestError({ code: 'cancelled' });
  return new RequestError({ code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline' });
}

export function createHttp(apiUrl: string, session: Session, network: Network): Http {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use((config) => {
    config.headers.set(session.headers());
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const failed = toRequestError(error);
    if (['offline', 'timeout', 'unavailable'].includes(failed.failure.code)) network.recheck();
    throw failed;
  });

  function send<Reply>(request: ApiRequest, { signal, idempotencyKey }: SendOptions = {}): Promise<Reply> {
    return session.authorised(request.needsSignIn, async () => {
      const response = await client.request<Reply>({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        // Left unset, axios would call a bodiless POST a form.
        headers: {
          'Idempotency-Key': idempotencyKey,
          ...(request.body === undefined && { 'Content-Type': false }),
        },
        signal,
      });
      return response.data;
    });
  }

  return {
    send,
    call: (route, input, options) => send(requestOf(route, input), options),
    resolve: (address) => (address.startsWith('/') ? apiUrl + address : address),
  };
}
