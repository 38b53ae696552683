import { type ReactElement, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { Zoomable } from '../../components/chat/Zoomable';
import { Column, ErrorState, Screen, Spinner } from '../../components/common';
import { useMediaUrl } from '../../hooks/useServices';
import { useOnline } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { chatStrings } from '../../strings/chat';

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const uri = useMediaUrl(route.params.url);
  const online = useOnline();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');

  return (
    <Screen title={chatStrings.photo}>
      {state === 'failed' ? (
        <ErrorState message={chatStrings.photoFailed} offline={!online} onRetry={() => setState('loading')} />
      ) : (
        <Stage flex justify="center">
          {state === 'loading' && <Spinner large tone="onFill" />}
          <Zoomable>
            <Image
              source={{ uri }}
              alt={chatStrings.photo}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
              onLoad={() => setState('shown')}
              onError={() => setState('failed')}
            />
          </Zoomable>
        </Stage>
      )}
    </Screen>
  );
}

const Stage = styled(Column)`
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.stage};
`;
