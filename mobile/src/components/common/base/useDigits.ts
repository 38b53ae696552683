import { withLatinNumerals } from '@pargar/persian';
import { useTheme } from '../../../theme';

const unchanged = (text: string): string => text;

/** Applies the user's digit setting to text that `Text` does not draw: SVG, inputs and shared text. */
export function useDigits(): (text: string) => string {
  return useTheme().digits === 'latin' ? withLatinNumerals : unchanged;
}
