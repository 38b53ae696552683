export interface RemoteState {
  status: 'loading' | 'error' | 'ready';
  /** Why the last request failed, worded for the user. */
  error?: string;
  offline: boolean;
  /** The server said that this user may not have it, so trying again is no use. */
  refused?: boolean;
  /** When the data was fetched, in milliseconds since the epoch. */
  savedAt?: number;
  refreshing: boolean;
  refresh: () => void;
}

export interface QueryState<T> extends RemoteState {
  data?: T;
}

export interface ListState<T> extends RemoteState {
  items: readonly T[];
  loadingMore: boolean;
  hasMore: boolean;
  loadMore: () => void;
}
