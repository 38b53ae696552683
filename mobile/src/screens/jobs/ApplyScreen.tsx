import { applicationInput, applicationRoutes, careerRoutes, jobLimits, jobRoutes } from '@pargar/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { Button, Form, ListCard, Loaded, Notice, Screen, SectionTitle, Text } from '../../components/common';
import { CareerSummary, CvCard } from '../../components/jobs/CareerSummary';
import { JobLogo } from '../../components/jobs/JobLogo';
import { attachedUrl, type WithAttachments } from '../../components/uploads/attachment';
import { UploadField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { applicationStrings as words, careerStrings } from '../../strings/career';
import { formResolver } from '../../utils/formResolver';

type Letter = { note?: string | null; cvUrl: string | null };

const resolver = formResolver<WithAttachments<Letter, 'cvUrl'>, Letter>(
  applicationInput.extend({ cvUrl: attachedUrl.nullable() }),
);

export function ApplyScreen({ route: { params }, navigation }: ScreenProps<'Apply'>): ReactElement {
  const job = useRead(jobRoutes.get, { params }).data;
  const career = useRead(careerRoutes.get, {});
  const { form, dropDraft } = useDraftForm(`apply:${params.id}`, {
    resolver,
    defaultValues: { note: null, cvUrl: null },
  });
  const { control } = form;
  const addingCv = useWrite(careerRoutes.update, { form, refetch: false });
  const applying = useWrite(applicationRoutes.create, { form, done: words.sent });
  const [sentId, setSentId] = useState<string>();

  // Someone who has just signed in may turn out to have applied before.
  const applicationId = sentId ?? job?.application?.id;
  useEffect(() => {
    if (applicationId) navigation.replace('Application', { id: applicationId });
  }, [applicationId, navigation]);

  const send = form.handleSubmit(async ({ note, cvUrl }) => {
    if (cvUrl && !career.data?.cv && !(await addingCv.send({ body: { cvUrl } })).ok) return;
    const outcome = await applying.send({ params, body: { note } });
    if (!outcome.ok) return;
    dropDraft();
    setSentId(outcome.reply.id);
  });

  return (
    <Screen
      title={words.title}
      scroll
      footer={
        career.data && (
          <Button
            {...applying.button}
            loading={addingCv.pending || applying.pending}
            icon="send-outline"
            label={words.send}
            onPress={send}
          />
        )
      }
    >
      {job && (
        <ListCard
          title={job.title}
          facts={[job.employer, job.city]}
          leading={<JobLogo job={job} size={44} />}
        />
      )}
      <Loaded query={career}>
        {(profile) => (
          <>
            <Form.Text
              control={control}
              name="note"
              label={words.note}
              hint={words.noteHint}
              optional
              multiline
              maxLength={jobLimits.noteLength}
            />
            {profile.cv ? (
              <CvCard cv={profile.cv} id={params.id} title={profile.cv.fileName} />
            ) : (
              <UploadField
                control={control}
                name="cvUrl"
                label={careerStrings.cv}
                hint={words.cvHint}
                accept="pdf"
                optional
              />
            )}
            <SectionTitle
              title={words.sentWith}
              action={{ label: words.edit, onPress: () => navigation.navigate('CareerProfile') }}
            />
            {!profile.degree && profile.skills.length === 0 && (
              <Notice hue="blue" message={words.emptyProfile} />
            )}
            <CareerSummary profile={profile} wantedSkills={job?.skills} />
            <Text variant="caption" tone="muted">
              {careerStrings.privacy}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
