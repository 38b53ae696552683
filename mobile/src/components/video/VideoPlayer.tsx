import { mediaIdOf } from '@pargar/contract';
import { type ReactElement, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import { useDevice } from '../../device';
import { useMediaUrl } from '../../hooks/useServices';
import { useOnline } from '../../hooks/useStore';
import { videoStrings as words } from '../../strings/library';
import { radius } from '../../theme';
import { Column, Icon, Notice, Tap, useScreenFocused } from '../common';

interface Props {
  url: string;
  posterUrl?: string | null;
  /** What a screen reader calls it. */
  title: string;
  /** Width over height. */
  ratio?: number;
}

/**
 * Fetches nothing of the video until Play is pressed. It stops when the stream fails or another screen
 * covers it, and Play then goes on from the same moment.
 */
export function VideoPlayer({ url, posterUrl, title, ratio = 16 / 9 }: Props): ReactElement {
  const { Video } = useDevice();
  const [online, focused] = [useOnline(), useScreenFocused()];
  const [uri, posterUri] = [useMediaUrl(url), useMediaUrl(posterUrl)];
  // Kept from the moment of Play, since a renewed signature would start the video over.
  const [playing, setPlaying] = useState<{ uri: string; startSec: number }>();
  const [failed, setFailed] = useState(false);
  const id = mediaIdOf(url);
  // With its id, since a list hands this player one video after another.
  const reached = useRef({ id, seconds: 0 });
  if (playing && (!focused || mediaIdOf(playing.uri) !== id)) setPlaying(undefined);

  function play(): void {
    if (uri) setPlaying({ uri, startSec: reached.current.id === id ? reached.current.seconds : 0 });
    setFailed(false);
  }

  function fail(): void {
    setPlaying(undefined);
    setFailed(true);
  }

  return (
    <Column gap={8}>
      <Stage style={{ aspectRatio: ratio }}>
        {playing ? (
          <Video
            autoPlay
            {...playing}
            posterUri={posterUri}
            accessibilityLabel={title}
            onPosition={(seconds) => (reached.current = { id, seconds })}
            onError={fail}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Cover aria-label={words.playOf(title)} disabled={!online} onPress={play}>
            {posterUri ? <Image source={{ uri: posterUri }} style={StyleSheet.absoluteFill} /> : null}
            <PlayDisc>
              <Icon name="play" size={28} tone="onFill" />
            </PlayDisc>
          </Cover>
        )}
      </Stage>
      {online ? (
        failed && <Notice hue="red" message={words.playFailed} />
      ) : (
        <Notice icon="cloud-offline-outline" message={words.needsNetwork} />
      )}
    </Column>
  );
}

const Stage = styled(View)`
  overflow: hidden;
  border-radius: ${radius.card}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.stage};
`;

const Cover = styled(Tap)`
  flex: 1;
  align-items: center;
`;

const PlayDisc = styled(View)`
  width: 60px;
  height: 60px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.pill}px;
  border: 2px solid ${({ theme }) => theme.colors.onFill};
  background-color: ${({ theme }) => theme.hues.blue.fill};
`;
