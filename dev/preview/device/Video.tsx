import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VideoProps } from '../../../mobile/src/device';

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
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <video
        controls
        playsInline
        preload="metadata"
        src={`${uri}#t=${startSec}`}
        poster={posterUri}
        autoPlay={autoPlay}
        aria-label={accessibilityLabel}
        onTimeUpdate={({ currentTarget: video }) => onPosition?.(video.ended ? 0 : video.currentTime)}
        onError={onError}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
