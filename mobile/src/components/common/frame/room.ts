import { useWindowDimensions } from 'react-native';

/** Below this much room, two fields on a line would cut off their numbers, and two buttons their words. */
export const ROOM_FOR_PAIRS = 340;

/** The window's width as text sees it: large text makes a phone narrower. */
export function useRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

export function useCramped(): boolean {
  return useRoom() < ROOM_FOR_PAIRS;
}
