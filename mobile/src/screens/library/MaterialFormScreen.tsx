import { limits, type Material, materialInput, type MaterialInput, materialRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { CategoryField } from '../../components/categories/CategoryField';
import { Form } from '../../components/common';
import { materialTypeOptions } from '../../components/library/materialLooks';
import { NewOrEdited } from '../../components/submissions/NewOrEdited';
import { draftName, SubmissionFormFrame } from '../../components/submissions/SubmissionFormFrame';
import { attachedUrl, readableAttachment, type WithAttachments } from '../../components/uploads/attachment';
import { UploadField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { materialStrings as words } from '../../strings/library';
import { submissionStrings } from '../../strings/submissions';
import { formResolver } from '../../utils/formResolver';

type Values = WithAttachments<MaterialInput, 'fileUrl'>;

const labels = submissionStrings.form;
const resolver = formResolver<Values, MaterialInput>(materialInput.extend({ fileUrl: attachedUrl }));

function valuesOf(material?: Material): Values {
  const { title = '', type = null, categoryId = null, author = null, description = '' } = material ?? {};
  return {
    title,
    type,
    categoryId,
    author,
    description,
    fileUrl: material ? readableAttachment(material) : null,
  };
}

function MaterialForm({ material }: { material?: Material }): ReactElement {
  const draft = useDraftForm(draftName('material', material), {
    resolver,
    defaultValues: valuesOf(material),
  });
  const { form } = draft;
  const { control } = form;
  const [create, update] = [
    useWrite(materialRoutes.create, { form }),
    useWrite(materialRoutes.update, { form }),
  ];
  return (
    <SubmissionFormFrame
      title={material ? words.edit : words.submit}
      item={material}
      draft={draft}
      button={(material ? update : create).button}
      send={(body) => (material ? update.send({ params: { id: material.id }, body }) : create.send({ body }))}
    >
      <UploadField
        control={control}
        name="fileUrl"
        label={words.file}
        accept="document"
        hint={words.rights}
      />
      <Form.Text
        control={control}
        name="title"
        label={labels.title}
        placeholder={words.titleExample}
        maxLength={limits.titleLength}
      />
      <Form.Choice control={control} name="type" label={words.type} options={materialTypeOptions} />
      <CategoryField control={control} name="categoryId" label={labels.category} section="material" />
      <Form.Text
        control={control}
        name="author"
        label={words.author}
        optional
        maxLength={limits.titleLength}
      />
      <Form.Text
        control={control}
        name="description"
        label={labels.description}
        hint={words.descriptionHint}
        multiline
        maxLength={limits.descriptionLength}
      />
    </SubmissionFormFrame>
  );
}

export function MaterialFormScreen({ route }: ScreenProps<'MaterialForm'>): ReactElement {
  return (
    <NewOrEdited title={words.edit} route={materialRoutes.get} id={route.params?.id}>
      {(material) => <MaterialForm key={material?.version} material={material} />}
    </NewOrEdited>
  );
}
