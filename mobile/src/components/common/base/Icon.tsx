import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { radius, toneColor, useTheme, type Hue, type Tone } from '../../../theme';

export type IconName = IoniconsIconName;

const DIRECTIONAL = /^((chevron|arrow|caret)-(back|forward|undo|redo)|send|log-(in|out))/;
const mirrored = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative. Arrows are mirrored, so `chevron-forward` points onward in Persian. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  const color = toneColor(useTheme(), tone);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={DIRECTIONAL.test(name) ? mirrored : undefined}
    />
  );
}

interface IconTileProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, hue = 'blue', size = 40, round = false }: IconTileProps): ReactElement {
  return (
    <Tile $hue={hue} $size={size} $round={round}>
      <Icon name={icon} tone={hue} size={Math.round(size / 2)} />
    </Tile>
  );
}

export function Spinner({ tone = 'blue', large }: { tone?: Tone; large?: boolean }): ReactElement {
  const color = toneColor(useTheme(), tone);
  return <ActivityIndicator aria-label={kitStrings.loading} color={color} size={large ? 'large' : 'small'} />;
}

const Tile = styled(View)<{ $hue: Hue; $size: number; $round: boolean }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $round, $size }) => ($round ? radius.pill : $size > 68 ? radius.panel : radius.tile)}px;
  background-color: ${({ theme, $hue }) => theme.hues[$hue].tint};
  align-items: center;
  justify-content: center;
`;
