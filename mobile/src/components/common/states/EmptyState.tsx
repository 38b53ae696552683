import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import type { Hue } from '../../../theme';
import { IconTile, type IconName } from '../base/Icon';
import { Column } from '../base/Layout';
import { Text } from '../base/Text';
import { Button, type Action } from '../controls/Button';

export interface EmptyStateProps {
  icon?: IconName;
  hue?: Hue;
  title: string;
  /** What to do next. A second sentence starts its own line. */
  hint?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon = 'file-tray-outline',
  hue,
  title,
  hint,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap={16} padX={16} padY={48}>
      <IconTile icon={icon} hue={hue} size={76} />
      <Words accessible role={hue === 'red' ? 'alert' : undefined} gap={4}>
        <Text variant="header" align="center">
          {title}
        </Text>
        {hint ? (
          <Text variant="secondary" tone="muted" align="center">
            {hint.replace('. ', '.\n')}
          </Text>
        ) : null}
      </Words>
      {action && (
        <Wide>
          <Button {...action} small />
        </Wide>
      )}
      {children}
    </Column>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  offline?: boolean;
  refused?: boolean;
  onRetry?: () => void;
}

export function ErrorState({
  title = kitStrings.loadFailed,
  message = kitStrings.loadFailedHint,
  offline,
  refused,
  onRetry,
}: ErrorStateProps): ReactElement {
  if (refused)
    return <EmptyState icon="lock-closed-outline" hue="grey" title={kitStrings.refused} hint={message} />;
  const retry: Action | undefined = onRetry && { label: kitStrings.retry, icon: 'refresh', onPress: onRetry };
  return offline ? (
    <EmptyState
      icon="cloud-offline-outline"
      hue="amber"
      title={kitStrings.offlineTitle}
      hint={kitStrings.offlineHint}
      action={retry}
    />
  ) : (
    <EmptyState icon="alert-circle-outline" hue="red" title={title} hint={message} action={retry} />
  );
}

const Wide = styled(Column)`
  min-width: 168px;
`;

const Words = styled(Column)`
  max-width: 300px;
`;
