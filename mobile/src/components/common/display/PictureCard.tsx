import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import type { Hue } from '../../../theme';
import type { IconName } from '../base/Icon';
import { Column } from '../base/Layout';
import { Tap } from '../base/Tap';
import { withLastNumber } from '../base/lineBreaks';
import { Text } from '../base/Text';
import { Tag, type BadgeProps } from './Badge';
import { cardSurface } from './Card';
import { Picture } from './Picture';

export interface PictureCardProps {
  title: string;
  subtitle?: string;
  picture?: string | null;
  icon?: IconName;
  hue?: Hue;
  /** The picture's width over its height; 3 / 4 for a cover. */
  ratio?: number;
  /** Set it in a Rail; in a grid the card fills its cell. */
  width?: number;
  tag?: BadgeProps;
  /** Blue: a price. */
  highlight?: string;
  /** Controls under the text, outside the card's own touch area. */
  footer?: ReactNode;
  onPress: () => void;
}

export function PictureCard(props: PictureCardProps): ReactElement {
  const {
    title,
    subtitle,
    picture,
    icon,
    hue,
    ratio = 4 / 3,
    width,
    tag,
    highlight,
    footer,
    onPress,
  } = props;
  return (
    <Frame style={width === undefined ? { flexGrow: 1 } : { width }}>
      <Body onPress={onPress}>
        <Picture uri={picture} icon={icon} hue={hue} ratio={ratio} radius={0} />
        <Column pad={10} gap={2}>
          <Text variant="label" numberOfLines={2}>
            {withLastNumber(title)}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
          {highlight ? (
            <Text weight="bold" tone="blue">
              {highlight}
            </Text>
          ) : null}
        </Column>
        {tag && (
          <Corner>
            <Tag {...tag} />
          </Corner>
        )}
      </Body>
      {footer ? <Footer>{footer}</Footer> : null}
    </Frame>
  );
}

const Frame = styled(View)<{ $hue?: Hue }>`
  ${cardSurface}
  overflow: hidden;
`;

const Body = styled(Tap)`
  flex-grow: 1;
  justify-content: flex-start;
`;

const Corner = styled(View)`
  position: absolute;
  top: 10px;
  inset-inline-start: 10px;
`;

const Footer = styled(View)`
  padding-inline: 10px;
  padding-bottom: 10px;
`;
