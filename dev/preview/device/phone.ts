import type { LocalNotification, ProgressNotification } from '../../../mobile/src/device/notifications';
import type { PermissionName, PermissionState } from '../../../mobile/src/device/permissions';

/**
 * `window.phone` steers the pretend phone and shows what it was asked to do, from the console or from
 * Playwright. Values put there before the page loads replace the defaults. A reload forgets it all.
 */
export interface Phone {
  /** Asking grants an `undecided` permission. */
  permissions: Record<PermissionName, PermissionState>;
  speechAvailable: boolean;
  /** What the recognizer hears. '' is silence, and null keeps it listening until cancelled. */
  hears: string | null;
  /** Set it to 0 for a full disk. */
  freeBytes: number;

  /** The notification tray. */
  notifications: LocalNotification[];
  progress: ProgressNotification | null;
  shared: string[];
  /** Addresses opened in the system browser. */
  browsed: string[];
  /** Files handed to another app. */
  openedFiles: string[];

  /** Delivers a `pargar://` link. To launch with one, load the page with `?link=pargar://…`. */
  openLink(link: string): void;
  tapNotification(id: string): void;
}

declare global {
  interface Window {
    phone: Phone;
  }
}

export function installPhone(actions: Pick<Phone, 'openLink' | 'tapNotification'>): Phone {
  const preset: Partial<Phone> = window.phone ?? {};
  window.phone = {
    speechAvailable: true,
    hears: 'مهندس عمران',
    freeBytes: 8 * 2 ** 30,
    notifications: [],
    progress: null,
    shared: [],
    browsed: [],
    openedFiles: [],
    ...preset,
    permissions: {
      microphone: 'undecided',
      photos: 'undecided',
      notifications: 'undecided',
      ...preset.permissions,
    },
    ...actions,
  };
  return window.phone;
}
