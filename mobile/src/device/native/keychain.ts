import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

const service = 'ir.pargar.app.session';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(token) {
    const stored = await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain refused the token.');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
