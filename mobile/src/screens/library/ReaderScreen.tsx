import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import page from '../../../reader/generated/page.json';
import { Card, ErrorState, Notice, Screen, Spinner, Text } from '../../components/common';
import { ReaderBar } from '../../components/reader/ReaderBar';
import { useDevice } from '../../device';
import { useReader } from '../../hooks/useReader';
import type { ScreenProps } from '../../navigation/routes';
import type { ReaderProblem } from '../../services/reader/readingSession';
import { readerStrings } from '../../strings/reader';

const FINAL: ReaderProblem[] = ['gone', 'damaged', 'locked'];

export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>): ReactElement {
  const { WebView } = useDevice();
  const { attempt, webView, view, fetchedBytes, problem, retry, send } = useReader(params);
  const message = problem ? readerStrings.problems[problem] : undefined;
  const onRetry = problem && !FINAL.includes(problem) ? retry : undefined;

  return (
    <Screen title={params.title} footer={view && <ReaderBar view={view} send={send} />}>
      {view && message ? (
        <Notice
          banner
          hue="red"
          message={message}
          action={onRetry && { label: readerStrings.retry, onPress: onRetry }}
        />
      ) : null}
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
            <ErrorState title={readerStrings.notOpened} message={message} onRetry={onRetry} />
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
