import type { ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { searchStrings } from '../../strings/search';
import { shellStrings } from '../../strings/shell';
import { type Action, IconButton, TabHeader } from '../common';
import { InboxBell } from '../inbox/InboxBell';

/** The header of every tab but Tools. */
export function AppHeader({ pill }: { pill?: Action }): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  return (
    <TabHeader
      pill={pill}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={searchStrings.title}
            onPress={() => navigation.navigate('Search')}
          />
          <InboxBell />
        </>
      }
      account={{
        label: shellStrings.account,
        name: user?.displayName,
        uri: useMediaUrl(user?.avatarUrl),
        onPress: () => navigation.navigate('Account'),
      }}
    />
  );
}
