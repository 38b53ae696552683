import type { Order } from '@pargar/contract';
import type { ReactElement } from 'react';
import { WriteToButton } from '../../components/chat/WriteToButton';
import {
  Card,
  Column,
  Loaded,
  Notice,
  Row,
  Screen,
  SectionTitle,
  StatusBadge,
  statusLooks,
  Text,
  Timeline,
  type TimelineStep,
} from '../../components/common';
import { AddressText } from '../../components/orders/address';
import { CancelOrderButton, nextStepOf } from '../../components/orders/OrderActions';
import { CodeLine, OrderHeading, Receipt, RefundNotices } from '../../components/orders/OrderParts';
import { stepsAhead, stepTaken } from '../../components/orders/timeline';
import { outcomeOf, useOrder } from '../../components/orders/useOrder';
import type { ScreenProps } from '../../navigation/routes';
import { addressStrings, orderStrings as words, paymentStrings } from '../../strings/orders';
import { productStrings } from '../../strings/store';

function stepsOf({ status, items, createdAt, paidAt, shippedAt, endedAt }: Order): TimelineStep[] {
  const { placed, paid, shipped, delivered } = words.steps;
  if (endedAt && (status === 'cancelled' || status === 'failed')) {
    return [
      stepTaken(placed, createdAt),
      stepTaken(paymentStrings.outcomes[status].title, endedAt, 'failed'),
    ];
  }
  const labels = items.every((item) => item.digital) ? [placed, paid] : [placed, paid, shipped, delivered];
  const times = [createdAt, paidAt, shippedAt, endedAt];
  const taken = labels.flatMap((label, index) => {
    const at = times[index];
    return at ? stepTaken(label, at) : [];
  });
  return [...taken, ...stepsAhead(labels.slice(taken.length))];
}

function Parcel({ sellerId, sellerName, shipped, trackingCode }: Order['parcels'][number]): ReactElement {
  return (
    <Card padY={10}>
      <Row gap={8}>
        <Column flex gap={4}>
          <Text variant="label">{sellerName ?? words.erasedPerson}</Text>
          <StatusBadge
            small
            status={shipped ? 'shipped' : 'pending'}
            label={shipped ? undefined : words.preparing}
          />
        </Column>
        <WriteToButton userId={sellerId} label={productStrings.writeToSeller} />
      </Row>
      {trackingCode ? <CodeLine label={words.trackingCode} code={trackingCode} /> : null}
    </Card>
  );
}

function OrderDetails({ order }: { order: Order }): ReactElement {
  const { status, parcels, shippingAddress } = order;
  const outcome = outcomeOf(order);
  return (
    <>
      <OrderHeading number={order.number} at={order.createdAt}>
        <StatusBadge status={status} />
      </OrderHeading>
      {outcome !== 'paid' && (
        <Notice
          hue={statusLooks[status].hue}
          title={outcome === 'waiting' || outcome === 'declined' ? words.payBy(order.expiresAt) : undefined}
          message={paymentStrings.outcomes[outcome].hint}
        />
      )}
      <RefundNotices order={order} />
      <Receipt order={order} />
      {parcels.length > 0 && <SectionTitle title={words.parcels} />}
      {parcels.map((parcel, index) => (
        <Parcel key={index} {...parcel} />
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
      {status === 'pending_payment' && <CancelOrderButton order={order} />}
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
