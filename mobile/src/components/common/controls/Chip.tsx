import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { radius, type Space } from '../../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Rail } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';

export type OptionValue = string | number | boolean | null;

/** One choice of a chip group, segments or a select. */
export interface Option<V extends OptionValue = string> {
  value: V;
  label: string;
  icon?: IconName;
  /** A second line in a sheet; it is searched too. */
  hint?: string;
  count?: number;
}

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that only acts. */
  selected?: boolean;
  /** Blue on a tint, as the pill in a tab's header. */
  tinted?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  count?: number;
  disabled?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  spokenLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, selected, tinted, icon, endIcon, count } = props;
  const role = props.role ?? (selected === undefined ? 'button' : 'checkbox');
  const tone = selected ? 'onFill' : tinted ? 'blue' : 'muted';
  return (
    <Area
      role={role}
      aria-label={props.spokenLabel}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      haptic="select"
      disabled={props.disabled}
      onPress={props.onPress}
    >
      <Pill $selected={selected} $tinted={tinted}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
          {count === undefined ? null : [' (', count, ')']}
        </Text>
        {endIcon && <Icon name={endIcon} size={15} tone={tone} />}
      </Pill>
    </Area>
  );
}

export function ChipRail({ bleed, children }: { bleed?: Space; children: ReactNode }): ReactElement {
  return (
    <Rail gap={8} bleed={bleed}>
      {children}
    </Rail>
  );
}

const Area = styled(Tap)`
  max-width: 100%;
`;

const Pill = styled(View)<{ $selected?: boolean; $tinted?: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding-inline: 14px;
  border-radius: ${radius.pill}px;
  border-width: 1px;
  ${({ theme: { colors, hues }, $selected, $tinted }) => {
    if ($selected) return `border-color: ${hues.blue.fill}; background-color: ${hues.blue.fill};`;
    if ($tinted) return `border-color: ${hues.blue.border}; background-color: ${hues.blue.tint};`;
    return `border-color: ${colors.border}; background-color: ${colors.card};`;
  }}
`;

/** Chips on as many lines as they need; their touch areas already space the lines. */
export const ChipWrap = styled(View)`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: 8px;
`;
