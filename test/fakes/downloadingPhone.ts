import { createHash, randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { createFakeDevice, rangeReply } from './device';
import type { FileRequest } from '../../mobile/src/device';
import { reachabilityChanged } from '../../mobile/src/store/slices/connection';
import { openCoreServices } from '../../mobile/src/services/coreServices';
import { createDownloads, type Downloadable } from '../../mobile/src/services/downloads/downloads';

const API_URL = 'https://pargar.test';

export const signInReply = (token = 'token') => ({
  token,
  user: {
    id: '0198c0de-0000-4000-8000-000000000001',
    displayName: 'سارا',
    avatarUrl: null,
    bio: null,
    role: 'member' as const,
    phone: null,
    email: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    deletionRequested: false,
    suspended: false,
  },
});

export function storedFile(bytes: number, more: Partial<Downloadable> = {}) {
  const fileUrl = `/media/${randomUUID()}/download`;
  const item: Downloadable = {
    itemId: randomUUID(),
    itemType: 'material',
    title: 'جزوهٔ بتن',
    fileUrl,
    fileName: 'جزوه بتن.pdf',
    fileMime: 'application/pdf',
    fileBytes: bytes,
    ...more,
  };
  return { item, content: createHash('shake128', { outputLength: bytes }).update(String(bytes)).digest() };
}

/** A fake phone, and a server that holds these files. Use it with fake timers. */
export function phoneWith(...stored: ReturnType<typeof storedFile>[]) {
  const device = createFakeDevice();
  const serve = (request: FileRequest) => {
    const file = stored.find(({ item }) => API_URL + item.fileUrl === request.url);
    if (!request.headers.Authorization) return { status: 401, headers: {} };
    return file ? rangeReply(file.content, request) : { status: 404, headers: {} };
  };
  device.files.respond = serve;

  async function launch() {
    const core = await openCoreServices(device, API_URL);
    const downloads = createDownloads(core);
    const stops = [
      downloads.start(),
      device.network.subscribe((online) => core.store.dispatch(reachabilityChanged(online))),
    ];
    const kill = () => stops.forEach((stop) => stop());
    onTestFinished(kill);
    return { ...core, downloads, kill, list: () => core.store.getState().downloads };
  }

  async function launchSignedIn() {
    const app = await launch();
    await app.session.begin(signInReply());
    return app;
  }

  return { device, serve, launch, launchSignedIn };
}

/** Lets everything happen that needs no waiting. */
export const settle = () => vi.advanceTimersByTimeAsync(0);
export const hang = () => new Promise<never>(() => undefined);
export const startOf = ({ headers }: FileRequest) => Number(/\d+/.exec(headers.Range!)![0]);
