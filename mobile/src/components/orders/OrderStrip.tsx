import type { Order } from '@pargar/contract';
import { formatToman } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { statusWords } from '../../strings/kit';
import { orderName, orderStrings } from '../../strings/orders';
import { OngoingStrip, statusLooks } from '../common';

/** An order that is unpaid, or whose outcome the buyer has yet to see. */
export function OrderStrip({
  order,
}: {
  order: Pick<Order, 'id' | 'number' | 'status' | 'total' | 'expiresAt'>;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id, number, status, total, expiresAt } = order;
  return (
    <OngoingStrip
      {...statusLooks[status]}
      title={`${orderName(number)}: ${statusWords[status]}`}
      subtitle={status === 'pending_payment' ? orderStrings.payBy(expiresAt) : formatToman(total)}
      onPress={() => navigation.navigate('Order', { id })}
    />
  );
}
