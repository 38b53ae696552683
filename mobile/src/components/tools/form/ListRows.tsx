import { inputSummary, isNumeric, readFields, type Columns, type FieldError } from '@pargar/calculators';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { styled } from 'styled-components/native';
import { toolStrings } from '../../../strings/tools';
import { layout } from '../../../theme';
import { Card, Column, Divider, Icon, IconButton, Row, Tap, Text, useCramped } from '../../common';
import { FieldSet, useShownFields } from './FieldSet';
import { NumericInput } from './NumericInput';

const TITLE_WIDTH = 56;

interface RowProps {
  columns: Columns;
  path: string;
  title: string;
  invalid: boolean;
  onRemove: () => void;
}

function RemoveButton({ title, onRemove }: Pick<RowProps, 'title' | 'onRemove'>): ReactElement {
  return <IconButton icon="close-circle-outline" label={toolStrings.form.remove(title)} onPress={onRemove} />;
}

export function GridHeadings({ columns }: { columns: Columns }): ReactElement {
  const Line = useCramped() ? Row : Headings;
  return (
    <Line gap={6} aria-hidden>
      {Object.values(columns).map(({ label }) => (
        <Text key={label} variant="caption" tone="muted" flex>
          {label}
        </Text>
      ))}
    </Line>
  );
}

/** One or two numbers on a line. Where room is short, two get a line of their own under the title. */
export function GridRow({ columns, path, title, onRemove }: RowProps): ReactElement {
  const stacked = useCramped() && Object.keys(columns).length > 1;
  const cells = (
    <Row flex={!stacked} gap={6} align="start">
      {Object.entries(columns).map(([name, spec]) => (
        <Column key={name} flex>
          {isNumeric(spec) && (
            <NumericInput spec={spec} path={`${path}.${name}`} cellLabel={`${spec.label}، ${title}`} />
          )}
        </Column>
      ))}
    </Row>
  );
  return (
    <Column>
      <Row align="start">
        <GridTitle flex={stacked} justify="center">
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </GridTitle>
        {!stacked && cells}
        <RemoveButton title={title} onRemove={onRemove} />
      </Row>
      {stacked && cells}
    </Column>
  );
}

/** A small form, folded to one line when it arrives complete. */
export function CardRow({ columns, path, title, invalid, onRemove }: RowProps): ReactElement {
  const entries = useWatch({ name: path }) ?? {};
  const shown = useShownFields(columns, `${path}.`);
  const [open, setOpen] = useState(() => {
    const missing: FieldError[] = [];
    readFields(columns, entries, missing);
    return missing.length > 0;
  });
  if (invalid && !open) setOpen(true);

  // A row goes by what its first column names, where that is a word.
  const [first] = shown;
  const naming = first && !isNumeric(first[1]) ? first : undefined;
  const name = naming ? inputSummary(Object.fromEntries([naming]), entries) : '';
  const details = inputSummary(columns, naming ? { ...entries, [naming[0]]: '' } : entries);

  return (
    <Card pad={0} gap={0} role="group" aria-label={title}>
      <Row>
        <Opener aria-expanded={open} onPress={() => setOpen(!open)}>
          <Row gap={8} padY={8}>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
            <Column flex>
              <Text variant="label">{name || title}</Text>
              {!open && (
                <Text variant="caption" tone="muted" numberOfLines={2}>
                  {details}
                </Text>
              )}
            </Column>
          </Row>
        </Opener>
        <RemoveButton title={title} onRemove={onRemove} />
      </Row>
      {open && (
        <>
          <Divider />
          <Column pad={12}>
            <FieldSet fields={columns} shown={shown} prefix={`${path}.`} />
          </Column>
        </>
      )}
    </Card>
  );
}

const Headings = styled(Row)`
  padding-inline-start: ${TITLE_WIDTH}px;
  padding-inline-end: ${layout.touch}px;
`;

const GridTitle = styled(Column)`
  width: ${TITLE_WIDTH}px;
  min-height: 46px;
`;

const Opener = styled(Tap)`
  flex: 1;
  padding-inline-start: 12px;
`;
