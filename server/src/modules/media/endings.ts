import { open } from 'node:fs/promises';
import type { FormatName } from './formats';

/** A ZIP's closing record may be followed by a comment of up to 64 KB. */
const TAIL_BYTES = 128 * 1024;
const SEVEN_ZIP_HEADER_BYTES = 32;

async function readAt(path: string, position: number, length: number): Promise<Buffer> {
  const file = await open(path);
  try {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

function zipFault(tail: Buffer): 'cut_off' | 'locked' | null {
  const closingRecord = tail.lastIndexOf('PK\u0005\u0006');
  if (closingRecord < 0) return 'cut_off';
  const lastEntry = tail.lastIndexOf('PK\u0001\u0002', closingRecord);
  const flags = lastEntry < 0 ? 0 : (tail[lastEntry + 8] ?? 0);
  return flags & 1 ? 'locked' : null;
}

function sevenZipLength(header: Buffer): number {
  if (header.length < SEVEN_ZIP_HEADER_BYTES) return Infinity;
  return SEVEN_ZIP_HEADER_BYTES + Number(header.readBigUInt64LE(12) + header.readBigUInt64LE(20));
}

/**
 * Checks that a file ends as its format says that it must. A half-downloaded PDF often still opens,
 * with its later pages blank, so opening it proves too little.
 */
export async function faultOfEnding(
  path: string,
  format: FormatName,
  bytes: number,
): Promise<'cut_off' | 'locked' | null> {
  const readTail = (): Promise<Buffer> => readAt(path, Math.max(0, bytes - TAIL_BYTES), TAIL_BYTES);
  switch (format) {
    case 'pdf':
      return (await readTail()).includes('%%EOF') ? null : 'cut_off';
    case 'zip':
      return zipFault(await readTail());
    case '7z':
      return sevenZipLength(await readAt(path, 0, SEVEN_ZIP_HEADER_BYTES)) > bytes ? 'cut_off' : null;
    default:
      return null;
  }
}
