import type { Route, RouteInput, RouteReply } from '@pargar/contract';
import uuid from 'react-native-uuid';
import type { AppStore } from '../store/openStore';
import { somethingDeleted, writeAnswered, writeSent } from '../store/slices/unansweredWrites';
import { failureOf, isUnanswered, RequestError } from './failure';
import type { Http } from './http';
import { requestOf } from './request';

export type Write = <R extends Route>(route: R, input: RouteInput<R>) => Promise<RouteReply<R>>;

/** The one write path: refused offline, and safe to send again. */
export function createWrite(store: AppStore, http: Http): Write {
  function keyFor(resource: string, request: string): string {
    const earlier = store.getState().unansweredWrites.find((write) => write.request === request);
    if (earlier) return earlier.idempotencyKey;
    const idempotencyKey = uuid.v4();
    store.dispatch(writeSent({ resource, request, idempotencyKey }));
    return idempotencyKey;
  }

  return async (route, input) => {
    if (!store.getState().connection.online) throw new RequestError({ code: 'offline' });
    const resource = route.path.split('/', 2).join('/');
    if (route.method === 'DELETE') store.dispatch(somethingDeleted(resource));
    // Only a POST creates something. A guest's holds a sign-in code, which is not to be stored.
    if (route.method !== 'POST' || route.access === 'guest') return http.call(route, input);

    const idempotencyKey = keyFor(resource, JSON.stringify(requestOf(route, input)));
    try {
      const reply = await http.call(route, input, { idempotencyKey });
      store.dispatch(writeAnswered(idempotencyKey));
      return reply;
    } catch (error) {
      const failure = failureOf(error);
      // These two are refused before the server looks at the key, so they say nothing of an earlier try.
      const turnedAway = failure.code === 'unauthorized' || failure.code === 'rate_limited';
      if (!isUnanswered(failure) && !turnedAway) store.dispatch(writeAnswered(idempotencyKey));
      throw error;
    }
  };
}
