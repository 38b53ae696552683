import { Platform, Vibration } from 'react-native';

const patterns = { select: 10, commit: 20, success: [0, 15, 60, 15], error: [0, 30, 50, 30, 50, 30] };
export type Haptic = keyof typeof patterns;

/** Android only: iOS ignores the duration and gives a long buzz. */
export function vibrate(kind: Haptic): void {
  if (Platform.OS === 'android') Vibration.vibrate(patterns[kind]);
}
