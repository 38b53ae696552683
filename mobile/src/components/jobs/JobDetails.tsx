import { type Job, jobLimits, type Submitted } from '@pargar/contract';
import { daysBetween, formatRelative } from '@pargar/persian';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { jobStrings as words } from '../../strings/jobs';
import {
  benefitNames,
  degreeNames,
  kindNames,
  licenceNames,
  militaryNames,
  offerNames,
  termLabels,
  yearsOf,
} from '../../strings/jobTerms';
import { tehranToday } from '../../utils/today';
import {
  Badge,
  Column,
  FactTiles,
  joinFacts,
  Notice,
  Row,
  SectionTitle,
  SettingsRow,
  Tag,
  Tap,
  Text,
} from '../common';
import { JobLogo } from './JobLogo';
import { PayCard } from './PayCard';
import { useCategoryName } from './useCategoryName';

/** An ad's content, which a preview has before the server does. */
export type ShownJob = Omit<Job, Exclude<keyof Submitted, 'title' | 'publishedAt'> | 'posterId'>;

export const daysLeftOf = ({ expiresAt }: Pick<Job, 'expiresAt'>): number =>
  daysBetween(tehranToday(), expiresAt);

function Heading({ job }: { job: ShownJob }): ReactElement {
  const offers = [
    job.forStudents && offerNames.student,
    job.internship && offerNames.internship,
    job.amrieh && offerNames.amrieh,
  ].filter((offer) => offer !== false);
  const daysLeft = daysLeftOf(job);
  const isRunning = daysLeft >= 0 && (job.state === 'published' || job.state === 'pending');
  return (
    <Row gap={12} align="start">
      <JobLogo job={job} size={52} />
      <Column flex gap={2}>
        <Text role="heading" variant="header" selectable>
          {job.title}
        </Text>
        <Text variant="secondary" tone="muted">
          {joinFacts([job.employer, job.city])}
        </Text>
        {(isRunning || offers.length > 0) && (
          <Row gap={6} padY={2} wrap>
            {offers.map((offer) => (
              <Tag key={offer} label={offer} hue="emerald" />
            ))}
            {isRunning && (
              <Tag
                icon="time-outline"
                label={words.daysLeft(daysLeft)}
                hue={daysLeft <= jobLimits.reminderDays ? 'amber' : 'grey'}
              />
            )}
          </Row>
        )}
      </Column>
    </Row>
  );
}

function Terms({ job }: { job: ShownJob }): ReactElement {
  const { minExperience: years, minDegree, licence } = job;
  const category = useCategoryName(job.categoryId);
  return (
    <FactTiles
      facts={[
        { label: termLabels.field, value: category },
        {
          label: termLabels.kind,
          value: [job.kind, ...job.otherKinds].map((kind) => kindNames[kind]).join(words.or),
        },
        years !== null && {
          label: termLabels.experience,
          value: years ? words.atLeast(yearsOf(years)) : words.notNeeded,
        },
        minDegree && { label: termLabels.degree, value: words.atLeast(degreeNames[minDegree]) },
        job.military.length > 0 && {
          label: termLabels.military,
          value: job.military.map((status) => militaryNames[status]).join(words.or),
        },
        licence && { label: termLabels.licence, value: licenceNames[licence] },
      ]}
    />
  );
}

interface Props {
  job: ShownJob;
  /** Those of its skills that the reader has. */
  heldSkills?: string[];
}

export const JobDetails = memo(function JobDetails({ job, heldSkills = [] }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { skills, benefits, employerProfile, publishedAt } = job;
  return (
    <>
      <Heading job={job} />
      <PayCard job={job} />
      <Terms job={job} />
      {skills.length > 0 && (
        <Column>
          <SectionTitle title={words.skillsHeld(heldSkills.length, skills.length)} />
          <Row wrap style={{ columnGap: 8 }}>
            {skills.map((skill) => {
              const held = heldSkills.includes(skill);
              return (
                <Tap
                  key={skill}
                  aria-label={held ? words.skillHeld(skill) : skill}
                  onPress={() => navigation.navigate('Skill', { id: skill })}
                >
                  <Badge
                    label={skill}
                    hue={held ? 'emerald' : 'grey'}
                    icon={held ? 'checkmark' : 'play-circle-outline'}
                  />
                </Tap>
              );
            })}
          </Row>
        </Column>
      )}
      <Column gap={4}>
        <SectionTitle title={words.description} />
        <Text selectable>{job.body}</Text>
      </Column>
      {benefits.length > 0 && (
        <Column gap={6}>
          <SectionTitle title={termLabels.benefits} />
          <Row gap={6} wrap>
            {benefits.map((benefit) => (
              <Tag key={benefit} label={benefitNames[benefit]} />
            ))}
          </Row>
        </Column>
      )}
      <Notice icon="shield-outline" message={words.neverPay} />
      <Text variant="caption" tone="muted">
        {joinFacts([
          words.deadline(job.expiresAt),
          publishedAt && words.published(formatRelative(publishedAt, Date.now())),
        ])}
      </Text>
      {employerProfile && (
        <SettingsRow
          icon="business-outline"
          title={words.aboutEmployer(job.employer)}
          subtitle={employerProfile.description}
          onPress={() => navigation.navigate('Employer', { id: employerProfile.id })}
        />
      )}
    </>
  );
});
