import { nameOrUnnamed } from '@pargar/contract';
import { formatTime } from '@pargar/persian';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useMediaUrl } from '../../hooks/useServices';
import { chatStrings } from '../../strings/chat';
import { radius } from '../../theme';
import { Column, Icon, Picture, Row, Tap, Text } from '../common';
import { hueOf } from './conversationLooks';
import { isSent, type ThreadMessage, type ThreadRow } from './threadRows';

const PHOTO_WIDTH = 216;
const TAIL = 4;

function ratioOf(message: ThreadMessage): number {
  const ratio = isSent(message) && message.width && message.height ? message.width / message.height : 4 / 3;
  return Math.min(Math.max(ratio, 3 / 4), 2);
}

function Mark({ message, own }: Pick<ThreadRow, 'message' | 'own'>): ReactElement {
  if (isSent(message)) {
    return (
      <>
        <Text variant="caption" tone={own ? 'onFill' : 'grey'}>
          {formatTime(message.sentAt)}
        </Text>
        {own && (
          <Row role="img" aria-label={chatStrings.marks.sent}>
            <Icon name="checkmark" size={15} tone="onFill" />
          </Row>
        )}
      </>
    );
  }
  const tone = message.refusal ? 'red' : 'blue';
  return (
    <>
      <Text variant="caption" tone={tone}>
        {chatStrings.marks[message.refusal ? 'failed' : 'queued']}
      </Text>
      <Icon name={message.refusal ? 'alert-circle' : 'time-outline'} size={15} tone={tone} />
    </>
  );
}

interface BubbleProps extends Pick<ThreadRow, 'message' | 'own'> {
  named: boolean;
  onOpenPhoto: (url: string) => void;
  onMenu: () => void;
}

export function Bubble({ message, own, named, onOpenPhoto, onMenu }: BubbleProps): ReactElement {
  const { text, mediaUrl } = message;
  const thumb = useMediaUrl(message.thumbUrl);
  const sent = isSent(message);
  const look = sent ? (own ? 'own' : 'other') : message.refusal ? 'failed' : 'queued';

  return (
    <Ground
      $look={look}
      onPress={sent && mediaUrl ? () => onOpenPhoto(mediaUrl) : onMenu}
      onLongPress={onMenu}
    >
      {named && sent && (
        <Column padX={8} padY={2}>
          <Text variant="label" tone={hueOf(message.senderId)} numberOfLines={1}>
            {nameOrUnnamed(message.senderName)}
          </Text>
        </Column>
      )}
      {mediaUrl ? (
        <Picture uri={thumb} label={chatStrings.photo} width={PHOTO_WIDTH} ratio={ratioOf(message)} />
      ) : null}
      <Words wrap align="end" padX={8} padY={4} $underPhoto={mediaUrl !== null}>
        {text ? <Text tone={look === 'own' ? 'onFill' : 'text'}>{text}</Text> : null}
        <Corner gap={2} justify="end">
          <Mark message={message} own={own} />
        </Corner>
      </Words>
    </Ground>
  );
}

// One's own messages are on the right, as in the messengers that Iranians use.
const Ground = styled(Tap)<{ $look: 'own' | 'other' | 'queued' | 'failed' }>`
  max-width: 84%;
  padding: 4px;
  align-self: ${({ $look }) => ($look === 'other' ? 'flex-end' : 'flex-start')};
  border-top-start-radius: ${radius.card}px;
  border-top-end-radius: ${radius.card}px;
  border-bottom-start-radius: ${({ $look }) => ($look === 'other' ? radius.card : TAIL)}px;
  border-bottom-end-radius: ${({ $look }) => ($look === 'other' ? TAIL : radius.card)}px;
  background-color: ${({ theme: { colors, hues }, $look }) =>
    ({ own: hues.blue.fill, other: colors.well, queued: hues.blue.tint, failed: hues.red.tint })[$look]};
`;

const Words = styled(Row)<{ $underPhoto: boolean }>`
  column-gap: 10px;
  ${({ $underPhoto }) => $underPhoto && `width: ${PHOTO_WIDTH}px;`}
`;

const Corner = styled(Row)`
  flex-grow: 1;
`;
