import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { styled } from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { chatStrings } from '../../strings/chat';
import { kitStrings } from '../../strings/kit';
import { layout } from '../../theme';
import { Column, EmptyState, ErrorState, IconButton, Notice, Row, Spinner, Tag } from '../common';
import { ReportSheet } from '../reports/ReportSheet';
import { Bubble } from './Bubble';
import { MessageMenu } from './MessageMenu';
import { isSent, type ThreadRow } from './threadRows';
import type { Thread } from './useThread';

/** Further than this from the newest message, the user is reading the history and must not be moved. */
const FOLLOWING_DISTANCE = 120;

/** What stands above the oldest message held. */
function Earlier({ history }: Pick<Thread, 'history'>): ReactElement | null {
  const { status, hasMore, offline, error, fetching } = history;
  if (status === 'ready' && !hasMore) return null;
  if (offline) return <Notice icon="cloud-offline-outline" message={chatStrings.olderWhenOnline} />;
  return fetching || !error ? <Spinner /> : null;
}

interface Props extends Thread {
  /** Puts each sender's name over their messages. */
  named: boolean;
  writable: boolean;
}

export function MessageList({ rows, history, named, writable }: Props): ReactElement {
  const navigation = useAppNavigation();
  const list = useRef<FlatList<ThreadRow>>(null);
  const [following, setFollowing] = useState(true);
  const [menuKey, setMenuKey] = useState<string>();
  const [reportedId, setReportedId] = useState<string>();
  const inMenu = rows.find(({ key }) => key === menuKey);

  const justWritten = rows[0] && !isSent(rows[0].message) ? rows[0].key : undefined;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  if (rows.length === 0) {
    return (
      <Column flex justify="center">
        {history.status === 'loading' && <Spinner large />}
        {history.status === 'error' && (
          <ErrorState message={history.error} offline={history.offline} onRetry={history.refresh} />
        )}
        {history.status === 'ready' && (
          <EmptyState
            title={chatStrings.noMessages.title}
            hint={writable ? chatStrings.noMessages.hint : undefined}
            icon="chatbubble-ellipses-outline"
          />
        )}
      </Column>
    );
  }

  function renderRow({
    item: { key, message, own, startsRun, day, firstUnread },
  }: {
    item: ThreadRow;
  }): ReactElement {
    return (
      <Column gap={8} style={{ paddingTop: startsRun || firstUnread ? 10 : 3 }}>
        {day || firstUnread ? (
          <Row justify="center" gap={6}>
            {day ? <Tag label={day} /> : null}
            {firstUnread && <Tag label={chatStrings.newMessages} hue="blue" />}
          </Row>
        ) : null}
        <Bubble
          message={message}
          own={own}
          named={named && startsRun && !own}
          onOpenPhoto={(url) => navigation.navigate('Photo', { url })}
          onMenu={() => setMenuKey(key)}
        />
      </Column>
    );
  }

  return (
    <Column flex>
      {history.error && !history.offline ? (
        <Notice
          banner
          hue="red"
          message={history.error}
          action={{ label: kitStrings.retry, onPress: history.refresh }}
        />
      ) : null}
      {/* An inverted FlashList scrolls the wrong way under a mouse wheel, so this one is a FlatList. */}
      <FlatList
        ref={list}
        inverted
        data={rows}
        keyExtractor={({ key }) => key}
        initialNumToRender={14}
        windowSize={7}
        renderItem={renderRow}
        ListFooterComponent={
          <Column padY={8}>
            <Earlier history={history} />
          </Column>
        }
        onEndReached={() => !history.offline && history.loadMore()}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setFollowing(nativeEvent.contentOffset.y < FOLLOWING_DISTANCE)}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOWING_DISTANCE,
        }}
        scrollEventThrottle={50}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 12, paddingVertical: 10 }}
      />
      {!following && (
        <Floating>
          <IconButton
            variant="outlined"
            icon="chevron-down"
            label={chatStrings.toNewest}
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: true })}
          />
        </Floating>
      )}
      {inMenu && (
        <MessageMenu
          message={inMenu.message}
          onClose={() => setMenuKey(undefined)}
          onReport={inMenu.own ? undefined : setReportedId}
        />
      )}
      {reportedId ? (
        <ReportSheet type="message" id={reportedId} open onClose={() => setReportedId(undefined)} />
      ) : null}
    </Column>
  );
}

const Floating = styled(View)`
  position: absolute;
  bottom: 8px;
  inset-inline-start: ${layout.gutter}px;
`;
