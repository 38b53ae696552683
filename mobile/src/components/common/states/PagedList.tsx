import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  isValidElement,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { kitStrings } from '../../../strings/kit';
import { layout, type Space } from '../../../theme';
import { Column, Grid, inRows } from '../base/Layout';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { PullToRefresh } from '../frame/PullToRefresh';
import { EmptyState, ErrorState, type EmptyStateProps } from './EmptyState';
import { Freshness, mayBeStale } from './Freshness';
import { ListCell, ListOfCell } from './ListCell';
import type { ListState } from './remoteState';
import { Skeleton } from './Skeleton';

export interface PagedListProps<T> {
  list: ListState<T>;
  renderItem: (item: T, index: number) => ReactNode;
  /** Needed only for items that have no `id`. */
  keyOf?: (item: T) => string;
  empty: EmptyStateProps | ReactElement;
  /** Scrolls with the rows, and stays mounted through every state. */
  header?: ReactNode;
  /** Follows the last row of the last page. */
  footer?: ReactNode;
  columns?: 1 | 2;
  gap?: Space;
  /** Extra room under the last row, for a floating bar. */
  bottomSpace?: number;
}

function idOf(item: unknown, index: number): string {
  return String(typeof item === 'object' && item !== null && 'id' in item ? item.id : index);
}

/** FlashList would otherwise hold the old first row in place and hide new ones above it. */
const SHOW_NEW_ROWS = { disabled: true };

export function PagedList<T>(props: PagedListProps<T>): ReactElement {
  const {
    list,
    renderItem,
    keyOf = idOf,
    empty,
    header,
    footer,
    columns = 1,
    gap = 10,
    bottomSpace = 0,
  } = props;
  const rows = useMemo(() => inRows(list.items, columns), [list.items, columns]);
  const hasRows = rows.length > 0;
  const flashList = useRef<FlashListRef<T[]>>(null);

  // An error belongs at the end of the list if the last request was for the page after these rows.
  const [pagedAt, setPagedAt] = useState<number>();
  const pageError = pagedAt === list.items.length && list.hasMore ? list.error : undefined;
  const refresh = (): void => {
    setPagedAt(undefined);
    list.refresh();
  };
  const loadMore = (): void => {
    setPagedAt(list.items.length);
    list.loadMore();
  };
  const freshness = { ...list, refresh, error: pageError ? undefined : list.error };
  const stale = (hasRows || list.status === 'ready') && mayBeStale(freshness);

  function placeholder(): ReactElement {
    if (list.status === 'loading') return <Skeleton shape={columns === 2 ? 'grid' : 'rows'} />;
    if (list.status === 'error')
      return (
        <ErrorState message={list.error} offline={list.offline} refused={list.refused} onRetry={refresh} />
      );
    return isElement(empty) ? empty : <EmptyState {...empty} />;
  }

  function ending(): ReactNode {
    if (!list.hasMore) return footer;
    if (!list.loadingMore) {
      const retry = { label: kitStrings.retry, onPress: loadMore };
      // A drop too short for the app to notice is followed by no reconnection.
      if (list.offline)
        return <Notice icon="cloud-offline-outline" message={kitStrings.moreWhenOnline} action={retry} />;
      if (pageError) return <Notice hue="red" message={pageError} action={retry} />;
    }
    // Scrolling asks for the page; the button is for a list that reached its end while offline.
    return <Button variant="link" label={kitStrings.more} loading={list.loadingMore} onPress={loadMore} />;
  }

  return (
    <ListOfCell value={flashList}>
      <FlashList
        ref={flashList}
        CellRendererComponent={ListCell}
        data={rows}
        keyExtractor={(row, index) => row.map((item) => keyOf(item, index)).join()}
        renderItem={({ item: row, index }) => {
          const cells = row.map((item, column) => (
            <Fragment key={column}>{renderItem(item, index * columns + column)}</Fragment>
          ));
          return (
            <View style={{ paddingBottom: gap }}>
              {columns === 1 ? cells : <Grid gap={gap}>{cells}</Grid>}
            </View>
          );
        }}
        ListHeaderComponent={
          <Column gap={8} style={{ paddingTop: 12, paddingBottom: header || stale ? 10 : 0 }}>
            {header}
            {stale && <Freshness {...freshness} />}
          </Column>
        }
        ListEmptyComponent={placeholder()}
        ListFooterComponent={
          <View style={{ paddingBottom: layout.gutter + bottomSpace }}>{hasRows && ending()}</View>
        }
        onEndReached={() => {
          if (hasRows && list.hasMore && !list.loadingMore && !list.offline && !pageError) loadMore();
        }}
        onEndReachedThreshold={1}
        refreshControl={
          list.refresh === nothingToFetch ? undefined : (
            <PullToRefresh refreshing={list.refreshing} onRefresh={refresh} />
          )
        }
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: layout.gutter }}
      />
    </ListOfCell>
  );
}

function isElement(value: EmptyStateProps | ReactElement): value is ReactElement {
  return isValidElement(value);
}

const nothingToFetch = (): void => undefined;

/** Lets a PagedList show items that live on the phone. */
export function localList<T>(items: readonly T[]): ListState<T> {
  return {
    items,
    status: 'ready',
    offline: false,
    refreshing: false,
    loadingMore: false,
    hasMore: false,
    refresh: nothingToFetch,
    loadMore: nothingToFetch,
  };
}
