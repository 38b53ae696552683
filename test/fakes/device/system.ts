import type {
  Keychain,
  KeyValueStorage,
  Links,
  LocalNotification,
  Network,
  Notifications,
  PermissionName,
  Permissions,
  PermissionState,
  PickedFile,
  PickedVideo,
  Pickers,
  ProgressNotification,
  Speech,
  SpeechResult,
} from '../../../mobile/src/device';
import { createEmitter } from '../../../mobile/src/device/subscription';

export function fakeKeychain() {
  const fake: Keychain & { token: string | null } = {
    token: null,
    read: async () => fake.token,
    write: async (token) => void (fake.token = token),
    clear: async () => void (fake.token = null),
  };
  return fake;
}

export function fakeStorage(): KeyValueStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

export function fakeNetwork(): Network & { setOnline(online: boolean): void } {
  const verdicts = createEmitter<boolean>();
  let current = true;
  return {
    subscribe: verdicts.subscribe,
    recheck: () => verdicts.emit(current),
    setOnline: (online) => verdicts.emit((current = online)),
  };
}

/** Put what the user will choose in `next`. Leave it empty to cancel. */
export function fakePickers() {
  const take = (limit: number) => fake.next.splice(0, limit);
  const fake: Pickers & { next: (PickedFile | PickedVideo)[] } = {
    next: [],
    document: async () => take(1)[0] ?? null,
    photos: async () => take(Infinity),
    video: async () => take(1).map((file) => ({ durationSec: null, ...file }))[0] ?? null,
  };
  return fake;
}

/** Asking grants an `undecided` permission. */
export function fakePermissions() {
  const fake: Permissions & { states: Record<PermissionName, PermissionState>; settingsOpened: number } = {
    states: { microphone: 'undecided', photos: 'undecided', notifications: 'undecided' },
    settingsOpened: 0,
    check: async (name) => fake.states[name],
    request: async (name) => (fake.states[name] = fake.states[name] === 'denied' ? 'denied' : 'granted'),
    openSettings: async () => void fake.settingsOpened++,
  };
  return fake;
}

/** While `session` is set the app is listening, and the test speaks through it. */
export function fakeSpeech() {
  type Session = { partial(text: string): void; finish(result: SpeechResult): void };
  const fake: Speech & { available: boolean; session: Session | null } = {
    available: true,
    session: null,
    isAvailable: async () => fake.available,
    listen: ({ signal, onPartial }) =>
      new Promise((resolve) => {
        const finish = (result: SpeechResult) => {
          fake.session = null;
          resolve(result);
        };
        fake.session = { partial: onPartial, finish };
        signal.addEventListener('abort', () => finish({ kind: 'cancelled' }));
      }),
  };
  return fake;
}

export function fakeNotifications() {
  const taps = createEmitter<string>();
  const fake: Notifications & {
    tray: Map<string, LocalNotification>;
    progress: ProgressNotification | null;
    launchedBy: string | null;
    tap(link: string): void;
  } = {
    tray: new Map(),
    progress: null,
    launchedBy: null,
    tap: taps.emit,
    show: async (notification) => void fake.tray.set(notification.id, notification),
    cancel: async (id) => void fake.tray.delete(id),
    cancelAll: async () => fake.tray.clear(),
    showProgress: async (notification) => void (fake.progress = notification),
    endProgress: async () => void (fake.progress = null),
    initialTap: async () => fake.launchedBy,
    onTap: taps.subscribe,
  };
  return fake;
}

export function fakeLinks() {
  const arrivals = createEmitter<string>();
  const fake: Links & { browsed: string[]; launchedBy: string | null; arrive(link: string): void } = {
    browsed: [],
    launchedBy: null,
    arrive: arrivals.emit,
    openInBrowser: async (url) => void fake.browsed.push(url),
    initial: async () => fake.launchedBy,
    subscribe: arrivals.subscribe,
  };
  return fake;
}
