import type { ProductSummary } from '@pargar/contract';
import { formatToman } from '@pargar/persian';
import { memo, type ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { productStrings } from '../../strings/store';
import { PictureCard } from '../common';
import { AddToCart } from './AddToCart';
import { goodsIcon } from './GoodsRow';

interface Props {
  product: ProductSummary;
  /** Set it in a Rail. */
  width?: number;
  /** Adds the cart's controls, for a screen that shows the cart. */
  buyable?: boolean;
}

export const ProductCard = memo(function ProductCard({ product, width, buyable }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PictureCard
      title={product.title}
      subtitle={product.categoryName}
      picture={useMediaUrl(product.thumbUrl)}
      icon={goodsIcon(product)}
      width={width}
      tag={product.digital ? { label: productStrings.digital, hue: 'emerald' } : undefined}
      highlight={formatToman(product.price)}
      footer={buyable && <AddToCart small product={product} />}
      onPress={() => navigation.navigate('Product', { id: product.id })}
    />
  );
});
