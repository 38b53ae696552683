import { accountRoutes } from '@pargar/contract';
import axios from 'axios';
import type { Device } from '../device';
import { STALL_MS } from '../device/stall';
import { type AppStore, openStore } from '../store/openStore';
import { createHttp, type Http } from './http';
import { keepReplies } from './savedReplies';
import { openSession, type Session } from './session';
import { openTokens } from './tokens';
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
  /** Revokes the tokens of sign-outs that the server has yet to hear of. Never rejects. */
  finishSignOuts(): Promise<void>;
}

/** Reads only the phone, so the app starts, signed in, with no network. */
export async function openCoreServices(device: Device, apiUrl: string): Promise<CoreServices> {
  const store = await openStore(device.storage, { send: (request, options) => http.send(request, options) });
  const [tokens, eraseReplies] = await Promise.all([
    openTokens(device.keychain),
    keepReplies(store, device.storage),
  ]);
  const session = openSession(store, tokens);
  const http: Http = createHttp(apiUrl, session, device.network);
  session.onAccountCleared(eraseReplies);

  // Past the client, whose answer to a 401 is to ask for a sign-in.
  async function revoke(token: string): Promise<void> {
    await axios.post(
      http.resolve(accountRoutes.signOut.path),
      {},
      {
        headers: { Authorization: `Bearer ${token}` },
        timeout: STALL_MS,
        validateStatus: (status) => status === 204 || status === 401,
      },
    );
    await tokens.forget(token);
  }

  const finishSignOuts = async (): Promise<void> =>
    void (await Promise.allSettled(tokens.retired().map(revoke)));

  async function signOut(): Promise<void> {
    await session.end().finally(() => void finishSignOuts());
  }

  const [write, upload] = [createWrite(store, http), createUpload(device, http, session)];
  return { device, apiUrl, store, session, http, write, upload, signOut, finishSignOuts };
}
