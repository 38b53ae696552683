import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { motion, radius } from '../../../theme';

const TRAVEL = 18;

/** The picture of a switch. The whole row around it is the control, and carries the role. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? -TRAVEL : 0, { duration: motion.fadeMs }) }],
  }));
  return (
    <Track $on={on}>
      <Animated.View style={slide}>
        <Thumb />
      </Animated.View>
    </Track>
  );
}

const Track = styled(View)<{ $on: boolean }>`
  width: 46px;
  padding: 3px;
  align-items: flex-start;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $on }) => ($on ? theme.hues.blue.fill : theme.colors.outline)};
`;

const Thumb = styled(View)`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({ theme }) => theme.colors.onFill};
`;
