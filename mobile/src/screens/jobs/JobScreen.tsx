import { type Job, type JobPage, jobRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Button, EmptyState, Loaded, Row, Screen, SectionTitle } from '../../components/common';
import { ContactButton } from '../../components/jobs/ContactButton';
import { JobCard } from '../../components/jobs/JobCard';
import { daysLeftOf, JobDetails } from '../../components/jobs/JobDetails';
import { JobStateNotice } from '../../components/jobs/JobStateNotice';
import { SaveJobButton } from '../../components/jobs/SaveJobButton';
import { useOpenJobs } from '../../components/jobs/useOpenJobs';
import { ItemActions } from '../../components/reports/ItemActions';
import { useRead } from '../../hooks/useRead';
import { useServices } from '../../hooks/useServices';
import { useAppSelector, useUser } from '../../hooks/useStore';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { isGone } from '../../services/failure';
import { jobListStrings, jobStrings as words } from '../../strings/jobs';

function Actions({ job }: { job: JobPage }): ReactElement {
  const navigation = useAppNavigation();
  const { session } = useServices();
  const { id, application } = job;
  if (useUser()?.id === job.posterId) {
    return (
      <Button
        icon="people-outline"
        label={words.manage}
        onPress={() => navigation.navigate('Applicants', { id }, { pop: true })}
      />
    );
  }

  async function apply(): Promise<void> {
    if (await session.require()) navigation.navigate('Apply', { id });
  }

  return (
    <Row gap={8}>
      {application ? (
        <Button
          flex
          hue="emerald"
          label={words.follow}
          onPress={() => navigation.navigate('Application', { id: application.id }, { pop: true })}
        />
      ) : (
        <Button flex label={words.apply} disabled={job.state !== 'published'} onPress={apply} />
      )}
      {job.state === 'published' && (
        <>
          <ContactButton route={jobRoutes.contact} id={id} spokenLabel={words.contactEmployer} />
          <SaveJobButton job={job} variant="well" />
        </>
      )}
    </Row>
  );
}

function pageOfCopy(copy: Job): JobPage {
  return {
    ...copy,
    state: daysLeftOf(copy) < 0 ? 'expired' : copy.state,
    similar: [],
    application: null,
    heldSkills: [],
  };
}

export function JobScreen({ route: { params } }: ScreenProps<'Job'>): ReactElement {
  const openJobs = useOpenJobs();
  const query = useRead(jobRoutes.get, { params });
  const kept = useAppSelector((state) => state.savedJobs.find(({ id }) => id === params.id));
  const data = query.data ?? (kept?.copy ? pageOfCopy(kept.copy) : undefined);
  const savedAt = query.savedAt ?? kept?.checkedAt;
  const isOpen = data?.state === 'published';

  if (query.failure && isGone(query.failure)) {
    return (
      <Screen title={words.name} scroll refresh={query}>
        <EmptyState
          icon="lock-closed-outline"
          hue="grey"
          title={words.goneTitle}
          hint={words.goneHint}
          action={{ label: jobListStrings.browse, onPress: () => openJobs() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={words.name}
      scroll
      refresh={query}
      actions={
        // An applicant can still report an ad that has ended.
        (isOpen || data?.application) && (
          <ItemActions
            type="job"
            item={{ id: data.id, title: data.title }}
            ownerId={data.posterId}
            unshared={!isOpen}
          />
        )
      }
      footer={data && <Actions job={data} />}
    >
      <Loaded query={{ ...query, data, savedAt, error: data && query.offline ? undefined : query.error }}>
        {(job) => (
          <>
            <JobStateNotice job={job} />
            <JobDetails job={job} heldSkills={job.heldSkills} />
            {job.similar.length > 0 && <SectionTitle title={words.similar} />}
            {job.similar.map((other) => (
              <JobCard key={other.id} job={other} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
