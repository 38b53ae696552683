import { type ReactElement, useCallback } from 'react';
import { Column } from '../../components/common';
import { SearchScreen } from '../../screens/search/SearchScreen';
import type { ScreenProps } from '../routes';
import { MainTabs } from './MainTabs';

/** Search is drawn over the tabs, not as a modal route: on iOS every result opened from that would be modal too. */
export function TabsWithSearch({ navigation, route: { params } }: ScreenProps<'Tabs'>): ReactElement {
  const search = params && 'search' in params ? params.search : undefined;
  const close = useCallback(() => navigation.popTo('Tabs'), [navigation]);
  return (
    <>
      <Column flex collapsable={false} aria-hidden={search !== undefined}>
        <MainTabs />
      </Column>
      {search && <SearchScreen request={search} onClose={close} />}
    </>
  );
}
