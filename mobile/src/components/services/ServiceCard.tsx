import type { ServiceKind, ServiceOrderSummary } from '@pargar/contract';
import { formatToman } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { orderName } from '../../strings/orders';
import { serviceStrings as words, serviceTitle } from '../../strings/services';
import type { Hue } from '../../theme';
import { IconButton, type IconName, ListCard, OngoingStrip, StatusBadge, statusLooks } from '../common';

export const serviceLooks: Record<ServiceKind, { icon: IconName; hue: Hue }> = {
  translation: { icon: 'language-outline', hue: 'blue' },
  project: { icon: 'construct-outline', hue: 'orange' },
};

interface Props {
  order: ServiceOrderSummary;
}

export function ServiceCard({ order }: Props): ReactElement {
  const navigation = useAppNavigation();
  const isOwn = useUser()?.id === order.userId;
  const { id, quote, conversationId } = order;
  const name = orderName(order.number);
  return (
    <ListCard
      {...serviceLooks[order.kind]}
      title={serviceTitle(order)}
      facts={[name, !isOwn && order.customerName, order.teamName]}
      highlight={quote === null ? undefined : formatToman(quote)}
      note={words.dueOn(order.deadline)}
      action={
        conversationId && (
          <IconButton
            icon="chatbubbles-outline"
            tone="blue"
            label={words.chatOf(name)}
            onPress={() => navigation.navigate('Chat', { id: conversationId })}
          />
        )
      }
      onPress={() => navigation.navigate('ServiceOrder', { id })}
    >
      <StatusBadge status={order.status} />
    </ListCard>
  );
}

/** A quote that waits for the customer's answer. */
export function QuoteStrip({ order }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <OngoingStrip
      {...statusLooks.quoted}
      title={serviceTitle(order)}
      subtitle={order.quote === null ? undefined : `${words.quote}: ${formatToman(order.quote)}`}
      onPress={() => navigation.navigate('ServiceOrder', { id: order.id })}
    />
  );
}
