import { moderationRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { FigureCard, Loaded, Notice, Screen, SectionTitle, SettingsRow } from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/routes';
import { moderationStrings as words } from '../../strings/moderation';
import { caseStrings, reportStrings } from '../../strings/reports';
import { queues, tasks } from './queues';

function Console(): ReactElement {
  const navigation = useAppNavigation();
  const query = useRead(moderationRoutes.counts, {});
  return (
    <Screen title={words.title} scroll gap={10} refresh={query}>
      <Loaded query={query} skeleton="rows">
        {(counts) => (
          <>
            <FigureCard
              label={words.waiting}
              value={words.waitingCount(queues.reduce((sum, { name }) => sum + counts[name], 0))}
            />
            {counts.fraudReports > 0 && (
              <Notice
                hue="red"
                icon="warning-outline"
                message={caseStrings.fraudWaiting(counts.fraudReports)}
                action={{ label: reportStrings.handleNow, onPress: () => navigation.navigate('ReportQueue') }}
              />
            )}
            <SectionTitle title={words.queues} />
            {queues.map(({ open, name, ...row }) => (
              <SettingsRow key={name} {...row} count={counts[name]} onPress={() => open(navigation)} />
            ))}
            <SectionTitle title={words.tasks} />
            {tasks.map(({ open, ...row }) => (
              <SettingsRow key={row.title} {...row} onPress={() => open(navigation)} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function ModerationScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <Console />
    </ModeratorOnly>
  );
}
