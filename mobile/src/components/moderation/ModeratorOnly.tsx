import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { moderationStrings as words } from '../../strings/moderation';
import { EmptyState, Screen } from '../common';

/** Shows anyone else a plain refusal in place of the screen, which a link may have opened. */
export function ModeratorOnly({ children }: { children: ReactElement }): ReactElement {
  if (useUser()?.role === 'moderator') return children;
  return (
    <Screen title={words.title} scroll>
      <EmptyState icon="lock-closed-outline" hue="grey" title={words.refusal} hint={words.refusalHint} />
    </Screen>
  );
}
