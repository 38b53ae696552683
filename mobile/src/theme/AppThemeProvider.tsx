import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { palettes, type Hue, type Palette, type PaletteName } from './palettes';

export type ThemeMode = 'light' | 'dark' | 'system';
export type DigitStyle = 'persian' | 'latin';

export interface AppTheme extends Palette {
  digits: DigitStyle;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Palette {
    digits: DigitStyle;
  }
}

/** The colour of text or an icon, by meaning. */
export type Tone = 'text' | 'muted' | 'onFill' | Hue;

export function toneColor(theme: Palette, tone: Tone): string {
  return tone === 'text' || tone === 'muted' || tone === 'onFill'
    ? theme.colors[tone]
    : theme.hues[tone].text;
}

interface AppThemeProviderProps {
  mode: ThemeMode;
  digits: DigitStyle;
  children: ReactNode;
}

export function AppThemeProvider({ mode, digits, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const dark = (mode === 'system' ? systemScheme : mode) === 'dark';
  const theme = useMemo(() => ({ ...(dark ? palettes.dark : palettes.light), digits }), [dark, digits]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

/** Gives a part of the app one palette, whatever the user's mode. */
export function ThemeScope({
  palette,
  children,
}: {
  palette: PaletteName;
  children: ReactNode;
}): ReactElement {
  const { digits } = useTheme();
  const theme = useMemo(() => ({ ...palettes[palette], digits }), [palette, digits]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
