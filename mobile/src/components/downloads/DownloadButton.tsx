import { mediaIdOf } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { Downloadable } from '../../services/downloads/downloads';
import { isActive, selectDownload } from '../../store/slices/downloads';
import { downloadStrings as text } from '../../strings/downloads';
import { Button, type ButtonProps, Column, IconButton, Row, Text, useCramped } from '../common';
import { DownloadProgress } from './DownloadProgress';
import { ProgressRing } from './ProgressRing';
import { useDownloadActions } from './useDownloadActions';

interface Props extends Pick<ButtonProps, 'variant' | 'flex'> {
  item: Downloadable;
  /** A round button for a card, which should itself show the size. */
  compact?: boolean;
  /** For half a row: it has no icon and, where a line holds few words, leaves the size to the screen. */
  brief?: boolean;
}

/** Starts a download, then shows it running, and then opens it. */
export function DownloadButton({ item, compact, brief, variant = 'tinted', flex }: Props): ReactElement {
  const download = useAppSelector((state) => selectDownload(state, mediaIdOf(item.fileUrl)));
  const actions = useDownloadActions();
  const cramped = useCramped();
  const { title, fileBytes } = item;

  if (download?.state === 'done') {
    const open = (): Promise<void> => actions.open(download);
    return compact ? (
      <IconButton icon="checkmark-circle" tone="emerald" label={text.openOf(title)} onPress={open} />
    ) : (
      <Button
        flex={flex}
        variant={variant}
        hue="emerald"
        icon="checkmark-circle"
        label={text.open}
        spokenLabel={text.openOf(title)}
        onPress={open}
      />
    );
  }

  if (download && isActive(download)) {
    const cancel = { label: text.cancelOf(title), onPress: () => actions.remove(download) };
    return compact ? (
      <ProgressRing download={download} {...cancel} />
    ) : (
      <Row flex={flex} gap={4}>
        <Column flex>
          <DownloadProgress download={download} />
        </Column>
        <IconButton icon="close" {...cancel} />
      </Row>
    );
  }

  const label = text.downloadOf(title, fileBytes);
  const start = (): Promise<void> => actions.start(item, { showsFailure: !compact });
  if (compact)
    return (
      <IconButton
        icon={download ? 'refresh' : 'download-outline'}
        variant="filled"
        label={label}
        onPress={start}
      />
    );
  return (
    <Column flex={flex} gap={6}>
      {download?.failure && (
        <Text variant="caption" tone="red" role="alert">
          {text.failures[download.failure]}
        </Text>
      )}
      <Button
        variant={variant}
        icon={brief ? undefined : 'download-outline'}
        label={brief && cramped ? text.download : text.downloadSized(fileBytes)}
        spokenLabel={label}
        onPress={start}
      />
    </Column>
  );
}
