import { RequestError } from './failure';

/** A part of a file of `size` bytes. */
export interface ByteRange {
  position: number;
  length: number;
  size: number;
}

const spanOf = ({ position, length }: ByteRange): string => `${position}-${position + length - 1}`;

export const rangeHeaders = (range: ByteRange): Record<string, string> => ({
  Range: `bytes=${spanOf(range)}`,
  // A cache makes requests for one address wait for each other.
  'Cache-Control': 'no-cache',
});

/** A signature runs out, so whatever is kept for later goes without one and sends the token instead. */
export const unsigned = (address: string): string => address.replace(/\?.*/, '');

/** Throws a `RequestError` unless the reply holds exactly the bytes asked for, of the file expected. */
export function checkRangeReply(
  range: ByteRange,
  status: number,
  contentRange: string | undefined,
  receivedBytes: number | null,
): void {
  if (status === 401) throw new RequestError({ code: 'unauthorized' });
  const otherFile = status === 416 || (status === 206 && !contentRange?.endsWith(`/${range.size}`));
  if (status === 403 || status === 404 || otherFile) throw new RequestError({ code: 'not_found' });
  if (
    status !== 206 ||
    contentRange !== `bytes ${spanOf(range)}/${range.size}` ||
    receivedBytes !== range.length
  ) {
    throw new RequestError({ code: 'unavailable' });
  }
}
