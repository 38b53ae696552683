import { withLatinNumerals } from '@pargar/persian';
import { selectReceivedBytes } from '../../store/slices/downloadProgress';
import type { Download, DownloadFailure } from '../../store/slices/downloads';
import { downloadStrings } from '../../strings/downloads';
import type { CoreServices } from '../coreServices';

const LINK = 'pargar://downloads';
/** Android drops the updates of an app that sends several a second. */
const UPDATE_MS = 1_000;

export const notificationIdOf = (download: Download): string => `download-${download.id}`;

export interface Notifier {
  progress(download: Download): void;
  ended(download: Download, outcome: 'done' | DownloadFailure): void;
  idle(): void;
}

export function createNotifier({ device: { notifications }, store }: CoreServices): Notifier {
  let last = { id: '', at: 0 };
  let pending = Promise.resolve();

  // In order, so that no update lands after the end. A download does not fail with its notification.
  function enqueue(step: () => Promise<void>): void {
    pending = pending
      .then(step)
      .catch((error: unknown) => console.warn('A download notification failed.', error));
  }

  return {
    progress({ id, title, bytes }) {
      if (id === last.id && Date.now() - last.at < UPDATE_MS) return;
      last = { id, at: Date.now() };
      const state = store.getState();
      const received = selectReceivedBytes(state, id);
      const text = downloadStrings.received(received, bytes);
      const body = state.preferences.digits === 'latin' ? withLatinNumerals(text) : text;
      enqueue(() => notifications.showProgress({ title, body, link: LINK, fraction: received / bytes }));
    },
    ended(download, outcome) {
      const body = outcome === 'done' ? downloadStrings.finished : downloadStrings.failures[outcome];
      enqueue(() =>
        notifications.show({
          id: notificationIdOf(download),
          channel: 'downloads',
          title: download.title,
          body,
          link: LINK,
        }),
      );
    },
    idle() {
      last = { id: '', at: 0 };
      enqueue(() => notifications.endProgress());
    },
  };
}
