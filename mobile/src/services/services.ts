import type { Device, Unsubscribe } from '../device';
import { watchConnection } from './connection';
import { type CoreServices, openCoreServices } from './coreServices';
import { createDownloads, type Downloads } from './downloads/downloads';
import { createLive, type Live } from './live/live';
import { syncOwnField } from './ownFieldSync';
import { keepSavedJobs } from './savedJobs';

/** Everything that outlives a screen. */
export interface Services extends CoreServices {
  downloads: Downloads;
  live: Live;
  /** Starts the background work, and returns how to stop it. */
  start(): Unsubscribe;
}

export async function openServices(device: Device, apiUrl: string): Promise<Services> {
  const core = await openCoreServices(device, apiUrl);
  const downloads = createDownloads(core);
  const live = createLive(core);
  return {
    ...core,
    downloads,
    live,
    start() {
      const running = [
        watchConnection(core),
        syncOwnField(core),
        downloads.start(),
        live.start(),
        keepSavedJobs(core),
      ];
      return () => running.forEach((stop) => stop());
    },
  };
}
