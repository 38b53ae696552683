import type { ReactElement } from 'react';
import NativeVideo from 'react-native-video';
import type { VideoProps } from '../views';

export function Video({
  uri,
  accessibilityLabel,
  posterUri,
  autoPlay,
  onError,
  style,
}: VideoProps): ReactElement {
  return (
    <NativeVideo
      controls
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      poster={posterUri ? { source: { uri: posterUri }, resizeMode: 'contain' } : undefined}
      paused={!autoPlay}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={style}
    />
  );
}
