import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { radius } from '../../../theme';
import { Column, Grid, Row } from '../base/Layout';
import { Card } from '../display/Card';

export type SkeletonShape = 'rows' | 'grid' | 'detail';

function Summary(): ReactElement {
  return (
    <Row gap={12}>
      <Bone $width="56px" $height={56} />
      <Column flex gap={10}>
        <Bone $width="75%" $height={14} />
        <Bone $width="45%" $height={12} />
      </Column>
    </Row>
  );
}

function Bones({ shape, count }: { shape: SkeletonShape; count: number }): ReactElement {
  if (shape === 'detail') {
    return (
      <Column gap={12}>
        <Summary />
        <Bone $height={96} />
        <Grid>
          <Bone $height={60} />
          <Bone $height={60} />
        </Grid>
        <Bone $height={14} />
        <Bone $height={14} />
        <Bone $width="60%" $height={14} />
      </Column>
    );
  }
  return (
    <Grid columns={shape === 'grid' ? 2 : 1}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} pad={12}>
          {shape === 'grid' ? (
            <>
              <Bone $height={104} />
              <Bone $height={14} />
              <Bone $width="50%" $height={12} />
            </>
          ) : (
            <Summary />
          )}
        </Card>
      ))}
    </Grid>
  );
}

export function Skeleton({
  shape = 'rows',
  count = 4,
}: {
  shape?: SkeletonShape;
  count?: number;
}): ReactElement {
  const strength = useSharedValue(1);
  useEffect(() => {
    strength.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [strength]);
  const pulse = useAnimatedStyle(() => ({ opacity: strength.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={kitStrings.loading} style={pulse}>
      <Bones shape={shape} count={count} />
    </Animated.View>
  );
}

const Bone = styled(View)<{ $width?: string; $height: number }>`
  width: ${({ $width = '100%' }) => $width};
  height: ${({ $height }) => $height}px;
  border-radius: ${radius.tile}px;
  background-color: ${({ theme }) => theme.colors.border};
`;
