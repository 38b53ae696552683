import type { Route, RouteInput, RouteReply } from '@pargar/contract';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import type { Network } from '../device';
import { watchForStall } from '../device/stall';
import { refusal, RequestError } from './failure';
import { tagged, tagOf } from './replyTags';
import { type ApiRequest, requestOf } from './request';
import type { Session } from './session';

const NOT_MODIFIED = 304;

interface SendOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
  /** The last reply to this read. If it still holds, the server sends no body. */
  held?: unknown;
}

export interface Http {
  /** Rejects with a `RequestError`. */
  send(request: ApiRequest, options?: SendOptions): Promise<unknown>;
  call<R extends Route>(route: R, input: RouteInput<R>, options?: SendOptions): Promise<RouteReply<R>>;
  /** The full form of an address in a reply. */
  resolve(address: string): string;
}

function toRequestError(error: AxiosError, caller: AbortSignal, deadline: AbortSignal): RequestError {
  if (error.response) return refusal(error.response.data);
  if (caller.aborted) return new RequestError({ code: 'cancelled' });
  return new RequestError({ code: deadline.aborted ? 'timeout' : 'offline' });
}

export function createHttp(apiUrl: string, session: Session, network: Network): Http {
  const client = axios.create({
    baseURL: apiUrl,
    paramsSerializer: { indexes: null },
    validateStatus: (status) => status < 300 || status === NOT_MODIFIED,
  });

  async function attempt<Reply>(
    config: AxiosRequestConfig,
    signal = new AbortController().signal,
  ): Promise<AxiosResponse<Reply>> {
    // Not XMLHttpRequest's own time-out: Android reports that as a network error, and iOS counts only silence.
    const deadline = watchForStall(signal);
    try {
      return await client.request<Reply>({ ...config, signal: deadline.signal });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const failed = toRequestError(error, signal, deadline.signal);
      if (['offline', 'timeout', 'unavailable'].includes(failed.failure.code)) network.recheck();
      throw failed;
    } finally {
      deadline.stop();
    }
  }

  function send<Reply>(
    request: ApiRequest,
    { signal, idempotencyKey, held }: SendOptions = {},
  ): Promise<Reply> {
    return session.authorised(request.needsSignIn, async () => {
      const { method, path: url, query: params, body: data } = request;
      const headers = {
        ...session.headers(),
        'Idempotency-Key': idempotencyKey,
        // The phone's HTTP cache outlives a sign-out, so it is given no reply to revalidate.
        'If-None-Match': tagOf(held),
        // Left unset, axios would call a bodiless POST a form.
        ...(data === undefined && { 'Content-Type': false }),
      };
      const response = await attempt<Reply>({ method, url, params, data, headers }, signal);
      if (response.status === NOT_MODIFIED) return held as Reply;
      return tagged(copyWithStructuralSharing(held, response.data), response.headers.etag);
    });
  }

  return {
    send,
    call: (route, input, options) => send(requestOf(route, input), options),
    resolve: (address) => (address.startsWith('/') ? apiUrl + address : address),
  };
}
