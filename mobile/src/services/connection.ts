import { AppState } from 'react-native';
import type { Unsubscribe } from '../device';
import { reachabilityChanged, serverDataChanged } from '../store/slices/connection';
import type { CoreServices } from './coreServices';

/** Tracks whether the server answers, and has screens refresh when the app returns to the front. */
export function watchConnection({ device, store }: CoreServices): Unsubscribe {
  const stopVerdicts = device.network.subscribe((online) => store.dispatch(reachabilityChanged(online)));
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    device.network.recheck();
    store.dispatch(serverDataChanged());
  });
  return () => {
    stopVerdicts();
    foreground.remove();
  };
}
