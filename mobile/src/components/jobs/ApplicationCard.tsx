import type { ApplicationSummary } from '@pargar/contract';
import { formatRelative } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { applicationStatusNames } from '../../strings/jobTerms';
import { ListCard } from '../common';
import { applicationLooks } from './looks';

export function ApplicationCard({ application }: { application: ApplicationSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { id, status } = application;
  const look = applicationLooks[status];
  return (
    <ListCard
      {...look}
      title={application.jobTitle}
      facts={[application.employer, formatRelative(application.movedAt, Date.now())]}
      tags={[{ label: applicationStatusNames[status], hue: look.hue }]}
      onPress={() => navigation.navigate('Application', { id })}
    />
  );
}
