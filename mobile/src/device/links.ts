import type { Unsubscribe } from './subscription';

export interface Links {
  openInBrowser(url: string): Promise<void>;
  /** The `pargar://` link that launched the app. */
  initial(): Promise<string | null>;
  /** The `pargar://` links that arrive while it runs. */
  subscribe(listener: (link: string) => void): Unsubscribe;
}
