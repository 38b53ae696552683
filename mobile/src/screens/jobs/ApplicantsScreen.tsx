import {
  type ApplicantSummary,
  type ApplicationStatus,
  applicationStatuses,
  jobLimits,
  jobRoutes,
  type OwnJob,
} from '@pargar/contract';
import { formatDate, formatNumber, formatRelative, placeByCode } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import {
  Avatar,
  Chip,
  ChipRail,
  FactTiles,
  ListCard,
  Notice,
  PagedList,
  Screen,
  Text,
} from '../../components/common';
import { daysLeftOf } from '../../components/jobs/JobDetails';
import { JobStateNotice } from '../../components/jobs/JobStateNotice';
import { applicationLooks } from '../../components/jobs/looks';
import { applicantCount } from '../../components/jobs/OwnJobCard';
import { OwnJobMenu } from '../../components/jobs/OwnJobMenu';
import { RenewSheet } from '../../components/jobs/RenewSheet';
import { useList } from '../../hooks/useList';
import { useMediaUrl } from '../../hooks/useServices';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { applicantStrings as words, hiringStrings } from '../../strings/hiring';
import { welcomeStrings } from '../../strings/home';
import { degreeNames, experienceOf } from '../../strings/jobTerms';

function ApplicantCard({
  applicant,
  wantedSkills,
}: {
  applicant: ApplicantSummary;
  wantedSkills: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id, person, status, sharedSkills, privateNote } = applicant;
  const { standing, degree, experience, placeCode } = applicant.profile;
  return (
    <ListCard
      title={person.displayName || words.unnamed}
      leading={<Avatar name={person.displayName} uri={useMediaUrl(person.avatarUrl)} size={44} />}
      facts={[
        standing === 'student' && welcomeStrings.standings.student,
        degree && degreeNames[degree],
        experience !== null && experienceOf(experience),
        placeCode !== null && placeByCode(placeCode)?.name,
        formatRelative(applicant.createdAt, Date.now()),
      ]}
      tags={[
        { label: words.statuses[status], hue: applicationLooks[status].hue },
        sharedSkills > 0 && words.skills(sharedSkills, wantedSkills),
        applicant.hasCv && words.hasCv,
      ]}
      onPress={() => navigation.navigate('Applicant', { id })}
    >
      {privateNote ? (
        <Text variant="secondary" numberOfLines={2}>
          {privateNote}
        </Text>
      ) : null}
    </ListCard>
  );
}

function Standing({ job }: { job: OwnJob }): ReactElement {
  const [renewing, setRenewing] = useState(false);
  const renew = { label: hiringStrings.renew, onPress: () => setRenewing(true) };
  return (
    <>
      <JobStateNotice job={job} action={renew} />
      {job.state === 'published' && daysLeftOf(job) <= jobLimits.reminderDays && (
        <Notice icon="alarm-outline" message={hiringStrings.endsSoon} action={renew} />
      )}
      <FactTiles
        columns={3}
        facts={[
          { label: hiringStrings.views, value: formatNumber(job.views) },
          { label: hiringStrings.applications, value: formatNumber(applicantCount(job)) },
          { label: hiringStrings.deadline, value: formatDate(job.expiresAt, 'dayMonth') },
        ]}
      />
      {renewing && <RenewSheet id={job.id} onClose={() => setRenewing(false)} />}
    </>
  );
}

export function ApplicantsScreen({ route: { params }, navigation }: ScreenProps<'Applicants'>): ReactElement {
  const [status, setStatus] = useState<ApplicationStatus>();
  const list = useList(jobRoutes.applicants, { params, query: { status } }, { keepPrevious: true });
  const { job, wantedSkills = 0 } = list.firstPage ?? {};
  const showAll = (): void => setStatus(undefined);
  return (
    <Screen
      title={words.list}
      subtitle={job?.title}
      actions={job && <OwnJobMenu job={job} onRemoved={() => navigation.popTo('MyJobs')} />}
    >
      <PagedList
        list={list}
        header={
          job && (
            <>
              <Standing job={job} />
              {applicantCount(job) > 0 && (
                <ChipRail>
                  <Chip role="radio" label={words.all} selected={!status} onPress={showAll} />
                  {applicationStatuses
                    .filter((each) => job.applicants[each] || each === status)
                    .map((each) => (
                      <Chip
                        key={each}
                        role="radio"
                        label={words.statuses[each]}
                        count={job.applicants[each]}
                        selected={each === status}
                        onPress={() => setStatus(each)}
                      />
                    ))}
                </ChipRail>
              )}
            </>
          )
        }
        renderItem={(applicant) => <ApplicantCard applicant={applicant} wantedSkills={wantedSkills} />}
        empty={
          status
            ? {
                icon: 'people-outline',
                title: words.noneInStage,
                action: { label: words.all, onPress: showAll },
              }
            : { icon: 'people-outline', title: words.emptyTitle, hint: words.emptyHint }
        }
      />
    </Screen>
  );
}
