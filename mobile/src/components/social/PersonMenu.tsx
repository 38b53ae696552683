import { nameOrUnnamed, type UserSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { ItemMenu } from './ItemMenu';
import { useBlocking } from './useBlocking';

export function PersonMenu({ person, blocked }: { person: UserSummary; blocked: boolean }): ReactElement {
  const isSelf = useUser()?.id === person.id;
  const { block, unblock, pending } = useBlocking(person);
  return (
    <ItemMenu
      type="person"
      id={person.id}
      ownerId={person.id}
      title={nameOrUnnamed(person.displayName)}
      busy={pending}
      actions={[!isSelf && (blocked ? unblock : { ...block, destructive: true })]}
    />
  );
}
