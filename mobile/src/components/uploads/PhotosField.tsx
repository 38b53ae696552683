import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useMediaUrl } from '../../hooks/useServices';
import { kitStrings } from '../../strings/kit';
import { uploadStrings as words } from '../../strings/uploads';
import {
  Column,
  FieldFrame,
  type FieldProps,
  formField,
  Grid,
  Icon,
  IconButton,
  Notice,
  Picture,
  ProgressBar,
  Text,
} from '../common';
import { type Attachment, WHILE_SENDING } from './attachment';
import { DropZone } from './DropZone';
import { PhotoPermissionHint } from './PhotoPermissionHint';
import { type AttachmentEntry, useAttachments } from './useAttachments';

interface OwnProps extends FieldProps {
  max: number;
}

interface Props extends OwnProps {
  value: Attachment[] | null | undefined;
  onChange: (value: Attachment[]) => void;
}

function PhotoTile({ attachment, transfer, remove, name }: AttachmentEntry & { name: string }): ReactElement {
  const failed = transfer.stage === 'failed';
  return (
    <View>
      <Picture
        uri={useMediaUrl(attachment.thumbUrl)}
        label={name}
        icon={failed ? 'alert-circle-outline' : 'image-outline'}
        hue={failed ? 'red' : 'blue'}
      />
      {!failed && transfer.stage !== 'done' && (
        <Foot>
          <ProgressBar
            value={transfer.stage === 'sending' ? transfer.fraction : 0}
            label={words.progressOf(name)}
          />
        </Foot>
      )}
      <Corner>
        <IconButton variant="filled" icon="close" label={kitStrings.remove(name)} onPress={remove} />
      </Corner>
    </View>
  );
}

function Photos({ max, value, onChange, ...field }: Props): ReactElement {
  const { entries, add, sending, hasRoom, denied } = useAttachments({
    accept: 'photo',
    max,
    value: value ?? [],
    onChange,
  });
  const failures = entries.flatMap(({ transfer }) => (transfer.stage === 'failed' ? [transfer] : []));
  const retryAll = { label: kitStrings.retry, onPress: () => failures.forEach(({ retry }) => retry?.()) };
  return (
    <FieldFrame
      {...field}
      {...(!hasRoom && { hint: words.photosFull(max) })}
      {...(sending && WHILE_SENDING)}
      counter={
        <Text variant="caption" tone="muted">
          {kitStrings.countOf(entries.length, max)}
        </Text>
      }
    >
      <Column gap={8}>
        <Grid columns={3} gap={8}>
          {entries.map((entry, index) => (
            <PhotoTile key={entry.attachment.key} {...entry} name={words.photoNumber(index + 1)} />
          ))}
          {hasRoom && (
            <AddTile disabled={denied || field.disabled} onPress={add} $invalid={Boolean(field.error)}>
              <Icon name="images-outline" size={24} tone="blue" />
              <Text variant="caption" weight="semibold" tone="blue" align="center">
                {words.addPhoto}
              </Text>
            </AddTile>
          )}
        </Grid>
        {failures[0] && (
          <Notice
            hue="red"
            message={failures[0].message}
            action={failures.some(({ retry }) => retry) ? retryAll : undefined}
          />
        )}
        {denied && <PhotoPermissionHint />}
      </Column>
    </FieldFrame>
  );
}

/** Up to `max` photos of a form, shrunk and uploaded as they are picked. */
export const PhotosField = formField<Attachment[], OwnProps>(Photos);

const AddTile = styled(DropZone)`
  aspect-ratio: 1;
  padding: 4px;
`;

const Corner = styled(View)`
  position: absolute;
  top: 0;
  inset-inline-end: 0;
`;

const Foot = styled(View)`
  position: absolute;
  bottom: 8px;
  inset-inline-start: 8px;
  inset-inline-end: 8px;
`;
