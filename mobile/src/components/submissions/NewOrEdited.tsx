import { type ReactElement, useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { describeFailure } from '../../strings/errors';
import { ErrorState, Screen, Skeleton } from '../common';
import type { ItemRoute } from './kinds';

interface Props<Item> {
  /** Shown while the item loads. */
  title: string;
  route: ItemRoute<Item>;
  /** Of the item to edit. A new one has none. */
  id: string | undefined;
  children: (item?: Item) => ReactElement;
}

/**
 * Holds a form back until the server has given the item. The phone's saved copy may predate an edit, which
 * sending the form would undo.
 */
export function NewOrEdited<Item>({ title, route, id = '', children }: Props<Item>): ReactElement {
  const edited = useRead<ItemRoute<unknown>>(route, { params: { id } }, { skip: !id });
  const { data, savedAt, failure, offline, refused, refresh } = edited;
  const [savedBefore] = useState(savedAt);
  if (!id || (data && savedAt !== savedBefore)) return children(data as Item | undefined);
  return (
    <Screen title={title} scroll>
      {failure ? (
        <ErrorState
          message={describeFailure(failure)}
          offline={offline}
          refused={refused}
          onRetry={refresh}
        />
      ) : (
        <Skeleton shape="detail" />
      )}
    </Screen>
  );
}
