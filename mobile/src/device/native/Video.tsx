import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import NativeVideo from 'react-native-video';
import type { VideoProps } from '../views';

export function Video({
  uri,
  accessibilityLabel,
  posterUri,
  autoPlay,
  startSec = 0,
  onPosition,
  onError,
  style,
}: VideoProps): ReactElement {
  const [paused, setPaused] = useState(!autoPlay);
  // Back in the app, Android's player obeys `paused`, even if the viewer had paused it with its controls.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'background' && setPaused(true));
    return () => watch.remove();
  }, []);

  return (
    <NativeVideo
      controls
      source={{ uri, startPosition: Math.floor(startSec * 1000) }}
      accessibilityLabel={accessibilityLabel}
      poster={posterUri ? { source: { uri: posterUri }, resizeMode: 'contain' } : undefined}
      paused={paused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => onPosition?.(currentTime)}
      onEnd={() => onPosition?.(0)}
      onError={onError}
      style={style}
    />
  );
}
