import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../strings/kit';
import { voiceStrings } from '../../strings/search';
import { Button, Column, Icon, IconTile, Row, Sheet, Text } from '../common';
import type { VoiceSearch } from './useVoiceSearch';

const SIZE = 76;

export function VoiceSheet({ voice }: { voice: VoiceSearch }): ReactElement {
  const { state, partial } = voice;
  const missed = state === 'nothing' || state === 'failed';
  const { title, hint } = voiceStrings[missed ? state : 'listening'];
  return (
    <Sheet
      open={state !== 'idle'}
      onClose={voice.stop}
      title={voiceStrings.title}
      footer={
        <Row gap={10}>
          {missed && <Button flex label={voiceStrings.again} onPress={voice.start} />}
          <Button flex variant="secondary" label={kitStrings.cancel} onPress={voice.stop} />
        </Row>
      }
    >
      <Column align="center" padY={20}>
        {missed ? <IconTile icon="mic-off-outline" hue="amber" size={SIZE} round /> : <PulsingMicrophone />}
      </Column>
      <Column accessible role="status" aria-live="polite" gap={4}>
        <Text variant="header" align="center">
          {(!missed && partial) || title}
        </Text>
        <Text variant="secondary" tone="muted" align="center">
          {!missed && partial ? title : hint}
        </Text>
      </Column>
    </Sheet>
  );
}

function PulsingMicrophone(): ReactElement {
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withRepeat(withTiming(1, { duration: 1200 }), -1));
  }, [spread]);
  const ripple = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - spread.get()),
    transform: [{ scale: 1 + 0.5 * spread.get() }],
  }));
  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, ripple]}>
        <Disc />
      </Animated.View>
      <Disc align="center" justify="center">
        <Icon name="mic" size={36} tone="onFill" />
      </Disc>
    </View>
  );
}

const Disc = styled(Column)`
  width: ${SIZE}px;
  height: ${SIZE}px;
  border-radius: ${SIZE / 2}px;
  background-color: ${({ theme }) => theme.hues.blue.fill};
`;
