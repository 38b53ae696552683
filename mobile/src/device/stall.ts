export const STALL_MS = 20_000;

export interface StallWatch {
  /** Aborts with the given signal, or when nothing has moved for 20 s. */
  signal: AbortSignal;
  moved(): void;
  stop(): void;
}

export function watchForStall(outer: AbortSignal): StallWatch {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, STALL_MS);
  if (outer.aborted) abort();
  outer.addEventListener('abort', abort);
  return {
    signal: controller.signal,
    moved() {
      clearTimeout(timer);
      timer = setTimeout(abort, STALL_MS);
    },
    stop() {
      clearTimeout(timer);
      outer.removeEventListener('abort', abort);
    },
  };
}
