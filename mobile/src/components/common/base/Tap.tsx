import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout, opacity } from '../../../theme';
import { vibrate, type Haptic } from './haptics';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything pressable. Never put one inside another: a screen reader reaches only the outer. */
export function Tap({ onPress, haptic, disabled, style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => {
        if (haptic) vibrate(haptic);
        onPress?.();
      }}
      style={({ pressed }) => [styles.area, disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  area: { minWidth: layout.touch, minHeight: layout.touch, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
