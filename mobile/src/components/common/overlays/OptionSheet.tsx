import { foldKey, matchesQuery } from '@pargar/persian';
import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { radius } from '../../../theme';
import { Icon } from '../base/Icon';
import { Column } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import type { Option, OptionValue } from '../controls/Chip';
import { SearchField } from '../fields/SearchField';
import { EmptyState } from '../states/EmptyState';
import { Sheet, type SheetProps } from './Sheet';

const LONGEST_UNSEARCHED = 10;

const marks = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface OptionRowProps extends Omit<Option, 'value'> {
  selected: boolean;
  /** One of several that can be ticked together. */
  multiple?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  hint,
  icon,
  count,
  selected,
  multiple,
  onPress,
}: OptionRowProps): ReactElement {
  const role = multiple ? 'checkbox' : 'radio';
  const tone = selected ? 'blue' : 'muted';
  return (
    <Line role={role} aria-checked={selected} haptic="select" onPress={onPress} $selected={selected}>
      {icon && <Icon name={icon} tone={tone} />}
      <Column flex>
        <Text weight={selected ? 'bold' : 'regular'} tone={selected ? 'blue' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" tone={tone}>
            {hint}
          </Text>
        ) : null}
      </Column>
      {count !== undefined && (
        <Text variant="caption" tone={tone}>
          {count}
        </Text>
      )}
      <Icon name={marks[role][selected ? 'on' : 'off']} size={22} tone={tone} />
    </Line>
  );
}

export function NoMatch(): ReactElement {
  return (
    <EmptyState icon="search-outline" hue="grey" title={kitStrings.noMatch} hint={kitStrings.noMatchHint} />
  );
}

interface OptionSheetProps<V extends OptionValue> extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  options: readonly Option<V>[];
  value: V | null | undefined;
  onChange: (value: NoInfer<V>) => void;
  /** Offers to take the choice back. */
  onClear?: () => void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<V extends OptionValue>({
  options,
  value,
  onChange,
  onClear,
  onClose,
  ...sheet
}: OptionSheetProps<V>): ReactElement {
  const [query, setQuery] = useState('');
  const searchable = options.length > LONGEST_UNSEARCHED;
  const typed = foldKey(query);
  const matches = (text: string): boolean => foldKey(text).includes(typed) || matchesQuery(query, text);
  const shown = typed ? options.filter(({ label, hint = '' }) => matches(`${label} ${hint}`)) : options;

  function finish(change?: () => void): void {
    setQuery('');
    onClose();
    change?.();
  }

  return (
    <Sheet
      {...sheet}
      onClose={() => finish()}
      gap={2}
      tall={searchable}
      sticky={searchable && <SearchField value={query} onChange={setQuery} />}
      footer={
        onClear && <Button variant="secondary" label={kitStrings.clear} onPress={() => finish(onClear)} />
      }
    >
      {shown.map((option) => (
        <OptionRow
          key={String(option.value)}
          {...option}
          selected={option.value === value}
          onPress={() => finish(() => onChange(option.value))}
        />
      ))}
      {shown.length === 0 && <NoMatch />}
    </Sheet>
  );
}

const Line = styled(Tap)<{ $selected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin-inline: -8px;
  padding-inline: 12px;
  padding-block: 4px;
  border-radius: ${radius.tile}px;
  background-color: ${({ theme, $selected }) => ($selected ? theme.hues.blue.tint : theme.colors.card)};
`;
