import type { Method } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { toolStrings } from '../../strings/tools';
import { radius } from '../../theme';
import { Collapsible, Column, Icon, Row, Text } from '../common';
import { Formula } from './result/Formula';

export function MethodPanel({ text, formulas = [], limits, source }: Method): ReactElement {
  return (
    <Collapsible title={toolStrings.result.method} icon="school-outline">
      {text.map((paragraph) => (
        <Text key={paragraph} variant="secondary">
          {paragraph}
        </Text>
      ))}
      {formulas.length > 0 && (
        <Board pad={12} gap={6}>
          {formulas.map((formula) => (
            <Formula key={formula}>{formula}</Formula>
          ))}
        </Board>
      )}
      <Column gap={6}>
        <Text role="heading" variant="label" weight="bold">
          {toolStrings.result.limits}
        </Text>
        {limits.map((limit) => (
          <Row key={limit} gap={6} align="start">
            <Column padY={2}>
              <Icon name="alert-circle-outline" size={16} tone="amber" />
            </Column>
            <Text variant="secondary" flex>
              {limit}
            </Text>
          </Row>
        ))}
      </Column>
      {source ? (
        <Text variant="caption" tone="muted">{`${toolStrings.result.source}: ${source}`}</Text>
      ) : null}
    </Collapsible>
  );
}

const Board = styled(Column)`
  border-radius: ${radius.tile}px;
  background-color: ${({ theme }) => theme.colors.well};
`;
