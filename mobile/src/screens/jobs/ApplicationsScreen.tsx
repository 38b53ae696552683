import { applicationRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '../../components/common';
import { ApplicationCard } from '../../components/jobs/ApplicationCard';
import { useOpenJobs } from '../../components/jobs/useOpenJobs';
import { useList } from '../../hooks/useList';
import { applicationStrings as words } from '../../strings/career';
import { jobListStrings } from '../../strings/jobs';

export function ApplicationsScreen(): ReactElement {
  const openJobs = useOpenJobs();
  return (
    <Screen title={words.mine}>
      <PagedList
        list={useList(applicationRoutes.mine, {})}
        renderItem={(application) => <ApplicationCard application={application} />}
        empty={{
          icon: 'paper-plane-outline',
          title: words.emptyTitle,
          hint: words.emptyHint,
          action: { label: jobListStrings.browse, onPress: () => openJobs() },
        }}
      />
    </Screen>
  );
}
