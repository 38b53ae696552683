import { describePay, type JobSummary } from '@pargar/contract';
import { formatRelative } from '@pargar/persian';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { jobStrings } from '../../strings/jobs';
import { experienceOf, kindNames, licenceNames, offerNames } from '../../strings/jobTerms';
import { ListCard, type ListCardProps } from '../common';
import { JobLogo } from './JobLogo';
import { SaveJobButton } from './SaveJobButton';

const MOST_TAGS = 3;

function tagsOf(job: JobSummary): ListCardProps['tags'] {
  const tags: ListCardProps['tags'] = [
    job.internship ? offerNames.internship : kindNames[job.kind],
    job.amrieh && offerNames.amrieh,
    job.forStudents && { label: offerNames.student, hue: 'emerald' },
    job.licence && jobStrings.licenceTag(licenceNames[job.licence]),
    job.minExperience ? experienceOf(job.minExperience) : null,
    job.internship && kindNames[job.kind],
    ...job.otherKinds.map((kind) => kindNames[kind]),
  ];
  return tags.filter(Boolean).slice(0, MOST_TAGS);
}

export const JobCard = memo(function JobCard({ job }: { job: JobSummary }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard
      title={job.title}
      facts={[job.employer, job.city]}
      leading={<JobLogo job={job} size={44} />}
      tags={tagsOf(job)}
      highlight={describePay(job)}
      note={job.publishedAt ? formatRelative(job.publishedAt, Date.now()) : undefined}
      action={<SaveJobButton key={job.id} job={job} />}
      onPress={() => navigation.navigate('Job', { id: job.id })}
    />
  );
});
