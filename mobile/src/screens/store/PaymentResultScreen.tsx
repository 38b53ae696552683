import type { Order } from '@pargar/contract';
import { formatToman } from '@pargar/persian';
import { type ReactElement, useEffect } from 'react';
import { styled } from 'styled-components/native';
import {
  Button,
  Column,
  Gradient,
  type IconName,
  IconTile,
  Loaded,
  Screen,
  Text,
  useScreenFocused,
} from '../../components/common';
import { nextStepOf } from '../../components/orders/OrderActions';
import { Receipt, RefundNotices } from '../../components/orders/OrderParts';
import { type Outcome, outcomeOf, useOrder } from '../../components/orders/useOrder';
import { useAppActive } from '../../hooks/useAppActive';
import type { ScreenProps } from '../../navigation/routes';
import { orderName, orderStrings, paymentStrings as words } from '../../strings/orders';
import { type GradientName, type Hue, radius } from '../../theme';

const ASK_EVERY_MS = 4000;

const looks: Record<Outcome, { gradient: GradientName; icon: IconName; hue: Hue }> = {
  waiting: { gradient: 'brand', icon: 'card-outline', hue: 'blue' },
  checking: { gradient: 'brand', icon: 'hourglass-outline', hue: 'amber' },
  paid: { gradient: 'success', icon: 'checkmark', hue: 'emerald' },
  declined: { gradient: 'failure', icon: 'close', hue: 'red' },
  cancelled: { gradient: 'failure', icon: 'close', hue: 'red' },
  failed: { gradient: 'failure', icon: 'alert', hue: 'red' },
};

function Verdict({ order }: { order: Order }): ReactElement {
  const outcome = outcomeOf(order);
  const { gradient, ...tile } = looks[outcome];
  const { title, hint } = words.outcomes[outcome];
  return (
    <Panel name={gradient} direction="down">
      <Column accessible role="status" aria-live="polite" align="center" gap={6} pad={24}>
        <IconTile {...tile} size={80} round />
        <Text variant="secondary" tone="onFill">
          {orderName(order.number)}
        </Text>
        <Text variant="title" tone="onFill" align="center">
          {title}
        </Text>
        <Text variant="header" tone="onFill" align="center">
          {formatToman(order.total)}
        </Text>
        <Text variant="secondary" tone="onFill" align="center">
          {hint}
        </Text>
        {(outcome === 'waiting' || outcome === 'declined') && (
          <Text variant="label" tone="onFill" align="center">
            {orderStrings.payBy(order.expiresAt)}
          </Text>
        )}
      </Column>
    </Panel>
  );
}

/** Shows what the server says of the order. The link that opens it proves nothing. */
export function PaymentResultScreen({ navigation, route }: ScreenProps<'PaymentResult'>): ReactElement {
  const { id } = route.params;
  const query = useOrder(id);
  const { data, refresh, fetching, offline } = query;
  const [focused, active] = [useScreenFocused(), useAppActive()];

  // A refusal at the bank changes no status, so no event announces it.
  const waiting = data?.status === 'pending_payment' && focused && active && !fetching && !offline;
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setInterval(refresh, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [waiting, refresh]);

  return (
    <Screen
      title={words.title}
      scroll
      footer={
        data && (
          <>
            {nextStepOf(data)}
            <Button
              variant="secondary"
              label={words.viewOrder}
              onPress={() => navigation.popTo('Order', { id })}
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {(order) => (
          <>
            <Verdict order={order} />
            <RefundNotices order={order} />
            <Receipt order={order} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const Panel = styled(Gradient)`
  border-radius: ${radius.sheet}px;
  overflow: hidden;
`;
