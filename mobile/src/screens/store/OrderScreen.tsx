import { type Order, orderRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import {
  Card,
  Loaded,
  Notice,
  Screen,
  SectionTitle,
  StatusBadge,
  statusLooks,
  Timeline,
  type TimelineStep,
} from '../../components/common';
import { AddressText } from '../../components/orders/address';
import { nextStepOf } from '../../components/orders/OrderActions';
import { OrderHeading, Receipt, RefundNotices } from '../../components/orders/OrderParts';
import { ParcelCard } from '../../components/orders/ParcelCard';
import { StepButton } from '../../components/orders/StepButton';
import { stepsAhead, stepTaken } from '../../components/orders/timeline';
import { outcomeOf, useOrder } from '../../components/orders/useOrder';
import type { ScreenProps } from '../../navigation/routes';
import { addressStrings, orderStrings as words, paymentStrings } from '../../strings/orders';

function stepsOf({ status, items, parcels, createdAt, paidAt, shippedAt, endedAt }: Order): TimelineStep[] {
  const { placed, paid, shipped, delivered } = words.steps;
  if (endedAt && (status === 'cancelled' || status === 'failed')) {
    return [
      stepTaken(placed, createdAt),
      ...(paidAt ? [stepTaken(paid, paidAt)] : []),
      stepTaken(paymentStrings.outcomes[status].title, endedAt, 'failed'),
    ];
  }
  const travels = paidAt
    ? parcels.some((parcel) => parcel.status !== 'cancelled')
    : items.some((item) => !item.digital);
  const labels = travels ? [placed, paid, shipped, delivered] : [placed, paid];
  const times = [createdAt, paidAt, shippedAt, endedAt];
  const taken = labels.flatMap((label, index) => {
    const at = times[index];
    return at ? stepTaken(label, at) : [];
  });
  return [...taken, ...stepsAhead(labels.slice(taken.length))];
}

function OrderDetails({ order }: { order: Order }): ReactElement {
  const { id, status, parcels, shippingAddress } = order;
  const outcome = outcomeOf(order);
  return (
    <>
      <OrderHeading number={order.number} at={order.createdAt}>
        <StatusBadge status={status} />
      </OrderHeading>
      <RefundNotices order={order} />
      {outcome !== 'paid' && (
        <Notice
          hue={statusLooks[status].hue}
          title={outcome === 'waiting' || outcome === 'declined' ? words.payBy(order.expiresAt) : undefined}
          message={paymentStrings.outcomes[outcome].hint}
        />
      )}
      <Receipt order={order} />
      {parcels.length > 0 && <SectionTitle title={words.parcels} />}
      {parcels.map((parcel, index) => (
        <ParcelCard key={index} orderId={id} parcel={parcel} />
      ))}
      {shippingAddress && (
        <>
          <SectionTitle title={addressStrings.title} />
          <Card>
            <AddressText address={shippingAddress} />
          </Card>
        </>
      )}
      <SectionTitle title={words.progress} />
      <Timeline steps={stepsOf(order)} />
      {status === 'pending_payment' && (
        <StepButton destructive route={orderRoutes.cancel} input={{ params: { id } }} words={words.cancel} />
      )}
    </>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const query = useOrder(route.params.id);
  return (
    <Screen title={words.one} scroll refresh={query} footer={query.data && nextStepOf(query.data)}>
      <Loaded query={query}>{(order) => <OrderDetails order={order} />}</Loaded>
    </Screen>
  );
}
