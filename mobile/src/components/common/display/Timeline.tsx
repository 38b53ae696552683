import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import type { Hue } from '../../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { Text } from '../base/Text';
import { Card } from './Card';

export interface TimelineStep {
  label: string;
  /** A time, or a word on what happens in this step. */
  detail?: string;
  state: 'done' | 'current' | 'future' | 'failed';
}

const marks: Record<TimelineStep['state'], { hue: Hue; icon: IconName; size: number } | undefined> = {
  done: { hue: 'emerald', icon: 'checkmark', size: 16 },
  current: { hue: 'blue', icon: 'ellipse', size: 10 },
  failed: { hue: 'red', icon: 'close', size: 16 },
  future: undefined,
};

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  return (
    <Card role="list" pad={16} gap={0}>
      {steps.map(({ label, detail, state }, index) => {
        const mark = marks[state];
        const last = index === steps.length - 1;
        const spoken = [label, kitStrings.stepStates[state], detail].filter(Boolean).join('، ');
        return (
          <Row key={index} accessible role="listitem" aria-label={spoken} gap={12} align="stretch">
            <Column align="center">
              <Circle $hue={mark?.hue}>
                {mark && <Icon name={mark.icon} size={mark.size} tone="onFill" />}
              </Circle>
              {!last && <Thread $done={state === 'done'} />}
            </Column>
            <Words $last={last}>
              <Text
                variant="strong"
                tone={state === 'future' ? 'muted' : state === 'failed' ? 'red' : 'text'}
              >
                {label}
              </Text>
              {detail ? (
                <Text variant="caption" tone="muted">
                  {detail}
                </Text>
              ) : null}
            </Words>
          </Row>
        );
      })}
    </Card>
  );
}

const Circle = styled(View)<{ $hue?: Hue }>`
  width: 28px;
  height: 28px;
  border-radius: 14px;
  align-items: center;
  justify-content: center;
  ${({ theme, $hue }) => ($hue ? `background-color: ${theme.hues[$hue].fill};` : `border: 1.5px solid ${theme.colors.outline};`)}
`;

const Thread = styled(View)<{ $done: boolean }>`
  flex-grow: 1;
  width: 2px;
  min-height: 24px;
  background-color: ${({ theme, $done }) => ($done ? theme.hues.emerald.fill : theme.colors.border)};
`;

const Words = styled(View)<{ $last: boolean }>`
  flex: 1;
  padding-top: 2px;
  padding-bottom: ${({ $last }) => ($last ? 0 : 12)}px;
`;
