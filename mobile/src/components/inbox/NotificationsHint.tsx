import { type ReactElement, useEffect, useState } from 'react';
import { useDevice } from '../../device';
import { useAppActive } from '../../hooks/useAppActive';
import { inboxStrings } from '../../strings/inbox';
import { Notice } from '../common';

/** Shows only while the phone refuses the app's notifications. */
export function NotificationsHint(): ReactElement | null {
  const { permissions } = useDevice();
  const active = useAppActive();
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    if (active) void permissions.check('notifications').then((state) => setAllowed(state === 'granted'));
  }, [permissions, active]);

  if (allowed) return null;
  const action = { label: inboxStrings.settings, onPress: () => permissions.openSettings() };
  return <Notice banner icon="notifications-off-outline" message={inboxStrings.denied} action={action} />;
}
