import type { ReactElement } from 'react';
import { chatStrings } from '../../strings/chat';
import { Column, Icon, IconTile, Notice, Row, Tap, Text, useKeyboardOpen } from '../common';
import { subjects } from './conversationLooks';

/** Heads a chat about a job ad. The warning stays when the keyboard leaves no room for the rest. */
export function AdStrip({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  return (
    <>
      {!useKeyboardOpen() && (
        <Tap role="link" onPress={onPress}>
          <Row gap={10} padX={16} padY={6}>
            <IconTile icon={subjects.job.icon} size={36} />
            <Column flex>
              <Text variant="caption" tone="muted">
                {chatStrings.about.job}
              </Text>
              <Text variant="label" numberOfLines={1}>
                {title}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Row>
        </Tap>
      )}
      <Notice banner icon="shield-outline" message={chatStrings.neverPay} />
    </>
  );
}
