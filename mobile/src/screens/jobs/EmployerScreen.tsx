import { employerRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { IconButton, Loaded, PagedList, Screen, SectionTitle } from '../../components/common';
import { EmployerDetails } from '../../components/jobs/EmployerDetails';
import { JobCard } from '../../components/jobs/JobCard';
import { StandingNotice } from '../../components/submissions/StandingNotice';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { employerStrings as words } from '../../strings/hiring';

export function EmployerScreen({ route: { params }, navigation }: ScreenProps<'Employer'>): ReactElement {
  const user = useUser();
  const profile = useRead(employerRoutes.get, { params });
  const ads = useList(employerRoutes.jobs, { params });
  const employer = profile.data;
  if (!employer) {
    return (
      <Screen title={words.name} scroll>
        <Loaded query={profile}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <Screen
      title={words.name}
      actions={
        user?.id === employer.ownerId && (
          <IconButton
            icon="create-outline"
            label={words.edit}
            onPress={() => navigation.navigate('EmployerForm', params)}
          />
        )
      }
    >
      <PagedList
        list={ads}
        header={
          <>
            <StandingNotice item={employer} />
            <EmployerDetails employer={employer} />
            <SectionTitle title={words.ads} />
          </>
        }
        renderItem={(job) => <JobCard job={job} />}
        empty={{ icon: 'briefcase-outline', hue: 'grey', title: words.noAds }}
      />
    </Screen>
  );
}
