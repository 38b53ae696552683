import { moderationRoutes, type Suspension } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Avatar, Card, Column, PagedList, Row, Screen, Text } from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { shownName, whoAndWhen } from '../../components/moderation/people';
import { SuspensionButton } from '../../components/moderation/SuspensionButton';
import { useList } from '../../hooks/useList';
import { suspensionStrings as words } from '../../strings/moderation';

function SuspensionCard({ user, decision }: Suspension): ReactElement {
  return (
    <Card gap={10}>
      <Row gap={12}>
        <Avatar name={user.displayName} size={44} hue="red" />
        <Column flex>
          <Text variant="row">{shownName(user.displayName)}</Text>
          <Text variant="secondary">{decision.reason}</Text>
        </Column>
      </Row>
      <Text variant="caption" tone="muted">
        {whoAndWhen(decision)}
      </Text>
      <SuspensionButton userId={user.id} suspended />
    </Card>
  );
}

function Suspensions(): ReactElement {
  return (
    <Screen title={words.title}>
      <PagedList
        list={useList(moderationRoutes.suspensions, {})}
        renderItem={(suspension) => <SuspensionCard {...suspension} />}
        empty={{ ...words.empty, icon: 'people-outline', hue: 'emerald' }}
      />
    </Screen>
  );
}

export function SuspensionsScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <Suspensions />
    </ModeratorOnly>
  );
}
