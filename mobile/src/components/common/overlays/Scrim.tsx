import { useContext, useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { motion } from '../../../theme';
import { LayerLeaving } from './layers';

/** Runs from 0 to 1 as a layer appears, and back as it leaves. */
export function usePresence(): SharedValue<number> {
  const leaving = useContext(LayerLeaving);
  const presence = useSharedValue(0);
  useEffect(() => {
    presence.set(withTiming(leaving ? 0 : 1, { duration: motion.fadeMs }));
  }, [leaving, presence]);
  return presence;
}

export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const presence = usePresence();
  const fade = useAnimatedStyle(() => ({ opacity: presence.get() }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Shade accessible={false} tabIndex={-1} onPress={() => onPress()} />
    </Animated.View>
  );
}

const Shade = styled(Pressable)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
