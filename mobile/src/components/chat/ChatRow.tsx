import { type Conversation, nameOrUnnamed } from '@pargar/contract';
import { formatRelative } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { useAppSelector, useUser } from '../../hooks/useStore';
import { chatStrings, excerptOf } from '../../strings/chat';
import { Avatar, Card, Column, CountBubble, IconTile, Row, Tag, Text } from '../common';
import { hueOf, isBetweenTwo, nameOf, subjects } from './conversationLooks';

const FACE = 46;

function lastWords({ kind, lastMessage }: Conversation, userId?: string): string {
  if (!lastMessage) return chatStrings.noMessages.title;
  const excerpt = excerptOf(lastMessage);
  if (lastMessage.senderId === userId) return `${chatStrings.you}: ${excerpt}`;
  return isBetweenTwo(kind) ? excerpt : `${nameOrUnnamed(lastMessage.senderName)}: ${excerpt}`;
}

export function ChatRow({
  conversation,
  onPress,
}: {
  conversation: Conversation;
  onPress: () => void;
}): ReactElement {
  const { id, kind, title, peer, lastMessage, unread } = conversation;
  const user = useUser();
  const avatar = useMediaUrl(peer?.avatarUrl);
  const unsent = useAppSelector(({ outbox }) =>
    outbox.filter((message) => message.conversationId === id).pop(),
  );

  return (
    <Card pad={12} onPress={onPress}>
      <Row gap={12}>
        {isBetweenTwo(kind) ? (
          <Avatar name={peer?.displayName} uri={avatar} size={FACE} hue={peer ? hueOf(peer.id) : 'grey'} />
        ) : (
          <IconTile icon={subjects[kind].icon} hue={subjects[kind].hue} size={FACE} round />
        )}
        <Column flex gap={2}>
          <Row gap={8}>
            <Text variant="strong" weight={unread ? 'bold' : undefined} numberOfLines={1} flex>
              {nameOf(conversation)}
            </Text>
            {lastMessage && (
              <Text variant="caption" tone={unread ? 'blue' : 'muted'}>
                {formatRelative(lastMessage.sentAt, Math.max(Date.now(), Date.parse(lastMessage.sentAt)))}
              </Text>
            )}
          </Row>
          {kind === 'job' && title ? <Tag label={title} icon={subjects.job.icon} hue="blue" /> : null}
          <Row gap={8}>
            <Text variant="secondary" tone={unread ? 'text' : 'muted'} numberOfLines={1} flex>
              {unsent ? excerptOf(unsent) : lastWords(conversation, user?.id)}
            </Text>
            {unsent && (
              <Tag
                label={chatStrings.marks[unsent.refusal ? 'failed' : 'queued']}
                hue={unsent.refusal ? 'red' : 'amber'}
              />
            )}
            {unread > 0 && (
              <Row role="img" aria-label={chatStrings.unread(unread)}>
                <CountBubble count={unread} />
              </Row>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
