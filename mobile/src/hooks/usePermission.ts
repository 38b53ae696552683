import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type PermissionName, useDevice } from '../device';

export interface Permission {
  denied: boolean;
  /** Asks if the question is still open, and resolves to whether it is granted. */
  request(): Promise<boolean>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDevice();
  const [denied, setDenied] = useState(false);

  // The user may have been to the phone's settings meanwhile.
  useEffect(() => {
    async function check(): Promise<void> {
      const state = await permissions.check(name);
      if (state !== 'undecided') setDenied(state === 'denied');
    }
    void check();
    const watching = AppState.addEventListener('change', (state) => state === 'active' && void check());
    return () => watching.remove();
  }, [permissions, name]);

  return {
    denied,
    async request() {
      const granted = (await permissions.request(name)) === 'granted';
      setDenied(!granted);
      return granted;
    },
  };
}
