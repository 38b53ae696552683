import { accountRoutes } from '@pargar/contract';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../device';
import { reachabilityChanged, serverDataChanged } from '../store/slices/connection';
import { userLoaded } from '../store/slices/session';
import type { CoreServices } from './coreServices';

/** Tracks whether the server answers, and catches up when the app returns to the front. */
export function watchConnection({ device, store, http, session }: CoreServices): Unsubscribe {
  let userIsFresh = false;

  // A role, a suspension or a name may have changed elsewhere.
  async function refreshUser(): Promise<void> {
    const token = session.token();
    if (userIsFresh || token === null) return;
    userIsFresh = true;
    const user = await http.call(accountRoutes.me, {}).catch(() => null);
    userIsFresh = user !== null;
    if (user && token === session.token()) store.dispatch(userLoaded(user));
  }

  const stopVerdicts = device.network.subscribe((online) => {
    store.dispatch(reachabilityChanged(online));
    if (online) void refreshUser();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    userIsFresh = false;
    device.network.recheck();
    store.dispatch(serverDataChanged());
  });
  return () => {
    stopVerdicts();
    foreground.remove();
  };
}
