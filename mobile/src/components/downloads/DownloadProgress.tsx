import type { ReactElement } from 'react';
import { useAppSelector, useOnline } from '../../hooks/useStore';
import { selectReceivedBytes } from '../../store/slices/downloadProgress';
import type { Download } from '../../store/slices/downloads';
import { downloadStrings as text } from '../../strings/downloads';
import { Column, joinFacts, ProgressBar, Text } from '../common';

/** How far an unfinished download has got, and what holds it up. */
export function DownloadProgress({ download }: { download: Download }): ReactElement {
  const { id, bytes, state, failure } = download;
  const received = useAppSelector((root) => selectReceivedBytes(root, id));
  const online = useOnline();
  const delay = online ? state === 'queued' && text.queued : text.waiting;
  return (
    <Column gap={4}>
      <ProgressBar
        value={received / bytes}
        label={text.running(received / bytes)}
        hue={failure ? 'red' : online ? 'blue' : 'amber'}
      />
      <Text variant="caption" tone={failure ? 'red' : 'muted'}>
        {failure ? text.failures[failure] : joinFacts([delay, text.received(received, bytes)])}
      </Text>
    </Column>
  );
}
