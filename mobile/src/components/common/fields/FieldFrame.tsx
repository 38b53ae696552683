import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, type View } from 'react-native';
import { kitStrings } from '../../../strings/kit';
import { Column, Row } from '../base/Layout';
import { Text } from '../base/Text';
import { RevealInScroll } from '../frame/reveal';
import type { InputHandle } from './Input';

export interface FieldProps {
  /** Its `focus` also scrolls the field into sight, which is how a form shows its first fault. */
  ref?: Ref<InputHandle>;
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
  /** The text box inside, where there is one. */
  box?: RefObject<InputHandle | null>;
  labelAtEnd?: boolean;
  /** At the end of the hint's line. */
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above a control, and its hint or error beneath. */
export function FieldFrame({
  ref,
  box,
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
  const reveal = useContext(RevealInScroll);
  const frame = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        if (box) box.current?.focus();
        else Keyboard.dismiss();
        if (frame.current) reveal(frame.current);
      },
    }),
    [box, reveal],
  );

  return (
    <Column ref={frame} gap={4} flex={flex}>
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
