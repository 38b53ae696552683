import { employerRoutes, type Job, jobRoutes, limits } from '@pargar/contract';
import { foldKey } from '@pargar/persian';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CategoryField } from '../../components/categories/CategoryField';
import { Button, Form, Sheet, useToast } from '../../components/common';
import { JobDetails, type ShownJob } from '../../components/jobs/JobDetails';
import { type JobControl, jobResolver, jobValuesOf, previewOf } from '../../components/jobs/jobForm';
import { LastDayField } from '../../components/jobs/LastDayField';
import { kindOptions } from '../../components/jobs/options';
import { PayFields } from '../../components/jobs/PayFields';
import { TermFields } from '../../components/jobs/TermFields';
import { NewOrEdited } from '../../components/submissions/NewOrEdited';
import { draftName, SubmissionFormFrame } from '../../components/submissions/SubmissionFormFrame';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { jobFormStrings as words } from '../../strings/hiring';
import { jobFilterStrings, jobStrings } from '../../strings/jobs';
import { termLabels } from '../../strings/jobTerms';
import { submissionStrings } from '../../strings/submissions';

function PlaceAndKindFields({ control }: { control: JobControl }): ReactElement {
  const [unlistedPlace, kind] = useWatch({ control, name: ['unlistedPlace', 'kind'] });
  return (
    <>
      {unlistedPlace ? (
        <Form.Text control={control} name="city" label={words.typedPlace} maxLength={limits.nameLength} />
      ) : (
        <Form.Place control={control} name="placeCode" label={words.place} />
      )}
      <Form.Switch control={control} name="unlistedPlace" label={words.unlistedPlace} />
      <Form.Choice control={control} name="kind" label={termLabels.kind} options={kindOptions} />
      <Form.MultiChoice
        control={control}
        name="otherKinds"
        label={words.otherKinds}
        options={kindOptions.filter(({ value }) => value !== kind)}
        optional
      />
    </>
  );
}

function JobForm({ source, isCopy }: { source?: Job; isCopy: boolean }): ReactElement {
  const toast = useToast();
  const job = isCopy ? undefined : source;
  const draft = useDraftForm(draftName('job', source) + (isCopy ? ':copy' : ''), {
    resolver: jobResolver,
    defaultValues: jobValuesOf(source, isCopy),
  });
  const { form } = draft;
  const { control, getValues, setValue } = form;
  const [create, update] = [useWrite(jobRoutes.create, { form }), useWrite(jobRoutes.update, { form })];
  const [preview, setPreview] = useState<ShownJob>();
  const closePreview = (): void => setPreview(undefined);

  const profile = useRead(employerRoutes.mine, {}).data?.employer;
  const profileName = profile?.title;
  useEffect(() => {
    if (profileName && !getValues('employer')) setValue('employer', profileName);
  }, [profileName, getValues, setValue]);

  const showPreview = form.handleSubmit(
    (input) =>
      setPreview(
        previewOf(
          input,
          profile && foldKey(profile.title) === foldKey(input.employer) ? profile.logoUrl : null,
        ),
      ),
    () => toast(submissionStrings.form.incomplete, { kind: 'error' }),
  );

  return (
    <SubmissionFormFrame
      title={job ? words.edit : words.create}
      item={job}
      draft={draft}
      listedIn="MyJobs"
      actions={<Button variant="link" label={words.preview} onPress={showPreview} />}
      button={(job ? update : create).button}
      send={(body) => (job ? update.send({ params: { id: job.id }, body }) : create.send({ body }))}
    >
      <Form.Text
        control={control}
        name="title"
        label={words.title}
        placeholder={words.titleExample}
        maxLength={limits.titleLength}
      />
      <CategoryField control={control} name="categoryId" label={jobFilterStrings.category} section="job" />
      <Form.Text
        control={control}
        name="employer"
        label={words.employer}
        hint={profileName && words.employerHint(profileName)}
        maxLength={limits.titleLength}
      />
      <PlaceAndKindFields control={control} />
      <Form.Text
        control={control}
        name="body"
        label={jobStrings.description}
        hint={words.bodyHint}
        multiline
        maxLength={limits.descriptionLength}
      />
      <PayFields control={control} />
      <TermFields control={control} />
      <LastDayField control={control} name="expiresAt" label={words.lastDay} />
      {preview && (
        <Sheet
          open
          tall
          onClose={closePreview}
          title={words.preview}
          subtitle={words.previewHint}
          footer={<Button variant="secondary" label={words.backToForm} onPress={closePreview} />}
        >
          <JobDetails job={preview} />
        </Sheet>
      )}
    </SubmissionFormFrame>
  );
}

export function JobFormScreen({ route: { params } }: ScreenProps<'JobForm'>): ReactElement {
  const isCopy = Boolean(params?.copy);
  return (
    <NewOrEdited title={isCopy ? words.create : words.edit} route={jobRoutes.get} id={params?.id}>
      {(job) => <JobForm key={job?.version} source={job} isCopy={isCopy} />}
    </NewOrEdited>
  );
}
