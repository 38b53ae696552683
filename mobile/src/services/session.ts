import type { Session as SignInReply } from '@pargar/contract';
import type { Unsubscribe } from '../device';
import { createEmitter } from '../device/subscription';
import { accountCleared } from '../store/actions';
import type { AppStore } from '../store/openStore';
import { serverDataChanged } from '../store/slices/connection';
import { tokenLost, userLoaded } from '../store/slices/session';
import { failureOf, RequestError } from './failure';
import type { Tokens } from './tokens';

export interface Session {
  token(): string | null;
  headers(): Record<string, string>;
  /** Keeps a verified sign-in. Another account's private data is cleared first. */
  begin(reply: SignInReply): Promise<void>;
  /** Retires the token, and forgets the account's private data. */
  end(): Promise<void>;
  /** Opens the sign-in screen for a guest. Resolves, once it closes, to whether they signed in. */
  require(): Promise<boolean>;
  /** Runs a request, with a sign-in first where one is needed; a 401 opens sign-in and runs it again. */
  authorised<T>(needsSignIn: boolean, request: () => Promise<T>): Promise<T>;
  onAccountCleared(listener: () => void): Unsubscribe;
  onPrompt(listener: () => void): Unsubscribe;
  isPrompting(): boolean;
  promptClosed(): void;
}

export function openSession(store: AppStore, tokens: Tokens): Session {
  const prompts = createEmitter<void>();
  const clearings = createEmitter<void>();
  const accountId = (): string | undefined => store.getState().session.account?.id;
  let waiting: ((signedIn: boolean) => void)[] = [];

  // The keychain outlives the app on iOS, so a token counts only beside the account stored with it.
  let token = store.getState().session.signedIn ? tokens.current() : null;
  if (token === null && store.getState().session.signedIn) store.dispatch(tokenLost());

  function clearAccount(): void {
    store.dispatch(accountCleared());
    clearings.emit();
  }

  function requireSignIn(): Promise<boolean> {
    if (token !== null) return Promise.resolve(true);
    return new Promise((resolve) => {
      if (waiting.push(resolve) === 1) prompts.emit();
    });
  }

  async function signInAs(account: string | undefined): Promise<void> {
    if (!(await requireSignIn())) throw new RequestError({ code: 'unauthorized' });
    // What one account began is never finished under another.
    if (account !== undefined && account !== accountId()) throw new RequestError({ code: 'cancelled' });
  }

  return {
    token: () => token,
    headers: (): Record<string, string> => (token === null ? {} : { Authorization: `Bearer ${token}` }),
    async begin(reply) {
      await tokens.keep(reply.token);
      if ((accountId() ?? reply.user.id) !== reply.user.id) clearAccount();
      token = reply.token;
      store.dispatch(userLoaded(reply.user));
      store.dispatch(serverDataChanged());
    },
    async end() {
      token = null;
      clearAccount();
      await tokens.retire();
    },
    require: requireSignIn,
    async authorised(needsSignIn, request) {
      if (needsSignIn) await signInAs(accountId());
      const [account, sentToken] = [accountId(), token];
      try {
        return await request();
      } catch (error) {
        if (failureOf(error).code !== 'unauthorized' || account !== accountId()) throw error;
        // The user stays on screen until the prompt is dismissed, so that no open form is torn down.
        if (token === sentToken) token = null;
        await signInAs(account);
        return request();
      }
    },
    onAccountCleared: clearings.subscribe,
    onPrompt: prompts.subscribe,
    isPrompting: () => waiting.length > 0,
    promptClosed() {
      if (token === null) store.dispatch(tokenLost());
      for (const resolve of waiting) resolve(token !== null);
      waiting = [];
    },
  };
}
