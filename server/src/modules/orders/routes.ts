import { orderRoutes, refundRoutes, saleRoutes } from '@pargar/contract';
import { HOUR } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { cancelOrder, placeOrder } from './checkout';
import { eraseFromOrders } from './erasure';
import { expireOrders } from './expiry';
import { paymentPages } from './pages';
import { cancelParcel, cancelSale, confirmDelivery, shipSale } from './parcels';
import { startPayment } from './payments';
import { countWaitingRefunds, listWaitingRefunds, sendRefunds, settleRefund } from './refunds';
import { getOrder, listOrders } from './replies';
import { listSales } from './sales';
import { checkPayments } from './verification';

export const ordersModule: Module = {
  routes: [
    serve(orderRoutes.list, (ctx, { user, query }) => listOrders(ctx, user.id, query)),
    serve(orderRoutes.get, (ctx, { user, params }) => getOrder(ctx, user.id, params.id)),
    serve(orderRoutes.create, (ctx, { user, body }) => placeOrder(ctx, user.id, body), {
      rateLimit: { name: 'orders', max: 60, perMs: HOUR },
    }),
    serve(orderRoutes.pay, (ctx, { user, params }) => startPayment(ctx, user.id, params.id), {
      rateLimit: { name: 'payments', max: 120, perMs: HOUR },
      transaction: false,
    }),
    serve(orderRoutes.cancel, (ctx, { user, params }) => cancelOrder(ctx, user.id, params.id)),
    serve(orderRoutes.cancelParcel, (ctx, { user, params }) => cancelParcel(ctx, user.id, params)),
    serve(orderRoutes.confirmDelivery, (ctx, { user, params }) => confirmDelivery(ctx, user.id, params.id)),
    ...paymentPages,

    serve(saleRoutes.list, (ctx, { user, query }) => listSales(ctx, user, query)),
    serve(saleRoutes.ship, (ctx, { user, params, body }) => shipSale(ctx, user, params.id, body)),
    serve(saleRoutes.cancel, (ctx, { user, params }) => cancelSale(ctx, user, params.id)),

    serve(refundRoutes.queue, (ctx, { query }) => listWaitingRefunds(ctx, query)),
    serve(refundRoutes.settle, (ctx, { user, params, body }) => settleRefund(ctx, user.id, params.id, body)),
  ],
  tasks: [checkPayments, expireOrders, sendRefunds],
  waiting: { refunds: countWaitingRefunds },
  erase: eraseFromOrders,
};
