import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { radius } from '../../../theme';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';

interface FieldKeyProps {
  label: string;
  spokenLabel: string;
  /** Adds the chevron of a picker, as for a unit. */
  opens?: boolean;
  onPress: () => void;
}

/** A small button inside a field's box. */
export function FieldKey({ label, spokenLabel, opens, onPress }: FieldKeyProps): ReactElement {
  return (
    <Area aria-label={spokenLabel} haptic="select" onPress={onPress}>
      <Face gap={4} padX={8} justify="center">
        <Text variant="label" weight="bold" tone="blue" numberOfLines={1}>
          {label}
        </Text>
        {opens && <Icon name="chevron-down" size={13} tone="blue" />}
      </Face>
    </Area>
  );
}

const Area = styled(Tap)`
  max-width: 55%;
  padding-inline: 3px;
`;

const Face = styled(Row)`
  min-height: 30px;
  border-radius: ${radius.tag}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
