import { type MediaFile, mediaRoutes } from '@pargar/contract';
import type { Device, PickedFile, UploadReply } from '../device';
import { STALL_MS } from '../device/stall';
import { type FailureCode, refusal, RequestError } from './failure';
import type { Http } from './http';
import type { Session } from './session';

// The last bytes may still sit in the phone's buffers, and the server then inspects the file.
const FINISH_TIMEOUT_MS = 90_000;

interface UploadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Rejects with a `RequestError`. It may take any time, and gives up only when it stops moving. */
export type Upload = (file: PickedFile, options?: UploadOptions) => Promise<MediaFile>;

function readReply({ status, body }: UploadReply): MediaFile {
  let reply: unknown;
  try {
    reply = JSON.parse(body);
  } catch {
    throw refusal(body);
  }
  if (status >= 300) throw refusal(reply);
  return reply as MediaFile;
}

export function createUpload(device: Device, http: Http, session: Session): Upload {
  async function attempt(file: PickedFile, { signal, onProgress }: UploadOptions): Promise<UploadReply> {
    const controller = new AbortController();
    let cause: FailureCode = 'offline';
    const stop = (code: FailureCode): void => {
      cause = code;
      controller.abort();
    };
    const cancel = (): void => stop('cancelled');
    let stall = setTimeout(stop, STALL_MS, 'timeout');
    signal?.addEventListener('abort', cancel);
    try {
      return await device.uploader.upload({
        url: http.resolve(mediaRoutes.upload.path),
        headers: session.headers(),
        fields: { name: file.name },
        file,
        signal: controller.signal,
        onProgress(sent, total) {
          clearTimeout(stall);
          stall = setTimeout(stop, sent < total ? STALL_MS : FINISH_TIMEOUT_MS, 'timeout');
          onProgress?.(total > 0 ? sent / total : 0);
        },
      });
    } catch {
      if (!signal?.aborted) device.network.recheck();
      throw new RequestError({ code: cause });
    } finally {
      clearTimeout(stall);
      signal?.removeEventListener('abort', cancel);
    }
  }

  return (file, options = {}) =>
    session.authorised(true, async () => {
      if (options.signal?.aborted) throw new RequestError({ code: 'cancelled' });
      return readReply(await attempt(file, options));
    });
}
