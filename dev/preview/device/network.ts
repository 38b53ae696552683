import type { Network } from '../../../mobile/src/device';
import { createEmitter } from '../../../mobile/src/device/subscription';

const RECHECK_MS = { online: 60_000, offline: 3_000 };
const TIMEOUT_MS = 15_000;

export function createNetwork(apiUrl: string): Network {
  const verdicts = createEmitter<boolean>();
  let timer: number | undefined;
  let latest = 0;

  async function check(): Promise<void> {
    const attempt = ++latest;
    window.clearTimeout(timer);
    const online = await fetch(`${apiUrl}/health`, {
      cache: 'no-store',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).then(
      ({ status }) => status === 204,
      () => false,
    );
    if (attempt !== latest) return;
    timer = window.setTimeout(check, online ? RECHECK_MS.online : RECHECK_MS.offline);
    verdicts.emit(online);
  }

  window.addEventListener('online', check);
  window.addEventListener('offline', check);
  return {
    subscribe(listener) {
      void check();
      return verdicts.subscribe(listener);
    },
    recheck: () => void check(),
  };
}
