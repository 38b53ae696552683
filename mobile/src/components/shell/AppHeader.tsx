import { memo, type ReactElement, useState } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { usePreferences, useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { describeOwnField, welcomeStrings } from '../../strings/home';
import { searchStrings } from '../../strings/search';
import { shellStrings } from '../../strings/shell';
import { type Action, IconButton, TabHeader } from '../common';
import { OwnFieldSheet } from '../home/OwnFieldSheet';
import { InboxBell } from '../inbox/InboxBell';

/** The header of every tab but Tools. Its pill holds the user's field and city, unless a tab gives its own. */
export const AppHeader = memo(function AppHeader({ pill }: { pill?: Action }): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const label = describeOwnField(usePreferences()).join('، ') || welcomeStrings.choose;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <TabHeader
        pill={pill ?? { label, icon: 'school-outline', onPress: () => setChoosing(true) }}
        actions={
          <>
            <IconButton
              icon="search-outline"
              label={searchStrings.title}
              onPress={() => navigation.navigate('Tabs', { search: {} })}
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
      {choosing && <OwnFieldSheet onClose={() => setChoosing(false)} />}
    </>
  );
});
