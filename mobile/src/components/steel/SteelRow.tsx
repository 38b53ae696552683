import type { SteelSection } from '@pargar/calculators';
import { formatNumber } from '@pargar/persian';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { radius } from '../../theme';
import { Card, Column, Icon, Row, Text, useCramped } from '../common';
import { SectionShape } from './SectionShape';

const SHAPE_HEIGHT = 26;

export function SteelRow({ section, onPress }: { section: SteelSection; onPress: () => void }): ReactElement {
  const cramped = useCramped();
  return (
    <Card pad={10} onPress={onPress}>
      <Row gap={10}>
        {!cramped && (
          <Tile align="center" justify="center">
            <SectionShape section={section} scale={SHAPE_HEIGHT / section.h} />
          </Tile>
        )}
        <Column flex>
          <Text variant="row" ltr>
            {section.name}
          </Text>
          <Text variant="caption" tone="muted">
            {section.spokenName}
          </Text>
        </Column>
        <Column align="end">
          <Text weight="bold" ltr>
            {formatNumber(section.mass)}
            <Text variant="caption" tone="muted">
              {' kg/m'}
            </Text>
          </Text>
          <Text variant="caption" tone="muted" ltr>{`Wx ${formatNumber(section.Wx)} cm³`}</Text>
        </Column>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Row>
    </Card>
  );
}

const Tile = styled(Column)`
  width: 44px;
  height: 44px;
  border-radius: ${radius.tile}px;
  background-color: ${({ theme }) => theme.hues.blue.tint};
`;
