import { limits, type Video, videoInput, type VideoInput, videoRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { CategoryField } from '../../components/categories/CategoryField';
import { Form } from '../../components/common';
import { NewOrEdited } from '../../components/submissions/NewOrEdited';
import { draftName, SubmissionFormFrame } from '../../components/submissions/SubmissionFormFrame';
import { attachedUrl, storedAttachment, type WithAttachments } from '../../components/uploads/attachment';
import { UploadField } from '../../components/uploads/UploadField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { videoStrings as words } from '../../strings/library';
import { submissionStrings } from '../../strings/submissions';
import { formResolver } from '../../utils/formResolver';

type Values = WithAttachments<VideoInput, 'streamUrl' | 'thumbUrl'>;

const labels = submissionStrings.form;
const resolver = formResolver<Values, VideoInput>(
  videoInput.extend({ streamUrl: attachedUrl, thumbUrl: attachedUrl.nullable() }),
);

function valuesOf(video?: Video): Values {
  if (!video) return { title: '', categoryId: null, description: '', streamUrl: null, thumbUrl: null };
  const { title, categoryId, description, thumbUrl, durationSec } = video;
  return {
    title,
    categoryId,
    description,
    streamUrl: storedAttachment(video.streamUrl, {
      name: video.fileName,
      bytes: video.fileBytes,
      durationSec,
    }),
    thumbUrl: thumbUrl ? storedAttachment(thumbUrl, { name: words.cover, thumbUrl }) : null,
  };
}

function VideoForm({ video }: { video?: Video }): ReactElement {
  const draft = useDraftForm(draftName('video', video), { resolver, defaultValues: valuesOf(video) });
  const { form } = draft;
  const { control } = form;
  const [create, update] = [useWrite(videoRoutes.create, { form }), useWrite(videoRoutes.update, { form })];
  return (
    <SubmissionFormFrame
      title={video ? words.edit : words.submit}
      item={video}
      draft={draft}
      button={(video ? update : create).button}
      send={(body) => (video ? update.send({ params: { id: video.id }, body }) : create.send({ body }))}
    >
      <UploadField control={control} name="streamUrl" label={words.file} accept="video" />
      <Form.Text
        control={control}
        name="title"
        label={labels.title}
        placeholder={words.titleExample}
        maxLength={limits.titleLength}
      />
      <CategoryField control={control} name="categoryId" label={labels.category} section="video" />
      <Form.Text
        control={control}
        name="description"
        label={labels.description}
        hint={words.descriptionHint}
        multiline
        maxLength={limits.descriptionLength}
      />
      <UploadField control={control} name="thumbUrl" label={words.cover} accept="photo" optional />
    </SubmissionFormFrame>
  );
}

export function VideoFormScreen({ route }: ScreenProps<'VideoForm'>): ReactElement {
  return (
    <NewOrEdited title={words.edit} route={videoRoutes.get} id={route.params?.id}>
      {(video) => <VideoForm key={video?.version} video={video} />}
    </NewOrEdited>
  );
}
