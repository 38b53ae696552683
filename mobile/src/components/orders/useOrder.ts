import { type Order, orderRoutes } from '@pargar/contract';
import { useEffect } from 'react';
import type { LoadState } from '../../hooks/useLoadState';
import { useRead } from '../../hooks/useRead';
import { useAppDispatch } from '../../hooks/useStore';
import { outcomeSeen } from '../../store/slices/cart';
import type { paymentStrings } from '../../strings/orders';

export type Outcome = keyof typeof paymentStrings.outcomes;

export function outcomeOf({ status, paymentStatus }: Order): Outcome {
  if (status === 'cancelled' || status === 'failed') return status;
  if (status !== 'pending_payment') return 'paid';
  return paymentStatus === 'checking' || paymentStatus === 'declined' ? paymentStatus : 'waiting';
}

/** For a screen that shows an order. Once the buyer has seen how its payment ended, the Store stops reminding them. */
export function useOrder(id: string): LoadState<Order> {
  const dispatch = useAppDispatch();
  const query = useRead(orderRoutes.get, { params: { id } });
  const settled = query.data !== undefined && query.data.status !== 'pending_payment';
  useEffect(() => {
    if (settled) dispatch(outcomeSeen(id));
  }, [dispatch, id, settled]);
  return query;
}
