import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { radius } from '../../../theme';
import { Icon } from '../base/Icon';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import type { Option, OptionValue } from './Chip';

interface SegmentsProps<V extends OptionValue> {
  options: readonly Option<V>[];
  value: V;
  onChange: (value: NoInfer<V>) => void;
  /** Names the group for a screen reader. */
  label?: string;
}

export function Segments<V extends OptionValue>({
  options,
  value,
  onChange,
  label,
}: SegmentsProps<V>): ReactElement {
  return (
    <Track role="tablist" aria-label={label}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'onFill' : 'muted';
        return (
          <Cell
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            haptic="select"
            onPress={() => onChange(option.value)}
          >
            <Face $selected={selected}>
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {option.label}
                {option.count === undefined ? null : [' (', option.count, ')']}
              </Text>
            </Face>
          </Cell>
        );
      })}
    </Track>
  );
}

const Track = styled(View)`
  flex-direction: row;
  padding-inline: 4px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.well};
`;

const Cell = styled(Tap)`
  flex: 1 1 auto;
  padding-block: 4px;
`;

const Face = styled(View)<{ $selected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding-inline: 6px;
  border-radius: ${radius.badge}px;
  background-color: ${({ theme, $selected }) => ($selected ? theme.hues.blue.fill : theme.colors.well)};
`;
