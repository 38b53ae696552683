import { useId, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { styled } from 'styled-components/native';
import { gradients, type GradientName } from '../../../theme';

const directions = {
  across: { x1: 1, y1: 0, x2: 0, y2: 0 },
  down: { x1: 0, y1: 0, x2: 0, y2: 1 },
  diagonal: { x1: 1, y1: 0, x2: 0, y2: 1 },
};

interface GradientProps extends ViewProps {
  name: GradientName;
  direction?: keyof typeof directions;
}

/** A View on a gradient ground. */
export function Gradient({ name, direction = 'across', children, ...rest }: GradientProps): ReactElement {
  const id = useId();
  const stops = gradients[name];
  return (
    <Ground {...rest} $color={stops[0]}>
      <Canvas aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={id} {...directions[direction]}>
              {stops.map((color, index) => (
                <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${id})`} />
        </Svg>
      </Canvas>
      {children}
    </Ground>
  );
}

const Ground = styled(View)<{ $color: string }>`
  overflow: hidden;
  background-color: ${({ $color }) => $color};
`;

const Canvas = styled(View)`
  position: absolute;
  inset: 0;
  pointer-events: none;
`;
