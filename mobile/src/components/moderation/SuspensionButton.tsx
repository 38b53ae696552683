import { moderationRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { suspensionStrings } from '../../strings/moderation';
import { DecisionButton } from './DecisionButton';

const looks = {
  suspend: { icon: 'ban-outline', variant: 'outline', hue: 'red', destructive: true },
  reinstate: { icon: 'lock-open-outline', variant: 'tinted' },
} as const;

export function SuspensionButton({
  userId,
  suspended,
}: {
  userId: string;
  suspended: boolean;
}): ReactElement {
  const action = suspended ? 'reinstate' : 'suspend';
  return (
    <DecisionButton
      key={`${action} ${userId}`}
      {...looks[action]}
      small
      route={moderationRoutes[action]}
      id={userId}
      words={suspensionStrings[action]}
    />
  );
}
