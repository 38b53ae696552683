import type { Network } from './network';
import { createEmitter } from './subscription';

const RECHECK_MS = { online: 60_000, offline: 4_000 };
const TIMEOUT_MS = 15_000;

async function answers(apiUrl: string): Promise<boolean> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    // A captive portal or an operator's top-up page answers 200, never 204.
    return (await fetch(`${apiUrl}/health`, { signal: deadline.signal })).status === 204;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** Polls our own server. Call `recheck` whenever the connection may have changed. */
export function createReachability(apiUrl: string): Network {
  const verdicts = createEmitter<boolean>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let started = 0;
  let reported = 0;

  async function recheck(): Promise<void> {
    const attempt = ++started;
    const online = await answers(apiUrl);
    if (attempt < reported) return;
    reported = attempt;
    if (timer) clearTimeout(timer);
    timer = setTimeout(recheck, online ? RECHECK_MS.online : RECHECK_MS.offline);
    verdicts.emit(online);
  }

  return {
    subscribe(listener) {
      void recheck();
      return verdicts.subscribe(listener);
    },
    recheck: () => void recheck(),
  };
}
