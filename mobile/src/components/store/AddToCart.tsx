import { limits, type ProductSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { lineSet, mostOf } from '../../store/slices/cart';
import { cartStrings as words, productStrings } from '../../strings/store';
import { Button, useToast } from '../common';
import { Stepper } from './Stepper';

/** The add button, which becomes a stepper once the product is in the cart. */
export function AddToCart({ product, small }: { product: ProductSummary; small?: boolean }): ReactElement {
  const [dispatch, toast] = [useAppDispatch(), useToast()];
  const { id, title, price, digital, thumbUrl } = product;
  const line = useAppSelector(({ cart }) => cart.lines.find(({ productId }) => productId === id));
  const isFull = useAppSelector(({ cart }) => cart.lines.length >= limits.orderLines);

  function add(): void {
    if (isFull) toast(words.full, { kind: 'error' });
    else dispatch(lineSet({ productId: id, title, unitPrice: price, digital, thumbUrl, qty: 1 }));
  }

  if (line && !digital) return <Stepper line={line} most={mostOf(product)} />;
  if (line) {
    return (
      <Button
        small={small}
        variant="tinted"
        hue="emerald"
        icon="checkmark"
        label={words.added}
        spokenLabel={words.removeOf(title)}
        onPress={() => dispatch(lineSet({ ...line, qty: 0 }))}
      />
    );
  }
  if (product.stock === 0) {
    return <Button small={small} variant="secondary" disabled label={productStrings.soldOut} onPress={add} />;
  }
  return (
    <Button
      small={small}
      variant={small ? 'tinted' : 'primary'}
      icon="bag-add-outline"
      label={small ? words.addShort : words.add}
      spokenLabel={words.addOf(title)}
      onPress={add}
    />
  );
}
