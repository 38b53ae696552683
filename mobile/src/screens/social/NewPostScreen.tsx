import { limits, postInput, type PostInput, type PostMediaType, postRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Form, Notice, Screen, Segments, useToast } from '../../components/common';
import { type Attachment, attachedUrl, withAttachedUrls } from '../../components/uploads/attachment';
import { PhotosField } from '../../components/uploads/PhotosField';
import { UploadField, UploadsField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { describeReason } from '../../strings/errors';
import { videoStrings } from '../../strings/library';
import { postStrings as words } from '../../strings/social';
import { formResolver } from '../../utils/formResolver';

interface Values {
  mediaType: PostMediaType;
  mediaUrls: Attachment[];
  coverUrl: Attachment | null;
  caption: string;
}

const resolver = formResolver<Values, PostInput>(
  withAttachedUrls('mediaUrls', postInput.extend({ coverUrl: attachedUrl.nullish() })),
);
const mediaTypes = [
  { value: 'photo', label: words.photos, icon: 'images-outline' },
  { value: 'video', label: words.video, icon: 'videocam-outline' },
] as const;

export function NewPostScreen({ navigation }: ScreenProps<'NewPost'>): ReactElement {
  const toast = useToast();
  const { form, dropDraft } = useDraftForm<Values, PostInput>('post', {
    resolver,
    defaultValues: { mediaType: 'photo', mediaUrls: [], coverUrl: null, caption: '' },
  });
  const { control } = form;
  const mediaType = useWatch({ control, name: 'mediaType' });
  const create = useWrite(postRoutes.create, { form, done: words.published });

  function chooseType(next: PostMediaType): void {
    if (next === mediaType) return;
    if (form.getValues('mediaUrls').length > 0)
      return toast(describeReason('video_not_alone'), { kind: 'error' });
    form.setValue('mediaType', next);
    form.setValue('coverUrl', null);
  }

  const publish = form.handleSubmit(async (body) => {
    if (!(await create.send({ body })).ok) return;
    dropDraft();
    navigation.goBack();
  });

  return (
    <Screen
      title={words.create}
      scroll
      footer={<Button {...create.button} label={words.publish} onPress={publish} />}
    >
      <Segments label={words.mediaType} options={mediaTypes} value={mediaType} onChange={chooseType} />
      {mediaType === 'photo' ? (
        <PhotosField control={control} name="mediaUrls" label={words.photos} max={limits.postPhotos} />
      ) : (
        <>
          <UploadsField control={control} name="mediaUrls" label={words.video} accept="video" max={1} />
          <UploadField control={control} name="coverUrl" label={videoStrings.cover} accept="photo" optional />
        </>
      )}
      <Form.Text
        control={control}
        name="caption"
        label={words.caption}
        placeholder={words.captionExample}
        optional
        multiline
        maxLength={limits.captionLength}
      />
      <Notice hue="blue" icon="earth-outline" message={words.isPublic} />
    </Screen>
  );
}
