import { mediaIdOf, type Readable } from '@pargar/contract';
import type { Unsubscribe } from '../../device';
import { bytesReceived } from '../../store/slices/downloadProgress';
import {
  type Download,
  downloadFailed,
  downloadQueued,
  downloadRemoved,
  isActive,
  selectDownload,
} from '../../store/slices/downloads';
import type { CoreServices } from '../coreServices';
import { unsigned } from '../ranges';
import { notificationIdOf } from './notifier';
import { isLeftover, localPathOf, partPathOf } from './paths';
import { createQueue } from './queue';
import { keptBytes } from './transfer';

export type Downloadable = Pick<Download, 'itemId' | 'itemType' | 'title'> &
  Pick<Readable, 'fileUrl' | 'fileName' | 'fileMime' | 'fileBytes'>;

export interface Downloads {
  /** Has a guest sign in first. Resolves to whether the file was queued. */
  add(item: Downloadable): Promise<boolean>;
  /** Resolves when its download is no longer under way: to the failure, if there was one. */
  outcomeOf(item: Downloadable): Promise<Download['failure']>;
  retry(download: Download): Promise<boolean>;
  /** Cancels it if it runs, and deletes its file. */
  remove(download: Download): void;
  /** Whether the file is whole on the phone. A finished download that is not becomes a failed one. */
  isOnPhone(download: Download): Promise<boolean>;
  start(): Unsubscribe;
}

function toDownload({
  itemId,
  itemType,
  title,
  fileUrl,
  fileName,
  fileMime,
  fileBytes,
}: Downloadable): Download {
  const id = mediaIdOf(fileUrl);
  if (!id) throw new Error(`${fileUrl} is not the address of a stored file.`);
  const localPath = localPathOf({ id, itemType }, fileName);
  return {
    id,
    itemId,
    itemType,
    title,
    url: unsigned(fileUrl),
    mime: fileMime,
    localPath,
    bytes: fileBytes,
    state: 'queued',
    failure: null,
  };
}

const warn = (error: unknown): void => console.warn('Tidying the downloads failed.', error);

/** The store's list is the truth: the queue and the disk follow it. */
export function createDownloads(core: CoreServices): Downloads {
  const { store, session } = core;
  const { files, notifications, permissions } = core.device;
  const queue = createQueue(core);

  async function enqueue(download: Download): Promise<boolean> {
    if (!(await session.require())) return false;
    const known = selectDownload(store.getState(), download.id);
    if (known && known.state !== 'failed') return false;
    store.dispatch(downloadQueued({ ...(known ?? download), state: 'queued', failure: null }));
    void permissions.request('notifications');
    return true;
  }

  async function erase(download: Download): Promise<void> {
    await files.remove(partPathOf(download));
    await files.remove(download.localPath);
    store.dispatch(bytesReceived({ id: download.id, bytes: 0 }));
    await notifications.cancel(notificationIdOf(download));
  }

  function eraseWhatLeavesTheList(): Unsubscribe {
    let listed = store.getState().downloads;
    return store.subscribe(() => {
      const before = listed;
      listed = store.getState().downloads;
      if (listed === before) return;
      const ids = new Set(listed.map(({ id }) => id));
      for (const download of before.filter(({ id }) => !ids.has(id))) {
        queue.exclusively(download.id, () => erase(download)).catch(warn);
      }
    });
  }

  async function takeStock(): Promise<void> {
    for (const path of await files.list()) {
      if (isLeftover(path, store.getState().downloads)) await files.remove(path);
    }
    for (const download of store.getState().downloads.filter(({ state }) => state !== 'done')) {
      store.dispatch(bytesReceived({ id: download.id, bytes: await keptBytes(files, download) }));
    }
  }

  return {
    add: (item) => enqueue(toDownload(item)),
    outcomeOf: ({ fileUrl }) =>
      new Promise((resolve) => {
        const unsubscribe = store.subscribe(check);
        function check(): void {
          const download = selectDownload(store.getState(), mediaIdOf(fileUrl));
          if (download && isActive(download)) return;
          unsubscribe();
          resolve(download?.failure ?? null);
        }
        check();
      }),
    retry: enqueue,
    remove: ({ id }) => void store.dispatch(downloadRemoved(id)),
    async isOnPhone({ id, state, localPath, bytes }) {
      if (state !== 'done') return false;
      if ((await files.size(localPath)) === bytes) return true;
      store.dispatch(downloadFailed({ id, failure: 'missing' }));
      store.dispatch(bytesReceived({ id, bytes: 0 }));
      return false;
    },
    start() {
      const stopErasing = eraseWhatLeavesTheList();
      let stopQueue: Unsubscribe | undefined;
      let stopped = false;
      void takeStock()
        .catch(warn)
        .then(() => (stopQueue = stopped ? undefined : queue.run()));
      return () => {
        stopped = true;
        stopErasing();
        stopQueue?.();
      };
    },
  };
}
