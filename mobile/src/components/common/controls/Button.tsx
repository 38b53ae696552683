import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import {
  layout,
  radius,
  useTheme,
  type AppTheme,
  type GradientName,
  type Hue,
  type Tone,
} from '../../../theme';
import { Gradient } from '../base/Gradient';
import { Icon, Spinner, type IconName } from '../base/Icon';
import { Column } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import { useCramped } from '../frame/room';

/** A labelled thing to do, as notices, toasts and section titles offer. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'outline' | 'link' | 'danger';

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  hue?: Hue;
  gradient?: GradientName;
  small?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button and says why, above it. */
  disabledReason?: string;
  /** Takes the free space of its Row. */
  flex?: boolean;
  /** For a screen reader, where the label alone does not name the item acted on. */
  spokenLabel?: string;
}

/** A row that ends in a link takes this back, so that the link's words line up with the edge. */
export const LINK_PADDING = 10;

interface Paint {
  ground: string;
  edge?: string;
  tone: Tone;
}

function paintOf({ colors, hues }: AppTheme, variant: ButtonVariant, hue: Hue): Paint {
  switch (variant) {
    case 'primary':
      return { ground: hues[hue].fill, tone: 'onFill' };
    case 'danger':
      return { ground: hues.red.fill, tone: 'onFill' };
    case 'secondary':
      return { ground: colors.well, tone: 'text' };
    case 'tinted':
      return { ground: hues[hue].tint, tone: hue };
    case 'outline':
      return { ground: 'transparent', edge: hues[hue].text, tone: hue };
    case 'link':
      return { ground: 'transparent', tone: hue };
  }
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', hue = 'blue', gradient, loading = false, disabledReason } = props;
  const paint = paintOf(useTheme(), variant, hue);
  // A button that shares a narrow row gives its icon's room to its words.
  const icon = useCramped() && props.flex ? undefined : props.icon;
  const link = variant === 'link';
  const small = props.small ?? link;
  return (
    <Column gap={6} flex={props.flex}>
      {disabledReason ? (
        <Text variant="caption" tone="muted" align="center">
          {disabledReason}
        </Text>
      ) : null}
      <Body
        aria-label={props.spokenLabel ?? label}
        aria-busy={loading}
        disabled={loading || props.disabled || Boolean(disabledReason)}
        haptic={paint.tone === 'onFill' ? 'commit' : undefined}
        onPress={props.onPress}
        style={loading && { opacity: 1 }}
        $paint={paint}
        $small={small}
        $link={link}
      >
        {gradient && <Gradient name={gradient} style={StyleSheet.absoluteFill} />}
        {loading ? (
          <Spinner tone={paint.tone} />
        ) : (
          icon && <Icon name={icon} size={small ? 16 : 18} tone={paint.tone} />
        )}
        <Text variant={small ? 'label' : 'row'} weight="bold" tone={paint.tone} align="center">
          {label}
        </Text>
      </Body>
    </Column>
  );
}

const Body = styled(Tap)<{ $paint: Paint; $small: boolean; $link: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $small }) => ($small ? 6 : 8)}px;
  min-height: ${({ $small }) => ($small ? layout.touch : 48)}px;
  padding-inline: ${({ $link }) => ($link ? LINK_PADDING : 14)}px;
  padding-block: 6px;
  overflow: hidden;
  border-radius: ${radius.control}px;
  background-color: ${({ $paint }) => $paint.ground};
  ${({ $paint }) => $paint.edge && `border: 1.5px solid ${$paint.edge};`}
`;
