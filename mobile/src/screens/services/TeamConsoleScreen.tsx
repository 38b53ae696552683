import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { ServiceQueue } from '../../components/services/ServiceQueue';
import { teamConsoleStrings } from '../../strings/services';

/** The server decides who may enter, since the phone may not know yet that its user has joined a team. */
export function TeamConsoleScreen(): ReactElement {
  return (
    <Screen title={teamConsoleStrings.title}>
      <ServiceQueue staff="team" />
    </Screen>
  );
}
