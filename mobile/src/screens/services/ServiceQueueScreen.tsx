import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { ServiceQueue } from '../../components/services/ServiceQueue';
import { assignmentStrings } from '../../strings/services';

export function ServiceQueueScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <Screen title={assignmentStrings.title}>
        <ServiceQueue staff="moderator" />
      </Screen>
    </ModeratorOnly>
  );
}
