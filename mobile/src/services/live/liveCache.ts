import type { Page, Route, RouteInput, RouteReply } from '@pargar/contract';
import type { AppStore } from '../../store/openStore';
import { api } from '../api';
import type { ItemOf } from '../cachePatches';
import { requestOf } from '../request';

// A request that is under way when an event arrives may predate it, and its reply replaces the cached one.
// So a change is made again after such a request, and a refetch waits for it.

const ANEW = { subscribe: false, forceRefetch: true };

// Asking on behalf of a guest would open the sign-in screen.
const isSignedIn = (store: AppStore): boolean => store.getState().session.signedIn;

export interface LiveList<Item> {
  /** Undefined while the list is not cached. */
  pages(): Page<Item>[] | undefined;
  /** `change` may run twice. */
  patch(change: (pages: Page<Item>[]) => void): void;
  refetch(): Promise<void>;
}

export function liveList<R extends Route>(
  store: AppStore,
  route: R,
  input: RouteInput<R>,
): LiveList<ItemOf<R>> {
  type Pages = Page<ItemOf<R>>[];
  const request = requestOf(route, input);
  const running = (): PromiseLike<unknown> | undefined =>
    store.dispatch(api.util.getRunningQueryThunk('list', request));
  return {
    pages: () => api.endpoints.list.select(request)(store.getState()).data?.pages as Pages | undefined,
    patch(change) {
      const apply = (): unknown =>
        store.dispatch(api.util.updateQueryData('list', request, ({ pages }) => change(pages as Pages)));
      apply();
      void running()?.then(apply);
    },
    async refetch() {
      await running();
      if (isSignedIn(store)) await store.dispatch(api.endpoints.list.initiate(request, ANEW));
    },
  };
}

export async function refetchReply<R extends Route>(
  store: AppStore,
  route: R,
  input: RouteInput<R>,
): Promise<RouteReply<R> | undefined> {
  const request = requestOf(route, input);
  await store.dispatch(api.util.getRunningQueryThunk('read', request));
  if (!isSignedIn(store)) return undefined;
  return (await store.dispatch(api.endpoints.read.initiate(request, ANEW))).data as RouteReply<R> | undefined;
}
