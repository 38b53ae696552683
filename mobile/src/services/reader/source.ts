import { bytesIn, type FilePart, formatParts } from '@pargar/contract';
import axios from 'axios';
import { watchForStall } from '../../device/stall';
import type { CoreServices } from '../coreServices';
import { RequestError } from '../failure';
import { checkFileIsOpen } from '../ranges';

/** Resolves to each part in base64, which is how bytes cross into the web view. */
export type ReadParts = (parts: FilePart[], signal: AbortSignal) => Promise<string[]>;

// Native code does this on a phone, so the bytes never pass through a JavaScript loop.
export const toBase64 = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export function readFromServer({ http, session, device }: CoreServices, url: string): ReadParts {
  const fetchParts: ReadParts = async (parts, signal) => {
    const stall = watchForStall(signal);
    const { status, data } = await axios
      .get<Blob>(`${http.resolve(url)}?parts=${formatParts(parts)}`, {
        headers: session.headers(),
        responseType: 'blob',
        validateStatus: null,
        signal: stall.signal,
        onDownloadProgress: stall.moved,
      })
      .catch(() => {
        if (!signal.aborted) device.network.recheck();
        throw new RequestError({ code: stall.signal.aborted ? 'timeout' : 'offline' });
      })
      .finally(stall.stop);
    checkFileIsOpen(status);
    if (status !== 200 || data.size !== bytesIn(parts)) throw new RequestError({ code: 'unavailable' });
    let offset = 0;
    return Promise.all(parts.map(({ length }) => toBase64(data.slice(offset, (offset += length)))));
  };
  return (parts, signal) => session.authorised(false, () => fetchParts(parts, signal));
}
