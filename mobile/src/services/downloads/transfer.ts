import { formatParts } from '@pargar/contract';
import type { Files } from '../../device';
import type { Download, DownloadFailure } from '../../store/slices/downloads';
import type { CoreServices } from '../coreServices';
import { failureOf } from '../failure';
import { checkRangeReply } from '../ranges';
import { newChunkPath, partPathOf } from './paths';

/** A chunk is what an interruption loses, so it grows only while the link delivers one in a few seconds. */
export const CHUNK_BYTES = { least: 256 * 1024, most: 4 * 1024 * 1024 };
const CHUNK_MS = 4_000;

type Needs = Pick<CoreServices, 'device' | 'http' | 'session'>;

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
  onChunkKept: () => void;
}

function nextChunkBytes(bytes: number, elapsedMs: number): number {
  const fitting = Math.floor((bytes * CHUNK_MS) / Math.max(elapsedMs, 1));
  return Math.max(CHUNK_BYTES.least, Math.min(fitting, bytes * 2, CHUNK_BYTES.most));
}

export const keptBytes = async (files: Files, download: Download): Promise<number> =>
  (await files.size(partPathOf(download))) ?? 0;

/** Each chunk is on the disk twice for a moment. */
async function hasRoom(files: Files, download: Download): Promise<boolean> {
  const remaining = download.bytes - (await keptBytes(files, download));
  return (await files.freeBytes()) >= remaining + Math.min(remaining, CHUNK_BYTES.most);
}

async function fetchRest(
  { device: { files }, http, session }: Needs,
  download: Download,
  { signal, onProgress, onChunkKept }: TransferOptions,
): Promise<void> {
  const part = partPathOf(download);
  let chunkBytes = CHUNK_BYTES.least;
  let position = await keptBytes(files, download);

  while (position < download.bytes) {
    const range = { position, length: Math.min(chunkBytes, download.bytes - position), size: download.bytes };
    const path = newChunkPath();
    const startedAt = Date.now();
    try {
      await session.authorised(false, async () => {
        const reply = await files.fetch({
          url: http.resolve(download.url),
          headers: { ...session.headers(), Range: `bytes=${formatParts([range])}` },
          path,
          signal,
          onProgress: (bytes) => onProgress(range.position + bytes),
        });
        checkRangeReply(range, reply.status, reply.headers['content-range'], await files.size(path));
      });
      // When Android rebuilds the app's activity, the queue that it stopped may still land its last chunk.
      if ((await keptBytes(files, download)) !== position) throw new Error('The partial file has changed.');
      await files.append(path, part);
    } finally {
      await files.remove(path);
    }
    position += range.length;
    onProgress(position);
    onChunkKept();
    chunkBytes = nextChunkBytes(range.length, Date.now() - startedAt);
  }
}

/** Goes on from whatever the disk holds. The file gets its final name only when it is whole. */
export async function transfer(
  needs: Needs,
  download: Download,
  options: TransferOptions,
): Promise<'done' | DownloadFailure> {
  const { files } = needs.device;
  const part = partPathOf(download);
  try {
    if ((await files.size(download.localPath)) === download.bytes) return 'done';
    if (!(await hasRoom(files, download))) return 'storageFull';
    if (needs.session.token() === null) return 'signedOut';
    await fetchRest(needs, download, options);
    if ((await files.size(part)) !== download.bytes) {
      await files.remove(part);
      return 'missing';
    }
    await files.move(part, download.localPath);
    return 'done';
  } catch (error) {
    const { code } = failureOf(error);
    if (code === 'not_found') return 'gone';
    if (code === 'unauthorized') return 'signedOut';
    // The platforms word a full disk in many ways, so ask the disk itself.
    return (await hasRoom(files, download).catch(() => true)) ? 'network' : 'storageFull';
  }
}
