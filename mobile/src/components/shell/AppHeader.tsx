import type { ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { shellStrings } from '../../strings/shell';
import { type Action, TabHeader } from '../common';
import { InboxBell } from '../inbox/InboxBell';

/** The header of every tab but Tools. */
export function AppHeader({ pill }: { pill?: Action }): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  return (
    <TabHeader
      pill={pill}
      actions={<InboxBell />}
      account={{
        label: shellStrings.account,
        name: user?.displayName,
        uri: useMediaUrl(user?.avatarUrl),
        onPress: () => navigation.navigate('Account'),
      }}
    />
  );
}
