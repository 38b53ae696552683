import { type QueuedSubmission, type SubmissionKind, submissionRoutes } from '@pargar/contract';
import { formatRelative } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { Chip, ChipRail, ListCard, PagedList, Screen } from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { kindRowOf, kindRows } from '../../components/submissions/kinds';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/routes';
import { reviewStrings as words } from '../../strings/submissions';

function QueueCard({ item }: { item: QueuedSubmission }): ReactElement {
  const navigation = useAppNavigation();
  const kind = kindRowOf(item.kind);
  const flags = [...new Set(item.flags.map(({ code }) => words.flags[code]))];
  return (
    <ListCard
      title={item.title}
      facts={[kind?.words.name, words.from(item.submitter.displayName)]}
      icon={kind?.icon}
      hue={kind?.hue}
      tags={[
        ...flags.map((label) => ({ label, hue: 'red', icon: 'flag' }) as const),
        item.version > 1 && words.edited,
      ]}
      highlight={words.title}
      note={formatRelative(item.submittedAt, Date.now())}
      onPress={() => navigation.navigate('Review', item)}
    />
  );
}

function ReviewQueue(): ReactElement {
  const [kind, setKind] = useState<SubmissionKind>();
  const list = useList(submissionRoutes.queue, { query: { kind } });
  const counts = useRead(submissionRoutes.queueCounts, {}).data;
  return (
    <Screen title={words.queue}>
      <PagedList
        list={list}
        header={
          <ChipRail>
            <Chip
              role="radio"
              label={words.all}
              count={counts?.total}
              selected={!kind}
              onPress={() => setKind(undefined)}
            />
            {kindRows.map((row) => (
              <Chip
                key={row.kind}
                role="radio"
                label={row.words.name}
                count={counts?.kinds.find((each) => each.kind === row.kind)?.count}
                selected={row.kind === kind}
                onPress={() => setKind(row.kind)}
              />
            ))}
          </ChipRail>
        }
        renderItem={(item) => <QueueCard item={item} />}
        empty={{
          icon: 'checkmark-done-outline',
          hue: 'emerald',
          title: words.emptyTitle,
          hint: words.emptyHint,
        }}
      />
    </Screen>
  );
}

export function ReviewQueueScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <ReviewQueue />
    </ModeratorOnly>
  );
}
