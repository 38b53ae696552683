import type { ReactElement } from 'react';
import { uploadStrings as words } from '../../strings/uploads';
import {
  Button,
  Column,
  FieldFrame,
  type FieldProps,
  formField,
  type IconName,
  IconTile,
  Text,
} from '../common';
import { type Accept, type Attachment, WHILE_SENDING } from './attachment';
import { AttachmentCard } from './AttachmentCard';
import { DropZone } from './DropZone';
import { PhotoPermissionHint } from './PhotoPermissionHint';
import { useAttachments } from './useAttachments';

const icons: Record<Accept, IconName> = {
  any: 'document-attach-outline',
  document: 'document-attach-outline',
  pdf: 'document-text-outline',
  photo: 'image-outline',
  video: 'videocam-outline',
};

interface OwnProps extends FieldProps {
  accept: Accept;
}

interface Bound<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

function Files({
  accept,
  max,
  value,
  onChange,
  ...field
}: OwnProps & { max: number } & Bound<Attachment[]>): ReactElement {
  const { entries, add, sending, hasRoom, denied } = useAttachments({
    accept,
    max,
    value: value ?? [],
    onChange,
  });
  const disabled = denied || field.disabled;
  return (
    <FieldFrame {...field} {...(sending && WHILE_SENDING)}>
      <Column gap={8}>
        {entries.map((entry) => (
          <AttachmentCard key={entry.attachment.key} {...entry} icon={icons[accept]} />
        ))}
        {entries.length === 0 ? (
          <DropZone
            aria-label={`${field.label}: ${words.choose[accept]}`}
            accessibilityHint={words.rules[accept]}
            disabled={disabled}
            onPress={add}
            $invalid={Boolean(field.error)}
          >
            <IconTile icon={icons[accept]} />
            <Text variant="strong" tone="blue">
              {words.choose[accept]}
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {words.rules[accept]}
            </Text>
          </DropZone>
        ) : (
          hasRoom && (
            <Button variant="tinted" icon="add" label={words.addFile} disabled={disabled} onPress={add} />
          )
        )}
        {denied && <PhotoPermissionHint />}
      </Column>
    </FieldFrame>
  );
}

function OneFile({ value, onChange, ...field }: OwnProps & Bound<Attachment>): ReactElement {
  return (
    <Files
      {...field}
      max={1}
      value={value ? [value] : []}
      onChange={(files) => onChange(files?.[0] ?? null)}
    />
  );
}

/** One file of a form. It uploads as soon as it is picked, while the rest is filled in. */
export const UploadField = formField<Attachment, OwnProps>(OneFile);

/** Up to `max` files. */
export const UploadsField = formField<Attachment[], OwnProps & { max: number }>(Files);
