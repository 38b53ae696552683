import { orderRoutes } from '@pargar/contract';
import { useServices } from '../../hooks/useServices';
import { useWrite, type Writer } from '../../hooks/useWrite';
import { paymentBegun } from '../../store/slices/cart';
import { checkoutStrings } from '../../strings/orders';
import { useToast } from '../common';

/** Hands an order over to the bank's page, in the system browser. Only the server says what came of it. */
export function usePay(): Pick<Writer<typeof orderRoutes.pay>, 'button'> & {
  pay(id: string): Promise<void>;
} {
  const { device, store } = useServices();
  const toast = useToast();
  const { send, button } = useWrite(orderRoutes.pay);
  return {
    button,
    async pay(id) {
      const started = await send({ params: { id } });
      if (!started.ok || !started.reply.url) return;
      // The system may end the app while the browser is in front.
      store.dispatch(paymentBegun(id));
      await device.links
        .openInBrowser(started.reply.url)
        .catch(() => toast(checkoutStrings.noBrowser, { kind: 'error' }));
    },
  };
}
