import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { Icon, type IconName } from '../base/Icon';
import { Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import type { FieldProps } from './FieldFrame';
import { inputWell, type WellState } from './Input';

interface PickerBoxProps extends FieldProps {
  /** The choice that was made, in words. */
  text?: string;
  placeholder?: string;
  icon?: IconName;
  open: boolean;
  onPress: () => void;
}

/** The box of a field whose value is picked in a sheet. */
export function PickerBox({
  label,
  text,
  placeholder = kitStrings.choose,
  icon,
  error,
  disabled,
  open,
  onPress,
}: PickerBoxProps): ReactElement {
  return (
    <Box
      aria-label={`${label}: ${text ?? placeholder}`}
      aria-expanded={open}
      disabled={disabled}
      onPress={onPress}
      $focused={open}
      $invalid={Boolean(error)}
    >
      <Row flex gap={8} padX={8}>
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <Text variant="row" weight="regular" tone={text ? 'text' : 'muted'} numberOfLines={2} flex>
          {text ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Row>
    </Box>
  );
}

const Box = styled(Tap)<WellState>`
  ${inputWell}
`;
