import { itemLink } from '@pargar/contract';
import { formatBytes } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useAppSelector } from '../../hooks/useStore';
import { type Download, isActive } from '../../store/slices/downloads';
import { selectPlace } from '../../store/slices/reading';
import { downloadStrings as text } from '../../strings/downloads';
import { readerStrings } from '../../strings/reader';
import { Button, IconButton, ListCard, type ListCardProps } from '../common';
import { DownloadProgress } from './DownloadProgress';
import { useDownloadActions } from './useDownloadActions';

const LOOKS: Record<Download['itemType'], Pick<ListCardProps, 'icon' | 'hue'>> = {
  material: { icon: 'document-text-outline', hue: 'blue' },
  magazine: { icon: 'newspaper-outline', hue: 'amber' },
  submission: { icon: 'cloud-upload-outline', hue: 'grey' },
  product: { icon: 'bag-check-outline', hue: 'emerald' },
  service: { icon: 'briefcase-outline', hue: 'orange' },
  cv: { icon: 'person-outline', hue: 'grey' },
};

export function DownloadCard({ download }: { download: Download }): ReactElement {
  const { id, title, itemType, bytes, state, failure } = download;
  const place = useAppSelector((root) => selectPlace(root, id));
  const actions = useDownloadActions();
  const openLink = useOpenLink();
  const done = state === 'done';
  return (
    <ListCard
      {...LOOKS[itemType]}
      title={title}
      facts={[
        text.itemTypes[itemType],
        formatBytes(bytes),
        done && place && readerStrings.place(place.page, place.pages),
      ]}
      onPress={done ? () => actions.open(download) : undefined}
      action={
        <IconButton
          icon={isActive(download) ? 'close' : 'trash-outline'}
          label={isActive(download) ? text.cancelOf(title) : text.removeOf(title)}
          onPress={() => actions.remove(download)}
        />
      }
    >
      {!done && <DownloadProgress download={download} />}
      {failure === 'gone' && (itemType === 'material' || itemType === 'magazine') && (
        <Button
          small
          label={text.seeItem(text.itemTypes[itemType])}
          onPress={() => openLink(itemLink(itemType, download.itemId))}
        />
      )}
      {failure && (
        <Button
          small
          variant="tinted"
          icon="refresh"
          label={text.retry}
          spokenLabel={text.retryOf(title)}
          onPress={() => actions.retry(download)}
        />
      )}
    </ListCard>
  );
}
