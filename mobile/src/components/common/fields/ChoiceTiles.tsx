import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { radius, type Hue } from '../../../theme';
import { IconTile, type IconName } from '../base/Icon';
import { Column, Grid } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import type { Option } from '../controls/Chip';
import { FieldFrame } from './FieldFrame';
import type { ChoiceProps } from './SelectField';

export interface TileOption<V extends string> extends Option<V> {
  icon: IconName;
  hue: Hue;
}

interface ChoiceTilesProps<V extends string> extends Omit<ChoiceProps<V>, 'options'> {
  options: readonly TileOption<V>[];
}

/** One of many options that are found by their icon, two to a row. */
export function ChoiceTiles<V extends string>({
  options,
  value,
  onChange,
  onClear,
  ...field
}: ChoiceTilesProps<V>): ReactElement {
  return (
    <FieldFrame {...field}>
      <Column role="radiogroup" aria-label={field.label}>
        <Grid gap={8}>
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Tile
                key={option.value}
                role="radio"
                aria-checked={selected}
                haptic="select"
                disabled={field.disabled}
                onPress={selected && onClear ? onClear : () => onChange(option.value)}
                $selected={selected}
              >
                <IconTile
                  icon={selected ? 'checkmark-circle' : option.icon}
                  hue={selected ? 'blue' : option.hue}
                  size={34}
                />
                <Text variant="caption" weight="semibold" tone={selected ? 'blue' : 'text'} flex>
                  {option.label}
                </Text>
              </Tile>
            );
          })}
        </Grid>
      </Column>
    </FieldFrame>
  );
}

const Tile = styled(Tap)<{ $selected: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding-inline: 6px;
  padding-block: 3px;
  border-radius: ${radius.card}px;
  border: 1px solid ${({ theme, $selected }) => ($selected ? theme.hues.blue.text : theme.colors.border)};
  background-color: ${({ theme, $selected }) => ($selected ? theme.hues.blue.tint : theme.colors.card)};
`;
