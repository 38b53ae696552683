import type { ReactElement } from 'react';
import { useRead } from '../../hooks/useRead';
import { Loaded, Screen } from '../common';
import type { ItemRoute } from './kinds';

interface Props<Item> {
  /** Shown while the item loads. */
  title: string;
  route: ItemRoute<Item>;
  /** Of the item to edit. A new one has none. */
  id: string | undefined;
  children: (item?: Item) => ReactElement;
}

/** Holds a form back until the item that gives its first values has arrived. */
export function NewOrEdited<Item>({ title, route, id = '', children }: Props<Item>): ReactElement {
  const edited = useRead<ItemRoute<unknown>>(route, { params: { id } }, { skip: !id });
  if (!id || edited.data) return children(edited.data as Item | undefined);
  return (
    <Screen title={title} scroll>
      <Loaded query={edited}>{() => null}</Loaded>
    </Screen>
  );
}
