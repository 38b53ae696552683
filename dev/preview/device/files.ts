import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { Files } from '../../../mobile/src/device';
import { watchForStall } from '../../../mobile/src/device/stall';
import { toBase64 } from '../../../mobile/src/services/reader/source';
import type { Phone } from './phone';

// A file is a list of piece ids, so that appending to it does not rewrite what it holds.
const folder = createStore('phone-folder', 'files');
const pieces = createStore('phone-pieces', 'pieces');

const pieceIds = async (path: string): Promise<string[]> => (await get<string[]>(path, folder)) ?? [];

async function read(path: string, type?: string): Promise<Blob> {
  const ids = await pieceIds(path);
  if (ids.length === 0) throw new Error(`No such file: ${path}`);
  const parts = await getMany<Blob>(ids, pieces);
  return new Blob(
    parts.filter((part) => part !== undefined),
    { type },
  );
}

async function remove(path: string): Promise<void> {
  const ids = await pieceIds(path);
  await del(path, folder);
  await delMany(ids, pieces);
}

function counted(response: Response, onProgress: (bytes: number) => void): Promise<Blob> {
  let bytes = 0;
  const counter = new TransformStream<Uint8Array>({
    transform(chunk, stream) {
      onProgress((bytes += chunk.length));
      stream.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(counter)).blob();
}

export function createFiles(phone: Phone): Files {
  async function addPiece(path: string, blob: Blob): Promise<void> {
    if (blob.size > phone.freeBytes) throw new Error('No space left on device');
    const id = crypto.getRandomValues(new Uint32Array(4)).join('-');
    await set(id, blob, pieces);
    await set(path, [...(await pieceIds(path)), id], folder);
  }

  return {
    async fetch({ url, headers, path, signal, onProgress }) {
      const stall = watchForStall(signal);
      const response = await fetch(url, { headers, signal: stall.signal, cache: 'no-store' });
      const body = await counted(response, (bytes) => {
        stall.moved();
        onProgress?.(bytes);
      }).finally(stall.stop);
      await remove(path);
      if (response.ok) await addPiece(path, body);
      return { status: response.status, headers: Object.fromEntries(response.headers) };
    },
    size: async (path) => ((await pieceIds(path)).length > 0 ? (await read(path)).size : null),
    readBase64: async (path, position, length) =>
      toBase64((await read(path)).slice(position, position + length)),
    append: async (source, target) => addPiece(target, await read(source)),
    async move(source, target) {
      await remove(target);
      await set(target, await pieceIds(source), folder);
      await del(source, folder);
    },
    remove,
    list: () => keys<string>(folder),
    freeBytes: async () => phone.freeBytes,
    async openInAnotherApp(path, mimeType) {
      phone.openedFiles.push(path);
      const href = URL.createObjectURL(await read(path, mimeType));
      Object.assign(document.createElement('a'), { href, download: path }).click();
      URL.revokeObjectURL(href);
      return true;
    },
  };
}
