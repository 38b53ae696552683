import type { FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, type ReactElement, type Ref, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

export const ListOfCell = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>>({
  current: null,
});

/** FlashList throws when a row reports its size just after the list has shrunk past it. */
export function ListCell({
  index,
  onLayout,
  ...view
}: ViewProps & { index: number; ref?: Ref<View> }): ReactElement {
  const list = useContext(ListOfCell);
  return (
    <View
      {...view}
      onLayout={(event) => {
        if (list.current?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
