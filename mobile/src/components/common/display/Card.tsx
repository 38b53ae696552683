import type { ReactElement } from 'react';
import { css, styled } from 'styled-components/native';
import { radius, type Hue } from '../../../theme';
import { Column, type StackProps } from '../base/Layout';
import { Tap } from '../base/Tap';

export interface CardProps extends StackProps {
  /** Tints the card. */
  hue?: Hue;
  onPress?: () => void;
}

/** A bordered Column. */
export function Card({ hue, onPress, pad = 14, gap = 8, ...rest }: CardProps): ReactElement {
  if (!onPress) return <StillCard {...rest} pad={pad} gap={gap} $hue={hue} />;
  const { flex, style, role = 'button', 'aria-label': label, ...content } = rest;
  return (
    <PressableCard role={role} aria-label={label} onPress={onPress} style={style} $hue={hue} $flex={flex}>
      <Column {...content} pad={pad} gap={gap} />
    </PressableCard>
  );
}

export const cardSurface = css<{ $hue?: Hue }>`
  border-radius: ${radius.card}px;
  border: 1px solid ${({ theme, $hue }) => ($hue ? theme.hues[$hue].border : theme.colors.border)};
  background-color: ${({ theme, $hue }) => ($hue ? theme.hues[$hue].tint : theme.colors.card)};
`;

const StillCard = styled(Column)<{ $hue?: Hue }>`
  ${cardSurface}
`;

const PressableCard = styled(Tap)<{ $hue?: Hue; $flex?: boolean }>`
  ${cardSurface}
  ${({ $flex }) => $flex && 'flex: 1;'}
`;
