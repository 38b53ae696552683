import { employerRoutes, jobRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { IconButton, PagedList, Screen, SettingsRow, StatusBadge } from '../../components/common';
import { OwnJobCard } from '../../components/jobs/OwnJobCard';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/routes';
import { employerStrings, hiringStrings as words, jobFormStrings } from '../../strings/hiring';

function ProfileRow(): ReactElement | null {
  const navigation = useAppNavigation();
  const employer = useRead(employerRoutes.mine, {}).data?.employer;
  if (employer === undefined) return null;
  return (
    <SettingsRow
      icon="business-outline"
      hue="emerald"
      title={employer?.title ?? employerStrings.create}
      subtitle={employer ? employerStrings.name : employerStrings.createHint}
      end={employer && employer.status !== 'published' && <StatusBadge small status={employer.status} />}
      onPress={() =>
        employer ? navigation.navigate('Employer', { id: employer.id }) : navigation.navigate('EmployerForm')
      }
    />
  );
}

export function MyJobsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const post = { label: jobFormStrings.create, onPress: () => navigation.navigate('JobForm') };
  return (
    <Screen title={words.title} actions={<IconButton {...post} icon="add" tone="blue" />}>
      <PagedList
        list={useList(jobRoutes.mine, {})}
        header={<ProfileRow />}
        renderItem={(job) => <OwnJobCard job={job} />}
        empty={{ icon: 'megaphone-outline', title: words.emptyTitle, hint: words.emptyHint, action: post }}
      />
    </Screen>
  );
}
