import { type Application, applicationRoutes, applicationTransitions } from '@pargar/contract';
import type { ReactElement } from 'react';
import {
  Button,
  Collapsible,
  joinFacts,
  Loaded,
  Notice,
  Screen,
  SettingsRow,
  Text,
  useConfirm,
} from '../../components/common';
import { ApplicationTimeline } from '../../components/jobs/ApplicationTimeline';
import { CareerSummary, CvCard } from '../../components/jobs/CareerSummary';
import { ContactButton } from '../../components/jobs/ContactButton';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { applicationStrings as words } from '../../strings/career';
import { jobStrings } from '../../strings/jobs';

function Progress({ application }: { application: Application }): ReactElement {
  const [navigation, confirm] = [useAppNavigation(), useConfirm()];
  const withdrawal = useWrite(applicationRoutes.withdraw);
  const { id, jobId, status, note, cv, profile } = application;
  const sentAnything = [note, cv, ...Object.values(profile)].flat().some((part) => part !== null);

  async function withdraw(): Promise<void> {
    if (await confirm({ ...words.withdrawQuestion, icon: 'arrow-undo-outline', destructive: true }))
      await withdrawal.send({ params: { id } });
  }

  return (
    <>
      <SettingsRow
        icon="briefcase-outline"
        title={application.jobTitle}
        subtitle={joinFacts([application.employer, !jobId && words.adDeleted])}
        onPress={jobId ? () => navigation.navigate('Job', { id: jobId }, { pop: true }) : undefined}
      />
      <ApplicationTimeline application={application} />
      {(status === 'interview' || status === 'hired') && (
        <Notice icon="shield-outline" message={jobStrings.neverPay} />
      )}
      {sentAnything && (
        <Collapsible icon="document-text-outline" title={words.whatWasSent}>
          {note ? <Text selectable>{note}</Text> : null}
          {cv && <CvCard cv={cv} id={id} title={cv.fileName} />}
          <CareerSummary profile={profile} />
        </Collapsible>
      )}
      {applicationTransitions.allows(status, 'withdrawn') && (
        <Button {...withdrawal.button} variant="link" hue="red" label={words.withdraw} onPress={withdraw} />
      )}
    </>
  );
}

export function ApplicationScreen({ route: { params } }: ScreenProps<'Application'>): ReactElement {
  const query = useRead(applicationRoutes.get, { params });
  return (
    <Screen
      title={words.title}
      scroll
      refresh={query}
      footer={
        query.data?.jobId && (
          <ContactButton
            route={applicationRoutes.contact}
            id={params.id}
            variant="primary"
            icon="chatbubble-ellipses-outline"
            label={jobStrings.contactEmployer}
          />
        )
      }
    >
      <Loaded query={query}>{(application) => <Progress application={application} />}</Loaded>
    </Screen>
  );
}
