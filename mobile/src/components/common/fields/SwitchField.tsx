import type { ReactElement } from 'react';
import { Column, Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import { Toggle } from '../controls/Toggle';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface SwitchFieldProps extends FieldProps {
  value: boolean | null | undefined;
  onChange: (value: boolean) => void;
}

export function SwitchField({ value, onChange, hint, ...field }: SwitchFieldProps): ReactElement {
  return (
    <FieldFrame {...field} hideLabel>
      <Tap
        role="switch"
        aria-label={field.label}
        accessibilityHint={hint}
        aria-checked={Boolean(value)}
        haptic="select"
        disabled={field.disabled}
        onPress={() => onChange(!value)}
      >
        <Row gap={12}>
          <Column flex>
            <Text variant="strong">{field.label}</Text>
            {hint ? (
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            ) : null}
          </Column>
          <Toggle on={Boolean(value)} />
        </Row>
      </Tap>
    </FieldFrame>
  );
}
