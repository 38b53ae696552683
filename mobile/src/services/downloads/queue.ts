import type { Unsubscribe } from '../../device';
import type { AppStore } from '../../store/openStore';
import { bytesReceived } from '../../store/slices/downloadProgress';
import {
  type Download,
  downloadFailed,
  type DownloadFailure,
  downloadMoved,
  selectCurrentDownload,
} from '../../store/slices/downloads';
import type { CoreServices } from '../coreServices';
import { createNotifier } from './notifier';
import { transfer } from './transfer';

/** The waits between tries that bring nothing. Together they outlast a tunnel or a change of network. */
const RETRY_DELAYS_MS = [1_000, 3_000, 8_000, 20_000, 30_000];

/** Ends early on an abort, or when the server is reachable again. */
const pause = (store: AppStore, ms: number, signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    let online = store.getState().connection.online;
    const timer = setTimeout(end, ms);
    const unsubscribe = store.subscribe(() => {
      const wasOnline = online;
      online = store.getState().connection.online;
      if (online && !wasOnline) end();
    });
    function end(): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', end);
      resolve();
    }
    signal.addEventListener('abort', end);
  });

export interface Queue {
  /** Works through the store's active downloads, oldest first and one at a time, until stopped. */
  run(): Unsubscribe;
  /** Runs work on a download's files while nothing else writes to them. */
  exclusively(id: string, work: () => Promise<void>): Promise<void>;
}

export function createQueue(core: CoreServices): Queue {
  const { store, device } = core;
  const notifier = createNotifier(core);
  const turns = new Map<string, Promise<void>>();
  let current: { id: string; controller: AbortController } | null = null;
  let running = false;

  function exclusively(id: string, work: () => Promise<void>): Promise<void> {
    const turn = (turns.get(id) ?? Promise.resolve()).then(work, work);
    turns.set(id, turn);
    return turn;
  }

  async function transferWithRetries(
    download: Download,
    signal: AbortSignal,
  ): Promise<'done' | DownloadFailure> {
    let fruitlessTries = 0;
    let shownPercent = -1;
    function onProgress(bytes: number): void {
      const percent = Math.floor((100 * bytes) / download.bytes);
      if (signal.aborted || percent === shownPercent) return;
      shownPercent = percent;
      store.dispatch(bytesReceived({ id: download.id, bytes }));
      notifier.progress(download);
    }
    for (;;) {
      const outcome = await transfer(core, download, {
        signal,
        onProgress,
        onChunkKept: () => (fruitlessTries = 0),
      });
      const delay = RETRY_DELAYS_MS[fruitlessTries++];
      if (outcome !== 'network' || signal.aborted || delay === undefined) return outcome;
      device.network.recheck();
      await pause(store, delay, signal);
    }
  }

  async function work(download: Download, signal: AbortSignal): Promise<void> {
    const { id } = download;
    if (signal.aborted) return;
    store.dispatch(downloadMoved({ id, state: 'running' }));
    notifier.progress(download);
    const outcome = await transferWithRetries(download, signal);
    if (signal.aborted) return;
    if (outcome === 'network' && !store.getState().connection.online) {
      store.dispatch(downloadMoved({ id, state: 'queued' }));
      return;
    }
    store.dispatch(
      outcome === 'done' ? downloadMoved({ id, state: 'done' }) : downloadFailed({ id, failure: outcome }),
    );
    notifier.ended(download, outcome);
  }

  function advance(): void {
    const state = store.getState();
    const next = running ? selectCurrentDownload(state) : undefined;
    if (current) {
      if (current.id !== next?.id) current.controller.abort();
    } else if (next && state.connection.online) {
      const controller = new AbortController();
      current = { id: next.id, controller };
      void exclusively(next.id, () => work(next, controller.signal)).finally(() => {
        current = null;
        advance();
        if (!current) notifier.idle();
      });
    }
  }

  return {
    exclusively,
    run() {
      running = true;
      const unsubscribe = store.subscribe(advance);
      advance();
      return () => {
        running = false;
        unsubscribe();
        advance();
      };
    },
  };
}
