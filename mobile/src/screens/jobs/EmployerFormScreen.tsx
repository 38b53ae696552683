import {
  type Employer,
  employerInput,
  type EmployerInput,
  employerRoutes,
  employerSizes,
  jobLimits,
  limits,
} from '@pargar/contract';
import type { ReactElement } from 'react';
import { Form } from '../../components/common';
import { NewOrEdited } from '../../components/submissions/NewOrEdited';
import { draftName, SubmissionFormFrame } from '../../components/submissions/SubmissionFormFrame';
import { attachedUrl, storedAttachment, type WithAttachments } from '../../components/uploads/attachment';
import { UploadField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { employerStrings as words } from '../../strings/hiring';
import { termLabels } from '../../strings/jobTerms';
import { formResolver } from '../../utils/formResolver';

type Values = WithAttachments<EmployerInput, 'logoUrl'>;

const resolver = formResolver<Values, EmployerInput>(
  employerInput.extend({ logoUrl: attachedUrl.nullable() }),
);
const sizes = employerSizes.map((value) => ({ value, label: words.sizes[value] }));

function valuesOf(employer?: Employer): Values {
  const {
    title = '',
    description = '',
    placeCode = null,
    size = null,
    website = null,
    logoUrl,
  } = employer ?? {};
  const logo = logoUrl ? storedAttachment(logoUrl, { name: words.logo, thumbUrl: logoUrl }) : null;
  return { title, description, placeCode, size, website, logoUrl: logo };
}

function EmployerForm({ employer }: { employer?: Employer }): ReactElement {
  const draft = useDraftForm(draftName('employer', employer), {
    resolver,
    defaultValues: valuesOf(employer),
  });
  const { form } = draft;
  const { control } = form;
  const [create, update] = [
    useWrite(employerRoutes.create, { form }),
    useWrite(employerRoutes.update, { form }),
  ];
  return (
    <SubmissionFormFrame
      title={words.name}
      item={employer}
      draft={draft}
      listedIn="MyJobs"
      editWarning={words.editWarning}
      button={(employer ? update : create).button}
      send={(body) => (employer ? update.send({ params: { id: employer.id }, body }) : create.send({ body }))}
    >
      <Form.Text
        control={control}
        name="title"
        label={words.title}
        hint={words.titleHint}
        maxLength={limits.titleLength}
      />
      <Form.Text
        control={control}
        name="description"
        label={words.description}
        multiline
        maxLength={jobLimits.aboutLength}
      />
      <UploadField
        control={control}
        name="logoUrl"
        label={words.logo}
        hint={words.logoHint}
        accept="photo"
        optional
      />
      <Form.Place control={control} name="placeCode" label={termLabels.city} optional />
      <Form.Select control={control} name="size" label={words.size} options={sizes} optional />
      <Form.Text
        control={control}
        name="website"
        label={words.website}
        optional
        ltr
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </SubmissionFormFrame>
  );
}

export function EmployerFormScreen({ route }: ScreenProps<'EmployerForm'>): ReactElement {
  return (
    <NewOrEdited title={words.name} route={employerRoutes.get} id={route.params?.id}>
      {(employer) => <EmployerForm key={employer?.version} employer={employer} />}
    </NewOrEdited>
  );
}
