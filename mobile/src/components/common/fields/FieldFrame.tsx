import type { ReactElement, ReactNode } from 'react';
import { kitStrings } from '../../../strings/kit';
import { Column, Row } from '../base/Layout';
import { Text } from '../base/Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a table's cell. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** Takes the free space of its Row. */
  flex?: boolean;
}

interface FieldFrameProps extends FieldProps {
  labelAtEnd?: boolean;
  /** At the end of the hint's line. */
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above a control, and its hint or error beneath. */
export function FieldFrame({
  label,
  hideLabel,
  labelAtEnd,
  optional,
  hint,
  error,
  flex,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <Column gap={4} flex={flex}>
      {!hideLabel && (
        <Text variant="label" align={labelAtEnd ? 'end' : 'start'}>
          {label}
          {optional && <Text variant="caption" tone="muted">{` ${kitStrings.optional}`}</Text>}
        </Text>
      )}
      {children}
      {error || hint || counter ? (
        <Row aria-live={error ? 'polite' : 'off'} gap={8} align="start">
          <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'red' : 'muted'} flex>
            {error || hint}
          </Text>
          {counter}
        </Row>
      ) : null}
    </Column>
  );
}
