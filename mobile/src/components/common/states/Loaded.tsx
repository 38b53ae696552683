import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { Freshness } from './Freshness';
import type { QueryState } from './remoteState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface LoadedProps<T> {
  query: QueryState<T>;
  skeleton?: SkeletonShape;
  children: (data: T) => ReactNode;
}

/** Renders a query's data, or what stands in for it. Data that was once shown is never replaced by an error. */
export function Loaded<T>({ query, skeleton = 'detail', children }: LoadedProps<T>): ReactElement {
  if (query.data !== undefined) {
    return (
      <>
        <Freshness {...query} />
        {children(query.data)}
      </>
    );
  }
  if (query.status === 'loading') return <Skeleton shape={skeleton} />;
  return (
    <ErrorState
      message={query.error}
      offline={query.offline}
      refused={query.refused}
      onRetry={query.refresh}
    />
  );
}
