import {
  limits,
  type ServiceKind,
  serviceOrderInput,
  type ServiceOrderInput,
  serviceOrderRoutes,
} from '@pargar/contract';
import type { ReactElement } from 'react';
import { Button, Form, Row, Screen, useToast } from '../../components/common';
import { type Attachment, withAttachedUrls } from '../../components/uploads/attachment';
import { UploadsField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { describeFailure } from '../../strings/errors';
import { languageOptions, serviceStrings as words } from '../../strings/services';
import { formResolver } from '../../utils/formResolver';
import { tehranToday } from '../../utils/today';

interface Values extends Record<'fromLang' | 'toLang' | 'field' | 'description' | 'deadline', string | null> {
  kind: ServiceKind;
  fileUrls: Attachment[] | null;
}

const resolver = formResolver<Values, ServiceOrderInput>(withAttachedUrls('fileUrls', serviceOrderInput));
const blank = { fromLang: 'en', toLang: 'fa', field: '', description: '', deadline: null, fileUrls: [] };

export function ServiceFormScreen({ navigation, route }: ScreenProps<'ServiceForm'>): ReactElement {
  const { kind } = route.params;
  const isTranslation = kind === 'translation';
  const toast = useToast();
  const { form, dropDraft } = useDraftForm(`service:${kind}`, {
    resolver,
    defaultValues: { ...blank, kind },
  });
  const { control } = form;
  const create = useWrite(serviceOrderRoutes.create, { form, done: words.sent });
  const submit = form.handleSubmit(
    async (body) => {
      const created = await create.send({ body });
      if (!created.ok) return;
      dropDraft();
      navigation.replace('ServiceOrder', { id: created.reply.id });
    },
    () => toast(describeFailure({ code: 'invalid_input' }), { kind: 'error' }),
  );

  return (
    <Screen
      title={words.kinds[kind].title}
      scroll
      gap={14}
      footer={<Button {...create.button} icon="send-outline" label={words.send} onPress={submit} />}
    >
      {isTranslation && (
        <Row gap={10} align="start">
          <Form.Select
            flex
            control={control}
            name="fromLang"
            label={words.fromLang}
            options={languageOptions}
          />
          <Form.Select flex control={control} name="toLang" label={words.toLang} options={languageOptions} />
        </Row>
      )}
      <UploadsField
        control={control}
        name="fileUrls"
        label={words.files}
        hint={words.filesHint}
        accept="any"
        max={limits.serviceFiles}
        optional={!isTranslation}
      />
      <Form.Date control={control} name="deadline" label={words.deadline} min={tehranToday()} />
      <Form.Text
        control={control}
        name="field"
        label={words.field}
        placeholder={words.fieldExample}
        optional={isTranslation}
        maxLength={limits.nameLength}
      />
      <Form.Text
        control={control}
        name="description"
        label={words.description}
        hint={words.descriptionHint}
        optional={isTranslation}
        multiline
        maxLength={limits.descriptionLength}
      />
    </Screen>
  );
}
