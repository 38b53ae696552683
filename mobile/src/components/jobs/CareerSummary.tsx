import { type CareerFacts, type Readable, sharedSkills } from '@pargar/contract';
import { fieldName, formatBytes, placeByCode } from '@pargar/persian';
import type { ReactElement } from 'react';
import { careerStrings as words } from '../../strings/career';
import { welcomeStrings } from '../../strings/home';
import { degreeNames, licenceNames, militaryNames, termLabels, yearsOf } from '../../strings/jobTerms';
import { libraryStrings } from '../../strings/library';
import { KeyValueRows, ListCard, Row, Tag, Text } from '../common';
import { DownloadButton } from '../downloads/DownloadButton';
import { useReadOnline } from '../library/ReadOrDownload';

interface Props {
  profile: CareerFacts;
  /** The ad's skills, which are marked among the profile's. */
  wantedSkills?: string[];
}

export function CareerSummary({ profile, wantedSkills = [] }: Props): ReactElement {
  const { field, standing, placeCode, degree, university, experience, military, licence, skills, about } =
    profile;
  const wanted = sharedSkills(skills, wantedSkills);
  const rows = [
    { label: termLabels.field, value: field && fieldName(field) },
    { label: words.standing, value: standing && welcomeStrings.standings[standing] },
    { label: words.degree, value: degree && degreeNames[degree] },
    { label: words.university, value: university },
    { label: words.experience, value: experience !== null && yearsOf(experience) },
    { label: termLabels.city, value: placeCode !== null && placeByCode(placeCode)?.name },
    { label: termLabels.military, value: military && militaryNames[military] },
    { label: termLabels.licence, value: licence && licenceNames[licence] },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));
  return (
    <>
      {rows.length > 0 && <KeyValueRows rows={rows} />}
      {skills.length > 0 && (
        <Row gap={6} wrap>
          {skills.map((skill) => (
            <Tag
              key={skill}
              label={skill}
              {...(wanted.includes(skill) && { hue: 'emerald', icon: 'checkmark' })}
            />
          ))}
        </Row>
      )}
      {about ? <Text selectable>{about}</Text> : null}
    </>
  );
}

/** Opens in the reader. `id` is that of whatever holds the CV. */
export function CvCard({ cv, id, title }: { cv: Readable; id: string; title: string }): ReactElement {
  return (
    <ListCard
      icon="document-text-outline"
      title={title}
      facts={[cv.pages !== null && libraryStrings.pages(cv.pages), formatBytes(cv.fileBytes)]}
      action={<DownloadButton compact item={{ ...cv, title, itemId: id, itemType: 'cv' }} />}
      onPress={useReadOnline({ ...cv, id, title })}
    />
  );
}
