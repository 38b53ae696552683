import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import type { Downloadable } from '../../services/downloads/downloads';
import { selectReceivedBytes } from '../../store/slices/downloadProgress';
import type { Download } from '../../store/slices/downloads';
import { downloadStrings as text } from '../../strings/downloads';
import { useConfirm, useToast } from '../common';

export interface DownloadActions {
  /** A failure raises a toast, unless the caller shows it and is still on screen. */
  start(item: Downloadable, caller: { showsFailure: boolean }): Promise<void>;
  retry(download: Download): Promise<unknown>;
  open(download: Download): Promise<void>;
  openElsewhere(download: Download): Promise<void>;
  /** Asks first, unless nothing would be lost. */
  remove(download: Download): Promise<void>;
}

export function useDownloadActions(): DownloadActions {
  const { downloads, device, store } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();

  async function open(download: Download, inReader: boolean): Promise<void> {
    const { url, title, bytes, mime, localPath } = download;
    try {
      if (!(await downloads.isOnPhone(download))) toast(text.failures.missing, { kind: 'error' });
      else if (inReader) navigation.navigate('Reader', { url, title, bytes });
      else if (!(await device.files.openInAnotherApp(localPath, mime)))
        toast(text.noViewer, { kind: 'error' });
    } catch {
      toast(text.openFailed, { kind: 'error' });
    }
  }

  return {
    async start(item, { showsFailure }) {
      if (!(await downloads.add(item))) return;
      if (!store.getState().connection.online) toast(text.startsOnline, { kind: 'info' });
      const failure = await downloads.outcomeOf(item);
      const action = { label: text.title, onPress: () => navigation.navigate('Downloads') };
      if (failure && !(showsFailure && navigation.isFocused()))
        toast(text.failures[failure], { kind: 'error', action });
    },
    retry: downloads.retry,
    open: (download) => open(download, download.mime === 'application/pdf'),
    openElsewhere: (download) => open(download, false),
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
