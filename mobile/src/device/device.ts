import type { ComponentType } from 'react';
import type { Clipboard } from './clipboard';
import type { Files } from './files';
import type { Images } from './images';
import type { Keychain } from './keychain';
import type { Links } from './links';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { Sharing } from './sharing';
import type { ChatSocket } from './socket';
import type { Speech } from './speech';
import type { KeyValueStorage } from './storage';
import type { Uploader } from './uploader';
import type { VideoProps, WebViewProps } from './views';

/** All that the app asks of the phone. The entry point builds one and hands it to `App`. */
export interface Device {
  keychain: Keychain;
  storage: KeyValueStorage;
  network: Network;
  files: Files;
  uploader: Uploader;
  pickers: Pickers;
  images: Images;
  permissions: Permissions;
  speech: Speech;
  notifications: Notifications;
  sharing: Sharing;
  clipboard: Clipboard;
  links: Links;
  socket: ChatSocket;
  WebView: ComponentType<WebViewProps>;
  Video: ComponentType<VideoProps>;
}
