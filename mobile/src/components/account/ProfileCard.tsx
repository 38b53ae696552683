import type { Me } from '@pargar/contract';
import { formatPhone } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { accountStrings } from '../../strings/account';
import { signInStrings } from '../../strings/signIn';
import { Avatar, Button, Card, Column, Icon, Logo, Row, Tag, Text } from '../common';

export function ProfileCard({ user, onPress }: { user: Me; onPress?: () => void }): ReactElement {
  return (
    <Card hue="emerald" pad={16} onPress={onPress}>
      <Row gap={14}>
        <Avatar name={user.displayName} uri={useMediaUrl(user.avatarUrl)} size={64} />
        <Column flex gap={2}>
          <Text variant="header" numberOfLines={2}>
            {user.displayName || accountStrings.unnamed}
          </Text>
          <Text variant="secondary" tone="muted" ltr numberOfLines={2}>
            {user.phone ? formatPhone(user.phone) : user.email}
          </Text>
          {user.role !== 'member' && (
            <Tag label={accountStrings.roles[user.role]} hue="blue" icon="shield-checkmark-outline" />
          )}
        </Column>
        {onPress && <Icon name="chevron-forward" tone="emerald" />}
      </Row>
    </Card>
  );
}

export function GuestCard({ onSignIn }: { onSignIn: () => void }): ReactElement {
  return (
    <Card hue="blue" pad={16} gap={14}>
      <Row gap={14}>
        <Logo size={52} />
        <Column flex>
          <Text variant="header">{accountStrings.guest.title}</Text>
          <Text variant="secondary" tone="muted">
            {accountStrings.guest.subtitle}
          </Text>
        </Column>
      </Row>
      <Button label={signInStrings.title} icon="log-in-outline" onPress={onSignIn} />
    </Card>
  );
}
