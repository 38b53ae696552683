import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { Permissions } from '../permissions';

const VOICE: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];

const allGranted = (statuses: PermissionStatus[]): boolean =>
  statuses.every((status) => status === 'granted');

/** Photos come through the system's picker, which needs no permission on either platform. */
export const permissions: Permissions = {
  async check(name) {
    if (name === 'photos') return 'granted';
    const statuses =
      name === 'microphone'
        ? Object.values(await checkMultiple(VOICE))
        : [(await checkNotifications()).status];
    if (allGranted(statuses)) return 'granted';
    // The library says `denied` for a permission that can still be asked for.
    return statuses.includes('blocked') || statuses.includes('unavailable') ? 'denied' : 'undecided';
  },
  async request(name) {
    if (name === 'photos') return 'granted';
    const statuses =
      name === 'microphone'
        ? Object.values(await requestMultiple(VOICE))
        : [(await requestNotifications(['alert', 'sound'])).status];
    return allGranted(statuses) ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
