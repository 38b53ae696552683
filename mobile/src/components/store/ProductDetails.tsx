import type { Product } from '@pargar/contract';
import { formatBytes, formatToman } from '@pargar/persian';
import { memo, type ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { libraryStrings, materialStrings } from '../../strings/library';
import { productStrings as words } from '../../strings/store';
import { uploadStrings } from '../../strings/uploads';
import { Badge, FactTiles, Picture, Rail, Row, Tap, Text } from '../common';
import { Description } from '../library/Description';
import { formatOf } from '../library/materialLooks';
import { GoodsDownload } from './GoodsDownload';
import { goodsIcon } from './GoodsRow';

const RATIO = 4 / 3;
const RAIL_WIDTH = 264;

function Photo({ url, position, width }: { url: string; position: number; width?: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tap
      aria-label={uploadStrings.photoNumber(position)}
      onPress={() => navigation.navigate('Photo', { url })}
    >
      <Picture uri={useMediaUrl(url)} ratio={RATIO} width={width} />
    </Tap>
  );
}

function Gallery({ product }: { product: Product }): ReactElement {
  const [first, second] = product.images;
  if (!first) return <Picture icon={goodsIcon(product)} ratio={3} />;
  if (!second) return <Photo url={first} position={1} />;
  return (
    <Rail gap={8}>
      {product.images.map((url, index) => (
        <Photo key={url} url={url} position={index + 1} width={RAIL_WIDTH} />
      ))}
    </Rail>
  );
}

export const ProductDetails = memo(function ProductDetails({ product }: { product: Product }): ReactElement {
  const { stock, file, digital } = product;
  return (
    <>
      <Gallery product={product} />
      <Text role="heading" variant="header" selectable>
        {product.title}
      </Text>
      <Text variant="title" tone="blue">
        {formatToman(product.price)}
      </Text>
      <Row gap={6} wrap>
        {stock === 0 ? (
          <Badge label={words.soldOut} hue="red" />
        ) : (
          <Badge label={words.inStock(stock)} hue="emerald" />
        )}
        <Badge
          label={digital ? words.instantDownload : words.shippingIncluded}
          icon={digital ? 'download-outline' : 'cube-outline'}
        />
      </Row>
      <FactTiles
        facts={[
          { label: libraryStrings.category, value: product.categoryName },
          product.sellerName && { label: words.seller, value: product.sellerName },
          file && { label: materialStrings.format, value: formatOf({ fileName: file.name }) },
          file && { label: libraryStrings.size, value: formatBytes(file.bytes) },
        ]}
      />
      <GoodsDownload goods={{ ...product, productId: product.id }} />
      <Description item={product} />
    </>
  );
});
