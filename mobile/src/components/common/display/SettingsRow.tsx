import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import type { Hue } from '../../../theme';
import { Icon, IconTile, type IconName } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import { Toggle } from '../controls/Toggle';
import { CountBubble } from './Badge';
import { Card, cardSurface } from './Card';

export interface SettingsRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  count?: number;
  /** Something to read at the end of the row, such as a Tag. */
  end?: ReactNode;
  /** Makes the row lead somewhere, with a chevron. */
  onPress?: () => void;
  /** Makes the row a switch. */
  toggle?: { value: boolean; onChange: (value: boolean) => void };
  disabled?: boolean;
}

export function SettingsRow(props: SettingsRowProps): ReactElement {
  const { title, subtitle, icon, hue, count = 0, end, onPress, toggle, disabled } = props;
  const content = (
    <Row gap={12} padX={14} padY={12}>
      {icon && <IconTile icon={icon} hue={hue} />}
      <Column flex>
        <Text variant="row" weight="semibold">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {end}
      <CountBubble count={count} />
      {toggle ? (
        <Toggle on={toggle.value} />
      ) : (
        onPress && <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </Row>
  );
  if (toggle) {
    return (
      <Surface
        role="switch"
        aria-checked={toggle.value}
        haptic="select"
        disabled={disabled}
        onPress={() => toggle.onChange(!toggle.value)}
      >
        {content}
      </Surface>
    );
  }
  if (!onPress) return <Card pad={0}>{content}</Card>;
  return (
    <Surface disabled={disabled} onPress={onPress}>
      {content}
    </Surface>
  );
}

const Surface = styled(Tap)<{ $hue?: Hue }>`
  ${cardSurface}
`;
