import { limits, newMessage } from '@pargar/contract';
import { type ReactElement, useEffect } from 'react';
import { styled } from 'styled-components/native';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useServices } from '../../hooks/useServices';
import { useOnline } from '../../hooks/useStore';
import { chatStrings } from '../../strings/chat';
import { describeReason } from '../../strings/errors';
import { radius } from '../../theme';
import { Column, FooterBar, Icon, IconButton, Input, Notice, Row, Tap, Text, useToast } from '../common';
import type { Attachment } from '../uploads/attachment';
import { AttachmentCard } from '../uploads/AttachmentCard';
import { useAttachments } from '../uploads/useAttachments';

type Draft = { text: string; photos: Attachment[] };

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const { live, device } = useServices();
  const online = useOnline();
  const toast = useToast();
  const { form, dropDraft } = useDraftForm<Draft>(`chat:${conversationId}`, {
    defaultValues: { text: '', photos: [] },
  });
  const draft = form.watch();
  const { entries, add, hasRoom, denied } = useAttachments({
    accept: 'photo',
    max: 1,
    value: draft.photos,
    onChange: (photos) => form.setValue('photos', photos),
  });

  const [photo] = draft.photos;
  const { success: textFits, data: text = null } = newMessage.shape.text.safeParse(draft.text);
  const ready = textFits && (photo ? photo.url : text) !== null;
  const { length } = draft.text.trim();

  // The phone keeps only so many drafts, and an empty one must not push out a form's.
  const isEmpty = draft.text === '' && !photo;
  useEffect(() => {
    const { text, photos } = form.getValues();
    if (text === '' && photos.length === 0) dropDraft();
  }, [isEmpty, form, dropDraft]);

  function send(): void {
    // The second of a double tap finds the box empty.
    if (form.getValues('text') !== draft.text || form.getValues('photos').length !== draft.photos.length)
      return;
    live.chat.send({ conversationId, text, mediaUrl: photo?.url ?? null, thumbUrl: photo?.thumbUrl ?? null });
    form.reset();
  }

  return (
    <FooterBar padY={6} gap={6}>
      {denied && isEmpty && (
        <Tap onPress={() => device.permissions.openSettings()}>
          <Row gap={8} padX={16}>
            <Icon name="settings-outline" size={16} tone="amber" />
            <Text variant="caption" tone="amber">
              {chatStrings.photosDenied}
            </Text>
          </Row>
        </Tap>
      )}
      {(photo || !textFits) && (
        <Column padX={12} padY={2} gap={6}>
          {entries.map((entry) => (
            <AttachmentCard key={entry.attachment.key} {...entry} icon="image-outline" />
          ))}
          {!textFits && (
            <Notice
              hue="red"
              message={
                length > limits.messageLength
                  ? chatStrings.tooLong(length)
                  : describeReason('invalid_characters')
              }
            />
          )}
        </Column>
      )}
      <Row padX={6} gap={2} align="end">
        <IconButton
          icon="image-outline"
          label={chatStrings.addPhoto}
          disabled={denied || !hasRoom}
          onPress={online ? add : () => toast(chatStrings.photoNeedsNetwork, { kind: 'info' })}
        />
        <Well flex padX={6}>
          <Box
            multiline
            aria-label={chatStrings.message}
            placeholder={chatStrings.placeholder}
            value={draft.text}
            onChangeText={(typed) => form.setValue('text', typed)}
          />
        </Well>
        <IconButton variant="filled" icon="send" label={chatStrings.send} disabled={!ready} onPress={send} />
      </Row>
    </FooterBar>
  );
}

const Well = styled(Row)`
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.well};
`;

const Box = styled(Input)`
  max-height: 132px;
  padding-top: 10px;
  padding-bottom: 10px;
`;
