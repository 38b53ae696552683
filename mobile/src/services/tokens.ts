import type { Keychain } from '../device';

/** The keychain's entry: the token in use, then those that were signed out and are not yet revoked. */
export interface Tokens {
  current(): string | null;
  keep(token: string): Promise<void>;
  retire(): Promise<void>;
  retired(): readonly string[];
  forget(retiredToken: string): Promise<void>;
}

export async function openTokens(keychain: Keychain): Promise<Tokens> {
  let [current = '', ...retired] = ((await keychain.read().catch(() => null)) ?? '').split(' ');
  let saving = Promise.resolve();

  // One write at a time, so that an older entry never lands last.
  function save(): Promise<void> {
    const entry = [current, ...retired].join(' ');
    const write = (): Promise<void> => (entry ? keychain.write(entry) : keychain.clear());
    saving = saving.then(write, write);
    return saving;
  }

  return {
    current: () => current || null,
    keep(token) {
      current = token;
      return save().catch((error: unknown) => {
        current = '';
        throw error;
      });
    },
    retire() {
      if (current) retired = [...retired, current];
      current = '';
      return save().catch(() => keychain.clear());
    },
    retired: () => retired,
    forget(token) {
      retired = retired.filter((other) => other !== token);
      return save();
    },
  };
}
