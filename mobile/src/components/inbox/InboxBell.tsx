import type { ReactElement } from 'react';
import { useUnread } from '../../hooks/useUnread';
import { useAppNavigation } from '../../navigation/routes';
import { inboxStrings } from '../../strings/inbox';
import { IconButton } from '../common';

export function InboxBell(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label={inboxStrings.title}
      dot={useUnread('inbox') > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
