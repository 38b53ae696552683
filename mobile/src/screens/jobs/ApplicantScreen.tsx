import {
  type Applicant,
  applicantRoutes,
  applicationInput,
  applicationRoutes,
  jobLimits,
} from '@pargar/contract';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  Form,
  Loaded,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '../../components/common';
import { AnswerButton } from '../../components/jobs/AnswerButton';
import { ApplicationTimeline } from '../../components/jobs/ApplicationTimeline';
import { CareerSummary, CvCard } from '../../components/jobs/CareerSummary';
import { ContactButton } from '../../components/jobs/ContactButton';
import { applicationLooks } from '../../components/jobs/looks';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRead } from '../../hooks/useRead';
import { useMediaUrl, useServices } from '../../hooks/useServices';
import { useOnline } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { serverDataChanged } from '../../store/slices/connection';
import { careerStrings } from '../../strings/career';
import { applicantStrings as words } from '../../strings/hiring';
import { formResolver } from '../../utils/formResolver';

const resolver = formResolver<{ note: string | null }, { note?: string | null }>(applicationInput);

function PrivateNote({ applicant: { id, privateNote } }: { applicant: Applicant }): ReactElement {
  const { form, dropDraft } = useDraftForm(`applicant:${id}`, {
    resolver,
    defaultValues: { note: privateNote },
  });
  const { control } = form;
  const isChanged = (useWatch({ control, name: 'note' })?.trim() || null) !== privateNote;
  const annotation = useWrite(applicantRoutes.annotate, { form, done: words.noteSaved });
  const save = form.handleSubmit(async (body) => {
    if ((await annotation.send({ params: { id }, body })).ok) dropDraft();
  });
  return (
    <>
      <Form.Text
        control={control}
        name="note"
        label={words.privateNote}
        hint={words.privateNoteHint}
        multiline
        maxLength={jobLimits.noteLength}
      />
      {isChanged && (
        <Button {...annotation.button} small variant="tinted" label={words.saveNote} onPress={save} />
      )}
    </>
  );
}

function Details({ applicant }: { applicant: Applicant }): ReactElement {
  const { id, person, status, note, cv } = applicant;
  const name = person.displayName || words.unnamed;
  return (
    <>
      <Row gap={12}>
        <Avatar name={person.displayName} uri={useMediaUrl(person.avatarUrl)} size={56} />
        <Column flex gap={2}>
          <Text role="heading" variant="header">
            {name}
          </Text>
          <Badge {...applicationLooks[status]} label={words.statuses[status]} />
        </Column>
      </Row>
      {status === 'withdrawn' && <Notice hue="grey" message={words.withdrawn} />}
      {note ? (
        <Card gap={2}>
          <Text variant="caption" tone="muted">
            {words.note}
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      ) : null}
      {cv && <CvCard cv={cv} id={id} title={careerStrings.cvOf(name)} />}
      <CareerSummary profile={applicant.profile} wantedSkills={applicant.wantedSkills} />
      <PrivateNote key={applicant.privateNote} applicant={applicant} />
      <SectionTitle title={words.history} />
      <ApplicationTimeline application={applicant} />
    </>
  );
}

/** Opening a new application is what tells the seeker that it was seen. */
function useMarkSeen(id: string, isNew: boolean): void {
  const { write, store } = useServices();
  const due = useOnline() && isNew;
  useEffect(() => {
    if (!due) return;
    // If it fails the application stays new, and the next opening tries again.
    write(applicantRoutes.move, { params: { id }, body: { status: 'seen' } }).then(
      () => store.dispatch(serverDataChanged()),
      () => undefined,
    );
  }, [due, id, write, store]);
}

export function ApplicantScreen({ route: { params } }: ScreenProps<'Applicant'>): ReactElement {
  const query = useRead(applicantRoutes.get, { params });
  const applicant = query.data;
  useMarkSeen(params.id, applicant?.status === 'sent');
  return (
    <Screen
      title={words.title}
      subtitle={applicant?.jobTitle}
      scroll
      refresh={query}
      footer={
        applicant &&
        applicant.status !== 'withdrawn' && (
          <Row gap={8}>
            <AnswerButton applicant={applicant} />
            <ContactButton
              route={applicationRoutes.contact}
              id={params.id}
              spokenLabel={words.contact}
              flex={applicant.status === 'hired'}
            />
          </Row>
        )
      }
    >
      <Loaded query={query}>{(loaded) => <Details applicant={loaded} />}</Loaded>
    </Screen>
  );
}
