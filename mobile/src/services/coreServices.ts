import { accountRoutes } from '@pargar/contract';
import axios from 'axios';
import type { Device } from '../device';
import { type AppStore, openStore } from '../store/openStore';
import { createHttp, type Http, REQUEST_TIMEOUT_MS } from './http';
import { keepReplies } from './savedReplies';
import { openSession, type Session } from './session';
import { createUpload, type Upload } from './uploads';
import { createWrite, type Write } from './writes';

/** What every other service and screen is built on. */
export interface CoreServices {
  device: Device;
  apiUrl: string;
  store: AppStore;
  session: Session;
  http: Http;
  write: Write;
  upload: Upload;
  signOut(): Promise<void>;
}

/** Reads only the phone, so the app starts, signed in, with no network. */
export async function openCoreServices(device: Device, apiUrl: string): Promise<CoreServices> {
  const store = await openStore(device.storage, { send: (request, options) => http.send(request, options) });
  const [session, eraseReplies] = await Promise.all([
    openSession(store, device.keychain),
    keepReplies(store, device.storage),
  ]);
  const http: Http = createHttp(apiUrl, session, device.network);
  session.onAccountCleared(eraseReplies);

  async function signOut(): Promise<void> {
    // Past the client, whose answer to a 401 is to ask for a sign-in. The phone forgets the token either way.
    const options = { headers: session.headers(), timeout: REQUEST_TIMEOUT_MS };
    axios.post(http.resolve(accountRoutes.signOut.path), {}, options).catch(() => undefined);
    await session.end();
  }

  const [write, upload] = [createWrite(store, http), createUpload(device, http, session)];
  return { device, apiUrl, store, session, http, write, upload, signOut };
}
