import { type FilePart, formatParts } from '@pargar/contract';
import { RequestError } from './failure';

/** A part of a file of `size` bytes. */
export interface ByteRange extends FilePart {
  size: number;
}

/** A signature runs out, so whatever is kept for later goes without one and sends the token instead. */
export const unsigned = (address: string): string => address.replace(/\?.*/, '');

export function checkFileIsOpen(status: number): void {
  if (status === 401) throw new RequestError({ code: 'unauthorized' });
  if (status === 403 || status === 404) throw new RequestError({ code: 'not_found' });
}

/** Throws a `RequestError` unless the reply holds exactly the bytes asked for, of the file expected. */
export function checkRangeReply(
  range: ByteRange,
  status: number,
  contentRange: string | undefined,
  receivedBytes: number | null,
): void {
  checkFileIsOpen(status);
  const otherFile = status === 416 || (status === 206 && !contentRange?.endsWith(`/${range.size}`));
  if (otherFile) throw new RequestError({ code: 'not_found' });
  if (
    status !== 206 ||
    contentRange !== `bytes ${formatParts([range])}/${range.size}` ||
    receivedBytes !== range.length
  ) {
    throw new RequestError({ code: 'unavailable' });
  }
}
