import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import type { Hue } from '../../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { Text } from '../base/Text';
import { Card } from './Card';

interface OngoingStripProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  hue?: Hue;
  onPress: () => void;
  /** Under the title: a StatusBadge or a ProgressBar. */
  children?: ReactNode;
}

/** Something that the user left unfinished. */
export function OngoingStrip({
  icon,
  title,
  subtitle,
  hue = 'blue',
  onPress,
  children,
}: OngoingStripProps): ReactElement {
  return (
    <Card hue={hue} pad={12} onPress={onPress}>
      <Row gap={12}>
        <Disc>
          <Icon name={icon} size={22} tone={hue} />
        </Disc>
        <Column flex gap={2}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone={hue} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        <Icon name="chevron-forward" tone={hue} />
      </Row>
    </Card>
  );
}

const Disc = styled(View)`
  width: 44px;
  height: 44px;
  border-radius: 22px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.card};
`;
