import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { shellStrings } from '../../strings/shell';
import { EmptyState, type EmptyStateProps } from '../common';

/** What a guest sees in place of a member's list. */
export function SignInInvitation(props: Omit<EmptyStateProps, 'action'>): ReactElement {
  const { session } = useServices();
  return (
    <EmptyState
      {...props}
      action={{ label: shellStrings.signIn, icon: 'log-in-outline', onPress: session.require }}
    />
  );
}
