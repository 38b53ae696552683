import type { MediaKind } from '@pargar/contract';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import type { PickedFile } from '../../device';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useServices } from '../../hooks/useServices';
import { type Failure, failureOf, RequestError } from '../../services/failure';
import { describeFailure, describeReason } from '../../strings/errors';
import { uploadStrings } from '../../strings/uploads';
import { useConfirm, useToast } from '../common';
import { type Accept, ACCEPTED_KINDS, type Attachment, faultBeforeUpload } from './attachment';

export type Transfer =
  | { stage: 'waiting' | 'done' }
  | { stage: 'sending'; fraction: number }
  /** `retry` is absent where the fault lies in the file itself. */
  | { stage: 'failed'; message: string; retry?: () => void };

export interface AttachmentEntry {
  attachment: Attachment;
  transfer: Transfer;
  /** Also cancels its upload. */
  remove(): void;
}

export interface Attachments {
  entries: AttachmentEntry[];
  /** Opens the picker, and uploads what is chosen. */
  add(): Promise<void>;
  hasRoom: boolean;
  sending: boolean;
  denied: boolean;
}

interface Options {
  accept: Accept;
  max: number;
  value: readonly Attachment[];
  onChange: (value: Attachment[]) => void;
}

const DONE: Transfer = { stage: 'done' };
/** A draft kept the entry, but the picked file did not outlive the screen. */
const INTERRUPTED: Transfer = { stage: 'failed', message: uploadStrings.interrupted };

const blamesFile = ({ code }: Failure): boolean => /^(file|image|video)_/.test(code);

/** Picks files and uploads them one after another, keeping a form's value in step. */
export function useAttachments({ accept, max, value, onChange }: Options): Attachments {
  const { upload, device } = useServices();
  const gallery = usePhotoPicker();
  const [navigation, confirm, toast] = [useNavigation(), useConfirm(), useToast()];
  const [transfers, setTransfers] = useState<Record<string, Transfer>>({});
  const [cancellers] = useState(() => new Map<string, AbortController>());
  const queue = useRef(Promise.resolve());
  // An upload ends many renders after it began.
  const latest = useRef(value);
  useLayoutEffect(() => void (latest.current = value), [value]);
  useEffect(() => () => cancellers.forEach((canceller) => canceller.abort()), [cancellers]);

  const change = (next: Attachment[]): void => onChange((latest.current = next));

  function start(key: string, file: PickedFile): void {
    const mark = (transfer: Transfer): void => setTransfers((all) => ({ ...all, [key]: transfer }));
    const canceller = new AbortController();
    cancellers.set(key, canceller);

    async function send(): Promise<void> {
      const fault = faultBeforeUpload(file, accept);
      if (fault) throw new RequestError({ code: fault });
      const onProgress = (fraction: number): void => mark({ stage: 'sending', fraction });
      onProgress(0);
      const { kind, url, name, bytes, thumbUrl, pages, durationSec } = await upload(file, {
        signal: canceller.signal,
        onProgress,
      });
      const kinds: MediaKind[] = ACCEPTED_KINDS[accept];
      if (!kinds.includes(kind)) return mark({ stage: 'failed', message: describeReason('wrong_file_type') });
      const uploaded = { key, url, name, bytes, thumbUrl, pages, durationSec };
      change(latest.current.map((each) => (each.key === key ? uploaded : each)));
    }

    mark({ stage: 'waiting' });
    queue.current = queue.current.then(send).catch((error: unknown) => {
      const failure = failureOf(error);
      const retry = blamesFile(failure) ? undefined : (): void => start(key, file);
      mark({ stage: 'failed', message: describeFailure(failure), retry });
    });
  }

  async function pick(): Promise<(PickedFile | null)[]> {
    if (accept === 'photo') return gallery.pickPhotos(max - value.length);
    if (accept === 'video') return [await gallery.pickVideo()];
    try {
      return [await device.pickers.document(accept === 'pdf' ? 'pdf' : 'any')];
    } catch {
      toast(uploadStrings.unreadable, { kind: 'error' });
      return [];
    }
  }

  async function add(): Promise<void> {
    for (const file of await pick()) {
      if (!file || latest.current.length >= max) continue;
      const key = uuid.v4();
      change([...latest.current, { key, url: null, name: file.name, bytes: file.size }]);
      start(key, file);
    }
  }

  const entries = value.map((attachment) => ({
    attachment,
    transfer: attachment.url ? DONE : (transfers[attachment.key] ?? INTERRUPTED),
    remove() {
      cancellers.get(attachment.key)?.abort();
      change(latest.current.filter(({ key }) => key !== attachment.key));
    },
  }));

  const sending = entries.some(({ transfer }) => transfer.stage === 'sending');
  usePreventRemove(sending, async ({ data }) => {
    if (await confirm({ ...uploadStrings.leave, icon: 'cloud-upload-outline', destructive: true })) {
      navigation.dispatch(data.action);
    }
  });

  const usesGallery = accept === 'photo' || accept === 'video';
  return { entries, add, sending, hasRoom: value.length < max, denied: usesGallery && gallery.denied };
}
