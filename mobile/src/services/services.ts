import type { Device, Unsubscribe } from '../device';
import { watchConnection } from './connection';
import { type CoreServices, openCoreServices } from './coreServices';
import { createDownloads, type Downloads } from './downloads/downloads';

/** Everything that outlives a screen. */
export interface Services extends CoreServices {
  downloads: Downloads;
  /** Starts the background work, and returns how to stop it. */
  start(): Unsubscribe;
}

export async function openServices(device: Device, apiUrl: string): Promise<Services> {
  const core = await openCoreServices(device, apiUrl);
  const downloads = createDownloads(core);
  return {
    ...core,
    downloads,
    start() {
      const running = [watchConnection(core), downloads.start()];
      return () => running.forEach((stop) => stop());
    },
  };
}
