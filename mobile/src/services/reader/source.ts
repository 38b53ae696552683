import axios from 'axios';
import { watchForStall } from '../../device/stall';
import type { CoreServices } from '../coreServices';
import { RequestError } from '../failure';
import { type ByteRange, checkRangeReply, rangeHeaders } from '../ranges';

/** Resolves to the bytes in base64, which is how they cross into the web view. */
export type ReadRange = (position: number, length: number, signal: AbortSignal) => Promise<string>;

// Native code does this on a phone, so the bytes never pass through a JavaScript loop.
const toBase64 = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export function readFromServer(
  { http, session, device }: CoreServices,
  url: string,
  size: number,
): ReadRange {
  async function fetchRange(range: ByteRange, signal: AbortSignal): Promise<string> {
    const stall = watchForStall(signal);
    const { status, headers, data } = await axios
      .get<Blob>(http.resolve(url), {
        headers: { ...session.headers(), ...rangeHeaders(range) },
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
    checkRangeReply(range, status, headers['content-range'], data.size);
    return toBase64(data);
  }
  return (position, length, signal) =>
    session.authorised(false, () => fetchRange({ position, length, size }, signal));
}
