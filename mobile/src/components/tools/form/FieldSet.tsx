import {
  isNumeric,
  isShown,
  isSigned,
  unitsOf,
  MAX_TEXT_LENGTH,
  type Field,
  type Fields,
  type ListField,
} from '@pargar/calculators';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Column, Form, Row, ROOM_FOR_PAIRS, useRoom } from '../../common';
import { ChoiceInput, isSmallChoice } from './ChoiceInput';
import { CoefficientsInput } from './CoefficientsInput';
import { NumericInput } from './NumericInput';

export type NamedField = [name: string, spec: Field];

/** Watches only the choices and switches that show or hide others, so that typing redraws one field. */
export function useShownFields(fields: Fields, prefix = ''): NamedField[] {
  const deciding = [...new Set(Object.values(fields).flatMap(({ when }) => Object.keys(when ?? {})))];
  const values = useWatch({ name: deciding.map((name) => prefix + name), exact: true });
  const entries = Object.fromEntries(deciding.map((name, index) => [name, values[index]]));
  return Object.entries(fields).filter(([name]) => isShown(fields, name, entries));
}

/** A ± key and a unit picker together fill half a line on most phones. */
const ROOM_FOR_TWO_KEYS = 400;

function inLines(shown: NamedField[], room: number): NamedField[][] {
  const isHalf = (spec: Field): boolean => {
    const twoKeys = isNumeric(spec) && isSigned(spec) && unitsOf(spec).length > 0;
    return spec.half === true && room >= (twoKeys ? ROOM_FOR_TWO_KEYS : ROOM_FOR_PAIRS);
  };
  const lines: NamedField[][] = [];
  for (const named of shown) {
    const line = lines[lines.length - 1];
    const pair = [...(line ?? []), named].map(([, spec]) => spec);
    if (line?.length === 1 && (pair.every(isHalf) || (room >= ROOM_FOR_PAIRS && pair.every(isSmallChoice))))
      line.push(named);
    else lines.push([named]);
  }
  return lines;
}

interface FieldSetProps {
  fields: Fields;
  shown: NamedField[];
  /** The path of a list row, with a final dot. */
  prefix?: string;
  /** Handed in, since a list's rows are field sets themselves. */
  renderList?: (spec: ListField, name: string) => ReactNode;
}

export function FieldSet({ fields, shown, prefix = '', renderList }: FieldSetProps): ReactElement {
  const { control } = useFormContext();
  const room = useRoom();

  function input([name, spec]: NamedField, alone: boolean): ReactNode {
    const path = prefix + name;
    const { label, hint } = spec;
    switch (spec.kind) {
      case 'choice':
        return (
          <ChoiceInput {...{ spec, name, fields, prefix }} heads={alone && path === Object.keys(fields)[0]} />
        );
      case 'switch':
        return <Form.Switch {...{ control, label, hint }} name={path} />;
      case 'text':
        return (
          <Form.Text
            {...{ control, label, hint }}
            name={path}
            optional={spec.optional}
            maxLength={MAX_TEXT_LENGTH}
          />
        );
      case 'coefficients':
        return <CoefficientsInput spec={spec} path={path} />;
      case 'list':
        return renderList?.(spec, name);
      default:
        return <NumericInput spec={spec} path={path} />;
    }
  }

  return (
    <Column gap={12}>
      {inLines(shown, room).map((line) => (
        <Row key={line[0]?.[0]} gap={10} align="start">
          {line.map((named) => (
            <Column key={named[0]} flex>
              {input(named, line.length === 1)}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
