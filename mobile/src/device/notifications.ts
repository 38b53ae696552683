import type { Unsubscribe } from './subscription';

/** `chat` interrupts, `updates` is ordinary, and `downloads` is silent. */
export type NotificationChannel = 'chat' | 'updates' | 'downloads';

export interface LocalNotification {
  /** Showing the same id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The deep link that a tap reports, such as `pargar://downloads`. */
  link: string;
}

export interface ProgressNotification {
  title: string;
  body: string;
  link: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Without the permission, these succeed and show nothing. */
export interface Notifications {
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** The one progress notification. On Android its foreground service keeps the app running. */
  showProgress(notification: ProgressNotification): Promise<void>;
  endProgress(): Promise<void>;
  /** The link of the notification whose tap launched the app. */
  initialTap(): Promise<string | null>;
  onTap(listener: (link: string) => void): Unsubscribe;
}
