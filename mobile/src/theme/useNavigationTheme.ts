import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { fonts } from './tokens';

const navigationFonts: Theme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.semibold, fontWeight: 'normal' },
  bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.heavy, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { dark, colors, hues } = useTheme();
  return useMemo(
    () => ({
      dark,
      fonts: navigationFonts,
      colors: {
        primary: hues.blue.text,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: hues.red.fill,
      },
    }),
    [dark, colors, hues],
  );
}
