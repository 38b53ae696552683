import type { OwnJob } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { applicantStrings, hiringStrings as words } from '../../strings/hiring';
import { jobStrings } from '../../strings/jobs';
import { statusWords } from '../../strings/kit';
import { submissionStrings } from '../../strings/submissions';
import { joinFacts, ListCard, statusLooks, Text } from '../common';
import { daysLeftOf } from './JobDetails';
import { JobLogo } from './JobLogo';
import { OwnJobMenu } from './OwnJobMenu';

export const applicantCount = ({ applicants }: OwnJob): number =>
  Object.values(applicants).reduce((sum, count) => sum + count, 0);

export function OwnJobCard({ job }: { job: OwnJob }): ReactElement {
  const navigation = useAppNavigation();
  const { id, state, views } = job;
  const unread = job.applicants.sent ?? 0;
  const hasRun = job.publishedAt !== null || views + applicantCount(job) > 0;
  return (
    <ListCard
      title={job.title}
      facts={[job.city, state === 'published' && jobStrings.daysLeft(Math.max(0, daysLeftOf(job)))]}
      leading={<JobLogo job={job} size={44} />}
      tags={[
        { ...statusLooks[state], label: statusWords[state] },
        unread > 0 && {
          label: words.counted(unread, `${words.applications} ${applicantStrings.statuses.sent}`),
          hue: 'orange',
        },
      ]}
      highlight={
        hasRun
          ? joinFacts([
              words.counted(views, words.views),
              words.counted(applicantCount(job), words.applications),
            ])
          : undefined
      }
      action={<OwnJobMenu key={id} job={job} />}
      onPress={() => navigation.navigate(hasRun ? 'Applicants' : 'Job', { id })}
    >
      {job.rejectReason ? (
        <Text variant="secondary" tone="red">{`${submissionStrings.rejectReason}: ${job.rejectReason}`}</Text>
      ) : null}
    </ListCard>
  );
}
