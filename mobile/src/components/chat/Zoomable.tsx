import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or a double tap enlarges the content, and a drag moves it. */
export function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });

  function withinEdges(x: number, y: number): { x: number; y: number } {
    'worklet';
    const spare = (scale.get() - 1) / 2;
    const { width, height } = size.get();
    return { x: clamp(x, -spare * width, spare * width), y: clamp(y, -spare * height, spare * height) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        shift.set(withinEdges(shift.get().x + changeX, shift.get().y + changeY)),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoom = useAnimatedStyle(() => {
    const { x, y } = withinEdges(shift.get().x, shift.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoom]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
