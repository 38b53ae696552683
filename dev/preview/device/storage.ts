import type { Keychain, KeyValueStorage } from '../../../mobile/src/device';

const TOKEN_KEY = 'keychain';
const PREFIX = 'storage:';

export const keychain: Keychain = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const read = (key: string): string | null => localStorage.getItem(PREFIX + key);

export const storage: KeyValueStorage = {
  get: async (key) => read(key),
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, read(key)])),
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(PREFIX + key),
  keys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
};
