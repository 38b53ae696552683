import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme, type Hue } from '../../../theme';

interface ProgressBarProps {
  /** From 0 to 1; leave it out while the total is unknown. */
  value?: number;
  /** What a screen reader says. */
  label: string;
  hue?: Hue;
}

export function ProgressBar({ value, label, hue = 'blue' }: ProgressBarProps): ReactElement {
  const shades = useTheme().hues[hue];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value === undefined ? undefined : Math.round(value * 100)}
    >
      <Bar
        progress={value ?? 0}
        indeterminate={value === undefined}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={shades.text}
        unfilledColor={shades.border}
      />
    </View>
  );
}
