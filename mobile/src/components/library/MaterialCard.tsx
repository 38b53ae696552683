import type { MaterialSummary } from '@pargar/contract';
import { formatBytes } from '@pargar/persian';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useMediaUrl } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { libraryStrings, materialStrings } from '../../strings/library';
import { radius } from '../../theme';
import { joinFacts, ListCard, Picture, Text } from '../common';
import { DownloadButton } from '../downloads/DownloadButton';
import { PAGE_RATIO } from './FirstPage';
import { formatOf, materialIcons } from './materialLooks';

export const MaterialCard = memo(function MaterialCard({
  material,
}: {
  material: MaterialSummary;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id, type, pages } = material;
  return (
    <ListCard
      title={material.title}
      facts={[material.author]}
      leading={
        <PageEdge>
          <Picture
            uri={useMediaUrl(material.thumbUrl)}
            icon={materialIcons[type]}
            width={66}
            ratio={PAGE_RATIO}
            radius={0}
          />
        </PageEdge>
      }
      tags={[{ label: materialStrings.types[type], hue: 'emerald' }, material.categoryName]}
      action={<DownloadButton compact item={{ ...material, itemId: id, itemType: 'material' }} />}
      onPress={() => navigation.navigate('Material', { id })}
    >
      <Text variant="caption" tone="muted">
        {joinFacts([
          pages ? libraryStrings.pages(pages) : formatOf(material),
          formatBytes(material.fileBytes),
        ])}
      </Text>
    </ListCard>
  );
});

/** Most first pages are white, as the card is. */
const PageEdge = styled(View)`
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radius.tag}px;
`;
