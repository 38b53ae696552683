import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

const database = createAsyncStorage('pargar');

export const storage: KeyValueStorage = {
  get: (key) => database.getItem(key),
  getMany: (keys) => database.getMany(keys),
  set: (key, value) => database.setItem(key, value),
  remove: (key) => database.removeItem(key),
  keys: () => database.getAllKeys(),
};
