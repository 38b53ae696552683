import { serviceOrderRoutes as routes, type ServiceStage, serviceStages } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { assignmentStrings, teamConsoleStrings as words } from '../../strings/services';
import { Chip, ChipRail, EmptyState, PagedList } from '../common';
import { ServiceCard } from './ServiceCard';

const desks = {
  team: { queue: routes.teamQueue, counts: routes.teamCounts, labels: words },
  moderator: {
    queue: routes.queue,
    counts: routes.counts,
    labels: { ...words, waiting: assignmentStrings.waiting },
  },
};

/** The service orders that a team or a moderator looks after, by stage. */
export function ServiceQueue({ staff }: { staff: keyof typeof desks }): ReactElement {
  const desk = desks[staff];
  const [stage, setStage] = useState<ServiceStage>('waiting');
  const list = useList(desk.queue, { query: { stage } });
  const counts = useRead(desk.counts, {});

  if (list.failure?.code === 'forbidden') {
    return (
      <EmptyState icon="lock-closed-outline" hue="grey" title={words.refusal} hint={words.refusalHint} />
    );
  }
  return (
    <PagedList
      list={{ ...list, refresh: () => [list, counts].forEach((query) => query.refresh()) }}
      header={
        <ChipRail>
          {serviceStages.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={desk.labels[each]}
              count={(each !== 'finished' && counts.data?.[each]) || undefined}
              selected={each === stage}
              onPress={() => setStage(each)}
            />
          ))}
        </ChipRail>
      }
      renderItem={(order) => <ServiceCard order={order} />}
      empty={{ icon: 'briefcase-outline', title: words.emptyTitle, hint: words.emptyHint }}
    />
  );
}
