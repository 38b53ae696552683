import type { Amount } from '@pargar/calculators';
import { Fragment, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { toolStrings } from '../../strings/tools';
import { Card, Divider, Row, Tap, Text } from '../common';
import { upright } from './result/Formula';

interface AllUnitsProps {
  amounts: Amount[];
  chosen: string;
  onChoose: (unitId: string) => void;
}

export function AllUnits({ amounts, chosen, onChoose }: AllUnitsProps): ReactElement {
  return (
    <Card role="radiogroup" aria-label={toolStrings.converter.allUnits} gap={0} padY={2}>
      {amounts.map(({ unit, text }, index) => {
        const tone = unit.id === chosen ? 'blue' : 'text';
        return (
          <Fragment key={unit.id}>
            {index > 0 && <Divider />}
            <Tap
              role="radio"
              aria-checked={unit.id === chosen}
              haptic="select"
              onPress={() => onChoose(unit.id)}
            >
              <Row gap={12} padY={8}>
                <Text variant="secondary" tone={tone} flex>
                  {unit.name}
                  {!unit.traditional && (
                    <Text variant="caption" tone="muted">{` ${upright(unit.symbol)}`}</Text>
                  )}
                </Text>
                <Figure ltr weight="bold" tone={tone}>
                  {text}
                </Figure>
              </Row>
            </Tap>
          </Fragment>
        );
      })}
    </Card>
  );
}

const Figure = styled(Text)`
  flex-shrink: 0;
`;
