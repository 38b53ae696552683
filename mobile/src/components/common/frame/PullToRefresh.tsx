import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../../theme';

/** Passes every prop on: on Android a ScrollView hands its own content and style to this element. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { colors, hues } = useTheme();
  return (
    <RefreshControl
      tintColor={hues.blue.text}
      colors={[hues.blue.text]}
      progressBackgroundColor={colors.well}
      {...props}
    />
  );
}
