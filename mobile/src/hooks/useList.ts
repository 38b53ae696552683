import type { Route, RouteInput, RouteReply } from '@pargar/contract';
import { useEffect, useMemo } from 'react';
import { api } from '../services/api';
import type { ItemOf } from '../services/cachePatches';
import { requestOf } from '../services/request';
import { type LoadState, type ReadOptions, refetchOnMount, useLoadState } from './useLoadState';
import { useAppDispatch } from './useStore';

export interface ListOf<R extends Route> extends Omit<LoadState<never>, 'data'> {
  items: ItemOf<R>[];
  /** For what a list says beside its items, such as a count. */
  firstPage?: RouteReply<R>;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

/** The pages of a list route, as the kit's `PagedList` takes them. */
export function useList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions = {},
): ListOf<R> {
  const dispatch = useAppDispatch();
  const result = api.useListInfiniteQuery(requestOf(route, input), {
    skip: options.skip,
    ...refetchOnMount(options),
  });
  // Coming back from an item far down a list must not cost a request for each page above it.
  const isShort = (result.currentData?.pages.length ?? 0) <= 1;
  const { data, ...state } = useLoadState(result, options, isShort);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items as ItemOf<R>[]) ?? [], [data]);

  // A refetch asks for every page held, so a list that is left keeps only its first.
  const request = result.originalArgs;
  useEffect(() => {
    if (!request) return;
    return () => {
      dispatch(
        api.util.updateQueryData('list', request, ({ pages, pageParams }) => {
          pages.splice(1);
          pageParams.splice(1);
        }),
      );
    };
  }, [dispatch, request]);

  return {
    ...state,
    items,
    firstPage: data?.pages[0] as RouteReply<R> | undefined,
    hasMore: result.hasNextPage,
    loadingMore: result.isFetchingNextPage,
    loadMore() {
      if (!result.hasNextPage || result.isFetchingNextPage) return;
      // During a refetch the first call only joins it.
      if (result.isFetching) void result.fetchNextPage().then(() => result.fetchNextPage());
      else void result.fetchNextPage();
    },
  };
}
