import type { ReactElement } from 'react';
import { useDevice } from '../../device';
import { usePermission } from '../../hooks/usePermission';
import { inboxStrings } from '../../strings/inbox';
import { Notice } from '../common';

/** Shows only while the phone refuses the app's notifications. */
export function NotificationsHint(): ReactElement | null {
  const { permissions } = useDevice();
  if (!usePermission('notifications').denied) return null;
  const action = { label: inboxStrings.settings, onPress: () => permissions.openSettings() };
  return <Notice banner icon="notifications-off-outline" message={inboxStrings.denied} action={action} />;
}
