import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import type { Downloadable } from '../../services/downloads/downloads';
import { selectReceivedBytes } from '../../store/slices/downloadProgress';
import type { Download } from '../../store/slices/downloads';
import { downloadStrings as text } from '../../strings/downloads';
import { useConfirm, useToast } from '../common';

export interface DownloadActions {
  start(item: Downloadable): Promise<void>;
  retry(download: Download): Promise<unknown>;
  open(download: Download): Promise<void>;
  /** Asks first, unless nothing would be lost. */
  remove(download: Download): Promise<void>;
}

export function useDownloadActions(): DownloadActions {
  const { downloads, device, store } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();

  async function open(download: Download): Promise<void> {
    const { url, title, bytes, mime, localPath } = download;
    if (!(await downloads.isOnPhone(download))) toast(text.failures.missing, { kind: 'error' });
    else if (mime === 'application/pdf') navigation.navigate('Reader', { url, title, bytes });
    else if (!(await device.files.openInAnotherApp(localPath, mime))) toast(text.noViewer, { kind: 'error' });
  }

  return {
    async start(item) {
      if (!(await downloads.add(item))) return;
      if (!store.getState().connection.online) toast(text.startsOnline, { kind: 'info' });
      const failure = await downloads.outcomeOf(item);
      const action = { label: text.title, onPress: () => navigation.navigate('Downloads') };
      if (failure) toast(text.failures[failure], { kind: 'error', action });
    },
    retry: downloads.retry,
    open: (download) => open(download).catch(() => toast(text.openFailed, { kind: 'error' })),
    async remove(download) {
      const done = download.state === 'done';
      const worthless =
        !done && (download.failure === 'gone' || selectReceivedBytes(store.getState(), download.id) === 0);
      const { title, body, action } = done ? text.confirmRemove : text.confirmCancel;
      const question = {
        title,
        message: body(download.title),
        confirmLabel: action,
        cancelLabel: text.keep,
        destructive: true,
      };
      if (worthless || (await confirm(question))) downloads.remove(download);
    },
  };
}
