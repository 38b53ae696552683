import { nameOrUnnamed } from '@pargar/contract';
import { formatDateTime } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useDevice } from '../../device';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { messageLeftOutbox, messageQueued } from '../../store/slices/outbox';
import { chatStrings } from '../../strings/chat';
import { describeFailure, describeReason } from '../../strings/errors';
import { reportStrings } from '../../strings/reports';
import { profileStrings } from '../../strings/social';
import { ActionSheet, useToast } from '../common';
import { isSent, type ThreadMessage } from './threadRows';

function describeState(message: ThreadMessage): string {
  if (isSent(message)) return formatDateTime(message.sentAt);
  if (!message.refusal) return chatStrings.marks.queued;
  const [reason] = Object.values(message.refusal.fields ?? {});
  return reason ? describeReason(reason) : describeFailure(message.refusal);
}

export function MessageMenu({
  message,
  onClose,
  onReport,
}: {
  message: ThreadMessage;
  onClose: () => void;
  /** Left out for the user's own message. */
  onReport?: (messageId: string) => void;
}): ReactElement {
  const { clipboard } = useDevice();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const navigation = useAppNavigation();
  const { text } = message;
  const unsent = !isSent(message) && message;

  return (
    <ActionSheet
      open
      onClose={onClose}
      title={chatStrings.message}
      subtitle={describeState(message)}
      actions={[
        unsent &&
          unsent.refusal && {
            label: chatStrings.resend,
            icon: 'refresh',
            onPress: () => dispatch(messageQueued(unsent)),
          },
        text !== null && {
          label: chatStrings.copy,
          icon: 'copy-outline',
          onPress: () => clipboard.write(text).then(() => toast(chatStrings.copied)),
        },
        onReport &&
          isSent(message) && {
            label: profileStrings.of(nameOrUnnamed(message.senderName)),
            icon: 'person-outline',
            onPress: () => navigation.navigate('Profile', { id: message.senderId }),
          },
        onReport &&
          isSent(message) && {
            label: reportStrings.report('message'),
            icon: 'flag-outline',
            destructive: true,
            onPress: () => onReport(message.id),
          },
        unsent && {
          label: chatStrings.discard,
          icon: 'trash-outline',
          destructive: true,
          onPress: () => dispatch(messageLeftOutbox(unsent.clientId)),
        },
      ]}
    />
  );
}
