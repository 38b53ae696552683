import type { Material } from '@pargar/contract';
import { formatBytes, formatNumber } from '@pargar/persian';
import { memo, type ReactElement, type ReactNode } from 'react';
import { libraryStrings, materialStrings as words } from '../../strings/library';
import { Badge, FactTiles, IconTile, Notice, Row, Text } from '../common';
import { Description } from './Description';
import { FirstPage } from './FirstPage';
import { formatOf, materialIcons } from './materialLooks';

/** `children` go under the title. */
export const MaterialDetails = memo(function MaterialDetails({
  material,
  children,
}: {
  material: Material;
  children?: ReactNode;
}): ReactElement {
  const { type, author, pages, previewUrl } = material;
  return (
    <>
      {previewUrl && <FirstPage item={material} url={previewUrl} />}
      <Row gap={12}>
        {!previewUrl && <IconTile icon={materialIcons[type]} size={56} />}
        <Text role="heading" variant="header" selectable flex>
          {material.title}
        </Text>
      </Row>
      <Row gap={6} wrap>
        <Badge label={words.types[type]} icon={materialIcons[type]} />
        <Badge label={libraryStrings.free} hue="emerald" />
      </Row>
      {children}
      <FactTiles
        facts={[
          { label: libraryStrings.category, value: material.categoryName },
          author && { label: words.author, value: author },
          pages
            ? { label: libraryStrings.pageCount, value: formatNumber(pages) }
            : { label: words.format, value: formatOf(material) },
          { label: libraryStrings.size, value: formatBytes(material.fileBytes) },
        ]}
      />
      {!previewUrl && <Notice hue="blue" message={words.noPreview} />}
      <Description item={material} />
    </>
  );
});
