import {
  type Submission,
  submissionRoutes,
  type SubmissionStatus,
  submissionStatuses,
} from '@pargar/contract';
import { formatRelative } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import {
  Chip,
  ChipRail,
  IconButton,
  ListCard,
  PagedList,
  Screen,
  StatusBadge,
  Text,
} from '../../components/common';
import { kindRowOf } from '../../components/submissions/kinds';
import { SubmissionMenu } from '../../components/submissions/SubmissionMenu';
import { useList } from '../../hooks/useList';
import { useAppNavigation } from '../../navigation/routes';
import { statusWords } from '../../strings/kit';
import { submissionStrings } from '../../strings/submissions';

const words = submissionStrings.mine;

function SubmissionCard({ item, onMenu }: { item: Submission; onMenu: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const kind = kindRowOf(item.kind);
  return (
    <ListCard
      title={item.title}
      facts={[kind?.words.name, formatRelative(item.submittedAt, Date.now())]}
      icon={kind?.icon}
      hue={kind?.hue}
      onPress={() => kind?.open(navigation, item.id)}
      action={<IconButton icon="ellipsis-vertical" label={words.menuOf(item.title)} onPress={onMenu} />}
    >
      <StatusBadge status={item.status} />
      {item.rejectReason ? (
        <Text variant="secondary" tone="red">
          <Text weight="bold">{submissionStrings.rejectReason}: </Text>
          {item.rejectReason}
        </Text>
      ) : null}
    </ListCard>
  );
}

export function MySubmissionsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<SubmissionStatus>();
  const [inMenu, setInMenu] = useState<Submission | null>(null);
  const list = useList(submissionRoutes.mine, { query: { status } });
  const submit = {
    label: submissionStrings.submit.title,
    onPress: () => navigation.navigate('Submit', undefined, { pop: true }),
  };
  const showAll = (): void => setStatus(undefined);

  return (
    <Screen title={words.title} actions={<IconButton {...submit} icon="add" tone="blue" />}>
      <PagedList
        list={list}
        header={
          <ChipRail>
            <Chip role="radio" label={words.all} selected={!status} onPress={showAll} />
            {submissionStatuses.map((each) => (
              <Chip
                key={each}
                role="radio"
                label={statusWords[each]}
                selected={each === status}
                onPress={() => setStatus(each)}
              />
            ))}
          </ChipRail>
        }
        renderItem={(item) => <SubmissionCard item={item} onMenu={() => setInMenu(item)} />}
        empty={
          status
            ? { title: words.noneInStatus, action: { label: words.showAll, onPress: showAll } }
            : { icon: 'cloud-upload-outline', title: words.emptyTitle, hint: words.emptyHint, action: submit }
        }
      />
      <SubmissionMenu item={inMenu} onClose={() => setInMenu(null)} />
    </Screen>
  );
}
