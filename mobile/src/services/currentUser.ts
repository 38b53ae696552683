import { accountRoutes } from '@pargar/contract';
import { userLoaded } from '../store/slices/session';
import type { CoreServices } from './coreServices';

/** Catches up with a role, a suspension or a name that changed elsewhere. Resolves to whether the server answered. */
export async function refreshUser({ store, http, session }: CoreServices): Promise<boolean> {
  const before = store.getState().session;
  const user = session.token() !== null && (await http.call(accountRoutes.me, {}).catch(() => null));
  // A sign-out or an edit made meanwhile is newer than this reply.
  if (user && store.getState().session === before) store.dispatch(userLoaded(user));
  return Boolean(user);
}
