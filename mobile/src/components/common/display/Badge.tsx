import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { statusWords } from '../../../strings/kit';
import { radius, type Hue } from '../../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';

export interface BadgeProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
}

function Lozenge({ label, hue = 'grey', icon, small }: BadgeProps & { small: boolean }): ReactElement {
  return (
    <Hug>
      <Ground $hue={hue} $small={small}>
        {icon && <Icon name={icon} size={13} tone={hue} />}
        <Text variant="caption" weight="semibold" tone={hue} numberOfLines={1}>
          {label}
        </Text>
      </Ground>
    </Hug>
  );
}

export function Badge({ hue = 'blue', ...rest }: BadgeProps): ReactElement {
  return <Lozenge {...rest} hue={hue} small={false} />;
}

/** The small badge, grey unless given a hue. */
export function Tag(props: BadgeProps): ReactElement {
  return <Lozenge {...props} small />;
}

export type Status = keyof typeof statusWords;

export const statusLooks: Record<Status, { hue: Hue; icon: IconName }> = {
  pending: { hue: 'amber', icon: 'time-outline' },
  pending_payment: { hue: 'amber', icon: 'card-outline' },
  submitted: { hue: 'amber', icon: 'time-outline' },
  quoted: { hue: 'orange', icon: 'pricetag-outline' },
  paid: { hue: 'blue', icon: 'card-outline' },
  shipped: { hue: 'blue', icon: 'cube-outline' },
  accepted: { hue: 'blue', icon: 'checkmark-outline' },
  in_progress: { hue: 'blue', icon: 'construct-outline' },
  published: { hue: 'emerald', icon: 'checkmark-circle-outline' },
  delivered: { hue: 'emerald', icon: 'checkmark-done-outline' },
  rejected: { hue: 'red', icon: 'close-circle-outline' },
  failed: { hue: 'red', icon: 'alert-circle-outline' },
  cancelled: { hue: 'grey', icon: 'close-outline' },
  declined: { hue: 'grey', icon: 'close-outline' },
  closed: { hue: 'grey', icon: 'lock-closed-outline' },
  withdrawn: { hue: 'grey', icon: 'eye-off-outline' },
  expired: { hue: 'grey', icon: 'hourglass-outline' },
};

interface StatusBadgeProps {
  status: Status;
  /** Replaces the usual word. */
  label?: string;
  small?: boolean;
}

export function StatusBadge({ status, label = statusWords[status], small }: StatusBadgeProps): ReactElement {
  const { hue, icon } = statusLooks[status];
  return small ? <Tag label={label} hue={hue} /> : <Badge label={label} hue={hue} icon={icon} />;
}

const LARGEST_COUNT = 99;

/** An unread count; nothing at zero. */
export function CountBubble({ count, hue = 'blue' }: { count: number; hue?: Hue }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <Bubble $hue={hue}>
      <Text variant="caption" weight="bold" tone="onFill" ltr>
        {Math.min(count, LARGEST_COUNT)}
        {count > LARGEST_COUNT && '+'}
      </Text>
    </Bubble>
  );
}

/** Keeps a badge as wide as its words in a Column, and centred in a Row. */
const Hug = styled(View)`
  flex-direction: row;
  max-width: 100%;
`;

const Ground = styled(View)<{ $hue: Hue; $small: boolean }>`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 4px;
  padding-inline: ${({ $small }) => ($small ? 8 : 10)}px;
  padding-block: ${({ $small }) => ($small ? 1 : 4)}px;
  border-radius: ${({ $small }) => ($small ? radius.tag : radius.badge)}px;
  background-color: ${({ theme, $hue }) => theme.hues[$hue].tint};
`;

const Bubble = styled(View)<{ $hue: Hue }>`
  min-width: 20px;
  padding-inline: 6px;
  align-items: center;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $hue }) => theme.hues[$hue].fill};
`;
