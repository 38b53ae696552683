import { Linking } from 'react-native';
import type { Links } from '../links';

export const links: Links = {
  openInBrowser: (url) => Linking.openURL(url),
  initial: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
