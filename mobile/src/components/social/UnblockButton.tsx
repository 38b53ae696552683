import { nameOrUnnamed, type UserSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { blockStrings } from '../../strings/social';
import { Button } from '../common';
import { useBlocking } from './useBlocking';

export function UnblockButton({ person }: { person: UserSummary }): ReactElement {
  const { unblock, pending } = useBlocking(person);
  return (
    <Button
      small
      variant="tinted"
      label={unblock.label}
      spokenLabel={blockStrings.unblockOf(nameOrUnnamed(person.displayName))}
      loading={pending}
      onPress={unblock.onPress}
    />
  );
}
