import { formatRelative } from '@pargar/persian';
import type { ReactElement } from 'react';
import { kitStrings } from '../../../strings/kit';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Text } from '../base/Text';
import { Notice } from '../display/Notice';
import type { RemoteState } from './remoteState';

type FreshnessProps = Pick<RemoteState, 'error' | 'offline' | 'savedAt' | 'refresh'>;

export function mayBeStale({ error, offline, savedAt }: FreshnessProps): boolean {
  return offline ? savedAt !== undefined : Boolean(error);
}

/** Stands above data that could not be refreshed: its age when offline, otherwise the error. */
export function Freshness({ error, offline, savedAt, refresh }: FreshnessProps): ReactElement | null {
  if (!offline) {
    return error ? (
      <Notice hue="red" message={error} action={{ label: kitStrings.retry, onPress: refresh }} />
    ) : null;
  }
  if (savedAt === undefined) return null;
  return (
    <Row gap={6} justify="center">
      <Icon name="time-outline" size={14} tone="muted" />
      <Text variant="caption" tone="muted">
        {kitStrings.savedCopy(formatRelative(savedAt, Date.now()))}
      </Text>
    </Row>
  );
}
