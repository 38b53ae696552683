import type { ReactElement } from 'react';
import { useAppDispatch, usePreferences } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/slices/preferences';
import { accountStrings } from '../../strings/account';
import type { DigitStyle, ThemeMode } from '../../theme';
import { Card, FieldFrame, Segments, type Option } from '../common';

const words = accountStrings.display;

const themes: Option<ThemeMode>[] = [
  { value: 'system', label: words.system, icon: 'contrast-outline' },
  { value: 'light', label: words.light, icon: 'sunny-outline' },
  { value: 'dark', label: words.dark, icon: 'moon-outline' },
];

const digitStyles: Option<DigitStyle>[] = [
  { value: 'persian', label: words.persian },
  { value: 'latin', label: words.latin },
];

export function DisplaySettings(): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = usePreferences();
  return (
    <Card gap={12}>
      <FieldFrame label={words.theme}>
        <Segments
          label={words.theme}
          options={themes}
          value={preferences.theme}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </FieldFrame>
      <FieldFrame label={words.digits} hint={words.sample}>
        <Segments
          label={words.digits}
          options={digitStyles}
          value={preferences.digits}
          onChange={(digits) => dispatch(preferencesChanged({ digits }))}
        />
      </FieldFrame>
    </Card>
  );
}
