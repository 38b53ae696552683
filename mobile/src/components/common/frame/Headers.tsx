import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { layout } from '../../../theme';
import { Column, Row } from '../base/Layout';
import { Logo } from '../base/Logo';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import type { Action } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { Dot, IconButton } from '../controls/IconButton';
import { Avatar, type AvatarProps } from '../display/Picture';
import { useCramped } from './room';
import { useMeasured } from './useMeasured';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons at the end. */
  actions?: ReactNode;
}

/** The header of a pushed screen. Back leaves the screen unless `onBack` says otherwise. */
export function Header({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  const navigation = useContext(NavigationContext);
  const [actionsWidth, measureActions] = useMeasured('width');
  const longTitle = title.length > (useCramped() ? 14 : 24);
  return (
    <Bar pad={4}>
      <Row style={{ minWidth: Math.min(actionsWidth, 2 * layout.touch) }}>
        <IconButton
          icon="chevron-back"
          tone="text"
          label={kitStrings.back}
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      </Row>
      <Column flex>
        <Text
          role="heading"
          variant={subtitle || longTitle ? 'row' : 'header'}
          align="center"
          numberOfLines={subtitle ? 1 : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Actions onLayout={measureActions}>{actions}</Actions>
    </Bar>
  );
}

export function LargeHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  return (
    <Row gap={8} padX={layout.gutter} style={{ paddingTop: 12, paddingBottom: 4 }}>
      <Column flex>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

interface TabHeaderProps {
  /** The blue pill beside the logo. */
  pill?: Action;
  actions?: ReactNode;
  account: Pick<AvatarProps, 'name' | 'uri'> & { label: string; dot?: boolean; onPress: () => void };
}

/** The header of a tab's first screen. */
export function TabHeader({ pill, actions, account }: TabHeaderProps): ReactElement {
  // The pill's words matter more than the logo and the icon.
  const cramped = useCramped();
  return (
    <TabRootBar>
      <Row flex gap={8}>
        {!cramped && <Logo />}
        {pill && <Chip {...pill} icon={cramped ? undefined : pill.icon} tinted />}
      </Row>
      {actions}
      <AccountButton
        aria-label={account.dot ? kitStrings.hasNews(account.label) : account.label}
        onPress={account.onPress}
      >
        <View>
          <Avatar name={account.name} uri={account.uri} />
          {account.dot && <Dot />}
        </View>
      </AccountButton>
    </TabRootBar>
  );
}

const Bar = styled(Row)`
  min-height: 56px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;

const TabRootBar = styled(Bar)`
  padding-inline-start: ${layout.gutter}px;
  padding-inline-end: 12px;
`;

const Actions = styled(Row)`
  min-width: ${layout.touch}px;
`;

const AccountButton = styled(Tap)`
  align-items: center;
`;
