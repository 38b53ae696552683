import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { layout, radius, type Hue } from '../../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { Text } from '../base/Text';
import { Button, LINK_PADDING, type Action } from '../controls/Button';
import { useCramped } from '../frame/room';

const icons: Partial<Record<Hue, IconName>> = {
  amber: 'warning-outline',
  red: 'alert-circle-outline',
  emerald: 'checkmark-circle-outline',
};

export interface NoticeProps {
  message: string;
  title?: string;
  /** Amber warns, red reports a failure, blue informs. */
  hue?: Hue;
  icon?: IconName;
  action?: Action;
  /** A thin strip from edge to edge, as the offline banner is. */
  banner?: boolean;
}

export function Notice({
  message,
  title,
  hue = 'amber',
  icon,
  action,
  banner = false,
}: NoticeProps): ReactElement {
  // Beside a long message, a button would squeeze it into a narrow column.
  const actionBelow = message.length > (useCramped() ? 40 : 66);
  const button = action && (
    <Column style={{ marginInline: -LINK_PADDING }}>
      <Button {...action} variant="link" hue={hue} />
    </Column>
  );
  return (
    <Box padX={banner ? layout.gutter : 12} $hue={hue} $banner={banner}>
      <Row gap={8}>
        <Icon name={icon ?? icons[hue] ?? 'information-circle-outline'} size={18} tone={hue} />
        <Column
          accessible
          role={hue === 'red' ? 'alert' : 'status'}
          aria-live="polite"
          flex
          padY={banner ? 6 : 10}
        >
          {title ? (
            <Text variant="label" weight="bold" tone={hue}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" tone={hue}>
            {message}
          </Text>
        </Column>
        {!actionBelow && button}
      </Row>
      {actionBelow && button && <Below justify="end">{button}</Below>}
    </Box>
  );
}

const Below = styled(Row)`
  margin-top: -12px;
`;

const Box = styled(Column)<{ $hue: Hue; $banner: boolean }>`
  background-color: ${({ theme, $hue }) => theme.hues[$hue].tint};
  border-color: ${({ theme, $hue }) => theme.hues[$hue].border};
  ${({ $banner }) => ($banner ? 'border-bottom-width: 1px;' : `border-width: 1px; border-radius: ${radius.tile}px;`)}
`;
