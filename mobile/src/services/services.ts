import type { Device, Unsubscribe } from '../device';
import { watchConnection } from './connection';
import { type CoreServices, openCoreServices } from './coreServices';

/** Everything that outlives a screen. */
export interface Services extends CoreServices {
  /** Starts the background work, and returns how to stop it. */
  start(): Unsubscribe;
}

export async function openServices(device: Device, apiUrl: string): Promise<Services> {
  const core = await openCoreServices(device, apiUrl);
  return {
    ...core,
    start() {
      const running = [watchConnection(core)];
      return () => running.forEach((stop) => stop());
    },
  };
}
