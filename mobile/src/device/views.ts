import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  /** The page gets it as the `data` of a `message` event on its `window`. */
  postMessage(message: string): void;
}

/** A page with no access to the app or its files. Its links to other sites open in the system browser. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: { html: string } | { uri: string };
  accessibilityLabel: string;
  /** The page called `window.ReactNativeWebView.postMessage`. */
  onMessage?: (message: string) => void;
  onLoad?: () => void;
  /** The page did not load, or the system ended its process. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A streamed, seekable player with the platform's own controls. */
export interface VideoProps {
  uri: string;
  accessibilityLabel: string;
  posterUri?: string;
  /** Off by default. Set it on a player that is mounted by a tap on Play, so that nothing is fetched before. */
  autoPlay?: boolean;
  startSec?: number;
  /** Where to start again: 0 once the video has ended. */
  onPosition?: (seconds: number) => void;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}
