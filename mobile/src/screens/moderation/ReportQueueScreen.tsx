import { type CaseSummary, reportRoutes } from '@pargar/contract';
import { formatRelative } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { ListCard, PagedList, Screen } from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { shownName } from '../../components/moderation/people';
import { QueueTabs } from '../../components/moderation/QueueTabs';
import { concernTag, itemIcons, outcomeTags } from '../../components/reports/caseLooks';
import { useList } from '../../hooks/useList';
import { useAppNavigation } from '../../navigation/routes';
import { caseStrings as words, itemNames } from '../../strings/reports';

function CaseCard({ reported }: { reported: CaseSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { id, targetType, title, owner, status, concerns, reportCount, openedAt, decision } = reported;
  const urgency = concerns.includes('fraud') ? 'red' : 'amber';
  return (
    <ListCard
      title={title}
      facts={[itemNames[targetType], owner && shownName(owner.displayName)]}
      icon={itemIcons[targetType]}
      hue={status === 'open' ? urgency : 'grey'}
      tags={[status !== 'open' && outcomeTags[status], ...concerns.map(concernTag)]}
      highlight={words.count(reportCount)}
      note={formatRelative(decision?.at ?? openedAt, Date.now())}
      onPress={() => navigation.navigate('ReportCase', { id })}
    />
  );
}

function ReportQueue(): ReactElement {
  const [decided, setDecided] = useState(false);
  const list = useList(reportRoutes.queue, { query: { decided } });
  return (
    <Screen title={words.queue}>
      <PagedList
        list={list}
        header={<QueueTabs decided={decided} onChange={setDecided} />}
        renderItem={(reported) => <CaseCard reported={reported} />}
        empty={
          decided ? words.noneDecided : { ...words.empty, icon: 'checkmark-done-outline', hue: 'emerald' }
        }
      />
    </Screen>
  );
}

export function ReportQueueScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <ReportQueue />
    </ModeratorOnly>
  );
}
