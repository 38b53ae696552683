import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** False while the app is in the background. */
export const useAppActive = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
