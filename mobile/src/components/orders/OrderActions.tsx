import { type Order, orderRoutes, soldItem } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { lineSet } from '../../store/slices/cart';
import { checkoutStrings, orderStrings as words } from '../../strings/orders';
import { Button, useConfirm } from '../common';
import { outcomeOf } from './useOrder';
import { usePay } from './usePay';

interface Props {
  order: Order;
}

function PayButton({ order }: Props): ReactElement {
  const { pay, button } = usePay();
  return (
    <Button
      {...button}
      gradient="brand"
      icon="card-outline"
      label={checkoutStrings.pay(order.total)}
      onPress={() => pay(order.id)}
    />
  );
}

function ReceivedButton({ order: { id } }: Props): ReactElement {
  const confirm = useConfirm();
  const { send, button } = useWrite(orderRoutes.confirmDelivery);
  async function ask(): Promise<void> {
    if (await confirm({ ...words.received, icon: 'cube-outline' })) await send({ params: { id } });
  }
  return (
    <Button {...button} icon="checkmark-done-outline" label={words.received.confirmLabel} onPress={ask} />
  );
}

function BuyAgainButton({ order }: Props): ReactElement {
  const [navigation, dispatch] = [useAppNavigation(), useAppDispatch()];
  function refill(): void {
    for (const item of order.items) dispatch(lineSet(soldItem.parse(item)));
    navigation.popTo('Tabs', { screen: 'Store' });
  }
  return <Button icon="bag-add-outline" label={words.buyAgain} onPress={refill} />;
}

export function CancelOrderButton({ order: { id } }: Props): ReactElement {
  const confirm = useConfirm();
  const { send, button } = useWrite(orderRoutes.cancel);
  async function ask(): Promise<void> {
    if (await confirm({ ...words.cancel, destructive: true })) await send({ params: { id } });
  }
  return <Button {...button} variant="outline" hue="red" label={words.cancel.confirmLabel} onPress={ask} />;
}

/** The buyer's next step, where there is one. */
export function nextStepOf(order: Order): ReactElement | null {
  switch (outcomeOf(order)) {
    case 'waiting':
    case 'declined':
      return <PayButton order={order} />;
    case 'cancelled':
    case 'failed':
      return <BuyAgainButton order={order} />;
    default:
      return order.status === 'shipped' ? <ReceivedButton order={order} /> : null;
  }
}
