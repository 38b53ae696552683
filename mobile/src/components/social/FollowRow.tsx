import type { PersonSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';

export function FollowRow({ person }: { person: PersonSummary }): ReactElement {
  const isSelf = useUser()?.id === person.id;
  return (
    <PersonRow person={person} note={person.bio}>
      {!isSelf && <FollowButton key={person.id} person={person} />}
    </PersonRow>
  );
}
