import type { UserSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { hueOf } from '../chat/conversationLooks';
import { Avatar } from '../common';

export function PersonAvatar({ person, size }: { person: UserSummary; size: number }): ReactElement {
  return (
    <Avatar
      name={person.displayName}
      uri={useMediaUrl(person.avatarUrl)}
      size={size}
      hue={hueOf(person.id)}
    />
  );
}
