import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { lineSet } from '../../store/slices/cart';
import { cartStrings as words } from '../../strings/store';
import { Button, Card, IconButton, Sheet } from '../common';
import { GoodsRow, TotalRow } from './GoodsRow';
import { Stepper } from './Stepper';
import { type CheckedLine, useCart } from './useCart';

function CartLine({ line, most, change }: CheckedLine): ReactElement {
  const dispatch = useAppDispatch();
  const control = line.digital ? (
    <IconButton
      icon="trash-outline"
      variant="outlined"
      label={words.removeOf(line.title)}
      onPress={() => dispatch(lineSet({ ...line, qty: 0 }))}
    />
  ) : (
    <Stepper line={line} most={most} />
  );
  return (
    <Card pad={10}>
      <GoodsRow item={line} control={control} warning={change} />
    </Card>
  );
}

export function CartSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { session } = useServices();
  const { lines, total, acceptChanges, closedReason } = useCart();

  async function proceed(): Promise<void> {
    onClose();
    if (await session.require()) navigation.navigate('Checkout');
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={words.title}
      gap={10}
      footer={
        <>
          <TotalRow total={total} />
          {acceptChanges ? (
            <Button hue="orange" icon="refresh" label={words.update} onPress={acceptChanges} />
          ) : (
            <Button gradient="brand" label={words.proceed} disabledReason={closedReason} onPress={proceed} />
          )}
        </>
      }
    >
      {lines.map((checked) => (
        <CartLine key={checked.line.productId} {...checked} />
      ))}
    </Sheet>
  );
}
