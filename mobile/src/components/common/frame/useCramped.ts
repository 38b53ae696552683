import { useWindowDimensions } from 'react-native';

const NARROWEST = 320;

/** Whether a line holds few words: on the smallest phones, and on others with large text. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROWEST;
}
