import { AppState } from 'react-native';
import type { Unsubscribe } from '../device';
import { reachabilityChanged, serverDataChanged } from '../store/slices/connection';
import type { CoreServices } from './coreServices';
import { refreshUser } from './currentUser';

/** Tracks whether the server answers, and catches up when the app returns to the front. */
export function watchConnection(core: CoreServices): Unsubscribe {
  const { device, store } = core;
  let userIsFresh = false;

  async function catchUp(): Promise<void> {
    if (userIsFresh) return;
    userIsFresh = true;
    userIsFresh = await refreshUser(core);
  }

  const stopVerdicts = device.network.subscribe((online) => {
    store.dispatch(reachabilityChanged(online));
    if (!online) return;
    void core.finishSignOuts();
    void catchUp();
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
