import type { Device } from '../../../mobile/src/device';
import { createSocketIo } from '../../../mobile/src/device/socketIo';
import { createEmitter } from '../../../mobile/src/device/subscription';
import { createFiles } from './files';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { installPhone } from './phone';
import { images, pickers, uploader } from './pickedFiles';
import { createSpeech } from './speech';
import { keychain, storage } from './storage';
import { Video } from './Video';
import { WebView } from './WebView';

/** A phone made of browser parts. `window.phone` steers it: see phone.ts. */
export function createBrowserDevice(apiUrl: string): Device {
  const links = createEmitter<string>();
  const taps = createEmitter<string>();
  const phone = installPhone({
    openLink: links.emit,
    tapNotification(id) {
      const tapped = phone.notifications.find((notification) => notification.id === id);
      if (!tapped) throw new Error(`The tray holds no notification ${id}.`);
      phone.notifications = phone.notifications.filter((notification) => notification !== tapped);
      taps.emit(tapped.link);
    },
  });

  return {
    keychain,
    storage,
    network: createNetwork(apiUrl),
    files: createFiles(phone),
    uploader,
    pickers,
    images,
    permissions: {
      check: async (name) => phone.permissions[name],
      request: async (name) =>
        (phone.permissions[name] = phone.permissions[name] === 'denied' ? 'denied' : 'granted'),
      openSettings: async () => void phone.browsed.push('app-settings:'),
    },
    speech: createSpeech(phone),
    notifications: createNotifications(phone, taps.subscribe),
    sharing: {
      async share(text) {
        phone.shared.push(text);
        console.info(`Shared:\n${text}`);
      },
    },
    clipboard: {
      write: (text) => navigator.clipboard.writeText(text),
      read: () => navigator.clipboard.readText(),
    },
    links: {
      async openInBrowser(url) {
        phone.browsed.push(url);
        window.open(url, '_blank', 'noopener');
      },
      initial: async () => new URLSearchParams(location.search).get('link'),
      subscribe: links.subscribe,
    },
    socket: createSocketIo(new URL(apiUrl, location.href).href),
    WebView,
    Video,
  };
}
