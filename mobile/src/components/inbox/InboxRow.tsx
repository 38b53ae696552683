import type { InboxItem } from '@pargar/contract';
import { formatRelative } from '@pargar/persian';
import type { ReactElement } from 'react';
import { inboxStrings } from '../../strings/inbox';
import { describeEvent } from '../../strings/inboxEvents';
import { Card, Column, Icon, IconTile, Row, Text } from '../common';

export function InboxRow({
  item,
  onOpen,
}: {
  item: InboxItem;
  onOpen: (link: string) => void;
}): ReactElement {
  const { title, body, link, icon, hue } = describeEvent(item.event);
  return (
    <Card pad={12} hue={item.read ? undefined : 'blue'} onPress={() => onOpen(link)}>
      <Row gap={12} align="start">
        <IconTile icon={icon} hue={hue} size={42} />
        <Column flex gap={2}>
          <Row gap={8}>
            <Text variant="strong" weight={item.read ? undefined : 'bold'} flex>
              {title}
            </Text>
            {!item.read && (
              <Row role="img" aria-label={inboxStrings.unread}>
                <Icon name="ellipse" size={10} tone="blue" />
              </Row>
            )}
          </Row>
          <Text variant="secondary" tone="grey" numberOfLines={4}>
            {body}
          </Text>
          <Text variant="caption" tone="grey">
            {formatRelative(item.createdAt, Math.max(Date.now(), Date.parse(item.createdAt)))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
