import { mediaIdOf } from '@pargar/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import page from '../../../reader/generated/page.json';
import { type Action, Card, EmptyState, Notice, Screen, Spinner, Text } from '../../components/common';
import { useDownloadActions } from '../../components/downloads/useDownloadActions';
import { ReaderBar } from '../../components/reader/ReaderBar';
import { useDevice } from '../../device';
import { useReader } from '../../hooks/useReader';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import type { ReaderProblem } from '../../services/reader/readingSession';
import { selectDownload } from '../../store/slices/downloads';
import { readerStrings } from '../../strings/reader';

const FINAL: ReaderProblem[] = ['gone', 'damaged', 'locked', 'outdated'];

export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>): ReactElement {
  const { WebView } = useDevice();
  const { attempt, webView, view, fetchedBytes, problem, retry, send } = useReader(params);
  const message = problem ? readerStrings.problems[problem] : undefined;
  const download = useAppSelector((state) => selectDownload(state, mediaIdOf(params.url)));
  const { openElsewhere } = useDownloadActions();

  function wayOut(): Action | undefined {
    if (problem && !FINAL.includes(problem))
      return { label: readerStrings.retry, icon: 'refresh', onPress: retry };
    if (download?.state !== 'done') return undefined;
    return {
      label: readerStrings.openElsewhere,
      icon: 'open-outline',
      onPress: () => openElsewhere(download),
    };
  }

  return (
    <Screen title={params.title} footer={view && <ReaderBar view={view} send={send} />}>
      {view && message ? <Notice banner hue="red" message={message} action={wayOut()} /> : null}
      <Desk>
        <WebView
          key={attempt}
          {...webView}
          source={page}
          accessibilityLabel={readerStrings.document(params.title)}
        />
        {!problem && !view?.drawn && (
          <Waiting style={StyleSheet.absoluteFill}>
            <Card align="center">
              <Spinner large />
              {!view && <Text>{readerStrings.opening}</Text>}
              {!view && fetchedBytes > 0 && (
                <Text variant="caption" tone="muted">
                  {readerStrings.fetched(fetchedBytes)}
                </Text>
              )}
            </Card>
          </Waiting>
        )}
        {problem && !view && (
          <Cover style={StyleSheet.absoluteFill}>
            <EmptyState
              icon="alert-circle-outline"
              hue="red"
              title={readerStrings.notOpened}
              hint={message}
              action={wayOut()}
            />
          </Cover>
        )}
      </Desk>
    </Screen>
  );
}

const Desk = styled(View)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Waiting = styled(View)`
  align-items: center;
  justify-content: center;
  pointer-events: none;
`;

const Cover = styled(View)`
  background-color: ${({ theme }) => theme.colors.page};
`;
