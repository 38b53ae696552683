import type { MaterialSummary } from '@pargar/contract';
import { formatBytes } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { libraryStrings, materialStrings } from '../../strings/library';
import { ListCard } from '../common';
import { DownloadButton } from '../downloads/DownloadButton';
import { formatOf, materialIcons } from './materialLooks';

export function MaterialCard({ material }: { material: MaterialSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { id, type, pages } = material;
  return (
    <ListCard
      title={material.title}
      facts={[
        material.author,
        pages ? libraryStrings.pages(pages) : formatOf(material),
        formatBytes(material.fileBytes),
      ]}
      icon={materialIcons[type]}
      picture={useMediaUrl(material.thumbUrl) ?? null}
      tags={[{ label: materialStrings.types[type], hue: 'emerald' }, material.categoryName]}
      action={<DownloadButton compact item={{ ...material, itemId: id, itemType: 'material' }} />}
      onPress={() => navigation.navigate('Material', { id })}
    />
  );
}
