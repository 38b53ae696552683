import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { notificationChannelNames } from '../../strings/device';
import type { NotificationChannel, Notifications } from '../notifications';
import { createEmitter } from '../subscription';

const PROGRESS_ID = 'progress';
const IMPORTANCE: Record<NotificationChannel, AndroidImportance> = {
  chat: AndroidImportance.HIGH,
  updates: AndroidImportance.DEFAULT,
  downloads: AndroidImportance.LOW,
};

const inChannel = async (id: NotificationChannel): Promise<NotificationAndroid> => ({
  channelId: await notifee.createChannel({
    id,
    name: notificationChannelNames[id],
    importance: IMPORTANCE[id],
  }),
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
});

function linkOf(notification: Notification | undefined): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

/** Call it while the bundle loads: Android may start the app only to deliver one of these events. */
export function createNotifications(): Notifications {
  const taps = createEmitter<string>();
  let serviceRunning = false;
  let endServiceTask: (() => void) | undefined;

  async function onEvent({ type, detail }: Event): Promise<void> {
    const link = linkOf(detail.notification);
    if (type === EventType.PRESS && link) taps.emit(link);
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // The work goes on in the app's own JavaScript. This task only keeps it and its timers alive.
  notifee.registerForegroundService(() => new Promise((resolve) => (endServiceTask = resolve)));

  return {
    async show({ id, channel, title, body, link }) {
      await notifee.displayNotification({
        id,
        title: plain(title),
        body: plain(body),
        data: { link },
        android: await inChannel(channel),
        ios: channel === 'downloads' ? {} : { sound: 'default' },
      });
    },
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    async showProgress({ title, body, link, fraction }) {
      // iOS has no progress notification, and Android refuses to start a service from the background.
      if (Platform.OS !== 'android' || (!serviceRunning && AppState.currentState !== 'active')) return;
      serviceRunning = true;
      await notifee.displayNotification({
        id: PROGRESS_ID,
        title: plain(title),
        body: plain(body),
        data: { link },
        android: {
          ...(await inChannel('downloads')),
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
          ongoing: true,
          onlyAlertOnce: true,
          progress: { max: 100, current: Math.floor(fraction * 100) },
        },
      });
    },
    async endProgress() {
      if (!serviceRunning) return;
      serviceRunning = false;
      await notifee.stopForegroundService();
      endServiceTask?.();
    },
    initialTap: async () => linkOf((await notifee.getInitialNotification())?.notification),
    onTap: taps.subscribe,
  };
}

/** On Android, Notifee reads a title and a body as HTML. */
function plain(text: string): string {
  return Platform.OS === 'android' ? text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`) : text;
}
