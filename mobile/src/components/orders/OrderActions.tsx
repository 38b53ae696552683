import { type Order, orderRoutes, soldItem } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { lineSet } from '../../store/slices/cart';
import { checkoutStrings, orderStrings as words } from '../../strings/orders';
import { Button } from '../common';
import { StepButton } from './StepButton';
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
  return (
    <StepButton
      route={orderRoutes.confirmDelivery}
      input={{ params: { id } }}
      words={words.received}
      icon="checkmark-done-outline"
    />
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
