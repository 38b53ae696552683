import { accountRoutes, type Me } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import type { PickedFile } from '../../device';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useMediaUrl, useServices } from '../../hooks/useServices';
import { useOnline } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { failureOf } from '../../services/failure';
import { selectUser, userLoaded } from '../../store/slices/session';
import { describeFailure } from '../../strings/errors';
import { kitStrings } from '../../strings/kit';
import { editProfileStrings as words } from '../../strings/ownProfile';
import { Avatar, Button, Card, Notice, ProgressBar, Row, useConfirm, useToast } from '../common';
import { PhotoPermissionHint } from '../uploads/PhotoPermissionHint';

const AVATAR_SIDE = 600;

/** A new picture is saved as soon as it is chosen, even if the user leaves meanwhile. */
export function AvatarEditor({ user }: { user: Me }): ReactElement {
  const { upload, store } = useServices();
  const [online, confirm, toast, gallery] = [useOnline(), useConfirm(), useToast(), usePhotoPicker()];
  const saving = useWrite(accountRoutes.updateMe);
  const [fraction, setFraction] = useState<number>();
  const [failed, setFailed] = useState<{ photo: PickedFile; message: string }>();
  const busy = fraction !== undefined || saving.pending;

  async function save(avatarUrl: string | null): Promise<void> {
    if (selectUser(store.getState())?.id !== user.id) return;
    const outcome = await saving.send({ body: { avatarUrl } });
    if (!outcome.ok) return;
    store.dispatch(userLoaded(outcome.reply));
    if (avatarUrl) toast(words.photoSaved);
  }

  async function send(photo: PickedFile | undefined): Promise<void> {
    if (!photo) return;
    setFailed(undefined);
    setFraction(0);
    try {
      await save((await upload(photo, { onProgress: setFraction })).url);
    } catch (error) {
      setFailed({ photo, message: describeFailure(failureOf(error)) });
    }
    setFraction(undefined);
  }

  async function remove(): Promise<void> {
    if (await confirm({ ...words.removeQuestion, icon: 'trash-outline', destructive: true }))
      await save(null);
  }

  return (
    <>
      <Card pad={16} gap={12}>
        <Row justify="center">
          <Avatar name={user.displayName} uri={useMediaUrl(user.avatarUrl)} size={88} />
        </Row>
        {fraction !== undefined && <ProgressBar value={fraction} label={words.sendingPhoto} />}
        <Row justify="center" gap={8} wrap>
          <Button
            small
            variant="tinted"
            icon="camera-outline"
            label={user.avatarUrl ? words.changePhoto : words.addPhoto}
            disabled={busy || !online || gallery.denied}
            onPress={async () => send((await gallery.pickPhotos(1, AVATAR_SIDE))[0])}
          />
          {user.avatarUrl ? (
            <Button
              small
              variant="outline"
              hue="red"
              label={words.removePhoto}
              disabled={busy || !online}
              onPress={remove}
            />
          ) : null}
        </Row>
      </Card>
      {gallery.denied && <PhotoPermissionHint />}
      {failed && (
        <Notice
          hue="red"
          message={failed.message}
          action={{ label: kitStrings.retry, onPress: () => send(failed.photo) }}
        />
      )}
    </>
  );
}
