import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { radius, type GradientName } from '../../../theme';
import { Gradient } from '../base/Gradient';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';

interface FeatureBannerProps {
  /** The pill above the title. */
  tag?: string;
  title: string;
  subtitle?: string;
  gradient?: GradientName;
  onPress?: () => void;
}

export function FeatureBanner({
  tag,
  title,
  subtitle,
  gradient = 'figure',
  onPress,
}: FeatureBannerProps): ReactElement {
  const banner = (
    <Panel name={gradient}>
      <Disc style={{ width: 160, height: 160, top: -52, insetInlineEnd: -44 }} />
      <Disc style={{ width: 70, height: 70, bottom: -24, insetInlineEnd: 76 }} />
      {tag ? (
        <Pill>
          <Text variant="caption" weight="bold" tone="onFill">
            {tag}
          </Text>
        </Pill>
      ) : null}
      <Title variant="title" tone="onFill">
        {title}
      </Title>
      {subtitle ? (
        <Text variant="secondary" tone="onFill">
          {subtitle}
        </Text>
      ) : null}
    </Panel>
  );
  return onPress ? <Tap onPress={onPress}>{banner}</Tap> : banner;
}

const Panel = styled(Gradient)`
  min-height: 120px;
  justify-content: center;
  gap: 2px;
  padding-inline: 20px;
  padding-block: 16px;
  border-radius: ${radius.panel}px;
`;

const Disc = styled(View)`
  position: absolute;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.glint};
`;

const Pill = styled(View)`
  align-self: flex-start;
  padding-inline: 10px;
  padding-block: 1px;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.shade};
`;

const Title = styled(Text)`
  font-size: 26px;
  line-height: 42px;
`;
