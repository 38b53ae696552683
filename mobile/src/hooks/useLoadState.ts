import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Failure, isGone } from '../services/failure';
import { describeFailure } from '../strings/errors';
import { useServices } from './useServices';
import { useOnline } from './useStore';

const FRESH_SECONDS = 30;
const STABLE_SECONDS = 60 * 60;

export interface ReadOptions {
  skip?: boolean;
  /** For what rarely changes, such as categories: fetched at most hourly, and not after each write. */
  stable?: boolean;
  /** Shows the last input's data until this one's arrives, as when typing a search. */
  keepPrevious?: boolean;
}

export const refetchOnMount = ({ stable }: ReadOptions): { refetchOnMountOrArgChange: number | true } => ({
  refetchOnMountOrArgChange: stable ? STABLE_SECONDS : true,
});

interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): PromiseLike<unknown>;
}

export interface LoadState<Data> {
  data?: Data;
  status: 'loading' | 'error' | 'ready';
  /** In Persian, for the screen. */
  error?: string;
  failure?: Failure;
  offline: boolean;
  refused: boolean;
  savedAt?: number;
  /** A request is under way, whoever began it. */
  fetching: boolean;
  /** The user asked for the request under way. */
  refreshing: boolean;
  refresh(): void;
}

/** Refetches, while the screen is in front, whatever a write, a reconnection or time has made doubtful. */
function useFreshness(result: QueryResult<unknown>, { skip, stable }: ReadOptions, ages: boolean): void {
  const { store } = useServices();
  const navigation = useContext(NavigationContext);
  const watching = !skip && (!stable || result.isError);
  const [revision, setRevision] = useState(store.getState().connection.revision);
  const fetchedRevision = useRef(revision);
  const { isFetching, refetch } = result;

  // A request under way may predate the change, so this waits for it and asks again.
  useEffect(() => {
    if (!watching || revision === fetchedRevision.current || isFetching) return;
    fetchedRevision.current = revision;
    void refetch();
  }, [watching, revision, isFetching, refetch]);

  const noteRevision = useEffectEvent(() => {
    const newest = store.getState().connection.revision;
    if (newest !== revision && navigation?.isFocused() !== false) setRevision(newest);
  });
  const onShown = useEffectEvent(() => {
    noteRevision();
    const age = Date.now() - (result.fulfilledTimeStamp ?? 0);
    if (ages && !stable && !isFetching && age > FRESH_SECONDS * 1000) void refetch();
  });

  // Listeners, since focus held as state would redraw the whole screen each time that another covers it.
  useEffect(() => {
    if (!watching) return;
    if (navigation?.isFocused() !== false) onShown();
    const stops = [store.subscribe(() => noteRevision()), navigation?.addListener('focus', () => onShown())];
    return () => stops.forEach((stop) => stop?.());
  }, [watching, navigation, store]);
}

/**
 * Turns an RTK Query result into what the kit's `Loaded` and `PagedList` show. Unless it `ages`, time alone
 * never refetches it.
 */
export function useLoadState<Data>(
  result: QueryResult<Data>,
  options: ReadOptions,
  ages = true,
): LoadState<Data> {
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const { refetch } = result;
  const { skip } = options;
  useFreshness(result, options, ages);

  const refresh = useCallback(() => {
    if (skip) return;
    setRefreshing(true);
    void refetch().then(() => setRefreshing(false));
  }, [refetch, skip]);

  const failure = result.isError ? (result.error as Failure) : undefined;
  const held = options.keepPrevious && result.isFetching ? result.data : result.currentData;
  const data = skip || (failure && isGone(failure)) ? undefined : held;
  const offline = !online || failure?.code === 'offline';
  // Beside a saved copy, being offline is no error: the banner and the copy's age say it.
  const shown = data !== undefined && offline ? undefined : failure;
  return {
    data,
    status: data !== undefined ? 'ready' : failure ? 'error' : 'loading',
    error: shown && describeFailure(shown),
    failure,
    offline,
    refused: failure?.code === 'forbidden' || failure?.code === 'account_suspended',
    savedAt: result.fulfilledTimeStamp,
    fetching: result.isFetching,
    refreshing,
    refresh,
  };
}
