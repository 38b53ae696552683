import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { radius, type AppTheme, type Tone } from '../../../theme';
import { Icon, Spinner, type IconName } from '../base/Icon';
import { Tap } from '../base/Tap';

const faces = {
  plain: () => 'width: 32px; height: 32px;',
  filled: ({ hues }: AppTheme) =>
    `width: 34px; height: 34px; border-radius: 17px; background-color: ${hues.blue.fill};`,
  outlined: ({ colors }: AppTheme) =>
    `width: 42px; height: 42px; border-radius: ${radius.control}px; border: 1px solid ${colors.border}; background-color: ${colors.card};`,
  /** As tall as a Button, to stand beside one. */
  well: ({ colors }: AppTheme) =>
    `width: 48px; height: 48px; border-radius: ${radius.control}px; background-color: ${colors.well};`,
};

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof faces;
  tone?: Tone;
  /** Marks something unread. */
  dot?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'plain', dot, loading, disabled } = props;
  const tone = props.tone ?? (variant === 'filled' ? 'onFill' : variant === 'plain' ? 'muted' : 'text');
  return (
    <Area
      aria-label={dot ? kitStrings.hasNews(label) : label}
      disabled={disabled || loading}
      onPress={onPress}
    >
      <Face $variant={variant}>
        {loading ? (
          <Spinner tone={tone} />
        ) : (
          <Icon name={icon} size={variant === 'filled' ? 18 : 21} tone={tone} />
        )}
        {dot && <Dot />}
      </Face>
    </Area>
  );
}

const Area = styled(Tap)`
  align-items: center;
`;

const Face = styled(View)<{ $variant: keyof typeof faces }>`
  align-items: center;
  justify-content: center;
  ${({ theme, $variant }) => faces[$variant](theme)}
`;

/** Sits on the top end corner of its parent. */
export const Dot = styled(View)`
  position: absolute;
  top: 1px;
  inset-inline-end: 1px;
  width: 12px;
  height: 12px;
  border-radius: 6px;
  border: 2px solid ${({ theme }) => theme.colors.page};
  background-color: ${({ theme }) => theme.hues.red.base};
`;
