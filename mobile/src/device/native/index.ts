import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { Device } from '../device';
import { createSocketIo } from '../socketIo';
import { createXhrUploader } from '../xhrUploader';
import { files } from './files';
import { images } from './images';
import { keychain } from './keychain';
import { links } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { speech } from './speech';
import { storage } from './storage';
import { Video } from './Video';
import { WebView } from './WebView';

export { readApiUrl } from './apiUrl';

export const createNativeDevice = (apiUrl: string): Device => ({
  keychain,
  storage,
  network: createNetwork(apiUrl),
  files,
  uploader: createXhrUploader((form, { uri, name, type }) => form.append('file', { uri, name, type })),
  pickers,
  images,
  permissions,
  speech,
  notifications: createNotifications(),
  sharing: { share: async (message) => void (await Share.share({ message })) },
  clipboard: { write: async (text) => Clipboard.setString(text), read: () => Clipboard.getString() },
  links,
  socket: createSocketIo(apiUrl),
  WebView,
  Video,
});
