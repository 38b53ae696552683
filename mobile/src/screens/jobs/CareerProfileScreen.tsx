import {
  type Career,
  careerChanges,
  type CareerChanges,
  careerRoutes,
  experienceYears,
  jobLimits,
  limits,
} from '@pargar/contract';
import { FIELDS } from '@pargar/persian';
import type { ReactElement } from 'react';
import { Button, Form, Loaded, Notice, Screen, useToast } from '../../components/common';
import { degreeOptions, licenceOptions, militaryOptions, optionsOf } from '../../components/jobs/options';
import { SkillsField } from '../../components/jobs/SkillsField';
import { attachedUrl, readableAttachment, type WithAttachments } from '../../components/uploads/attachment';
import { UploadField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRead } from '../../hooks/useRead';
import { useAppDispatch } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { preferencesChanged } from '../../store/slices/preferences';
import { careerStrings as words } from '../../strings/career';
import { welcomeStrings } from '../../strings/home';
import { termLabels } from '../../strings/jobTerms';
import { submissionStrings } from '../../strings/submissions';
import { formResolver } from '../../utils/formResolver';
import { typedNumber } from '../../utils/typedNumber';

type Values = WithAttachments<Omit<CareerChanges, 'experience'> & { experience: string }, 'cvUrl'>;

const resolver = formResolver<Values, CareerChanges>(
  careerChanges.extend({
    experience: typedNumber(experienceYears.nullable()),
    cvUrl: attachedUrl.nullable(),
  }),
);
const fields = FIELDS.map(({ id, name }) => ({ value: id, label: name }));
const standings = optionsOf(welcomeStrings.standings);

const valuesOf = ({ cv, experience, ...facts }: Career): Values => ({
  ...facts,
  experience: experience === null ? null : String(experience),
  // A picture is fetched without the token, which a CV's needs.
  cvUrl: cv && readableAttachment({ ...cv, thumbUrl: null }),
});

function CareerForm({ career }: { career: Career }): ReactElement {
  const [navigation, dispatch, toast] = [useAppNavigation(), useAppDispatch(), useToast()];
  const { form, dropDraft } = useDraftForm('career', { resolver, defaultValues: valuesOf(career) });
  const { control } = form;
  const update = useWrite(careerRoutes.update, { form, done: words.saved });
  const { readUrl: url, fileBytes: bytes = 0 } = career.cv ?? {};

  const save = form.handleSubmit(
    async (body) => {
      const outcome = await update.send({ body });
      if (!outcome.ok) return;
      const { field, standing, placeCode } = outcome.reply;
      dispatch(preferencesChanged({ field, standing, placeCode }));
      dropDraft();
      navigation.goBack();
    },
    () => toast(submissionStrings.form.incomplete, { kind: 'error' }),
  );

  return (
    <Screen
      title={words.title}
      scroll
      gap={14}
      footer={<Button {...update.button} label={words.save} onPress={save} />}
    >
      <Notice hue="blue" icon="lock-closed-outline" message={words.privacy} />
      <UploadField control={control} name="cvUrl" label={words.cv} accept="pdf" optional />
      {url && (
        <Button
          small
          variant="tinted"
          icon="book-outline"
          label={words.readCv}
          onPress={() => navigation.navigate('Reader', { url, bytes, title: words.cv })}
        />
      )}
      <Form.Choice control={control} name="standing" label={words.standing} options={standings} optional />
      <Form.Select control={control} name="field" label={termLabels.field} options={fields} optional />
      <Form.Place control={control} name="placeCode" label={termLabels.city} optional />
      <Form.Choice control={control} name="degree" label={words.degree} options={degreeOptions} optional />
      <Form.Text
        control={control}
        name="university"
        label={words.university}
        optional
        maxLength={limits.nameLength}
      />
      <Form.Number
        control={control}
        name="experience"
        label={words.experience}
        end={words.years}
        integer
        optional
      />
      <SkillsField
        control={control}
        name="skills"
        label={termLabels.skills}
        max={jobLimits.profileSkills}
        optional
      />
      <Form.Choice
        control={control}
        name="military"
        label={termLabels.military}
        hint={words.militaryHint}
        options={militaryOptions}
        optional
      />
      <Form.Choice
        control={control}
        name="licence"
        label={termLabels.licence}
        options={licenceOptions}
        optional
      />
      <Form.Text
        control={control}
        name="about"
        label={words.about}
        hint={words.aboutHint}
        optional
        multiline
        maxLength={jobLimits.aboutLength}
      />
    </Screen>
  );
}

export function CareerProfileScreen(): ReactElement {
  const query = useRead(careerRoutes.get, {});
  // The saved copy may be older than the server's. What was typed meanwhile is in the draft.
  if (query.data) return <CareerForm key={JSON.stringify(query.data)} career={query.data} />;
  return (
    <Screen title={words.title} scroll>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
