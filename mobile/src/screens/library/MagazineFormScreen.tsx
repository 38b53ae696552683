import {
  limits,
  type Magazine,
  magazineFields,
  magazineInput,
  type MagazineInput,
  magazineRoutes,
} from '@pargar/contract';
import type { ReactElement } from 'react';
import { Button, Form, Screen } from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { NewOrEdited } from '../../components/submissions/NewOrEdited';
import {
  attachedUrl,
  readableAttachment,
  storedAttachment,
  type WithAttachments,
} from '../../components/uploads/attachment';
import { UploadField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { magazineStrings as words } from '../../strings/library';
import { formResolver } from '../../utils/formResolver';
import { tehranToday } from '../../utils/today';
import { typedNumber } from '../../utils/typedNumber';

type Values = WithAttachments<Omit<MagazineInput, 'issueNo'>, 'fileUrl' | 'coverUrl'> & { issueNo: string };

const resolver = formResolver<Values, MagazineInput>(
  magazineInput.extend({
    fileUrl: attachedUrl,
    coverUrl: attachedUrl.nullable(),
    issueNo: typedNumber(magazineInput.shape.issueNo),
  }),
);

const fieldOptions = magazineFields.map((value) => ({ value, label: words.fields[value] }));

function valuesOf(issue?: Magazine): Values {
  if (!issue)
    return {
      field: null,
      issueNo: '',
      date: tehranToday(),
      description: '',
      fileUrl: null,
      coverUrl: null,
    };
  const { field, date, description, coverUrl, thumbUrl } = issue;
  return {
    field,
    issueNo: String(issue.issueNo),
    date,
    description,
    fileUrl: readableAttachment(issue),
    coverUrl:
      coverUrl === issue.previewUrl ? null : storedAttachment(coverUrl, { name: words.cover, thumbUrl }),
  };
}

function MagazineForm({ issue }: { issue?: Magazine }): ReactElement {
  const navigation = useAppNavigation();
  const { form, dropDraft } = useDraftForm(`magazine:${issue?.id ?? 'new'}`, {
    resolver,
    defaultValues: valuesOf(issue),
  });
  const { control } = form;
  const create = useWrite(magazineRoutes.create, { form, done: words.published });
  const update = useWrite(magazineRoutes.update, { form, done: words.saved });

  const submit = form.handleSubmit(async (body) => {
    const outcome = await (issue ? update.send({ params: { id: issue.id }, body }) : create.send({ body }));
    if (!outcome.ok) return;
    dropDraft();
    navigation.popTo('Magazine', { id: outcome.reply.id });
  });

  return (
    <Screen
      title={issue ? words.edit : words.publish}
      scroll
      gap={14}
      footer={
        <Button
          {...(issue ? update : create).button}
          label={issue ? words.save : words.publish}
          onPress={submit}
        />
      }
    >
      <UploadField control={control} name="fileUrl" label={words.file} accept="pdf" />
      <Form.Select control={control} name="field" label={words.field} options={fieldOptions} />
      <Form.Number control={control} name="issueNo" label={words.issueNo} integer />
      <Form.Date control={control} name="date" label={words.date} />
      <Form.Text
        control={control}
        name="description"
        label={words.contents}
        optional
        multiline
        maxLength={limits.descriptionLength}
      />
      <UploadField
        control={control}
        name="coverUrl"
        label={words.cover}
        accept="photo"
        optional
        hint={words.coverHint}
      />
    </Screen>
  );
}

export function MagazineFormScreen({ route }: ScreenProps<'MagazineForm'>): ReactElement {
  return (
    <ModeratorOnly>
      <NewOrEdited title={words.edit} route={magazineRoutes.get} id={route.params?.id}>
        {(issue) => <MagazineForm issue={issue} />}
      </NewOrEdited>
    </ModeratorOnly>
  );
}
